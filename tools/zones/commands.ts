import { buildDataset } from './dataset';
import { download, readBytes, readJson } from './input';
import {
  DATASET_FILE,
  readCorrections,
  readZoneData,
  SOURCE_FILE,
  writeDataset,
  writeZoneData,
} from './project';
import { isDueForRenewal, massRemoval, reissued } from './release';
import { correctionRow, counted, row } from './report';
import { isMeasured, type SectionSource } from './source';
import { crossCheck, surveySchema } from './survey';
import { testDrive } from './testDrive';
import { planUpdate, type Update } from './update/update';
import { within } from '../../cli/inputError';

export const EXIT = { ok: 0, differs: 1, unusable: 2 } as const;
export type ExitStatus = (typeof EXIT)[keyof typeof EXIT];

export interface Caller extends Record<'log' | 'error', (line: string) => void> {
  /** Relative paths start here. */
  folder: string;
  today: Date;
}

export interface Options {
  project: string;
  /** The map is downloaded from `url` if there is no file. */
  file: string | undefined;
  url: string;
  /** In seconds. */
  timeout: number;
  cameras?: string;
  verbose?: boolean;
  allowRemovals?: boolean;
  renew?: boolean;
}

const isConfirmed = ({ changes, blocked }: Update): boolean =>
  changes.length + blocked.length === 0;

function verdictOf(update: Update, { dataDate, version }: SectionSource): string {
  const list = `the list of ${dataDate}, version ${version}`;
  if (isConfirmed(update)) return `No difference from ${list}.`;
  const changed = counted(new Set(update.changes.map(({ title }) => title)).size, 'section');
  const blocked = update.blocked.length;
  return `The map differs in ${changed} from ${list}${blocked ? `, with ${blocked} blocked` : ''}.`;
}

async function compareAndReport(
  { project, file, url, timeout, cameras, verbose }: Options,
  caller: Caller,
): Promise<{ source: SectionSource; update: Update }> {
  const { source } = await readZoneData(project);
  const corrections = await readCorrections(project);
  const survey = cameras === undefined ? [] : await readJson(cameras, surveySchema);
  const bytes = await (file === undefined ? download(url, timeout) : readBytes(file));
  const update = within(file ?? url, () => planUpdate(bytes, source, corrections));

  const { sectionsRead, sections, changes, blocked, appliedCorrections: applied } = update;
  const warnings = [...update.warnings, ...crossCheck(sections.filter(isMeasured), survey)];
  const lines = [
    `Read ${counted(sectionsRead, 'section')} and applied ${counted(applied.size, 'correction')}.`,
    ...(verbose ? corrections.map((each) => correctionRow(each, applied.has(each))) : []),
    ...changes.map(({ kind, title, detail }) => row(kind, `${title}: ${detail}`)),
    ...blocked.map((text) => row('blocked', text)),
    ...warnings.map((text) => row('warning', text)),
    verdictOf(update, source),
  ];
  caller.log(lines.join('\n'));
  return { source, update };
}

export async function check(options: Options, caller: Caller): Promise<ExitStatus> {
  const { update } = await compareAndReport(options, caller);
  return isConfirmed(update) ? EXIT.ok : EXIT.differs;
}

export async function importMap(options: Options, caller: Caller): Promise<ExitStatus> {
  const { project, allowRemovals, renew } = options;
  const { source: current, update } = await compareAndReport(options, caller);
  const { sections, changes, blocked } = update;
  if (isConfirmed(update) && !(renew && isDueForRenewal(current, caller.today))) {
    caller.log('Nothing was written.');
    return EXIT.ok;
  }

  const source = reissued({ ...current, sections }, caller.today);
  const dataset = buildDataset(source);
  const zones = dataset.zones.filter(({ active }) => active);
  const refusals =
    changes.length === 0 && blocked.length > 0
      ? ['the map differs only where it is blocked']
      : [...(allowRemovals ? [] : massRemoval(current.sections, changes)), ...testDrive(zones)];
  for (const refusal of refusals) caller.error(`Nothing was written: ${refusal}`);
  if (refusals.length > 0) return EXIT.unusable;

  await writeZoneData(project, { source, dataset });
  caller.log(`Drove all ${zones.length} zones through the engine: each gave one right trip.`);
  caller.log(
    `Wrote ${SOURCE_FILE} and ${DATASET_FILE}: version ${source.version} of ${source.dataDate}.`,
  );
  return EXIT.ok;
}

export async function build({ project }: Options, caller: Caller): Promise<ExitStatus> {
  const data = await readZoneData(project);
  await writeDataset(project, data);
  const zones = data.dataset.zones.filter(({ active }) => active);
  caller.log(`Wrote ${zones.length} active zones, version ${data.dataset.version}.`);
  return EXIT.ok;
}
