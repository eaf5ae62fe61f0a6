import type { Fix } from '@/engine';

/** A position as both expo-location and a browser report it. */
interface Position {
  timestamp: number;
  coords: Record<'latitude' | 'longitude', number> &
    Record<'speed' | 'heading' | 'accuracy', number | null>;
}

/** The engine knows each system's way of saying "unknown". */
export const toFix = ({ coords, timestamp }: Position): Fix => ({
  lat: coords.latitude,
  lon: coords.longitude,
  at: timestamp,
  speedMps: coords.speed,
  headingDeg: coords.heading,
  accuracyM: coords.accuracy,
});
