import { lightFormat } from 'date-fns/lightFormat';
import { createStore } from 'zustand/vanilla';

import type { Trip } from '@/engine';
import type { Language } from '@/i18n/language';

import { historyCsv, tripCsv } from './csv';
import type { SharingPort } from './port';
import {
  deleteTrips,
  insertTrip,
  selectTrip,
  selectTripIds,
  selectTrips,
  type StoredTrip,
  type TripCursor,
  type TripRecord,
} from './tripTable';
import type { DevicePort } from '../ports';
import { createSerial } from '../serial';
import type { Storage } from '../storage/storage';

interface RecentTrip extends TripRecord {
  isPractice: boolean;
}

export interface FoundTrip extends TripRecord {
  /** `unsaved` is a real pass: the history is off, or the write has failed so far. */
  origin: 'stored' | 'practice' | 'unsaved';
}

interface HistoryState {
  /** Rises whenever the stored trips change. */
  revision: number;
  /** Trips that the driver has deleted and can still bring back, latest last. Only in memory. */
  undoable: StoredTrip[];
}

/** Small enough that a pass in progress gets its turn to write, and that little space is needed. */
const TRIPS_PER_DELETE = 100;
const NO_LIMIT = -1;

/** The stored trips. */
export class History {
  readonly state = createStore<HistoryState>(() => ({ revision: 0, undoable: [] }));
  /** The pass just finished, which its summary opens whether or not it is stored. */
  recent: RecentTrip | null = null;
  /** Finished passes that wait for the session's next write. */
  readonly unsaved = new Set<TripRecord>();
  private readonly inTurn = createSerial();

  constructor(
    private readonly storage: Storage,
    private readonly sharing: SharingPort,
    private readonly device: DevicePort,
  ) {
    storage.state.subscribe(({ wasSetAside }, before) => {
      if (wasSetAside !== before.wasSetAside) this.noteChange();
    });
    device.onForeground(() => this.forgetDeleted());
  }

  noteSaved(records: readonly TripRecord[]): void {
    for (const record of records) this.unsaved.delete(record);
    if (records.length > 0) this.noteChange();
  }

  /** Newest first. */
  list(count: number, after?: TripCursor): Promise<Trip[]> {
    return this.storage.read((database) => selectTrips(database, count, after));
  }

  async find(id: string): Promise<FoundTrip | null> {
    const recent = this.recent?.trip.id === id ? this.recent : null;
    if (recent?.isPractice) return { ...recent, origin: 'practice' };
    try {
      const stored = await this.storage.read((database) => selectTrip(database, id));
      if (stored) return { ...stored, origin: 'stored' };
    } catch (error) {
      if (!recent) throw error;
    }
    return recent && { ...recent, origin: 'unsaved' };
  }

  /** Deletes from the disk at once, so that a trip stays deleted if the app is killed. */
  delete(id: string): Promise<void> {
    return this.inTurn(async () => {
      const stored = await this.storage.read((database) => selectTrip(database, id));
      if (!stored) return;
      await this.erase([id]);
      this.state.setState(({ undoable }) => ({ undoable: [...undoable, stored] }));
    });
  }

  undoDelete(): Promise<void> {
    return this.inTurn(async () => {
      const stored = this.state.getState().undoable.at(-1);
      if (!stored) return;
      await this.storage.write((database) => insertTrip(database, stored, stored.createdAt));
      this.state.setState(({ undoable }) => ({ undoable: undoable.slice(0, -1) }));
      this.noteChange();
    });
  }

  forgetDeleted(): void {
    if (this.state.getState().undoable.length > 0) this.state.setState({ undoable: [] });
  }

  deleteAll(): Promise<void> {
    return this.inTurn(async () => {
      this.unsaved.clear();
      const ids = await this.storage.read((database) => selectTripIds(database));
      this.forgetDeleted();
      if (ids.length === 0) return;
      await this.erase(ids);
      await this.sharing.discardCopies().catch(this.device.log);
    });
  }

  /** Deletes trips for good, and leaves no trace of them in the database's files. */
  async erase(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    try {
      for (let from = 0; from < ids.length; from += TRIPS_PER_DELETE) {
        const batch = ids.slice(from, from + TRIPS_PER_DELETE);
        await this.storage.write((database) => deleteTrips(database, batch));
      }
    } finally {
      this.noteChange();
    }
    if (this.recent && ids.includes(this.recent.trip.id)) this.recent = null;
    await this.storage.emptyLog().catch(this.device.log);
  }

  exportTrip(record: TripRecord, language: Language): Promise<void> {
    const fileName = `trip-${lightFormat(record.trip.entryAt, 'yyyy-MM-dd-HHmmss')}.csv`;
    return this.sharing.shareCsv(fileName, tripCsv(record, language));
  }

  async exportAll(language: Language): Promise<void> {
    const fileName = `trips-${lightFormat(this.device.now(), 'yyyy-MM-dd')}.csv`;
    await this.sharing.shareCsv(fileName, historyCsv(await this.list(NO_LIMIT), language));
  }

  private noteChange(): void {
    this.state.setState(({ revision }) => ({ revision: revision + 1 }));
  }
}
