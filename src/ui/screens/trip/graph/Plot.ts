export { SkiaPlot as Plot } from './SkiaPlot';
