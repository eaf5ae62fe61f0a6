import { createStore } from 'zustand/vanilla';

import type { Language } from '@/i18n/language';

import type { DriveObserver } from '../drive/observer';
import type { DevicePort } from '../ports';
import { settingsSchema, type SettingsValues } from './schema';
import { readSettings, writeSettings } from './settingsTable';
import type { Storage } from '../storage/storage';

interface SettingsState extends SettingsValues {
  /** Until the stored settings are read these are defaults, on which nothing may be deleted. */
  isLoaded: boolean;
  /** A change is in effect, but storing it has failed. */
  hasFailedSave: boolean;
  systemLanguage: Language;
}

/** The driver's choices. A change takes effect at once, and is stored as soon as it can be. */
export class Settings implements DriveObserver {
  readonly state;
  /** Since launch. These win over stored values that are read late. */
  private chosen: Partial<SettingsValues> = {};
  private unsaved: Partial<SettingsValues> | null = null;

  constructor(
    private readonly storage: Storage,
    private readonly device: DevicePort,
  ) {
    this.state = createStore<SettingsState>(() => ({
      ...settingsSchema.parse({}),
      isLoaded: false,
      hasFailedSave: false,
      systemLanguage: device.language(),
    }));
    device.onForeground(() => {
      this.readSystemLanguage();
      void this.sync();
    });
  }

  get values(): SettingsState {
    return this.state.getState();
  }

  get uiLanguage(): Language {
    const { uiLang, systemLanguage } = this.values;
    return uiLang === 'system' ? systemLanguage : uiLang;
  }

  get voiceLanguage(): Language {
    return this.values.voiceLang ?? this.uiLanguage;
  }

  readSystemLanguage(): void {
    this.note('systemLanguage', this.device.language());
  }

  update(changes: Partial<SettingsValues>): Promise<void> {
    this.chosen = { ...this.chosen, ...changes };
    this.unsaved = { ...this.unsaved, ...changes };
    this.state.setState(changes);
    return this.sync();
  }

  /** Reads what is not read yet and stores what is not stored. A failure waits for the next call. */
  async sync(): Promise<void> {
    const tasks = [this.load(), this.save()];
    await Promise.all(tasks.map((task) => task.catch(this.device.log)));
  }

  /** Each fix is a chance to try again, so that a truck does not drive on with a car's limits. */
  observe(): Promise<void> | undefined {
    const { isLoaded, hasFailedSave } = this.values;
    return !isLoaded || hasFailedSave ? this.sync() : undefined;
  }

  /** Stores the changes that are not stored yet. */
  async save(): Promise<void> {
    const changes = this.unsaved;
    if (!changes) return;
    try {
      await this.storage.write((database) => writeSettings(database, changes));
    } catch (error) {
      this.note('hasFailedSave', this.unsaved !== null);
      throw error;
    }
    if (this.unsaved === changes) this.unsaved = null;
    this.note('hasFailedSave', false);
  }

  private async load(): Promise<void> {
    if (this.values.isLoaded) return;
    const stored = await this.storage.read(readSettings);
    this.state.setState({ ...stored, ...this.chosen, isLoaded: true });
  }

  /** Tells subscribers only of a real change: one of them is the session that calls `observe`. */
  private note<Name extends keyof SettingsState>(name: Name, value: SettingsState[Name]): void {
    if (this.values[name] !== value) this.state.setState({ [name]: value });
  }
}
