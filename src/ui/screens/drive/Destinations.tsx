import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/ui/components/Icon';
import { Text } from '@/ui/components/Text';
import { Touchable } from '@/ui/components/Touchable';
import { useLayout } from '@/ui/dashboard/layout';
import { useMessages } from '@/ui/hooks/useMessages';
import { size, space } from '@/ui/theme';

const DESTINATIONS = [
  { name: 'Zones', icon: 'signpost' },
  { name: 'History', icon: 'history' },
  { name: 'Settings', icon: 'settings' },
] as const;

export type Destination = (typeof DESTINATIONS)[number]['name'];

/** What Start and the three Bulgarian names need side by side. In less, the icons stand alone. */
const WIDTH_WITH_NAMES = 356;

export function Destinations({ onOpen }: { onOpen: (name: Destination) => void }): ReactElement {
  const { screens } = useMessages('common');
  const { fontScale } = useWindowDimensions();
  const hasNames = useLayout().controlsWidth >= WIDTH_WITH_NAMES * fontScale;
  return (
    <View style={styles.row}>
      {DESTINATIONS.map(({ name, icon }) => (
        <Touchable
          key={name}
          testID={`open-${name}`}
          aria-label={screens[name]}
          onPress={() => onOpen(name)}
          style={styles.destination}
        >
          <Icon name={icon} />
          {hasNames && (
            <Text variant="caption" style={styles.name}>
              {screens[name]}
            </Text>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  destination: {
    minWidth: size.control,
    minHeight: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
  },
  name: { fontSize: 12 },
});
