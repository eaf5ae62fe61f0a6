import { defineMessages } from '../language';

/** The places that drivers know a road by, from west to east or from north to south. */
export const roadPlaces = defineMessages({
  en: new Map([
    ['A1', ['Sofia', 'Plovdiv', 'Burgas']],
    ['A2', ['Sofia', 'Shumen', 'Varna']],
    ['A3', ['Sofia', 'Blagoevgrad', 'Kulata']],
    ['A4', ['Chirpan', 'Kapitan Andreevo']],
    ['A6', ['Kalotina', 'Sofia']],
    ['I-1', ['Vidin', 'Sofia', 'Kulata']],
    ['I-2', ['Ruse', 'Razgrad', 'Varna']],
    ['I-3', ['Botevgrad', 'Pleven', 'Byala']],
    ['I-4', ['Yablanitsa', 'Veliko Tarnovo', 'Shumen']],
    ['I-5', ['Ruse', 'Stara Zagora', 'Makaza']],
    ['I-6', ['Gyueshevo', 'Sofia', 'Burgas']],
    ['I-8', ['Kalotina', 'Sofia', 'Kapitan Andreevo']],
    ['II-55', ['Veliko Tarnovo', 'Svilengrad']],
  ]),
  bg: new Map([
    ['A1', ['София', 'Пловдив', 'Бургас']],
    ['A2', ['София', 'Шумен', 'Варна']],
    ['A3', ['София', 'Благоевград', 'Кулата']],
    ['A4', ['Чирпан', 'Капитан Андреево']],
    ['A6', ['Калотина', 'София']],
    ['I-1', ['Видин', 'София', 'Кулата']],
    ['I-2', ['Русе', 'Разград', 'Варна']],
    ['I-3', ['Ботевград', 'Плевен', 'Бяла']],
    ['I-4', ['Ябланица', 'Велико Търново', 'Шумен']],
    ['I-5', ['Русе', 'Стара Загора', 'Маказа']],
    ['I-6', ['Гюешево', 'София', 'Бургас']],
    ['I-8', ['Калотина', 'София', 'Капитан Андреево']],
    ['II-55', ['Велико Търново', 'Свиленград']],
  ]),
});
