import { MINUTE_MS, SECOND_MS, type Alert, type DriveView, type Timestamp } from '@/engine';
import { namesSpeed, type News, type Report } from '@/i18n/phrases';

import { standingWarning, subjectOf, topicOf, worthSaying } from './relevance';
import type { DriveUpdate } from '../drive/observer';
import type { SettingsValues } from '../settings/schema';
import { remainingMOf, speedToHold } from '../zoneView';

/** Of silence in a zone, before a driver who asked for reports gets one. */
const REPORT_AFTER_MS = 3 * MINUTE_MS;
/** Nearer the exit than this, the result is about to be spoken anyway. */
const MIN_REPORTED_M = 1000;
const RETRY_MS = 5 * SECOND_MS;

/** The average is too high, or the app cannot know it. No amount of speech leaves these out. */
const isWarning = (alert: Alert): boolean =>
  alert.kind === 'exit'
    ? alert.result === 'over'
    : ['watch', 'over', 'entryUnseen', 'exitUnseen', 'blind', 'autoStop'].includes(
        subjectOf(alert),
      );

/** What one session has to say, and how much of it the driver wants to hear. */
export class Channel {
  private view: DriveView = { state: 'off', wasAutoStopped: false };
  private waiting: Alert[] = [];
  private taken: Alert[] = [];
  private muted = false;
  /** The driver has heard a warning, and not yet the end of its pass. */
  private hasWarned = false;
  /** Times of fixes, since the device's clock may jump. */
  private quietSince: Timestamp | null = null;
  private retryAt: Timestamp | null = null;

  get isRunning(): boolean {
    return this.view.state !== 'off';
  }

  get hasNews(): boolean {
    return this.waiting.length > 0;
  }

  /** A speed to hold allows only seconds to react, so it waits for no other phrase. */
  get hasUrgentNews(): boolean {
    return worthSaying(this.waiting, this.view).some(namesSpeed);
  }

  observe({ view, effects }: Pick<DriveUpdate, 'view' | 'effects'>): void {
    if (this.isRunning !== (view.state !== 'off')) {
      this.waiting = [];
      this.hasWarned = false;
    }
    this.view = view;
    this.quietSince = 'zone' in view ? (this.quietSince ?? view.fixAt) : null;
    if (this.muted) return;
    this.retry();
    for (const effect of effects) if (effect.type === 'alert') this.waiting.push(effect.alert);
  }

  /** What comes while muted is lost, but a warning that still stands is told on unmuting. */
  mute(isMuted: boolean): void {
    if (isMuted === this.muted) return;
    this.muted = isMuted;
    const warning = isMuted ? null : standingWarning(this.view);
    this.waiting = warning ? [warning] : [];
  }

  /** The next phrase, with the figures of this moment. Empty if there is none. */
  take(amount: SettingsValues['voiceAmount']): News[] {
    const alerts = worthSaying(this.waiting.splice(0), this.view);
    const isWanted = amount !== 'warnings' || this.hasWarned || alerts.some(isWarning);
    this.taken = isWanted ? alerts : [];
    if (this.taken.some(isWarning)) this.retryAt = null;
    for (const alert of this.taken) {
      const lasts = this.hasWarned && 'zone' in this.view;
      this.hasWarned = topicOf(alert) !== 'end' && (lasts || isWarning(alert));
    }

    const news = this.taken.length === 0 && amount === 'reports' ? this.dueReport() : this.taken;
    if (news.length > 0) this.quietSince = null;
    return news;
  }

  /** The phrase last taken was cut short, and is to be said again. */
  putBack(): void {
    this.waiting.unshift(...this.taken.splice(0));
  }

  /** A phrase went unheard, as in a phone call. A warning is tried again for as long as it stands. */
  miss(): void {
    const warning = standingWarning(this.view);
    this.retryAt = warning && warning.at + RETRY_MS;
  }

  private retry(): void {
    if (this.retryAt === null) return;
    const warning = standingWarning(this.view);
    if (warning && warning.at < this.retryAt) return;
    this.retryAt = null;
    if (warning) this.waiting.push(warning);
  }

  private dueReport(): Report[] {
    const { view, quietSince } = this;
    if (this.muted || !('zone' in view) || view.signal !== 'live') return [];
    if (quietSince === null || (view.fixAt ?? 0) - quietSince < REPORT_AFTER_MS) return [];
    const remainingM = remainingMOf(view);
    if (remainingM < MIN_REPORTED_M) return [];
    const avgKmh = view.state === 'inZone' ? Math.round(view.figures.avgKmh) : null;
    return [{ kind: 'report', avgKmh, remainingM, holdKmh: speedToHold(view) }];
  }
}
