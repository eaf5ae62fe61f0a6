import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { TripResult } from '@/engine';

export type Routes = {
  Welcome: undefined;
  Drive: undefined;
  /** Begins before the given zone, or before a chain of zones that shows the most. */
  Practice: { zoneId: string } | undefined;
  Zones: undefined;
  /** With a result, the zone is coloured by it. */
  MapFocus: { zoneId: string; result?: TripResult };
  History: undefined;
  TripDetail: { tripId: string };
  Settings: undefined;
  Licences: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
