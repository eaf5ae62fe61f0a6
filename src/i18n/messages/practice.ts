import { defineMessages } from '../language';

export const practiceMessages = defineMessages({
  en: {
    simulated: 'Simulated. Nothing is saved.',
    hints: {
      ahead: 'A simulated car nears a zone. Two cameras will time it.',
      safe: 'Green: the average is safe, and the voice stays quiet.',
      overtaking: 'Now the car overtakes, and uses up its margin.',
      slowDown: 'Amber: slow to the big number. Tap − to brake.',
      obeying: 'At this speed the zone will end under the limit.',
      tooLate: 'Too late to mend the average. Keep to the limit.',
      yourTurn: 'Green: all is well. Tap + to see a warning.',
    },
    moral: {
      under: 'On the road, slow down when told. Silence means that all is well.',
      over: 'Try again, and slow down as soon as you are told.',
    },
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
    hints: {
      ahead: 'Симулация: следва отсечка. Две камери засичат времето.',
      safe: 'Зелено: средната е в нормата и гласът мълчи.',
      overtaking: 'Сега колата изпреварва и губи резерва си.',
      slowDown: 'Жълто: намалете до голямото число с бутона −.',
      obeying: 'С тази скорост ще завършите отсечката в нормата.',
      tooLate: 'Късно е да свалите средната. Спазвайте ограничението.',
      yourTurn: 'Зелено: всичко е наред. Ускорете с бутона +.',
    },
    moral: {
      under: 'На пътя намалете, щом чуете предупреждение. Тишината значи, че всичко е наред.',
      over: 'Опитайте пак и намалете веднага щом чуете предупреждение.',
    },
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
