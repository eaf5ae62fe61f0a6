import * as z from 'zod';

import { VEHICLE_CLASSES } from '@/engine';
import { LANGUAGES } from '@/i18n/language';

export const RETENTION_MONTHS = [0, 1, 3, 6] as const;
export const THEMES = ['system', 'light', 'dark'] as const;
/** `reports` is `normal` with the average and the distance left every few minutes. */
export const VOICE_AMOUNTS = ['warnings', 'normal', 'reports'] as const;
export const AUTO_STOP_HOURS = [3, 6, null] as const;

/** A value that is missing or makes no sense gives way to its default, and spoils no other. */
export const settingsSchema = z.object({
  hasFinishedWelcome: z.boolean().catch(false),
  vehicleClass: z.enum(VEHICLE_CLASSES).catch('car'),
  voiceOn: z.boolean().catch(true),
  voiceAmount: z.enum(VOICE_AMOUNTS).catch('normal'),
  /** Null until chosen, which follows the interface. */
  voiceLang: z.enum(LANGUAGES).nullable().catch(null),
  /** Null until the driver has answered its offer. */
  badgeOn: z.boolean().nullable().catch(null),
  wasBatteryOffered: z.boolean().catch(false),
  uiLang: z.enum(['system', ...LANGUAGES]).catch('system'),
  theme: z.enum(THEMES).catch('system'),
  retentionMonths: z.literal(RETENTION_MONTHS).catch(3),
  autoStopHours: z.literal(AUTO_STOP_HOURS).catch(3),
  recorder: z.enum(['off', 'armed', 'on']).catch('off'),
  recordedVehicle: z.enum(VEHICLE_CLASSES).catch('car'),
  lastUpdateCheck: z.iso.datetime().nullable().catch(null),
});

export type SettingsValues = z.infer<typeof settingsSchema>;
