import { SECOND_MS, type Session, type Timestamp } from '@/engine';

import type { DriveObserver, DriveUpdate } from './observer';
import type { Tracking } from './tracking';
import type { Permissions } from '../permissions/permissions';
import type { DevicePort } from '../ports';
import type { Notice, Voice } from '../voice/voice';

/** Each look asks the system three things, and poor fixes can come every second for hours. */
const LOOK_EVERY_MS = 10 * SECOND_MS;

/**
 * Tells the driver, once, when the system keeps a running session from measuring. A tunnel is not
 * such a case: it passes by itself, and the displays already show the figures as stale.
 */
export class Watchdog implements DriveObserver {
  private lookedAt: Timestamp = -Infinity;
  private standing: Notice | null = null;

  constructor(
    private readonly session: Session,
    private readonly permissions: Permissions,
    private readonly tracking: Tracking,
    private readonly voice: Voice,
    private readonly device: DevicePort,
  ) {
    tracking.state.subscribe(() => this.review());
    permissions.state.subscribe((status, before) => {
      if (session.isRunning && before?.problem && !status?.problem) tracking.renew();
      this.review();
    });
  }

  observe({ now, view }: DriveUpdate): void {
    this.review();
    const isInDoubt = view.state !== 'off' && (view.signal === 'stale' || this.standing !== null);
    if (isInDoubt && Math.abs(now - this.lookedAt) >= LOOK_EVERY_MS) this.look();
  }

  /** Finds out whether location is still allowed, precise and switched on. */
  look(): void {
    this.lookedAt = this.device.now();
    this.permissions.check().catch(this.device.log);
  }

  private review(): void {
    const notice = this.session.isRunning ? this.findNotice() : null;
    if (notice && notice !== this.standing) this.voice.announce(notice);
    this.standing = notice;
  }

  private findNotice(): Notice | null {
    const { problem } = this.tracking.state.getState();
    const isBarred = problem === 'trackingRefused' || this.permissions.state.getState()?.problem;
    return isBarred ? 'interrupted' : problem;
  }
}
