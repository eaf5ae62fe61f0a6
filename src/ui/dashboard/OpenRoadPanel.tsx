import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { RunningDriveView, ZoneAhead } from '@/engine';

import { currentSpeedOf, DetailRow } from './DetailRow';
import { Headline } from './Headline';
import { Hero } from './Hero';
import { PanelRows } from './PanelRows';
import { Readout } from './Readout';
import { Stat } from './Stat';
import { STATUS_ICONS } from '../components/Icon';
import { useFormat, useMessages } from '../hooks/useMessages';

type OpenRoadView = Extract<RunningDriveView, { state: 'idle' | 'approaching' }>;

type Doubt = 'waiting' | 'stale' | 'outside' | 'checking' | 'headingUnknown';

/** Why nothing can be said about the zones ahead, if that is so. */
function doubtOf(view: OpenRoadView): Doubt | null {
  if (!view.position) return 'waiting';
  if (view.signal !== 'live') return 'stale';
  if (!view.isInCoverage) return 'outside';
  if (view.ahead?.distanceM === 0) return 'checking';
  return view.position.headingDeg === null ? 'headingUnknown' : null;
}

/** A computer gives one rough position or none, and is never seen to move. */
const mayLackReceiver = ({ signal, position }: RunningDriveView): boolean =>
  Platform.OS === 'web' && signal !== 'live' && (position?.headingDeg ?? null) === null;

/** Outside the zones. */
export function OpenRoadPanel({ view }: { view: OpenRoadView }): ReactElement {
  const common = useMessages('common');
  const words = useMessages('dashboard');
  const format = useFormat();
  const doubt = doubtOf(view);
  const ahead = doubt ? null : view.ahead;
  const speedKmh = currentSpeedOf(view);
  if (ahead?.isNearby) return <ZoneAheadRows ahead={ahead} speedKmh={speedKmh} />;

  const headlines = {
    waiting: { icon: 'gps-not-fixed', title: common.waitingForGps },
    stale: { icon: STATUS_ICONS.stale, title: common.status.stale },
    outside: { title: common.outsideCoverage },
    checking: { icon: 'videocam', title: words.checking },
    headingUnknown: { icon: 'gps-fixed', title: words.headingUnknown },
    none: { icon: 'gps-fixed', title: common.noZoneNearby },
  } as const;
  return (
    <PanelRows
      headline={<Headline {...headlines[doubt ?? 'none']} />}
      hero={
        <Hero testID="speed" caption={`${words.currentSpeed}, ${format.kmh}`} value={speedKmh} />
      }
      detail={
        <DetailRow>
          {ahead && (
            <Readout rank="label">{common.nextIn(format.distance(ahead.distanceM))}</Readout>
          )}
          <Readout rank="caption" isSoft>
            {ahead ? format.roadAndName(ahead.zone) : words.hints[doubt ?? 'none']}
          </Readout>
          {mayLackReceiver(view) && <Readout rank="caption">{words.hints.noReceiver}</Readout>}
        </DetailRow>
      }
    />
  );
}

/** It shows no limit, since the zone may be on another road than the car's. */
function ZoneAheadRows({
  ahead,
  speedKmh,
}: {
  ahead: ZoneAhead;
  speedKmh: number | null;
}): ReactElement {
  const { zoneAhead } = useMessages('common');
  const words = useMessages('dashboard');
  const format = useFormat();
  return (
    <PanelRows
      headline={<Headline icon="videocam" title={zoneAhead} zone={ahead.zone} />}
      hero={
        <Hero
          testID="to-entry"
          caption={`${words.toEntry}, ${format.km}`}
          value={format.kilometres(ahead.distanceM)}
        />
      }
      detail={
        <DetailRow speedKmh={speedKmh}>
          <Stat caption={words.zoneLength} value={format.distance(ahead.zone.lengthM)} />
        </DetailRow>
      }
    />
  );
}
