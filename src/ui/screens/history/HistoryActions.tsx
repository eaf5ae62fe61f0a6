import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { historyMessages } from '@/i18n/messages/history';
import { Button } from '@/ui/components/Button';
import { ConfirmDialog } from '@/ui/components/ConfirmDialog';
import { useGutters } from '@/ui/hooks/useGutters';
import { useLanguage, useMessages } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';
import { size, space } from '@/ui/theme';

import type { Attempts } from './useAttempt';

export function HistoryActions({ isBusy, attempt }: Omit<Attempts, 'failed'>): ReactElement {
  const { history } = useRuntime();
  const language = useLanguage();
  const words = useMessages(historyMessages);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <View style={[styles.actions, useGutters()]}>
      <Button
        label={words.export}
        disabled={isBusy}
        onPress={() => void attempt('export', () => history.exportAll(language))}
        style={styles.action}
      />
      <Button
        testID="delete-all"
        label={words.deleteAll}
        disabled={isBusy}
        onPress={() => setIsConfirming(true)}
        style={styles.action}
      />
      {isConfirming && (
        <ConfirmDialog
          {...words.confirm}
          confirmLabel={words.deleteAll}
          onCancel={() => setIsConfirming(false)}
          onConfirm={() => {
            setIsConfirming(false);
            void attempt('delete', () => history.deleteAll());
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s, paddingVertical: space.s },
  action: { flexGrow: 1, minHeight: size.minControl, paddingHorizontal: space.s },
});
