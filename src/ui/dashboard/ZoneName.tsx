import type { ReactElement } from 'react';

import type { ZoneFacts } from '@/engine';

import { useLayout } from './layout';
import { Readout } from './Readout';
import { useFormat } from '../hooks/useMessages';
import { useSuspendedText } from '../hooks/useSuspendedText';

export function ZoneName({ zone }: { zone: ZoneFacts }): ReactElement {
  const format = useFormat();
  const suspended = useSuspendedText();
  const linesForName = (useLayout().isLow ? 1 : 2) - (zone.suspended ? 1 : 0);
  return (
    <>
      {linesForName > 0 && (
        <Readout testID="zone-name" rank="caption" isSoft numberOfLines={linesForName}>
          {format.roadAndName(zone)}
        </Readout>
      )}
      {zone.suspended && <Readout rank="tag">{suspended}</Readout>}
    </>
  );
}
