import type { ReactElement } from 'react';

import { Text } from '@/ui/components/Text';
import { useMessages } from '@/ui/hooks/useMessages';

const LINKS = ['averagespeed://start', 'averagespeed://stop'];

export function LinksGroup(): ReactElement {
  const { detail } = useMessages('settings').links;
  return (
    <>
      <Text isSoft>{detail}</Text>
      {LINKS.map((link) => (
        <Text key={link} variant="label" selectable>
          {link}
        </Text>
      ))}
    </>
  );
}
