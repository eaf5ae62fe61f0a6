import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';

import { Button } from '@/ui/components/Button';
import { Page } from '@/ui/components/Page';
import { Text } from '@/ui/components/Text';
import { useMessages } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';

import { Group } from './Group';
import { LIBRARIES_BY_LICENCE, MIT_LICENCE } from './licenceTexts';

const OSM_COPYRIGHT = 'openstreetmap.org/copyright';

export function LicencesScreen(): ReactElement {
  const { device } = useRuntime();
  const { appName } = useMessages('common');
  const { credits, libraries } = useMessages('licences');

  return (
    <Page>
      {Object.entries(credits).map(([subject, { title, paragraphs }]) => (
        <Group key={subject} title={title}>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} selectable>
              {paragraph}
            </Text>
          ))}
          {subject === 'map' && (
            <Button
              role="link"
              label={OSM_COPYRIGHT}
              onPress={() => void Linking.openURL(`https://${OSM_COPYRIGHT}`).catch(device.log)}
            />
          )}
        </Group>
      ))}
      <Group title={libraries}>
        {Object.entries(LIBRARIES_BY_LICENCE).map(([licence, names]) => (
          <View key={licence}>
            <Text variant="label">{licence}</Text>
            <Text isSoft>{names.join(', ')}</Text>
          </View>
        ))}
      </Group>
      <Group title={appName}>
        {MIT_LICENCE.map((paragraph) => (
          <Text key={paragraph} variant="caption" selectable>
            {paragraph}
          </Text>
        ))}
      </Group>
    </Page>
  );
}
