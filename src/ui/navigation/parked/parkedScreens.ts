/** The screens that a drive can do without, and whose libraries are large. */

export { HistoryScreen } from '../../screens/history/HistoryScreen';
export { JourneyMapScreen, JourneyScreen } from '../../screens/journey/JourneyScreen';
export { PlaceScreen } from '../../screens/journey/PlaceScreen';
export { TicketScreen } from '../../screens/ticket/TicketScreen';
export { TripDetailScreen } from '../../screens/trip/TripDetailScreen';
export { ZonesScreen } from '../../screens/zones/ZonesScreen';
