import type { ComponentType, ReactElement } from 'react';

import { Page, Section } from '@/ui/components/Page';
import { Text } from '@/ui/components/Text';
import { VehiclePicker } from '@/ui/components/VehiclePicker';
import type { ScreenProps, SettingsTopic } from '@/ui/navigation/routes';

import { AboutGroup } from './AboutGroup';
import { AutoStopGroup } from './AutoStopGroup';
import { BadgeGroup } from './BadgeGroup';
import { LanguageGroup } from './LanguageGroup';
import { LinksGroup } from './LinksGroup';
import { RecorderGroup } from './RecorderGroup';
import { RetentionGroup } from './RetentionGroup';
import { SyncBanner } from './SyncBanner';
import { ThemeGroup } from './ThemeGroup';
import { useTopics } from './useTopics';
import { VoiceGroup } from './VoiceGroup';
import { WebAppGroup } from './WebAppGroup';
import { ZoneDataGroup } from './ZoneDataGroup';

const CONTROLS: Record<SettingsTopic, ComponentType> = {
  vehicle: VehiclePicker,
  voice: VoiceGroup,
  badge: BadgeGroup,
  autoStop: AutoStopGroup,
  links: LinksGroup,
  language: LanguageGroup,
  theme: ThemeGroup,
  retention: RetentionGroup,
  zoneData: ZoneDataGroup,
  recorder: RecorderGroup,
  webApp: WebAppGroup,
  about: AboutGroup,
};

/** The page behind one row of Settings. Its title may need two lines, which the bar has not. */
export function TopicScreen({ route }: ScreenProps<'SettingsTopic'>): ReactElement {
  const { topic } = route.params;
  const Controls = CONTROLS[topic];
  const title = useTopics()[topic]?.label;

  return (
    <>
      <SyncBanner />
      <Page tabIndex={0}>
        <Section>
          <Text variant="title" role="heading">
            {title}
          </Text>
          <Controls />
        </Section>
      </Page>
    </>
  );
}
