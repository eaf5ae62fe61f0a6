import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RouteSummary } from '@/runtime/journey/summary';
import { Icon } from '@/ui/components/Icon';
import { Section } from '@/ui/components/Page';
import { Text } from '@/ui/components/Text';
import { Touchable } from '@/ui/components/Touchable';
import { useMessages } from '@/ui/hooks/useMessages';
import { size, space } from '@/ui/theme';

import type { Journey } from './useJourney';

interface Props extends Pick<Journey, 'summaries' | 'chosenIndex'> {
  onChoose: (index: number) => void;
}

/** A line never breaks inside a road's number. */
const unbroken = (roads: string): string => roads.replace(/-/g, '-\u2060');

const Summary = ({ zones, length, roads }: RouteSummary): ReactElement => (
  <View style={styles.words}>
    <Text variant="label">{unbroken(roads)}</Text>
    <Text variant="caption">{`${length} · ${zones}`}</Text>
  </View>
);

/** The route in two lines or, where two are usual, the choice between them. */
export function RouteChoice({ summaries, chosenIndex, onChoose }: Props): ReactElement {
  const { routes } = useMessages('journey');
  const [first, second] = summaries;
  if (first && !second) {
    return (
      <Section>
        <Summary {...first} />
      </Section>
    );
  }

  return (
    <Section>
      <Text variant="tag" isSoft>
        {routes}
      </Text>
      <View role="radiogroup" aria-label={routes} style={styles.options}>
        {summaries.map((summary, index) => (
          <Touchable
            key={index}
            role="radio"
            aria-checked={index === chosenIndex}
            onPress={() => onChoose(index)}
            style={styles.option}
          >
            <Icon
              name={index === chosenIndex ? 'radio-button-checked' : 'radio-button-unchecked'}
            />
            <Summary {...summary} />
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  options: { gap: space.m },
  option: { flexDirection: 'row', gap: space.m, minHeight: size.minControl },
  words: { flexShrink: 1 },
});
