import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { SectionList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { TripPager } from '@/runtime/history/tripPager';
import { useRuntime } from '@/ui/hooks/useRuntime';
import type { ScreenProps } from '@/ui/navigation/routes';
import { space } from '@/ui/theme';

import { DayHeading } from './DayHeading';
import { groupByDay } from './days';
import { HistoryActions } from './HistoryActions';
import { NoTrips } from './NoTrips';
import { TripRow } from './TripRow';
import { FailedAction, Unread } from './Trouble';
import { UndoBar } from './UndoBar';
import { useAttempt } from './useAttempt';
import { useHistoryEffect } from './useHistoryEffect';

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactElement {
  const { history, device } = useRuntime();
  const [pager] = useState(() => new TripPager(history, device));
  useHistoryEffect(useCallback(() => pager.refresh(), [pager]));
  const { trips, hasMore, hasFailed } = useStore(pager.state);
  const days = useMemo(() => groupByDay(trips), [trips]);
  const deleted = useStore(history.state, ({ undoable }) => undoable.at(-1));
  const { isBusy, failed, attempt } = useAttempt();
  const paddingBottom = useSafeAreaInsets().bottom + space.xl;

  const openTrip = useCallback(
    (tripId: string) => navigation.navigate('TripDetail', { tripId }),
    [navigation],
  );
  const deleteTrip = useCallback(
    (id: string) => attempt('delete', () => history.delete(id)),
    [attempt, history],
  );

  return (
    <>
      <FailedAction action={failed} />
      <SectionList
        testID="history"
        sections={days}
        stickySectionHeadersEnabled
        renderSectionHeader={({ section }) => <DayHeading at={section.startAt} />}
        renderItem={({ item }) => <TripRow trip={item} onOpen={openTrip} onDelete={deleteTrip} />}
        onEndReached={hasFailed ? null : () => void pager.loadMore()}
        ListHeaderComponent={
          trips.length > 0 ? <HistoryActions isBusy={isBusy} attempt={attempt} /> : null
        }
        ListEmptyComponent={
          hasMore || hasFailed ? null : (
            <NoTrips onOpenSettings={() => navigation.navigate('Settings')} />
          )
        }
        ListFooterComponent={
          hasMore || hasFailed ? (
            <Unread hasFailed={hasFailed} onRetry={() => void pager.refresh()} />
          ) : null
        }
        contentContainerStyle={{ paddingBottom }}
      />
      {deleted && (
        <UndoBar
          trip={deleted.trip}
          onUndo={() => void attempt('undo', () => history.undoDelete(deleted.trip.id))}
          onDismiss={() => history.forgetDeleted()}
        />
      )}
    </>
  );
}
