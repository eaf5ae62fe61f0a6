import { catalogues } from '@/i18n/language';
import { EMPTY_FIELDS, ticketSchema } from '@/runtime/ticket/form';

import { bundledDataset, zoneById } from '../../../dev/bundledZones';

/** With round figures: 240 s on it make 150 km/h. */
export const ZONE = {
  ...zoneById('a1-vakarel-ihtiman'),
  id: 'a9-alfa-beta',
  nameBg: 'Алфа – Бета',
  nameEn: 'Alfa – Beta',
  lengthM: 10_000,
  statedLengthM: 10_000,
};

const TYPED = {
  ...EMPTY_FIELDS,
  vehicleClass: 'car',
  place: 'Alfa – Beta',
  day: '14.09.2026',
  time: '10:04:00',
  speed: '150',
};

export const errors = { ...catalogues.en.typing, ...catalogues.en.ticketForm.errors };

/** Fills in the form on 7 January 2027, with these changes to a plain ticket. */
export const submit = (changes, zone = ZONE) =>
  ticketSchema(
    [...bundledDataset.zones, zone],
    () => Date.parse('2027-01-07T12:00Z'),
    errors,
  ).safeParse({ ...TYPED, ...changes });
