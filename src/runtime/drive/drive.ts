import type { StoreApi } from 'zustand/vanilla';

import {
  MINUTE_MS,
  SECOND_MS,
  type Fix,
  type RunningDriveView,
  type Session,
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
import { createSerial } from '../serial';
import type { Settings } from '../settings/settings';
import type { Voice } from '../voice/voice';

interface DriveParts extends LeftoverParts {
  session: Session;
  settings: Settings;
  permissions: Permissions;
  voice: Voice;
  /** Others to tell of every update. Nothing waits for them. */
  observers: readonly DriveObserver[];
}

const SESSION_SETTINGS = ['vehicleClass', 'autoStopHours', 'isLoaded'] as const;

/** How long fixes wait for a locked database, before the driver is told that nothing is measured. */
const MAX_HOLD_MS = MINUTE_MS;
/** After Stop there is no next fix to bring another try of a failed write. */
const RETRY_MS = 10 * SECOND_MS;

/** The real session: feeds the engine from the device and hands its updates to the observers. */
export class Drive {
  readonly session: Session;
  readonly state: StoreApi<TrackingState>;
  private readonly watchdog: Watchdog;
  private readonly observers: readonly DriveObserver[];
  private readonly inTurn = createSerial();
  /** Whether the last command was Start. One that has waited its turn yields to a later Stop. */
  private isWanted = false;
  /** What an earlier process left has been read, or superseded by Start or Stop. */
  private isReconciled = false;
  /** Fixes that came while a session may have been about to start or resume. */
  private held: SessionEvent[] = [];
  /** Only a prompt to look at the clock. Nothing is lost when the system freezes it. */
  private heartbeat: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly parts: DriveParts) {
    const { session, device, settings, permissions, voice, tracking } = parts;
    this.session = session;
    this.state = tracking.state;
    this.watchdog = new Watchdog(permissions, tracking, voice, device);
    this.observers = [voice, this.watchdog, ...parts.observers];

    settings.state.subscribe((values, before) => {
      if (!this.isRunning) return;
      if (values.uiLang !== before.uiLang) tracking.renew();
      if (SESSION_SETTINGS.every((name) => values[name] === before[name])) return;
      void this.publish(this.configure(this.now));
    });
    device.onForeground(() => {
      if (this.isRunning) tracking.renew();
      void this.take([]);
    });
  }

  get isRunning(): boolean {
    return this.session.checkpoint !== null;
  }

  /** Once the zones are loaded, carries on a session that was cut short or clears up after it. */
  launch(loaded: Promise<void>): Promise<void> {
    return this.inTurn(() => loaded.then(() => this.reconcile()));
  }

  /** Never rejects. If nothing starts, `state` or the permissions' state says why. */
  start(): Promise<void> {
    const { permissions, tracking, device } = this.parts;
    this.isWanted = true;
    return this.inTurn(async () => {
      await this.reconcile();
      if (this.isRunning || !this.isWanted) return;
      // If the check itself fails, the system's answer to tracking decides.
      const problem = await permissions.obtain().catch(device.log);
      if (problem || !(await tracking.begin())) return;
      await this.feedHeld(this.send({ type: 'start', at: this.now, options: this.options }));
    });
  }

  stop(): Promise<void> {
    this.isWanted = false;
    const stop = (): Promise<void> => this.feedHeld(this.send({ type: 'stop', at: this.now }));
    return this.isRunning ? stop() : this.inTurn(stop);
  }

  /** Takes one delivery from the device, which may be a batch in any order, or empty. */
  receive(fixes: readonly Fix[]): Promise<void> {
    if (fixes.length === 0) this.watchdog.look();
    const at = this.now;
    const inOrder = fixes.length > 1 ? [...fixes].sort((a, b) => a.at - b.at) : fixes;
    return this.take(inOrder.map((fix) => ({ type: 'fix', at, fix })));
  }

  private get now(): Timestamp {
    return this.parts.device.now();
  }

  private get options(): SessionOptions {
    const { vehicleClass, autoStopHours } = this.parts.settings.values;
    return { vehicleClass, autoStopHours };
  }

  private readonly send = (event: SessionEvent): SessionEffect[] =>
    this.session.send(event, this.parts.zones.index);

  private configure(at: Timestamp): SessionEffect[] {
    return this.send({ type: 'configure', at, options: this.options });
  }

  private take(fixes: SessionEvent[]): Promise<void> {
    if (this.isRunning) {
      const events = fixes.length > 0 ? fixes : [{ type: 'tick', at: this.now } as const];
      return this.publish(events.flatMap(this.send));
    }
    this.held = this.held.concat(fixes);
    return this.inTurn(() => (this.isReconciled ? this.feedHeld([]) : this.reconcile()));
  }

  /** Call it the moment that the session begins or ends, so that no later fix overtakes these. */
  private feedHeld(effectsSoFar: SessionEffect[]): Promise<void> {
    this.isReconciled = true;
    return this.publish([...effectsSoFar, ...this.held.splice(0).flatMap(this.send)]);
  }

  private async reconcile(): Promise<void> {
    if (this.isReconciled) return;
    const leftover = await findLeftover(this.parts);
    const at = this.held[0]?.at ?? this.now;
    // While there may be a session to resume, its tracking and its live display are left running.
    if (leftover.kind === 'unreadable' && this.now - at < MAX_HOLD_MS) return;
    await this.feedHeld(this.takeUp(leftover, at));
  }

  private takeUp(leftover: Leftover, at: Timestamp): SessionEffect[] {
    const { journal, settings, voice } = this.parts;
    switch (leftover.kind) {
      case 'resumable': {
        journal.carryOn(leftover.samples);
        const effects = this.session.resume(leftover.checkpoint, at, this.parts.zones.index);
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

  /** Settles once the update is stored and the location rate is set. It never rejects. */
  private async publish(effects: SessionEffect[]): Promise<void> {
    const { journal, tracking, zones, device } = this.parts;
    const update = { now: this.now, view: this.session.view, effects };
    this.beatIn(update.view.state === 'off' ? null : nextBeatMs(update.view, update.now));
    for (const effect of effects) if (effect.type === 'fault') device.log(effect.error);

    for (const observer of this.observers) {
      try {
        observer.observe(update)?.catch(device.log);
      } catch (error) {
        device.log(error);
      }
    }
    const tracked = tracking.observe(update);
    await journal.observe(update);
    if (journal.mustRetry && !this.isRunning) this.beatIn(RETRY_MS);
    // After the journal, since a new list waits until the end of a pass is stored.
    await zones.observe()?.catch(device.log);
    await tracked;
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
