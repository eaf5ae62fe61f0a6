import { isMotorway } from '@/engine';

import type { Section } from '../source';

type Road = Pick<Section, 'road' | 'roadNameBg' | 'roadNameEn'>;

const MOTORWAY_NAMES: Partial<Record<string, { bg: string; en: string }>> = {
  A1: { bg: 'Тракия', en: 'Trakia' },
  A2: { bg: 'Хемус', en: 'Hemus' },
  A3: { bg: 'Струма', en: 'Struma' },
  A4: { bg: 'Марица', en: 'Maritsa' },
  A5: { bg: 'Черно море', en: 'Cherno More' },
  A6: { bg: 'Европа', en: 'Europa' },
};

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
