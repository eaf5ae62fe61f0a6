import type { Catalogue } from './en';

const zones = (count: number): string => `${count} ${count === 1 ? 'Abschnitt' : 'Abschnitte'}`;
const months = (count: number): string => `${count} ${count === 1 ? 'Monat' : 'Monate'}`;
/** In the accusative. A voice would read the digit as "eins". */
const kilometres = (km: number): string => `${km === 1 ? 'einen' : km} Kilometer`;

export const de: Catalogue = {
  language: {
    name: 'Deutsch',
    locale: 'de-DE',
    script: 'latin',
    point: ',',
    units: { kmh: 'km/h', km: 'km', m: 'm', h: 'h', min: 'min', s: 's' },
    directions: { N: 'Nach Norden', E: 'Nach Osten', S: 'Nach Süden', W: 'Nach Westen' },
  },

  common: {
    appName: 'Tempo-Schnitt',
    screens: {
      Welcome: 'Willkommen',
      Drive: 'Fahren',
      Practice: 'Probefahrt',
      Zones: 'Abschnitte',
      Journey: 'Reise',
      JourneyPlace: 'Ort',
      JourneyMap: 'Karte',
      MapFocus: 'Karte',
      History: 'Verlauf',
      TripDetail: 'Durchfahrt',
      TripMap: 'Karte',
      Ticket: 'Bußgeld prüfen',
      Settings: 'Optionen',
      Licences: 'Lizenzen',
      Privacy: 'Datenschutz',
    },
    status: {
      safe: 'Im Limit',
      watch: 'Achtung',
      over: 'Zu schnell',
      notMeasured: 'Schnitt unbekannt',
      stale: 'Kein GPS-Signal',
    },
    result: { under: 'Im Limit', over: 'Zu schnell' },
    vehicles: { car: 'Pkw oder Motorrad', bus: 'Bus, Kleinbus oder Gespann', truck: 'Lkw' },
    average: 'Durchschnitt',
    limit: 'Limit',
    keepToLimit: 'Limit einhalten',
    noZoneNearby: 'Kein Abschnitt in der Nähe',
    outsideCoverage: 'Außerhalb Bulgariens: keine Warnungen',
    waitingForGps: 'Warten auf GPS',
    zoneAhead: 'Abschnitt voraus',
    nextIn: (distance) => `Nächster in ${distance}`,
    left: (distance) => `Noch ${distance}`,
    unfinished: { left: 'Abschnitt wurde verlassen', exitUnseen: 'Kein Signal am Ende' },
    zoneGone: 'Abschnitt nicht mehr in der Liste',
    dataFrom: (date) => `Stand: ${date}`,
    showOnMap: 'Auf der Karte zeigen',
    back: 'Zurück',
    done: 'Fertig',
    dismiss: 'Schließen',
    cancel: 'Abbrechen',
    tryAgain: 'Erneut versuchen',
    disclaimer:
      'Die Werte sind GPS-Schätzungen. Kontrolle und Toleranz sind Sache der bulgarischen Mautverwaltung, und Verkehrszeichen gehen immer vor. Die App ersetzt kein umsichtiges Fahren.',
  },

  vehicles: {
    title: 'Fahrzeug',
    includes: {
      car: 'Bis 3,5\u00A0t, ohne Anhänger. Klassen\u00A0A\u00A0und\u00A0B.',
      bus: 'Auch Pkw mit Anhänger oder Wohnwagen und Lkw mit 3,5–7,5\u00A0t. Klassen BE, C1 und D.',
      truck: 'Über 7,5\u00A0t. Klassen C und CE.',
    },
    roads: { motorway: 'Autobahn', expressway: 'Schnellstraße', other: 'Landstraße' },
  },

  // No sentence ends in a number, which a voice would read as an ordinal.
  voice: {
    started: {
      car: 'Tracking ist an, für Pkw oder Motorrad.',
      bus: 'Tracking ist an, für Bus oder Fahrzeug mit Anhänger.',
      truck: 'Tracking ist an, für Lkw.',
    },
    approach: 'Abschnittskontrolle voraus.',
    entry: (limit, km) => `Abschnitt beginnt. Limit ${limit}, für ${kilometres(km)}.`,
    nextEntry: (limit, km) => `Neuer Abschnitt. Limit ${limit}, für ${kilometres(km)}.`,
    slowTo: (speed) => `Auf ${speed} verlangsamen.`,
    atMost: (speed) => `Höchstens ${speed} fahren.`,
    tooHigh: 'Durchschnitt zu hoch. Tempolimit einhalten.',
    over: 'Durchschnitt über dem Limit. Tempolimit einhalten.',
    recovered: 'Ihr Durchschnitt ist wieder in Ordnung.',
    exit: {
      under: (avg) => `Abschnitt zu Ende. ${avg} im Durchschnitt.`,
      over: (avg) => `Abschnitt zu Ende. ${avg} im Durchschnitt, über dem Limit.`,
    },
    earlierExit: {
      under: (avg) => `Voriger Abschnitt: ${avg} im Durchschnitt.`,
      over: (avg) => `Voriger Abschnitt: ${avg} im Durchschnitt, über dem Limit.`,
    },
    zoneEnd: 'Abschnitt zu Ende.',
    notMeasured: {
      entryUnseen: 'Abschnittskontrolle. Ich kenne Ihren Durchschnitt nicht.',
      left: 'Sie haben den Abschnitt verlassen.',
      exitUnseen: 'Abschnitt zu Ende. Ich kenne Ihren Durchschnitt nicht.',
      blind: 'Kein GPS-Signal. Ich kann Sie nicht warnen.',
    },
    resumed: 'Tracking läuft wieder.',
    average: (avg) => `${avg} im Durchschnitt.`,
    toGo: (km) => `Noch ${kilometres(km)} bis zum Abschnittsende.`,
    autoStop: 'Die App hat das Tracking beendet, weil das Fahrzeug parkt.',
    interrupted:
      'Die App verfolgt Ihren Durchschnitt nicht mehr. Öffnen Sie die App, sobald es sicher ist.',
    slowRate: 'Die App könnte einen Abschnitt verpassen. Öffnen Sie die App, sobald es sicher ist.',
    offScreen: 'Lassen Sie die App im Vordergrund. Sonst kann sie nicht warnen.',
    soundCheck: 'Tonprobe. So hören Sie die Ansagen.',
  },

  liveDisplay: {
    name: 'Live-Durchschnitt',
    average: (speed) => `Schnitt ${speed}`,
    hold: (speed) => `Runter auf ${speed}`,
    limit: (kmh) => `Limit ${kmh}`,
    upTo: (speed) => `Max. bis Ende ${speed}`,
    startsIn: (distance) => `Beginnt in ${distance}`,
    atZone: 'Im Abschnitt?',
    checkingRoad: 'Straße wird geprüft',
    zoneEnded: 'Abschnitt zu Ende',
    lastZone: {
      under: (speed) => `Zuletzt: ${speed}, im Limit`,
      over: (speed) => `Zuletzt: ${speed}, zu schnell`,
      notMeasured: 'Zuletzt: Schnitt unbekannt',
    },
    asOf: (time) => `um ${time}`,
    noVoice: 'Ansagen gestört',
    commands: { mute: 'Ton aus', unmute: 'Ton an', stop: 'Stopp' },
    ifStaleLasts: 'Bleibt das so, App öffnen',
    stoppedAt: (time) => `Tracking um ${time} beendet`,
    parked: 'Das Fahrzeug war geparkt. Öffnen Sie die App, um neu zu starten.',
    retired: 'Live-Anzeige beendet',
    stillTracking: 'Das Tracking läuft weiter. Öffnen Sie die App, um die Anzeige zurückzuholen.',
  },

  tracking: {
    title: 'Achtet auf Abschnittskontrollen',
    body: 'Ihr Standort bleibt auf diesem Telefon.',
  },

  system: {
    launcherName: 'Tempo-Schnitt',
    locationWhileUsing:
      'Mit Ihrem Standort findet die App Abschnittskontrollen und misst dort Ihren Durchschnitt. Er verlässt dieses Telefon nie.',
    locationAlways:
      'So läuft ein gestartetes Tracking weiter, wenn das Telefon gesperrt oder eine andere App geöffnet ist. Ihr Standort verlässt dieses Telefon nie.',
    motion: 'Die App fragt nie nach Bewegungs- oder Fitnessdaten und nutzt sie nicht.',
  },

  welcome: {
    next: 'Weiter',
    skip: 'Nicht jetzt',
    practise: 'Probefahrt machen',
    step: (number, count) => `Schritt ${number} von ${count}`,
    language: 'Sprache',
    title: 'Der Kamera einen Schritt voraus',
    purpose:
      'Für Bulgariens Abschnittskontrollen (Section Control). Spricht, während Ihr Navi läuft, und funktioniert offline.',
    legend: {
      safe: 'Ihr Durchschnitt liegt im Limit.',
      watch: 'Er ist zu hoch. Sie hören, wie schnell Sie fahren sollen.',
      over: 'Er bleibt über dem Limit. Nicht scharf bremsen.',
    },
    permissions: {
      whileUsing: {
        title: 'Standort',
        detail: 'Mit Ihrem genauen Standort findet die App die Kameras und misst Ihr Tempo.',
        note: 'Er wird nur zwischen „Start“ und „Stopp“ genutzt und verlässt dieses Gerät nie.',
        allow: 'Standort erlauben',
      },
      always: {
        title: 'Standort im Hintergrund',
        detail:
          'Wählen Sie „Immer“. So ist das Tracking bei gesperrtem Telefon am zuverlässigsten und schont den Akku.',
        note: 'Optional. Das Tracking läuft weiterhin nur zwischen „Start“ und „Stopp“.',
        allow: 'Immer erlauben',
      },
      notifications: {
        title: 'Werte auf dem Sperrbildschirm',
        detail:
          'Eine lautlose Mitteilung zeigt Durchschnitt und Reststrecke, ohne dass Sie das Telefon entsperren.',
        note: 'Optional. Die Ansagen funktionieren auch ohne sie.',
        allow: 'Mitteilungen erlauben',
      },
    },
    allowed: 'Erlaubt',
    notAllowed: 'Nicht erlaubt. Sie können das später in den Einstellungen Ihres Geräts ändern.',
    vehicle: {
      title: 'Was fahren Sie?',
      detail: 'Davon hängt das Limit ab. Sie können es unter „Optionen“ ändern.',
    },
  },

  drive: {
    start: 'Start',
    stop: 'Stopp',
    keepMeasuring: 'Weiter messen',
    stopAnyway: 'Doch stoppen',
    off: 'Tracking ist aus',
    purpose:
      'Tippen Sie vor der Fahrt auf „Start“. Zwischen den Kameras sehen und hören Sie Ihren Schnitt und das passende Tempo.',
    changeVehicle: (vehicle) => `${vehicle}. Fahrzeug ändern`,
    autoStopped: 'Automatisch beendet',
    autoStoppedWhy: 'Das Fahrzeug stand stundenlang. Tippen Sie vor der Weiterfahrt auf „Start“.',
    zoneCount: (count) => `${zones(count)} in Bulgarien`,
    problems: {
      notAsked: {
        title: 'Ihre Erlaubnis fehlt noch',
        detail: 'Erlauben Sie den Standort. Kommt keine Frage, tippen Sie erneut auf „Start“.',
      },
      denied: {
        title: 'Standort nicht erlaubt',
        detail: 'Ohne ihn kann die App Ihr Tempo nicht messen.',
      },
      approximate: {
        title: 'Standort nur ungefähr',
        detail: 'Schalten Sie den genauen Standort ein, damit die App die Kameras erkennt.',
      },
      insecureOrigin: {
        title: 'Der Standort braucht eine sichere Seite',
        detail: 'Öffnen Sie die App über HTTPS oder auf localhost.',
      },
      servicesOff: {
        title: 'Ortung ist ausgeschaltet',
        detail: 'Schalten Sie sie für das ganze Telefon ein.',
      },
    },
    openSettings: 'Einstellungen öffnen',
    allowInBrowser: 'Erlauben Sie ihn für diese Website über das Symbol neben der Adressleiste.',
    stillBlocked:
      'Noch blockiert. Erlauben Sie den Standort in den Website-Einstellungen und laden Sie neu.',
    trackingRefused: {
      title: 'Das System hat das Tracking abgelehnt',
      detail: 'Lassen Sie die App im Vordergrund und tippen Sie erneut auf „Start“.',
    },
    notices: {
      slowRate: 'Positionen kommen zu selten, um jede Kamera zu erkennen. App geöffnet lassen.',
      liveDisplay: {
        disabled: 'Werte auf dem Sperrbildschirm sind im Telefon abgeschaltet.',
        failed: 'Der Sperrbildschirm kann die Werte gerade nicht zeigen.',
      },
      voice: {
        inEnglish: 'Keine Stimme für Ihre Sprache, daher Ansagen auf Englisch.',
        none: 'Keine Offline-Stimme installiert, daher keine Ansagen.',
        failing: 'Die letzte Ansage ist ausgefallen.',
      },
    },
  },

  dashboard: {
    lastAverage: 'Letzter Schnitt',
    currentSpeed: 'Aktuelles Tempo',
    now: 'Jetzt',
    average: 'Schnitt',
    hold: 'Fahren Sie höchstens',
    maxToEnd: 'Max. bis Ende',
    progress: 'Von der ersten zur letzten Kamera',
    toEntry: 'Bis zur ersten Kamera',
    zoneLength: 'Länge',
    checking: 'Straße wird geprüft',
    headingUnknown: 'Startklar',
    hints: {
      waiting: 'Es braucht freie Sicht zum Himmel.',
      stale: 'Ohne Signal wird kein Abschnitt erkannt.',
      noReceiver: 'Gerät ohne GPS? Erst „Stopp“, dann „Probefahrt“.',
      outside: 'In Bulgarien werden Abschnitte wieder erkannt.',
      checking: 'Sie sind vielleicht in einem Abschnitt.',
      headingUnknown: 'Ihre Richtung zeigt sich erst beim Fahren.',
      none: 'Der nächste wird rechtzeitig gemeldet.',
    },
    finalAverage: 'Schnitt am Ende',
    noResult: {
      left: 'Bei Rückkehr rechnet die App weiter.',
      exitUnseen: 'Kein Ergebnis. Nichts wurde gespeichert.',
    },
    voiceAlerts: 'Ansagen',
  },

  practice: {
    simulated: 'Simuliert. Nichts wird gespeichert.',
    hints: {
      ahead: 'Simulation: Ein Abschnitt naht. Zwei Kameras stoppen die Zeit.',
      safe: 'Grün: Der Schnitt passt, die Stimme schweigt.',
      overtaking: 'Jetzt überholt das Auto und verbraucht seine Reserve.',
      slowDown: 'Gelb: Bremsen Sie mit − auf die große Zahl.',
      obeying: 'Mit diesem Tempo bleiben Sie am Ende im Limit.',
      tooLate: 'Zu spät, um den Schnitt zu retten. Limit einhalten.',
      yourTurn: 'Grün: Es passt. + zeigt eine Warnung.',
    },
    moral: {
      under: 'Fahren Sie unterwegs langsamer, wenn die App es sagt. Stille heißt: alles gut.',
      over: 'Versuchen Sie es noch einmal und bremsen Sie gleich nach der Ansage.',
    },
    close: 'Probefahrt beenden',
    slower: 'Langsamer',
    faster: 'Schneller',
    fastForward: 'Vorspulen',
    finished: 'Probefahrt beendet',
    openHint: 'Tippen Sie auf ein Ergebnis, um zu sehen, wo die Reserve blieb.',
    again: 'Nochmal',
    tracking: {
      title: 'Tracking ist an',
      detail: 'Beenden Sie es zuerst, damit niemand simulierte Werte für echte hält.',
    },
    chooseAnother: 'Wählen Sie einen anderen aus der Liste.',
  },

  zones: {
    count: zones,
    found: (count, total) => `${count} von ${total} ${total === 1 ? 'Abschnitt' : 'Abschnitten'}`,
    search: 'Nach Ort oder Straße suchen',
    searchHint: 'Ort oder Straße',
    clear: 'Suche löschen',
    roads: 'Straßen',
    motorway: (name) => `Autobahn ${name}`,
    road: (number) => `Straße ${number}`,
    limitsFor: (vehicle) => `${vehicle}: Limits und Mindestfahrzeiten`,
    atLeast: (duration) => `mind. ${duration}`,
    sharedCamera: 'Gemeinsame Kamera',
    sharesCamera: 'An seiner letzten Kamera beginnt der nächste Abschnitt',
    suspended: (date) => `War am ${date} ausgesetzt`,
    near: (place) => `Abschnitte bei ${place}`,
    noneNear: (place) => `Kein Abschnitt bei ${place}`,
    noMatch: 'Keine Treffer',
    noMatchDetail:
      'Suchen Sie eine Stadt, eine Straße wie A1 oder E79 oder zwei Orte wie Sofia Burgas.',
    showAll: 'Alle Abschnitte zeigen',
  },

  map: {
    driveMap: 'Karte der Abschnitte in Ihrer Nähe',
    zoneMap: (name) => `Karte des Abschnitts ${name}, mit einem Pfeil am Anfang`,
    unavailable: 'Karte nicht verfügbar',
    recentre: 'Karte zentrieren',
    atLeast: (time) => `Mindestens ${time}`,
    statedLength: (statedM, roadM) =>
      `Die Behörde nennt ${statedM}\u00A0m. Die App rechnet mit der Länge der Straße, ${roadM}\u00A0m.`,
    stillMeasured: 'Die Kontrolle kann wieder aktiv sein, daher misst die App hier weiter.',
    zoneGoneDetail: 'Er lässt sich nicht auf der Karte zeigen. Ihre Durchfahrten bleiben erhalten.',
    landmarks: {
      'Black Sea': 'Schwarzes Meer',
      'Aegean Sea': 'Ägäis',
      Romania: 'RUMÄNIEN',
      Serbia: 'SERBIEN',
      'North Macedonia': 'NORDMAZEDONIEN',
      Greece: 'GRIECHENLAND',
      Türkiye: 'TÜRKEI',
      Bucharest: 'Bukarest',
      Craiova: 'Craiova',
      Constanta: 'Constanța',
      Belgrade: 'Belgrad',
      Nis: 'Niš',
      Skopje: 'Skopje',
      Thessaloniki: 'Thessaloniki',
      Edirne: 'Edirne',
      Istanbul: 'Istanbul',
    },
  },

  journey: {
    plan: 'Reise planen',
    planDetail: 'Die Abschnitte auf Ihrem Weg',
    planFrom: (place) => `Reise ab ${place} planen`,
    between: (from, to, via) =>
      via ? `Von ${from} über ${via} nach ${to}` : `Von ${from} nach ${to}`,
    stops: { from: 'Von', via: 'Über', to: 'Nach' },
    searchWords: {
      from: ['von', 'ab', 'aus'],
      via: ['über', 'ueber'],
      to: ['nach', 'bis', 'bis nach', 'in', 'Richtung'],
      areAfterName: false,
      ignored: ['Abschnitte', 'Strecke', 'zwischen', 'und', 'der', 'die', 'Grenze'],
      motorway: ['Autobahn'],
      countries: {
        RO: ['Rumänien', 'Rumaenien'],
        RS: ['Serbien'],
        TR: ['Türkei', 'Tuerkei'],
        GR: ['Griechenland'],
        MK: ['Nordmazedonien', 'Mazedonien'],
      },
    },
    choose: 'Ort wählen',
    addVia: 'Zwischenziel hinzufügen',
    removeVia: 'Zwischenziel entfernen',
    reverse: 'Richtung umkehren',
    intro: 'Wählen Sie zwei Orte, um die Abschnitte dazwischen der Reihe nach zu sehen.',
    samePlace: 'Wählen Sie zwei verschiedene Orte.',
    placeHint: 'Stadt oder Grenze',
    borderWith: {
      RO: 'Grenze zu Rumänien',
      RS: 'Grenze zu Serbien',
      TR: 'Grenze zur Türkei',
      GR: 'Grenze zu Griechenland',
      MK: 'Grenze zu Nordmazedonien',
    },
    noPlace: 'Ort nicht gefunden. Versuchen Sie die nächste Stadt oder einen dieser Orte.',
    errors: {
      unknownPlace: (name, nearest) => `Unbekannter Ort: ${name}. Ähnliche Namen: ${nearest}`,
      samePlace: (from, to) => `${from} und ${to} sind derselbe Ort`,
    },
    routes: 'Zwei übliche Routen',
    either: (first, second) => `${first}\noder ${second}`,
    localRoads: 'Nebenstraßen',
    zoneCount: (whole, partial) => {
      if (partial === 0) return whole === 0 ? 'Keine Abschnitte' : zones(whole);
      return whole === 0
        ? `${zones(partial)} teilweise`
        : `${zones(whole)}, dazu ${partial} teilweise`;
    },
    totals: (distance, duration) => `Ganze Abschnitte: ${distance}, mindestens\u00A0${duration}`,
    inPart: {
      joins: 'Teilweise: Auffahrt nach der ersten Kamera',
      leaves: 'Teilweise: Abfahrt vor der letzten Kamera',
      both: 'Teilweise: Sie passieren keine der beiden Kameras',
    },
    unplaced: 'Die Liste ist vielleicht unvollständig',
    unplacedDetail: (count) =>
      count === 1
        ? 'Ein Abschnitt liegt an einer Straße, die der Planer nicht kennt. Er steht am Ende.'
        : `${count} Abschnitte liegen an Straßen, die der Planer nicht kennt. Sie stehen am Ende.`,
    mayBeOnWay: 'Vielleicht auf Ihrem Weg',
    caveat: 'Auf anderen Straßen kann es andere Abschnitte geben. Das Tracking findet alle.',
    map: 'Karte der Abschnitte auf der Reise',
    enlargeMap: 'Karte vergrößern',
  },

  history: {
    today: 'Heute',
    yesterday: 'Gestern',
    loading: 'Wird geladen',
    empty: {
      title: 'Noch keine Durchfahrten',
      detail:
        'Tippen Sie vor der Fahrt auf „Start“. Jeder Abschnitt, den Sie von Kamera zu Kamera fahren, wird hier gespeichert, nur auf diesem Gerät.',
    },
    off: {
      title: 'Der Verlauf ist aus',
      detail: 'Durchfahrten werden wie sonst gemessen, aber nicht gespeichert.',
    },
    openSettings: 'Optionen öffnen',
    unreadable: { title: 'Der Verlauf ist nicht lesbar', detail: 'Nichts wurde gelöscht.' },
    checkTicket: 'Bußgeld prüfen',
    show: 'Anzeigen',
    filters: { all: 'Alle', over: 'Über', kept: 'Behalten' },
    goToDate: 'Zu einem Datum',
    upToDate: 'Durchfahrten bis',
    noMatch: {
      title: 'Keine solchen Durchfahrten',
      detail: 'Versuchen Sie einen anderen Filter oder ein späteres Datum.',
    },
    lost: {
      some: (count) =>
        count === 1 ? '1 Durchfahrt ging verloren' : `${count} Durchfahrten gingen verloren`,
      unknown: 'Frühere Durchfahrten können fehlen',
      detail: 'Die Verlaufsdatei war beschädigt. Alles, was lesbar war, steht hier.',
    },
    waiting: (count) =>
      count === 1
        ? '1 Durchfahrt ist noch nicht gespeichert'
        : `${count} Durchfahrten sind noch nicht gespeichert`,
    openWaiting: 'Letzte öffnen',
    export: 'CSV-Export',
    delete: 'Löschen',
    deleteAll: 'Alle löschen',
    confirm: {
      title: 'Alle Durchfahrten löschen?',
      detail:
        'Auch behaltene Durchfahrten und eine aufgezeichnete Fahrt werden endgültig gelöscht. Exportieren Sie zuerst, was Sie für einen Einspruch brauchen könnten.',
    },
    deleted: 'Gelöscht',
    undo: 'Rückgängig',
    failed: {
      delete: 'Löschen fehlgeschlagen',
      undo: 'Zurückholen fehlgeschlagen',
      export: 'Export fehlgeschlagen',
      keep: 'Änderung nicht gespeichert',
      print: 'Protokoll nicht erstellt',
    },
    failedDetail: 'Prüfen Sie, ob auf dem Gerät Platz frei ist, und versuchen Sie es erneut.',
  },

  trip: {
    gone: { title: 'Diese Durchfahrt fehlt', detail: 'Sie ist nicht mehr im Verlauf.' },
    practice: 'Probefahrt: simuliert, nicht gespeichert',
    historyOff: 'Nicht gespeichert: Der Verlauf ist aus',
    unsaved: 'Noch nicht gespeichert',
    toSpare: (time) => `${time} Reserve an der letzten Kamera`,
    tooSoon: (time) => `${time} zu früh an der letzten Kamera`,
    noMargin: 'Genau am Limit, ohne Reserve',
    roundsToLimit: (exact, limit) => `${exact} sind gerundet ${limit}: keine Reserve`,
    graph: 'Tempoverlauf',
    graphSummary: (lowest, top, limit) =>
      `Diagramm des Tempoverlaufs: von ${lowest} bis ${top}, bei einem Limit von ${limit}`,
    graphHint: 'Streichen Sie über das Diagramm, um Werte abzulesen',
    graphUnavailable: 'Das Diagramm lässt sich hier nicht zeigen',
    speed: 'Tempo',
    runningAverage: 'Schnitt',
    aboveLimit: 'Über dem Limit',
    noGps: 'Kein GPS',
    foldedStop: 'Halt, verkürzt gezeigt',
    margin: 'Wo die Reserve blieb',
    neverAbove: 'Kein Messwert lag über dem Limit.',
    briefly: 'Sie waren weniger als eine Sekunde über dem Limit.',
    overOnLength:
      'Der Durchschnitt liegt über dem Tempo im Diagramm. Er beruht auf der Länge laut Liste, und die ist größer als die Strecke, die dieses Tempo ergibt.',
    above: (time, total) => `Sie waren ${time} von ${total} über dem Limit.`,
    worstStretch: (from, to, top, cost) =>
      `Zwischen ${from} und ${to} fuhren Sie bis zu ${top}. Das kostete ${cost} Reserve.`,
    worstGap: (from, to, mean, cost) =>
      `Zwischen ${from} und ${to}, ohne GPS, fuhren Sie im Schnitt ${mean}. Das kostete ${cost} Reserve.`,
    stood: (time) => `Sie standen etwa ${time}. Das zählt zum Durchschnitt.`,
    gaps: (time) =>
      `Für ${time} gab es keine GPS-Position auf der Straße. Der Durchschnitt gilt trotzdem, denn er hängt nur von den Zeiten an den beiden Kameras ab.`,
    howAverage: 'Von Kamera zu Kamera',
    entryCamera: 'Einfahrt',
    exitCamera: 'Ausfahrt',
    bulgarianTime: 'Alle Zeiten in bulgarischer Ortszeit.',
    details: 'Details',
    topSpeed: 'Höchstes Tempo',
    lowestSpeed: 'Niedrigstes Tempo',
    duration: 'Dauer',
    timeAtLimit: 'Mindestfahrzeit',
    length: 'Länge',
    road: 'Straße',
    direction: 'Richtung',
    keep: {
      label: 'Behalten',
      kept: 'Wird behalten',
      detail: (date) =>
        `Ein Bescheid kann bis zu drei Jahre später kommen. Ohne „Behalten“ wird diese Durchfahrt am ${date} gelöscht.`,
      keptDetail: 'Diese Durchfahrt bleibt, bis Sie sie löschen.',
      confirm: {
        title: 'Nicht mehr behalten?',
        detail: 'Die Durchfahrt ist älter als die Speicherdauer und wird daher gelöscht.',
        confirmLabel: 'Nicht behalten',
      },
    },
  },

  record: {
    offer: 'Protokoll auf einer Seite',
    offerDetail: 'Zum Drucken oder als PDF, mit Diagramm und Methode.',
    print: 'Drucken oder PDF',
    printInBulgarian: 'Auf Bulgarisch',
    title: 'GPS-Protokoll einer Fahrt durch eine Abschnittskontrolle',
    result: 'Ergebnis',
    methodHeading: 'Methode',
    method: [
      'Das Telefon im Fahrzeug hat während der Durchfahrt seine GPS-Position aufgezeichnet. Die Zeit an jeder Kamera ist aus den Positionen davor und danach interpoliert. Die Durchschnittsgeschwindigkeit ist die Länge des Abschnitts laut der Liste der App an diesem Tag, geteilt durch die Zeit zwischen den Kameras. Sie wird auf ganze km/h gerundet und ohne Toleranz mit dem Tempolimit verglichen.',
      'Die Werte sind Schätzungen. Ein Telefon ist kein geeichtes Messgerät, und seine Uhr kann von der Uhr der Kameras abweichen. Verkehrszeichen gehen dem hier genannten Limit vor.',
    ],
    timeZone: (offset) => `Alle Zeiten in bulgarischer Ortszeit (${offset}).`,
    madeBy: (app, date, id) => `Erstellt am ${date} mit der App „${app}“. Durchfahrt ${id}.`,
  },

  typing: {
    dayPattern: 'TT.MM.JJJJ',
    timePattern: 'HH:MM:SS',
    notADay: 'bitte ein Datum wie 14.09.2026 eingeben',
    notATime: 'bitte eine Uhrzeit wie 09:13:05 eingeben',
  },

  ticketForm: {
    intro:
      'Übernehmen Sie die Angaben aus dem Bußgeldbescheid. Nichts davon wird gespeichert oder gesendet.',
    labels: {
      place: 'Abschnitt oder sein Endpunkt',
      day: 'Datum',
      time: 'Uhrzeit an der letzten Kamera',
      vehicleClass: 'Fahrzeug',
      isPublicOrDangerous: 'Öffentlicher Personenverkehr oder Gefahrgut',
      speed: 'Durchschnitt, km/h',
      isToleranceDeducted: 'Die Toleranz ist schon abgezogen',
      entryTime: 'Uhrzeit an der ersten Kamera',
      limit: 'Limit, km/h',
      sectionLength: 'Länge, m',
      receivedOn: 'Datum der Zustellung',
    },
    hints: {
      time: 'Wie im Bescheid, in bulgarischer Ortszeit.',
      entryTime: 'Geben Sie das Tempo, diese Uhrzeit oder beides ein.',
      receivedOn: 'Ab dann laufen die Fristen.',
    },
    optional: 'Falls bekannt',
    check: 'Prüfen',
    leave: {
      title: 'Prüfung verlassen?',
      detail: 'Ihre Eingaben werden nicht gespeichert und gehen verloren.',
      confirmLabel: 'Verlassen',
    },
    errors: {
      notInRange: (least, most) => `bitte eine Zahl von ${least} bis ${most} eingeben`,
      noPlace: 'bitte den Namen eingeben',
      manyPlaces: 'mehrere Treffer, bitte einen wählen',
      unlisted:
        'nicht in der Liste. Prüfen Sie den Namen oder geben Sie Tempo und Limit aus dem Bescheid ein',
      tooEarly: (year) => `Vor ${year} gab es keine Abschnittskontrolle`,
      inFuture: 'liegt in der Zukunft',
      beforeOffence: 'liegt vor dem Tag des Verstoßes',
      lostHour: 'Diese Stunde fiel beim Wechsel zur Sommerzeit aus',
      noSeconds: 'bitte mit Sekunden, denn beide Zeiten müssen genau sein',
      notBeforeExit: 'muss kurz vor der Uhrzeit an der letzten Kamera liegen',
      impossibleSpeed: 'Die beiden Zeiten ergeben ein unmögliches Tempo',
      noSpeed: 'bitte diesen Wert oder die Uhrzeit an der ersten Kamera eingeben',
    },
  },

  ticket: {
    notAdvice: (date) => `Keine Rechtsberatung. Bulgarisches Verkehrsgesetz, Stand: ${date}.`,
    noVerdict:
      'Über einen Bescheid entscheiden nur Polizei oder Gericht. Die Aufnahmen der Kameras und die Schilder an jenem Tag gehen diesen Werten vor.',
    change: 'Angaben ändern',
    whichSection: 'Dort enden mehrere Abschnitte. Welchen sind Sie gefahren?',
    repeatedHour:
      'In jener Nacht wurde die Uhr zurückgestellt, diese Uhrzeit gab es also zweimal. Beide wurden geprüft.',
    withdrawn: (date) =>
      `Laut Liste vom ${date} ist dieser Abschnitt aufgehoben. Bei Ihrer Fahrt galt er womöglich.`,
    trip: {
      title: 'Ihre Durchfahrt',
      onTicket: 'Laut Kameras',
      byGps: 'Laut GPS',
      none: 'Keine gespeicherte Durchfahrt passt zu Abschnitt und Uhrzeit.',
      elsewhere: 'Um diese Zeit fuhren Sie hier:',
      onRoadLength: (road, speed) =>
        `Bei der Straßenlänge von ${road} beträgt der Schnitt dieser Durchfahrt ${speed}.`,
      open: 'Durchfahrt öffnen',
    },
    figures: 'Die Werte im Bescheid',
    limit: {
      agrees: 'Das Limit stimmt überein',
      differs: 'Das Limit weicht ab',
      unchecked: 'Das Limit wurde nicht geprüft',
      listed: (vehicle, limit, date) =>
        `${vehicle}: ${limit} laut Liste vom ${date}. Schilder können weniger vorschreiben.`,
      unlisted: 'Dieser Abschnitt steht nicht in der Liste der App.',
    },
    sum: {
      agrees: 'Die Rechnung geht auf',
      differs: 'Die Rechnung weicht ab',
      unchecked: 'Die Rechnung wurde nicht geprüft',
      fromTimes: 'Das Tempo aus den beiden Zeiten',
      needs: 'Dafür sind beide Zeiten und die Länge nötig.',
      implies: (length, time) =>
        `Dafür sind beide Zeiten nötig. Mit dem Tempo aus dem Bescheid braucht man ${time} für ${length}.`,
    },
    length: {
      differs: 'Die Länge weicht ab',
      detail: (stated, road, speed) =>
        `Angegeben sind ${stated}, auf der Karte misst die Straße aber ${road}. Damit beträgt der Schnitt ${speed}.`,
    },
    fineOnThat: (fine) => `Bußgeld bei diesem Wert: ${fine}.`,
    either: (lower, higher) => `${lower} oder ${higher}`,
    fine: {
      title: 'Das Bußgeld',
      measured: 'Gemessen',
      tolerance: 'Toleranz',
      charged: 'Nach Abzug',
      toleranceRule: 'Die Behörde zieht 3 km/h ab, bei mehr als 100 km/h sind es 3\u00A0%.',
      betweenBands: 'Das Tempo liegt zwischen zwei Stufen. Das Bußgeld hängt von der Rundung ab.',
      none: 'keines',
      notOver:
        'Nach diesen Werten liegt das Tempo nicht über dem Limit. Vergleichen Sie sie mit dem Bescheid.',
      band: (from, to) => `${from}–${to} zu schnell`,
      inLeva: (leva) => `${leva} Lewa laut Gesetz.`,
      reduced: (amount) => `${amount} bei Zahlung binnen 14 Tagen.`,
      ban: (count) => `Dazu ${months(count)} Fahrverbot.`,
    },
    deadlines: {
      title: 'Fristen',
      object: 'Schriftlich Einwand erheben',
      payOrAppeal: '70\u00A0% zahlen, anderen Fahrer nennen oder anfechten',
      by: (date) => `Bis ${date}`,
      within: (days) => `Binnen ${days} Tagen ab Zustellung`,
      upheld: 'Bestätigt das Gericht das Bußgeld, ist es voll zu zahlen.',
    },
  },

  settings: {
    notRead: {
      title: 'Ihre Optionen waren nicht lesbar',
      detail: 'Es gelten die Standardwerte. Prüfen Sie vor der Fahrt das gewählte Fahrzeug.',
    },
    notSaved: {
      title: 'Änderungen noch nicht gespeichert',
      detail: 'Sie gelten schon und werden gespeichert, sobald der Speicher wieder funktioniert.',
    },
    voice: {
      title: 'Ansagen',
      on: 'An',
      off: 'Aus',
      amount: 'Umfang der Ansagen',
      amounts: {
        warnings: {
          label: 'Nur Warnungen',
          detail:
            'Still, solange alles passt. Sie hören, wann Sie langsamer fahren sollen, wann Ihr Schnitt unbekannt ist und wie ein solcher Abschnitt endet.',
        },
        normal: {
          label: 'Normal',
          detail: 'Jeder Abschnitt mit Limit und Länge, jede Warnung und Ihr Schnitt am Ende.',
        },
        reports: {
          label: 'Ausführlich',
          detail: 'Wie „Normal“, dazu alle drei Minuten Ihr Schnitt und die Reststrecke.',
        },
      },
      language: 'Sprache der Ansagen',
      sameLanguage: 'Wie die App',
      soundCheck: 'Tonprobe',
      soundCheckFailed: 'Die Ansage ist ausgefallen. Prüfen Sie die Sprachausgabe dieses Geräts.',
      inEnglish:
        'Dieses Gerät hat keine Offline-Stimme für diese Sprache, daher sind die Ansagen auf Englisch. Sie können in den Einstellungen der Sprachausgabe eine hinzufügen.',
      noVoice:
        'Dieses Gerät hat keine Offline-Stimme für diese Sprache, daher gibt es keine Ansagen. Sie können in den Einstellungen der Sprachausgabe eine hinzufügen.',
    },
    language: { title: 'Sprache der App', system: 'System' },
    theme: { title: 'Design', system: 'System', light: 'Hell', dark: 'Dunkel' },
    autoStop: {
      title: 'Automatischer Stopp',
      option: (hours) => `${hours} Std.`,
      never: 'Nie',
      detail: 'Das Tracking endet, wenn Sie so lange stehen.',
      neverDetail: 'Das Tracking läuft und verbraucht Akku, bis Sie es beenden.',
    },
    permissions: { title: 'Berechtigungen', openSettings: 'Einstellungen des Geräts öffnen' },
    links: {
      title: 'Mit dem Auto starten',
      detail:
        'Lassen Sie Kurzbefehle oder eine Automatisierungs-App diese Links öffnen, wenn sich das Bluetooth des Autos verbindet und trennt.',
    },
    about: {
      title: 'Über die App',
      privacy:
        'Standort und Durchfahrten verlassen dieses Gerät nie: Es gibt kein Konto, keine Werbung und keine Nutzungsanalyse.',
      licence:
        'Kostenlos und quelloffen unter der MIT-Lizenz. Abschnitte von der bulgarischen Mautverwaltung; Karte ©\u00A0OpenStreetMap-Mitwirkende.',
    },
  },

  retention: {
    title: 'Verlauf speichern für',
    option: months,
    off: 'Aus',
    detail:
      'Ältere Durchfahrten werden gelöscht, außer Sie wählen dort „Behalten“. Ein Bescheid kann bis zu drei Jahre später kommen.',
    offDetail: 'Durchfahrten werden nicht gespeichert.',
    leaving: (count) =>
      count === 1 ? '1 Durchfahrt wird gelöscht.' : `${count} Durchfahrten werden gelöscht.`,
    uncounted: 'Gespeicherte Durchfahrten können gelöscht werden.',
    shorten: {
      title: 'Ältere Durchfahrten löschen?',
      detail:
        'Behaltene bleiben. Wählen Sie binnen einer Woche eine längere Dauer, kommen die anderen zurück.',
      confirmLabel: 'Kürzen und löschen',
    },
    turnOff: {
      title: 'Verlauf ausschalten?',
      detail:
        'Auch behaltene Durchfahrten und eine aufgezeichnete Fahrt werden gelöscht. Neue werden nicht gespeichert.',
      confirmLabel: 'Ausschalten und löschen',
    },
  },

  recorder: {
    title: 'Fahrt aufzeichnen',
    purpose:
      'Speichert die genaue Route einer Fahrt von „Start“ bis „Stopp“, nur auf diesem Gerät. Macht die App einen Fehler, können Sie die Route mit den Entwicklern teilen.',
    needsHistory: 'Solange der Verlauf aus ist, lässt sich keine Fahrt aufzeichnen.',
    arm: 'Nächste Fahrt aufzeichnen',
    disarm: 'Nicht aufzeichnen',
    status: {
      armed: 'Ihre nächste Fahrt wird aufgezeichnet.',
      on: 'Diese Fahrt wird bis „Stopp“ aufgezeichnet.',
    },
    mark: { armed: 'Aufnahme bereit', on: 'Aufnahme läuft' },
    recorded: (date, from, to) => `Aufgezeichnet am ${date}, ${from}–${to}`,
    caution: 'Wer die Datei erhält, sieht, wo, wann und wie schnell Sie gefahren sind.',
    oneOnly: 'Um eine weitere Fahrt aufzuzeichnen, löschen Sie diese.',
    share: 'Aufzeichnung teilen',
    delete: 'Aufzeichnung löschen',
    confirm: {
      title: 'Aufzeichnung löschen?',
      detail: 'Sie lässt sich nicht zurückholen. Ihre Durchfahrten bleiben.',
      confirmLabel: 'Löschen',
    },
  },

  zoneUpdates: {
    title: 'Liste der Abschnitte',
    source: { bundled: 'mit der App geliefert', downloaded: 'heruntergeladen' },
    version: (version, source) => `Liste ${version}, ${source}`,
    lastChecked: (date) => `Zuletzt geprüft am ${date}`,
    old: (days) => `Die Abschnittsliste ist über ${days} Tage alt`,
    oldDetail: 'Neue Abschnitte können fehlen. Achten Sie auf die Schilder.',
    withoutAddress:
      'Diese Version hat keine Update-Adresse. Neue Abschnitte kommen mit einer neuen Version der App.',
    check: 'Nach Updates suchen',
    checking: 'Suche läuft…',
    updated: ({ added, changed, removed }) =>
      `Abschnitte aktualisiert: ${added}\u00A0neu, ${changed}\u00A0geändert, ${removed}\u00A0entfernt.`,
    waiting: 'Die neue Liste gilt, sobald die laufende Durchfahrt endet.',
    upToDate: 'Die Liste ist aktuell.',
    alreadyDownloaded: 'Die neueste Liste ist schon geladen.',
    revert: 'Mitgelieferte Liste nutzen',
    reverted: 'Die mitgelieferte Liste gilt wieder.',
    offline: (date) => `Keine Verbindung, es gelten die Daten vom ${date}`,
    kept: 'Die bisherige Liste bleibt.',
    refused: (status) =>
      `Der Server hat die Liste nicht gesendet (HTTP ${status}). Versuchen Sie es später.`,
    datedAhead: (date) =>
      `Das Datum der Liste auf dem Server liegt in der Zukunft (${date}). Prüfen Sie das Datum Ihres Telefons.`,
    datedBefore: (date) => `Die Liste auf dem Server ist vom ${date}, also älter als Ihre.`,
    failures: {
      older: 'Die Liste auf dem Server ist älter als Ihre.',
      insecure: 'Die Update-Adresse ist nicht sicher (kein HTTPS).',
      unreachable: 'Der Server ist nicht erreichbar. Prüfen Sie Ihre Verbindung.',
      timeout: 'Der Download dauerte zu lange. Versuchen Sie es mit besserer Verbindung.',
      tooLarge: 'Der Download hat über 5 MB, zu viel für eine Abschnittsliste.',
      truncated: 'Der Download wurde abgebrochen. Versuchen Sie es erneut.',
      webPage: 'Statt der Liste kam eine Webseite. Vielleicht verlangt dieses Netz eine Anmeldung.',
      notJson: 'Der Download ist keine Abschnittsliste.',
      encoding:
        'Die Namen in der geladenen Liste sind unlesbar: Sie ist nicht in UTF-8 gespeichert.',
      noActiveZone: 'Die geladene Liste enthält keinen aktiven Abschnitt.',
      invalid: 'Die geladene Liste enthält Fehler.',
      notSaved: 'Die neue Liste wurde nicht gespeichert. Schaffen Sie Platz und laden Sie sie neu.',
    },
  },

  phone: {
    badge: {
      title: 'Schwebende Anzeige',
      detail:
        'Sie zeigt im Abschnitt Ihren Wert über dem Navi. Ziehen verschiebt sie, Tippen öffnet diese App.',
      on: 'Zeigen',
      off: 'Ausblenden',
      needsOverlay:
        'Android muss das erlauben: Wählen Sie diese App unter „Über anderen Apps einblenden“ und schalten Sie es ein.',
      offer: 'Ihren Wert über dem Navi zeigen?',
      notAllowed: 'Die Anzeige braucht „Über anderen Apps einblenden“.',
      action: 'Erlauben',
    },
    battery: {
      title: 'Ohne Akku-Optimierung',
      detail:
        'Android kann die App hinter dem Navi beenden. Suchen Sie sie unter „Alle Apps“ und wählen Sie „Nicht optimieren“ oder „Nicht eingeschränkt“.',
      offer: 'Die Akku-Optimierung kann die App beenden.',
      action: 'App ausnehmen',
    },
    saver: {
      offer: 'Energiesparen stoppt GPS, wenn das Display aus ist.',
      action: 'Ausschalten',
    },
    installVoice: 'Stimme installieren',
    radio:
      'Läuft im Auto das Radio, ist das Telefon über Bluetooth nicht zu hören. Wählen Sie Bluetooth als Quelle oder nutzen Sie Android Auto, CarPlay oder den Lautsprecher des Telefons.',
  },

  webApp: {
    purpose:
      'Für Bulgariens Abschnittskontrollen (Section Control). Diese Web-App misst und spricht nur im Vordergrund.',
    needsJavaScript: 'Diese App braucht JavaScript.',
    wasHidden: 'Die App war verdeckt und konnte nicht warnen. Lassen Sie sie im Vordergrund.',
    title: 'Web-App',
    onScreenOnly:
      'Sie misst nur im Vordergrund, auch wenn sie installiert ist. Hinter dem Navi oder bei gesperrtem Telefon brauchen Sie die App für iPhone oder Android.',
    offlineCopy: {
      saving: 'Wird für die Offline-Nutzung geladen…',
      saved: 'Offline nutzbar.',
      missing:
        'Noch nicht offline nutzbar. Öffnen Sie die App mit Internet und nicht in einem privaten Fenster.',
    },
    mayBeErased: 'Der Browser kann die App samt Durchfahrten löschen, um Platz zu schaffen.',
    install: 'Installieren',
    installBy: {
      shareMenu:
        'Tippen Sie auf „Teilen“, dann auf „Zum Home-Bildschirm“, und öffnen Sie die App dort einmal mit Internet. Hier gespeicherte Durchfahrten ziehen nicht mit um.',
      fileMenu: 'Wählen Sie im Menü „Ablage“ den Punkt „Zum Dock hinzufügen“.',
      browserMenu:
        'Suchen Sie im Menü des Browsers „Installieren“ oder „Zum Startbildschirm hinzufügen“.',
    },
    hasUpdate: 'Eine neue Version ist da.',
    update: 'Aktualisieren',
  },

  storage: {
    problems: {
      full: 'Speichern unmöglich: Speicher voll. Schaffen Sie Platz. Die App misst weiter.',
      locked: 'Speichern unmöglich: Verlaufsdatei belegt. Die App versucht es erneut.',
      damaged: 'Speichern unmöglich: Verlaufsdatei beschädigt. Die App misst weiter.',
      otherTab:
        'Die App ist in einem anderen Tab offen, hier speichert sie nichts. Schließen Sie ihn.',
      newer:
        'Ihre Daten sind aus einer neueren Version und bleiben unverändert. App aktualisieren.',
      unknown: 'Speichern unmöglich. Vielleicht ist der Speicher voll. Die App misst weiter.',
    },
    setAside:
      'Die Verlaufsdatei war beschädigt. Sie wurde beiseitegelegt und eine neue begonnen. Prüfen Sie Ihre Optionen.',
  },

  licences: {
    credits: {
      zones: {
        title: 'Abschnitte',
        paragraphs: [
          'Abschnitte, Limits und Status stammen von der bulgarischen Nationalen Mautverwaltung (BG TOLL). Die Kameras sind mit den Positionen der TollTracker-Community abgeglichen.',
          'Die meisten Streckenverläufe stammen aus dem Projekt SrednaBG (MIT). Einige sind ©\u00A0OpenStreetMap-Mitwirkende, unter der Open Database License (ODbL).',
          'Die App ist von ihnen allen unabhängig.',
        ],
      },
      map: {
        title: 'Karte',
        paragraphs: [
          'Kartendaten ©\u00A0OpenStreetMap-Mitwirkende, unter der Open Database License (ODbL).',
          'Kachelschema ©\u00A0OpenMapTiles (CC BY 4.0). Ortsnamen von GeoNames (CC BY 4.0).',
        ],
      },
      type: {
        title: 'Schriften und Symbole',
        paragraphs: [
          'Montserrat und Noto Sans, unter der SIL Open Font License 1.1. Material Icons von Google, unter der Apache License 2.0.',
        ],
      },
      translation: {
        title: 'Übersetzung',
        paragraphs: ['Die Übersetzungen hat ein Sprachmodell geschrieben.'],
      },
    },
    libraries: 'Wichtigste Bibliotheken',
  },

  privacy: {
    summary:
      'Ihr Standort und Ihre Durchfahrten bleiben auf Ihrem Telefon. Es gibt kein Konto, keine Werbung, keine Nutzungsanalyse, keine Absturzberichte und keinen Push-Dienst, und die Karte ist Teil der App.',
    sections: [
      {
        title: 'Was das Telefon verlässt',
        paragraphs: [
          'Eine Anfrage nach der Abschnittsliste, wenn Sie auf „Nach Updates suchen“ tippen oder die App mehr als 7 Tage nach der letzten Prüfung öffnen. Sie enthält keine Kennung, kein Cookie und keinen Standort. Der Server sieht Ihre IP-Adresse, wie bei jedem Download. Eine Version ohne Update-Adresse stellt diese Anfrage nicht.',
          'Durchfahrten oder eine aufgezeichnete Fahrt, die Sie exportieren, drucken oder teilen, und nur dorthin, wohin Sie sie senden. Die App löscht ihre eigene Kopie der Datei spätestens beim nächsten Start.',
        ],
      },
      {
        title: 'Was darauf bleibt',
        paragraphs: [
          'Ihre Optionen, die Abschnittsliste, Ihre Durchfahrten (Abschnitt, Zeiten und Tempo, aber keine Koordinaten) und während einer Fahrt die letzten Positionen, damit es nach einem Neustart weitergeht. Durchfahrten bleiben 3 Monate, sofern Sie nichts anderes wählen oder sie mit „Behalten“ markieren. Eine abgelaufene Durchfahrt wird sofort ausgeblendet und eine Woche später gelöscht.',
          'Lassen Sie eine Fahrt aufzeichnen, speichert die App auch deren genaue Koordinaten. Sie bleiben, bis Sie die Aufzeichnung oder den ganzen Verlauf löschen oder den Verlauf ausschalten.',
          'All das ist von iCloud- und Google-Backups und vom Umzug auf ein neues Telefon ausgenommen und wird mit der App gelöscht. Eine beschädigte Datenbank, die die App beiseitegelegt hat, wird mit dem ganzen Verlauf gelöscht.',
          'Wer während der Fahrt den Sperrbildschirm sieht, sieht auch Ihren Durchschnitt und den Namen des Abschnitts. Ein iPhone kann beides auch in CarPlay, auf Ihrer Apple Watch oder Ihrem Mac zeigen.',
          'Im Browser liegen dieselben Daten im Speicher der Website, und der Browserverlauf enthält die Adressen der geöffneten Seiten. Der Server der Website sieht Ihre IP-Adresse, wenn die App geladen oder aktualisiert wird.',
        ],
      },
      {
        title: 'Fremder Code',
        paragraphs: [
          'Die App enthält kein SDK von Dritten, das Daten sammelt. Sie beruht auf quelloffenen Bibliotheken, mit einer Ausnahme: Unter Android kommen Positionen über die Google Play-Dienste, deren Bibliothek nicht quelloffen ist. Ortung und Sprachausgabe des Telefons gehören Apple, Google oder dem Hersteller und folgen den Einstellungen des Telefons zum Datenschutz. Die Ansagen nennen keine Orte.',
        ],
      },
    ],
  },

  replay: {
    period: (from, to) => `${from} – ${to}, bulgarische Ortszeit`,
    fixes: (count) => `GPS-Punkte: ${count}`,
    dropped: (count) => `(${count} als doppelt oder unzuverlässig verworfen)`,
    limits: {
      car: 'Limits: Pkw oder Motorrad',
      bus: 'Limits: Bus, Kleinbus oder Gespann',
      truck: 'Limits: Lkw',
    },
    headings: {
      entry: 'Einfahrt',
      zone: 'Abschnitt',
      length: 'Länge',
      duration: 'Dauer',
      limit: 'Limit',
      average: 'Schnitt',
      top: 'Max.',
      result: 'Ergebnis',
      clock: 'Uhrzeit',
      state: 'Status',
      maxToEnd: 'Max. bis Ende',
      remaining: 'Rest',
      spoken: 'Ansage',
    },
    minutesAndSeconds: 'min:s',
    states: { idle: 'Kein Abschnitt', approaching: 'Annäherung' },
    overBy: (kmh) => `${kmh} zu schnell`,
    notFinished: 'Nicht beendet',
    shortfalls: {
      entryUnseen: 'Die Aufzeichnung zeigt keine Fahrt an der ersten Kamera vorbei.',
      exitUnseen: 'Das Signal ging vor der letzten Kamera verloren.',
      left: 'Der Abschnitt wurde vor der letzten Kamera verlassen.',
      logEnded: 'Die Aufzeichnung endet vor der letzten Kamera.',
    },
    verdict: (count, overCount) =>
      count === 1
        ? `1 Abschnitt gemessen: ${overCount ? 'über dem' : 'im'} Limit.`
        : `${count} Abschnitte gemessen: ${overCount ? `${overCount} über dem` : 'alle im'} Limit.`,
    tooSparse: 'Die Aufzeichnung ist zu lückenhaft: Nötig ist mindestens ein GPS-Punkt pro Minute.',
    blind: (time) => `Vor ${time} gab es eine Weile keine brauchbaren GPS-Punkte.`,
    noneMeasured: 'Kein Abschnitt ließ sich von Kamera zu Kamera messen.',
    nonePassed: 'Kein Abschnitt wurde durchfahren.',
    outsideCoverage:
      'Kein Abschnitt wurde durchfahren: Die ganze Fahrt liegt außerhalb Bulgariens.',
    noneReliable: 'Nichts ließ sich messen: Kein GPS-Punkt ist genau genug.',
  },
};
