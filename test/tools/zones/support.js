import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { SECTIONS, writeKml } from './agencyMap';
import { buildDataset, formatDataset } from '../../../tools/zones/dataset';
import { runZones } from '../../../tools/zones/program';
import { formatSource } from '../../../tools/zones/source';

const folders = [];
afterEach(() => folders.splice(0).forEach((folder) => rmSync(folder, { recursive: true })));

/** Zone data in a scratch folder, and the three commands pointed at it on 20 November 2026. */
export function createProject({
  sections = SECTIONS,
  corrections = [],
  dataDate = '2026-08-31',
} = {}) {
  const folder = mkdtempSync(path.join(tmpdir(), 'zones-'));
  folders.push(folder);
  const read = (file) => readFileSync(path.join(folder, file), 'utf8');
  const write = (file, content) => writeFileSync(path.join(folder, file), content);
  mkdirSync(path.join(folder, 'data'));
  mkdirSync(path.join(folder, 'assets'));
  write('data/corrections.json', JSON.stringify(corrections, null, 2));
  const source = { version: '2026.8.1', dataDate, credit: 'Made up.', sections };
  write('data/sections.json', formatSource(source));
  write('assets/zones.json', formatDataset(buildDataset(source), source.credit));

  async function run(...args) {
    const [out, errors] = [[], []];
    const status = await runZones([...args, '--project', '.'], {
      log: (text) => out.push(...text.split('\n')),
      error: (text) => errors.push(...text.split('\n')),
      folder,
      today: new Date(2026, 10, 20, 12),
    });
    /** Such as "limits Вакарел - Ихтиман", for each row about a section. */
    const rows = out.flatMap((line) => /^(\w+) {2,}(.+?) \(/.exec(line)?.slice(1).join(' ') ?? []);
    return { status, rows, errors, text: out.join('\n') };
  }

  const onMap =
    (command) =>
    (map, ...flags) => {
      write('map', Array.isArray(map) ? writeKml(map) : map);
      return run(command, 'map', ...flags);
    };

  return {
    folder,
    read,
    write,
    run,
    check: onMap('check'),
    import: onMap('import'),
    files: () => [read('data/sections.json'), read('assets/zones.json')],
    sections: () => JSON.parse(read('data/sections.json')).sections,
    dataset: () => JSON.parse(read('assets/zones.json')),
    zone: (id) => JSON.parse(read('assets/zones.json')).zones.find((zone) => zone.id === id),
  };
}
