import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Trip } from '@/engine';
import { Banner } from '@/ui/components/Banner';
import { Dashboard } from '@/ui/dashboard/Dashboard';
import { useMessages } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';
import type { ScreenProps } from '@/ui/navigation/routes';

import { Controls } from './Controls';
import { Corner } from './Corner';
import { LocationBanner } from './LocationBanner';
import { Notices } from './Notices';
import { OffPanel } from './OffPanel';

export function DriveScreen({ navigation }: ScreenProps<'Drive'>): ReactElement {
  const { drive, permissions } = useRuntime();
  const { trackingRefused } = useMessages('drive');
  const [hasTappedStart, setHasTappedStart] = useState(false);
  const location = useStore(permissions.state, (status) => status?.problem ?? null);
  // A permission that was never asked for, Start asks for.
  const obstacle = location === 'notAsked' && !hasTappedStart ? null : location;
  const { problem } = useStore(drive.state);
  const banner = obstacle ? (
    <LocationBanner problem={obstacle} />
  ) : (
    problem === 'trackingRefused' && <Banner tone="watch" icon="error" {...trackingRefused} />
  );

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
            onPlan={() => navigation.navigate('Journey')}
            onChangeVehicle={() => navigation.navigate('SettingsTopic', { topic: 'vehicle' })}
          />
        }
        onOpenTrip={openTrip}
        notice={
          <>
            {banner}
            <View style={banner && styles.waiting}>
              <Notices />
            </View>
          </>
        }
        corner={banner ? null : <Corner />}
      >
        <Controls
          canStart={location === null || location === 'notAsked'}
          onStart={start}
          onOpen={(name) => navigation.navigate(name)}
        />
      </Dashboard>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 }, waiting: { display: 'none' } });
