import { crossCheck } from './crossCheck';
import { download, readBytes, readJson } from './input';
import {
  DATASET_FILE,
  readCorrections,
  readZoneData,
  SOURCE_FILE,
  writeDataset,
  writeZoneData,
} from './project';
import { prepareRelease, sectionRefusals, type ReleaseOptions } from './release';
import { changeRows, correctionRow, counted, row } from './report';
import type { SectionSource } from './source';
import { surveySchema } from './survey';
import { planUpdate, type Update } from './update/update';
import { within } from '../../cli/inputError';

export const EXIT = { ok: 0, differs: 1, unusable: 2 } as const;
export type ExitStatus = (typeof EXIT)[keyof typeof EXIT];
export type Output = Record<'log' | 'error', (line: string) => void>;

export interface MapOptions {
  project: string;
  /** The map is downloaded from `url` if there is no file. */
  file: string | undefined;
  url: string;
  deadlineS: number;
  surveyFile: string | undefined;
  isVerbose: boolean;
}

async function compareAndReport(
  { project, file, url, deadlineS, surveyFile, isVerbose }: MapOptions,
  output: Output,
): Promise<{ source: SectionSource; update: Update }> {
  const { source } = await readZoneData(project);
  const corrections = await readCorrections(project);
  const survey = surveyFile === undefined ? [] : await readJson(surveyFile, surveySchema);
  const bytes = await (file === undefined ? download(url, deadlineS) : readBytes(file));
  const update = within(file ?? url, () => planUpdate(bytes, source.sections, corrections));

  const { sections, changes, appliedCorrections: applied } = update;
  const list = `the list of ${source.dataDate}, version ${source.version}`;
  const lines = [
    `Read ${counted(sections.length, 'section')} and applied ${counted(applied.size, 'correction')}.`,
    ...(isVerbose ? corrections.map((each) => correctionRow(each, applied.has(each))) : []),
    ...changes.flatMap(changeRows),
    ...crossCheck(update, survey).map((doubt) => row('warning', doubt)),
    changes.length === 0
      ? `No difference from ${list}.`
      : `The map differs in ${counted(changes.length, 'section')} from ${list}.`,
  ];
  output.log(lines.join('\n'));
  return { source, update };
}

export async function check(options: MapOptions, output: Output): Promise<ExitStatus> {
  const { source, update } = await compareAndReport(options, output);
  for (const refusal of sectionRefusals(update, source)) output.log(row('blocked', refusal));
  return update.changes.length === 0 ? EXIT.ok : EXIT.differs;
}

export async function importMap(
  options: MapOptions & ReleaseOptions,
  output: Output,
): Promise<ExitStatus> {
  const { source, update } = await compareAndReport(options, output);
  if (update.changes.length === 0) {
    output.log('Nothing was written.');
    return EXIT.ok;
  }

  const release = prepareRelease(update, source, options);
  if ('refusals' in release) {
    for (const refusal of release.refusals) output.error(`Nothing was written: ${refusal}`);
    return EXIT.unusable;
  }

  await writeZoneData(options.project, release.data);
  const { zones, version, dataDate } = release.data.dataset;
  output.log(`Drove all ${zones.length} zones through the engine: each gave one right trip.`);
  output.log(`Wrote ${SOURCE_FILE} and ${DATASET_FILE}: version ${version} of ${dataDate}.`);
  return EXIT.ok;
}

export async function build(project: string, output: Output): Promise<ExitStatus> {
  const data = await readZoneData(project);
  await writeDataset(project, data);
  output.log(`Wrote ${data.dataset.zones.length} zones, version ${data.dataset.version}.`);
  return EXIT.ok;
}
