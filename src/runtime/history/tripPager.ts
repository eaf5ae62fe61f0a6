import { createStore } from 'zustand/vanilla';

import type { History } from './history';
import type { ListedTrip, TripQuery } from './tripTable';
import type { DevicePort } from '../ports';
import { createSerial } from '../serial';

interface TripPages {
  /** Newest first. */
  trips: ListedTrip[];
  /** Also true until the first page is read. */
  hasMore: boolean;
  hasFailed: boolean;
}

export const TRIPS_PER_PAGE = 30;

/** As much of the history as one screen has scrolled through. */
export class TripPager {
  readonly state = createStore<TripPages>(() => ({
    trips: [],
    hasMore: true,
    hasFailed: false,
  }));
  private readonly inTurn = createSerial();

  constructor(
    private readonly history: History,
    private readonly device: DevicePort,
    private readonly query: TripQuery = {},
  ) {}

  /** Reads as many trips as before, so that the list keeps its place. */
  refresh(): Promise<void> {
    return this.load(({ trips }) => this.read([], Math.max(trips.length, TRIPS_PER_PAGE)));
  }

  loadMore(): Promise<void> {
    return this.load(async (pages) =>
      pages.hasMore ? this.read(pages.trips, TRIPS_PER_PAGE) : pages,
    );
  }

  private async read(before: ListedTrip[], count: number): Promise<TripPages> {
    const after = before.at(-1) ?? this.query.after;
    const found = await this.history.list(count + 1, { ...this.query, after });
    return {
      trips: [...before, ...found.slice(0, count)],
      hasMore: found.length > count,
      hasFailed: false,
    };
  }

  private load(next: (pages: TripPages) => Promise<TripPages>): Promise<void> {
    return this.inTurn(async () => {
      try {
        this.state.setState(await next(this.state.getState()));
      } catch (error) {
        this.device.log(error);
        this.state.setState({ hasFailed: true });
      }
    });
  }
}
