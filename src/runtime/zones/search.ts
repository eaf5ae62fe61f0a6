import { isMotorway, type Zone } from '@/engine';
import { roadPlaces } from '@/i18n/messages/roads';

/** The list says „АМ“, where drivers write these. */
const MOTORWAY_WORDS = 'автомагистрала магистрала magistrala AM';

/** Lower-case words. A road's number is one word however it is typed: A1, а-1 or А 1. */
const wordsOf = (text: string): string[] =>
  text
    .toLowerCase()
    .replace(/а/g, 'a')
    .replace(/і/g, 'i')
    .replace(/[\s\u2010-\u2015\u2212\-„“”"'.,()/]+/g, ' ')
    .replace(/(^| )(a|i{1,3}) (?=\d)/g, '$1$2')
    .split(' ')
    .filter(Boolean);

/** What a zone is found by, in both scripts. */
export function keywordsOf({ nameBg, nameEn, road, roadNameBg, roadNameEn }: Zone): string[] {
  const roadNumber = road.replace(/\D/g, '');
  const kind = isMotorway(road) ? MOTORWAY_WORDS : '';
  const places = Object.values(roadPlaces).flatMap((names) => names.get(road) ?? []);
  return wordsOf(
    [roadNumber, road, roadNameBg, roadNameEn, kind, ...places, nameBg, nameEn].join(' '),
  );
}

/** Each word of the query must begin one of the keywords. An empty query matches everything. */
export function createMatcher(query: string): (keywords: readonly string[]) => boolean {
  const words = wordsOf(query);
  return (keywords) => words.every((word) => keywords.some((each) => each.startsWith(word)));
}
