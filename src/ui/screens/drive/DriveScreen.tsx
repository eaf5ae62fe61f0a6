import { useCallback, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import type { Trip } from '@/engine';
import { driveMessages } from '@/i18n/messages/drive';
import { Banner } from '@/ui/components/Banner';
import { Dashboard } from '@/ui/dashboard/Dashboard';
import { useMessages } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';
import type { ScreenProps } from '@/ui/navigation/routes';

import { Controls } from './Controls';
import { LocationBanner } from './LocationBanner';
import { Notices } from './Notices';
import { OffPanel } from './OffPanel';

/** Of the screen's height. More notices than fit in it scroll. */
const NOTICES_SHARE = 0.4;

export function DriveScreen({ navigation }: ScreenProps<'Drive'>): ReactElement {
  const { drive, permissions } = useRuntime();
  const { tracking } = useMessages(driveMessages);
  const [hasTappedStart, setHasTappedStart] = useState(false);
  const location = useStore(permissions.state, (status) => status?.problem ?? null);
  // A permission that was never asked for, Start asks for.
  const obstacle = location === 'notAsked' && !hasTappedStart ? null : location;
  const { problem } = useStore(drive.state);
  const maxHeight = useWindowDimensions().height * NOTICES_SHARE;

  const openTrip = useCallback(
    ({ id }: Trip) => navigation.navigate('TripDetail', { tripId: id }),
    [navigation],
  );
  const start = (): void => {
    setHasTappedStart(true);
    void drive.start();
  };

  return (
    <View testID="drive-screen" style={styles.screen}>
      <Dashboard
        session={drive.session}
        offPanel={
          <OffPanel
            onPractise={() => navigation.navigate('Practice')}
            onChangeVehicle={() => navigation.navigate('Settings')}
          />
        }
        onOpenTrip={openTrip}
      >
        <ScrollView alwaysBounceVertical={false} style={[styles.notices, { maxHeight }]}>
          {obstacle && <LocationBanner problem={obstacle} />}
          {!obstacle && problem && <Banner tone="watch" icon="error" {...tracking[problem]} />}
          <Notices />
        </ScrollView>
        <Controls
          canStart={location === null || location === 'notAsked'}
          onStart={start}

          onOpen={(name) => navigation.navigate(name)}
        />
      </Dashboard>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 }, notices: { flexGrow: 0 } });
