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
    done: 'Done',
    back: 'Back',
    tracking: {
      title: 'Tracking is on',
      detail:
        'Stop it before you practise, so that simulated figures are never taken for real ones.',
    },
    noZone: { title: 'Zone no longer in list', detail: 'Choose another one from the zone list.' },
  },
  bg: {
    simulated: 'Симулация. Нищо не се записва.',
    close: 'Край на пробното каране',
    slower: 'По-бавно',
    faster: 'По-бързо',
    fastForward: 'Превъртане напред',
    finished: 'Пробата приключи',
    openHint: 'Докоснете резултат, за да видите къде е отишъл резервът.',
    again: 'Отново',
    done: 'Готово',
    back: 'Назад',
    tracking: {
      title: 'Следенето е включено',
      detail: 'Спрете го преди пробата, за да не се объркат симулираните стойности с истинските.',
    },
    noZone: {
      title: 'Отсечката вече не е в списъка',
      detail: 'Изберете друга от списъка с отсечки.',
    },
  },
});
