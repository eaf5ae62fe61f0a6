import { catalogues, LANGUAGES } from '@/i18n/language';
import { phraseFor } from '@/i18n/phrases';
import { tripFormats } from '@/i18n/tripFormat';

/** Stands for whatever a text takes, and can be found in it again. */
const VALUES = [7705, 7706, 7707, 7708];
/** Not a road's number, since each language gives its own drivers' roads as examples. */
const FIGURE = /(?<![\p{L}\d])\d+/gu;
const CHANGES = { added: 7705, changed: 7706, removed: 7707 };

/** Every text under its path, with its values filled in. */
function textsIn(part, path = '') {
  if (path === 'journey.searchWords') return {};
  if (typeof part === 'string') return { [path]: part };
  if (typeof part === 'function') {
    return { [path]: path === 'zoneUpdates.updated' ? part(CHANGES) : part(...VALUES) };
  }
  const inner = Object.entries(part).map(([key, value]) =>
    textsIn(value, path ? `${path}.${key}` : key),
  );
  return Object.assign({}, ...inner);
}

const textsWith = (pattern, part) => Object.values(textsIn(part)).filter((t) => pattern.test(t));
const plain = (text) => text.replace(/\s/g, ' ');

describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s', (language) => {
  const [english, texts] = [textsIn(catalogues.en), textsIn(catalogues[language])];

  test('has every paragraph, value and figure of the English', () => {
    const figuresIn = (all) =>
      Object.fromEntries(Object.keys(all).map((path) => [path, all[path].match(FIGURE)?.sort()]));
    expect(figuresIn(texts)).toStrictEqual(figuresIn(english));
  });

  test('leaves no sentence in English', () => {
    const same = Object.keys(texts).filter((path) => texts[path] === english[path]);
    expect(same.filter((path) => /\p{L} \p{L}/u.test(texts[path]))).toEqual([]);
  });

  test('says the speed to hold within three words, and as the last number', () => {
    const entry = { kind: 'entry', limitKmh: 140, lengthM: 4300 };
    const phrase = phraseFor([entry, { kind: 'watch', holdKmh: 125 }], language);
    expect(phrase).toMatch(/^(\S+ ){0,2}125\b/);
    expect(phrase.match(/\d+/g)).toEqual(['125', '140', '4', '125']);
  });
});

test('Romanian counts as Unicode’s plural rules do, which Hermes lacks', () => {
  const rules = new Intl.PluralRules('ro');
  const nouns = { one: 'tronson', few: 'tronsoane', other: 'de tronsoane' };
  for (let count = 0; count <= 1200; count++) {
    expect(catalogues.ro.zones.count(count)).toBe(`${count} ${nouns[rules.select(count)]}`);
  }
});

test.each([
  ['ro', 1, 'pe un kilometru.'],
  ['ro', 19, 'pe 19 kilometri.'],
  ['ro', 20, 'pe 20 de kilometri.'],
  ['de', 1, 'für einen Kilometer.'],
  ['de', 21, 'für 21 Kilometer.'],
  ['tr', 21, ' 21 kilometre.'],
])('in %s the entry to a zone of %i km ends in "%s"', (language, km, ending) => {
  const phrase = phraseFor([{ kind: 'entry', limitKmh: 90, lengthM: km * 1000 }], language);
  expect(phrase.slice(-ending.length)).toBe(ending);
});

test('Romanian has commas under its letters, and Turkish cedillas', () => {
  expect(textsWith(/[şţ]/i, catalogues.ro)).toEqual([]);
  expect(textsWith(/[șț]/i, catalogues.tr)).toEqual([]);
});

test('Turkish joins no ending to a value', () => {
  expect(textsWith(/770\d['’\p{L}]/u, catalogues.tr)).toEqual([]);
});

test.each(['de', 'tr'])('no phrase in %s has a number that reads as an ordinal', (language) => {
  expect(textsWith(/\d\./, catalogues[language].voice)).toEqual([]);
});

test.each([
  ['en', '19,174 m ÷ 493.2 s = 139.9 km/h', '8 min 13.2 s', '€25.56', '1 August 2026, 00:05:09'],
  ['ro', '19.174 m ÷ 493,2 s = 139,9 km/h', '8 min 13,2 s', '25,56 EUR', '1 august 2026, 00:05:09'],
  ['tr', '19.174 m ÷ 493,2 sn = 139,9 km/h', '8 dk 13,2 sn', '€25,56', '1 Ağustos 2026, 00:05:09'],
  ['de', '19.174 m ÷ 493,2 s = 139,9 km/h', '8 min 13,2 s', '25,56 €', '1. August 2026, 00:05:09'],
])('%s writes figures in its own way', (language, ...expected) => {
  const format = tripFormats[language];
  const written = [
    format.sum({ lengthM: 19_174, durationS: 493.24, avgKmh: 139.94, decimals: 1 }),
    format.duration(493.24, 1),
    format.euro(25.56),
    format.moment(Date.parse('2026-07-31T21:05:09Z')),
  ];
  expect(written.map(plain)).toEqual(expected);
});
