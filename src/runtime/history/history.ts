import { createStore } from 'zustand/vanilla';

import type { Timestamp } from '@/engine';

import type { SharingPort } from './port';
import {
  deleteTrips,
  insertTrip,
  markKept,
  selectTrip,
  selectTripIds,
  selectTrips,
  selectTripsBetween,
  type ListedTrip,
  type StoredTrip,
  type TripQuery,
  type TripRecord,
} from './tripTable';
import type { DevicePort } from '../ports';
import { createSerial } from '../serial';
import type { Settings } from '../settings/settings';
import { forgetLoss, readLoss, type Loss } from '../storage/loss';
import type { Storage } from '../storage/storage';
import type { Task } from '../storage/transaction';

interface RecentTrip extends TripRecord {
  isPractice: boolean;
}

/** `unsaved` is a real pass: the history is off, or the write has failed so far. */
export type FoundTrip =
  (StoredTrip & { origin: 'stored' }) | (TripRecord & { origin: 'practice' | 'unsaved' });

interface HistoryState {
  /** Rises whenever the stored trips change. */
  revision: number;
  /** Finished passes that wait for a write to succeed. */
  unsaved: TripRecord[];
  /** The last attempt to store them failed. */
  hasFailedSave: boolean;
  /** Trips that the driver has deleted and can still bring back, latest last. Only in memory. */
  undoable: StoredTrip[];
}

/** Small enough that a pass in progress gets its turn to write, and that little space is needed. */
const TRIPS_PER_DELETE = 100;

/** The finished trips: those that are stored, and those that wait to be. */
export class History {
  readonly state = createStore<HistoryState>(() => ({
    revision: 0,
    unsaved: [],
    hasFailedSave: false,
    undoable: [],
  }));
  /** The pass just finished, which its summary opens whether or not it is stored. */
  recent: RecentTrip | null = null;
  private readonly inTurn = createSerial();
  private readonly deleteAllListeners: (() => Promise<void>)[] = [];

  constructor(
    private readonly storage: Storage,
    private readonly sharing: SharingPort,
    private readonly device: DevicePort,
    private readonly settings: Settings,
  ) {
    storage.state.subscribe(({ wasSetAside }, before) => {
      if (wasSetAside !== before.wasSetAside) this.noteChange();
    });
    // At once, since the purge may meet the failure that has kept them unsaved.
    settings.state.subscribe(({ retentionMonths }) => {
      if (retentionMonths === 0) this.dropUnsaved();
    });
    device.onForeground(() => this.forgetDeleted());
  }

  /** Takes a pass that has ended. Unless the history is off, the next `saveWith` stores it. */
  add(record: TripRecord): void {
    this.recent = { ...record, isPractice: false };
    if (this.settings.values.retentionMonths === 0) return;
    this.state.setState(({ unsaved }) => ({ unsaved: [...unsaved, record] }));
  }

  /** Stores the unsaved trips and runs the task, in one transaction. A failure leaves them unsaved. */
  async saveWith(task: Task<unknown>): Promise<void> {
    const writing = this.storage.write(async (database) => {
      const { unsaved } = this.state.getState();
      for (const record of unsaved) await insertTrip(database, record, this.device.now());
      await task(database);
      return unsaved;
    });
    const saved = await writing.catch((error: unknown) => {
      if (this.state.getState().unsaved.length > 0) this.state.setState({ hasFailedSave: true });
      throw error;
    });
    this.dropUnsaved(saved);
    if (saved.length > 0) this.noteChange();
  }

  /** Newest first. */
  list(count: number, query?: TripQuery): Promise<ListedTrip[]> {
    return this.storage.read((database) => selectTrips(database, count, query));
  }

  listBetween(from: Timestamp, to: Timestamp): Promise<ListedTrip[]> {
    return this.storage.read((database) => selectTripsBetween(database, from, to));
  }

  async find(id: string): Promise<FoundTrip | null> {
    const recent = this.recent?.trip.id === id ? this.recent : null;
    if (recent?.isPractice) return { ...recent, origin: 'practice' };
    const inMemory = recent ?? this.state.getState().unsaved.find(({ trip }) => trip.id === id);
    try {
      const stored = await this.storage.read((database) => selectTrip(database, id));
      if (stored) return { ...stored, origin: 'stored' };
    } catch (error) {
      if (!inMemory) throw error;
    }
    return inMemory ? { ...inMemory, origin: 'unsaved' } : null;
  }

  async keep(id: string, isKept: boolean): Promise<void> {
    await this.storage.write((database) => markKept(database, id, isKept));
    this.noteChange();
  }

  /** What damage to the database has cost, until the driver dismisses it. */
  readLoss(): Promise<Loss | null> {
    return this.storage.read(readLoss);
  }

  async dismissLoss(): Promise<void> {
    if (await this.storage.write(forgetLoss)) this.noteChange();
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

  /** Takes the trip's id, so that asking twice does not bring back a second trip. */
  undoDelete(id: string): Promise<void> {
    return this.inTurn(async () => {
      const stored = this.state.getState().undoable.find(({ trip }) => trip.id === id);
      if (!stored) return;
      await this.storage.write((database) => insertTrip(database, stored, stored.createdAt));
      this.state.setState(({ undoable }) => ({
        undoable: undoable.filter((each) => each !== stored),
      }));
      this.noteChange();
    });
  }

  forgetDeleted(): void {
    if (this.state.getState().undoable.length > 0) this.state.setState({ undoable: [] });
  }

  /** For whatever else tells where the driver has been, and so must go when all trips do. */
  onDeleteAll(listener: () => Promise<void>): void {
    this.deleteAllListeners.push(listener);
  }

  /** Kept, hidden and unsaved trips too, and those in a damaged database that was set aside. */
  deleteAll(): Promise<void> {
    return this.inTurn(async () => {
      this.dropUnsaved();
      const ids = await this.storage.read((database) => selectTripIds(database));
      this.forgetDeleted();
      await this.erase(ids);
      for (const listener of this.deleteAllListeners) await listener();
      // Last, since deleting reads every page and may itself have met damage.
      await this.storage.discardSetAside();
      await this.dismissLoss();
      if (ids.length > 0) await this.sharing.discardCopies().catch(this.device.log);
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

  private dropUnsaved(records = this.state.getState().unsaved): void {
    if (records.length === 0) return;
    this.state.setState(({ unsaved }) => ({
      unsaved: unsaved.filter((each) => !records.includes(each)),
      hasFailedSave: false,
    }));
  }

  /** Has the screens read the stored trips again. */
  noteChange(): void {
    this.state.setState(({ revision }) => ({ revision: revision + 1 }));
  }
}
