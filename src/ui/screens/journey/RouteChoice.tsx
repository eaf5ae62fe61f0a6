import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Section } from '@/ui/components/Page';
import { RadioList } from '@/ui/components/RadioList';
import { Text } from '@/ui/components/Text';
import { useMessages } from '@/ui/hooks/useMessages';

import type { Journey } from './useJourney';

interface Props extends Pick<Journey, 'summaries' | 'chosenIndex'> {
  onChoose: (index: number) => void;
}

/** A line never breaks inside a road's number. */
const unbroken = (roads: string): string => roads.replace(/-/g, '-\u2060');

/** The route in two lines or, where two are usual, the choice between them. */
export function RouteChoice({ summaries, chosenIndex, onChoose }: Props): ReactElement {
  const { routes } = useMessages('journey');
  const options = summaries.map(({ zones, length, roads }, value) => ({
    value,
    label: unbroken(roads),
    detail: `${length} · ${zones}`,
  }));
  const [first, second] = options;

  return (
    <Section>
      {first && !second ? (
        <View>
          <Text variant="label">{first.label}</Text>
          <Text variant="caption" isSoft>
            {first.detail}
          </Text>
        </View>
      ) : (
        <View>
          <Text variant="tag" isSoft>
            {routes}
          </Text>
          <RadioList label={routes} options={options} value={chosenIndex} onChange={onChoose} />
        </View>
      )}
    </Section>
  );
}
