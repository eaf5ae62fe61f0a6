import type { ReactElement } from 'react';

import { leadOf, remainingMOf, type ZoneView } from '@/runtime/zoneView';

import { currentSpeedOf, DetailRow } from './DetailRow';
import { Headline } from './Headline';
import { Hero } from './Hero';
import { KeepToLimit } from './KeepToLimit';
import { PanelRows } from './PanelRows';
import { Readout } from './Readout';
import { Stat } from './Stat';
import { ZoneBar } from './ZoneBar';
import { STATUS_ICONS } from '../components/Icon';
import { useFormat, useMessages } from '../hooks/useMessages';

/** Between two cameras. */
export function ZonePanel({ view }: { view: ZoneView }): ReactElement {
  const common = useMessages('common');
  const words = useMessages('dashboard');
  const { kmh } = useFormat();
  const { zone, limitKmh } = view;
  const figures = view.state === 'inZone' ? view.figures : null;
  const advice = figures?.advice;
  const isStale = view.signal !== 'live';
  const status = isStale ? 'stale' : (figures?.status ?? 'notMeasured');
  const lead = leadOf(view).kind;

  const average = { testID: 'average', value: figures && Math.round(figures.avgKmh), isStale };
  const advised = { value: advice && 'speedKmh' in advice ? advice.speedKmh : null, isStale };
  const hero = {
    hold: <Hero testID="hold" hasArrow caption={`${words.hold}, ${kmh}`} {...advised} />,
    average: (
      <Hero caption={`${isStale ? words.lastAverage : common.average}, ${kmh}`} {...average} />
    ),
    limit: <KeepToLimit limitKmh={limitKmh} />,
  }[lead];

  return (
    <PanelRows
      headline={
        <Headline
          icon={STATUS_ICONS[status]}
          title={common.status[status]}
          zone={zone}
          limitKmh={lead === 'limit' ? undefined : limitKmh}
        />
      }
      hero={hero}
      detail={
        <DetailRow speedKmh={currentSpeedOf(view)}>
          {lead !== 'average' ? (
            <Stat caption={words.average} rank={lead === 'hold' ? 'major' : 'minor'} {...average} />
          ) : advised.value === null ? (
            <Readout rank="label">{common.keepToLimit}</Readout>
          ) : (
            <Stat testID="max-to-end" caption={words.maxToEnd} {...advised} />
          )}
        </DetailRow>
      }
      bar={<ZoneBar lengthM={zone.lengthM} remainingM={remainingMOf(view)} />}
    />
  );
}
