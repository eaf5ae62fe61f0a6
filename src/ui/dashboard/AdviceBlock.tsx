import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Advice } from '@/engine';
import { commonMessages } from '@/i18n/messages/common';
import { dashboardMessages } from '@/i18n/messages/dashboard';

import { usePalette } from '../components/Field';
import { useMessages } from '../hooks/useMessages';
import { size, space } from '../theme';
import { useScale } from './layout';
import { DASH, Readout } from './Readout';
import { Stat } from './Stat';

/** How to drive the rest of the zone. Only a live speed to hold stands out. */
export function AdviceBlock({
  advice,
  isStale,
}: {
  advice: Advice;
  isStale: boolean;
}): ReactElement {
  const { keepToLimit } = useMessages(commonMessages);
  const { maxToEnd } = useMessages(dashboardMessages);

  if (advice.kind === 'hold' && !isStale) return <SpeedToHold speedKmh={advice.speedKmh} />;
  if (advice.kind === 'hold' || advice.kind === 'upTo') {
    return (
      <Stat testID="max-to-end" caption={maxToEnd} value={advice.speedKmh} isStale={isStale} />
    );
  }
  return (
    <View accessible>
      <Readout rank="label">{keepToLimit}</Readout>
      <Readout rank="caption">{`${maxToEnd} ${DASH}`}</Readout>
    </View>
  );
}

function SpeedToHold({ speedKmh }: { speedKmh: number }): ReactElement {
  const scale = useScale();
  const { hold } = useMessages(dashboardMessages);
  const { ink, ground: color } = usePalette();
  const pill = {
    backgroundColor: ink,
    minHeight: size.control * scale,
    borderRadius: size.pillRadius * scale,
    paddingHorizontal: space.l * scale,
  };
  return (
    <View accessible style={[styles.pill, pill]}>
      <Readout rank="label" style={{ color }}>
        {hold}
      </Readout>
      <Readout testID="hold" rank="major" style={[styles.figure, { color }]}>
        {speedKmh}
      </Readout>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  figure: { flexShrink: 0 },
});
