import type { StoreApi } from 'zustand/vanilla';

import {
  MINUTE_MS,
  SECOND_MS,
  Session,
  type Fix,
  type RunningDriveView,
  type SessionEffect,
  type SessionEvent,
  type SessionOptions,
  type Timestamp,
} from '@/engine';

import { findLeftover, type Leftover, type LeftoverParts } from './leftover';
import type { DriveObserver } from './observer';
import type { TrackingState } from './tracking';
import { Watchdog } from './watchdog';
import type { Permissions } from '../permissions/permissions';
import type { Recorder } from '../recorder/recorder';
import { createSerial } from '../serial';
import type { Settings } from '../settings/settings';
import type { Voice } from '../voice/voice';

interface DriveParts extends LeftoverParts {
  settings: Settings;
  permissions: Permissions;
  voice: Voice;
  recorder: Recorder;
  /** Others to tell of every update. Nothing waits for them. */
  observers: readonly DriveObserver[];
}

const SESSION_SETTINGS = ['vehicleClass', 'autoStopHours', 'isLoaded'] as const;

/** How long fixes wait for a locked database, before the driver is told that nothing is measured. */
const MAX_WAIT_MS = MINUTE_MS;
/** After Stop there is no next fix to bring another try of a failed write. */
const RETRY_MS = 10 * SECOND_MS;

/**
 * The real session. Start, Stop and the device's fixes reach the engine through one queue, in the
 * order in which they came, and each update goes on to the observers and the journal. None of
 * those calls back. Every method settles once its update is stored, and none rejects.
 */
