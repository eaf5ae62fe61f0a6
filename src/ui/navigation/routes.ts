import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Stop } from '@/runtime/journey/plan';

/** The ids of a journey's places, and which of its routes is chosen, from 0. */
export type JourneyParams = Partial<Record<Stop | 'way', string>>;

export const SETTINGS_TOPICS = [
  'vehicle',
  'voice',
  'badge',
  'autoStop',
  'links',
  'language',
  'theme',
  'retention',
  'zoneData',
  'recorder',
  'webApp',
  'about',
] as const;
export type SettingsTopic = (typeof SETTINGS_TOPICS)[number];

export type Routes = {
  Welcome: undefined;
  Drive: undefined;
  /** Begins before the given zone, or without one gives the lesson. */
  Practice: { zoneId?: string } | undefined;
  Zones: undefined;
  Journey: JourneyParams | undefined;
  JourneyPlace: JourneyParams & { stop: Stop };
  JourneyMap: JourneyParams | undefined;
  MapFocus: { zoneId: string };
  History: undefined;
  TripDetail: { tripId: string };
  /** Map focus on a trip's zone, coloured by its result. */
  TripMap: { tripId: string };
  Ticket: undefined;
  Settings: undefined;
  SettingsTopic: { topic: SettingsTopic };
  Licences: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
