import { readFileSync } from 'node:fs';

import { catalogues } from '@/i18n/language';

test('the policy in the app is docs/privacy.md, word for word, up to its table of permissions', () => {
  const [policy] = readFileSync(`${__dirname}/../../docs/privacy.md`, 'utf8').split(
    '## Permissions',
  );
  const [, ...paragraphs] = policy
    .trim()
    .split('\n\n')
    .map((each) => each.replaceAll('\n', ' '));

  const { summary, sections } = catalogues.en.privacy;
  expect(paragraphs).toEqual([
    summary,
    ...sections.flatMap((each) => [`## ${each.title}`, ...each.paragraphs]),
  ]);
});
