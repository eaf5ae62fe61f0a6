import { lightFormat } from 'date-fns/lightFormat';
import { createStore } from 'zustand/vanilla';

import type { SessionEvent } from '@/engine';

import { recordingCsv } from './csv';
import { deleteFixes, selectFixes, selectSpan, type RecordedFix, type Span } from './fixTable';
import type { DriveObserver, DriveUpdate } from '../drive/observer';
import type { SharingPort } from '../history/port';
import type { DevicePort } from '../ports';
import type { Settings } from '../settings/settings';
import type { Storage } from '../storage/storage';

/**
 * Keeps the fixes of one drive that the driver asked it to, so that a fault met on the road can be
 * replayed. The setting `recorder` goes from `armed` to `on` at Start, and to `off` at Stop.
 */
export class Recorder implements DriveObserver {
  /** `span` is that of the stored recording: null if there is none, undefined until `load`. */
  readonly state = createStore<{ span?: Span | null }>(() => ({}));
  private queue: RecordedFix[] = [];

  constructor(
    private readonly storage: Storage,
    private readonly settings: Settings,
    private readonly sharing: SharingPort,
    private readonly device: DevicePort,
  ) {}

  /** The journal stores these with the checkpoint, so a restart finds just what the engine saw. */
  get unsaved(): readonly RecordedFix[] {
    return this.queue;
  }

  noteSaved(count: number): void {
    this.queue.splice(0, count);
  }

  /** Takes each event on its way to the engine. */
  take(event: SessionEvent): void {
    const { recorder } = this.settings.values;
    if (event.type === 'fix' && recorder === 'on') {
      this.queue.push({ ...event.fix, receivedAt: event.at });
    } else if (event.type === 'start' && recorder === 'armed') {
      void this.settings.update({ recorder: 'on', recordedVehicle: event.options.vehicleClass });
    }
  }

  observe({ view }: DriveUpdate): Promise<void> | undefined {
    const hasEnded = view.state === 'off' && this.settings.values.recorder === 'on';
    return hasEnded ? this.settings.update({ recorder: 'off' }) : undefined;
  }

  async load(): Promise<void> {
    this.state.setState({ span: await this.storage.read(selectSpan) });
  }

  /** Also switches the recorder off. It leaves no trace in the database's files. */
  async delete(): Promise<void> {
    if (this.settings.values.recorder !== 'off') void this.settings.update({ recorder: 'off' });
    this.queue = [];
    const { changes } = await this.storage.write(deleteFixes);
    this.state.setState({ span: null });
    if (changes === 0) return;
    await Promise.all([this.storage.emptyLog(), this.sharing.discardCopies()]).catch(
      this.device.log,
    );
  }

  /** The file's name ends in the vehicle to give `replay`. */
  async share(): Promise<void> {
    const fixes = await this.storage.read(selectFixes);
    if (!fixes[0]) return;
    const time = lightFormat(fixes[0].receivedAt, 'yyyy-MM-dd-HHmm');
    const fileName = `drive-${time}-${this.settings.values.recordedVehicle}.csv`;
    await this.sharing.shareCsv(fileName, recordingCsv(fixes));
  }
}
