import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { dashboardMessages } from '@/i18n/messages/dashboard';

import { Button } from '../components/Button';
import { useMessages } from '../hooks/useMessages';
import { useSetting } from '../hooks/useSetting';
import { space } from '../theme';

/** Stands in the corner of the map that is nearest the thumb. */
export const MuteButton = memo(function MuteButton(): ReactElement {
  const [voiceOn, setVoiceOn] = useSetting('voiceOn');
  const { voiceAlerts } = useMessages(dashboardMessages);
  return (
    <Button
      isIconOnly
      role="switch"
      aria-checked={voiceOn}
      kind={voiceOn ? 'secondary' : 'primary'}
      icon={voiceOn ? 'volume-up' : 'volume-off'}
      label={voiceAlerts}
      onPress={() => setVoiceOn(!voiceOn)}
      style={styles.corner}
    />
  );
});

const styles = StyleSheet.create({
  corner: { alignSelf: 'flex-end', marginVertical: space.s, marginRight: space.m },
});
