import { useEffect } from 'react';
import { Platform } from 'react-native';

import { useLanguage } from './useMessages';
import { useRuntime } from './useRuntime';

/**
 * A browser's screen reader picks its voice by the document's language. And unlike a phone's, a
 * browser's own language can change while the app is on screen.
 */
export function useDocumentLanguage(): void {
  const { settings } = useRuntime();
  const language = useLanguage();
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    document.documentElement.lang = language;
    const follow = (): void => settings.readSystemLanguage();
    addEventListener('languagechange', follow);
    return () => removeEventListener('languagechange', follow);
  }, [language, settings]);
}
