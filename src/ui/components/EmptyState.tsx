import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGutters } from '../hooks/useGutters';
import { size, space } from '../theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  detail: string;
  action?: { label: string; onPress: () => void };
}

/** Says why there is nothing to show, and what to do next. */
export function EmptyState({ icon, title, detail, action }: Props): ReactElement {
  return (
    <View style={[styles.block, useGutters()]}>
      <Icon name={icon} size={size.control} />
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text isSoft>{detail}</Text>
      {action && <Button kind="primary" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { alignItems: 'flex-start', gap: space.m, paddingVertical: space.xxl },
});
