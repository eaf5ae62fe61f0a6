import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import type { Zone } from '@/engine';
import type { TicketFields } from '@/runtime/ticket/form';
import { zonesMeantBy, zonesMentioning } from '@/runtime/ticket/places';
import { useFormat } from '@/ui/hooks/useMessages';

import { Entry, Option } from './fields';

const MAX_SUGGESTIONS = 4;

/** Suggests sections as the driver types, first those that end at the place. */
export function PlaceEntry({ zones }: { zones: readonly Zone[] }): ReactElement {
  const { name } = useFormat();
  const { setValue, setFocus, clearErrors } = useFormContext<TicketFields>();
  const text = useWatch<TicketFields, 'place'>({ name: 'place' });
  const found = [...zonesMeantBy(text, zones), ...zonesMentioning(text, zones)];
  const names = new Set(found.map(name));
  const suggestions = names.has(text) ? [] : [...names].slice(0, MAX_SUGGESTIONS);

  function choose(suggestion: string): void {
    setValue('place', suggestion);
    clearErrors('place');
    setFocus('day');
  }

  return (
    <View>
      <Entry name="place" next="day" isForDigits={false} />
      {suggestions.map((each) => (
        <Option key={each} icon="videocam" label={each} onPress={() => choose(each)} />
      ))}
    </View>
  );
}
