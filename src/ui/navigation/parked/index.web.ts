import { loadedLater, loadScreens } from './loadedLater';

export const parked = {
  HistoryScreen: loadedLater('HistoryScreen'),
  JourneyMapScreen: loadedLater('JourneyMapScreen'),
  JourneyScreen: loadedLater('JourneyScreen'),
  PlaceScreen: loadedLater('PlaceScreen'),
  TicketScreen: loadedLater('TicketScreen'),
  TripDetailScreen: loadedLater('TripDetailScreen'),
  ZonesScreen: loadedLater('ZonesScreen'),
} satisfies Record<Parameters<typeof loadedLater>[0], unknown>;

/** If this fails, the screen that is opened tries again. */
export const prefetchParked = (): void => void loadScreens().catch(() => undefined);
