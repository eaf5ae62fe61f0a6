import type { StoreApi } from 'zustand/vanilla';

import {
  MINUTE_MS,
  SECOND_MS,
  type Fix,
  type Session,
  type SessionEffect,
  type SessionEvent,
  type SessionOptions,
  type Timestamp,
} from '@/engine';

import { isRecent, isSound } from './checkpoint';
import type { Journal } from './journal';
import type { DriveObserver, DriveUpdate } from './observer';
import type { Tracking, TrackingState } from './tracking';
import { Watchdog } from './watchdog';
import type { Permissions } from '../permissions/permissions';
import type { DevicePort } from '../ports';
import { createSerial } from '../serial';
import type { Settings } from '../settings/settings';
import type { Voice } from '../voice/voice';
import type { ZoneList } from '../zones/zoneList';

export interface DriveParts {
  session: Session;
  device: DevicePort;
  settings: Settings;
  zones: ZoneList;
  permissions: Permissions;
  voice: Voice;
  journal: Journal;
  tracking: Tracking;
  /** Others to tell of every update. Nothing waits for them. */
  observers: readonly DriveObserver[];
}

const SESSION_SETTINGS = ['vehicleClass', 'autoStopHours', 'isLoaded'] as const;

/** How long fixes wait for a locked database, before the driver is told that nothing is measured. */
const MAX_HOLD_MS = MINUTE_MS;

/** The real session: feeds the engine from the device and hands its updates to the observers. */
export class Drive {
  readonly session: Session;
  readonly state: StoreApi<TrackingState>;
  private readonly watchdog: Watchdog;
  private readonly observers: readonly DriveObserver[];
  private readonly inTurn = createSerial();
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
    this.observers = [voice.ofDrive, this.watchdog, ...parts.observers];

    settings.state.subscribe((values, before) => {
      if (!this.isRunning) return;
      if (values.uiLang !== before.uiLang) tracking.renew();
      // Settings that could not be read are defaults, and a resumed session knows better.
      if (SESSION_SETTINGS.every((name) => values[name] === before[name])) return;
      this.configure(this.now);
      void this.publish([]);
    });
    device.onForeground(() => {
      if (this.isRunning) tracking.renew();
      void this.take([]);
    });
  }

  get isRunning(): boolean {
    return this.session.checkpoint !== null;
  }

  get mayResume(): boolean {
    return !this.isReconciled;
  }

  /** Once the zones are loaded, carries on a session that was cut short or clears up after it. */
  launch(loaded: Promise<void>): Promise<void> {
    return this.inTurn(() => loaded.then(() => this.reconcile()));
  }

  /** Never rejects. If nothing starts, `state` or the permissions' state says why. */
  start(): Promise<void> {
    const { permissions, tracking, device } = this.parts;
    return this.inTurn(async () => {
      await this.reconcile();
      if (this.isRunning) return;
      // If the check itself fails, the system's answer to tracking decides.
      const problem = await permissions.obtain().catch(device.log);
      if (problem || !(await tracking.begin())) return;

      this.isReconciled = true;
      this.send({ type: 'start', at: this.now, options: this.options });
      await this.feedHeld();
    });
  }

  stop(): Promise<void> {
    const stop = (): Promise<void> => {
      this.isReconciled = true;
      this.parts.journal.discard();
      return this.publish(this.send({ type: 'stop', at: this.now }));
    };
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

  private readonly send = (event: SessionEvent): SessionEffect[] => this.session.send(event);

  private configure(at: Timestamp): void {
    this.send({ type: 'configure', at, options: this.options });
  }

  private take(events: SessionEvent[]): Promise<void> {
    if (this.isRunning) return this.feed(events);
    this.held = this.held.concat(events);
    return this.inTurn(() => (this.isReconciled ? this.feedHeld() : this.reconcile()));
  }

  /** Call it as the session begins, so that no later fix overtakes these. */
  private feedHeld(): Promise<void> {
    return this.feed(this.held.splice(0));
  }

  private feed(events: SessionEvent[]): Promise<void> {
    if (events.length > 0) return this.publish(events.flatMap(this.send));
    return this.publish(this.isRunning ? this.send({ type: 'tick', at: this.now }) : []);
  }

  private async reconcile(): Promise<void> {
    const { journal, tracking, settings, zones, device } = this.parts;
    if (this.isReconciled) return;

    const [left, wasStopped] = await Promise.all([
      // A checkpoint can be judged only against the list that it was made on.
      zones
        .load()
        .then(() => journal.read())
        .catch(device.log),
      tracking.wasStopped(),
    ]);
    if (!left) return this.waitForCheckpoint(wasStopped);

    this.isReconciled = true;
    const at = this.held[0]?.at ?? this.now;
    let effects: SessionEffect[] = [];
    if (left.checkpoint !== null) journal.discard();
    if (!wasStopped && isRecent(left.checkpoint, at)) {
      if (isSound(left.checkpoint, zones.index)) {
        journal.carryOn(left.samples);
        effects = this.session.resume(left.checkpoint, at);
        if (settings.values.isLoaded) this.configure(at);
      } else {
        this.send({ type: 'start', at, options: this.options });
      }
    }
    return this.publish([...effects, ...this.held.splice(0).flatMap(this.send)]);
  }

  /** While there may be a session to resume, its tracking and its live display are left running. */
  private async waitForCheckpoint(wasStopped: boolean): Promise<void> {
    const { voice } = this.parts;
    const isOverdue = this.now - (this.held[0]?.at ?? Infinity) >= MAX_HOLD_MS;
    if (!wasStopped && !isOverdue) return;

    this.held = [];
    if (isOverdue) voice.announce('interrupted');
    await this.publish([]);
  }

  /** Settles once the update is stored and the location rate is set. It never rejects. */
  private async publish(effects: SessionEffect[]): Promise<void> {
    const { journal, tracking, device } = this.parts;
    const update = { now: this.now, view: this.session.view, effects };
    this.setHeartbeat(update);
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
    await tracked;
  }

  private setHeartbeat({ now, view }: DriveUpdate): void {
    clearTimeout(this.heartbeat);
    if (view.state === 'off') return;

    const overdueMs = (view.gpsIntervalS + 1) * SECOND_MS;
    const waitMs = view.signal === 'stale' ? overdueMs : Math.min(overdueMs, view.staleAt - now);
    this.heartbeat = setTimeout(() => void this.take([]), waitMs);
  }
}
