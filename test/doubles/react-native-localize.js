import { onDevice } from '../support/device';

/** For tests: the system's preferred languages, in order. */
export const system = onDevice('localize', () => ({ languageTags: ['en-GB'] }));

export function findBestLanguageTag(offered) {
  const languageTag = system.languageTags
    .flatMap((tag) => [tag, tag.split('-')[0]])
    .find((tag) => offered.includes(tag));
  return languageTag && { languageTag, isRTL: false };
}
