import { defineMessages } from '../language';

export const recorderMessages = defineMessages({
  en: {
    title: 'Drive recording',
    purpose:
      'Keeps the exact route of one drive, from Start to Stop, only on this device. If the app gets something wrong, you can share it with the app’s makers.',
    needsHistory: 'No drive can be recorded while history is off.',
    oneOnly: 'To record another drive, delete this one.',
    arm: 'Record my next drive',
    disarm: 'Do not record',
    status: {
      armed: 'Your next drive will be recorded.',
      on: 'This drive is being recorded, until Stop.',
    },
    mark: { armed: 'Will record', on: 'Recording' },
    recorded: (date: string, from: string, to: string) => `Recorded on ${date}, ${from}–${to}`,
    caution: 'Whoever gets the file can see where, when and how fast you drove.',
    share: 'Share recording',
    delete: 'Delete recording',
    confirm: {
      title: 'Delete the recording?',
      detail: 'It cannot be brought back. Your trips stay.',
      confirmLabel: 'Delete',
    },
  },
  bg: {
    title: 'Запис на пътуване',
    purpose:
      'Пази точния маршрут на едно пътуване, от „Старт“ до „Стоп“, само на това устройство. Ако приложението сгреши, можете да го споделите със създателите му.',
    needsHistory: 'Докато историята е изключена, не може да се записва пътуване.',
    oneOnly: 'За да запишете друго пътуване, изтрийте това.',
    arm: 'Запиши следващото пътуване',
    disarm: 'Не записвай',
    status: {
      armed: 'Следващото ви пътуване ще бъде записано.',
      on: 'Това пътуване се записва до „Стоп“.',
    },
    mark: { armed: 'Ще се записва', on: 'Записва се' },
    recorded: (date, from, to) => `Записано на ${date}, ${from}–${to}`,
    caution: 'Който получи файла, ще види къде, кога и колко бързо сте карали.',
    share: 'Сподели записа',
    delete: 'Изтрий записа',
    confirm: {
      title: 'Да се изтрие ли записът?',
      detail: 'Той не може да бъде върнат. Преминаванията ви остават.',
      confirmLabel: 'Изтрий',
    },
  },
});
