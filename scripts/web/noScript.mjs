import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import Mustache from 'mustache';

const NOTICE = '{{#.}}<p lang="{{language}}">{{webApp.needsJavaScript}}</p>{{/.}}';

/** Without JavaScript the page cannot choose a language, so it speaks them all. */
export function writeNoScript(folder, catalogues) {
  const page = path.join(folder, 'index.html');
  const lines = Object.entries(catalogues).map(([language, words]) => ({ ...words, language }));
  const notice = Mustache.render(NOTICE, lines);
  writeFileSync(page, readFileSync(page, 'utf8').replace('</noscript>', `${notice}</noscript>`));
}
