import { parseZoneDataset, type Zone } from '@/engine';
import json from '@assets/zones.json';

export const bundledDataset = parseZoneDataset(json);
export const bundledZones = bundledDataset.zones;

export function zoneById(id: string): Zone {
  const zone = bundledZones.find((each) => each.id === id);
  if (!zone) throw new Error(`There is no zone ${id}.`);
  return zone;
}
