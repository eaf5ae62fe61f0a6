import type { ReactElement } from 'react';

import { commonMessages } from '@/i18n/messages/common';
import { welcomeMessages } from '@/i18n/messages/welcome';
import { Button } from '@/ui/components/Button';
import { Page, Section } from '@/ui/components/Page';
import { Text } from '@/ui/components/Text';
import { useMessages } from '@/ui/hooks/useMessages';
import { useSetting } from '@/ui/hooks/useSetting';

export function WelcomeScreen(): ReactElement {
  const { appName, disclaimer } = useMessages(commonMessages);
  const { next } = useMessages(welcomeMessages);
  const [, setFinished] = useSetting('hasFinishedWelcome');
  return (
    <Page>
      <Section title={appName}>
        <Text>{disclaimer}</Text>
        <Button
          testID="welcome-next"
          kind="primary"
          label={next}
          onPress={() => setFinished(true)}
        />
      </Section>
    </Page>
  );
}
