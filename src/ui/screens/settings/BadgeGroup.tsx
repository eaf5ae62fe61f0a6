import type { ReactElement } from 'react';

import { Button } from '@/ui/components/Button';
import { RadioList } from '@/ui/components/RadioList';
import { Text } from '@/ui/components/Text';
import { useBadge } from '@/ui/hooks/useBadge';
import { useMessages } from '@/ui/hooks/useMessages';

import { Note } from './Note';

export function BadgeGroup(): ReactElement | null {
  const badge = useBadge();
  const words = useMessages('phone').badge;
  if (!badge) return null;

  const { isOn, isAllowed, setIsOn } = badge;
  return (
    <>
      <RadioList
        label={words.title}
        options={[
          { value: true, label: words.on },
          { value: false, label: words.off },
        ]}
        value={isOn === true}
        onChange={setIsOn}
      />
      <Text variant="caption" isSoft>
        {words.detail}
      </Text>
      {isOn && !isAllowed && (
        <>
          <Note icon="error-outline" text={words.needsOverlay} />
          <Button label={words.action} onPress={() => setIsOn(true)} />
        </>
      )}
    </>
  );
}
