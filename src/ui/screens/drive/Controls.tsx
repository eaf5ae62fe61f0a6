import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SECOND_MS } from '@/engine';
import { Button } from '@/ui/components/Button';
import { ControlRow } from '@/ui/dashboard/ControlRow';
import { useLayout } from '@/ui/dashboard/layout';
import { useIsRunning } from '@/ui/hooks/useDriveView';
import { useMessages } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';
import { space } from '@/ui/theme';

import { Destinations, type Destination } from './Destinations';

/** A driver who brushed Stop need not look down: the question withdraws itself. */
const QUESTION_MS = 6 * SECOND_MS;

interface Props {
  canStart: boolean;
  onStart: () => void;
  onOpen: (name: Destination) => void;
}

/** Start or Stop, and the way to the other screens. Stop asks first if it would lose a pass. */
export function Controls({ canStart, onStart, onOpen }: Props): ReactElement {
  const { drive } = useRuntime();
  const hasRoom = useLayout().map !== 'none';
  const words = useMessages('drive');
  const isRunning = useIsRunning(drive.session);
  const [isAsking, setIsAsking] = useState(false);

  useEffect(() => {
    if (!isAsking) return;
    const timer = setTimeout(() => setIsAsking(false), QUESTION_MS);
    return () => clearTimeout(timer);
  }, [isAsking]);

  const stop = (): void => {
    setIsAsking(false);
    void drive.stop();
  };

  if (isAsking && isRunning) {
    // The harmless answer takes the place of Stop, so that tapping on loses nothing.
    return (
      <ControlRow>
        <Button
          kind="primary"
          label={words.keepMeasuring}
          onPress={() => setIsAsking(false)}
          style={styles.main}
        />
        <Button
          testID="stop-anyway"
          kind="destructive"
          label={words.stopAnyway}
          onPress={stop}
          style={styles.answer}
        />
      </ControlRow>
    );
  }

  return (
    <ControlRow>
      {isRunning ? (
        <Button
          testID="stop"
          kind={hasRoom ? 'primary' : 'secondary'}
          label={words.stop}
          onPress={() => (drive.session.isMeasuring ? setIsAsking(true) : stop())}
          style={styles.grow}
        />
      ) : (
        <Button
          testID="start"
          kind="primary"
          label={words.start}
          disabled={!canStart}
          onPress={onStart}
          style={styles.grow}
        />
      )}
      {(hasRoom || !isRunning) && <Destinations onOpen={onOpen} />}
    </ControlRow>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  main: { flex: 1, paddingHorizontal: space.xs },
  answer: { maxWidth: '45%' },
});
