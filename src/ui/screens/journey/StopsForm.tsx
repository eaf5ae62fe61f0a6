import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { nameOf } from '@/runtime/journey/places';
import type { Stop, Stops } from '@/runtime/journey/plan';
import { Button } from '@/ui/components/Button';
import { Field } from '@/ui/components/Field';
import { Text } from '@/ui/components/Text';
import { Touchable } from '@/ui/components/Touchable';
import { useGutters } from '@/ui/hooks/useGutters';
import { useFormat, useMessages } from '@/ui/hooks/useMessages';
import { size, space } from '@/ui/theme';

interface Props {
  stops: Partial<Stops>;
  onChoose: (stop: Stop) => void;
  onChange: (stops: Partial<Stops>) => void;
}

export function StopsForm({ stops, onChoose, onChange }: Props): ReactElement {
  const words = useMessages('journey');
  const format = useFormat();
  const { from, via, to } = stops;

  const field = (stop: Stop): ReactElement => {
    const place = stops[stop];
    const name = place ? nameOf(place, format) : words.choose;
    return (
      <Touchable
        testID={`stop-${stop}`}
        aria-label={`${words.stops[stop]}: ${name}`}
        onPress={() => onChoose(stop)}
        style={styles.fill}
      >
        <Field tone="quiet" style={styles.pill}>
          <Text variant="caption" isSoft>
            {words.stops[stop]}
          </Text>
          <Text variant="label" isSoft={!place}>
            {name}
          </Text>
        </Field>
      </Touchable>
    );
  };

  return (
    <View style={[styles.form, useGutters()]}>
      <View style={styles.row}>
        {field('from')}
        <Button
          isIconOnly
          icon="swap-vert"
          label={words.reverse}
          disabled={!from && !to}
          onPress={() => onChange({ from: to, via, to: from })}
        />
      </View>
      {via && (
        <View style={styles.row}>
          {field('via')}
          <Button
            isIconOnly
            icon="close"
            label={words.removeVia}
            onPress={() => onChange({ from, to })}
          />
        </View>
      )}
      <View style={styles.row}>
        {field('to')}
        <Button
          isIconOnly
          icon="add-location-alt"
          label={words.addVia}
          disabled={via !== undefined}
          onPress={() => onChoose('via')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.s, paddingVertical: space.s },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  fill: { flex: 1 },
  pill: {
    minHeight: size.control,
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    paddingVertical: space.s,
    borderRadius: size.pillRadius,
  },
});
