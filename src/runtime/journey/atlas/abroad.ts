/** Where travellers really come from and go to, by the crossing that they usually take. */
export const BEYOND_CROSSING: Partial<Record<string, readonly (readonly string[])[]>> = {
  Ruse: [['Bucharest', 'București', 'Букурещ', 'Bukarest', 'Bükreş']],
  Vidin: [['Craiova', 'Крайова']],
  Durankulak: [['Constanța', 'Констанца', 'Konstanza', 'Köstence']],
  Kalotina: [
    ['Belgrade', 'Belgrad', 'Beograd', 'Белград'],
    ['Niš', 'Ниш'],
  ],
  'Kapitan Andreevo': [
    ['Istanbul', 'Истанбул'],
    ['Edirne', 'Одрин'],
  ],
  Kulata: [
    ['Thessaloniki', 'Солун', 'Salonic', 'Saloniki', 'Selanik'],
    ['Halkidiki', 'Chalkidiki'],
    ['Athens', 'Атина', 'Atena', 'Athen'],
  ],
  Makaza: [
    ['Thassos', 'Thasos', 'Тасос'],
    ['Alexandroupoli', 'Александруполис'],
    ['Komotini', 'Гюмюрджина', 'Gümülcine'],
  ],
  Gyueshevo: [['Skopje', 'Скопие', 'Üsküp']],
};
