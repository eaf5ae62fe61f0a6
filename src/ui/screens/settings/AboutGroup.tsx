import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from '@/ui/components/Row';
import { Text } from '@/ui/components/Text';
import { useMessages } from '@/ui/hooks/useMessages';
import type { ScreenProps } from '@/ui/navigation/routes';

import { Note } from './Note';

export function AboutGroup(): ReactElement {
  const navigation = useNavigation<ScreenProps<'SettingsTopic'>['navigation']>();
  const { appName, disclaimer, screens } = useMessages('common');
  const words = useMessages('settings').about;
  return (
    <>
      <Note icon="info-outline" text={disclaimer} />
      <Note icon="lock-outline" text={words.privacy} />
      <Note icon="code" text={words.licence} />
      <View>
        <Row icon="policy" label={screens.Privacy} onPress={() => navigation.navigate('Privacy')} />
        <Row
          icon="description"
          label={screens.Licences}
          onPress={() => navigation.navigate('Licences')}
        />
      </View>
      <Text variant="caption" isSoft>
        {appName} {Constants.expoConfig?.version}
      </Text>
    </>
  );
}
