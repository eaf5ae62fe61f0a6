import { useEffect } from 'react';
import { Platform } from 'react-native';

import { useLanguage } from './useMessages';

/** A browser's screen reader picks its voice by the document's language. */
export function useDocumentLanguage(): void {
  const language = useLanguage();
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);
}
