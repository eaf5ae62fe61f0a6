import type { ReactElement } from 'react';

import type { FoundTrip } from '@/runtime/history/history';
import { Row, RowGroup } from '@/ui/components/Row';
import { FailedAction } from '@/ui/components/Trouble';
import { useAttempt } from '@/ui/hooks/useAttempt';
import { useLanguage, useMessages } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';
import { useZones } from '@/ui/hooks/useZones';

interface Props {
  found: FoundTrip;
  onShowOnMap: () => void;
  onDeleted: () => void;
}

export function TripActions({ found, onShowOnMap, onDeleted }: Props): ReactElement {
  const { history, exporter } = useRuntime();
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
            onPress={() => void attempt('export', () => exporter.exportTrip(found, language))}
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
