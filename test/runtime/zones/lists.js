import { zoneById } from '../../../dev/bundledZones';
import { launch } from '../../support/launch';

export const SHORT = zoneById('a3-balgarchevo-pokrovnik');
export const SECOND = zoneById('a1-radinovo-tsaratsovo');
export const THIRD = zoneById('a4-lyubimets-momkovo');
export const FOURTH = zoneById('i-2-struyno-shumen');

export const list = (version, ...zones) => ({ version, dataDate: '2026-09-01', zones });

/**
 * The app with a small bundled list. `server.answer` is the list, or the error, that a check gets.
 * Unless `isForeground` is given, the launch makes no check of its own.
 */
export async function launchWith({
  bundled = list('2026.9.2', SHORT, SECOND),
  answer,
  isOnline = true,
  ...rest
} = {}) {
  const server = { answer, isOnline, requests: 0 };
  const readBundled = jest.fn(() => bundled);
  const fetchDataset = async () => {
    server.requests++;
    if (server.answer instanceof Error) throw server.answer;
    return server.answer ?? bundled;
  };
  const zones = { readBundled, source: { fetchDataset }, isOnline: async () => server.isOnline };
  return { ...(await launch({ isForeground: false, zones, ...rest })), server, readBundled };
}
