import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { Permission, PermissionStatus } from '@/runtime/permissions/port';
import { useRuntime } from '@/ui/hooks/useRuntime';
import { useSetting } from '@/ui/hooks/useSetting';
import type { ScreenProps } from '@/ui/navigation/routes';

import { IntroStep } from './IntroStep';
import { PermissionStep } from './PermissionStep';
import { StepBar } from './StepBar';
import { VehicleStep } from './VehicleStep';

const STEPS = ['intro', 'whileUsing', 'always', 'notifications', 'vehicle'] as const;
type Step = (typeof STEPS)[number];

/** Null where there is nothing to ask: the platform has no such permission, or would refuse it. */
const grantsOf = (status: PermissionStatus | null): Record<Permission, boolean | null> => ({
  whileUsing: status?.problem === null,
  always: status?.problem === null ? status.hasAlways : null,
  notifications: status?.hasNotifications ?? null,
});

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const grants = grantsOf(useStore(useRuntime().permissions.state));
  const [, setHasFinished] = useSetting('hasFinishedWelcome');
  const [step, setStep] = useState<Step>('intro');

  const applies = (each: Step): boolean =>
    each === 'intro' || each === 'vehicle' || grants[each] !== null;
  const before = STEPS.slice(0, STEPS.indexOf(step)).filter(applies);
  const after = STEPS.slice(STEPS.indexOf(step) + 1).filter(applies);
  const previous = before.at(-1);
  const goOn = (): void => (after[0] ? setStep(after[0]) : setHasFinished(true));

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !previous) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setStep(previous);
        return true;
      });
      return () => subscription.remove();
    }, [previous]),
  );

  return (
    <SafeAreaView edges={['top', 'bottom']} style={styles.screen}>
      {previous && (
        <StepBar done={before.length} left={after.length} onBack={() => setStep(previous)} />
      )}
      {step === 'intro' ? (
        <IntroStep onNext={goOn} onPractise={() => navigation.navigate('Practice')} />
      ) : step === 'vehicle' ? (
        <VehicleStep onNext={goOn} />
      ) : (
        <PermissionStep
          key={step}
          permission={step}
          isGranted={grants[step] === true}
          onNext={goOn}
        />
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
