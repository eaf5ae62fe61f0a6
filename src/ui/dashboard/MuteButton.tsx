import type { ReactElement } from 'react';

import { dashboardMessages } from '@/i18n/messages/dashboard';

import { Button } from '../components/Button';
import { useMessages } from '../hooks/useMessages';
import { useSetting } from '../hooks/useSetting';

export function MuteButton(): ReactElement {
  const [voiceOn, setVoiceOn] = useSetting('voiceOn');
  const { mute, unmute } = useMessages(dashboardMessages);
  return (
    <Button
      isIconOnly
      kind={voiceOn ? 'secondary' : 'primary'}
      icon={voiceOn ? 'volume-up' : 'volume-off'}
      label={voiceOn ? mute : unmute}
      onPress={() => setVoiceOn(!voiceOn)}
    />
  );
}
