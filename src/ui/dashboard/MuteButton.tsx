import type { ReactElement } from 'react';

import { Button } from '../components/Button';
import { useMessages } from '../hooks/useMessages';

interface Props {
  isMuted: boolean;
  onToggle: () => void;
}

export function MuteButton({ isMuted, onToggle }: Props): ReactElement {
  return (
    <Button
      isIconOnly
      role="switch"
      aria-checked={!isMuted}
      kind={isMuted ? 'primary' : 'secondary'}
      icon={isMuted ? 'volume-off' : 'volume-up'}
      label={useMessages('dashboard').voiceAlerts}
      onPress={onToggle}
    />
  );
}
