import { defineMessages } from '../language';

export const vehicleMessages = defineMessages({
  en: {
    title: 'Vehicle',
    includes: {
      car: 'Up to 3.5\u00A0t, with no trailer. Categories A and B.',
      bus: 'Also a car with a trailer or caravan, and a truck of 3.5–7.5\u00A0t. Categories BE, C1 and D.',
      truck: 'Over 7.5\u00A0t. Categories C and CE.',
    },
    roads: { motorway: 'Motorway', expressway: 'Expressway', other: 'Other road' },
  },
  bg: {
    title: 'Превозно средство',
    includes: {
      car: 'До 3,5\u00A0т, без ремарке. Категории\u00A0A\u00A0и\u00A0B.',
      bus: 'Също кола с ремарке или каравана и камион от 3,5 до 7,5\u00A0т. Категории BE, C1 и D.',
      truck: 'Над 7,5\u00A0т. Категории C и CE.',
    },
    roads: { motorway: 'Магистрала', expressway: 'Скоростен път', other: 'Друг път' },
  },
});
