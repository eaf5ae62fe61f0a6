// Expo writes each address from the host's root, or from a path that is fixed at build time. Here
// they become addresses from the app's own folder, so that one build can be put anywhere.
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { filesIn } from '../files.mjs';

const EXPO_TAG = /<script src="\/.+?<\/script>|<link rel="icon" href="\/.+?>/g;

const edit = (file, change) => writeFileSync(file, change(readFileSync(file, 'utf8')));

/** The page puts its template to work once it has found the folder. */
function moveIntoTemplate(html) {
  const tags = html.match(EXPO_TAG).join('').replaceAll('="/', '="');
  return html.replace(EXPO_TAG, '').replace('</template>', `${tags}</template>`);
}

export function fitAnyPath(folder) {
  const files = filesIn(folder);
  for (const script of files.filter((file) => /^_expo\/.+\.js$/.test(file))) {
    // A worker has no document, but knows its own address.
    const wayUp = path.posix.relative(path.posix.dirname(script), '.');
    const base = `self.document?.baseURI??new URL("${wayUp}/",self.location.href)`;
    edit(path.join(folder, script), (code) =>
      code.replace(/"\/([\w./@-]+)"/g, (literal, file) =>
        files.includes(file) ? `(new URL("${file}",${base}).href)` : literal,
      ),
    );
  }

  const page = path.join(folder, 'index.html');
  edit(page, moveIntoTemplate);
  // What GitHub Pages and its like answer to a screen's address.
  copyFileSync(page, path.join(folder, '404.html'));
}
