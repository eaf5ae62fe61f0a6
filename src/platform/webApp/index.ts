import type { WebAppPort } from '@/runtime/webApp/port';

export const webApp: WebAppPort | undefined = undefined;
