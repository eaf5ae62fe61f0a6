import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsRoomy } from '../hooks/useGutters';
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
  const { cancel } = useMessages('common');
  const { bottom } = useSafeAreaInsets();
  const isRoomy = useIsRoomy();
  return (
    <Modal
      transparent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onCancel}
    >
      <View style={[styles.scrim, isRoomy && styles.centred]}>
        <Field tone="quiet" style={[styles.sheet, { paddingBottom: bottom }]}>
          <ScrollView>
            <Section title={title}>
              <Text>{detail}</Text>
              {/* Cancel comes first, and so takes the focus: a second Enter destroys nothing. */}
              <View style={styles.answers}>
                <Button label={cancel} onPress={onCancel} style={styles.answer} />
                <Button
                  kind="destructive"
                  label={confirmLabel}
                  onPress={onConfirm}
                  style={styles.answer}
                />
              </View>
            </Section>
          </ScrollView>
        </Field>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: scrim },
  centred: { justifyContent: 'center' },
  answers: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: space.s },
  answer: { flexGrow: 1, flexBasis: 240 },
  sheet: { maxHeight: '90%', paddingTop: space.s },
});
