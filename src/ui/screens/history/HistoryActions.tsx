import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/ui/components/Button';
import { ConfirmDialog } from '@/ui/components/ConfirmDialog';
import { IconButton } from '@/ui/components/IconButton';
import type { Attempts } from '@/ui/hooks/useAttempt';
import { useGutters } from '@/ui/hooks/useGutters';
import { useLanguage, useMessages } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';
import { size, space } from '@/ui/theme';

interface Props extends Omit<Attempts, 'failed'> {
  canExport: boolean;
  onCheckTicket: () => void;
}

/** "Delete all" is there for an empty list too, behind which may be hidden trips or a damaged file. */
export function HistoryActions({ isBusy, attempt, canExport, onCheckTicket }: Props): ReactElement {
  const { history, exporter } = useRuntime();
  const language = useLanguage();
  const words = useMessages('history');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <View style={[styles.actions, useGutters()]}>
      <Button
        testID="open-Ticket"
        label={words.checkTicket}
        onPress={onCheckTicket}
        style={styles.wide}
      />
      {canExport && (
        <IconButton
          icon="ios-share"
          label={words.export}
          disabled={isBusy}
          onPress={() => void attempt('export', () => exporter.exportAll(language))}
        />
      )}
      <IconButton
        testID="delete-all"
        icon="delete-outline"
        label={words.deleteAll}
        disabled={isBusy}
        onPress={() => setIsConfirming(true)}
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
  actions: { flexDirection: 'row', alignItems: 'center', paddingBottom: space.s },
  wide: { flex: 1, minHeight: size.minControl, marginRight: space.s },
});
