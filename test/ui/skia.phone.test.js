// Other tests use a double of Skia, and a browser loads other files of it than a phone does.
test("Skia's own source, as patched, loads on a phone that has no Reanimated", () => {
  // Stands for what the native module installs.
  const anything = new Proxy(() => anything, { get: () => anything });
  globalThis.SkiaApi = anything;
  expect(require('@shopify/react-native-skia/src').Canvas).toBeInstanceOf(Function);
});
