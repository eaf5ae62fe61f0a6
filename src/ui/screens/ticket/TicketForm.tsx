import { useHeaderHeight } from '@react-navigation/elements';
import type { ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Zone } from '@/engine';
import { Button } from '@/ui/components/Button';
import { Section } from '@/ui/components/Page';
import { Text } from '@/ui/components/Text';
import { useMessages } from '@/ui/hooks/useMessages';

import { Entry, Tick, VehicleChoice } from './fields';
import { PlaceEntry } from './PlaceEntry';

interface Props {
  zones: readonly Zone[];
  onCheck: () => void;
}

export function TicketForm({ zones, onCheck }: Props): ReactElement {
  const { intro, hints, optional, check } = useMessages('ticketForm');
  const { dayPattern, timePattern } = useMessages('typing');
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={useHeaderHeight()}
      style={styles.fill}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ paddingBottom }}>
        <Section>
          <Text isSoft>{intro}</Text>
          <PlaceEntry zones={zones} />
          <Entry name="day" next="time" placeholder={dayPattern} />
          <Entry name="time" next="speed" placeholder={timePattern} hint={hints.time} />
          <View>
            <Entry name="speed" next="entryTime" />
            <Tick name="isToleranceDeducted" />
          </View>
          <Entry name="entryTime" placeholder={timePattern} hint={hints.entryTime} />
        </Section>
        <Section>
          <VehicleChoice />
          <Tick name="isPublicOrDangerous" />
        </Section>
        <Section title={optional}>
          <Entry name="limit" next="sectionLength" />
          <Entry name="sectionLength" next="receivedOn" />
          <Entry
            name="receivedOn"
            placeholder={dayPattern}
            hint={hints.receivedOn}
            onSubmitEditing={onCheck}
          />
        </Section>
        <Section>
          <Button testID="check-ticket" kind="primary" label={check} onPress={onCheck} />
        </Section>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
