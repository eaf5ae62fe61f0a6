/** The guards between an update and a published list. */

import { format } from 'date-fns/format';

import { InvalidZonesError, isMotorway, STATUTORY_LIMITS, VEHICLE_CLASSES } from '@/engine';

import { buildDataset } from './dataset';
import { CORRECTIONS_FILE, type ZoneData } from './project';
import { describeLimits, titleOf } from './report';
import type { SectionSource } from './source';
import { testDrive } from './testDrive';
import type { Revision } from './update/merge';
import type { Update } from './update/update';

/** A map that lacks more than this is more likely partial than true. */
const MAX_SHARE_REMOVED = 0.1;

export interface ReleaseOptions {
  allowRemovals: boolean;
  today: Date;
}

export type Release = { data: ZoneData } | { refusals: string[] };

/** Year, month and a count within the month. It grows even if the clock is behind. */
export function nextVersion(current: string, today: Date): string {
  const [year = 0, month = 0, count = 0] = current.split('.').map(Number);
  const [thisYear, thisMonth] = [today.getFullYear(), today.getMonth() + 1];
  const isLaterMonth = (thisYear - year || thisMonth - month) > 0;
  return (isLaterMonth ? [thisYear, thisMonth, 1] : [year, month, count + 1]).join('.');
}

/** A road's number does not show that it is an expressway, so only a correction can say so. */
function excessiveLimits({ section, drawn }: Revision): string | undefined {
  const { motorway, expressway, other } = STATUTORY_LIMITS;
  const [roadClass, highest] = isMotorway(section.road)
    ? ['a motorway', motorway]
    : drawn?.hasCorrectedLimits
      ? ['an expressway', expressway]
      : ['an ordinary road', other];
  const excesses = VEHICLE_CLASSES.filter((each) => section.limits[each] > highest[each]).map(
    (each) => `${each} ${section.limits[each]} km/h (at most ${highest[each]})`,
  );
  if (excesses.length === 0) return undefined;
  return `impossible limit for ${roadClass}: ${excesses.join(', ')}; correct it in ${CORRECTIONS_FILE}`;
}

/** A lost digit or two swapped rows leave each limit possible by itself. */
function disorderedLimits({ section: { limits } }: Revision): string | undefined {
  if (limits.car >= limits.bus && limits.car >= limits.truck) return undefined;
  return `a lower limit for cars than for heavy vehicles: ${describeLimits(limits)}; correct it in ${CORRECTIONS_FILE}`;
}

function massRemoval({ changes }: Update, { sections }: SectionSource): string[] {
  const removed = changes.filter(({ drawn }) => !drawn).length;
  if (removed / sections.length <= MAX_SHARE_REMOVED) return [];
  return [
    `${2 * removed} of ${2 * sections.length} zones would vanish, which is over a tenth; if the agency has withdrawn them, pass --allow-removals`,
  ];
}

/** Builds one section alone, so that the app's own refusal comes with the section's name. */
function invalidZones({ section }: Revision, source: SectionSource): string | undefined {
  try {
    buildDataset({ ...source, sections: [section] });
    return undefined;
  } catch (error) {
    if (error instanceof InvalidZonesError) return error.message;
    throw error;
  }
}

/** The first fault of each added or changed section that cannot be published. */
export const sectionRefusals = ({ changes }: Update, source: SectionSource): string[] =>
  changes
    .filter(({ drawn }) => drawn)
    .flatMap((change) => {
      const fault =
        excessiveLimits(change) ?? invalidZones(change, source) ?? disorderedLimits(change);
      return fault ? `${titleOf(change.section)}: ${fault}` : [];
    });

export function prepareRelease(
  update: Update,
  current: SectionSource,
  { allowRemovals, today }: ReleaseOptions,
): Release {
  const refusals = [
    ...sectionRefusals(update, current),
    ...(allowRemovals ? [] : massRemoval(update, current)),
  ];
  if (refusals.length > 0) return { refusals };

  const source = {
    ...current,
    version: nextVersion(current.version, today),
    dataDate: format(today, 'yyyy-MM-dd'),
    sections: update.sections,
  };
  const dataset = buildDataset(source);
  const faults = testDrive(dataset.zones);
  return faults.length > 0 ? { refusals: faults } : { data: { source, dataset } };
}
