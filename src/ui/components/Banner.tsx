import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space, type Tone } from '../theme';
import { Button } from './Button';
import { Field } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  tone: Tone;
  icon: IconName;
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
}

/** A band across the screen that names a problem and what to do about it. */
export function Banner({ tone, icon, title, detail, action }: Props): ReactElement {
  return (
    <Field tone={tone} role="alert" style={styles.band}>
      <Icon name={icon} />
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        {detail !== undefined && <Text variant="caption">{detail}</Text>}
        {action && <Button {...action} style={styles.action} />}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  words: { flex: 1, gap: space.xs },
  action: { alignSelf: 'flex-start', minHeight: size.minControl, marginTop: space.xs },
});
