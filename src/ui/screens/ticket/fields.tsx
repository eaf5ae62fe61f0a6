import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { VEHICLE_CLASSES } from '@/engine';
import type { TicketFields } from '@/runtime/ticket/form';
import { Icon, type IconName } from '@/ui/components/Icon';
import { Text } from '@/ui/components/Text';
import { TextField, type TextFieldProps } from '@/ui/components/TextField';
import { Touchable, type TouchableProps } from '@/ui/components/Touchable';
import { useMessages } from '@/ui/hooks/useMessages';
import { size, space } from '@/ui/theme';

type TickName = 'isPublicOrDangerous' | 'isToleranceDeducted';
type TextName = Exclude<keyof TicketFields, TickName | 'vehicleClass'>;

/** Twice the longest name of a section. */
const MAX_LENGTH = 80;

interface EntryProps extends Omit<TextFieldProps, 'label'> {
  name: TextName;
  /** Where the keyboard's Enter key leads. */
  next?: TextName;
}

export function Entry({ name, next, ...props }: EntryProps): ReactElement {
  const { labels } = useMessages('ticketForm');
  const { setFocus } = useFormContext<TicketFields>();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<TicketFields, TextName>({ name });
  return (
    <TextField
      ref={ref}
      testID={`ticket-${name}`}
      isForDigits
      label={labels[name]}
      value={value}
      error={fieldState.error?.message}
      maxLength={MAX_LENGTH}
      onChangeText={onChange}
      onBlur={onBlur}
      enterKeyHint={next ? 'next' : 'done'}
      submitBehavior={next ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={next && (() => setFocus(next))}
      {...props}
    />
  );
}

export function Option({
  icon,
  label,
  ...props
}: TouchableProps & { icon: IconName; label: string }): ReactElement {
  return (
    <Touchable aria-label={label} style={styles.option} {...props}>
      <Icon name={icon} />
      <Text>{label}</Text>
    </Touchable>
  );
}

export function Tick({ name }: { name: TickName }): ReactElement {
  const { labels } = useMessages('ticketForm');
  const { value, onChange } = useController<TicketFields, TickName>({ name }).field;
  return (
    <Option
      role="checkbox"
      aria-checked={value}
      icon={value ? 'check-box' : 'check-box-outline-blank'}
      label={labels[name]}
      onPress={() => onChange(!value)}
    />
  );
}

export function VehicleChoice(): ReactElement {
  const label = useMessages('ticketForm').labels.vehicleClass;
  const { vehicles } = useMessages('common');
  const { value, onChange } = useController<TicketFields>({ name: 'vehicleClass' }).field;
  return (
    <View role="radiogroup" aria-label={label}>
      <Text variant="label">{label}</Text>
      {VEHICLE_CLASSES.map((each) => (
        <Option
          key={each}
          role="radio"
          aria-checked={each === value}
          icon={each === value ? 'radio-button-checked' : 'radio-button-unchecked'}
          label={vehicles[each]}
          onPress={() => onChange(each)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: size.minControl,
    paddingVertical: space.xs,
  },
});
