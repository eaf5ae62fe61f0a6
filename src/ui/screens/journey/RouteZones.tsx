import type { ReactElement } from 'react';
import { View } from 'react-native';

import { partOf, type Passage } from '@/runtime/journey/placement';
import { successorIdOf } from '@/runtime/zones/roads';
import { Section } from '@/ui/components/Page';
import { Text } from '@/ui/components/Text';
import { useMessages } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';
import { useSetting } from '@/ui/hooks/useSetting';

import type { Journey } from './useJourney';
import { ZoneRow } from '../zones/ZoneRow';

/** The chosen route's zones in driving order, then any that could not be put on a road. */
export function RouteZones({
  route: { passages },
  summaries,
  chosenIndex,
  unplaced,
}: Journey): ReactElement {
  const words = useMessages('journey');
  const { limitsFor } = useMessages('zones');
  const { vehicles } = useMessages('common');
  const [vehicleClass] = useSetting('vehicleClass');
  const { zones } = useRuntime();

  const totals = summaries[chosenIndex]?.totals;
  const shareCamera = (before: Passage | undefined, after: Passage | undefined): boolean =>
    before?.passesExit === true &&
    after?.passesEntry === true &&
    successorIdOf(before.zone, zones.index) === after.zone.id;

  return (
    <>
      {passages.length > 0 && (
        <Section>
          <View>
            {totals !== undefined && <Text variant="label">{totals}</Text>}
            <Text variant="caption" isSoft>
              {limitsFor(vehicles[vehicleClass])}
            </Text>
          </View>
        </Section>
      )}
      {passages.map((passage, index) => {
        const part = partOf(passage);
        return (
          <ZoneRow
            key={`${index} ${passage.zone.id}`}
            zone={passage.zone}
            namesRoad
            inPart={part && words.inPart[part]}
            joinsAbove={shareCamera(passages[index - 1], passage)}
            hasSuccessor={shareCamera(passage, passages[index + 1])}
          />
        );
      })}
      {unplaced.length > 0 && <Section title={words.mayBeOnWay} />}
      {unplaced.map((zone) => (
        <ZoneRow key={zone.id} zone={zone} namesRoad joinsAbove={false} hasSuccessor={false} />
      ))}
      <Section>
        <Text variant="caption" isSoft>
          {words.caveat}
        </Text>
      </Section>
    </>
  );
}
