import { readFileSync } from 'node:fs';

import { Line, toPoint } from '@/engine';

import { allSections, createProject } from './support';
import { projectPath } from '../../tools/paths';
import { formatDataset } from '../../tools/zones/dataset';
import { readCorrections, readZoneData } from '../../tools/zones/project';
import { formatSource } from '../../tools/zones/source';
import { testDrive } from '../../tools/zones/testDrive';

const read = (file) => readFileSync(projectPath(file), 'utf8').replaceAll('\r\n', '\n');

describe('the committed list', () => {
  test('is exactly what its source builds', async () => {
    const { source, dataset } = await readZoneData(projectPath());
    expect(read('assets/zones.json')).toBe(formatDataset(dataset, source.credit));
  });

  test('gives one right trip in every zone', async () => {
    const { dataset } = await readZoneData(projectPath());
    expect(testDrive(dataset.zones)).toEqual([]);
  });

  test('has corrections that can be read', async () => {
    await expect(readCorrections(projectPath())).resolves.toEqual(expect.any(Array));
  });
});

test('a source is written back as it was read', () => {
  const text = read('test/fixtures/zoneData/sections.json');
  expect(formatSource(JSON.parse(text))).toBe(text);
});

test('zones:build makes 76 zones of the 38 sections', async () => {
  const project = createProject(allSections);
  project.write('assets/zones.json', '');
  expect((await project.run('build')).status).toBe(0);
  expect(project.dataset().zones).toHaveLength(76);

  for (const { road, from, to, line, statedLengthM, limits } of project.sections()) {
    for (const [entry, exit, polyline] of [
      [from, to, line],
      [to, from, line.toReversed()],
    ]) {
      const zone = project.zone(
        `${road} ${entry.nameEn} ${exit.nameEn}`.toLowerCase().replaceAll(' ', '-'),
      );
      expect(zone).toMatchObject({
        polyline,
        limits,
        entry: toPoint(polyline[0]),
        exit: toPoint(polyline.at(-1)),
      });
      expect(zone.lengthM).toBe(Math.round(Math.max(statedLengthM, new Line(line).lengthM)));
    }
  }
  expect(project.zone('i-4-momin-sbor-bogatovo').direction).toBe('W');
  expect(project.zone('a3-sofia-malo-buchino').lengthM).toBe(7777);
});
