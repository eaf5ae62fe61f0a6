import { useStore } from 'zustand';

import { formats, type Format } from '@/i18n/format';
import { catalogues, type Catalogue, type Language } from '@/i18n/language';
import { tripFormats, type TripFormat } from '@/i18n/tripFormat';

import { useRuntime } from './useRuntime';

export function useLanguage(): Language {
  const { settings } = useRuntime();
  return useStore(settings.state, () => settings.uiLanguage);
}

/** A part of the catalogue, in the interface's language. */
export const useMessages = <Part extends keyof Catalogue>(part: Part): Catalogue[Part] =>
  catalogues[useLanguage()][part];

export const useFormat = (): Format => formats[useLanguage()];

export const useTripFormat = (): TripFormat => tripFormats[useLanguage()];
