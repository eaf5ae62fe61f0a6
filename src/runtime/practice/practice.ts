import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  clamp,
  SECOND_MS,
  Session,
  SUMMARY_MS,
  type Alert,
  type SessionEffect,
  type Summary,
  type Trip,
} from '@/engine';

import { carBeforeEntry, driveOneSecond, fixOf, type Car } from './car';
import { hintFor, Instructor, SWING_KMH, type Hint } from './lesson';
import type { Route } from './route';
import { TripAssembler } from '../drive/tripAssembler';
import type { TripRecord } from '../history/tripTable';
import type { Runtime } from '../runtime';

export const SPEED_KMH = { min: 20, max: 200, step: 10 } as const;
export const FAST_FORWARD = 10;

/** Fast-forward takes two fixes at each beat, so the screen is drawn five times a second at most. */
const BEAT_MS = 200;
/** About as long as a phrase takes to say. */
const PHRASE_MS = 5 * SECOND_MS;

export interface PracticeState {
  /** What the driver has asked for. The car takes a moment to reach it. */
  speedKmh: number;
  isFast: boolean;
  /** It begins as the real drives' setting, which it never changes. */
  isMuted: boolean;
  hint: Hint;
  /** Stands for ten of the viewer's seconds, however fast the drive's own go by. */
  summary: Summary | null;
  passes: TripRecord[];
}

type Parts = Pick<Runtime, 'device' | 'drive' | 'history' | 'settings' | 'voice'>;

/**
 * A simulated drive through the real engine, in a session of its own. It is spoken, but reaches
 * neither the location service, the live display nor the database. Its session stops at the last
 * exit camera.
 */
export class Practice {
  readonly session = new Session();
  readonly state: StoreApi<PracticeState>;
  private readonly assembler = new TripAssembler();
  private instructor: Instructor | null;
  private car: Car;
  /** The viewer's time, which stands still during a pause. */
  private playedMs = 0;
  /** The drive's time that has passed since the last fix. */
  private owedMs = 0;
  private summaryEndsMs = 0;
  private lastSaid: { kind: Alert['kind']; atMs: number } | null = null;

  constructor(
    private readonly parts: Parts,
    private readonly route: Route,
  ) {
    const { vehicleClass, voiceOn } = parts.settings.values;
    const { lengthM, limits } = route.chain[0].facts;
    const speedKmh = limits[vehicleClass] - (route.isLesson ? SWING_KMH : SPEED_KMH.step);
    this.instructor = route.isLesson ? new Instructor(lengthM, limits[vehicleClass]) : null;
    this.state = createStore<PracticeState>(() => ({
      speedKmh,
      isFast: false,
      isMuted: !voiceOn,
      hint: 'ahead',
      summary: null,
      passes: [],
    }));
    this.car = carBeforeEntry(speedKmh, parts.device.now());
    const options = { vehicleClass, autoStopHours: null };
    this.session.send({ type: 'start', at: this.car.at, options }, route.zones);
  }

  /** Returns the function that pauses it. */
  play(): () => void {
    this.parts.voice.mutePractice(this.state.getState().isMuted);
    if (this.playedMs === 0) this.report();
    const timer = setInterval(() => this.beat(), BEAT_MS);
    return () => {
      clearInterval(timer);
      this.fallSilent();
    };
  }

  /** The viewer takes the wheel, and keeps it. */
  changeSpeed(steps: number): void {
    this.instructor = null;
    const { min, max, step } = SPEED_KMH;
    this.state.setState(({ speedKmh }) => ({ speedKmh: clamp(speedKmh + steps * step, min, max) }));
  }

  toggleMute(): void {
    const isMuted = !this.state.getState().isMuted;
    this.state.setState({ isMuted });
    this.parts.voice.mutePractice(isMuted);
  }

  toggleFastForward(): void {
    this.state.setState(({ isFast }) => ({ isFast: !isFast }));
  }

  /** Lets the history find one of this drive's trips without storing it. */
  present({ id }: Trip): void {
    const record = this.state.getState().passes.find(({ trip }) => trip.id === id);
    if (record) this.parts.history.recent = { ...record, isPractice: true };
  }

  private get isOver(): boolean {
    return this.state.getState().passes.length === this.route.chain.length;
  }

  private beat(): void {
    const { device, drive } = this.parts;
    if (!device.isForeground() || drive.isRunning) return;

    const { isFast, summary } = this.state.getState();
    this.playedMs += BEAT_MS;
    if (summary && this.playedMs >= this.summaryEndsMs) this.state.setState({ summary: null });

    const pace = this.instructor && this.car.alongM > 0 ? this.instructor.pace : 1;
    this.owedMs += BEAT_MS * (isFast ? FAST_FORWARD : pace);
    for (; this.owedMs >= SECOND_MS && !this.isOver; this.owedMs -= SECOND_MS) {
      this.car = driveOneSecond(this.car, this.state.getState().speedKmh);
      this.report();
    }
  }

  private report(): void {
    const fix = fixOf(this.car, this.route.chain);
    const effects = this.session.send({ type: 'fix', at: fix.at, fix }, this.route.zones);
    for (const effect of effects) {
      const record = this.assembler.take(effect);
      if (record) this.complete(record);
    }
    this.speak(effects);
    this.teach();
    if (this.isOver) this.session.send({ type: 'stop', at: fix.at }, this.route.zones);
  }

  private teach(): void {
    const { view } = this.session;
    const before = this.state.getState();
    const speedKmh = this.instructor?.steer(view) ?? before.speedKmh;
    const hint = hintFor(view, speedKmh, this.instructor);
    if (speedKmh !== before.speedKmh || hint !== before.hint)
      this.state.setState({ speedKmh, hint });
  }

  private complete(record: TripRecord): void {
    this.summaryEndsMs = this.playedMs + SUMMARY_MS;
    this.state.setState(({ passes }) => ({ passes: [...passes, record] }));
    this.state.setState({ summary: this.isOver ? null : { kind: 'completed', trip: record.trip } });
  }

  private speak(effects: readonly SessionEffect[]): void {
    const alerts = effects
      .flatMap((effect) => (effect.type === 'alert' ? effect.alert : []))
      .filter((alert) => this.isWorthSaying(alert));
    const last = alerts.at(-1);
    if (last) this.lastSaid = { kind: last.kind, atMs: this.playedMs };
    this.parts.voice.observePractice({
      now: this.parts.device.now(),
      view: this.session.view,
      effects: alerts.map((alert) => ({ type: 'alert', alert })),
    });
  }

  /** Fast-forward leaves no time for reminders, or for a warning on the heels of another phrase. */
  private isWorthSaying({ kind }: Alert): boolean {
    const { lastSaid } = this;
    const isCamera = kind === 'entry' || kind === 'exit';
    if (isCamera || !lastSaid || !this.state.getState().isFast) return true;
    return kind !== lastSaid.kind && this.playedMs - lastSaid.atMs >= PHRASE_MS;
  }

  private fallSilent(): void {
    const { device, drive, voice } = this.parts;
    if (!drive.isRunning)
      voice.observePractice({ now: device.now(), view: drive.session.view, effects: [] });
  }
}
