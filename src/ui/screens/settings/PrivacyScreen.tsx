import type { ReactElement } from 'react';

import { Page, Section } from '@/ui/components/Page';
import { Text } from '@/ui/components/Text';
import { useMessages } from '@/ui/hooks/useMessages';

import { Group } from './Group';

export function PrivacyScreen(): ReactElement {
  const { summary, sections } = useMessages('privacy');
  return (
    <Page tabIndex={0}>
      <Section>
        <Text variant="label">{summary}</Text>
      </Section>
      {sections.map(({ title, paragraphs }) => (
        <Group key={title} title={title}>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} selectable>
              {paragraph}
            </Text>
          ))}
        </Group>
      ))}
    </Page>
  );
}
