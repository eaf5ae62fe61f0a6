import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Trip } from '@/engine';
import { Practice } from '@/runtime/practice/practice';
import type { Route } from '@/runtime/practice/route';
import { Button } from '@/ui/components/Button';
import { ControlRow } from '@/ui/dashboard/ControlRow';
import { Dashboard } from '@/ui/dashboard/Dashboard';
import { MuteButton } from '@/ui/dashboard/MuteButton';
import { useIsRunning } from '@/ui/hooks/useDriveView';
import { useMessages } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';

import { PracticeTitle } from './PracticeTitle';
import { Results } from './Results';
import { SpeedControls } from './SpeedControls';

interface Props {
  route: Route;
  onOpenTrip: (tripId: string) => void;
  onAgain: () => void;
  onClose: () => void;
}

/** One run through the route. It pauses while another screen is in front. */
export function PracticeDrive({ route, onOpenTrip, onAgain, onClose }: Props): ReactElement {
  const runtime = useRuntime();
  const { again, hints, simulated } = useMessages('practice');
  const { done } = useMessages('common');
  const [practice] = useState(() => new Practice(runtime, route));
  const { summary, passes, hint, isMuted } = useStore(practice.state);
  const isRunning = useIsRunning(practice.session);
  useFocusEffect(useCallback(() => practice.play(), [practice]));

  const openTrip = (trip: Trip): void => {
    practice.present(trip);
    onOpenTrip(trip.id);
  };

  return (
    <View testID="practice-screen" style={styles.fill}>
      <Dashboard
        session={practice.session}
        summary={summary}
        titleBar={{
          tone: 'practice',
          content: <PracticeTitle hint={isRunning ? hints[hint] : simulated} onClose={onClose} />,
        }}
        corner={
          isRunning ? <MuteButton isMuted={isMuted} onToggle={() => practice.toggleMute()} /> : null
        }
        offPanel={<Results trips={passes.map(({ trip }) => trip)} onOpenTrip={openTrip} />}
        onOpenTrip={openTrip}
      >
        {isRunning ? (
          <SpeedControls practice={practice} />
        ) : (
          <ControlRow>
            <Button
              kind="primary"
              icon="replay"
              label={again}
              onPress={onAgain}
              style={styles.grow}
            />
            <Button label={done} onPress={onClose} style={styles.grow} />
          </ControlRow>
        )}
      </Dashboard>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, grow: { flexGrow: 1 } });
