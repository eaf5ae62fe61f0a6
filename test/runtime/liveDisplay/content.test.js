import { frameFor, VIEWS } from './views';

const contentOf = (name, language = 'en') => frameFor(VIEWS[name], { language }).content;
const wordsOf = ({ title, average, advice, distance, limitLabel, footnote }) =>
  [title, average, advice, distance?.long, limitLabel, footnote]
    .filter(Boolean)
    .join(' | ')
    .replaceAll('\u00A0', ' ');

test.each(
  Object.entries({
    waiting: 'Waiting for GPS',
    noZone: 'No zone nearby',
    zoneFarAhead: 'No zone nearby | Next in 23.5 km | A1 · Vakarel – Ihtiman',
    zoneAhead: 'Zone ahead | Starts in 1.8 km | A1 · Vakarel – Ihtiman',
    atZone: 'In a zone? | Checking the road | A1 · Vakarel – Ihtiman',
    outsideCoverage: 'Outside coverage: no zones detected',
    safe: 'Safe | Average 120 km/h | Max to end 141 km/h | 4.2 km left | Limit 130 | Vakarel – Ihtiman',
    safeToTheEnd:
      'Safe | Average 101 km/h | Keep to the limit | 4.2 km left | Limit 130 | Vakarel – Ihtiman',
    watch:
      'Watch | Average 150 km/h | Slow to 110 km/h | 4.2 km left | Limit 130 | Vakarel – Ihtiman',
    over: 'Over | Average 171 km/h | Keep to the limit | 4.2 km left | Limit 130 | Vakarel – Ihtiman',
    notMeasured: 'Not measured | Keep to the limit | 4.2 km left | Limit 130 | Vakarel – Ihtiman',
    stale: 'No GPS signal | If this lasts, open the app',
    endedUnder: 'Under | Average 130 km/h | Zone ended | Limit 130 | Vakarel – Ihtiman',
    endedOver: 'Over | Average 144 km/h | Zone ended | Limit 130 | Vakarel – Ihtiman',
    left: 'Not measured | You left the zone | Vakarel – Ihtiman',
    exitUnseen: 'Not measured | No signal at the exit | Vakarel – Ihtiman',
    sharedCamera:
      'Safe | Average 120 km/h | Max to end 141 km/h | 4.2 km left | Limit 130 | Last zone: 144 km/h, over',
  }),
)('%s reads "%s"', (name, words) => {
  expect(wordsOf(contentOf(name))).toBe(words);
});

test('the figures go out as numbers too', () => {
  expect(contentOf('watch')).toMatchObject({
    avgKmh: 150,
    maxToEndKmh: 110,
    lead: { kind: 'hold', kmh: 110 },
    remainingKm: 4.2,
    status: 'watch',
    limit: 130,
  });
});

test('a dangerous crawl is never offered as a speed to hold', () => {
  expect(contentOf('over').maxToEndKmh).toBeNull();
});

test.each(['notMeasured', 'stale'])('%s has no figures', (name) => {
  expect(contentOf(name)).toMatchObject({
    status: name,
    avgKmh: null,
    maxToEndKmh: null,
  });
});

test('Bulgarian has its own units and a decimal comma', () => {
  expect(wordsOf(contentOf('watch', 'bg'))).toBe(
    'Внимание | Средна 150 км/ч | Намалете до 110 км/ч | Още 4,2 км | Ограничение 130 | Вакарел – Ихтиман',
  );
});

test.each(Object.keys(VIEWS))('%s has no English in Bulgarian', (name) => {
  expect(wordsOf(contentOf(name, 'bg'))).not.toMatch(/[a-z]/);
});

test('a glance has the speed to drive, and exists only in and just before a zone', () => {
  const glances = Object.entries(VIEWS).flatMap(([name, view]) => {
    const { figure, caption } = frameFor(view).glance?.fresh ?? {};
    return figure ? [[name, `${figure} | ${caption}`.replaceAll('\u00A0', ' ')]] : [];
  });
  expect(Object.fromEntries(glances)).toEqual({
    zoneAhead: '1.8 km | Zone ahead',
    atZone: '– | In a zone?',
    safe: '120 | 4.2 km left',
    safeToTheEnd: '101 | 4.2 km left',
    watch: '↓110 | 4.2 km left',
    over: '≤130 | 4.2 km left',
    notMeasured: '≤130 | 4.2 km left',
    stale: '– | No GPS signal',
    sharedCamera: '120 | 4.2 km left',
  });
});
