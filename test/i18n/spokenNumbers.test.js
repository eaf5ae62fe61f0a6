import { catalogues } from '@/i18n/language';

test.each([
  [1, 'един километър'],
  [2, 'два километра'],
  [3, '3 километра'],
  [11, '11 километра'],
  [12, '12 километра'],
  [20, '20 километра'],
  [21, '20 и един километра'],
  [32, '30 и два километра'],
])('Bulgarian speaks %i km in the masculine', (km, words) => {
  expect(catalogues.bg.voice.toGo(km)).toBe(`Още ${words} от отсечката.`);
});
