import { defineMessages } from '../language';

const OSM_COPYRIGHT = 'openstreetmap.org/copyright';

export const licenceMessages = defineMessages({
  en: {
    credits: [
      {
        title: 'Zones',
        paragraphs: [
          'Zones, their limits and their status are those published by the National Toll Administration (BG TOLL). The cameras are cross-checked with TollTracker’s community positions.',
          'Most of the zones’ lines were read from the SrednaBG project (MIT). Some are ©\u00A0OpenStreetMap contributors, under the Open Database License (ODbL).',
          'The app is independent of them all.',
        ],
      },
      {
        title: 'Map',
        site: OSM_COPYRIGHT,
        paragraphs: [
          'Map data ©\u00A0OpenStreetMap contributors, under the Open Database License (ODbL).',
          'Tile schema ©\u00A0OpenMapTiles (CC BY 4.0). Place names from GeoNames (CC BY 4.0).',
        ],
      },
      {
        title: 'Type and icons',
        paragraphs: [
          'Montserrat and Noto Sans, under the SIL Open Font License 1.1. Material Icons by Google, under the Apache License 2.0.',
        ],
      },
      { title: 'Translation', paragraphs: ['The Bulgarian text is model-written.'] },
    ],
    libraries: 'Main libraries',
  },
  bg: {
    credits: [
      {
        title: 'Отсечки',
        paragraphs: [
          'Отсечките, ограниченията и статусът им са публикувани от Националното тол управление (БГ ТОЛ). Камерите са сверени с позициите от общността на TollTracker.',
          'Повечето трасета на отсечките са взети от проекта SrednaBG (MIT). Някои са ©\u00A0сътрудниците на OpenStreetMap, под Open Database License (ODbL).',
          'Приложението не е свързано с никого от тях.',
        ],
      },
      {
        title: 'Карта',
        site: OSM_COPYRIGHT,
        paragraphs: [
          'Данни за картата ©\u00A0сътрудниците на OpenStreetMap, под Open Database License (ODbL).',
          'Схема на картата ©\u00A0OpenMapTiles (CC BY 4.0). Имена на селища от GeoNames (CC BY 4.0).',
        ],
      },
      {
        title: 'Шрифтове и икони',
        paragraphs: [
          'Montserrat и Noto Sans, под SIL Open Font License 1.1. Material Icons от Google, под Apache License 2.0.',
        ],
      },
      { title: 'Превод', paragraphs: ['Българският текст е написан от езиков модел.'] },
    ],
    libraries: 'Основни библиотеки',
  },
});
