import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Page, Section } from '@/ui/components/Page';
import { VehiclePicker } from '@/ui/components/VehiclePicker';
import { useMessages } from '@/ui/hooks/useMessages';
import type { ScreenProps } from '@/ui/navigation/routes';

import { AboutGroup } from './AboutGroup';
import { AutoStopGroup } from './AutoStopGroup';
import { BadgeGroup } from './BadgeGroup';
import { LanguageGroup } from './LanguageGroup';
import { LinksGroup } from './LinksGroup';
import { PermissionsGroup } from './PermissionsGroup';
import { RecorderGroup } from './RecorderGroup';
import { RetentionGroup } from './RetentionGroup';
import { SyncBanner } from './SyncBanner';
import { ThemeGroup } from './ThemeGroup';
import { VoiceGroup } from './VoiceGroup';
import { WebAppGroup } from './WebAppGroup';
import { ZoneDataGroup } from './ZoneDataGroup';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  return (
    <>
      <SyncBanner />
      <Page>
        <Section title={useMessages('vehicles').title}>
          <VehiclePicker />
        </Section>
        <LanguageGroup />
        <VoiceGroup />
        <BadgeGroup />
        <ThemeGroup />
        <RetentionGroup />
        <AutoStopGroup />
        <PermissionsGroup />
        {Platform.OS !== 'web' && <LinksGroup />}
        <WebAppGroup />
        <ZoneDataGroup />
        <RecorderGroup />
        <AboutGroup onOpen={(screen) => navigation.navigate(screen)} />
      </Page>
    </>
  );
}
