import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { EMPTY_FIELDS, ticketSchema } from '@/runtime/ticket/form';
import type { Ticket } from '@/runtime/ticket/ticket';
import { ConfirmDialog } from '@/ui/components/ConfirmDialog';
import { useMessages } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';
import { useZones } from '@/ui/hooks/useZones';
import type { ScreenProps } from '@/ui/navigation/routes';

import { TicketForm } from './TicketForm';
import { TicketResult } from './TicketResult';

/** The arrow, the swipe and Android's button. From the result they lead to the form. */
const BACK_ACTIONS = ['GO_BACK', 'POP'];

/** The ticket lives in this screen's state alone: not in the database, nor in the address. */
export function TicketScreen({ navigation }: ScreenProps<'Ticket'>): ReactElement {
  const { device, settings } = useRuntime();
  const { errors, leave } = useMessages('ticketForm');
  const typing = useMessages('typing');
  const edition = useZones();
  const zones = useMemo(() => [...edition.zones, ...edition.withdrawn], [edition]);
  const form = useForm({
    defaultValues: { ...EMPTY_FIELDS, vehicleClass: settings.values.vehicleClass },
    resolver: zodResolver(ticketSchema(zones, device.now, { ...typing, ...errors })),
  });
  const [ticket, setTicket] = useState<Ticket | null>(null);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(form.formState.isDirty, ({ data: { action } }) => {
    if (ticket && BACK_ACTIONS.includes(action.type)) setTicket(null);
    else setLeaving(action);
  });

  return (
    <FormProvider {...form}>
      {ticket ? (
        <TicketResult
          ticket={ticket}
          onChange={() => setTicket(null)}
          onOpenTrip={(tripId) => navigation.navigate('TripDetail', { tripId })}
        />
      ) : (
        <TicketForm zones={zones} onCheck={() => void form.handleSubmit(setTicket)()} />
      )}
      {leaving && (
        <ConfirmDialog
          {...leave}
          onConfirm={() => navigation.dispatch(leaving)}
          onCancel={() => setLeaving(null)}
        />
      )}
    </FormProvider>
  );
}
