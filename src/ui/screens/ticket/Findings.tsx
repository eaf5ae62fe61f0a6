import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { toKmh, toMps } from '@/engine';
import type { Assessment, Charge } from '@/runtime/ticket/assess';
import type { Claim, Ticket } from '@/runtime/ticket/ticket';
import { usePalette } from '@/ui/components/Field';
import { Icon } from '@/ui/components/Icon';
import { Section } from '@/ui/components/Page';
import { Text } from '@/ui/components/Text';
import { useMessages, useTripFormat } from '@/ui/hooks/useMessages';
import { useZones } from '@/ui/hooks/useZones';
import { space } from '@/ui/theme';

/** In ink, since colour would read as a verdict. */
const ICONS = { agrees: 'check', differs: 'error', unchecked: 'help-outline' } as const;

interface Props {
  ticket: Ticket;
  claim: Claim;
  assessment: Assessment;
}

export function Findings(props: Props): ReactElement {
  const words = useMessages('ticket');
  const listDate = useTripFormat().day(useZones().dataDate);
  return (
    <Section title={words.figures}>
      <View testID="findings">
        <LimitFinding {...props} listDate={listDate} />
        <SumFinding {...props} />
        <LengthFinding {...props} />
      </View>
      {props.claim.zone?.active === false && <Text isSoft>{words.withdrawn(listDate)}</Text>}
    </Section>
  );
}

function LimitFinding(props: Props & { listDate: string }): ReactElement {
  const words = useMessages('ticket').limit;
  const { vehicles } = useMessages('common');
  const { speed } = useTripFormat();
  const { vehicleClass, statesLimit } = props.ticket;
  const { zone } = props.claim;
  const charge = props.assessment.onListedLimit;
  if (!zone) return <Finding kind="unchecked" title={words.unchecked} detail={words.unlisted} />;

  const ifStated = charge ? 'differs' : 'agrees';
  const kind = statesLimit ? ifStated : 'unchecked';
  const detail = words.listed(
    vehicles[vehicleClass],
    speed(zone.limits[vehicleClass]),
    props.listDate,
  );
  return <Finding kind={kind} title={words[kind]} detail={detail} charge={charge} />;
}

function SumFinding({ ticket, claim, assessment }: Props): ReactElement {
  const words = useMessages('ticket').sum;
  const format = useTripFormat();
  const { durationS, statesSpeed } = ticket;
  const { lengthM, measuredKmh } = claim;
  if (!lengthM || !durationS) {
    const detail = lengthM
      ? words.implies(format.metres(lengthM), format.duration(lengthM / toMps(measuredKmh)))
      : words.needs;
    return <Finding kind="unchecked" title={words.unchecked} detail={detail} />;
  }

  const kind = assessment.onTimes ? 'differs' : 'agrees';
  return (
    <Finding
      kind={kind}
      title={statesSpeed ? words[kind] : words.fromTimes}
      detail={format.sum({ lengthM, durationS, avgKmh: toKmh(lengthM / durationS) })}
      charge={assessment.onTimes}
    />
  );
}

function LengthFinding({ claim: { zone, lengthM }, assessment }: Props): ReactElement | null {
  const words = useMessages('ticket').length;
  const { metres, exactSpeed } = useTripFormat();
  const charge = assessment.onRoadLength;
  if (!charge || !zone || !lengthM) return null;
  const detail = words.detail(
    metres(lengthM),
    metres(zone.lengthM),
    exactSpeed(charge.measuredKmh),
  );
  return <Finding kind="differs" title={words.differs} detail={detail} charge={charge} />;
}

interface FindingProps {
  kind: keyof typeof ICONS;
  title: string;
  detail: string;
  /** On the figure that differs from the ticket's. */
  charge?: Charge | null;
}

function Finding({ kind, title, detail, charge }: FindingProps): ReactElement {
  const words = useMessages('ticket');
  const { euro } = useTripFormat();
  const [lower, higher] =
    charge?.fines.map((fine) => (fine ? euro(fine.euro) : words.fine.none)) ?? [];
  return (
    <View accessible style={[styles.finding, { borderColor: usePalette().line }]}>
      <Icon name={ICONS[kind]} />
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        <Text>{detail}</Text>
        {lower && <Text>{words.fineOnThat(higher ? words.either(lower, higher) : lower)}</Text>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  finding: {
    flexDirection: 'row',
    gap: space.m,
    paddingVertical: space.m,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  words: { flex: 1, gap: space.xs },
});
