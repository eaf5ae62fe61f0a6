import MaterialIcons from '@expo/vector-icons/MaterialIcons';

import { fonts } from './theme';

/** The same fonts as on a phone, which scripts/web/fonts.mjs cuts down to what the app can show. */
export const FONT_FILES = {
  ...Object.fromEntries(Object.values(fonts).map((family) => [family, `vendor/${family}.woff2`])),
  [MaterialIcons.getFontFamily()]: 'vendor/MaterialIcons.woff2',
};
