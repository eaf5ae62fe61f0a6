import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { Permission } from '@/runtime/permissions/port';
import { Button } from '@/ui/components/Button';
import { Text } from '@/ui/components/Text';
import { useMessages } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';

import { Group } from './Group';
import { MUST_LEAD_TO_PROMPT } from '../welcome/PermissionStep';

/** The optional permissions that are not granted. Drive deals with the one that is required. */
export function PermissionsGroup(): ReactElement | null {
  const { permissions, device } = useRuntime();
  const status = useStore(permissions.state);
  const { battery } = useMessages('phone');
  const { title } = useMessages('settings').permissions;
  // Neither system grants "always" before "while using".
  const lacksAlways = status?.hasAlways === false && status.problem === null;
  const lacksNotifications = status?.hasNotifications === false;

  if (!lacksAlways && !lacksNotifications && !status?.isBatteryOptimised) return null;
  return (
    <Group title={title}>
      {lacksAlways && <PermissionOffer permission="always" />}
      {lacksNotifications && <PermissionOffer permission="notifications" />}
      {status.isBatteryOptimised && (
        <Offer {...battery} onPress={() => void permissions.request('battery').catch(device.log)} />
      )}
    </Group>
  );
}

/** A system that was refused before shows no dialog, so the second tap leads to its settings. */
function PermissionOffer({ permission }: { permission: Permission }): ReactElement {
  const { permissions, device } = useRuntime();
  const words = useMessages('welcome');
  const { title, detail, allow } = words.permissions[permission];
  const { openSettings } = useMessages('settings').permissions;
  const [wasAsked, setWasAsked] = useState(false);

  const ask = async (): Promise<void> => {
    await (wasAsked ? permissions.openSettings() : permissions.request(permission)).catch(
      device.log,
    );
    setWasAsked(true);
  };

  const first = MUST_LEAD_TO_PROMPT ? words.next : allow;
  const action = wasAsked ? openSettings : first;
  return <Offer title={title} detail={detail} action={action} onPress={() => void ask()} />;
}

interface OfferProps {
  title: string;
  detail: string;
  action: string;
  onPress: () => void;
}

function Offer({ title, detail, action, onPress }: OfferProps): ReactElement {
  return (
    <>
      <View accessible>
        <Text variant="label">{title}</Text>
        <Text variant="caption" isSoft>
          {detail}
        </Text>
      </View>
      <Button label={action} onPress={onPress} />
    </>
  );
}
