import Flatbush from 'flatbush';

import { distanceBetween, translate, type Point } from '@/engine';

/** Things on the ground in an R-tree, so that looking around a point does not visit them all. */
export class Nearby<T extends { position: Point }> {
  private readonly tree: Flatbush | undefined;

  constructor(private readonly items: readonly T[]) {
    if (items.length === 0) return;
    this.tree = new Flatbush(items.length);
    for (const { position } of items) this.tree.add(position.lon, position.lat);
    this.tree.finish();
  }

  /** Nearest first. */
  around(point: Point, radiusM: number): (T & { distanceM: number })[] {
    const low = translate(point, { east: -radiusM, north: -radiusM });
    const high = translate(point, { east: radiusM, north: radiusM });
    return (this.tree?.search(low.lon, low.lat, high.lon, high.lat) ?? [])
      .sort((a, b) => a - b)
      .flatMap((index) => this.items[index] ?? [])
      .map((item) => ({ ...item, distanceM: distanceBetween(point, item.position) }))
      .filter(({ distanceM }) => distanceM <= radiusM)
      .sort((a, b) => a.distanceM - b.distanceM);
  }
}
