import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';

/** Rises, and so renders again, each time that the app comes back on screen. */
export function useReturnCount(): number {
  const [count, countReturn] = useReducer((previous: number) => previous + 1, 0);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') countReturn();
    });
    return () => subscription.remove();
  }, []);
  return count;
}