export class Drive {
  readonly session = new Session();
  readonly state: StoreApi<TrackingState>;
  private readonly watchdog: Watchdog;
  private readonly observers: readonly DriveObserver[];
  private readonly queue = createSerial();
  /** What an earlier process left has been taken up, or superseded by Start or Stop. */
  private isRecovered = false;
  /** Fixes wait here until it has. */
  private inbox: SessionEvent[] = [];
  /** Settles once the last update is stored and the location rate is set. */
  private published = Promise.resolve();
  /** Only a prompt to look at the clock. Nothing is lost when the system freezes it. */
  private heartbeat: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly parts: DriveParts) {
    const { device, settings, permissions, voice, tracking, zones, recorder } = parts;
    this.state = tracking.state;
    this.watchdog = new Watchdog(this.session, permissions, tracking, voice, device);
    this.observers = [voice, this.watchdog, zones, recorder, ...parts.observers];

    settings.state.subscribe((values, before) => {
      if (!this.isRunning) return;
      if (values.uiLang !== before.uiLang) tracking.renew();
      if (SESSION_SETTINGS.some((name) => values[name] !== before[name])) {
        this.update(this.configure(this.now));
      }
    });
    device.onForeground(() => {
      if (this.isRunning) tracking.renew();
      void this.take([]);
    });
  }

  get isRunning(): boolean {
    return this.session.isRunning;
  }

  /** Once the zones are loaded, carries on a session that was cut short or clears up after it. */
  launch(loaded: Promise<void>): Promise<void> {
    return this.inTurn(() => loaded.then(() => this.recover()));
  }

  /** If nothing starts, `state` or the permissions' state says why. */
  start(): Promise<void> {
    const { permissions, tracking, voice, device } = this.parts;
    return this.inTurn(async () => {
      await this.recover();
      if (this.isRunning) return;
      // If the check itself fails, the system's answer to tracking decides.
      const problem = await permissions.obtain().catch(device.log);
      if (problem || !(await tracking.begin())) return;
      voice.announce('started');
      this.update(this.send({ type: 'start', at: this.now, options: this.options }));
    });
  }

  stop(): Promise<void> {
    return this.inTurn(() => this.update(this.send({ type: 'stop', at: this.now })));
  }

  /** Takes one delivery from the device, which may be a batch in any order, or empty. */
  receive(fixes: readonly Fix[]): Promise<void> {
    if (fixes.length === 0) this.watchdog.look();
    return this.take([...fixes].sort((a, b) => a.at - b.at));
  }

  private get now(): Timestamp {
    return this.parts.device.now();
  }

  private get options(): SessionOptions {
    const { vehicleClass, autoStopHours } = this.parts.settings.values;
    return { vehicleClass, autoStopHours };
  }

  /** The caller waits for the disk, but the next in the queue does not. */
  private async inTurn(task: () => Promise<void> | void): Promise<void> {
    await this.queue(async () => task());
    await this.published;
  }

  private take(fixes: Fix[]): Promise<void> {
    const at = this.now;
    return this.inTurn(async () => {
      for (const fix of fixes) this.inbox.push({ type: 'fix', at, fix });
      if (!this.isRecovered) return this.recover();
      const isTick = fixes.length === 0 && this.isRunning;
      this.update(isTick ? this.send({ type: 'tick', at: this.now }) : []);
    });
  }

  private async recover(): Promise<void> {
    if (this.isRecovered) return;
    const leftover = await findLeftover(this.parts);
    const at = this.inbox[0]?.at ?? this.now;
    // While there may be a session to resume, its tracking and its live display are left running.
    if (leftover.kind === 'unreadable' && this.now - at < MAX_WAIT_MS) return;
    this.update(this.takeUp(leftover, at));
  }

  private takeUp(leftover: Leftover, at: Timestamp): SessionEffect[] {
    const { journal, settings, voice, zones } = this.parts;
    switch (leftover.kind) {
      case 'resumable': {
        journal.carryOn(leftover.samples);
        zones.hold(leftover.listVersion);
        const effects = this.session.resume(leftover.checkpoint, at, zones.index);
        // Settings that could not be read are defaults, and the checkpoint knows better.
        return settings.values.isLoaded ? [...effects, ...this.configure(at)] : effects;
      }
      case 'unsound':
        return this.send({ type: 'start', at, options: this.options });
      case 'lapsed':
      case 'unreadable':
        voice.announce('interrupted');
        return [];
      case 'nothing':
        return [];
    }
  }

  private configure(at: Timestamp): SessionEffect[] {
    return this.send({ type: 'configure', at, options: this.options });
  }

  private readonly send = (event: SessionEvent): SessionEffect[] => {
    const { recorder, zones } = this.parts;
    recorder.take(event);
    const effects = this.session.send(event, zones.index);
    if (this.session.isMeasuring) zones.hold();
    else zones.release();
    return effects;
  };

  /** Feeds the session the fixes that are waiting, and publishes all that has come of it. */
  private update(effectsSoFar: SessionEffect[]): void {
    this.isRecovered = true;
    this.published = this.publish([...effectsSoFar, ...this.inbox.splice(0).flatMap(this.send)]);
  }

  private async publish(effects: SessionEffect[]): Promise<void> {
    const { journal, tracking, zones, device } = this.parts;
    const { view, checkpoint } = this.session;
    const update = { now: this.now, view, effects };
    this.beatIn(view.state === 'off' ? null : nextBeatMs(view, update.now));
    for (const effect of effects) if (effect.type === 'fault') device.log(effect.error);

    for (const observer of this.observers) {
      try {
        observer.observe(update)?.catch(device.log);
      } catch (error) {
        device.log(error);
      }
    }
    await Promise.all([
      tracking.observe(update),
      journal.keep(update, checkpoint && { ...checkpoint, listVersion: zones.current.version }),
    ]);
    if (journal.mustRetry && !this.isRunning) this.beatIn(RETRY_MS);
  }

  private beatIn(waitMs: number | null): void {
    clearTimeout(this.heartbeat);
    if (waitMs !== null) this.heartbeat = setTimeout(() => void this.take([]), waitMs);
  }
}

/** Until the next fix is overdue, or the figures go stale. */
function nextBeatMs({ gpsIntervalS, signal, staleAt }: RunningDriveView, now: Timestamp): number {
  const overdueMs = (gpsIntervalS + 1) * SECOND_MS;
  return signal === 'stale' ? overdueMs : Math.min(overdueMs, staleAt - now);
}
