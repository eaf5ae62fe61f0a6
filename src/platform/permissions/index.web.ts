import type { LocationProblem, PermissionsPort } from '@/runtime/permissions/port';

import { lastAnswer, noteAnswer } from './browserAnswer';

const PROBLEMS = { granted: null, prompt: 'notAsked', denied: 'denied' } as const;

/** Only the answer matters, so any position will do. The time runs from the driver's consent. */
const ANY_POSITION: PositionOptions = { maximumAge: Infinity, timeout: 1000 };

/** Null in a browser without the Permissions API, such as Safari before 16. */
async function query(): Promise<PermissionStatus | null> {
  try {
    return await navigator.permissions.query({ name: 'geolocation' });
  } catch {
    return null;
  }
}

async function findProblem(): Promise<LocationProblem | null> {
  if (!isSecureContext) return 'insecureOrigin';
  const status = await query();
  // Safari and Firefox go on saying "prompt" after a consent for this visit.
  const isAllowedForNow = status?.state === 'prompt' && lastAnswer() === 'granted';
  return isAllowedForNow ? null : PROBLEMS[status?.state ?? lastAnswer()];
}

export const permissions: PermissionsPort = {
  check: async () => ({ problem: await findProblem(), hasAlways: null, hasNotifications: null }),
  request: async (permission) => {
    if (permission !== 'whileUsing' || (await findProblem()) !== 'notAsked') return;
    noteAnswer(
      await new Promise((resolve) =>
        navigator.geolocation.getCurrentPosition(() => resolve(null), resolve, ANY_POSITION),
      ),
    );
  },
  onChange: (listener) => {
    void query().then((status) => status?.addEventListener('change', listener));
  },
  openSettings: null,
};
