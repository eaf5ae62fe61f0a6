import { readFileSync } from 'node:fs';

import Color from 'color';

import { isDarkField, roadSign, staleOpacity, themes } from '@/look/colors';

const contrast = (ink, ground) => Color(ink).contrast(Color(ground));

describe.each(Object.entries(themes))('the %s theme', (_, theme) => {
  test.each(Object.entries(theme.tones))(
    'is legible on a %s field',
    (tone, { ground, ink, softInk }) => {
      expect(contrast(ink, ground)).toBeGreaterThanOrEqual(7);
      expect(contrast(softInk, ground)).toBeGreaterThanOrEqual(4.5);
      const statusBar = isDarkField(theme, tone) ? 'white' : 'black';
      expect(contrast(statusBar, ground)).toBeGreaterThanOrEqual(7);
    },
  );

  test.each(Object.entries(theme.marks))('has a legible %s mark', (_name, mark) => {
    expect(contrast(mark, theme.tones.plain.ground)).toBeGreaterThanOrEqual(4.5);
  });

  test('keeps a faded figure legible', () => {
    const { ground, ink } = theme.tones.neutral;
    expect(contrast(Color(ground).mix(Color(ink), staleOpacity), ground)).toBeGreaterThanOrEqual(
      4.5,
    );
  });

  test('has the ground that the web page shows while it loads', () => {
    const page = readFileSync(require.resolve('../../public/index.html'), 'utf8');
    expect(page).toContain(`background: ${theme.tones.plain.ground.toLowerCase()}`);
  });
});

test('the limit sign is legible', () => {
  expect(contrast(roadSign.ink, roadSign.ground)).toBeGreaterThanOrEqual(7);
});
