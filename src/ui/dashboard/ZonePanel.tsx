import type { ReactElement } from 'react';

import type { RunningDriveView } from '@/engine';
import { formats } from '@/i18n/format';
import { commonMessages } from '@/i18n/messages/common';
import { dashboardMessages } from '@/i18n/messages/dashboard';

import { AdviceBlock } from './AdviceBlock';
import { currentSpeedOf, DetailRow } from './DetailRow';
import { Headline } from './Headline';
import { Hero } from './Hero';
import { PanelRows } from './PanelRows';
import { Readout } from './Readout';
import { ZoneBar } from './ZoneBar';
import { STATUS_ICONS } from '../components/Icon';
import { useMessages } from '../hooks/useMessages';

type ZoneView = Extract<RunningDriveView, { state: 'inZone' | 'notMeasured' }>;

/** Between two cameras, with figures only if the first one was seen. */
export function ZonePanel({ view }: { view: ZoneView }): ReactElement {
  const common = useMessages(commonMessages);
  const words = useMessages(dashboardMessages);
  const format = useMessages(formats);
  const figures = view.state === 'inZone' ? view.figures : null;
  const isStale = view.signal !== 'live';
  const status = isStale ? 'stale' : (figures?.status ?? 'notMeasured');

  return (
    <PanelRows
      headline={
        <Headline
          icon={STATUS_ICONS[status]}
          title={common.status[status]}
          zoneName={format.name(view.zone)}
          limitKmh={view.limitKmh}
        />
      }
      hero={
        <Hero
          testID="average"
          caption={`${figures && isStale ? words.lastAverage : common.average}, ${format.kmh}`}
          value={figures && Math.round(figures.avgKmh)}
          isStale={isStale}
        />
      }
      detail={
        <DetailRow speedKmh={currentSpeedOf(view)}>
          {figures ? (
            <AdviceBlock advice={figures.advice} isStale={isStale} />
          ) : (
            <Readout rank="caption">{words.hints.notMeasured}</Readout>
          )}
        </DetailRow>
      }
      bar={figures && <ZoneBar lengthM={view.zone.lengthM} remainingM={figures.remainingM} />}
    />
  );
}
