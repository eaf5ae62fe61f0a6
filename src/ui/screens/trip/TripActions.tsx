import type { ReactElement } from 'react';

import type { FoundTrip } from '@/runtime/history/history';
import { Row, RowGroup } from '@/ui/components/Row';
import { useLanguage, useMessages } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';
import { useZones } from '@/ui/hooks/useZones';

import { FailedAction } from '../history/Trouble';
import { useAttempt } from '../history/useAttempt';

interface Props {
  found: FoundTrip;
  onShowOnMap: () => void;
  onDeleted: () => void;
}

export function TripActions({ found, onShowOnMap, onDeleted }: Props): ReactElement {
  const { history } = useRuntime();
  const language = useLanguage();
  const words = useMessages('history');
  const { showOnMap, zoneGone } = useMessages('common');
  const { trip, origin } = found;
  const isListed = useZones().zones.some(({ id }) => id === trip.zoneId);
  const { isBusy, failed, attempt } = useAttempt();
  return (
    <>
      <FailedAction action={failed} />
      <RowGroup>
        <Row
          icon="map"
          label={showOnMap}
          detail={isListed ? undefined : zoneGone}
          disabled={!isListed}
          onPress={onShowOnMap}
        />
        {/* A file made from a practice drive could pass for the record of a real one. */}
        {origin !== 'practice' && (
          <Row
            icon="ios-share"
            label={words.export}
            endIcon={null}
            disabled={isBusy}
            onPress={() => void attempt('export', () => history.exportTrip(found, language))}
          />
        )}
        {origin === 'stored' && (
          <Row
            testID="delete-trip"
            icon="delete-outline"
            label={words.delete}
            endIcon={null}
            disabled={isBusy}
            onPress={() => void attempt('delete', () => history.delete(trip.id).then(onDeleted))}
          />
        )}
      </RowGroup>
    </>
  );
}
