import { Platform } from 'react-native';

import { native, onDevice } from '../support/device';

/** `printed` holds what the print dialog was given. The driver always closes it without printing. */
export const system = onDevice('print', () => ({ printed: [] }));

export const printAsync = native(({ html }) => {
  system.printed.push(html);
  if (Platform.OS !== 'ios') return;
  throw Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' });
});
