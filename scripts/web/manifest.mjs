import { cpSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const ICON_SIZES = [192, 512];

/** Writes what a browser needs to install the app, from the same config as the phone builds. */
export function writeManifest(folder, { name, description, locales, android }) {
  const icons = ICON_SIZES.flatMap((size) => {
    const src = `icons/web-${size}.png`;
    cpSync(path.join('assets', src), path.join(folder, src));
    const icon = { src, sizes: `${size}x${size}`, type: 'image/png' };
    return [icon, { ...icon, purpose: 'maskable' }];
  });
  const shortNames = Object.fromEntries(
    Object.entries(locales).map(([language, words]) => [language, words.android.app_name]),
  );
  const { backgroundColor } = android.adaptiveIcon;
  const manifest = {
    name,
    short_name: shortNames.en,
    short_name_localized: shortNames,
    description,
    lang: 'en',
    start_url: './',
    scope: './',
    display: 'standalone',
    background_color: backgroundColor,
    theme_color: backgroundColor,
    icons,
  };
  writeFileSync(path.join(folder, 'manifest.json'), JSON.stringify(manifest));
}
