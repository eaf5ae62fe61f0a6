import { PNG } from 'pngjs';

/** Leaves room for the rounding of WebGL's colours, and takes no blended edge for a match. */
const TOLERANCE = 3;

/** What an element really shows. */
export async function pictureOf(locator) {
  const { width, height, data } = PNG.sync.read(await locator.screenshot({ scale: 'css' }));
  return {
    width,
    height,
    /** The `{ x, y }` of each pixel in a colour such as `#C8101F`. */
    pixelsOf(colour) {
      const channels = [...Buffer.from(colour.slice(1), 'hex')];
      const pixels = [];
      for (let index = 0; index < width * height; index++) {
        if (channels.every((value, at) => Math.abs(data[4 * index + at] - value) <= TOLERANCE)) {
          pixels.push({ x: index % width, y: Math.floor(index / width) });
        }
      }
      return pixels;
    },
  };
}

export const within = (pixels, centre, radius) =>
  pixels.filter(({ x, y }) => Math.hypot(x - centre.x, y - centre.y) <= radius);

/** Those with the same colour on all four sides, which leaves out the grey edges of letters. */
export function solid(pixels) {
  const all = new Set(pixels.map(({ x, y }) => `${x},${y}`));
  return pixels.filter(({ x, y }) =>
    [-1, 1].every((step) => all.has(`${x + step},${y}`) && all.has(`${x},${y + step}`)),
  );
}
