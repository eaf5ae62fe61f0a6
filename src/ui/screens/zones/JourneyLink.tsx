import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { nameOf } from '@/runtime/journey/places';
import { isJourney, type Stops } from '@/runtime/journey/plan';
import { titleOf } from '@/runtime/journey/summary';
import { Row } from '@/ui/components/Row';
import { useGutters } from '@/ui/hooks/useGutters';
import { useFormat, useLanguage, useMessages } from '@/ui/hooks/useMessages';
import { space } from '@/ui/theme';

import { paramsOf, useJourney } from '../journey/useJourney';

interface Props {
  stops: Partial<Stops>;
  onPress: () => void;
}

/** The way to Journey, with the places that the search names and what lies between them. */
export function JourneyLink({ stops, onPress }: Props): ReactElement {
  const words = useMessages('journey');
  const format = useFormat();
  const language = useLanguage();
  const { journey } = useJourney(paramsOf(stops));

  const invitation = stops.from ? words.planFrom(nameOf(stops.from, format)) : words.plan;
  const [first = words.planDetail, second] =
    journey?.summaries.map(({ length, zones }) => `${length} · ${zones}`) ?? [];
  return (
    <View style={[styles.link, useGutters()]}>
      <Row
        testID="open-Journey"
        icon="route"
        label={isJourney(stops) ? titleOf(stops, language) : invitation}
        detail={second ? words.either(first, second) : first}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({ link: { marginBottom: space.s } });
