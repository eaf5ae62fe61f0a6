import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AppState, Linking, Platform, RootTagContext, type RootTag } from 'react-native';

import { MINUTE_MS, type Timestamp } from '@/engine';

import type { Routes } from './routes';
import { useRuntime } from '../hooks/useRuntime';

const LINK = /^averagespeed:\/*(start|stop)\/?(?:[?#]|$)/;
/** Time to unlock the phone. A link that has waited longer would come as a surprise. */
const MAX_WAIT_MS = 2 * MINUTE_MS;

/** The system goes on reporting the link that opened a window for as long as that window lives. */
const windowsRead = new Set<RootTag>();
/** iOS may drop a background app's window, and reports the first window's link to each later one. */
const wasRead = (rootTag: RootTag): boolean =>
  Platform.OS === 'ios' ? windowsRead.size > 0 : windowsRead.has(rootTag);

/** Obeys averagespeed://start and averagespeed://stop, but only with Drive on screen. */
export function useDriveLinks(navigation: NavigationContainerRef<Routes>): void {
  const { device, drive, settings } = useRuntime();
  const rootTag = useContext(RootTagContext);

  useEffect(() => {
    let waiting: { command: string; at: Timestamp } | null = null;

    const obey = (): void => {
      if (!waiting || AppState.currentState !== 'active') return;
      const { command, at } = waiting;
      waiting = null;
      if (device.now() - at > MAX_WAIT_MS) return;
      navigation.dispatch(StackActions.popTo('Drive'));
      void (command === 'start' ? drive.start() : drive.stop());
    };
    const receive = (url: string | null | undefined): void => {
      const command = url?.toLowerCase().match(LINK)?.[1];
      if (!command || !settings.values.hasFinishedWelcome) return;
      waiting = { command, at: device.now() };
      obey();
    };

    if (!wasRead(rootTag)) Linking.getInitialURL().then(receive).catch(device.log);
    windowsRead.add(rootTag);
    const links = Linking.addEventListener('url', ({ url }) => receive(url));
    const appStates = AppState.addEventListener('change', obey);
    return () => {
      links.remove();
      appStates.remove();
    };
  }, [device, drive, navigation, rootTag, settings]);
}
