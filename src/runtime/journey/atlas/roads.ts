/**
 * A road as an atlas draws it in a strip: its towns and junctions in order, with the kilometres
 * between them. `-48@45-` is 48 km at a usual 45 km/h, where that is not the speed of the road's
 * class. Two roads that name the same two points in a row share that stretch.
 */
type Strip = [road: string, course: string];

/** What a car averages, villages and all, by the letters that a road's number begins with. */
export const USUAL_KMH: Readonly<Record<string, number>> = { A: 120, I: 78, II: 70, III: 62 };

/** Streets and local roads, which no route is named by. */
export const STREET = '';
export const STREET_KMH = 45;

// prettier-ignore
export const STRIPS: readonly Strip[] = [
  ['A1', `Sofia east -12- Novi Han exit -23- Ihtiman north -12- Mirovo exit -23- Tserovo exit
    -11- Kalugerovo exit -10- Pazardzhik exit -22- Tsalapitsa exit -8- Plovdiv west
    -6- Plovdiv north -7- Plovdiv east -34- Plodovitovo -7- Chirpan west -9- Chirpan east
    -24- Stara Zagora exit -33- Nova Zagora exit -35- Sliven exit -15- Zimnitsa exit
    -34- Karnobat exit -26- Balgarovo exit -9- Vetren`],
  ['A2', `Sofia north-east -14- Eleshnitsa exit -19- Vitinya -14@105- Botevgrad exit
    -6- Pravets exit -16@110- Dzhurovo exit -11- Yablanitsa north -8- Boaza -11- Dermantsi exit
    -4- Ugarchin exit`],
  ['A2', `Buhovtsi -16- Belokopitovo -11- Shumen exit -14- Kaspichan exit -22- Provadia exit
    -13- Devnya exit -23- Aksakovo exit -8@55- Varna`],
  ['A3', `Lyulin -19@110- Pernik exit -18- Dolna Dikanya -18- Dupnitsa north -6- Dupnitsa south
    -19- Kocherinovo exit -11- Blagoevgrad west -7- Blagoevgrad south -9@100- Simitli
    -3@90- Krupnik`],
  ['A3', `Kresna south -8- Strumyani -10- Sandanski west -7- Sandanski south -9- Marikostinovo
    -6- Kulata border`],
  ['A4', `Plodovitovo -36- Haskovo exit -25- Harmanli north -5- Harmanli east -18- Lyubimets exit
    -11- Svilengrad west -3- Svilengrad north -14- Kapitan Andreevo border`],
  ['A5', 'Varna -13@75- Priseltsi'],
  ['A6', `Kalotina border -13@110- Dragoman -13- Slivnitsa -5- Slivnitsa east -15- Kostinbrod exit
    -1- Sofia north-west -6- Sofia north -11@110- Sofia north-east`],

  ['I-1', `Vidin border -11- Vidin west -8- Dunavtsi -14- Sratsimirovo -9@90- Dimovo
    -19@85- Ruzhintsi -48- Montana -39@75- Vratsa -15@80- Mezdra -5- Rebarkovo -29@90- Botevgrad
    -24@50- Churek -23@65- Dolni Bogrov -5- Sofia north-east`],
  ['I-1', `Dupnitsa north -5@55- Dupnitsa -22@72- Kocherinovo exit -3@65- Kocherinovo
    -10@60- Blagoevgrad -7@60- Blagoevgrad south`],
  ['I-1', 'Krupnik -16@62- Kresna -4@60- Kresna south'],
  ['I-1', 'Strumyani -11@65- Sandanski -8@60- Sandanski south'],
  ['I-2', `Ruse border -7@60- Ruse south -35- Tsar Kaloyan -26- Razgrad -27- Kamenyak
    -12- Belokopitovo -7- Shumen north -5- Shumen east -16- Kaspichan -5@55- Novi Pazar
    -38@72- Devnya -31@62- Varna`],
  ['I-3', `Byala bridge -13@84- Maslarevo -14@84- Gorna Studena -16@84- Kozar Belene -6- Balgarene
    -32@84- Pleven east -15@84- Pleven west -9- Dolni Dabnik -28@74- Radomirtsi -7@62- Lukovit
    -17@66- Koritna -2- Yablanitsa north -3@55- Yablanitsa -29@55- Pravets -12@60- Botevgrad`],
  ['I-4', `Koritna -8@70- Boaza -26- Mikre -16@84- Ablanitsa -17@84- Lovech east -18@84- Sevlievo
    -16@84- Dobromirka -27- Tarnovo south -9- Lyaskovets south -21- Kesarevo -22- Antonovo
    -25- Omurtag north -23@74- Targovishte -14- Buhovtsi -4- Makariopolsko -15- Belokopitovo`],
  ['I-5', `Ruse south -28- Dve Mogili turn -13- Borovo -9- Byala (Ruse) -7- Byala bridge
    -9- Polski Trambesh -23- Polikraishte -5- Samovodene -7@70- Veliko Tarnovo -3@60- Tarnovo south
    -4- Debelets -16- Dryanovo -20@68- Gabrovo -36@48- Shipka -12@65- Kazanlak -8@65- Kazanlak east
    -6- Tulovo -20@70- Stara Zagora -4@50- Stara Zagora south -7- Stara Zagora exit
    -35- Dimitrovgrad -5@65- Haskovo exit -5- Haskovo north -5@55- Haskovo -32@72- Chernoochene
    -15@68- Kardzhali -14- Momchilgrad -15- Podkova -19- Makaza border`],
  ['I-6', `Gyueshevo border -22@65- Kyustendil -45@76- Radomir -12@68- Pernik -7@65- Daskalovo
    -13@68- Knyazhevo`],
  // Listed after the I-6, whose number tells this way out of Sofia from the A3 and I-1 beyond it.
  ['I-1', 'Knyazhevo -13@68- Daskalovo'],
  ['I-6', `Sofia north-east -5- Dolni Bogrov -11- Grigorevo -13@84- Sarantsi -35@74- Zlatitsa
    -4@55- Pirdop -15@84- Koprivshtitsa turn -11@62- Klisura -17@84- Karnare -12- Sopot
    -5@55- Karlovo -17@68- Kalofer -17@84- Gabarevo -21@84- Kazanlak -8@65- Kazanlak east
    -6- Maglizh -21@84- Nikolaevo -2- Gurkovo south -42@84- Sliven west -7- Sliven south
    -6- Sliven east -22- Petolachka -28- Karnobat -25- Aytos -19- Vetren -5@90- Burgas north
    -6@55- Burgas`],
  ['I-7', `Silistra border -2@45- Silistra -22@72- Alfatar -19- Dulovo -67@72- Shumen north
    -5- Shumen east -7- Shumen south -17@70- Veliki Preslav`],
  ['I-7', `Mokren -13@70- Petolachka -10- Zimnitsa -3- Zimnitsa exit -10- Yambol east -12- Okop
    -26- Elhovo -5- Elhovo south -21- Lesovo border`],
  ['I-8', 'Slivnitsa east -13- Bozhurishte -4@65- Sofia west'],
  ['I-8', `Novi Han exit -15@55- Vakarel -11@60- Ihtiman north -6@65- Ihtiman -6@65- Mirovo exit
    -13@55- Kostenets -22@58- Belovo -10@65- Septemvri -10@70- Zvanichevo -7@60- Pazardzhik
    -29@72- Plovdiv ring west -7@45- Plovdiv -6@45- Plovdiv ring east -11@70- Sadovo -10- Popovitsa
    -14- Debar -35@72- Haskovo north -5@55- Haskovo -32@70- Harmanli -19@70- Lyubimets
    -14@65- Svilengrad -15@60- Kapitan Andreevo border`],
  ['I-9', `Durankulak border -24- Shabla -20- Kavarna -17@72- Balchik -12@55- Albena
    -13@55- Golden Sands -17@58- Varna -13@75- Priseltsi -41@68- Byala (Varna) -7@60- Obzor
    -31@52- Sunny Beach -8@65- Aheloy -10- Pomorie -10- Sarafovo -9@60- Burgas
    -7@50- Burgas south -6- Kraymorie -72@58- Malko Tarnovo border`],

  ['II-11', 'Dunavtsi -44@60- Lom -42@65- Kozloduy -17@65- Mizia -15@65- Oryahovo -96@58- Nikopol'],
  ['II-12', 'Vidin -30@62- Bregovo border'],
  ['II-13', `Montana -50@64- Borovan -17- Byala Slatina -14- Knezha -17- Iskar
    -16- Dolni Dabnik`],
  ['II-14', 'Vidin -4@45- Vidin west -29- Kula -13- Vrashka Chuka border'],
  ['II-15', 'Vratsa -32- Borovan -31- Mizia -15@65- Oryahovo -2@45- Oryahovo border'],
  ['II-16', 'Rebarkovo -50@52- Svoge -26@52- Novi Iskar -7@55- Sofia north'],
  ['II-17', 'Botevgrad -5@75- Botevgrad exit'],
  ['II-18', `Sofia north-east -9@80- Sofia east -5@80- Sofia south -15@75- Knyazhevo
    -7@55- Lyulin -2@80- Sofia west -4@85- Sofia north-west -12@60- Novi Iskar`],
  ['II-19', `Simitli -35@64- Razlog west -6- Bansko -6@60- Dobrinishte -43@66- Gotse Delchev
    -20- Ilinden border`],
  ['II-21', 'Ruse -6@48- Ruse border -18- Slivo Pole -38@78- Tutrakan -60@78- Silistra'],
  ['II-23', 'Ruse south -50@66- Kubrat -33@66- Isperih -32@66- Dulovo'],
  ['II-27', 'Kaspichan exit -3@55- Novi Pazar -72- Dobrich -34- Balchik'],
  ['II-29', `Aksakovo exit -2@60- Aksakovo -40@76- Dobrich -24- General Toshevo
    -15- Kardam border`],
  ['II-34', 'Pleven east -44@65- Nikopol -2@45- Nikopol border'],
  ['II-35', 'Pleven -35- Lovech -14@65- Ablanitsa -19@65- Troyan -47@48- Karnare'],
  ['II-37', 'Dzhurovo exit -17@58- Etropole'],
  ['II-37', `Zlatitsa -34@48- Panagyurishte -35@66- Pazardzhik exit -8@60- Pazardzhik
    -21@64- Peshtera -16@50- Batak -50@45- Dospat`],
  ['II-44', 'Sevlievo -28@65- Gabrovo'],
  ['II-48', 'Omurtag north -2@55- Omurtag -36@58- Kotel -25@60- Mokren'],
  ['II-49', 'Targovishte -14- Manastirtsi -23@66- Razgrad -36@66- Kubrat -35@64- Tutrakan'],
  ['II-51', 'Byala (Ruse) -49- Popovo -31- Manastirtsi -3- Loznitsa -15- Kamenyak'],
  ['II-52', 'Nikopol -28@58- Belene -24@64- Svishtov'],
  ['II-53', `Polikraishte -10@58- Gorna Oryahovitsa -3@45- Lyaskovets -3@55- Lyaskovets south
    -30@58- Elena -69@46- Sliven -6@55- Sliven south -14@84- Sliven exit -9@65- Yambol
    -4@45- Yambol east -62@64- Sredets`],
  ['II-54', 'Svishtov -41@62- Byala bridge'],
  ['II-55', `Debelets -7- Kilifarevo south -15- Voneshta Voda -33@68- Gurkovo -2- Gurkovo south
    -33@61- Nova Zagora -24@62- Novoselets -42@55- Sakar -30@62- Svilengrad north
    -3@50- Svilengrad`],
  ['II-56', `Shipka -18@62- Gabarevo -5- Pavel Banya -38@52- Brezovo -16- Rakovski
    -13- Plovdiv east -8@65- Plovdiv ring east -7@60- Plovdiv ring south`],
  ['II-57', 'Stara Zagora south -29- Radnevo -17@62- Novoselets'],
  ['II-58', 'Asenovgrad -58@58- Chernoochene'],
  ['II-59', 'Momchilgrad -32@52- Krumovgrad -58@50- Ivaylovgrad -8@50- Ivaylovgrad border'],
  ['II-62', `Kyustendil -36@66- Dupnitsa south -4@45- Dupnitsa -14@62- Sapareva Banya
    -27@64- Samokov`],
  ['II-63', 'Pernik -20@64- Breznik -31@60- Tran -20@58- Strezimirovtsi border'],
  ['II-64', 'Karlovo -10- Banya -39- Plovdiv north -7@45- Plovdiv'],
  ['II-66', `Sliven -7@55- Sliven west -29@74- Nova Zagora -33- Stara Zagora -30@66- Chirpan east
    -9- Chirpan -27@62- Popovitsa`],
  ['II-71', 'Silistra -66- Karapelit -25- Dobrich -33@66- Albena'],
  ['II-73', `Shumen -7@52- Shumen south -20@76- Smyadovo -11@76- Veselinovo -36@66- Lozarevo
    -19@76- Karnobat`],
  ['II-74', 'Targovishte -25@64- Veliki Preslav'],
  ['II-74', 'Targovishte -35- Popovo'],
  ['II-76', 'Elhovo south -21@66- Topolovgrad -19@60- Sakar -26@62- Harmanli east -3@50- Harmanli'],
  ['II-79', 'Elhovo -22- Bolyarovo -44- Sredets -25- Burgas south'],
  ['II-80', 'Svilengrad west -7- Kapitan Petko Voyvoda border'],
  ['II-81', 'Kostinbrod exit -6@60- Kostinbrod -70@59- Berkovitsa -24- Montana -49- Lom'],
  ['II-82', 'Kostenets -8@58- Dolna Banya -18@52- Borovets -10@55- Samokov -44@60- Sofia south'],
  ['II-84', `Zvanichevo -39@56- Velingrad -16@48- Yundola -22@52- Yakoruda -27@64- Razlog
    -3@55- Razlog west`],
  ['II-86', `Plovdiv west -6- Plovdiv ring west -14- Plovdiv ring south -12- Asenovgrad
    -53@56- Chepelare -10@52- Pamporovo -16@48- Smolyan -22@55- Srednogortsi -8@55- Rudozem
    -12@52- Rudozem border`],
  ['II-99', `Kraymorie -15@80- Chernomorets -8- Sozopol -21- Primorsko -5- Kiten -12- Tsarevo
    -64@40- Malko Tarnovo border`],

  ['III-102', 'Dimovo -19@55- Belogradchik -19@50- Ruzhintsi'],
  ['III-103', 'Mezdra -51@54- Koritna'],
  ['III-105', 'Eleshnitsa exit -6- Grigorevo -5@52- Elin Pelin -7@56- Novi Han exit'],
  ['III-106', 'Blagoevgrad -5@55- Blagoevgrad west -21@55- Stanke Lisichkovo border'],
  ['III-107', 'Kocherinovo -9@55- Rila'],
  ['III-108', 'Sandanski south -15- Petrich'],
  ['III-109', 'Sandanski south -12@52- Melnik'],
  ['III-141', 'Sratsimirovo -26@55- Kula'],
  ['III-197', 'Gotse Delchev -51@48- Dospat -38@46- Devin'],
  ['III-198', 'Gotse Delchev -57@46- Marikostinovo -13- Petrich -23@68- Zlatarevo border'],
  ['III-204', 'Razgrad -35- Popovo'],
  ['III-205', 'Razgrad -36- Isperih'],
  ['III-207', 'Alfatar -27- Tervel -19- Karapelit'],
  ['III-208', 'Provadia exit -12- Provadia -75@56- Aytos'],
  ['III-293', 'Dobrich -51- Krushari border'],
  ['III-301', 'Kozar Belene -6- Levski -47- Lovech'],
  ['III-303', 'Levski -25@58- Pavlikeni -40@58- Veliko Tarnovo'],
  ['III-305', 'Pleven west -44@65- Dermantsi exit'],
  ['III-305', 'Boaza -22@58- Teteven'],
  ['III-306', 'Lukovit -13- Cherven Bryag -29- Knezha -31- Oryahovo'],
  ['III-307', 'Ugarchin exit -12@55- Ugarchin -13@55- Mikre'],
  ['III-401', 'Mikre -22- Lovech -19@66- Lovech east'],
  ['III-405', 'Svishtov -26- Gorna Studena -22- Pavlikeni -27@56- Dobromirka'],
  ['III-488', 'Kotel -48@45- Sliven'],
  ['III-501', 'Dve Mogili -14@55- Borovo'],
  ['III-504', 'Maslarevo -38@58- Samovodene'],
  ['III-514', 'Veliko Tarnovo -9@50- Gorna Oryahovitsa'],
  ['III-552', 'Gabrovo -19@48- Tryavna -22@42- Voneshta Voda'],
  ['III-554', `Nova Zagora -5@55- Nova Zagora exit -20@66- Radnevo -22- Galabovo -14- Simeonovgrad
    -10- Harmanli north -4@55- Harmanli`],
  ['III-597', 'Lyubimets -50@52- Ivaylovgrad'],
  ['III-601', 'Kyustendil -27@50- Oltomantsi border'],
  ['III-606', 'Koprivshtitsa turn -13@52- Koprivshtitsa'],
  ['III-609', 'Dryanovo -18@52- Tryavna'],
  ['III-627', 'Dolna Dikanya -19- Radomir'],
  ['III-641', 'Banya -16- Kalofer'],
  ['III-642', 'Banya -13- Hisarya'],
  ['III-662', 'Nova Zagora -32@55- Tvarditsa'],
  ['III-666', 'Plodovitovo -25- Brezovo'],
  ['III-667', 'Plodovitovo -12- Parvomay -4@50- Debar'],
  ['III-795', 'Karnobat -5- Karnobat exit'],
  ['III-822', 'Samokov -34@52- Ihtiman north'],
  ['III-842', 'Belovo -26@42- Yundola'],
  ['III-865', 'Kardzhali -31@50- Ardino -30@48- Srednogortsi'],
  ['III-866', `Tsalapitsa exit -10@55- Stamboliyski -13@55- Krichim -50@46- Devin
    -36@46- Pamporovo`],
  ['III-867', 'Srednogortsi -6@52- Madan -27@50- Zlatograd -32@56- Podkova'],
  ['III-902', 'Albena -27@66- Aksakovo'],
  ['III-1001', 'Vitinya -13@50- Sarantsi'],
  ['III-3006', 'Radomirtsi -10- Cherven Bryag'],
  ['III-7305', 'Veselinovo -58@52- Aytos'],
  ['III-7306', 'Lozarevo -9- Sungurlare -21@58- Petolachka'],

  [STREET, 'Sofia east -12@58- Sofia -12@52- Sofia north-east'],
  [STREET, 'Sofia north -8@40- Sofia -12@50- Sofia south'],
  [STREET, 'Sofia west -9- Sofia -8- Knyazhevo'],
  [STREET, 'Lyulin -9- Sofia -11- Kostinbrod exit'],
  [STREET, 'Daskalovo -1@50- Pernik exit'],
  [STREET, 'Pravets exit -4- Pravets -13- Etropole'],
  [STREET, 'Pleven west -8@55- Pleven -8@55- Pleven east'],
  [STREET, 'Vidin border -7@50- Vidin -10@58- Dunavtsi'],
  [STREET, 'Ruse -3- Ruse south'],
  [STREET, 'Dve Mogili turn -3- Dve Mogili'],
  [STREET, 'Kesarevo -10@60- Strazhitsa -32@58- Popovo'],
  [STREET, 'Debelets -6@60- Kilifarevo -2- Kilifarevo south'],
  [STREET, 'Shumen north -5- Shumen -6@50- Shumen east -4@80- Shumen exit'],
  [STREET, 'Kaspichan -2- Kaspichan exit'],
  [STREET, 'Devnya -2- Devnya exit'],
  [STREET, 'Silistra -33@60- Kaynardzha border -30@52- Alfatar'],
  [STREET, 'Dulovo -26@60- Tervel'],
  [STREET, 'Balgarene -29@58- Belene'],
  [STREET, 'Svishtov -3- Svishtov border'],
  [STREET, 'Sandanski west -4@50- Sandanski'],
  [STREET, 'Tserovo exit -17@58- Septemvri -30@54- Velingrad'],
  [STREET, 'Kalugerovo exit -14@55- Septemvri'],
  [STREET, 'Plovdiv west -9@55- Plovdiv -7- Plovdiv ring south'],
  [STREET, 'Plovdiv north -35@66- Hisarya'],
  [STREET, 'Chirpan west -3- Chirpan'],
  [STREET, 'Maglizh -5@62- Tulovo'],
  [STREET, 'Gurkovo -10@55- Tvarditsa -36@60- Sliven west'],
  [STREET, 'Sliven -8@52- Sliven east'],
  [STREET, 'Zimnitsa exit -12@62- Yambol -13@60- Okop'],
  [STREET, 'Zimnitsa -8@55- Straldzha -8@55- Petolachka'],
  [STREET, 'Burgas north -8@80- Sarafovo'],
  [STREET, 'Balgarovo exit -15@65- Aytos'],
  [STREET, 'Aheloy -8@55- Nesebar -4- Sunny Beach -6- Sveti Vlas'],
  [STREET, 'Zlatograd -6- Zlatograd border'],
  [STREET, 'Lyubimets exit -3- Lyubimets'],
  [STREET, 'Haskovo -29@58- Simeonovgrad'],
  [STREET, 'Stara Zagora exit -35@58- Galabovo -46@56- Topolovgrad'],
  [STREET, 'Tsarevo -14@55- Ahtopol'],
];

/** Each European route, by enough of its points to keep the fastest way on it. */
export const E_ROADS: Readonly<Record<string, readonly string[]>> = {
  E70: ['Ruse border', 'Varna'],
  E79: ['Vidin border', 'Botevgrad', 'Kulata border'],
  E80: ['Kalotina border', 'Kapitan Andreevo border'],
  E83: ['Byala bridge', 'Lukovit', 'Sofia'],
  E85: ['Ruse border', 'Gabrovo', 'Kazanlak', 'Haskovo exit', 'Kapitan Petko Voyvoda border'],
  E87: ['Durankulak border', 'Golden Sands', 'Burgas', 'Malko Tarnovo border'],
  E772: ['Yablanitsa', 'Omurtag north', 'Belokopitovo'],
  E773: ['Plodovitovo', 'Burgas'],
  E871: ['Gyueshevo border', 'Radomir', 'Sofia'],
};
