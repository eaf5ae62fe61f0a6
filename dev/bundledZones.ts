import { parseZoneDataset, type Zone } from '@/engine';
import json from '@assets/zones.json';

export const bundledDataset = parseZoneDataset(json);
/** Those that are measured. */
export const bundledZones = bundledDataset.zones.filter(({ active }) => active);

export function zoneById(id: string): Zone {
  const zone = bundledZones.find((each) => each.id === id);
  if (!zone) throw new Error(`There is no zone ${id}.`);
  return zone;
}
