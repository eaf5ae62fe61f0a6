import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Summary, Trip } from '@/engine';

import { Field } from '../components/Field';
import { Icon, RESULT_STATUS, STATUS_ICONS } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useMessages } from '../hooks/useMessages';
import { size, space } from '../theme';
import { PANEL, useLayout, useScale } from './layout';
import { Readout } from './Readout';

const RESULT_ICON_SIZE = 20;

interface Props {
  summary: Summary;
  onOpenTrip: (trip: Trip) => void;
}

/** How a pass ended. A completed one opens its trip. */
export const SummaryBand = memo(function SummaryBand({ summary, onOpenTrip }: Props): ReactElement {
  const { result, unfinished } = useMessages('common');
  const words = useMessages('dashboard');
  const scale = useScale();
  const padding = {
    paddingVertical: useLayout().isLow ? space.xs : space.s * scale,
    paddingLeft: PANEL.gutter * scale,
    paddingRight: space.s * scale,
  };

  if (summary.kind !== 'completed') {
    return (
      <Field tone="neutral" role="alert" style={[styles.band, styles.spaced, padding]}>
        <Icon name={STATUS_ICONS.notMeasured} />
        <View style={styles.words}>
          <Readout rank="label">{unfinished[summary.kind]}</Readout>
          <Readout rank="caption">{words.noResult[summary.kind]}</Readout>
        </View>
      </Field>
    );
  }

  const { trip } = summary;
  const status = RESULT_STATUS[trip.result];
  return (
    <Field tone={status}>
      <Touchable testID="summary" onPress={() => onOpenTrip(trip)} style={[styles.band, padding]}>
        <Readout testID="final-average" rank="major" style={styles.figure}>
          {Math.round(trip.avgKmh)}
        </Readout>
        <View style={styles.words}>
          <Readout rank="caption">{words.finalAverage}</Readout>
          <View style={styles.result}>
            <Icon name={STATUS_ICONS[status]} size={RESULT_ICON_SIZE * scale} />
            <Readout rank="longTitle">{result[trip.result]}</Readout>
          </View>
        </View>
        <Icon name="chevron-right" />
      </Touchable>
    </Field>
  );
});

const styles = StyleSheet.create({
  band: { minHeight: size.control, flexDirection: 'row', alignItems: 'center' },
  spaced: { gap: space.m },
  figure: { flexShrink: 0, marginRight: space.m },
  words: { flex: 1 },
  result: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
