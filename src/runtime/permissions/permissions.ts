import { createStore } from 'zustand/vanilla';

import type { Permission, PermissionsPort, PermissionStatus } from './port';

export class Permissions {
  /** Null until the first check. */
  readonly state = createStore<PermissionStatus | null>(() => null);

  constructor(private readonly port: PermissionsPort) {}

  get canOpenSettings(): boolean {
    return this.port.openSettings !== null;
  }

  async check(): Promise<PermissionStatus> {
    const status = await this.port.check();
    this.state.setState(status, true);
    return status;
  }

  async request(permission: Permission): Promise<PermissionStatus> {
    await this.port.request(permission);
    return this.check();
  }

  async openSettings(): Promise<void> {
    await this.port.openSettings?.(this.state.getState()?.problem ?? null);
  }
}
