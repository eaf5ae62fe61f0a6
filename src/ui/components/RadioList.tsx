import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from './Icon';
import { Row } from './Row';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string; detail?: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One of a few options, each on a line of its own. */
export function RadioList<Value>({ label, options, value, onChange }: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Row
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          icon={option.value === value ? 'radio-button-checked' : 'radio-button-unchecked'}
          label={option.label}
          detail={option.detail}
          endIcon={option.icon ?? null}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
