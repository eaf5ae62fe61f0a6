import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import type { ZoneFacts } from '@/engine';

import { useLayout } from './layout';
import { Readout } from './Readout';
import { useFormat, useMessages } from '../hooks/useMessages';
import { useZones } from '../hooks/useZones';

/** A suspension carries the list's date, since the cameras may be back at work by now. */
export function ZoneName({ zone }: { zone: ZoneFacts }): ReactElement {
  const format = useFormat();
  const { suspended } = useMessages('zones');
  const { dataDate } = useZones();
  const linesForName = (useLayout().isLow ? 1 : 2) - (zone.suspended ? 1 : 0);
  return (
    <>
      {linesForName > 0 && (
        <Readout testID="zone-name" rank="caption" isSoft numberOfLines={linesForName}>
          {format.roadAndName(zone)}
        </Readout>
      )}
      {zone.suspended && <Readout rank="tag">{suspended(format.date(parseISO(dataDate)))}</Readout>}
    </>
  );
}
