import { defineMessages } from '../language';

/** What the ticket check finds. It compares figures, and never calls a ticket valid or invalid. */
export const ticketMessages = defineMessages({
  en: {
    notAdvice: (date: string) => `Not legal advice. The Road Traffic Act as of ${date}.`,
    noVerdict:
      'Only the police or a court can decide on a ticket. The cameras’ record and the signs on the day prevail over these figures.',
    change: 'Change the details',
    whichSection: 'More than one section ends there. Which did you drive?',
    repeatedHour: 'The clocks went back that night, so this time came twice. Both were searched.',
    withdrawn: (date: string) =>
      `In the list of ${date} this section is withdrawn. It may have been in force on your date.`,
    trip: {
      title: 'Your trip',
      onTicket: 'The cameras',
      byGps: 'Your GPS',
      none: 'No saved trip fits this section and time.',
      elsewhere: 'Around that time you drove:',
      onRoadLength: (road: string, speed: string) =>
        `On the road’s length of ${road}, this trip’s average is ${speed}.`,
      open: 'Open the trip',
    },
    figures: 'The ticket’s figures',
    limit: {
      agrees: 'The limit agrees',
      differs: 'The limit differs',
      unchecked: 'The limit was not checked',
      listed: (vehicle: string, limit: string, date: string) =>
        `${vehicle}: ${limit} in the list of ${date}. Signs can set less.`,
      unlisted: 'This section is not in the app’s list.',
    },
    sum: {
      agrees: 'The arithmetic agrees',
      differs: 'The arithmetic differs',
      unchecked: 'The arithmetic was not checked',
      fromTimes: 'The speed from the two times',
      needs: 'It needs both times and the length.',
      implies: (length: string, time: string) =>
        `It needs both times. At the ticket’s speed, ${length} take ${time}.`,
    },
    length: {
      differs: 'The length differs',
      detail: (stated: string, road: string, speed: string) =>
        `The stated length is ${stated}, but on the map the road measures ${road}. On that, the average is ${speed}.`,
    },
    fineOnThat: (fine: string) => `The fine on that figure: ${fine}.`,
    either: (lower: string, higher: string) => `${lower} or ${higher}`,
    fine: {
      title: 'The fine',
      measured: 'Measured',
      tolerance: 'Tolerance',
      charged: 'After the tolerance',
      toleranceRule: 'The agency deducts 3 km/h up to 100 km/h, and 3% above.',
      betweenBands: 'The speed lies between two bands, so the fine depends on how it was rounded.',
      none: 'none',
      notOver: 'On these figures the speed is not over the limit. Check them against the ticket.',
      band: (from: number, to: string) => `${from}–${to} over the limit`,
      inLeva: (leva: number) => `${leva} leva in the Act.`,
      reduced: (amount: string) => `${amount} if paid within 14 days.`,
      ban: (months: number) => `Also a driving ban of ${months} months.`,
    },
    deadlines: {
      title: 'Deadlines',
      object: 'Object in writing',
      payOrAppeal: 'Pay 70%, name another driver, or appeal',
      by: (date: string) => `By ${date}`,
      within: (days: number) => `Within ${days} days of receipt`,
      upheld: 'A fine that is upheld on appeal is due in full.',
    },
  },
  bg: {
    notAdvice: (date) => `Това не е правен съвет. Закон за движението по пътищата към ${date}`,
    noVerdict:
      'По фиша могат да се произнесат само полицията или съдът. Записът от камерите и знаците в деня на нарушението имат предимство пред тези данни.',
    change: 'Промени данните',
    whichSection: 'Там свършва повече от една отсечка. По коя сте минали?',
    repeatedHour:
      'В тази нощ часовниците са върнати назад и този час е настъпил два пъти. Проверени са и двата.',
    withdrawn: (date) =>
      `В списъка от ${date} тази отсечка е премахната. Може да е действала на вашата дата.`,
    trip: {
      title: 'Вашето преминаване',
      onTicket: 'По камерите',
      byGps: 'По GPS',
      none: 'Няма записано преминаване за тази отсечка и този час.',
      elsewhere: 'Около този час сте минали през:',
      onRoadLength: (road, speed) =>
        `По дължината на пътя от ${road} средната скорост на преминаването е ${speed}.`,
      open: 'Отвори преминаването',
    },
    figures: 'Данните от фиша',
    limit: {
      agrees: 'Ограничението съвпада',
      differs: 'Ограничението се различава',
      unchecked: 'Ограничението не е проверено',
      listed: (vehicle, limit, date) =>
        `${vehicle}: по списъка от ${date} е ${limit}. Знаците може да налагат по-ниско.`,
      unlisted: 'Тази отсечка не е в списъка на приложението.',
    },
    sum: {
      agrees: 'Сметката съвпада',
      differs: 'Сметката се различава',
      unchecked: 'Сметката не е проверена',
      fromTimes: 'Скоростта по двата часа',
      needs: 'Нужни са двата часа и дължината.',
      implies: (length, time) =>
        `Нужни са двата часа. Със скоростта от фиша ${length} се изминават за ${time}.`,
    },
    length: {
      differs: 'Дължината се различава',
      detail: (stated, road, speed) =>
        `Обявената дължина е ${stated}, а по картата пътят е ${road}. По него средната скорост е ${speed}.`,
    },
    fineOnThat: (fine) => `Глоба при тази стойност: ${fine}.`,
    either: (lower, higher) => `${lower} или ${higher}`,
    fine: {
      title: 'Глобата',
      measured: 'Измерена',
      tolerance: 'Толеранс',
      charged: 'След толеранса',
      toleranceRule: 'Приспадат се 3 км/ч до 100 км/ч и 3% над това.',
      betweenBands: 'Скоростта е между две степени и глобата зависи от закръглянето.',
      none: 'няма',
      notOver: 'По тези данни скоростта не е над ограничението. Сверете ги с фиша.',
      band: (from, to) => `Превишение с ${from}–${to}`,
      inLeva: (leva) => `${leva} лева по закона.`,
      reduced: (amount) => `${amount} при плащане до 14 дни.`,
      ban: (months) => `И лишаване от право на управление за ${months} месеца.`,
    },
    deadlines: {
      title: 'Срокове',
      object: 'Писмено възражение',
      payOrAppeal: 'Плащане на 70%, посочване на друг водач или обжалване',
      by: (date) => `До ${date}`,
      within: (days) => `До ${days} дни от връчването`,
      upheld: 'Глоба, потвърдена след обжалване, се дължи в пълен размер.',
    },
  },
});
