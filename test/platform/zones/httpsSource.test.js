import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { createHttpsSource } from '@/platform/zones/httpsSource';

import { serveFolder } from '../../../cli/staticServer';
import { bundledDataset } from '../../../dev/bundledZones';
import { createFileSource } from '../../../dev/fileZoneSource';
import { freezeTimers, settle } from '../../support/timers';

const ASSETS = path.join(__dirname, '../../../assets');
const BODY = Buffer.from(JSON.stringify(bundledDataset));
const padded = (bytes) => Buffer.concat([BODY, Buffer.alloc(bytes - BODY.length, ' ')]);

let server;

async function serve(respond) {
  server = createServer((request, response) => respond(response, request));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return createHttpsSource(`http://127.0.0.1:${server.address().port}/zones.json`);
}

const failureOf = (source) => source.fetchDataset().catch((error) => error.failure);

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  server?.close().closeAllConnections();
});

test('reads the published file from a static server, as the file source does from disk', async () => {
  const { url, close } = await serveFolder(ASSETS);
  const downloaded = await createHttpsSource(`${url}/zones.json`).fetchDataset().finally(close);

  expect(downloaded).toEqual(bundledDataset);
  expect(await createFileSource(path.join(ASSETS, 'zones.json')).fetchDataset()).toEqual(
    downloaded,
  );
});

test.each([
  ['with a byte order mark', (response) => response.end(`\uFEFF${BODY}`)],
  ['of exactly 5 MB', (response) => response.end(padded(5_000_000))],
  [
    'labelled as HTML',
    (response) => response.writeHead(200, { 'Content-Type': 'text/html' }).end(BODY),
  ],
  [
    'compressed',
    (response) => response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(gzipSync(BODY)),
  ],
  [
    'split inside a Cyrillic letter',
    (response) => {
      const cut = BODY.indexOf(0xd0) + 1;
      response.write(BODY.subarray(0, cut));
      setTimeout(() => response.end(BODY.subarray(cut)), 20);
    },
  ],
  [
    'behind a redirect',
    (response, { url }) =>
      url === '/moved' ? response.end(BODY) : response.writeHead(301, { Location: '/moved' }).end(),
  ],
])('accepts a list %s', async (_, respond) => {
  const source = await serve(respond);
  expect(await source.fetchDataset()).toEqual(bundledDataset);
});

test.each([204, 206, 304, 404, 500])('takes status %i as a refusal', async (status) => {
  const source = await serve((response) => response.writeHead(status).end(BODY));
  expect(await failureOf(source)).toEqual({ kind: 'refused', status });
});

test.each([
  ['a sign-in page', 'webPage', (response) => response.end('\n<!DOCTYPE html><h1>Wi-Fi</h1>')],
  ['plain text', 'notJson', (response) => response.end('Service paused')],
  ['other JSON', 'invalid', (response) => response.end('[]')],
  ['an empty body', 'truncated', (response) => response.end()],
  ['half a file', 'truncated', (response) => response.end(BODY.subarray(0, BODY.length / 2))],
  ['a file cut after a zone', 'truncated', (response) => response.end(BODY.subarray(0, -2))],
  [
    'a connection lost in the body',
    'truncated',
    (response) => {
      response.writeHead(200, { 'Content-Length': BODY.length });
      response.write(BODY.subarray(0, 1000), () => response.socket.end());
    },
  ],
  ['a connection lost before the answer', 'unreachable', (response) => response.destroy()],
  ['one byte over 5 MB', 'tooLarge', (response) => response.end(padded(5_000_001))],
  [
    'a small file that unpacks to over 5 MB',
    'tooLarge',
    (response) =>
      response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(gzipSync(padded(6_000_000))),
  ],
])('reports %s as %s', async (_, kind, respond) => {
  expect(await failureOf(await serve(respond))).toMatchObject({ kind });
});

test('names the faulty zone of an invalid list', async () => {
  const [zone] = bundledDataset.zones;
  const zones = [{ ...zone, limits: { ...zone.limits, car: 400 } }];
  const source = await serve((response) =>
    response.end(JSON.stringify({ ...bundledDataset, zones })),
  );

  expect(await failureOf(source)).toEqual({
    kind: 'invalid',
    problems: `zone ${zone.id}: limits.car: impossible limit of 400 km/h`,
  });
});

test('hangs up on a body that passes 5 MB, without waiting for its end', async () => {
  let closed;
  const source = await serve((response) => {
    closed = once(response, 'close');
    response.write(padded(5_100_000));
  });

  expect(await failureOf(source)).toEqual({ kind: 'tooLarge' });
  await closed;
});

test.each([
  ['that never comes', () => {}],
  ['that trickles', (response) => new Promise((resolve) => response.write(' ', resolve))],
])('gives an answer %s 10 s in all', async (_, eachSecond) => {
  const source = await serve(() => {});
  freezeTimers();
  const onFailure = jest.fn();
  const fetching = failureOf(source).then(onFailure);
  const [, response] = await once(server, 'request');

  for (let second = 0; second < 10; second++) {
    await eachSecond(response);
    await settle();
    expect(onFailure).not.toHaveBeenCalled();
    jest.advanceTimersByTime(1000);
  }
  await fetching;
  expect(onFailure).toHaveBeenCalledWith({ kind: 'timeout' });
});

test('sends a bare GET, and nothing that the server asked it to remember', async () => {
  const requests = [];
  const source = await serve((response, { method, url, headers }) => {
    requests.push({ method, url, headers });
    response.writeHead(200, { 'Set-Cookie': 'driver=1', ETag: '"driver-1"' }).end(BODY);
  });
  const fetch = jest.spyOn(globalThis, 'fetch');
  await source.fetchDataset();
  await source.fetchDataset();

  expect(requests[0]).toMatchObject({ method: 'GET', url: '/zones.json' });
  expect(requests[1]).toEqual(requests[0]);
  // Node keeps no cookies or cache in any case. Phones and browsers go by these.
  expect(fetch.mock.lastCall[1]).toMatchObject({
    credentials: 'omit',
    referrerPolicy: 'no-referrer',
    cache: 'no-store',
  });
});

describe('plain HTTP beyond the device', () => {
  const answerFrom = (url) =>
    jest
      .spyOn(globalThis, 'fetch')
      .mockResolvedValue({ url, status: 200, body: new Response(BODY).body });

  test.each([
    'http://zones.example/zones.json',
    'http://localhost.example/zones.json',
    'http://127.0.0.1:80@zones.example/zones.json',
    'zones.json',
  ])('is never requested: %s', async (url) => {
    const fetch = answerFrom(url);
    expect(await failureOf(createHttpsSource(url))).toEqual({ kind: 'insecure' });
    expect(fetch).not.toHaveBeenCalled();
  });

  test('is refused at the end of a redirect, where HTTPS is accepted', async () => {
    const source = createHttpsSource('https://zones.example/zones.json');
    answerFrom('http://mirror.example/zones.json');
    expect(await failureOf(source)).toEqual({ kind: 'insecure' });
    answerFrom('https://mirror.example/zones.json');
    expect(await source.fetchDataset()).toEqual(bundledDataset);
  });
});
