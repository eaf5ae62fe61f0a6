import { createStore } from 'zustand/vanilla';

import {
  HOUR_MS,
  SECOND_MS,
  type Fix,
  type Session,
  type SessionEffect,
  type SessionOptions,
} from '@/engine';

import type { Journal } from './journal';
import type { LocationRate } from './locationRate';
import type { DriveObserver } from './observer';
import type { Permissions } from '../permissions/permissions';
import type { DevicePort } from '../ports';
import { createSerial } from '../serial';
import type { Settings } from '../settings/settings';

export interface DriveParts {
  session: Session;
  device: DevicePort;
  settings: Settings;
  permissions: Permissions;
  journal: Journal;
  locationRate: LocationRate;
  /** Told of every update, in this order. */
  observers: readonly DriveObserver[];
}

/** What the Drive screen must say beyond the session's view and the permissions. */
export interface DriveState {
  /**
   * - `trackingRefused`: the system would not start tracking, or no longer tracks.
   * - `slowRate`: fixes come less often than measuring needs, until the app is on screen again.
   */
  problem: 'trackingRefused' | 'slowRate' | null;
}

/** A session that has been dead for longer belongs to another journey. */
const MAX_RESUME_MS = 3 * HOUR_MS;

/** The real session: feeds the engine from the device and hands its updates to the observers. */
export class Drive {
  readonly session: Session;
  readonly state = createStore<DriveState>(() => ({ problem: null }));
  private readonly inTurn = createSerial();
  /** Only a prompt to look at the clock. Nothing is lost when the system freezes it. */
  private heartbeat: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly parts: DriveParts) {
    this.session = parts.session;
    parts.settings.state.subscribe(() => {
      if (!this.isRunning) return;
      void this.publish(
        this.session.send({ type: 'configure', at: this.now, options: this.options }),
      );
    });
  }

  get isRunning(): boolean {
    return this.session.view.state !== 'off';
  }

  /** At launch: carries on a session that was cut short, or clears away what it left. */
  async reconcile(): Promise<void> {
    const checkpoint = await this.parts.journal.recover().catch(this.parts.device.log);
    const isRecent = checkpoint && this.now - checkpoint.context.now < MAX_RESUME_MS;
    await this.publish(isRecent ? this.session.resume(checkpoint, this.now) : []);
  }

  /** Never rejects. If nothing starts, `state` or the permissions' state says why. */
  start(): Promise<void> {
    return this.inTurn(async () => {
      const { permissions, locationRate } = this.parts;
      let { problem } = await permissions.check();
      if (problem === 'notAsked') ({ problem } = await permissions.request('whileUsing'));
      if (problem || this.isRunning) return;

      try {
        await locationRate.set(1);
      } catch (error) {
        this.parts.device.log(error);
        this.state.setState({ problem: 'trackingRefused' });
        return;
      }
      this.state.setState({ problem: null });
      await this.publish(this.session.send({ type: 'start', at: this.now, options: this.options }));
    });
  }

  stop(): Promise<void> {
    return this.inTurn(() => this.publish(this.session.send({ type: 'stop', at: this.now })));
  }

  /** Takes one delivery from the device, which may be a batch in any order, or empty. */
  receive(fixes: readonly Fix[]): Promise<void> {
    const at = this.now;
    if (fixes.length === 0) return this.publish(this.session.send({ type: 'tick', at }));

    const inOrder = [...fixes].sort((a, b) => a.at - b.at);
    return this.publish(inOrder.flatMap((fix) => this.session.send({ type: 'fix', at, fix })));
  }

  private get now(): number {
    return this.parts.device.now();
  }

  private get options(): SessionOptions {
    const { vehicleClass, autoStopHours } = this.parts.settings.values;
    return { vehicleClass, autoStopHours };
  }

  private async publish(effects: SessionEffect[]): Promise<void> {
    const update = { now: this.now, view: this.session.view, effects };

    clearTimeout(this.heartbeat);
    if (update.view.state !== 'off') {
      const waitMs = (update.view.gpsIntervalS + 1) * SECOND_MS;
      this.heartbeat = setTimeout(() => void this.receive([]), waitMs);
    }

    const { observers, device } = this.parts;
    const results = await Promise.allSettled(observers.map(async (each) => each.observe(update)));
    for (const result of results) if (result.status === 'rejected') device.log(result.reason);
  }
}
