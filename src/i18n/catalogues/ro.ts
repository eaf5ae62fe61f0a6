import type { Catalogue } from './en';

/** From 20 up a number takes "de", unless it ends in 01 to 19. */
function counted(count: number, one: string, many: string): string {
  if (count === 1) return `1 ${one}`;
  const takesDe = count >= 20 && (count % 100 === 0 || count % 100 >= 20);
  return takesDe ? `${count} de ${many}` : `${count} ${many}`;
}

const zones = (count: number): string => counted(count, 'tronson', 'tronsoane');
const trips = (count: number): string => counted(count, 'trecere', 'treceri');
const days = (count: number): string => counted(count, 'zi', 'zile');
const months = (count: number): string => counted(count, 'lună', 'luni');
/** A voice would read the digit as "unu". */
const kilometres = (km: number): string =>
  km === 1 ? 'un kilometru' : counted(km, 'kilometru', 'kilometri');

export const ro: Catalogue = {
  language: {
    name: 'Română',
    locale: 'ro-RO',
    script: 'latin',
    point: ',',
    units: { kmh: 'km/h', km: 'km', m: 'm', h: 'h', min: 'min', s: 's' },
    directions: { N: 'Spre nord', E: 'Spre est', S: 'Spre sud', W: 'Spre vest' },
  },

  common: {
    appName: 'Viteză medie',
    screens: {
      Welcome: 'Bun venit',
      Drive: 'La drum',
      Practice: 'Drum de probă',
      Zones: 'Tronsoane',
      Journey: 'Traseu',
      JourneyPlace: 'Localitate',
      JourneyMap: 'Hartă',
      MapFocus: 'Hartă',
      History: 'Istoric',
      TripDetail: 'Trecere',
      TripMap: 'Hartă',
      Ticket: 'Verificare amendă',
      Settings: 'Setări',
      Licences: 'Licențe',
      Privacy: 'Confidențialitate',
    },
    status: {
      safe: 'În regulă',
      watch: 'Atenție',
      over: 'Peste limită',
      notMeasured: 'Medie necunoscută',
      stale: 'Fără semnal GPS',
    },
    result: { under: 'În limită', over: 'Peste limită' },
    vehicles: {
      car: 'Mașină sau motocicletă',
      bus: 'Autobuz, microbuz sau cu remorcă',
      truck: 'Camion',
    },
    average: 'Viteza medie',
    limit: 'Limită',
    keepToLimit: 'Respectați limita',
    noZoneNearby: 'Niciun tronson aproape',
    outsideCoverage: 'În afara Bulgariei nu se detectează tronsoane',
    waitingForGps: 'Se așteaptă GPS',
    zoneAhead: 'Tronson în față',
    nextIn: (distance) => `Următorul în ${distance}`,
    left: (distance) => `Încă ${distance}`,
    unfinished: { left: 'Ați ieșit de pe tronson', exitUnseen: 'Fără semnal la ieșire' },
    zoneGone: 'Tronsonul nu mai este în listă',
    dataFrom: (date) => `Date din ${date}`,
    showOnMap: 'Arată pe hartă',
    back: 'Înapoi',
    done: 'Gata',
    dismiss: 'Închide',
    cancel: 'Renunță',
    tryAgain: 'Reîncearcă',
    disclaimer:
      'Valorile sunt estimări GPS. Controlul și orice toleranță țin de Administrația Națională de Taxare Rutieră din Bulgaria, iar indicatoarele au întotdeauna prioritate. Aplicația nu înlocuiește condusul prudent.',
  },

  vehicles: {
    title: 'Vehicul',
    includes: {
      car: 'Până la 3,5\u00A0t, fără remorcă. Categoriile\u00A0A\u00A0și\u00A0B.',
      bus: 'Inclusiv autoturism cu remorcă sau rulotă și camion de 3,5–7,5\u00A0t. Categoriile BE, C1 și D.',
      truck: 'Peste 7,5\u00A0t. Categoriile C și CE.',
    },
    roads: { motorway: 'Autostradă', expressway: 'Drum expres', other: 'Alt drum' },
  },

  voice: {
    started: {
      car: 'Urmărirea este pornită, pentru autoturism sau motocicletă.',
      bus: 'Urmărirea este pornită, pentru autobuz sau vehicul cu remorcă.',
      truck: 'Urmărirea este pornită, pentru camion.',
    },
    approach: 'Urmează un tronson cu radar de viteză medie.',
    entry: (limit, km) => `Început de tronson. Limita ${limit}, pe ${kilometres(km)}.`,
    nextEntry: (limit, km) => `Tronson nou. Limita ${limit}, pe ${kilometres(km)}.`,
    slowTo: (speed) => `Reduceți la ${speed}.`,
    atMost: (speed) => `Cel mult ${speed}.`,
    tooHigh: 'Media este prea mare. Respectați limita.',
    over: 'Media este peste limită. Respectați limita.',
    recovered: 'Media este din nou în regulă.',
    exit: {
      under: (avg) => `Sfârșit de tronson. Media ${avg}.`,
      over: (avg) => `Sfârșit de tronson. Media ${avg}, peste limită.`,
    },
    earlierExit: {
      under: (avg) => `Tronsonul anterior: media ${avg}.`,
      over: (avg) => `Tronsonul anterior: media ${avg}, peste limită.`,
    },
    zoneEnd: 'Sfârșit de tronson.',
    notMeasured: {
      entryUnseen: 'Sunteți pe un tronson cu radar. Nu vă știu viteza medie.',
      left: 'Ați ieșit de pe tronson.',
      exitUnseen: 'Sfârșit de tronson. Nu vă știu viteza medie.',
      blind: 'Fără semnal GPS. Nu vă pot avertiza.',
    },
    resumed: 'Măsor din nou.',
    average: (avg) => `Media ${avg}.`,
    toGo: (km) => `Încă ${kilometres(km)} din tronson.`,
    autoStop: 'Aplicația nu mai urmărește viteza medie, pentru că vehiculul este parcat.',
    interrupted: 'Aplicația nu mai urmărește viteza medie. Deschideți-o când sunteți în siguranță.',
    slowRate: 'Aplicația poate rata un tronson. Deschideți-o când sunteți în siguranță.',
    offScreen: 'Țineți aplicația pe ecran. Cât este ascunsă, nu vă poate avertiza.',
    soundCheck: 'Probă de sunet. Așa veți auzi alertele.',
  },

  liveDisplay: {
    name: 'Media în timp real',
    average: (speed) => `Media ${speed}`,
    hold: (speed) => `Reduceți la ${speed}`,
    limit: (kmh) => `Limita ${kmh}`,
    upTo: (speed) => `Max. până la final ${speed}`,
    startsIn: (distance) => `Începe în ${distance}`,
    atZone: 'Pe un tronson?',
    checkingRoad: 'Se verifică drumul',
    zoneEnded: 'Sfârșit de tronson',
    lastZone: {
      under: (speed) => `Anterior: ${speed}, în limită`,
      over: (speed) => `Anterior: ${speed}, peste limită`,
      notMeasured: 'Anterior: medie necunoscută',
    },
    asOf: (time) => `la ${time}`,
    noVoice: 'Vocea nu merge',
    commands: { mute: 'Fără sunet', unmute: 'Cu sunet', stop: 'Stop' },
    ifStaleLasts: 'Dacă persistă, deschideți aplicația',
    stoppedAt: (time) => `Urmărire oprită la ${time}`,
    parked: 'Vehiculul a stat parcat. Deschideți aplicația ca să reporniți.',
    retired: 'Afișarea s-a încheiat',
    stillTracking: 'Urmărirea continuă. Deschideți aplicația ca să revină afișarea.',
  },

  tracking: { title: 'Se caută tronsoane cu radar', body: 'Locația rămâne pe acest telefon.' },

  system: {
    launcherName: 'Viteză medie',
    locationWhileUsing:
      'Locația este folosită pentru a găsi tronsoanele de viteză medie și a vă calcula media pe ele. Nu părăsește niciodată acest telefon.',
    locationAlways:
      'Astfel, urmărirea pornită continuă și cu telefonul blocat sau cu altă aplicație pe ecran. Locația nu părăsește niciodată acest telefon.',
    motion: 'Aplicația nu cere și nu folosește date despre mișcare sau fitness.',
  },

  welcome: {
    next: 'Continuă',
    skip: 'Nu acum',
    practise: 'Drum de probă',
    step: (number, count) => `Pasul ${number} din ${count}`,
    language: 'Limbă',
    title: 'Aflați viteza medie înaintea camerei',
    purpose:
      'Pentru tronsoanele cu radar de viteză medie din Bulgaria. Vorbește peste aplicația de navigație și merge fără internet.',
    legend: {
      safe: 'Media se încadrează în limită.',
      watch: 'Este prea mare. Veți auzi ce viteză să țineți.',
      over: 'Va rămâne peste limită. Nu frânați brusc.',
    },
    permissions: {
      whileUsing: {
        title: 'Locație',
        detail: 'Cu locația exactă, aplicația găsește camerele și vă măsoară viteza.',
        note: 'Este folosită doar între „Start” și „Stop” și nu părăsește niciodată dispozitivul.',
        allow: 'Permite locația',
      },
      always: {
        title: 'Locație în fundal',
        detail:
          'Alegeți „întotdeauna”, ca urmărirea să fie cât mai sigură și să consume cât mai puțin cu telefonul blocat.',
        note: 'Opțional. Urmărirea merge tot doar între „Start” și „Stop”.',
        allow: 'Permite întotdeauna',
      },
      notifications: {
        title: 'Valori pe ecranul de blocare',
        detail:
          'O notificare silențioasă arată media și distanța rămasă, fără să deblocați telefonul.',
        note: 'Opțional. Alertele vocale merg și fără ea.',
        allow: 'Permite notificările',
      },
    },
    allowed: 'Acces permis',
    notAllowed: 'Acces refuzat. Puteți schimba asta mai târziu, din setările dispozitivului.',
    vehicle: {
      title: 'Ce conduceți?',
      detail: 'Limita depinde de vehicul. Îl puteți schimba în „Setări”.',
    },
  },

  drive: {
    start: 'Start',
    stop: 'Stop',
    keepMeasuring: 'Continuă',
    stopAnyway: 'Oprește totuși',
    off: 'Urmărirea este oprită',
    purpose:
      'Apăsați „Start” înainte să plecați. Între camere veți vedea și veți auzi media și ce viteză să țineți.',
    changeVehicle: (vehicle) => `${vehicle}. Schimbă vehiculul`,
    autoStopped: 'Oprire automată',
    autoStoppedWhy: 'Vehiculul a stat ore întregi. Apăsați „Start” înainte să plecați mai departe.',
    zoneCount: (count) => `${zones(count)} în Bulgaria`,
    problems: {
      notAsked: {
        title: 'Se așteaptă permisiunea',
        detail: 'Permiteți accesul la locație. Dacă nu vi se cere, apăsați din nou „Start”.',
      },
      denied: {
        title: 'Fără acces la locație',
        detail: 'Fără ea, aplicația nu vă poate măsura viteza.',
      },
      approximate: {
        title: 'Locația este doar aproximativă',
        detail: 'Activați locația exactă, ca aplicația să poată găsi camerele.',
      },
      insecureOrigin: {
        title: 'Locația cere o pagină securizată',
        detail: 'Deschideți aplicația prin HTTPS sau pe localhost.',
      },
      servicesOff: {
        title: 'Locația este dezactivată',
        detail: 'Activați-o pentru tot telefonul.',
      },
    },
    openSettings: 'Deschide setările',
    allowInBrowser: 'Permiteți-o pentru acest site, din pictograma de lângă bara de adrese.',
    stillBlocked: 'Este tot blocată. Permiteți locația în setările site-ului, apoi reîncărcați.',
    trackingRefused: {
      title: 'Sistemul a refuzat pornirea urmăririi',
      detail: 'Țineți aplicația pe ecran și apăsați din nou „Start”.',
    },
    notices: {
      slowRate: 'Pozițiile vin prea rar și o cameră poate fi ratată. Țineți aplicația pe ecran.',
      liveDisplay: {
        disabled: 'Valorile de pe ecranul de blocare sunt oprite din setările telefonului.',
        failed: 'Valorile nu pot apărea acum pe ecranul de blocare.',
      },
      voice: {
        inEnglish: 'Nu există voce pentru limba aleasă. Alertele sunt în engleză.',
        none: 'Nu este instalată o voce offline, deci alertele nu se aud.',
        failing: 'Ultima alertă nu a putut fi rostită.',
      },
    },
  },

  dashboard: {
    lastAverage: 'Ultima medie',
    currentSpeed: 'Viteza actuală',
    now: 'Acum',
    average: 'Media',
    hold: 'Mergeți cu cel mult',
    maxToEnd: 'Max. până la final',
    progress: 'De la camera de intrare la cea de ieșire',
    toEntry: 'Până la prima cameră',
    zoneLength: 'Lungime',
    checking: 'Se verifică drumul',
    headingUnknown: 'Gata de drum',
    hints: {
      waiting: 'Are nevoie de cer liber deasupra.',
      stale: 'Fără semnal nu se detectează tronsoane.',
      noReceiver: 'Nu aveți GPS? Apăsați „Stop”, apoi „Drum de probă”.',
      outside: 'Detectarea se reia la intrarea în Bulgaria.',
      checking: 'Este posibil să fiți pe un tronson.',
      headingUnknown: 'Sensul de mers se va ști după ce porniți.',
      none: 'Vă anunțăm înainte de următorul.',
    },
    finalAverage: 'Media finală',
    noResult: {
      left: 'Dacă reveniți, calculul continuă.',
      exitUnseen: 'Fără medie finală. Nu s-a salvat nimic.',
    },
    voiceAlerts: 'Alerte vocale',
  },

  practice: {
    simulated: 'Simulare. Nu se salvează nimic.',
    hints: {
      ahead: 'Simulare: urmează un tronson. Două camere vă cronometrează.',
      safe: 'Verde: media este în regulă, iar vocea tace.',
      overtaking: 'Acum mașina depășește și își consumă rezerva.',
      slowDown: 'Galben: reduceți la numărul mare. Frânați cu −.',
      obeying: 'Cu viteza aceasta încheiați tronsonul în limită.',
      tooLate: 'Prea târziu ca să coborâți media. Respectați limita.',
      yourTurn: 'Verde: e bine. Cu + auziți o alertă.',
    },
    moral: {
      under: 'Pe drum, reduceți viteza când vi se spune. Liniștea înseamnă că totul e bine.',
      over: 'Încercați din nou și reduceți viteza imediat ce vi se spune.',
    },
    close: 'Încheie drumul de probă',
    slower: 'Mai încet',
    faster: 'Mai repede',
    fastForward: 'Derulare rapidă',
    finished: 'Proba s-a încheiat',
    openHint: 'Apăsați un rezultat ca să vedeți unde s-a dus rezerva.',
    again: 'Din nou',
    tracking: {
      title: 'Urmărirea este pornită',
      detail: 'Opriți-o înainte de probă, ca să nu luați valorile simulate drept reale.',
    },
    chooseAnother: 'Alegeți altul din lista de tronsoane.',
  },

  zones: {
    count: zones,
    found: (count, total) => `${count} din ${zones(total)}`,
    search: 'Căutare după localitate sau drum',
    searchHint: 'Oraș sau drum',
    clear: 'Șterge căutarea',
    roads: 'Drumuri',
    motorway: (name) => `Autostrada ${name}`,
    road: (number) => `Drumul ${number}`,
    limitsFor: (vehicle) => `${vehicle}: limite și timpi minimi legali`,
    atLeast: (duration) => `minimum ${duration}`,
    sharedCamera: 'Cameră comună',
    sharesCamera: 'Tronsonul următor începe la camera lui de ieșire',
    suspended: (date) => `Figura ca suspendat la ${date}`,
    near: (place) => `Tronsoane lângă ${place}`,
    noneNear: (place) => `Niciun tronson lângă ${place}`,
    noMatch: 'Niciun rezultat',
    noMatchDetail:
      'Încercați un oraș, un drum ca A1 sau E79 ori două localități, de exemplu Ruse Kulata.',
    showAll: 'Arată toate tronsoanele',
  },

  map: {
    driveMap: 'Harta tronsoanelor din jur',
    zoneMap: (name) => `Harta tronsonului ${name}, cu o săgeată la intrare`,
    unavailable: 'Harta nu este disponibilă',
    recentre: 'Recentrează harta',
    atLeast: (time) => `Timp minim: ${time}`,
    statedLength: (statedM, roadM) =>
      `Lungimea oficială este ${statedM}\u00A0m. Aplicația folosește lungimea drumului, ${roadM}\u00A0m.`,
    stillMeasured: 'Controlul poate fi din nou activ, așa că aplicația îl măsoară în continuare.',
    zoneGoneDetail: 'Nu poate fi arătat pe hartă. Trecerile rămân salvate.',
    landmarks: {
      'Black Sea': 'Marea Neagră',
      'Aegean Sea': 'Marea Egee',
      Romania: 'ROMÂNIA',
      Serbia: 'SERBIA',
      'North Macedonia': 'MACEDONIA DE NORD',
      Greece: 'GRECIA',
      Türkiye: 'TURCIA',
      Bucharest: 'București',
      Craiova: 'Craiova',
      Constanta: 'Constanța',
      Belgrade: 'Belgrad',
      Nis: 'Niš',
      Skopje: 'Skopje',
      Thessaloniki: 'Salonic',
      Edirne: 'Edirne',
      Istanbul: 'Istanbul',
    },
  },

  journey: {
    plan: 'Planifică un traseu',
    planDetail: 'Tronsoanele de pe drum',
    planFrom: (place) => `Planifică un traseu de la ${place}`,
    between: (from, to, via) =>
      via ? `De la ${from} la ${to}, prin ${via}` : `De la ${from} la ${to}`,
    stops: { from: 'De la', via: 'Prin', to: 'Până la' },
    searchWords: {
      from: ['de la', 'din', 'dinspre'],
      via: ['prin', 'pe la'],
      to: ['la', 'în', 'până la', 'până în', 'spre', 'către'],
      areAfterName: false,
      ignored: ['tronsoane', 'traseu', 'ruta', 'între', 'și', 'granița', 'frontiera'],
      motorway: ['autostrada'],
      countries: {
        RO: ['România'],
        RS: ['Serbia'],
        TR: ['Turcia'],
        GR: ['Grecia'],
        MK: ['Macedonia de Nord'],
      },
    },
    choose: 'Alegeți un loc',
    addVia: 'Adaugă un loc pe traseu',
    removeVia: 'Elimină locul de pe traseu',
    reverse: 'Inversează sensul',
    intro: 'Alegeți două locuri ca să vedeți tronsoanele dintre ele, în ordinea parcurgerii.',
    samePlace: 'Alegeți două locuri diferite.',
    placeHint: 'Oraș sau vamă',
    borderWith: {
      RO: 'Granița cu România',
      RS: 'Granița cu Serbia',
      TR: 'Granița cu Turcia',
      GR: 'Granița cu Grecia',
      MK: 'Granița cu Macedonia de Nord',
    },
    noPlace: 'Locul nu a fost găsit. Încercați cel mai apropiat oraș sau unul dintre acestea.',
    errors: {
      unknownPlace: (name, nearest) => `loc necunoscut: ${name}. Nume asemănătoare: ${nearest}`,
      samePlace: (from, to) => `${from} și ${to} sunt același loc`,
    },
    routes: 'Două rute obișnuite',
    either: (first, second) => `${first}\nsau ${second}`,
    localRoads: 'Drumuri locale',
    zoneCount: (whole, partial) => {
      if (partial === 0) return whole === 0 ? 'Niciun tronson' : zones(whole);
      return whole === 0
        ? `${zones(partial)}, parțial`
        : `${zones(whole)} și încă ${partial} parțial`;
    },
    totals: (distance, duration) => `Tronsoane întregi: ${distance}, minimum\u00A0${duration}`,
    inPart: {
      joins: 'Parțial: intrați după prima cameră',
      leaves: 'Parțial: ieșiți înainte de ultima cameră',
      both: 'Parțial: nu treceți pe la niciuna dintre camere',
    },
    unplaced: 'Lista poate fi incompletă',
    unplacedDetail: (count) =>
      count === 1
        ? 'Un tronson este pe un drum pe care aplicația nu îl cunoaște. Apare la sfârșit.'
        : `${zones(count)} sunt pe drumuri pe care aplicația nu le cunoaște. Apar la sfârșit.`,
    mayBeOnWay: 'Pot fi pe traseu',
    caveat: 'Pe alte drumuri pot fi alte tronsoane. Urmărirea le găsește pe toate.',
    map: 'Harta tronsoanelor de pe traseu',
    enlargeMap: 'Mărește harta',
  },

  history: {
    today: 'Azi',
    yesterday: 'Ieri',
    loading: 'Se încarcă',
    empty: {
      title: 'Încă nicio trecere',
      detail:
        'Apăsați „Start” înainte să plecați. Fiecare tronson parcurs de la o cameră la alta se salvează aici, doar pe acest dispozitiv.',
    },
    off: {
      title: 'Istoricul este oprit',
      detail: 'Trecerile se măsoară ca de obicei, dar nu se salvează.',
    },
    openSettings: 'Deschide „Setări”',
    unreadable: { title: 'Istoricul nu poate fi citit', detail: 'Nu s-a șters nimic.' },
    checkTicket: 'Verifică amenda',
    show: 'Afișare',
    filters: { all: 'Toate', over: 'Peste', kept: 'Păstrate' },
    goToDate: 'Mergi la o dată',
    upToDate: 'Treceri până la',
    noMatch: {
      title: 'Nicio astfel de trecere',
      detail: 'Încercați alt filtru sau o dată mai recentă.',
    },
    lost: {
      some: (count) => (count === 1 ? 'S-a pierdut o trecere' : `S-au pierdut ${trips(count)}`),
      unknown: 'Este posibil să se fi pierdut treceri mai vechi',
      detail: 'Fișierul cu istoricul a fost deteriorat. Tot ce s-a putut citi este aici.',
    },
    waiting: (count) =>
      count === 1 ? 'O trecere nu este încă salvată' : `${trips(count)} nu sunt încă salvate`,
    openWaiting: 'Deschide ultima',
    export: 'Exportă CSV',
    delete: 'Șterge',
    deleteAll: 'Șterge tot',
    confirm: {
      title: 'Ștergeți toate trecerile?',
      detail:
        'Se șterg și cele păstrate, și drumul înregistrat. Ștergerea este definitivă. Exportați-le mai întâi, dacă v-ar putea ajuta să contestați o amendă.',
    },
    deleted: 'S-a șters',
    undo: 'Anulează',
    failed: {
      delete: 'Ștergerea nu a reușit',
      undo: 'Trecerea nu a putut fi readusă',
      export: 'Exportul nu a reușit',
      keep: 'Modificarea nu s-a salvat',
      print: 'Fișa nu a putut fi creată',
    },
    failedDetail: 'Verificați dacă dispozitivul are spațiu liber și încercați din nou.',
  },

  trip: {
    gone: { title: 'Trecerea lipsește', detail: 'Nu mai este în istoric.' },
    practice: 'Drum de probă: simulat, nesalvat',
    historyOff: 'Nesalvată: istoricul este oprit',
    unsaved: 'Încă nesalvată',
    toSpare: (time) => `Rezervă de ${time} la camera de ieșire`,
    tooSoon: (time) => `Cu ${time} prea devreme la camera de ieșire`,
    noMargin: 'Exact la limită, fără rezervă',
    roundsToLimit: (exact, limit) => `${exact} se rotunjește la ${limit}: fără rezervă`,
    graph: 'Viteza în timp',
    graphSummary: (lowest, top, limit) =>
      `Graficul vitezei în timp: între ${lowest} și ${top}, la o limită de ${limit}`,
    graphHint: 'Glisați pe grafic ca să vedeți orice moment',
    graphUnavailable: 'Graficul nu poate fi afișat aici',
    speed: 'Viteză',
    runningAverage: 'Medie',
    aboveLimit: 'Peste limită',
    noGps: 'Fără GPS',
    foldedStop: 'Oprire, nu la scară',
    margin: 'Unde s-a dus rezerva',
    neverAbove: 'Nicio valoare nu a fost peste limită.',
    briefly: 'Ați fost peste limită mai puțin de o secundă.',
    overOnLength:
      'Media este mai mare decât vitezele din grafic. Se calculează pe lungimea din listă a tronsonului, care depășește distanța parcursă cu aceste viteze.',
    above: (time, total) => `Ați fost peste limită ${time} din ${total}.`,
    worstStretch: (from, to, top, cost) =>
      `Între ${from} și ${to} ați mers cu până la ${top} și ați consumat ${cost} din rezervă.`,
    worstGap: (from, to, mean, cost) =>
      `Între ${from} și ${to}, fără GPS, ați mers în medie cu ${mean} și ați consumat ${cost} din rezervă.`,
    stood: (time) => `Ați stat pe loc circa ${time}. Timpul acesta intră în medie.`,
    gaps: (time) =>
      `Timp de ${time} a lipsit poziția GPS pe drum. Media rămâne valabilă: depinde doar de orele de la cele două camere.`,
    howAverage: 'De la o cameră la alta',
    entryCamera: 'Intrare',
    exitCamera: 'Ieșire',
    bulgarianTime: 'Orele sunt cele din Bulgaria.',
    details: 'Detalii',
    topSpeed: 'Viteza maximă',
    lowestSpeed: 'Viteza minimă',
    duration: 'Durată',
    timeAtLimit: 'Timp minim legal',
    length: 'Lungime',
    road: 'Drum',
    direction: 'Sens',
    keep: {
      label: 'Păstrează',
      kept: 'Păstrată',
      detail: (date) =>
        `O amendă poate veni timp de trei ani. Dacă nu o păstrați, trecerea se șterge pe ${date}.`,
      keptDetail: 'Trecerea rămâne până o ștergeți.',
      confirm: {
        title: 'Nu mai păstrați trecerea?',
        detail: 'Este mai veche decât durata istoricului, așa că va fi ștearsă.',
        confirmLabel: 'Nu o mai păstra',
      },
    },
  },

  record: {
    offer: 'Fișă de o pagină',
    offerDetail: 'Tipăriți-o sau salvați-o ca PDF, cu graficul și metoda.',
    print: 'Tipărire sau PDF',
    printInBulgarian: 'În bulgară',
    title: 'Fișa GPS a unei treceri printr-un tronson cu control al vitezei medii',
    result: 'Rezultat',
    methodHeading: 'Metodă',
    method: [
      'Telefonul șoferului și-a înregistrat poziția GPS în timpul trecerii. Ora de la fiecare cameră este interpolată între pozițiile dinainte și de după ea. Viteza medie este lungimea tronsonului, așa cum figura în aplicație în acea zi, împărțită la timpul dintre camere. Se rotunjește la km/h întregi și se compară cu limita, fără toleranță.',
      'Valorile sunt estimări. Un telefon nu este un mijloc de măsurare omologat, iar ceasul lui poate diferi de cel al camerelor. Indicatoarele rutiere au prioritate față de limita menționată aici.',
    ],
    timeZone: (offset) => `Orele sunt cele din Bulgaria (${offset}).`,
    madeBy: (app, date, id) => `Întocmită pe ${date} cu aplicația „${app}”. Trecerea ${id}.`,
  },

  typing: {
    dayPattern: 'ZZ.LL.AAAA',
    timePattern: 'HH:MM:SS',
    notADay: 'introduceți o dată, de exemplu 14.09.2026',
    notATime: 'introduceți o oră, de exemplu 09:13:05',
  },

  ticketForm: {
    intro: 'Copiați datele din procesul-verbal. Ce introduceți nu se salvează și nu se trimite.',
    labels: {
      place: 'Tronsonul sau punctul lui final',
      day: 'Data',
      time: 'Ora la ultima cameră',
      vehicleClass: 'Vehicul',
      isPublicOrDangerous: 'Transport public de persoane sau mărfuri periculoase',
      speed: 'Viteza medie, km/h',
      isToleranceDeducted: 'Toleranța este deja scăzută',
      entryTime: 'Ora la prima cameră',
      limit: 'Limita, km/h',
      sectionLength: 'Lungimea, m',
      receivedOn: 'Data primirii',
    },
    hints: {
      time: 'Ca în procesul-verbal, ora Bulgariei.',
      entryTime: 'Introduceți viteza, această oră sau ambele.',
      receivedOn: 'De la ea curg termenele.',
    },
    optional: 'Dacă le aveți',
    check: 'Verifică',
    leave: {
      title: 'Închideți verificarea?',
      detail: 'Datele introduse nu se salvează și se vor pierde.',
      confirmLabel: 'Închide',
    },
    errors: {
      notInRange: (least, most) => `introduceți un număr între ${least} și ${most}`,
      noPlace: 'introduceți numele',
      manyPlaces: 'se potrivesc mai multe, alegeți unul',
      unlisted:
        'nu este în listă. Verificați numele sau introduceți viteza și limita din procesul-verbal',
      tooEarly: (year) => `viteza medie nu se controla înainte de ${year}`,
      inFuture: 'ziua aceasta nu a venit încă',
      beforeOffence: 'este înainte de data abaterii',
      lostHour: 'ora aceasta a fost sărită la trecerea la ora de vară',
      noSeconds: 'adăugați secundele, fiindcă ambele ore trebuie să fie exacte',
      notBeforeExit: 'trebuie să fie cu puțin înainte de ora la ultima cameră',
      impossibleSpeed: 'cele două ore dau o viteză imposibilă',
      noSpeed: 'introduceți viteza sau ora la prima cameră',
    },
  },

  ticket: {
    notAdvice: (date) => `Nu este consultanță juridică. Codul rutier bulgar, la ${date}.`,
    noVerdict:
      'Doar poliția sau instanța poate decide asupra unei amenzi. Înregistrarea camerelor și indicatoarele din acea zi au prioritate față de aceste valori.',
    change: 'Modifică datele',
    whichSection: 'Acolo se termină mai multe tronsoane. Pe care ați mers?',
    repeatedHour:
      'În acea noapte ceasurile s-au dat înapoi, deci ora s-a repetat. Au fost verificate amândouă.',
    withdrawn: (date) =>
      `În lista din ${date}, tronsonul este retras. Se poate să fi fost activ la data abaterii.`,
    trip: {
      title: 'Trecerea dvs.',
      onTicket: 'După camere',
      byGps: 'După GPS',
      none: 'Nicio trecere salvată nu corespunde tronsonului și orei.',
      elsewhere: 'În jurul acelei ore ați trecut prin:',
      onRoadLength: (road, speed) =>
        `Pe lungimea drumului, de ${road}, media acestei treceri este ${speed}.`,
      open: 'Deschide trecerea',
    },
    figures: 'Datele din procesul-verbal',
    limit: {
      agrees: 'Limita corespunde',
      differs: 'Limita diferă',
      unchecked: 'Limita nu a fost verificată',
      listed: (vehicle, limit, date) =>
        `${vehicle}: ${limit} în lista din ${date}. Indicatoarele pot impune mai puțin.`,
      unlisted: 'Tronsonul nu este în lista aplicației.',
    },
    sum: {
      agrees: 'Calculul corespunde',
      differs: 'Calculul diferă',
      unchecked: 'Calculul nu a fost verificat',
      fromTimes: 'Viteza după cele două ore de trecere',
      needs: 'Sunt necesare ambele ore și lungimea.',
      implies: (length, time) =>
        `Sunt necesare ambele ore. Cu viteza din procesul-verbal, ${length} se parcurg în ${time}.`,
    },
    length: {
      differs: 'Lungimea diferă',
      detail: (stated, road, speed) =>
        `Lungimea declarată este ${stated}, dar pe hartă drumul are ${road}. Pe aceasta, media este ${speed}.`,
    },
    fineOnThat: (fine) => `Amenda la această valoare: ${fine}.`,
    either: (lower, higher) => `${lower} sau ${higher}`,
    fine: {
      title: 'Amenda',
      measured: 'Măsurată',
      tolerance: 'Toleranță',
      charged: 'După toleranță',
      toleranceRule: 'Se scad 3 km/h până la 100 km/h și 3% peste această viteză.',
      betweenBands: 'Viteza este între două trepte, deci amenda depinde de rotunjire.',
      none: 'niciuna',
      notOver: 'După aceste date, viteza nu este peste limită. Comparați-le cu procesul-verbal.',
      band: (from, to) => `Cu ${from}–${to} peste limită`,
      inLeva: (leva) => `${counted(leva, 'levă', 'leva')}, conform legii.`,
      reduced: (amount) => `${amount} dacă plătiți în 14 zile.`,
      ban: (count) => `Plus suspendarea dreptului de a conduce pentru ${months(count)}.`,
    },
    deadlines: {
      title: 'Termene',
      object: 'Obiecție în scris',
      payOrAppeal: 'Plata a 70%, indicarea altui șofer sau contestație',
      by: (date) => `Până pe ${date}`,
      within: (count) => `În ${days(count)} de la primire`,
      upheld: 'O amendă menținută după contestație se plătește integral.',
    },
  },

  settings: {
    notRead: {
      title: 'Setările nu au putut fi citite',
      detail: 'Acestea sunt cele implicite. Verificați vehiculul înainte să plecați.',
    },
    notSaved: {
      title: 'Modificările nu sunt încă salvate',
      detail: 'Se aplică deja și se vor salva imediat ce stocarea funcționează din nou.',
    },
    voice: {
      title: 'Alerte vocale',
      on: 'Pornite',
      off: 'Oprite',
      amount: 'Cât vorbește',
      amounts: {
        warnings: {
          label: 'Doar avertizări',
          detail:
            'Tace cât totul e bine. Auziți când să reduceți viteza, când media nu este cunoscută și cum se încheie un astfel de tronson.',
        },
        normal: {
          label: 'Normal',
          detail: 'Fiecare tronson, cu limita și lungimea lui, avertizările și media finală.',
        },
        reports: {
          label: 'Detaliat',
          detail: 'Ca „Normal”, plus media și distanța rămasă, la fiecare trei minute.',
        },
      },
      language: 'Limba vocii',
      sameLanguage: 'Ca aplicația',
      soundCheck: 'Probă de sunet',
      soundCheckFailed:
        'Fraza nu a putut fi rostită. Verificați setările de vorbire ale dispozitivului.',
      inEnglish:
        'Dispozitivul nu are o voce offline pentru această limbă, așa că alertele sunt în engleză. Puteți adăuga una din setările lui de vorbire.',
      noVoice:
        'Dispozitivul nu are o voce offline pentru această limbă, așa că alertele nu se aud. Puteți adăuga una din setările lui de vorbire.',
    },
    language: { title: 'Limba aplicației', system: 'Sistem' },
    theme: { title: 'Temă', system: 'Sistem', light: 'Deschisă', dark: 'Închisă' },
    autoStop: {
      title: 'Oprire automată',
      option: (hours) => counted(hours, 'oră', 'ore'),
      never: 'Niciodată',
      detail: 'Urmărirea se oprește dacă stați pe loc atâta timp.',
      neverDetail: 'Urmărirea merge și consumă baterie până o opriți.',
    },
    permissions: { title: 'Permisiuni', openSettings: 'Deschide setările sistemului' },
    links: {
      title: 'Pornire odată cu mașina',
      detail:
        'Setați Scurtături sau o aplicație de automatizare să deschidă aceste linkuri la conectarea și deconectarea de la Bluetooth-ul mașinii.',
    },
    about: {
      title: 'Despre',
      privacy:
        'Locația și trecerile nu părăsesc niciodată dispozitivul: nu există cont, reclame sau statistici de utilizare.',
      licence:
        'Gratuită și cu sursă deschisă, sub licența MIT. Tronsoane de la Administrația Națională de Taxare Rutieră din Bulgaria; hartă ©\u00A0contribuitorii OpenStreetMap.',
    },
  },

  retention: {
    title: 'Durata istoricului',
    option: months,
    off: 'Oprit',
    detail:
      'Trecerile mai vechi se șterg, în afară de cele marcate cu „Păstrează”. O amendă poate veni timp de trei ani.',
    offDetail: 'Trecerile nu se salvează.',
    leaving: (count) =>
      count === 1 ? 'Se va șterge o trecere.' : `Se vor șterge ${trips(count)}.`,
    uncounted: 'Este posibil să se șteargă treceri salvate.',
    shorten: {
      title: 'Ștergeți trecerile mai vechi?',
      detail:
        'Cele păstrate rămân. Dacă alegeți o durată mai lungă în cel mult o săptămână, revin și celelalte.',
      confirmLabel: 'Scurtează și șterge',
    },
    turnOff: {
      title: 'Opriți istoricul?',
      detail:
        'Se șterg și trecerile păstrate, și drumul înregistrat, iar trecerile noi nu se vor salva.',
      confirmLabel: 'Oprește și șterge',
    },
  },

  recorder: {
    title: 'Înregistrarea unui drum',
    purpose:
      'Salvează traseul exact al unui drum, de la „Start” la „Stop”, doar pe acest dispozitiv. Dacă aplicația greșește, îl puteți trimite autorilor ei.',
    needsHistory: 'Cât istoricul este oprit, nu se poate înregistra niciun drum.',
    arm: 'Înregistrează următorul drum',
    disarm: 'Nu înregistra',
    status: {
      armed: 'Următorul drum va fi înregistrat.',
      on: 'Acest drum se înregistrează până la „Stop”.',
    },
    mark: { armed: 'Va înregistra', on: 'Înregistrare' },
    recorded: (date, from, to) => `Înregistrat pe ${date}, ${from}–${to}`,
    caution: 'Cine primește fișierul vede pe unde, când și cât de repede ați mers.',
    oneOnly: 'Ca să înregistrați alt drum, ștergeți-l pe acesta.',
    share: 'Trimite înregistrarea',
    delete: 'Șterge înregistrarea',
    confirm: {
      title: 'Ștergeți înregistrarea?',
      detail: 'Nu mai poate fi recuperată. Trecerile rămân.',
      confirmLabel: 'Șterge',
    },
  },

  zoneUpdates: {
    title: 'Date despre tronsoane',
    source: { bundled: 'inclusă în aplicație', downloaded: 'descărcată' },
    version: (version, source) => `Lista ${version}, ${source}`,
    lastChecked: (date) => `Ultima verificare: ${date}`,
    old: (count) => `Lista de tronsoane are peste ${days(count)}`,
    oldDetail: 'Pot lipsi tronsoane noi, așa că urmăriți indicatoarele.',
    withoutAddress:
      'Această versiune nu are adresă de actualizare. Tronsoanele noi vin cu o versiune nouă a aplicației.',
    check: 'Caută actualizări',
    checking: 'Se verifică…',
    updated: ({ added, changed, removed }) =>
      `Tronsoane actualizate. Adăugate:\u00A0${added}, modificate:\u00A0${changed}, eliminate:\u00A0${removed}.`,
    waiting: 'Lista nouă se aplică după încheierea trecerii în curs.',
    upToDate: 'Lista de tronsoane este la zi.',
    alreadyDownloaded: 'Cea mai nouă listă este deja descărcată.',
    revert: 'Revino la lista inclusă',
    reverted: 'S-a revenit la lista inclusă.',
    offline: (date) => `Fără conexiune, se folosesc datele din ${date}`,
    kept: 'Rămâne lista actuală.',
    refused: (status) => `Serverul nu a trimis lista (HTTP ${status}). Încercați mai târziu.`,
    datedAhead: (date) =>
      `Lista de pe server are o dată din viitor (${date}). Verificați data telefonului.`,
    datedBefore: (date) => `Lista de pe server este din ${date}, dinaintea celei actuale.`,
    failures: {
      older: 'Lista de pe server este mai veche decât cea actuală.',
      insecure: 'Adresa de actualizare nu este securizată (HTTPS).',
      unreachable: 'Serverul nu răspunde. Verificați conexiunea.',
      timeout: 'Descărcarea a durat prea mult. Încercați cu o conexiune mai bună.',
      tooLarge: 'Fișierul are peste 5 MB, prea mult pentru o listă de tronsoane.',
      truncated: 'Descărcarea s-a întrerupt. Încercați din nou.',
      webPage: 'În locul listei a venit o pagină web. Poate că rețeaua cere autentificare.',
      notJson: 'Fișierul descărcat nu este o listă de tronsoane.',
      encoding: 'Numele din lista descărcată nu se pot citi: nu a fost salvată ca UTF-8.',
      noActiveZone: 'Lista descărcată nu are niciun tronson activ.',
      invalid: 'Lista descărcată are erori.',
      notSaved: 'Lista nouă nu a putut fi salvată. Eliberați spațiu și încercați din nou.',
    },
  },

  phone: {
    badge: {
      title: 'Bulă flotantă',
      detail:
        'Pe un tronson, arată valoarea principală peste navigație. Trageți-o oriunde sau apăsați-o ca să deschideți aplicația.',
      on: 'Afișează',
      off: 'Ascunde',
      needsOverlay:
        'Android trebuie să o permită: alegeți aplicația în „Afișare peste alte aplicații” și activați opțiunea.',
      offer: 'Afișați viteza peste navigație?',
      notAllowed: 'Bula are nevoie de „Afișare peste alte aplicații”.',
      action: 'Permite',
    },
    battery: {
      title: 'Fără restricții de baterie',
      detail:
        'Android poate opri aplicația cât folosiți navigația. Găsiți-o în „Toate aplicațiile” și alegeți „Nu optimiza” sau „Fără restricții”.',
      offer: 'Optimizarea bateriei poate opri aplicația.',
      action: 'Adaugă excepție',
    },
    saver: {
      offer: 'Economisirea bateriei oprește GPS-ul cu ecranul stins.',
      action: 'Dezactivează',
    },
    installVoice: 'Instalează vocea',
    radio:
      'Prin Bluetooth, telefonul nu se aude cât mașina redă radio FM. Alegeți Bluetooth ca sursă, folosiți Android Auto sau CarPlay ori difuzorul telefonului.',
  },

  webApp: {
    purpose:
      'Pentru tronsoanele cu radar de viteză medie din Bulgaria. Aplicația web măsoară și vorbește doar cât este pe ecran.',
    needsJavaScript: 'Această aplicație are nevoie de JavaScript.',
    wasHidden: 'Aplicația a fost ascunsă și nu a putut măsura sau avertiza. Țineți-o pe ecran.',
    title: 'Aplicație web',
    onScreenOnly:
      'Măsoară doar cât este pe ecran, chiar și instalată. În spatele navigației sau cu telefonul blocat aveți nevoie de aplicația pentru telefon.',
    offlineCopy: {
      saving: 'Se descarcă pentru folosire offline…',
      saved: 'Poate funcționa fără internet.',
      missing:
        'Încă nu poate funcționa fără internet. Deschideți-o când aveți conexiune, nu într-o fereastră privată.',
    },
    mayBeErased: 'Browserul poate șterge aplicația și trecerile, ca să elibereze spațiu.',
    install: 'Instalează',
    installBy: {
      shareMenu:
        'Apăsați „Partajați”, apoi „Adăugați la ecranul principal”, și deschideți-o o dată de acolo, cu internet. Trecerile salvate aici nu se mută.',
      fileMenu: 'În meniul „Fișier”, alegeți „Adăugați în Dock”.',
      browserMenu:
        'În meniul browserului, căutați „Instalează” sau „Adaugă pe ecranul de pornire”.',
    },
    hasUpdate: 'Există o versiune nouă.',
    update: 'Actualizează',
  },

  storage: {
    problems: {
      full: 'Nu se poate salva: memoria este plină. Eliberați spațiu. Măsurarea continuă.',
      locked: 'Nu se poate salva: fișierul cu istoricul este ocupat. Aplicația va reîncerca.',
      damaged: 'Nu se poate salva: fișierul cu istoricul este deteriorat. Măsurarea continuă.',
      otherTab:
        'Aplicația este deschisă în altă filă și aici nu se salvează. Închideți-o pe aceea.',
      newer: 'Datele sunt dintr-o versiune mai nouă și rămân neatinse. Actualizați aplicația.',
      unknown: 'Nu se poate salva. Memoria poate fi plină. Măsurarea continuă.',
    },
    setAside:
      'Fișierul cu istoricul era deteriorat. A fost pus deoparte și s-a creat altul. Verificați setările.',
  },

  licences: {
    credits: {
      zones: {
        title: 'Tronsoane',
        paragraphs: [
          'Tronsoanele, limitele și starea lor sunt cele publicate de Administrația Națională de Taxare Rutieră din Bulgaria (BG TOLL). Camerele sunt comparate cu pozițiile comunității TollTracker.',
          'Cele mai multe trasee ale tronsoanelor provin din proiectul SrednaBG (MIT). Unele sunt ©\u00A0contribuitorii OpenStreetMap, sub Open Database License (ODbL).',
          'Aplicația este independentă de toate acestea.',
        ],
      },
      map: {
        title: 'Hartă',
        paragraphs: [
          'Datele hărții ©\u00A0contribuitorii OpenStreetMap, sub Open Database License (ODbL).',
          'Schema hărții ©\u00A0OpenMapTiles (CC BY 4.0). Nume de localități din GeoNames (CC BY 4.0).',
        ],
      },
      type: {
        title: 'Fonturi și pictograme',
        paragraphs: [
          'Montserrat și Noto Sans, sub SIL Open Font License 1.1. Material Icons de la Google, sub Apache License 2.0.',
        ],
      },
      translation: {
        title: 'Traducere',
        paragraphs: ['Traducerile sunt scrise de un model lingvistic.'],
      },
    },
    libraries: 'Biblioteci principale',
  },

  privacy: {
    summary:
      'Locația și trecerile rămân pe telefon. Nu există cont, reclame, statistici de utilizare, rapoarte de erori sau serviciu push, iar harta face parte din aplicație.',
    sections: [
      {
        title: 'Ce părăsește telefonul',
        paragraphs: [
          'O cerere pentru lista de tronsoane, când apăsați „Caută actualizări” sau deschideți aplicația la peste 7 zile de la ultima verificare. Nu conține identificatori, cookie-uri sau locație. Serverul vă vede adresa IP, ca la orice descărcare. O versiune fără adresă de actualizare nu face această cerere.',
          'Trecerile sau drumul înregistrat pe care le exportați, tipăriți sau trimiteți, și doar acolo unde le trimiteți. Aplicația își șterge copia fișierului cel târziu la următoarea pornire.',
        ],
      },
      {
        title: 'Ce rămâne pe el',
        paragraphs: [
          'Setările, lista de tronsoane, trecerile (tronson, ore și viteze, dar fără coordonate) și, cât urmărirea este pornită, ultimele câteva poziții, ca să poată continua după o repornire. Trecerile rămân 3 luni, dacă nu alegeți altfel sau nu le marcați cu „Păstrează”. O trecere expirată este ascunsă imediat și ștearsă după o săptămână.',
          'Dacă cereți înregistrarea unui drum, aplicația păstrează și coordonatele lui exacte. Acestea rămân până ștergeți înregistrarea, ștergeți tot istoricul sau îl opriți.',
          'Nimic din toate acestea nu intră în copiile de rezervă iCloud și Google sau în transferul pe un telefon nou, și totul se șterge odată cu aplicația. O bază de date deteriorată, pusă deoparte de aplicație, se șterge odată cu tot istoricul.',
          'În timpul drumului, oricine vede ecranul de blocare vă vede media și numele tronsonului. Un iPhone le poate afișa și în CarPlay, pe Apple Watch sau pe Mac.',
          'În browser, aceleași date se păstrează în spațiul de stocare al site-ului, iar istoricul browserului reține adresele paginilor deschise. Serverul site-ului vă vede adresa IP la încărcarea sau actualizarea aplicației.',
        ],
      },
      {
        title: 'Codul altora',
        paragraphs: [
          'Aplicația nu conține niciun SDK terț care colectează date. Este construită din biblioteci cu sursă deschisă, cu o excepție: pe Android, pozițiile vin prin serviciile Google Play, a căror bibliotecă are sursă închisă. Serviciile de localizare și de vorbire ale telefonului aparțin Apple, Google sau producătorului și respectă setările de confidențialitate. Frazele rostite nu numesc locuri.',
        ],
      },
    ],
  },

  replay: {
    period: (from, to) => `${from} – ${to}, ora Bulgariei`,
    fixes: (count) => `Poziții GPS: ${count}`,
    dropped: (count) => `(respinse ca repetate sau nesigure: ${count})`,
    limits: {
      car: 'Limite: mașină sau motocicletă',
      bus: 'Limite: autobuz, microbuz sau cu remorcă',
      truck: 'Limite: camion',
    },
    headings: {
      entry: 'Intrare',
      zone: 'Tronson',
      length: 'Lungime',
      duration: 'Durată',
      limit: 'Limită',
      average: 'Medie',
      top: 'Max.',
      result: 'Rezultat',
      clock: 'Ora',
      state: 'Stare',
      maxToEnd: 'Max. până la final',
      remaining: 'Rămas',
      spoken: 'Rostit',
    },
    minutesAndSeconds: 'min:s',
    states: { idle: 'Niciun tronson', approaching: 'Apropiere' },
    overBy: (kmh) => `Peste cu ${kmh}`,
    notFinished: 'Neîncheiat',
    shortfalls: {
      entryUnseen: 'jurnalul nu arată trecerea pe la camera de intrare.',
      exitUnseen: 'semnalul s-a pierdut înainte de camera de ieșire.',
      left: 'tronsonul a fost părăsit înainte de camera de ieșire.',
      logEnded: 'jurnalul se termină înainte de camera de ieșire.',
    },
    verdict: (count, overCount) =>
      count === 1
        ? `1 tronson măsurat: ${overCount ? 'peste' : 'în'} limită.`
        : `${zones(count)} măsurate: ${overCount ? `${overCount} peste` : 'toate în'} limită.`,
    tooSparse: 'Jurnalul este prea rar: pentru ora la o cameră trebuie măcar o poziție pe minut.',
    blind: (time) => `O vreme, înainte de ${time}, nu au existat poziții utilizabile.`,
    noneMeasured: 'Niciun tronson nu a fost măsurat de la o cameră la alta.',
    nonePassed: 'Nu a fost parcurs niciun tronson.',
    outsideCoverage: 'Nu a fost parcurs niciun tronson: tot drumul este în afara Bulgariei.',
    noneReliable: 'Nu s-a putut măsura nimic: nicio poziție nu este destul de precisă.',
  },
};
