import type { Command } from 'commander';

import { formats } from '@/i18n/format';
import { catalogues, type Language } from '@/i18n/language';
import { placeZones } from '@/runtime/journey/placement';
import { findPlace, nameOf, nearestPlaces, type Place } from '@/runtime/journey/places';
import { isJourney, planRoutes } from '@/runtime/journey/plan';

import { quote } from '../inputError';
import { complain } from '../terminal';
import { addZoneOptions, zoneListOf, type ZoneOptions } from '../zoneOptions';
import { asJson, asText } from './output';

interface Options extends ZoneOptions {
  via?: string;
  json?: true;
}

function placeCalled(name: string, language: Language): Place | undefined {
  const place = findPlace(name);
  if (!place) {
    const nearest = nearestPlaces(name).map((each) => nameOf(each, formats[language]));
    complain(catalogues[language].journey.errors.unknownPlace(quote(name), nearest.join(', ')));
  }
  return place;
}

async function printJourney(from: string, to: string, options: Options): Promise<void> {
  const { via, lang } = options;
  const stops = {
    from: placeCalled(from, lang),
    ...(via !== undefined && { via: placeCalled(via, lang) }),
    to: placeCalled(to, lang),
  };
  if (Object.values(stops).includes(undefined)) return;
  if (!isJourney(stops)) {
    complain(catalogues[lang].journey.errors.samePlace(quote(from), quote(to)));
    return;
  }

  const list = await zoneListOf(options);
  if (!list) return;

  const placement = placeZones(list.zones.filter(({ active }) => active));
  const answer = { stops, routes: planRoutes(stops, placement), unplaced: placement.unplaced };
  console.log(options.json ? asJson(answer) : asText(answer, list.dataDate, options));
}

export function defineJourney(command: Command): void {
  addZoneOptions(command)
    .summary('list the zones between two places')
    .description('Lists the zones on the usual ways between two places, in driving order.')
    .argument('<from>', 'a town, a border crossing or a neighbouring country, in either script')
    .argument('<to>', 'another; put a name of several words in quotes')
    .option('--via <place>', 'a place on the way')
    .option('--json', 'print one line of JSON')
    .addHelpText(
      'after',
      `
Exit status: 0 for a journey, 1 for an unknown place, and 2 for a wrong option
or zone list.`,
    )
    .action(printJourney);
}
