import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type Routes = {
  Welcome: undefined;
  Drive: undefined;
  /** Begins before the given zone, or before a chain of zones that shows the most. */
  Practice: { zoneId?: string } | undefined;
  Zones: undefined;
  MapFocus: { zoneId: string };
  History: undefined;
  TripDetail: { tripId: string };
  /** Map focus on a trip's zone, coloured by its result. */
  TripMap: { tripId: string };
  Settings: undefined;
  Licences: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
