export const clamp = (value: number, low: number, high: number): number =>
  Math.min(high, Math.max(low, value));

export const lerp = (from: number, to: number, share: number): number => from + (to - from) * share;

export const medianOfThree = (a: number, b: number, c: number): number =>
  clamp(c, Math.min(a, b), Math.max(a, b));
