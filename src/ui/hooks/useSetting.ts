import { useStore } from 'zustand';

import type { SettingsValues } from '@/runtime/settings/schema';

import { useRuntime } from './useRuntime';

export function useSetting<Name extends keyof SettingsValues>(
  name: Name,
): [SettingsValues[Name], (value: SettingsValues[Name]) => void] {
  const { settings } = useRuntime();
  const value = useStore(settings.state, (values) => values[name]);
  return [value, (next) => void settings.update({ [name]: next })];
}
