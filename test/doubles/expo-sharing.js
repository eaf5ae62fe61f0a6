import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { isInForeground, native, onDevice } from '../support/device';

/** `shared` holds what the share sheet was given. */
export const system = onDevice('sharing', () => ({ shared: [] }));

export const shareAsync = native((uri, { mimeType } = {}) => {
  if (!isInForeground()) throw new Error('There is no screen to show the share sheet on.');
  const file = fileURLToPath(uri);
  system.shared.push({ file, mimeType, text: readFileSync(file, 'utf8') });
});
