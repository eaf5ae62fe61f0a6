import { Platform } from 'react-native';

import { zoneById } from '../../dev/bundledZones';
import { openNodeDatabase } from '../../dev/nodeDatabase';
import { simulate } from '../../dev/simulator/journey';

export { parked, startedPhone } from '../support/drives';

export const isAndroid = Platform.OS === 'android';

/** 2.3 km, and a pair that share a camera. The limit is 140, and 90 for a truck. */
const short = zoneById('a3-balgarchevo-pokrovnik');
export const chain = ['a4-lyubimets-momkovo', 'a4-momkovo-svilengrad'].map(zoneById);

export const STARTED = 'Tracking is on, for a car or motorcycle.';
export const APPROACH = 'Average-speed zone ahead.';
export const ENTRY = 'Zone started. Limit 140, for 2 kilometres.';
export const EXIT = 'Zone ended. Average 120.';
export const NOT_MEASURED = 'In a zone. Your average is unknown.';
export const BLIND = 'No GPS signal. I cannot warn you.';
export const INTERRUPTED = 'The average-speed app has stopped. Open it when it is safe.';

/** Starting a second from now. Left as it is, it meets the cameras after 45 s and 115 s. */
export const journey = (plan) =>
  simulate({ zones: [short], speedKmh: 120, startAt: Date.now() + 1000, ...plan });
export const MID_ZONE = 80;

/** No other zone lies on the 14 km before this one. */
export const fromAfar = () =>
  journey({ zones: [zoneById('i-2-struyno-shumen')], speedKmh: 90, fromM: -14_000 });

/** Drives until the phrase is being spoken, and returns the fixes that are left. */
export async function driveInto(phrase, phone, fixes = journey().fixes()) {
  while (phone.speech.phrases.at(-1)?.text !== phrase) await phone.drive([fixes.shift()]);
  return fixes;
}

export const query = ({ runtime }, sql) =>
  runtime.storage.read((database) => database.getAllAsync(sql, []));

export const storedAverages = async (phone) =>
  (await query(phone, 'SELECT avgKmh FROM trips')).map(({ avgKmh }) => Math.round(avgKmh));

export const stateOf = ({ runtime }) => runtime.drive.session.view.state;

/** Returns the function that takes a real lock on the app's database, which returns its release. */
export async function lockFor(phone) {
  const [{ file }] = await query(phone, 'PRAGMA database_list');
  return async () => {
    const other = openNodeDatabase(file);
    await other.execAsync('BEGIN EXCLUSIVE');
    return other.closeAsync;
  };
}
