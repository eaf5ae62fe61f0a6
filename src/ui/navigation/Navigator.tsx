import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { addressesFrom } from './addresses';
import { useDocumentLanguage } from '../hooks/useDocumentLanguage';
import { useMessages } from '../hooks/useMessages';
import { useSetting } from '../hooks/useSetting';
import { DriveScreen } from '../screens/drive/DriveScreen';
import { MapFocusScreen, TripMapScreen } from '../screens/mapFocus/MapFocusScreen';
import { PracticeScreen } from '../screens/practice/PracticeScreen';
import { LicencesScreen } from '../screens/settings/LicencesScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TopicScreen } from '../screens/settings/TopicScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import { fonts, useTheme } from '../theme';
import { parked, prefetchParked } from './parked';
import type { Routes } from './routes';
import { useDriveLinks } from './useDriveLinks';
import { IconButton } from '../components/IconButton';

const Stack = createNativeStackNavigator<Routes>();
const FULL_SCREEN = { headerShown: false };

export function Navigator(): ReactElement {
  useDocumentLanguage();
  const navigation = useNavigationContainerRef<Routes>();
  useDriveLinks(navigation);
  const [hasFinishedWelcome] = useSetting('hasFinishedWelcome');
  const home = hasFinishedWelcome ? 'Drive' : 'Welcome';
  const { appName, screens, back } = useMessages('common');
  const { isDark, tones, marks } = useTheme();
  const { ground, ink, line } = tones.plain;
  const colors = {
    primary: ink,
    background: ground,
    card: ground,
    text: ink,
    border: line,
    notification: marks.over,
  };

  return (
    <NavigationContainer
      ref={navigation}
      onReady={prefetchParked}
      theme={{ ...DefaultTheme, dark: isDark, colors }}
      linking={addressesFrom(home)}
      documentTitle={{
        formatter: (options, route) =>
          options && route?.name !== home ? `${options.title} · ${appName}` : appName,
      }}
    >
      <Stack.Navigator
        screenOptions={({ route }) => ({
          title: screens[route.name === 'SettingsTopic' ? 'Settings' : route.name],
          headerTitleStyle: { fontFamily: fonts.heavy, fontWeight: 'normal' },
          headerBackButtonDisplayMode: 'minimal',
          headerShadowVisible: false,
          // The library's arrow for browsers is small, and named in English only.
          headerLeft: Platform.select({
            web: () => (
              <IconButton icon="arrow-back" label={back} onPress={() => navigation.goBack()} />
            ),
          }),
        })}
      >
        {hasFinishedWelcome ? (
          <>
            <Stack.Screen name="Drive" component={DriveScreen} options={FULL_SCREEN} />
            <Stack.Screen name="Zones" component={parked.ZonesScreen} />
            <Stack.Screen name="Journey" component={parked.JourneyScreen} />
            <Stack.Screen name="JourneyPlace" component={parked.PlaceScreen} />
            <Stack.Screen name="JourneyMap" component={parked.JourneyMapScreen} />
            <Stack.Screen name="History" component={parked.HistoryScreen} />
            <Stack.Screen name="Ticket" component={parked.TicketScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="SettingsTopic" component={TopicScreen} />
            <Stack.Screen name="Licences" component={LicencesScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
          </>
        ) : (
          <Stack.Screen name="Welcome" component={WelcomeScreen} options={FULL_SCREEN} />
        )}
        <Stack.Screen name="Practice" component={PracticeScreen} options={FULL_SCREEN} />
        <Stack.Screen name="TripDetail" component={parked.TripDetailScreen} />
        <Stack.Screen name="MapFocus" component={MapFocusScreen} />
        <Stack.Screen name="TripMap" component={TripMapScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
