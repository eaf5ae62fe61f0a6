import type { ReactElement } from 'react';

import { dashboardMessages } from '@/i18n/messages/dashboard';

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
      label={useMessages(dashboardMessages).voiceAlerts}
      onPress={onToggle}
    />
  );
}
