import { defineMessages } from '../language';

export const retentionMessages = defineMessages({
  en: {
    title: 'Keep trips for',
    option: (months: number) => (months === 1 ? '1 month' : `${months} months`),
    off: 'Off',
    detail:
      'Older trips are deleted, unless you mark them “Keep”. A ticket can come up to three years later.',
    offDetail: 'Trips are not saved.',
    leaving: (count: number) =>
      count === 1 ? '1 trip will be deleted.' : `${count} trips will be deleted.`,
    uncounted: 'Saved trips may be deleted.',
    shorten: {
      title: 'Delete older trips?',
      detail: 'Kept trips stay. For a week, choosing a longer period brings the others back.',
      confirmLabel: 'Shorten and delete',
    },
    turnOff: {
      title: 'Turn history off?',
      detail: 'Kept trips and any recorded drive go too, and new trips will not be saved.',
      confirmLabel: 'Turn off and delete',
    },
  },
  bg: {
    title: 'Съхранение на историята',
    option: (months) => (months === 1 ? '1 месец' : `${months} месеца`),
    off: 'Изключено',
    detail:
      'По-старите преминавания се изтриват, освен отбелязаните с „Пази“. Фиш може да дойде до три години по-късно.',
    offDetail: 'Преминаванията не се записват.',
    leaving: (count) =>
      count === 1 ? 'Ще бъде изтрито 1 преминаване.' : `Ще бъдат изтрити ${count} преминавания.`,
    uncounted: 'Може да бъдат изтрити записани преминавания.',
    shorten: {
      title: 'Да се изтрият ли по-старите преминавания?',
      detail: 'Пазените остават. Ако до седмица изберете по-дълъг срок, другите ще се върнат.',
      confirmLabel: 'Съкрати и изтрий',
    },
    turnOff: {
      title: 'Да се изключи ли историята?',
      detail:
        'Изтриват се и пазените, както и записът на пътуване, а нови преминавания няма да се записват.',
      confirmLabel: 'Изключи и изтрий',
    },
  },
});
