import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Permission } from '@/runtime/permissions/port';
import { Button } from '@/ui/components/Button';
import { Field } from '@/ui/components/Field';
import { Icon, type IconName } from '@/ui/components/Icon';
import { Section } from '@/ui/components/Page';
import { Text } from '@/ui/components/Text';
import { useMessages } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';
import { space } from '@/ui/theme';

import { stepButtonStyle, StepPage } from './StepPage';

const ICONS: Record<Permission, IconName> = {
  whileUsing: 'my-location',
  always: 'screen-lock-portrait',
  notifications: 'notifications-none',
};

/** Of the screen's height. */
const ICON_SHARE = 1 / 8;

/** Apple wants one neutral button before its prompt: no "Allow", and no way round it. */
export const MUST_LEAD_TO_PROMPT = Platform.OS === 'ios';

interface Props {
  permission: Permission;
  isGranted: boolean;
  onNext: () => void;
}

/** Gives the reason before the system asks. Any answer, or none, leads on. */
export function PermissionStep({ permission, isGranted, onNext }: Props): ReactElement {
  const { permissions, device } = useRuntime();
  const words = useMessages('welcome');
  const { title, detail, note, allow } = words.permissions[permission];
  const [wasAsked, setWasAsked] = useState(false);
  const iconSize = useWindowDimensions().height * ICON_SHARE;
  const isAnswered = isGranted || wasAsked;

  const ask = async (): Promise<void> => {
    await permissions.request(permission).catch(device.log);
    setWasAsked(true);
  };

  return (
    <StepPage
      buttons={
        <>
          {(isAnswered || !MUST_LEAD_TO_PROMPT) && (
            <Button
              testID="welcome-next"
              kind={isAnswered ? 'primary' : 'secondary'}
              label={isAnswered ? words.next : words.skip}
              onPress={onNext}
              style={stepButtonStyle}
            />
          )}
          {!isAnswered && (
            <Button
              kind="primary"
              label={MUST_LEAD_TO_PROMPT ? words.next : allow}
              onPress={() => void ask()}
              style={stepButtonStyle}
            />
          )}
        </>
      }
    >
      <Field tone="quiet" style={styles.picture}>
        <Icon name={ICONS[permission]} size={iconSize} />
      </Field>
      <Section>
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text>{detail}</Text>
        <Text isSoft>{note}</Text>
        {isAnswered && (
          <View role="status" style={styles.answer}>
            <Icon name={isGranted ? 'check' : 'block'} />
            <Text variant="label">{isGranted ? words.allowed : words.notAllowed}</Text>
          </View>
        )}
      </Section>
    </StepPage>
  );
}

const styles = StyleSheet.create({
  picture: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.s },
  answer: { flexDirection: 'row', alignItems: 'center', gap: space.s },
});
