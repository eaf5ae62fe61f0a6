import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/ui/components/Button';
import { Field } from '@/ui/components/Field';
import { Icon, STATUS_ICONS } from '@/ui/components/Icon';
import { Section } from '@/ui/components/Page';
import { Text } from '@/ui/components/Text';
import { useGutters } from '@/ui/hooks/useGutters';
import { useMessages } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';
import { space } from '@/ui/theme';

import { LanguagePicker } from './LanguagePicker';
import { stepButtonStyle, StepPage } from './StepPage';

const STATUSES = ['safe', 'watch', 'over'] as const;

interface Props {
  onNext: () => void;
  onPractise: () => void;
}

/** The language, what the app is for, what its colours mean, and what it does not promise. */
export function IntroStep({ onNext, onPractise }: Props): ReactElement {
  const common = useMessages('common');
  const words = useMessages('welcome');
  const { purpose } = useMessages(useRuntime().webApp ? 'webApp' : 'welcome');
  const gutters = useGutters();
  return (
    <StepPage
      buttons={
        <>
          <Button
            testID="welcome-practice"
            icon="play-arrow"
            label={words.practise}
            onPress={onPractise}
            style={stepButtonStyle}
          />
          <Button
            testID="welcome-next"
            kind="primary"
            label={words.next}
            onPress={onNext}
            style={stepButtonStyle}
          />
        </>
      }
    >
      <View style={[styles.language, gutters]}>
        <LanguagePicker />
      </View>
      <View style={styles.lead}>
        <Section>
          <Text variant="title" role="heading">
            {words.title}
          </Text>
          <Text>{purpose}</Text>
          <Text variant="caption" isSoft>
            {common.disclaimer}
          </Text>
        </Section>
      </View>
      {STATUSES.map((status) => (
        <Field key={status} accessible tone={status} style={[styles.band, gutters]}>
          <Icon name={STATUS_ICONS[status]} size={space.xxl} />
          <View style={styles.words}>
            <Text variant="heading">{common.status[status]}</Text>
            <Text variant="caption">{words.legend[status]}</Text>
          </View>
        </Field>
      ))}
    </StepPage>
  );
}

const styles = StyleSheet.create({
  language: { paddingTop: space.l },
  lead: { flexGrow: STATUSES.length, justifyContent: 'center' },
  band: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.l,
    paddingVertical: space.m,
  },
  words: { flex: 1 },
});
