/** The app's mark, on a square of 100 units: a speedometer over the stretch between two cameras. */

interface Stroke {
  path: string;
  /** Filled when absent. */
  width?: number;
  isAccent?: boolean;
}

export const MARK_SIZE = 100;

const HUB = { x: 50, y: 55 };
const DIAL_RADIUS = 40;
const NEEDLE_DEG = 24;

/** Clockwise from twelve o'clock. */
function at(angleDeg: number, radius: number): string {
  const angle = (angleDeg * Math.PI) / 180;
  return `${HUB.x + radius * Math.sin(angle)} ${HUB.y - radius * Math.cos(angle)}`;
}

const dial = (fromDeg: number, toDeg: number): string =>
  `M${at(fromDeg, DIAL_RADIUS)} A${DIAL_RADIUS} ${DIAL_RADIUS} 0 0 1 ${at(toDeg, DIAL_RADIUS)}`;

const disc = (x: number, y: number, radius: number): string =>
  `M${x - radius} ${y} a${radius} ${radius} 0 1 0 ${2 * radius} 0 a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;

export const MARK: Stroke[] = [
  { path: dial(-96, 42), width: 12 },
  { path: dial(66, 96), width: 12, isAccent: true },
  { path: `M${at(0, 0)} L${at(NEEDLE_DEG, 24)}`, width: 8 },
  { path: disc(HUB.x, HUB.y, 9) },
  { path: 'M13 82 H87', width: 7 },
  { path: disc(13, 82, 9) },
  { path: disc(87, 82, 9) },
];
