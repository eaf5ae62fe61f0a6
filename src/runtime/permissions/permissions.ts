import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type {
  LocationProblem,
  Permission,
  PermissionsPort,
  PermissionStatus,
  SystemSwitch,
} from './port';
import type { DevicePort } from '../ports';

/** What the system allows the app, as last seen. */
export class Permissions {
  /** Null until the first check. */
  readonly state = createStore<PermissionStatus | null>(() => null);

  constructor(
    private readonly port: PermissionsPort,
    device: DevicePort,
  ) {
    const look = (): void => void this.check().catch(device.log);
    look();
    device.onForeground(look);
    port.onChange?.(look);
  }

  get canOpenSettings(): boolean {
    return this.port.openSettings !== null;
  }

  async check(): Promise<PermissionStatus> {
    const status = await this.port.check();
    if (!shallow(status, this.state.getState())) this.state.setState(status, true);
    return status;
  }

  async request(permission: Permission | SystemSwitch): Promise<PermissionStatus> {
    await this.port.request(permission);
    return this.check();
  }

  /** Asks for location if it never was, and resolves to what still stands in a session's way. */
  async obtain(): Promise<LocationProblem | null> {
    const { problem } = await this.check();
    return problem === 'notAsked' ? (await this.request('whileUsing')).problem : problem;
  }

  async openSettings(): Promise<void> {
    await this.port.openSettings?.(this.state.getState()?.problem ?? null);
  }
}
