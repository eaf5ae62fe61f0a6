import type { Alert, RunningDriveView, Timestamp, Trip, Zone } from '@/engine';

import type { SimulatedDrive } from '../drive';
import { weigh, type Witness } from '../evidence';
import { createListener, type Medium } from '../listen';

export type Fault = [kind: string, detail?: string];

/** An alert, with when and where it was truly given. */
export type Phrase = Alert & { alongM: number };

/** A drive, and all that the engine made of it. */
export interface Hearing {
  drive: SimulatedDrive;
  medium: Medium;
  witnesses: Witness[];
  phrases: Phrase[];
  trips: Trip[];
  /** By the true time of each fix that was believed. */
  views: Map<Timestamp, RunningDriveView>;
}

export function hear(drive: SimulatedDrive, zones: readonly Zone[], medium: Medium): Hearing {
  const { fixes, journey, vehicleClass } = drive;
  const moments = fixes.flatMap(createListener(zones, vehicleClass, medium));
  return {
    drive,
    medium,
    witnesses: weigh(fixes, journey),
    phrases: moments.flatMap(({ at, alerts }) =>
      alerts.map((alert) => ({ ...alert, at, alongM: journey.alongAt(at) })),
    ),
    trips: moments.flatMap(({ trips }) => trips),
    views: new Map(moments.flatMap(({ at, view }) => (view ? [[at, view]] : []))),
  };
}

export const isOneOf =
  (...kinds: Alert['kind'][]) =>
  ({ kind }: Phrase): boolean =>
    kinds.includes(kind);

export function describePhrase(phrase: Phrase): string {
  const details = [
    phrase.kind === 'watch' ? ` ${phrase.holdKmh ?? 'limit'}` : '',
    phrase.kind === 'exit' ? ` ${phrase.avgKmh}` : '',
    phrase.kind === 'notMeasured' ? ` (${phrase.cause})` : '',
  ];
  return `${phrase.kind}${details.join('')} at ${phrase.alongM.toFixed(0)} m`;
}

export const zoneIdOf = (view: RunningDriveView | undefined): string | undefined =>
  view?.state === 'inZone' ? view.zone.id : undefined;

/** From a zone's entry phrase to its exit phrase, or to the entry of another zone. */
export function phrasesIn(zoneId: string, { phrases, views }: Hearing): Phrase[] {
  let isInside = false;
  return phrases.filter((phrase, index) => {
    if (phrases[index - 1]?.kind === 'exit') isInside = false;
    if (phrase.kind === 'entry') isInside = zoneIdOf(views.get(phrase.at)) === zoneId;
    return isInside;
  });
}
