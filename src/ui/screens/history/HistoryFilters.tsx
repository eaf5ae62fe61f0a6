import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { Timestamp } from '@/engine';
import { parseDay } from '@/i18n/typed';
import type { TripFilter } from '@/runtime/history/tripTable';
import { Button } from '@/ui/components/Button';
import { TextField } from '@/ui/components/TextField';
import { useGutters } from '@/ui/hooks/useGutters';
import { useMessages } from '@/ui/hooks/useMessages';
import { size, space } from '@/ui/theme';

const FILTERS: TripFilter[] = ['all', 'over', 'kept'];

interface Props {
  filter: TripFilter;
  onFilter: (filter: TripFilter) => void;
  /** Gives the end of the chosen day, or null for the newest trips. */
  onJump: (before: Timestamp | null) => void;
}

export function HistoryFilters({ filter, onFilter, onJump }: Props): ReactElement {
  const words = useMessages('history');
  const [isJumping, setIsJumping] = useState(false);
  return (
    <View style={[styles.block, useGutters()]}>
      <View style={styles.row}>
        <View role="radiogroup" aria-label={words.show} style={styles.filters}>
          {FILTERS.map((each) => (
            <Button
              key={each}
              role="radio"
              aria-checked={each === filter}
              kind={each === filter ? 'primary' : 'secondary'}
              label={words.filters[each]}
              onPress={() => onFilter(each)}
              style={styles.filter}
            />
          ))}
        </View>
        <Button
          testID="go-to-date"
          isIconOnly
          icon={isJumping ? 'close' : 'event'}
          aria-expanded={isJumping}
          label={words.goToDate}
          onPress={() => {
            setIsJumping(!isJumping);
            onJump(null);
          }}
          style={styles.round}
        />
      </View>
      {isJumping && <DateJump onJump={onJump} />}
    </View>
  );
}

/** Jumps as soon as the text is a date. */
function DateJump({ onJump }: Pick<Props, 'onJump'>): ReactElement {
  const { upToDate } = useMessages('history');
  const { dayPattern, notADay } = useMessages('typing');
  const [text, setText] = useState('');
  const [isWrong, setIsWrong] = useState(false);
  return (
    <TextField
      autoFocus
      isForDigits
      label={upToDate}
      placeholder={dayPattern}
      value={text}
      error={isWrong ? notADay : undefined}
      onChangeText={(next) => {
        const day = parseDay(next);
        setText(next);
        setIsWrong(false);
        onJump(day && day.plus({ days: 1 }).toMillis());
        if (day) Keyboard.dismiss();
      }}
      onSubmitEditing={() => setIsWrong(parseDay(text) === null)}
    />
  );
}

const styles = StyleSheet.create({
  block: { gap: space.m },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.s },
  filters: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  filter: { flexGrow: 1, minHeight: size.minControl, paddingHorizontal: space.s },
  round: { minHeight: size.minControl, minWidth: size.minControl },
});
