/* eslint-disable @typescript-eslint/explicit-module-boundary-types -- Each returns a text. */

/** Zones, roads and places are named in both. */
export type Script = 'latin' | 'cyrillic';

const counted = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

/** English sets the shape of every catalogue, and its comments hold for them all. */
export const en = {
  language: {
    /** In its own words, so that a reader of only this one can find it. */
    name: 'English',
    /** Writes dates, thousands and money, and picks the voice's accent. */
    locale: 'en-GB',
    script: 'latin' as Script,
    /** The decimal separator. */
    point: '.',
    units: { kmh: 'km/h', km: 'km', m: 'm', h: 'h', min: 'min', s: 's' },
    directions: { N: 'Northbound', E: 'Eastbound', S: 'Southbound', W: 'Westbound' },
  },

  /** Words that more than one screen or display uses. */
  common: {
    appName: 'Average Speed Tracker',
    screens: {
      Welcome: 'Welcome',
      Drive: 'Drive',
      Practice: 'Practice drive',
      Zones: 'Zones',
      Journey: 'Journey',
      JourneyPlace: 'Place',
      JourneyMap: 'Map',
      MapFocus: 'Map',
      History: 'History',
      TripDetail: 'Trip',
      TripMap: 'Map',
      Ticket: 'Check a ticket',
      Settings: 'Settings',
      Licences: 'Licences',
      Privacy: 'Privacy policy',
    },
    status: {
      safe: 'Safe',
      watch: 'Watch',
      over: 'Over',
      notMeasured: 'Not measured',
      stale: 'No GPS signal',
    },
    result: { under: 'Under', over: 'Over' },
    vehicles: { car: 'Car or motorcycle', bus: 'Bus, minibus or with trailer', truck: 'Truck' },
    average: 'Average',
    limit: 'Limit',
    keepToLimit: 'Keep to the limit',
    noZoneNearby: 'No zone nearby',
    outsideCoverage: 'Outside coverage: no zones detected',
    waitingForGps: 'Waiting for GPS',
    zoneAhead: 'Zone ahead',
    nextIn: (distance: string) => `Next in ${distance}`,
    left: (distance: string) => `${distance} left`,
    unfinished: { left: 'You left the zone', exitUnseen: 'No signal at the exit' },
    zoneGone: 'Zone no longer in list',
    dataFrom: (date: string) => `Data from ${date}`,
    showOnMap: 'Show on map',
    back: 'Back',
    done: 'Done',
    dismiss: 'Dismiss',
    cancel: 'Cancel',
    tryAgain: 'Try again',
    disclaimer:
      'The figures are GPS estimates. Enforcement and any tolerance belong to the National Toll Administration, and road signs always prevail. The app does not replace safe driving.',
  },

  vehicles: {
    title: 'Vehicle',
    includes: {
      car: 'Up to 3.5\u00A0t, with no trailer. Categories A and B.',
      bus: 'Also a car with a trailer or caravan, and a truck of 3.5–7.5\u00A0t. Categories BE, C1 and D.',
      truck: 'Over 7.5\u00A0t. Categories C and CE.',
    },
    roads: { motorway: 'Motorway', expressway: 'Expressway', other: 'Other road' },
  },

  /** Phrases are short, lead with their number, give speeds without a unit and name no places. */
  voice: {
    started: {
      car: 'Tracking is on, for a car or motorcycle.',
      bus: 'Tracking is on, for a bus or a vehicle with a trailer.',
      truck: 'Tracking is on, for a truck.',
    },
    approach: 'Average-speed zone ahead.',
    entry: (limit: number, km: number) =>
      `Zone started. Limit ${limit}, for ${counted(km, 'kilometre')}.`,
    nextEntry: (limit: number, km: number) =>
      `New zone. Limit ${limit}, for ${counted(km, 'kilometre')}.`,
    slowTo: (speed: number) => `Slow to ${speed}.`,
    /** Ends a longer phrase, so that the last number heard is the one to hold. */
    atMost: (speed: number) => `No faster than ${speed}.`,
    tooHigh: 'Average too high. Keep to the limit.',
    over: 'Average over the limit. Keep to the limit.',
    recovered: 'Your average is safe again.',
    exit: {
      under: (avg: number) => `Zone ended. Average ${avg}.`,
      over: (avg: number) => `Zone ended. Average ${avg}, over the limit.`,
    },
    /** After a warning about the next zone, which "zone ended" would seem to call off. */
    earlierExit: {
      under: (avg: number) => `Previous zone: average ${avg}.`,
      over: (avg: number) => `Previous zone: average ${avg}, over the limit.`,
    },
    zoneEnd: 'Zone ended.',
    /** It is the app that cannot measure. Nothing may sound as if the cameras were off. */
    notMeasured: {
      entryUnseen: 'In a zone. Your average is unknown.',
      left: 'You have left the zone.',
      exitUnseen: 'Zone ended. Your average is unknown.',
      blind: 'No GPS signal. I cannot warn you.',
    },
    resumed: 'Tracking again.',
    average: (avg: number) => `Average ${avg}.`,
    toGo: (km: number) => `${counted(km, 'kilometre')} of the zone left.`,
    autoStop: 'Average-speed tracking has stopped, because the vehicle is parked.',
    interrupted: 'The average-speed app has stopped. Open it when it is safe.',
    slowRate: 'The average-speed app may miss a zone. Open it when it is safe.',
    offScreen: 'Keep the app on screen. It cannot measure while hidden.',
    soundCheck: 'Sound check. This is how you will hear the alerts.',
  },

  /** Speeds, distances and times arrive formatted. */
  liveDisplay: {
    name: 'Live average',
    average: (speed: string) => `Average ${speed}`,
    hold: (speed: string) => `Slow to ${speed}`,
    limit: (kmh: number) => `Limit ${kmh}`,
    upTo: (speed: string) => `Max to end ${speed}`,
    startsIn: (distance: string) => `Starts in ${distance}`,
    atZone: 'In a zone?',
    checkingRoad: 'Checking the road',
    zoneEnded: 'Zone ended',
    lastZone: {
      under: (speed: string) => `Last zone: ${speed}, under`,
      over: (speed: string) => `Last zone: ${speed}, over`,
      notMeasured: 'Last zone: not measured',
    },
    asOf: (time: string) => `at ${time}`,
    noVoice: 'Voice not working',
    commands: { mute: 'Mute', unmute: 'Unmute', stop: 'Stop' },
    ifStaleLasts: 'If this lasts, open the app',
    stoppedAt: (time: string) => `Tracking stopped at ${time}`,
    parked: 'The vehicle was parked. Open the app to start again.',
    retired: 'Live display ended',
    stillTracking: 'Tracking goes on. Open the app to bring the display back.',
  },

  tracking: {
    title: 'Watching for average-speed zones',
    body: 'Your location stays on this phone.',
  },

  /** What the phone itself shows on the app's behalf. `app.config.ts` builds it in. */
  system: {
    /** Short enough to stand under an icon. */
    launcherName: 'Average Speed',
    locationWhileUsing:
      'Your location is used to find average-speed zones and measure your average in them. It never leaves this phone.',
    locationAlways:
      'This keeps a drive that you started measuring while the phone is locked or another app is on screen. Your location never leaves this phone.',
    motion: 'The app never asks for motion or fitness data, and does not use it.',
  },

  welcome: {
    next: 'Continue',
    skip: 'Not now',
    practise: 'Try a practice drive',
    step: (number: number, count: number) => `Step ${number} of ${count}`,
    language: 'Language',
    title: 'Know your average before the camera does',
    purpose:
      'For Bulgaria’s average-speed zones. It speaks over your navigation app, and works offline.',
    legend: {
      safe: 'Your average is within the limit.',
      watch: 'It is too high. You are told what speed to hold.',
      over: 'It will end over the limit. Do not brake hard.',
    },
    permissions: {
      whileUsing: {
        title: 'Location',
        detail: 'Your precise location is how the app finds the cameras and measures your speed.',
        note: 'It is used only between Start and Stop, and never leaves this device.',
        allow: 'Allow location',
      },
      always: {
        title: 'Location in the background',
        detail:
          'Choose “always”, so that tracking is most reliable, and easiest on the battery, while the phone is locked.',
        note: 'Optional. Tracking still runs only between Start and Stop.',
        allow: 'Allow always',
      },
      notifications: {
        title: 'Figures on the Lock Screen',
        detail:
          'A silent notification shows your average and the distance left without unlocking the phone.',
        note: 'Optional. Voice alerts work without it.',
        allow: 'Allow notifications',
      },
    },
    allowed: 'Allowed',
    notAllowed: 'Not allowed. You can change this later in the settings of your device.',
    vehicle: {
      title: 'What do you drive?',
      detail: 'The limit depends on it. You can change it in Settings.',
    },
  },

  drive: {
    start: 'Start',
    stop: 'Stop',
    keepMeasuring: 'Keep measuring',
    stopAnyway: 'Stop anyway',
    off: 'Tracking is off',
    purpose:
      'Tap Start before you set off. Between the cameras you will see and hear your average and the speed to hold.',
    changeVehicle: (vehicle: string) => `${vehicle}. Change the vehicle`,
    autoStopped: 'Stopped automatically',
    autoStoppedWhy: 'The vehicle stood still for hours. Tap Start before you drive on.',
    zoneCount: (count: number) => `${counted(count, 'zone')} in Bulgaria`,
    problems: {
      notAsked: {
        title: 'Waiting for your permission',
        detail: 'Allow location when asked. If you are not asked, tap Start again.',
      },
      denied: {
        title: 'Location is not allowed',
        detail: 'Your speed cannot be measured without it.',
      },
      approximate: {
        title: 'Location is only approximate',
        detail: 'Turn on precise location, so that the cameras can be detected.',
      },
      insecureOrigin: {
        title: 'Location needs a secure page',
        detail: 'Open the app over HTTPS, or at localhost.',
      },
      servicesOff: {
        title: 'Location is switched off',
        detail: 'Switch it on for the whole phone.',
      },
    },
    openSettings: 'Open settings',
    allowInBrowser: 'Allow it for this site, from the icon beside the address bar.',
    stillBlocked: 'Still blocked. In this site’s settings, set Location to Allow, then reload.',
    trackingRefused: {
      title: 'The system refused to start tracking',
      detail: 'Keep the app on screen and tap Start again.',
    },
    notices: {
      slowRate: 'Positions come too slowly, and a camera may be missed. Keep the app on screen.',
      liveDisplay: {
        disabled: 'Lock Screen figures are off in the phone’s settings.',
        failed: 'Lock Screen figures cannot be shown just now.',
      },
      voice: {
        inEnglish: 'No voice for your language, so alerts are in English.',
        none: 'No offline voice is installed, so alerts are not spoken.',
        failing: 'The last alert could not be spoken.',
      },
    },
  },

  /** The live figures, on a real drive and a practice one alike. */
  dashboard: {
    lastAverage: 'Last known average',
    currentSpeed: 'Current speed',
    now: 'Now',
    average: 'Average',
    hold: 'Drive at most',
    maxToEnd: 'Max to end',
    progress: 'From the entry camera to the exit camera',
    toEntry: 'To the entry camera',
    zoneLength: 'Zone length',
    checking: 'Checking the road',
    headingUnknown: 'Ready to drive',
    hints: {
      waiting: 'It needs a view of the sky.',
      stale: 'No zone is detected until it returns.',
      noReceiver: 'No GPS on this device? Tap Stop, then Practice drive.',
      outside: 'Detection resumes when you enter Bulgaria.',
      checking: 'You may be in a zone.',
      headingUnknown: 'Your direction is not known until you move.',
      none: 'You will be told before the next one.',
    },
    finalAverage: 'Final average',
    noResult: {
      left: 'Measuring goes on if you return.',
      exitUnseen: 'No final average. Nothing was saved.',
    },
    voiceAlerts: 'Voice alerts',
  },

  practice: {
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

  zones: {
    count: (count: number) => counted(count, 'zone'),
    found: (count: number, total: number) => `${count} of ${total} zones`,
    search: 'Search by place or road',
    searchHint: 'Place or road',
    clear: 'Clear the search',
    roads: 'Roads',
    motorway: (name: string) => `${name} motorway`,
    road: (number: string) => `Road ${number}`,
    limitsFor: (vehicle: string) => `${vehicle}: limits and least lawful times`,
    atLeast: (duration: string) => `at least ${duration}`,
    sharedCamera: 'Shared camera',
    sharesCamera: 'The next zone starts at its exit camera',
    suspended: (date: string) => `Suspended as of ${date}`,
    near: (place: string) => `Zones near ${place}`,
    noneNear: (place: string) => `No zone near ${place}`,
    noMatch: 'No zone found',
    noMatchDetail: 'Try a town, a road such as A1 or E79, or two places such as Sofia Burgas.',
    showAll: 'Show all zones',
  },

  map: {
    driveMap: 'Map of the zones around you',
    zoneMap: (name: string) => `Map of ${name}, with an arrow at the entry`,
    unavailable: 'Map unavailable',
    recentre: 'Recentre the map',
    atLeast: (time: string) => `Take at least ${time}`,
    statedLength: (statedM: number, roadM: number) =>
      `The agency states ${statedM}\u00A0m. The app uses the road’s own length, ${roadM}\u00A0m.`,
    stillMeasured: 'It may be back in force by now, so the app still measures it.',
    zoneGoneDetail: 'It cannot be drawn on the map. Your trips are kept.',
    /** What lies around Bulgaria, by its name in the tiles. Countries are in capitals. */
    landmarks: {
      'Black Sea': 'Black Sea',
      'Aegean Sea': 'Aegean Sea',
      Romania: 'ROMANIA',
      Serbia: 'SERBIA',
      'North Macedonia': 'NORTH MACEDONIA',
      Greece: 'GREECE',
      Türkiye: 'TÜRKIYE',
      Bucharest: 'Bucharest',
      Craiova: 'Craiova',
      Constanta: 'Constanța',
      Belgrade: 'Belgrade',
      Nis: 'Niš',
      Skopje: 'Skopje',
      Thessaloniki: 'Thessaloniki',
      Edirne: 'Edirne',
      Istanbul: 'Istanbul',
    },
  },

  journey: {
    plan: 'Plan a journey',
    planDetail: 'The zones on your way',
    planFrom: (place: string) => `Plan a journey from ${place}`,
    between: (from: string, to: string, via?: string) =>
      via ? `From ${from} to ${to} via ${via}` : `From ${from} to ${to}`,
    stops: { from: 'From', via: 'Via', to: 'To' },
    /** A search understands those of every language, whichever the app is in. */
    searchWords: {
      from: ['from'],
      via: ['via', 'through', 'by way of'],
      to: ['to'],
      /** Whether those follow the place's name, as words or as endings after an apostrophe. */
      areAfterName: false,
      ignored: ['zones', 'route', 'between', 'and', 'border'],
      motorway: ['motorway', 'highway'],
      countries: {
        RO: ['Romania'],
        RS: ['Serbia', 'Srbija'],
        TR: ['Turkey'],
        GR: ['Greece'],
        MK: ['North Macedonia', 'Macedonia'],
      },
    },
    choose: 'Choose a place',
    addVia: 'Add a place on the way',
    removeVia: 'Remove the place on the way',
    reverse: 'Reverse the journey',
    intro: 'Choose two places to see the zones between them, in driving order.',
    samePlace: 'Choose two different places.',
    placeHint: 'Town or border',
    borderWith: {
      RO: 'Border with Romania',
      RS: 'Border with Serbia',
      TR: 'Border with Turkey',
      GR: 'Border with Greece',
      MK: 'Border with North Macedonia',
    },
    noPlace: 'No such place. Try the nearest town, or one of these.',
    /** The command's. */
    errors: {
      unknownPlace: (name: string, nearest: string) =>
        `unknown place ${name}. The nearest names are: ${nearest}`,
      samePlace: (from: string, to: string) => `${from} and ${to} are the same place`,
    },
    routes: 'Two ways are usual',
    either: (first: string, second: string) => `${first}\nor ${second}`,
    localRoads: 'Local roads',
    zoneCount: (whole: number, partial: number) => {
      if (partial === 0) return whole === 0 ? 'No zones' : counted(whole, 'zone');
      return whole === 0
        ? `${counted(partial, 'zone')} in part`
        : `${counted(whole, 'zone')}, and ${partial} in part`;
    },
    totals: (distance: string, duration: string) =>
      `Whole zones: ${distance}, at\u00A0least\u00A0${duration}`,
    inPart: {
      joins: 'In part: you join after the first camera',
      leaves: 'In part: you turn off before the last camera',
      both: 'In part: you pass neither camera',
    },
    unplaced: 'This list may be incomplete',
    unplacedDetail: (count: number): string =>
      count === 1
        ? 'One zone is on a road that the planner does not know. It is listed last.'
        : `${count} zones are on roads that the planner does not know. They are listed last.`,
    mayBeOnWay: 'May be on your way',
    caveat: 'On other roads you may meet other zones. Tracking finds them all.',
    map: 'Map of the zones on the journey',
    enlargeMap: 'Enlarge the map',
  },

  history: {
    today: 'Today',
    yesterday: 'Yesterday',
    loading: 'Loading',
    empty: {
      title: 'No trips yet',
      detail:
        'Tap Start before you set off. Each zone that you drive from camera to camera is kept here, on this device only.',
    },
    off: { title: 'History is off', detail: 'Trips are measured as usual, but none is kept.' },
    openSettings: 'Open Settings',
    unreadable: { title: 'History cannot be read', detail: 'Nothing has been deleted.' },
    checkTicket: 'Check a ticket',
    show: 'Show',
    filters: { all: 'All', over: 'Over', kept: 'Kept' },
    goToDate: 'Go to a date',
    upToDate: 'Trips up to',
    noMatch: { title: 'No such trips', detail: 'Try another filter or a later date.' },
    lost: {
      some: (count: number) => (count === 1 ? '1 trip was lost' : `${count} trips were lost`),
      unknown: 'Earlier trips may have been lost',
      detail: 'The history file was damaged. All that could be read is here.',
    },
    waiting: (count: number) =>
      count === 1 ? '1 trip is not saved yet' : `${count} trips are not saved yet`,
    openWaiting: 'Open the latest',
    export: 'Export CSV',
    delete: 'Delete',
    deleteAll: 'Delete all',
    confirm: {
      title: 'Delete all trips?',
      detail:
        'Kept trips and any recorded drive go too. This cannot be undone. Export your trips first if you may need them to contest a fine.',
    },
    deleted: 'Deleted',
    undo: 'Undo',
    failed: {
      delete: 'Could not delete',
      undo: 'Could not bring the trip back',
      export: 'Could not export',
      keep: 'Could not save the change',
      print: 'Could not make the record',
    },
    failedDetail: 'Check that the device has free space, and try again.',
  },

  trip: {
    gone: { title: 'This trip is gone', detail: 'It is no longer in the history.' },
    practice: 'Practice drive: simulated, not saved',
    historyOff: 'Not saved: history is off',
    unsaved: 'Not saved yet',
    toSpare: (time: string) => `${time} to spare at the exit camera`,
    tooSoon: (time: string) => `${time} too soon at the exit camera`,
    noMargin: 'Right at the limit, with nothing to spare',
    roundsToLimit: (exact: string, limit: string) =>
      `${exact} rounds to ${limit}: nothing to spare`,
    graph: 'Speed over time',
    graphSummary: (lowest: string, top: string, limit: string) =>
      `Graph of speed over time: from ${lowest} to ${top}, against a limit of ${limit}`,
    graphHint: 'Slide along the graph to read any moment',
    graphUnavailable: 'The graph cannot be drawn here',
    speed: 'Speed',
    runningAverage: 'Average',
    aboveLimit: 'Above the limit',
    noGps: 'No GPS',
    foldedStop: 'Stop, not to scale',
    margin: 'Where the margin went',
    neverAbove: 'No reading was above the limit.',
    briefly: 'You were above the limit for less than a second.',
    overOnLength:
      'The average is higher than the speeds on the graph. It is counted on the zone’s listed length, which is more than those speeds add up to.',
    above: (time: string, total: string) => `You were above the limit for ${time} out of ${total}.`,
    worstStretch: (from: string, to: string, top: string, cost: string) =>
      `From ${from} to ${to} you drove at up to ${top}, which used ${cost} of margin.`,
    worstGap: (from: string, to: string, mean: string, cost: string) =>
      `From ${from} to ${to}, with no GPS, you averaged ${mean}, which used ${cost} of margin.`,
    stood: (time: string) => `You stopped for about ${time}. That counts towards the average.`,
    gaps: (time: string) =>
      `There was no GPS position on the road for ${time}. The average holds, as it depends only on the times at the two cameras.`,
    howAverage: 'From camera to camera',
    entryCamera: 'Entry',
    exitCamera: 'Exit',
    bulgarianTime: 'Times are Bulgarian time.',
    details: 'Details',
    topSpeed: 'Top speed',
    lowestSpeed: 'Lowest speed',
    duration: 'Duration',
    timeAtLimit: 'Least lawful time',
    length: 'Length',
    road: 'Road',
    direction: 'Direction',
    keep: {
      label: 'Keep',
      kept: 'Kept',
      detail: (date: string) =>
        `A ticket can come up to three years later. Unless you keep it, this trip goes on ${date}.`,
      keptDetail: 'This trip stays until you delete it.',
      confirm: {
        title: 'Stop keeping this trip?',
        detail: 'It is older than the history keeps, so it will be deleted.',
        confirmLabel: 'Stop keeping',
      },
    },
  },

  /** The one-page record of a trip. */
  record: {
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

  /** For a field that takes a date or a time. An error follows the field's name and a colon. */
  typing: {
    dayPattern: 'DD.MM.YYYY',
    timePattern: 'HH:MM:SS',
    notADay: 'enter a date such as 14.09.2026',
    notATime: 'enter a time such as 09:13:05',
  },

  /** An error follows its field's name and a colon. */
  ticketForm: {
    intro: 'Copy what the ticket states. Nothing that you enter is stored or sent.',
    labels: {
      place: 'Section or its end point',
      day: 'Date',
      time: 'Time at the end camera',
      vehicleClass: 'Vehicle',
      isPublicOrDangerous: 'Public passenger transport or dangerous goods',
      speed: 'Average speed, km/h',
      isToleranceDeducted: 'The tolerance is already deducted',
      entryTime: 'Time at the first camera',
      limit: 'Limit, km/h',
      sectionLength: 'Length, m',
      receivedOn: 'Date of receipt',
    },
    hints: {
      time: 'As on the ticket, in Bulgarian time.',
      entryTime: 'Enter the speed, this time, or both.',
      receivedOn: 'The deadlines run from it.',
    },
    optional: 'If you have them',
    check: 'Check',
    leave: {
      title: 'Leave the ticket?',
      detail: 'What you entered is not stored, so it will be gone.',
      confirmLabel: 'Leave',
    },
    errors: {
      notInRange: (least: number, most: number) => `enter a number from ${least} to ${most}`,
      noPlace: 'enter its name',
      manyPlaces: 'several fit, so choose one',
      unlisted: 'it is not in the list. Check the name, or enter the ticket’s speed and limit',
      tooEarly: (year: number) => `average speed was not enforced before ${year}`,
      inFuture: 'that day has not come yet',
      beforeOffence: 'it is before the ticket’s date',
      lostHour: 'the clocks skipped that hour when they went forward',
      noSeconds: 'add the seconds, since both times are needed exactly',
      notBeforeExit: 'it must be shortly before the time at the end camera',
      impossibleSpeed: 'the two times give a speed that no ticket can state',
      noSpeed: 'enter it, or the time at the first camera',
    },
  },

  /** What the ticket check finds. It compares figures, and never calls a ticket valid or invalid. */
  ticket: {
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

  settings: {
    notRead: {
      title: 'Your settings could not be read',
      detail: 'These are the defaults. Check the vehicle before you drive.',
    },
    notSaved: {
      title: 'Your changes are not saved yet',
      detail: 'They are in effect, and will be saved as soon as storage works again.',
    },
    voice: {
      title: 'Voice alerts',
      on: 'On',
      off: 'Off',
      amount: 'How much is said',
      amounts: {
        warnings: {
          label: 'Warnings only',
          detail:
            'Silent while all is well. You hear when to slow down, when your average is unknown, and how such a zone ends.',
        },
        normal: {
          label: 'Normal',
          detail: 'Each zone ahead, its limit and length, any warning, and your final average.',
        },
        reports: {
          label: 'Detailed',
          detail: 'As Normal, with your average and the distance left every three minutes.',
        },
      },
      language: 'Voice language',
      sameLanguage: 'Same as app',
      soundCheck: 'Sound check',
      soundCheckFailed: 'The phrase could not be spoken. Check this device’s speech settings.',
      inEnglish:
        'This device has no offline voice for this language, so alerts are spoken in English. You can add one in its speech settings.',
      noVoice:
        'This device has no offline voice for this language, so alerts are not spoken. You can add one in its speech settings.',
    },
    language: { title: 'Interface language', system: 'System' },
    theme: { title: 'Theme', system: 'System', light: 'Light', dark: 'Dark' },
    autoStop: {
      title: 'Auto-stop',
      option: (hours: number) => `${hours} hours`,
      never: 'Never',
      detail: 'Tracking stops when you have not moved for this long.',
      neverDetail: 'Tracking runs, and uses the battery, until you stop it.',
    },
    permissions: { title: 'Permissions', openSettings: 'Open system settings' },
    links: {
      title: 'Start with the car',
      detail:
        'Have Shortcuts or an automation app open these links when the car’s Bluetooth connects and disconnects.',
    },
    about: {
      title: 'About',
      privacy:
        'Your location and trips never leave this device: there is no account, advertising or analytics.',
      licence:
        'Free and open source under the MIT licence. Zones from the National Toll Administration; map ©\u00A0OpenStreetMap contributors.',
    },
  },

  retention: {
    title: 'Keep trips for',
    option: (months: number) => counted(months, 'month'),
    off: 'Off',
    detail:
      'Older trips are deleted, unless you mark them “Keep”. A ticket can come up to three years later.',
    offDetail: 'Trips are not saved.',
    leaving: (count: number) => `${counted(count, 'trip')} will be deleted.`,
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

  recorder: {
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

  zoneUpdates: {
    title: 'Zone data',
    source: { bundled: 'came with the app', downloaded: 'downloaded' },
    version: (version: string, source: string) => `List ${version}, ${source}`,
    lastChecked: (date: string) => `Last checked on ${date}`,
    old: (days: number) => `The zone list is over ${days} days old`,
    oldDetail: 'Newer zones may be missing, so watch for the road signs.',
    withoutAddress:
      'This build has no update address. New zones come with a new version of the app.',
    check: 'Check for updates',
    checking: 'Checking…',
    updated: ({ added, changed, removed }: Record<'added' | 'changed' | 'removed', number>) =>
      `Zones updated: ${added}\u00A0added, ${changed}\u00A0changed, ${removed}\u00A0removed.`,
    waiting: 'The new list takes effect when the pass in progress ends.',
    upToDate: 'The zone list is up to date.',
    alreadyDownloaded: 'The newest list is already downloaded.',
    revert: 'Use the built-in list',
    reverted: 'The built-in list is restored.',
    offline: (date: string) => `No connection, using data from ${date}`,
    kept: 'The current list is kept.',
    refused: (status: number) =>
      `The server did not send the list (HTTP ${status}). Try again later.`,
    datedAhead: (date: string) =>
      `The server’s list is dated in the future (${date}). Check the date on your phone.`,
    datedBefore: (date: string) => `The server’s list is dated ${date}, earlier than yours.`,
    failures: {
      older: 'The server’s list is older than yours.',
      insecure: 'The update address is not a secure (HTTPS) one.',
      unreachable: 'The server could not be reached. Check your connection.',
      timeout: 'The download took too long. Try again on a better connection.',
      tooLarge: 'The download is over 5 MB, too large for a zone list.',
      truncated: 'The download was cut short. Try again.',
      webPage: 'A web page came instead of the list. This network may need you to sign in.',
      notJson: 'The download is not a zone list.',
      encoding: 'The names in the downloaded list are unreadable: it was not saved as UTF-8.',
      noActiveZone: 'The downloaded list has no active zone.',
      invalid: 'The downloaded list has errors.',
      notSaved: 'The new list could not be saved. Free some space and try again.',
    },
  },

  /** How to set the phone up for a drive. An `offer` and its `action` share one line on Drive. */
  phone: {
    badge: {
      title: 'Floating badge',
      detail:
        'In a zone it shows your figure over the navigation app. Drag it anywhere, or tap it to open this app.',
      on: 'Show',
      off: 'Hide',
      needsOverlay:
        'Android must allow it: choose this app under “Display over other apps” and switch it on.',
      offer: 'Float your figure over the navigation app?',
      notAllowed: 'The badge needs “Display over other apps”.',
      action: 'Allow',
    },
    battery: {
      title: 'Run without battery limits',
      detail:
        'Android may stop the app behind your navigation. Find it under “All apps” and choose “Don’t optimise” or “Unrestricted”.',
      offer: 'Battery optimisation can stop measuring.',
      action: 'Exempt this app',
    },
    saver: {
      offer: 'Battery saver stops GPS when the screen is off.',
      action: 'Switch it off',
    },
    installVoice: 'Install voice',
    radio:
      'Over Bluetooth, a car that is playing FM radio does not play the phone. Choose Bluetooth as the car’s source, use Android Auto or CarPlay, or play through the phone’s own speaker.',
  },

  /** What only the app in a browser says. */
  webApp: {
    purpose:
      'For Bulgaria’s average-speed zones. This web app measures and speaks only while it stays on screen.',
    needsJavaScript: 'This app needs JavaScript.',
    wasHidden: 'The app was off screen, and could not measure or warn. Keep it on screen.',
    title: 'Web app',
    onScreenOnly:
      'It measures only while it is on screen, even when installed. To use it behind your navigation app or with the phone locked, you need the phone app.',
    offlineCopy: {
      saving: 'Downloading for use offline…',
      saved: 'Ready to work offline.',
      missing: 'Not ready to work offline. Open the app while online, and not in a private window.',
    },
    mayBeErased: 'The browser may erase the app and its trips to free space.',
    install: 'Install',
    installBy: {
      shareMenu:
        'Tap Share, then “Add to Home Screen”, and open it from there once while online. Trips saved here do not move with it.',
      fileMenu: 'In the File menu, choose “Add to Dock”.',
      browserMenu: 'In the browser’s menu, look for “Install” or “Add to Home screen”.',
    },
    hasUpdate: 'A new version is ready.',
    update: 'Update',
  },

  storage: {
    problems: {
      full: 'Cannot save: storage is full. Free some space. Measuring goes on.',
      locked: 'Cannot save: the history file is busy. The app will try again.',
      damaged: 'Cannot save: the history file is damaged. Measuring goes on.',
      otherTab: 'The app is open in another tab, so nothing is saved in this one. Close the other.',
      newer: 'Your data is from a newer version of the app and is left as it is. Update the app.',
      unknown: 'Cannot save. Storage may be full. Measuring goes on.',
    },
    setAside:
      'The history file was damaged. It was set aside and a new one begun. Check your settings.',
  },

  licences: {
    credits: {
      zones: {
        title: 'Zones',
        paragraphs: [
          'Zones, their limits and their status are those published by the National Toll Administration (BG TOLL). The cameras are cross-checked with TollTracker’s community positions.',
          'Most of the zones’ lines were read from the SrednaBG project (MIT). Some are ©\u00A0OpenStreetMap contributors, under the Open Database License (ODbL).',
          'The app is independent of them all.',
        ],
      },
      map: {
        title: 'Map',
        paragraphs: [
          'Map data ©\u00A0OpenStreetMap contributors, under the Open Database License (ODbL).',
          'Tile schema ©\u00A0OpenMapTiles (CC BY 4.0). Place names from GeoNames (CC BY 4.0).',
        ],
      },
      type: {
        title: 'Type and icons',
        paragraphs: [
          'Montserrat and Noto Sans, under the SIL Open Font License 1.1. Material Icons by Google, under the Apache License 2.0.',
        ],
      },
      translation: { title: 'Translation', paragraphs: ['The translations are model-written.'] },
    },
    libraries: 'Main libraries',
  },

  /** The policy that the stores ask for. A test holds its English to docs/privacy.md. */
  privacy: {
    summary:
      'Your location and your trips stay on your phone. There is no account, advertising, analytics, crash reporting or push service, and the map is part of the app.',
    sections: [
      {
        title: 'What leaves the phone',
        paragraphs: [
          'A request for the zone list, when you tap “Check for updates”, or open the app over 7 days after the last check. It carries no identifier, cookie or location. Its host sees your IP address, as with any download. A build with no update address makes no such request.',
          'Trips or a drive recording that you export, print or share, and only to where you send them. The app deletes its own copy of the file by the next launch.',
        ],
      },
      {
        title: 'What stays on it',
        paragraphs: [
          'Your settings, the zone list, your trips (zone, times and speeds, but no coordinates) and, while a drive is running, its last few positions, so that it can carry on after a restart. Trips are kept for 3 months unless you choose otherwise or mark them “Keep”. An expired trip is hidden at once and erased a week later.',
          'If you ask for a drive to be recorded, the app also keeps that drive’s exact coordinates. They stay until you delete the recording, delete all history or turn history off.',
          'All of this is left out of iCloud and Google backups and of transfers to a new phone, and is deleted with the app. A damaged database that the app has set aside is deleted with all history.',
          'During a drive, anyone who can see the Lock Screen can see your average and the zone’s name. An iPhone may also show them in CarPlay and on your Apple Watch or Mac.',
          'In a browser the same data is kept in the site’s storage, and the browser’s own history holds the addresses of the pages that you opened. The site’s host sees your IP address when the app is loaded or updated.',
        ],
      },
      {
        title: 'Other people’s code',
        paragraphs: [
          'The app has no third-party SDK that collects data. It is built on open-source libraries, with one exception: on Android, positions come through Google Play services, whose client library is closed source. The phone’s own location and speech services belong to Apple, Google or the phone’s maker, and follow the phone’s privacy settings. Spoken phrases name no places.',
        ],
      },
    ],
  },

  replay: {
    period: (from: string, to: string) => `${from} – ${to}, Bulgarian time`,
    fixes: (count: string) => `Fixes: ${count}`,
    dropped: (count: string) => `(${count} dropped as repeated or unreliable)`,
    limits: {
      car: 'Limits: car or motorcycle',
      bus: 'Limits: bus, minibus or with trailer',
      truck: 'Limits: truck',
    },
    headings: {
      entry: 'Entry',
      zone: 'Zone',
      length: 'Length',
      duration: 'Time',
      limit: 'Limit',
      average: 'Average',
      top: 'Top',
      result: 'Result',
      clock: 'Time',
      state: 'State',
      maxToEnd: 'Max to end',
      remaining: 'Left',
      spoken: 'Spoken',
    },
    minutesAndSeconds: 'min:s',
    states: { idle: 'No zone', approaching: 'Approaching' },
    overBy: (kmh: number) => `Over by ${kmh}`,
    notFinished: 'Not finished',
    shortfalls: {
      entryUnseen: 'the drive was not seen to pass the entry camera.',
      exitUnseen: 'the signal was lost before the exit camera.',
      left: 'the drive left the zone before the exit camera.',
      logEnded: 'the log ends before the exit camera.',
    },
    verdict: (count: number, overCount: number) =>
      count === 1
        ? `1 zone measured: ${overCount ? 'over' : 'within'} the limit.`
        : `${count} zones measured: ${overCount ? `${overCount} over` : 'all within'} the limit.`,
    tooSparse: 'The log is too sparse: timing a camera takes at least one fix a minute.',
    blind: (time: string) => `There were no usable fixes for a while before ${time}.`,
    noneMeasured: 'No zone was measured from camera to camera.',
    nonePassed: 'No zone was passed.',
    outsideCoverage: 'No zone was passed: the whole drive is outside Bulgaria.',
    noneReliable: 'Nothing could be measured: no fix is accurate enough.',
  },
};

export type Catalogue = typeof en;
