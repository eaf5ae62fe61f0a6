import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { useStore } from 'zustand';

import { useFormat, useMessages } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';

import { Note, type NoteProps } from './Note';

/** What came of the last check, and whether another list is waiting for a pass to end. */
export function OutcomeNote(): ReactElement {
  const { zones } = useRuntime();
  const { waiting } = useMessages('zoneUpdates');
  const isWaiting = useSyncExternalStore(zones.subscribe, () => zones.isWaiting);
  const note = useWording(isWaiting);
  const title = note?.title;

  useEffect(() => {
    // iOS has no live regions.
    if (title && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <>
      {note && <Note {...note} />}
      {isWaiting && <Note icon="hourglass-top" text={waiting} />}
    </>
  );
}

function useWording(isWaiting: boolean): NoteProps | null {
  const { zones, zoneUpdates } = useRuntime();
  const { outcome } = useStore(zoneUpdates.state);
  const words = useMessages('zoneUpdates');
  const { day } = useFormat();
  const failure = { icon: 'error-outline', text: words.kept } as const;
  if (!outcome) return null;

  switch (outcome.kind) {
    case 'updated':
      return { icon: 'check', title: words.updated(outcome.changes) };
    case 'upToDate':
      return { icon: 'check', title: isWaiting ? words.alreadyDownloaded : words.upToDate };
    case 'reverted':
      return { icon: 'check', title: words.reverted };
    case 'offline':
      return { icon: 'cloud-off', title: words.offline(day(zones.current.dataDate)) };
    case 'refused':
      return { ...failure, title: words.refused(outcome.status) };
    case 'datedAhead':
    case 'datedBefore':
      return { ...failure, title: words[outcome.kind](day(outcome.dataDate)) };
    case 'invalid':
      return {
        ...failure,
        title: words.failures.invalid,
        text: `${words.kept} (${outcome.problems})`,
      };
    default:
      return { ...failure, title: words.failures[outcome.kind] };
  }
}
