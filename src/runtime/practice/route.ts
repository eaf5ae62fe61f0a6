import { findSuccessor, ZoneIndex, type Course, type Zone } from '@/engine';

/** A zone, and the one that starts at its exit camera if there is one. */
export type Chain = readonly [Course] | readonly [Course, Course];

export interface Route {
  chain: Chain;
  isLesson: boolean;
  /** Only the chain's zones, since the run-up may lie inside another. */
  zones: ZoneIndex;
}

function chainFrom(index: ZoneIndex, zoneId: string): Chain | undefined {
  const first = index.get(zoneId);
  const second = first && findSuccessor(index, first);
  return first && (second ? [first, second] : [first]);
}

function shortestZone(all: readonly Zone[], index: ZoneIndex): Chain | undefined {
  const [shortest] = all
    .flatMap(({ id }) => index.get(id) ?? [])
    .sort((a, b) => a.facts.lengthM - b.facts.lengthM);
  return shortest && [shortest];
}

/** From the given zone or, without one, the lesson's: the shortest zone alone. */
export function chooseRoute(all: readonly Zone[], index: ZoneIndex, zoneId?: string): Route | null {
  const isLesson = zoneId === undefined;
  const chain = isLesson ? shortestZone(all, index) : chainFrom(index, zoneId);
  if (!chain) return null;

  const ids = chain.map(({ facts }) => facts.id);
  return { chain, isLesson, zones: new ZoneIndex(all.filter(({ id }) => ids.includes(id))) };
}
