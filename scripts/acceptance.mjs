// Runs every test whose title starts "acceptance N:", in Jest and in Chromium, and reports by check.
import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { resolve } from './expo.mjs';

const CHECKS = [
  'Location denied: a banner leads to the settings, and Start is disabled',
  'A steady 120 in a 130 zone is safe',
  'Five kilometres at 150 bring "watch" and a speed to hold',
  'Changing to truck changes the limit',
  'A parallel road is no entry',
  'A start in mid-zone is not measured, and saves no trip',
  'A complete pass is in History, with its figures and graph',
  'A trip that was over shows its zone in red, with an arrow at the entry',
  'Shorter retention purges older trips',
  'Offline, the update check says so, and the map and zones still work',
  'Three hours at rest stop the session and end the live display',
  'The Bulgarian voice speaks the entry with its limit',
];
const TITLE = /acceptance (\d+):/;

function report(command, ...args) {
  const options = { encoding: 'utf8', maxBuffer: Infinity };
  const { stdout, stderr } = spawnSync(process.execPath, [resolve(command), ...args], options);
  if (!stdout) throw new Error(stderr);
  return JSON.parse(stdout);
}

function runJest() {
  const files = readdirSync('test', { recursive: true })
    .map((name) => path.join('test', name))
    .filter((file) => file.endsWith('.test.js') && TITLE.test(readFileSync(file, 'utf8')));
  const { testResults } = report(
    'jest/bin/jest',
    '--json',
    '-t',
    TITLE.source,
    '--runTestsByPath',
    ...files,
  );
  return testResults.flatMap(({ status, message, assertionResults }) => {
    if (status === 'failed') fail(message);
    return assertionResults.map(({ fullName, status }) => ({
      title: fullName,
      ok: status === 'passed',
    }));
  });
}

function runChromium() {
  const specsOf = ({ specs = [], suites = [] }) => [...specs, ...suites.flatMap(specsOf)];
  const result = report('@playwright/test/cli', 'test', '--reporter=json', '-g', TITLE.source);
  for (const { message } of result.errors) fail(message);
  return specsOf(result);
}

function fail(message) {
  console.error(message);
  process.exitCode = 1;
}

await import('./build-web.mjs');
console.log('Running the acceptance checks in Jest and Chromium…');
const tests = [...runJest(), ...runChromium()];

CHECKS.forEach((name, index) => {
  const own = tests.filter(({ title }) => Number(TITLE.exec(title)?.[1]) === index + 1);
  const failed = own.filter(({ ok }) => !ok);
  const line = `${String(index + 1).padStart(2)}. ${name} (${own.length - failed.length} of ${own.length})`;
  if (own.length > 0 && failed.length === 0) console.log(`pass ${line}`);
  else fail([`FAIL ${line}`, ...failed.map(({ title }) => title)].join('\n         '));
});
