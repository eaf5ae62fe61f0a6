import { useCallback, useState, type ReactElement } from 'react';

import type { Trip } from '@/engine';
import { assess, findTrips, tripsOf } from '@/runtime/ticket/assess';
import { LAW_DATE } from '@/runtime/ticket/law';
import type { Ticket } from '@/runtime/ticket/ticket';
import { Button } from '@/ui/components/Button';
import { Field } from '@/ui/components/Field';
import { Page, Section } from '@/ui/components/Page';
import { RadioList } from '@/ui/components/RadioList';
import { Text } from '@/ui/components/Text';
import { Unread } from '@/ui/components/Trouble';
import { useHistoryEffect } from '@/ui/hooks/useHistoryEffect';
import { useMessages, useTripFormat } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';

import { Deadlines } from './Deadlines';
import { Findings } from './Findings';
import { FineSection } from './FineSection';
import { YourTrips } from './YourTrips';

interface Props {
  ticket: Ticket;
  onChange: () => void;
  onOpenTrip: (id: string) => void;
}

export function TicketResult({ ticket, onChange, onOpenTrip }: Props): ReactElement {
  const { history, device } = useRuntime();
  const words = useMessages('ticket');
  const format = useTripFormat();
  const { claims, exits } = ticket;

  const [lookup, setLookup] = useState<Trip[] | 'loading' | 'failed'>('loading');
  const read = useCallback(
    () =>
      findTrips(history, ticket).then(setLookup, (error: unknown) => {
        device.log(error);
        setLookup('failed');
      }),
    [history, device, ticket],
  );
  useHistoryEffect(read);
  const trips = Array.isArray(lookup) ? lookup : [];

  const [chosenId, setChosenId] = useState<string>();
  const claim =
    claims.find(({ zone }) => zone?.id === chosenId) ??
    claims.find((each) => tripsOf(each, trips).length > 0) ??
    claims[0];
  const zones = claims.flatMap(({ zone }) => zone ?? []);
  const assessment = assess(ticket, claim);

  return (
    <Page>
      <Field tone="quiet" testID="ticket-result">
        <Section title={claim.zone ? format.name(claim.zone) : undefined}>
          <Text>{format.moment(Math.min(...exits))}</Text>
          {exits.length > 1 && <Text>{words.repeatedHour}</Text>}
          {zones.length > 1 && (
            <>
              <Text>{words.whichSection}</Text>
              <RadioList
                label={words.whichSection}
                options={zones.map((zone) => ({ value: zone.id, label: format.name(zone) }))}
                value={claim.zone?.id}
                onChange={setChosenId}
              />
            </>
          )}
          <Text variant="caption" isSoft>
            {words.notAdvice(format.date(LAW_DATE))}
          </Text>
        </Section>
      </Field>
      {Array.isArray(lookup) ? (
        <YourTrips trips={trips} claim={claim} onOpen={onOpenTrip} />
      ) : (
        <Unread hasFailed={lookup === 'failed'} onRetry={() => void read()} />
      )}
      <Findings ticket={ticket} claim={claim} assessment={assessment} />
      <FineSection charge={assessment.charge} />
      <Deadlines receivedOn={ticket.receivedOn} />
      <Section>
        <Text isSoft>{words.noVerdict}</Text>
        <Button testID="change-ticket" icon="edit" label={words.change} onPress={onChange} />
      </Section>
    </Page>
  );
}
