import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Trip } from '@/engine';
import { Headline } from '@/ui/dashboard/Headline';
import { PANEL, useScale } from '@/ui/dashboard/layout';
import { Readout } from '@/ui/dashboard/Readout';
import { SummaryBand } from '@/ui/dashboard/SummaryBand';
import { useFormat, useMessages } from '@/ui/hooks/useMessages';
import { space } from '@/ui/theme';

interface Props {
  trips: readonly Trip[];
  onOpenTrip: (trip: Trip) => void;
}

export function Results({ trips, onOpenTrip }: Props): ReactElement {
  const { finished, moral, openHint } = useMessages('practice');
  const scale = useScale();
  const format = useFormat();
  const result = trips.some((trip) => trip.result === 'over') ? 'over' : 'under';
  return (
    <View style={styles.results}>
      <Headline title={finished} />
      {trips.map((trip) => (
        <View key={trip.id} style={styles.result}>
          <Readout rank="caption">{format.name(trip.zoneNameSnapshot)}</Readout>
          <View style={{ marginHorizontal: -PANEL.gutter * scale }}>
            <SummaryBand summary={{ kind: 'completed', trip }} onOpenTrip={onOpenTrip} />
          </View>
        </View>
      ))}
      <Readout rank="body">{moral[result]}</Readout>
      <Readout rank="caption" isSoft>
        {openHint}
      </Readout>
    </View>
  );
}

const styles = StyleSheet.create({ results: { gap: space.s }, result: { gap: space.xs } });
