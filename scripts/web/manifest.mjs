import { cpSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const ICON_SIZES = [192, 512];

/** Writes what a browser needs to install the app, from the same config as the phone builds. */
export function writeManifest(folder, { name, description, android }, catalogues) {
  const icons = ICON_SIZES.flatMap((size) => {
    const src = `icons/web-${size}.png`;
    cpSync(path.join('assets', src), path.join(folder, src));
    const icon = { src, sizes: `${size}x${size}`, type: 'image/png' };
    return [icon, { ...icon, purpose: 'maskable' }];
  });
  const localized = (textOf) =>
    Object.fromEntries(Object.entries(catalogues).map(([code, words]) => [code, textOf(words)]));
  const shortNames = localized(({ system }) => system.launcherName);
  const { backgroundColor } = android.adaptiveIcon;
  const manifest = {
    name,
    name_localized: localized(({ common }) => common.appName),
    short_name: shortNames.en,
    short_name_localized: shortNames,
    description,
    description_localized: localized(({ webApp }) => webApp.purpose),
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
