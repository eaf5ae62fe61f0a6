/** What the browser answered when last asked for a position, which not all will tell again. */
let answer: PermissionState = 'prompt';

export const lastAnswer = (): PermissionState => answer;

/** Any error but a refusal came after the driver's consent. */
export function noteAnswer(error: GeolocationPositionError | null): void {
  answer = error && error.code === error.PERMISSION_DENIED ? 'denied' : 'granted';
}
