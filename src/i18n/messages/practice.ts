import { defineMessages } from '../language';

export const practiceMessages = defineMessages({
  en: {
    simulated: 'Simulated. Nothing is saved.',
    close: 'End the practice drive',
    slower: 'Slower',
    faster: 'Faster',
    fastForward: 'Fast-forward',
    finished: 'Practice finished',
    openHint: 'Tap a result to see where the margin went.',
    again: 'Again',
    tracking: {
      title: 'Tracking is on',
      detail:
        'Stop it before you practise, so that simulated figures are never taken for real ones.',
    },
    chooseAnother: 'Choose another one from the zone list.',
  },
  bg: {
    simulated: 'Симулация. Нищо не се записва.',
    close: 'Прекрати пробното каране',
    slower: 'По-бавно',
    faster: 'По-бързо',
    fastForward: 'Превъртане напред',
    finished: 'Пробното каране завърши',
    openHint: 'Натиснете резултат, за да видите къде е отишъл резервът.',
    again: 'Отново',
    tracking: {
      title: 'Следенето е включено',
      detail: 'Първо го спрете, за да не сбъркате симулираните стойности с истинските.',
    },
    chooseAnother: 'Изберете друга от списъка с отсечки.',
  },
});
