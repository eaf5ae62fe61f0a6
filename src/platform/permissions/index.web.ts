import type { PermissionsPort } from '@/runtime/permissions/port';

const PROBLEMS = { granted: null, prompt: 'notAsked', denied: 'denied' } as const;

export const permissions: PermissionsPort = {
  check: async () => {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return { problem: PROBLEMS[state], hasAlways: null, hasNotifications: null };
  },
  request: () =>
    new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        () => resolve(),
        () => resolve(),
      ),
    ),
  openSettings: null,
};
