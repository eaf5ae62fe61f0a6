import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { zoneUpdateMessages } from '@/i18n/messages/zoneUpdates';
import type { UpdateOutcome } from '@/runtime/zones/zoneUpdates';
import { useMessages } from '@/ui/hooks/useMessages';
import { useRuntime } from '@/ui/hooks/useRuntime';

import { Note, type NoteProps } from './Note';

interface Props {
  outcome: UpdateOutcome;
  /** Of the list in force, as it is shown. */
  date: string;
}

export function OutcomeNote(props: Props): ReactElement {
  const note = useWording(props);

  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(note.title);
  }, [note.title]);

  return <Note {...note} />;
}

function useWording({ outcome, date }: Props): NoteProps & { title: string } {
  const { zones } = useRuntime();
  const isWaiting = useSyncExternalStore(zones.subscribe, () => zones.isWaiting);
  const words = useMessages(zoneUpdateMessages);
  const failure = { icon: 'error-outline', text: words.kept } as const;

  switch (outcome.kind) {
    case 'updated':
      return {
        icon: 'check',
        title: words.updated(outcome.changes),
        text: isWaiting ? words.waiting : undefined,
      };
    case 'upToDate':
      return { icon: 'check', title: words.upToDate };
    case 'offline':
      return { icon: 'cloud-off', title: words.offline(date) };
    case 'refused':
      return { ...failure, title: words.refused(outcome.status) };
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
