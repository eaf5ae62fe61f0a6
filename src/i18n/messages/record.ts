import { defineMessages } from '../language';

/** The one-page record of a trip. */
export const recordMessages = defineMessages({
  en: {
    offer: 'One-page record',
    offerDetail: 'Print it or save it as a PDF, with the graph and the method.',
    print: 'Print or save',
    printInBulgarian: 'In Bulgarian',
    title: 'GPS record of a pass through an average-speed zone',
    result: 'Result',
    methodHeading: 'Method',
    method: [
      'The driver’s phone recorded its GPS position during the pass. The time at each camera is interpolated between the positions before and after it. The average is the zone’s length, as listed in the app on that day, divided by the time between the cameras. It is rounded to a whole km/h and compared with the limit, with no tolerance.',
      'The figures are estimates. A phone is not a certified measuring instrument, and its clock may differ from the cameras’. Road signs prevail over the limit given here.',
    ],
    timeZone: (offset: string) => `Times are Bulgarian time (${offset}).`,
    madeBy: (app: string, date: string, id: string) => `Made with ${app} on ${date}. Trip ${id}.`,
  },
  bg: {
    offer: 'Справка на една страница',
    offerDetail: 'Отпечатайте я или я запазете като PDF, с графиката и метода.',
    print: 'Печат или PDF',
    printInBulgarian: 'На български',
    title: 'Справка по GPS за преминаване през отсечка за средна скорост',
    result: 'Резултат',
    methodHeading: 'Метод',
    method: [
      'Телефонът на водача е записвал местоположението си по GPS по време на преминаването. Часът при всяка камера е интерполиран между позициите преди и след нея. Средната скорост е дължината на отсечката според списъка в приложението към този ден, разделена на времето между камерите. Тя се закръгля до цял км/ч и се сравнява с ограничението, без толеранс.',
      'Стойностите са приблизителни. Телефонът не е одобрено средство за измерване и часовникът му може да се различава от този на камерите. Пътните знаци имат предимство пред посоченото тук ограничение.',
    ],
    timeZone: (offset) => `Часовете са в българско време (${offset}).`,
    madeBy: (app, date, id) => `Изготвена на ${date} с приложението „${app}“. Преминаване ${id}.`,
  },
});
