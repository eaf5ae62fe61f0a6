import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { catalogues } from '@/i18n/language';
import { isOld, OLD_AFTER_DAYS } from '@/runtime/zones/age';
import { VEHICLE_ICONS } from '@/ui/components/Icon';
import type { RowContent } from '@/ui/components/Row';
import { useBadge } from '@/ui/hooks/useBadge';
import { useFormat, useLanguage } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';
import { useWebAppState } from '@/ui/hooks/useWebAppState';
import { useZones } from '@/ui/hooks/useZones';
import type { SettingsTopic } from '@/ui/navigation/routes';

/** Each topic's name and present value, or null for one that this platform does not have. */
export function useTopics(): Record<SettingsTopic, RowContent | null> {
  const runtime = useRuntime();
  const values = useStore(runtime.settings.state);
  const { vehicleClass, voiceOn, autoStopHours, retentionMonths } = values;
  const badge = useBadge();
  const webApp = useWebAppState();
  const { zones, dataDate } = useZones();
  const { day } = useFormat();
  const words = catalogues[useLanguage()];
  const { common, retention, recorder, zoneUpdates } = words;
  const { voice, autoStop, links, language, theme, about } = words.settings;

  return {
    vehicle: {
      icon: VEHICLE_ICONS[vehicleClass],
      label: words.vehicles.title,
      detail: common.vehicles[vehicleClass],
    },
    voice: {
      icon: voiceOn ? 'volume-up' : 'volume-off',
      label: voice.title,
      detail: voiceOn ? `${voice.on} · ${voice.amounts[values.voiceAmount].label}` : voice.off,
    },
    badge: badge && {
      icon: 'picture-in-picture-alt',
      label: words.phone.badge.title,
      detail: words.phone.badge[badge.isOn ? 'on' : 'off'],
    },
    autoStop: {
      icon: 'timer',
      label: autoStop.title,
      detail: autoStopHours === null ? autoStop.never : autoStop.option(autoStopHours),
    },
    links: Platform.OS === 'web' ? null : { icon: 'bluetooth', label: links.title },
    language: { icon: 'language', label: language.title, detail: words.language.name },
    theme: { icon: 'contrast', label: theme.title, detail: theme[values.theme] },
    retention: {
      icon: 'history',
      label: retention.title,
      detail: retentionMonths === 0 ? retention.off : retention.option(retentionMonths),
    },
    zoneData: {
      icon: 'signpost',
      label: zoneUpdates.title,
      detail: isOld(dataDate, runtime.device.now())
        ? zoneUpdates.old(OLD_AFTER_DAYS)
        : `${words.zones.count(zones.length)} · ${day(dataDate)}`,
    },
    recorder: {
      icon: 'timeline',
      label: recorder.title,
      detail: values.recorder === 'off' ? undefined : recorder.mark[values.recorder],
    },
    webApp: webApp && {
      icon: 'install-mobile',
      label: words.webApp.title,
      detail: words.webApp.offlineCopy[webApp.offlineCopy],
    },
    about: { icon: 'info-outline', label: about.title },
  };
}
