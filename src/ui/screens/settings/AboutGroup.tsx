import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { Button } from '@/ui/components/Button';
import { Text } from '@/ui/components/Text';
import { useMessages } from '@/ui/hooks/useMessages';

import { Group } from './Group';
import { Note } from './Note';

export function AboutGroup({
  onOpen,
}: {
  onOpen: (screen: 'Privacy' | 'Licences') => void;
}): ReactElement {
  const { appName, disclaimer, screens } = useMessages('common');
  const words = useMessages('settings').about;
  return (
    <Group title={words.title}>
      <Note icon="info-outline" text={disclaimer} />
      <Note icon="lock-outline" text={words.privacy} />
      <Button label={screens.Privacy} onPress={() => onOpen('Privacy')} />
      <Note icon="code" text={words.licence} />
      <Button label={screens.Licences} onPress={() => onOpen('Licences')} />
      <Text variant="caption" isSoft>
        {appName} {Constants.expoConfig?.version}
      </Text>
    </Group>
  );
}
