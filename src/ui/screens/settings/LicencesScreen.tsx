import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';

import { commonMessages } from '@/i18n/messages/common';
import { licenceMessages } from '@/i18n/messages/licences';
import { Button } from '@/ui/components/Button';
import { Page } from '@/ui/components/Page';
import { Text } from '@/ui/components/Text';
import { useMessages } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';

import { Group } from './Group';
import { LIBRARIES_BY_LICENCE, MIT_LICENCE } from './licenceTexts';

export function LicencesScreen(): ReactElement {
  const { device } = useRuntime();
  const { appName } = useMessages(commonMessages);
  const { credits, libraries } = useMessages(licenceMessages);

  return (
    <Page>
      {credits.map(({ title, paragraphs, site }) => (
        <Group key={title} title={title}>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} selectable>
              {paragraph}
            </Text>
          ))}
          {site !== undefined && (
            <Button
              role="link"
              label={site}
              onPress={() => void Linking.openURL(`https://${site}`).catch(device.log)}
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
