import { SECOND_MS, type Timestamp } from '@/engine';

import type { LiveDisplayPort } from './port';
import type { DriveObserver, DriveUpdate } from '../drive/observer';

const REDRAW_MS = 2 * SECOND_MS;

export class LiveDisplay implements DriveObserver {
  private shownAt: Timestamp = -Infinity;

  constructor(private readonly port: LiveDisplayPort) {}

  async observe({ now, view }: DriveUpdate): Promise<void> {
    if (view.state === 'off') {
      this.shownAt = -Infinity;
      await this.port.end();
    } else if (Math.abs(now - this.shownAt) >= REDRAW_MS) {
      this.shownAt = now;
      await this.port.show(view);
    }
  }
}
