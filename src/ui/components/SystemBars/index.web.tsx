import { useEffect } from 'react';

import { useTheme } from '../../theme';

/** Has what the browser draws follow the theme: its bars, scroll bars and the page's margins. */
export function SystemBars(): null {
  const { isDark, tones } = useTheme();
  const { ground } = tones.plain;
  useEffect(() => {
    document.documentElement.style.colorScheme = isDark ? 'dark' : 'light';
    document.body.style.background = ground;
    for (const meta of document.querySelectorAll('meta[name="theme-color"]')) {
      meta.setAttribute('content', ground);
    }
  }, [isDark, ground]);
  return null;
}
