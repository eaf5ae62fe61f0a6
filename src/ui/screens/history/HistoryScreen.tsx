import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { SectionList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { Timestamp } from '@/engine';
import { groupByDay } from '@/runtime/history/days';
import { TripPager } from '@/runtime/history/tripPager';
import { cursorAt, type TripFilter } from '@/runtime/history/tripTable';
import { FailedAction, Unread } from '@/ui/components/Trouble';
import { useAttempt } from '@/ui/hooks/useAttempt';
import { useHistoryEffect } from '@/ui/hooks/useHistoryEffect';
import { useRuntime } from '@/ui/hooks/useRuntime';
import type { ScreenProps } from '@/ui/navigation/routes';
import { space } from '@/ui/theme';

import { DayHeading } from './DayHeading';
import { HistoryActions } from './HistoryActions';
import { HistoryFilters } from './HistoryFilters';
import { LostTrips, WaitingTrips } from './MissingTrips';
import { NoTrips } from './NoTrips';
import { TripRow } from './TripRow';
import { UndoBar } from './UndoBar';

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactElement {
  const { history, device } = useRuntime();
  const [filter, setFilter] = useState<TripFilter>('all');
  const [before, setBefore] = useState<Timestamp | null>(null);
  const pager = useMemo(
    () =>
      new TripPager(history, device, {
        filter,
        after: before === null ? undefined : cursorAt(before),
      }),
    [history, device, filter, before],
  );
  useHistoryEffect(useCallback(() => pager.refresh(), [pager]));
  const { trips, hasMore, hasFailed } = useStore(pager.state);
  const days = useMemo(() => groupByDay(trips), [trips]);
  const isFiltered = filter !== 'all' || before !== null;
  const isEmpty = !isFiltered && !hasMore && trips.length === 0;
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
        keyboardShouldPersistTaps="handled"
        renderSectionHeader={({ section }) => <DayHeading at={section.startAt} />}
        renderItem={({ item }) => <TripRow trip={item} onOpen={openTrip} onDelete={deleteTrip} />}
        onEndReached={hasFailed ? null : () => void pager.loadMore()}
        ListHeaderComponent={
          <>
            <WaitingTrips onOpen={openTrip} />
            <LostTrips />
            <HistoryActions
              isBusy={isBusy}
              attempt={attempt}
              canExport={!isEmpty}
              onCheckTicket={() => navigation.navigate('Ticket')}
            />
            {!isEmpty && <HistoryFilters filter={filter} onFilter={setFilter} onJump={setBefore} />}
          </>
        }
        ListEmptyComponent={
          hasMore || hasFailed ? null : (
            <NoTrips
              isFiltered={isFiltered}
              onOpenSettings={() => navigation.navigate('SettingsTopic', { topic: 'retention' })}
            />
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
          // Each trip has a button of its own, so a double tap does not reach the next.
          key={deleted.trip.id}
          trip={deleted.trip}
          onUndo={() => void attempt('undo', () => history.undoDelete(deleted.trip.id))}
          onDismiss={() => history.forgetDeleted()}
        />
      )}
    </>
  );
}
