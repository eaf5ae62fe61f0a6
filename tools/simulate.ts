/** Drives the simulator through the zones, and lists what the engine gets wrong. */

import { writeFileSync } from 'node:fs';

import { Command, InvalidArgumentError, Option } from 'commander';

import { VEHICLE_CLASSES, type VehicleClass } from '@/engine';

import { bundledZones } from '../dev/bundledZones';
import { toCsv } from '../dev/driveLogs';
import { driveZone, KIND_NAMES, type Kind } from '../dev/simulator/drive';
import { createRandom } from '../dev/simulator/random';
import { examine, recipesFor, SUITES, tally, type Verdict } from '../dev/simulator/score';

interface Options {
  zone: string;
  vehicle?: VehicleClass;
  seed: number;
  seeds: number;
  sample?: number;
  show: number;
  log?: true;
  csv?: string;
}

function parseCount(text: string): number {
  if (/^\d+$/.test(text)) return Number(text);
  throw new InvalidArgumentError('It must be a whole number.');
}

function parseMixes(text: string, earlier: Kind[][] = []): Kind[][] {
  if (Object.hasOwn(SUITES, text)) return [...earlier, ...SUITES[text as keyof typeof SUITES]];
  const names = text.split('+');
  const kinds = KIND_NAMES.filter((kind) => names.includes(kind));
  if (kinds.length === names.length) return [...earlier, kinds];
  throw new InvalidArgumentError('--help lists the kinds.');
}

const percent = (share: number): string => `${(100 * share).toFixed(2)}%`;

function report(verdicts: readonly Verdict[], shown: number): void {
  const score = tally(verdicts);
  for (const [fault, count] of Object.entries(score.faults)) {
    const { failures } = tally(
      verdicts.filter(({ faults }) => faults.some(([kind]) => kind === fault)),
    );
    console.log([`${fault}: ${count}`, ...failures.slice(0, shown)].join('\n  '));
  }

  const byKind = KIND_NAMES.flatMap((kind) => {
    const own = verdicts.filter(({ recipe }) => recipe.kinds.includes(kind));
    const wrong = own.filter(({ faults }) => faults.length > 0);
    return wrong.length > 0 ? `${kind} ${wrong.length}/${own.length}` : [];
  });
  if (byKind.length > 0) console.log(`\nWrong: ${byKind.join(', ')}.`);
  console.log(
    `${score.drives - score.failures.length} of ${score.drives} drives right (${percent(score.shareRight)}).`,
  );
  if (score.shareMeasured > 0) {
    console.log(
      `${percent(score.shareMeasured)} of the passes measured; ${score.endedOver} drives ended over.`,
      `Errors at the 95th percentile: final ${score.finalErrorP95Kmh.toFixed(3)} km/h,`,
      `running ${score.runningErrorP95Kmh.toFixed(2)} km/h.`,
      `Median delay of the entry phrase: ${score.entryDelayMedianS.toFixed(1)} s.`,
    );
  }
  if (score.failures.length > 0) process.exitCode = 1;
}

function run(mixes: Kind[][], options: Options, command: Command): void {
  const { zone, vehicle, seed, seeds, sample = Infinity, show, log, csv } = options;
  const named = bundledZones.filter(({ id }) => id === zone);
  const zones = named.length > 0 ? named : bundledZones.filter(({ id }) => id.includes(zone));
  const all = Array.from({ length: seeds }, (_, index) =>
    recipesFor(mixes, zones, seed + index, vehicle && [vehicle]),
  ).flat();
  const { chance } = createRandom(seed);
  const recipes = all.filter(() => chance(sample / all.length));
  const [first] = recipes;
  if (!first) command.error('No drive fits these options.');
  if (csv !== undefined) {
    if (recipes.length > 1) command.error(`--csv writes one drive, but ${recipes.length} fit.`);
    writeFileSync(csv, toCsv(driveZone(first, bundledZones).fixes));
  }

  const verdicts = recipes.map((recipe) => examine(recipe, bundledZones, log ? 'log' : 'phone'));
  if (verdicts.length === 1) console.log(`Heard: ${verdicts[0]?.phrases.join(', ') || 'nothing'}.`);
  report(verdicts, show);
}

new Command('npm run simulate --')
  .argument('<kinds...>', 'suites, kinds, or kinds joined by "+"', parseMixes)
  .option('-z, --zone <id>', 'only the zones with this in their id', '')
  .addOption(new Option('-v, --vehicle <class>', 'only this class').choices(VEHICLE_CLASSES))
  .option('-s, --seed <number>', 'the first seed', parseCount, 1)
  .option('--seeds <count>', 'how many seeds to drive', parseCount, 1)
  .option('--sample <count>', 'about this many of the drives, picked at random', parseCount)
  .option('--show <count>', 'how many drives to list for each fault', parseCount, 5)
  .option('--log', "as `replay` reads a log, without the phone's clock")
  .option('--csv <file>', 'write the one drive as a log')
  .addHelpText(
    'after',
    `\nSuites: ${Object.keys(SUITES).join(', ')}.\nKinds: ${KIND_NAMES.join(', ')}.`,
  )
  .action(run)
  .parse();
