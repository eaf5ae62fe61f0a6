const LOCK_NAME = 'database';
/** A page that is being reloaded lets go of its lock well within this. */
const HANDOVER_MS = 2000;

let isHeld = false;
let hasWaited = false;

/** A lock that is granted is held until the page closes. */
const request = (options: LockOptions): Promise<boolean> =>
  new Promise((resolve) => {
    navigator.locks
      .request(LOCK_NAME, options, (lock) => {
        resolve(lock !== null);
        return lock && new Promise(() => undefined);
      })
      .catch(() => resolve(false));
  });

/** Whether this tab is, or has now become, the only one that uses the database. */
export async function claimForThisTab(): Promise<boolean> {
  isHeld ||= await request({ ifAvailable: true });
  if (!isHeld && !hasWaited) {
    hasWaited = true;
    isHeld = await request({ signal: AbortSignal.timeout(HANDOVER_MS) });
  }
  return isHeld;
}
