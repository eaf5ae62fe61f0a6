import type { LoadRenderer } from './types';

/** maplibre-gl is a megabyte of script, which the first screen does not wait for. */
export const loadRenderer: LoadRenderer = async () =>
  (await import('./browserRenderer')).loadBrowserRenderer();
