import { AppState } from 'react-native';

let hasBeenOnScreen = false;
let releaseHeld: (() => void) | undefined;

/** Lets the task that `holdTask` is holding end. */
export function releaseTask(): void {
  releaseHeld?.();
}

/**
 * When Android launches the app with no screen, expo-task-manager looks again 2 s after each task
 * ends, and destroys the JavaScript runtime unless a task is running at that instant. So there each
 * task must last until the next begins. A runtime that has had a screen is left alone.
 */
export function holdTask(): Promise<void> {
  releaseTask();
  hasBeenOnScreen ||= AppState.currentState === 'active';
  return hasBeenOnScreen ? Promise.resolve() : new Promise((resolve) => (releaseHeld = resolve));
}
