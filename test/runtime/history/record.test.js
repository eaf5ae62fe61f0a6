import { DomUtils, parseDocument } from 'htmlparser2';

import { recordHtml } from '@/runtime/history/record/record';

import { zoneById } from '../../../dev/bundledZones';
import { madeUpTrip } from '../../../dev/madeUpTrip';
import { START_AT } from '../../../dev/simulator/journey';

const ZONE = { ...zoneById('i-2-struyno-shumen'), lengthM: 10_000 };

function pageOf(zone, language = 'en') {
  const record = madeUpTrip({ zone, speedKmh: () => 100 });
  const document = parseDocument(recordHtml(record, language, START_AT));
  return {
    text: DomUtils.textContent(document).replace(/\s+/g, ' '),
    tags: DomUtils.findAll(() => true, document.children).map(({ name }) => name),
  };
}

test.each([
  ['en', ['Struyno – Shumen', '10,000 m ÷ 360.0 s = 100.0 km/h', 'Exit10:06:00.0', 'Method']],
  ['bg', ['Струйно – Шумен', '10 000 м ÷ 360,0 с = 100,0 км/ч', 'Метод', '(UTC+3)']],
])('the record in %s has the figures, the graph and the method', (language, parts) => {
  const { text, tags } = pageOf(ZONE, language);
  for (const part of parts) expect(text).toContain(part);
  expect(tags).toContain('svg');
});

test('markup in a zone’s name, road or direction stays text', () => {
  const markup = '</h1><script>alert(1)</script><img src="x"> &amp; {{title}}';
  const { text, tags } = pageOf({
    ...ZONE,
    id: markup,
    nameEn: markup,
    road: markup,
    direction: markup,
  });
  expect(text.split(markup)).toHaveLength(5);
  expect(tags).toEqual(pageOf(ZONE).tags);
});
