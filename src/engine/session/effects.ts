import type { AlertContent, SessionEffect, TripSample } from '../types';
import type { Timestamp } from '../units';

export const say = (content: AlertContent, at: Timestamp): SessionEffect => ({
  type: 'alert',
  alert: { ...content, at },
});

export const record = (samples: TripSample[]): SessionEffect[] =>
  samples.length > 0 ? [{ type: 'samples', samples }] : [];
