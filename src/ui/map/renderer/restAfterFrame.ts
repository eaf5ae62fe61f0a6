/** The map shares its thread with the figures, and takes a fifth of the time at most. */
const REST_PER_WORK = 4;
/** A hidden tab draws no frame at all, which is no reason for a long rest on its return. */
const MAX_REST_MS = 1500;

const nextFrame = (): Promise<number> => new Promise(requestAnimationFrame);

/** Waits until the next frame has been drawn, and then for longer the longer that took. */
export async function restAfterFrame(): Promise<void> {
  const startedAt = performance.now();
  await nextFrame();
  await nextFrame();
  const restMs = Math.min(REST_PER_WORK * (performance.now() - startedAt), MAX_REST_MS);
  await new Promise((resolve) => setTimeout(resolve, restMs));
}
