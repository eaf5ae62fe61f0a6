import type { ReactElement } from 'react';

import { Page } from '@/ui/components/Page';
import { Row, RowGroup } from '@/ui/components/Row';
import type { ScreenProps, SettingsTopic } from '@/ui/navigation/routes';

import { PermissionsGroup } from './PermissionsGroup';
import { SyncBanner } from './SyncBanner';
import { useTopics } from './useTopics';

/** Driving, the app's look, its data, and the app itself. */
const GROUPS: SettingsTopic[][] = [
  ['vehicle', 'voice', 'badge', 'autoStop', 'links'],
  ['language', 'theme'],
  ['retention', 'zoneData', 'recorder'],
  ['webApp', 'about'],
];

/** Every setting with its present value. Each is changed on a page of its own. */
export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const topics = useTopics();
  const rowFor = (topic: SettingsTopic): ReactElement | null =>
    topics[topic] && (
      <Row
        key={topic}
        testID={`open-${topic}`}
        {...topics[topic]}
        onPress={() => navigation.navigate('SettingsTopic', { topic })}
      />
    );
  return (
    <>
      <SyncBanner />
      <Page>
        {GROUPS.map((group) => (
          <RowGroup key={group[0]}>{group.map(rowFor)}</RowGroup>
        ))}
        <PermissionsGroup />
      </Page>
    </>
  );
}
