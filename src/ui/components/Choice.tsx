import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space } from '../theme';
import { Button } from './Button';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One of a few short options, as pills that wrap. */
export function Choice<Value>({ label, options, value, onChange }: Props<Value>): ReactElement {
  const inRows = options.length % 2 === 0 ? styles.half : styles.third;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Button
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          kind={option.value === value ? 'primary' : 'secondary'}
          label={option.label}
          onPress={() => onChange(option.value)}
          style={[styles.option, options.length > 3 && inRows]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  option: { flexGrow: 1, minHeight: size.minControl },
  // Four options stand as two and two, and five as three and two: none is left alone.
  half: { minWidth: '48%' },
  third: { minWidth: '27%', paddingHorizontal: space.xs },
});
