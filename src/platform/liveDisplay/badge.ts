import { Appearance, AppState } from 'react-native';

import { themes } from '@/look/colors';
import type { Glance, LiveContent, LiveFrame } from '@/runtime/liveDisplay/port';
import { Badge, type BadgeFace } from '@modules/in-car';

import { drawableOf, LOOKS } from './looks';
import { device } from '../device';

let latest: LiveFrame | null = null;
let isFailing = false;

function faceOf(content: LiveContent, { figure, caption }: Glance): BadgeFace {
  const { status, title, advice, average, distance, warning } = content;
  const theme = Appearance.getColorScheme() === 'dark' ? themes.dark : themes.light;
  const { ground, ink } = theme.tones[LOOKS[status].tone];
  return {
    ground,
    ink,
    drawable: drawableOf(status),
    figure,
    caption: warning ? `${caption}\n${warning}` : caption,
    description: [title, advice, average, distance?.long, warning].filter(Boolean).join('. '),
  };
}

async function draw(): Promise<void> {
  if (!latest?.glance || !latest.isBadgeOn || device.isForeground()) return Badge.hide();
  const { content, whenStale, glance, staleAt } = latest;
  const forMs = Math.max(0, Math.round(staleAt - Date.now()));
  return Badge.show(faceOf(content, glance.fresh), faceOf(whenStale, glance.stale), forMs);
}

/** Floats the frame's glance while the app is off screen. Nothing waits for it or fails with it. */
export function floatBadge(frame: LiveFrame | null): void {
  latest = frame;
  draw().then(
    () => (isFailing = false),
    (error: unknown) => {
      if (!isFailing) device.log(error);
      isFailing = true;
    },
  );
}

AppState.addEventListener('change', () => floatBadge(latest));
