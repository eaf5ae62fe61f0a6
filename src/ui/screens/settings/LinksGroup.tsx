import type { ReactElement } from 'react';

import { Text } from '@/ui/components/Text';
import { useMessages } from '@/ui/hooks/useMessages';

import { Group } from './Group';

const LINKS = ['averagespeed://start', 'averagespeed://stop'];

export function LinksGroup(): ReactElement {
  const { title, detail } = useMessages('settings').links;
  return (
    <Group title={title}>
      <Text isSoft>{detail}</Text>
      {LINKS.map((link) => (
        <Text key={link} variant="label" selectable>
          {link}
        </Text>
      ))}
    </Group>
  );
}
