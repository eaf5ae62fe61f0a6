import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ListedTrip } from '@/runtime/history/tripTable';
import { usePalette } from '@/ui/components/Field';
import { Icon } from '@/ui/components/Icon';
import { LimitSign } from '@/ui/components/LimitSign';
import { Text } from '@/ui/components/Text';
import { Touchable } from '@/ui/components/Touchable';
import { useGutters } from '@/ui/hooks/useGutters';
import { useMessages, useTripFormat } from '@/ui/hooks/useMessages';
import { space } from '@/ui/theme';

import { ResultChip } from './ResultChip';
import { SwipeToDelete } from './SwipeToDelete';

interface Props {
  trip: ListedTrip;
  onOpen: (id: string) => void;
  onDelete: (id: string) => Promise<boolean>;
}

export const TripRow = memo(function TripRow({ trip, onOpen, onDelete }: Props): ReactElement {
  const format = useTripFormat();
  const common = useMessages('common');
  const deleteLabel = useMessages('history').delete;
  const { kept } = useMessages('trip').keep;
  const { line } = usePalette();
  const gutters = useGutters();
  const name = format.name(trip.zoneNameSnapshot);
  const time = format.time(trip.entryAt);
  const spoken = [
    name,
    time,
    `${common.average} ${format.speed(trip.avgKmh)}`,
    `${common.limit} ${format.speed(trip.limitKmh)}`,
    common.result[trip.result],
    ...(trip.isKept ? [kept] : []),
  ];

  return (
    <SwipeToDelete label={deleteLabel} onDelete={() => onDelete(trip.id)}>
      {(isMoved) => (
        <Touchable
          testID="trip-row"
          aria-label={spoken.join(', ')}
          accessibilityActions={[{ name: 'delete', label: deleteLabel }]}
          onAccessibilityAction={({ nativeEvent }) => {
            if (nativeEvent.actionName === 'delete') void onDelete(trip.id);
          }}
          onPress={isMoved ? null : () => onOpen(trip.id)}
          style={gutters}
        >
          <View style={[styles.row, { borderColor: line }]}>
            <View style={styles.words}>
              <Text variant="label">{name}</Text>
              <View style={styles.facts}>
                <Text variant="caption" isSoft style={styles.digits}>
                  {time}
                </Text>
                <ResultChip result={trip.result} />
                {trip.isKept && <Icon name="bookmark" size={20} />}
              </View>
            </View>
            <View style={styles.average}>
              <Text variant="title" maxFontSizeMultiplier={1.3} style={styles.digits}>
                {Math.round(trip.avgKmh)}
              </Text>
              <Text variant="caption" isSoft maxFontSizeMultiplier={1.3}>
                {format.kmh}
              </Text>
            </View>
            <LimitSign limitKmh={trip.limitKmh} size={40} />
          </View>
        </Touchable>
      )}
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingVertical: space.m,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  words: { flex: 1, gap: space.xs },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.s,
    rowGap: space.xs,
  },
  average: { alignItems: 'flex-end' },
  digits: { fontVariant: ['tabular-nums'] },
});
