import type { RunningDriveView, Summary, ZoneAhead } from '@/engine';
import { formats } from '@/i18n/format';
import { catalogues, type Language } from '@/i18n/language';

import type { LiveContent, LiveStatus } from './port';
import { leadOf, remainingMOf, type ZoneView } from '../zoneView';

/** Words with no figures. */
export const notice = (
  status: LiveStatus,
  title: string,
  advice: string | null = null,
): LiveContent => ({
  status,
  avgKmh: null,
  maxToEndKmh: null,
  lead: null,
  remainingKm: null,
  lengthKm: null,
  limit: null,
  title,
  average: null,
  limitLabel: null,
  advice,
  distance: null,
  footnote: null,
  warning: null,
});

/** True both in a tunnel and after the system has killed the app. */
export const staleNotice = (language: Language): LiveContent =>
  notice(
    'stale',
    catalogues[language].common.status.stale,
    catalogues[language].liveDisplay.ifStaleLasts,
  );

/** For a view that is not stale. */
export function contentOf(view: RunningDriveView, language: Language): LiveContent {
  const common = catalogues[language].common;
  if (view.signal === 'waiting') return notice('waiting', common.waitingForGps);
  if (view.state === 'inZone' || view.state === 'notMeasured') return inside(view, language);
  if (view.summary) return afterZone(view.summary, language);
  if (!view.isInCoverage) return notice('outsideCoverage', common.outsideCoverage);
  return view.ahead ? beforeZone(view.ahead, language) : notice('idle', common.noZoneNearby);
}

const toKm = (metres: number): number => Number((metres / 1000).toFixed(1));

const averageOf = (kmh: number, language: Language): Pick<LiveContent, 'avgKmh' | 'average'> => ({
  avgKmh: Math.round(kmh),
  average: catalogues[language].liveDisplay.average(formats[language].speed(kmh)),
});

const limitOf = (kmh: number, language: Language): Pick<LiveContent, 'limit' | 'limitLabel'> => ({
  limit: kmh,
  limitLabel: catalogues[language].liveDisplay.limit(kmh),
});

/** The zone may be on another road than the car's, so it has its road's number and no limit. */
function beforeZone(ahead: ZoneAhead, language: Language): LiveContent {
  const common = catalogues[language].common;
  const words = catalogues[language].liveDisplay;
  const short = formats[language].distance(ahead.distanceM);
  const { isNearby } = ahead;
  const footnote = formats[language].roadAndName(ahead.zone);
  // The car is on the zone's line, which may yet turn out to be the road beside its own.
  if (ahead.distanceM === 0)
    return { ...notice('idle', words.atZone, words.checkingRoad), footnote };
  return {
    ...notice('idle', isNearby ? common.zoneAhead : common.noZoneNearby),
    distance: { short, long: isNearby ? words.startsIn(short) : common.nextIn(short) },
    footnote,
  };
}

function inside(view: ZoneView, language: Language): LiveContent {
  const common = catalogues[language].common;
  const words = catalogues[language].liveDisplay;
  const format = formats[language];
  const status = view.state === 'inZone' ? view.figures.status : 'notMeasured';
  const remainingM = remainingMOf(view);
  const short = format.distance(remainingM);
  const content = {
    ...notice(status, common.status[status], common.keepToLimit),
    ...limitOf(view.limitKmh, language),
    lead: leadOf(view),
    remainingKm: toKm(remainingM),
    lengthKm: toKm(view.zone.lengthM),
    distance: { short, long: common.left(short) },
    footnote: view.summary ? lastZone(view.summary, language) : format.name(view.zone),
  };
  if (view.state === 'notMeasured') return content;

  const { avgKmh, advice } = view.figures;
  return {
    ...content,
    ...averageOf(avgKmh, language),
    ...(advice.kind !== 'keepToLimit' && {
      maxToEndKmh: advice.speedKmh,
      advice: words[advice.kind](format.speed(advice.speedKmh)),
    }),
  };
}

/** At a shared camera the summary is one line, so that it hides none of the new zone's figures. */
function lastZone(summary: Summary, language: Language): string {
  const words = catalogues[language].liveDisplay.lastZone;
  return summary.kind === 'completed'
    ? words[summary.trip.result](formats[language].speed(summary.trip.avgKmh))
    : words.notMeasured;
}

function afterZone(summary: Summary, language: Language): LiveContent {
  const common = catalogues[language].common;
  const words = catalogues[language].liveDisplay;
  if (summary.kind !== 'completed') {
    return {
      ...notice('notMeasured', common.status.notMeasured, common.unfinished[summary.kind]),
      footnote: formats[language].name(summary.zone),
    };
  }

  const { result, avgKmh, limitKmh, zoneNameSnapshot } = summary.trip;
  return {
    ...notice(result === 'under' ? 'safe' : 'over', common.result[result], words.zoneEnded),
    ...averageOf(avgKmh, language),
    ...limitOf(limitKmh, language),
    lead: { kind: 'average', kmh: Math.round(avgKmh) },
    footnote: formats[language].name(zoneNameSnapshot),
  };
}
