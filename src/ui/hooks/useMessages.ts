import { useStore } from 'zustand';

import type { Language, Messages } from '@/i18n/language';

import { useRuntime } from './useRuntime';

export function useLanguage(): Language {
  const { settings } = useRuntime();
  return useStore(settings.state, () => settings.uiLanguage);
}

/** A dictionary, or `formats`, in the interface's language. */
export function useMessages<T>(messages: Messages<T>): T {
  return messages[useLanguage()];
}
