import { frameOf } from '@/runtime/liveDisplay/frame';

import { START_AT } from '../../../dev/simulator/journey';

export const NOW = START_AT;

export const frameFor = (view, circumstances) =>
  frameOf(view, NOW, { language: 'en', voice: 'on', ...circumstances });

const zone = {
  road: 'A1',
  nameEn: 'Vakarel – Ihtiman',
  nameBg: 'Вакарел – Ихтиман',
  lengthM: 10_000,
};
const running = { signal: 'live', staleAt: NOW + 5000, gpsIntervalS: 1, summary: null };
const idle = { ...running, state: 'idle', isInCoverage: true, ahead: null };
const ahead = (distanceM) => ({
  ...idle,
  ahead: { zone, limitKmh: 130, distanceM, isNearby: distanceM <= 10_000 },
});
const inZone = (status, avgKmh, advice) => ({
  ...running,
  state: 'inZone',
  zone,
  limitKmh: 130,
  figures: { status, avgKmh, remainingM: 4240, advice },
});
const completed = (avgKmh, result) => ({
  kind: 'completed',
  trip: { avgKmh, result, limitKmh: 130, zoneNameSnapshot: zone },
});
const safe = inZone('safe', 119.6, { kind: 'upTo', speedKmh: 141 });

/** Every state that a live display can be in while a session runs. */
export const VIEWS = {
  waiting: { ...idle, signal: 'waiting' },
  noZone: idle,
  zoneFarAhead: ahead(23_460),
  zoneAhead: ahead(1840),
  atZone: ahead(0),
  outsideCoverage: { ...idle, isInCoverage: false },
  safe,
  safeToTheEnd: inZone('safe', 101, { kind: 'keepToLimit' }),
  watch: inZone('watch', 150.2, { kind: 'hold', speedKmh: 110 }),
  over: inZone('over', 171, { kind: 'keepToLimit' }),
  notMeasured: { ...running, state: 'notMeasured', zone, limitKmh: 130, remainingM: 4240 },
  stale: { ...safe, signal: 'stale', staleAt: NOW },
  endedUnder: { ...idle, summary: completed(130.4, 'under') },
  endedOver: { ...idle, summary: completed(144, 'over') },
  left: { ...idle, summary: { kind: 'left', zone } },
  exitUnseen: { ...idle, summary: { kind: 'exitUnseen', zone } },
  sharedCamera: { ...safe, summary: completed(144, 'over') },
};
