import { angleBetween, isMotorway } from '@/engine';

import { OPPOSITE } from '../dataset';
import { overallBearingDeg, type Polyline } from '../lines';
import type { Section } from '../source';

type Direction = Section['direction'];
type Road = Pick<Section, 'road' | 'roadNameBg' | 'roadNameEn'>;

const MOTORWAY_NAMES: Partial<Record<string, { bg: string; en: string }>> = {
  A1: { bg: 'Тракия', en: 'Trakia' },
  A2: { bg: 'Хемус', en: 'Hemus' },
  A3: { bg: 'Струма', en: 'Struma' },
  A4: { bg: 'Марица', en: 'Maritsa' },
  A5: { bg: 'Черно море', en: 'Cherno More' },
  A6: { bg: 'Европа', en: 'Europa' },
};

const BEARINGS_DEG = { N: 0, E: 90, S: 180, W: 270 } as const;
const DIRECTIONS = ['N', 'E', 'S', 'W'] as const;
/** A road winds: an eastbound stretch may head north-north-east. */
const WINDING_DEG = 70;

/** @param sibling a listed section of the same road */
export function describeRoad(road: string, sibling: Section | undefined): Road {
  if (sibling) return { road, roadNameBg: sibling.roadNameBg, roadNameEn: sibling.roadNameEn };
  if (!isMotorway(road)) return { road, roadNameBg: `Път ${road}`, roadNameEn: `Road ${road}` };
  const name = MOTORWAY_NAMES[road];
  return {
    road,
    roadNameBg: name ? `АМ „${name.bg}“` : `АМ ${road}`,
    roadNameEn: `${name?.en ?? road} motorway`,
  };
}

/** One of the two directions that its road already has, unless the line plainly runs across them. */
export function directionOf(line: Polyline, sibling: Section | undefined): Direction {
  const errorDeg = (direction: Direction): number =>
    angleBetween(BEARINGS_DEG[direction], overallBearingDeg(line));
  const ofRoad = sibling ? [sibling.direction, OPPOSITE[sibling.direction]] : [];
  return (
    ofRoad.find((direction) => errorDeg(direction) <= WINDING_DEG) ??
    DIRECTIONS.reduce((a, b) => (errorDeg(b) < errorDeg(a) ? b : a))
  );
}
