/** Makes a value when it is first needed, so that a launch does not pay for it. */
export function once<T extends object>(make: () => T): () => T {
  let value: T | undefined;
  return () => (value ??= make());
}
