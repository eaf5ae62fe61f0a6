import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonMessages } from '@/i18n/messages/common';
import { driveMessages } from '@/i18n/messages/drive';
import { Button } from '@/ui/components/Button';
import { Text } from '@/ui/components/Text';
import { useDriveView } from '@/ui/hooks/useDriveView';
import { useMessages } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';
import { DriveMap } from '@/ui/map/DriveMap';
import type { ScreenProps } from '@/ui/navigation/routes';
import { space } from '@/ui/theme';

export function DriveScreen({ navigation }: ScreenProps<'Drive'>): ReactElement {
  const { drive } = useRuntime();
  const view = useDriveView(drive.session);
  const { screens } = useMessages(commonMessages);
  const words = useMessages(driveMessages);
  const running = view.state === 'off' ? null : view;
  const trip = running?.summary?.kind === 'completed' ? running.summary.trip : null;
  return (
    <View testID="drive-screen" style={styles.fill}>
      {view.state === 'inZone' && (
        <Text testID="average" variant="figure">
          {Math.round(view.figures.avgKmh)}
        </Text>
      )}
      {trip && (
        <Button
          testID="summary"
          label={words.zoneEnded}
          onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
        />
      )}
      <View style={styles.fill}>
        <DriveMap
          position={running?.position ?? null}
          current={
            view.state === 'inZone' ? { zoneId: view.zone.id, tone: view.figures.status } : null
          }
        />
      </View>
      <View style={styles.controls}>
        <Button
          testID={running ? 'stop' : 'start'}
          kind="primary"
          label={running ? words.stop : words.start}
          onPress={() => void (running ? drive.stop() : drive.start())}
        />
        {(['Zones', 'History', 'Settings'] as const).map((name) => (
          <Button
            key={name}
            testID={`open-${name}`}
            label={screens[name]}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s, padding: space.l },
});
