import { useState, type ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { chooseRoute } from '@/runtime/practice/route';
import { EmptyState } from '@/ui/components/EmptyState';
import { Page } from '@/ui/components/Page';
import { useIsRunning } from '@/ui/hooks/useDriveView';
import { useMessages } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';
import type { ScreenProps } from '@/ui/navigation/routes';

import { PracticeDrive } from './PracticeDrive';

export function PracticeScreen({
  navigation,
  route: { params },
}: ScreenProps<'Practice'>): ReactElement {
  const { drive, zones } = useRuntime();
  const words = useMessages('practice');

  const { back, zoneGone } = useMessages('common');
  const isTracking = useIsRunning(drive.session);
  const [attempt, setAttempt] = useState(0);
  const [route] = useState(() => chooseRoute(zones.current.zones, zones.index, params?.zoneId));
  const close = (): void => navigation.goBack();

  if (isTracking || !route) {
    return (
      <SafeAreaView edges={['top']}>
        <Page>
          <EmptyState
            icon={isTracking ? 'gps-fixed' : 'wrong-location'}
            {...(isTracking ? words.tracking : { title: zoneGone, detail: words.chooseAnother })}
            action={{ label: back, onPress: close }}
          />
        </Page>
      </SafeAreaView>
    );
  }
  return (
    <PracticeDrive
      key={attempt}
      route={route}
      onOpenTrip={(tripId) => navigation.navigate('TripDetail', { tripId })}
      onAgain={() => setAttempt(attempt + 1)}
      onClose={close}
    />
  );
}
