import { findSuccessor, ZoneIndex, type Course, type Zone } from '@/engine';

/** A zone, and the one that starts at its exit camera if there is one. */
export type Chain = readonly [Course] | readonly [Course, Course];

export interface Route {
  chain: Chain;
  /** Only the chain's zones, since the run-up may lie inside another. */
  zones: ZoneIndex;
}

function chainFrom(index: ZoneIndex, zoneId: string): Chain | undefined {
  const first = index.get(zoneId);
  const second = first && findSuccessor(index, first);
  return first && (second ? [first, second] : [first]);
}

const bySoonestSharedCamera = (a: Chain, b: Chain): number =>
  b.length - a.length ||
  a[0].facts.lengthM - b[0].facts.lengthM ||
  (a[1]?.facts.lengthM ?? 0) - (b[1]?.facts.lengthM ?? 0);

/** From the given zone or, without one, the route that comes to a shared camera soonest. */
export function chooseRoute(all: readonly Zone[], index: ZoneIndex, zoneId?: string): Route | null {
  const [chain] = (zoneId === undefined ? all.map(({ id }) => id) : [zoneId])
    .map((id) => chainFrom(index, id))
    .filter((each) => each !== undefined)
    .sort(bySoonestSharedCamera);
  if (!chain) return null;

  const ids = chain.map(({ facts }) => facts.id);
  return { chain, zones: new ZoneIndex(all.filter(({ id }) => ids.includes(id))) };
}
