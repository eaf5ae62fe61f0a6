import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { settingsMessages } from '@/i18n/messages/settings';
import { welcomeMessages } from '@/i18n/messages/welcome';
import type { Permission } from '@/runtime/permissions/port';
import { Button } from '@/ui/components/Button';
import { Text } from '@/ui/components/Text';
import { useMessages } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';

import { Group } from './Group';

/** The optional permissions that are not granted. Drive deals with the one that is required. */
export function PermissionsGroup(): ReactElement | null {
  const status = useStore(useRuntime().permissions.state);
  const { title } = useMessages(settingsMessages).permissions;
  // Neither system grants "always" before "while using".
  const lacksAlways = status?.hasAlways === false && status.problem === null;
  const lacksNotifications = status?.hasNotifications === false;

  if (!lacksAlways && !lacksNotifications) return null;
  return (
    <Group title={title}>
      {lacksAlways && <PermissionOffer permission="always" />}
      {lacksNotifications && <PermissionOffer permission="notifications" />}
    </Group>
  );
}

/** A system that was refused before shows no dialog, so the second tap leads to its settings. */
function PermissionOffer({ permission }: { permission: Permission }): ReactElement {
  const { permissions, device } = useRuntime();
  const { title, detail, allow } = useMessages(welcomeMessages).permissions[permission];
  const { openSettings } = useMessages(settingsMessages).permissions;
  const [wasAsked, setWasAsked] = useState(false);

  const ask = async (): Promise<void> => {
    await (wasAsked ? permissions.openSettings() : permissions.request(permission)).catch(
      device.log,
    );
    setWasAsked(true);
  };

  return (
    <>
      <View accessible>
        <Text variant="label">{title}</Text>
        <Text variant="caption" isSoft>
          {detail}
        </Text>
      </View>
      <Button label={wasAsked ? openSettings : allow} onPress={() => void ask()} />
    </>
  );
}
