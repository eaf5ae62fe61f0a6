import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonMessages } from '@/i18n/messages/common';

import { useMessages } from '../hooks/useMessages';
import { scrim, space } from '../theme';
import { Button } from './Button';
import { Field } from './Field';
import { Section } from './Page';
import { Text } from './Text';

interface Props {
  title: string;
  detail: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before something is destroyed. The system's alert does nothing in a browser. */
export function ConfirmDialog({
  title,
  detail,
  confirmLabel,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  const { cancel } = useMessages(commonMessages);
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onCancel}
    >
      <View style={styles.scrim}>
        <Field tone="quiet" style={[styles.sheet, { paddingBottom: bottom }]}>
          <ScrollView>
            <Section title={title}>
              <Text>{detail}</Text>
              <Button kind="destructive" label={confirmLabel} onPress={onConfirm} />
              <Button label={cancel} onPress={onCancel} />
            </Section>
          </ScrollView>
        </Field>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: scrim },
  sheet: { maxHeight: '90%', paddingTop: space.s },
});
