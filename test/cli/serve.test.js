import { once } from 'node:events';
import { get } from 'node:http';

import { installCommand } from './support';
import { version } from '../../package.json';

const PAGE = '<!doctype html><title>App</title>';

const { run, start, write } = installCommand();

async function serve(args, env) {
  const [output] = await once(start(args, env).stdout, 'data');
  return new URL(/http:\S+/.exec(output)[0]);
}

let address;
const request = (file, options) => fetch(new URL(file, address), options);

beforeAll(async () => {
  write('dist/web/index.html', PAGE);
  for (const name of ['a.js', 'a.mjs', 'a.wasm', 'a.ttf', 'a.pmtiles'])
    write(`dist/web/${name}`, '0123456789');
  address = await serve([], { PORT: '0' });
});

test('serves the app on loopback, also at the address of a screen', async () => {
  expect(address.hostname).toBe('127.0.0.1');
  expect(await (await request('/?from=home')).text()).toBe(PAGE);
  expect(await (await request('/history', { headers: { accept: 'text/html' } })).text()).toBe(PAGE);
});

test.each([
  ['/', 'text/html'],
  ['a.js', 'text/javascript'],
  ['a.mjs', 'text/javascript'],
  ['a.wasm', 'application/wasm'],
  ['a.ttf', 'font/ttf'],
])('%s is %s', async (file, type) => {
  expect((await request(file)).headers.get('content-type')).toContain(type);
});

test.each([
  ['2-4', '234'],
  ['0-0', '0'],
  ['7-99', '789'],
  ['-2', '89'],
])('answers the range %s', async (range, bytes) => {
  const response = await request('a.pmtiles', { headers: { range: `bytes=${range}` } });
  expect([response.status, await response.text()]).toEqual([206, bytes]);
});

test.each([
  ['a missing asset', 'icon@2x.png', { headers: { accept: 'text/html' } }, 404],
  ['a missing asset with no extension', 'assets/3f2a', {}, 404],
  ['a range past the end', 'a.pmtiles', { headers: { range: 'bytes=10-' } }, 416],
  ['a broken escape', '%E0%A4', {}, 400],
  ['a POST', '/', { method: 'POST' }, 405],
])('refuses %s', async (_, file, options, status) => {
  expect((await request(file, options)).status).toBe(status);
});

test.each(['/../cli.js', '/%2e%2e/cli.js', '/..%2fcli.js'])(
  '%s does not leave the folder',
  async (path) => {
    const [response] = await once(get(address, { path }), 'response');
    expect(response.resume().statusCode).toBe(403);
  },
);

test('moves on from a default port that is busy', async () => {
  const first = await serve([]);
  const second = await serve([]);
  expect(second.port).not.toBe(first.port);
  expect(await (await fetch(second)).text()).toBe(PAGE);
});

test('does not move from a chosen port that is busy', async () => {
  const stderr = expect.stringContaining(`port ${address.port}: address already in use`);
  expect(await run(['--port', address.port])).toEqual({ stdout: '', stderr, status: 1 });
  expect(await run([], { PORT: address.port })).toEqual({ stdout: '', stderr, status: 1 });
});

test.each([
  [['--port', '70000'], 'A port is a whole number'],
  [['drive.gpx'], 'average-speed-tracker replay FILE'],
])('wrong usage %j has status 2', async (args, hint) => {
  expect(await run(args)).toEqual({ stdout: '', stderr: expect.stringContaining(hint), status: 2 });
});

test('prints its version and its help', async () => {
  expect(await run(['--version'])).toEqual({ stdout: `${version}\n`, stderr: '', status: 0 });
  expect((await run(['--help'])).stdout).toMatch(/--port.*replay/s);
});
