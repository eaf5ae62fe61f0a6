import { lazy } from 'react';

/** Skia's modules need CanvasKit as they load, and its 8 MB would hold up the first screen. */
export const Plot = lazy(async () => {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: (file) => `vendor/${file}` });
  return { default: (await import('./SkiaPlot')).SkiaPlot };
});
