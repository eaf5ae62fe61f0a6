import { createStore } from 'zustand/vanilla';

import type { Language } from '@/i18n/language';

import type { DevicePort } from '../ports';
import { settingsSchema, type SettingsValues } from './schema';
import type { Storage } from '../storage/storage';

/** The driver's choices. A change takes effect at once, and is stored as soon as it can be. */
export class Settings {
  readonly state = createStore<SettingsValues>(() => settingsSchema.parse({}));
  private unsaved: Partial<SettingsValues> = {};

  constructor(
    private readonly storage: Storage,
    private readonly device: DevicePort,
  ) {}

  get values(): SettingsValues {
    return this.state.getState();
  }

  get uiLanguage(): Language {
    const { uiLang } = this.values;
    return uiLang === 'system' ? this.device.language() : uiLang;
  }

  get voiceLanguage(): Language {
    return this.values.voiceLang ?? this.uiLanguage;
  }

  async load(): Promise<void> {
    const rows = await this.storage.read((database) =>
      database.getAllAsync<{ name: string; json: string }>(
        'SELECT name, json FROM settings WHERE json_valid(json)',
        [],
      ),
    );
    const stored = Object.fromEntries(
      rows.map(({ name, json }) => [name, JSON.parse(json) as unknown]),
    );
    this.state.setState({ ...settingsSchema.parse(stored), ...this.unsaved });
  }

  async update(changes: Partial<SettingsValues>): Promise<void> {
    this.unsaved = { ...this.unsaved, ...changes };
    this.state.setState(changes);
    await this.save().catch(this.device.log);
  }

  /** Stores the changes that are not stored yet. */
  async save(): Promise<void> {
    const changes = this.unsaved;
    if (Object.keys(changes).length === 0) return;
    await this.storage.write(async (database) => {
      for (const [name, value] of Object.entries(changes)) {
        await database.runAsync('REPLACE INTO settings VALUES (?, ?)', [
          name,
          JSON.stringify(value),
        ]);
      }
    });
    if (this.unsaved === changes) this.unsaved = {};
  }
}
