/** Draws nothing, and keeps what it was given in the tree. The browser tests read real pixels. */
export const Canvas = 'SkiaCanvas';
export const Group = 'SkiaGroup';
export const Path = 'SkiaPath';
export const DashPathEffect = 'SkiaDashPathEffect';
