import type { Catalogue } from './en';

// An ending changes with the sound before it, so none is ever joined to a number or a name.
// A noun after a number stays singular.
export const tr: Catalogue = {
  language: {
    name: 'Türkçe',
    locale: 'tr-TR',
    script: 'latin',
    point: ',',
    units: { kmh: 'km/h', km: 'km', m: 'm', h: 'sa', min: 'dk', s: 'sn' },
    directions: { N: 'Kuzey yönü', E: 'Doğu yönü', S: 'Güney yönü', W: 'Batı yönü' },
  },

  common: {
    appName: 'Ortalama Hız',
    screens: {
      Welcome: 'Hoş geldiniz',
      Drive: 'Sürüş',
      Practice: 'Deneme sürüşü',
      Zones: 'Koridorlar',
      Journey: 'Yolculuk',
      JourneyPlace: 'Yer',
      JourneyMap: 'Harita',
      MapFocus: 'Harita',
      History: 'Geçmiş',
      TripDetail: 'Geçiş',
      TripMap: 'Harita',
      Ticket: 'Ceza kontrolü',
      Settings: 'Ayarlar',
      Licences: 'Lisanslar',
      Privacy: 'Gizlilik politikası',
    },
    status: {
      safe: 'Uygun',
      watch: 'Dikkat',
      over: 'Hız aşımı',
      notMeasured: 'Ortalama bilinmiyor',
      stale: 'GPS sinyali yok',
    },
    result: { under: 'Uygun', over: 'Hız aşımı' },
    vehicles: {
      car: 'Otomobil veya motosiklet',
      bus: 'Otobüs, minibüs veya römorklu',
      truck: 'Kamyon veya tır',
    },
    average: 'Ortalama',
    // "Sınır" alone is also the border, which these drivers are heading for.
    limit: 'Limit',
    keepToLimit: 'Hız limitine uyun',
    noZoneNearby: 'Yakında koridor yok',
    outsideCoverage: 'Bulgaristan dışında koridor algılanmaz',
    waitingForGps: 'GPS bekleniyor',
    zoneAhead: 'İleride koridor var',
    nextIn: (distance) => `Sıradaki ${distance} sonra`,
    left: (distance) => `${distance} kaldı`,
    unfinished: { left: 'Koridordan ayrıldınız', exitUnseen: 'Çıkışta sinyal yoktu' },
    zoneGone: 'Koridor artık listede yok',
    dataFrom: (date) => `Veri tarihi: ${date}`,
    showOnMap: 'Haritada göster',
    back: 'Geri',
    done: 'Bitti',
    dismiss: 'Kapat',
    cancel: 'Vazgeç',
    tryAgain: 'Tekrar dene',
    disclaimer:
      'Değerler GPS tahminidir. Denetim ve varsa tolerans Bulgaristan Ulusal Yol Ücreti İdaresinin yetkisindedir; her zaman trafik levhaları geçerlidir. Uygulama dikkatli sürüşün yerini tutmaz.',
  },

  vehicles: {
    title: 'Araç',
    includes: {
      car: 'En fazla 3,5\u00A0ton, römorksuz. A ve B sınıfı.',
      bus: 'Römork veya karavan çeken otomobil ile 3,5–7,5\u00A0tonluk kamyon da dahil. BE, C1 ve D sınıfı.',
      truck: '7,5\u00A0ton üzeri. C ve CE sınıfı.',
    },
    roads: { motorway: 'Otoyol', expressway: 'Ekspres yol', other: 'Diğer yollar' },
  },

  // No sentence ends in a number, which a voice would read as an ordinal.
  voice: {
    started: {
      car: 'Otomobil veya motosiklet için takip açık.',
      bus: 'Otobüs veya römorklu araç için takip açık.',
      truck: 'Kamyon veya tır için takip açık.',
    },
    approach: 'İleride ortalama hız koridoru var.',
    entry: (limit, km) => `Koridor başladı. Limit ${limit}, uzunluk ${km} kilometre.`,
    nextEntry: (limit, km) => `Yeni koridor. Limit ${limit}, uzunluk ${km} kilometre.`,
    slowTo: (speed) => `Yavaşlayın, ${speed} ile gidin.`,
    atMost: (speed) => `En fazla ${speed} ile gidin.`,
    tooHigh: 'Ortalama çok yüksek. Hız limitine uyun.',
    over: 'Ortalamanız limiti aştı. Hız limitine uyun.',
    recovered: 'Ortalamanız normale döndü.',
    exit: {
      under: (avg) => `Koridor bitti. Ortalamanız ${avg} oldu.`,
      over: (avg) => `Koridor bitti. Ortalamanız ${avg}, limitin üzerinde.`,
    },
    earlierExit: {
      under: (avg) => `Önceki koridorda ortalamanız ${avg} oldu.`,
      over: (avg) => `Önceki koridorda ortalamanız ${avg}, limitin üzerinde.`,
    },
    zoneEnd: 'Koridor bitti.',
    notMeasured: {
      entryUnseen: 'Hız koridorundasınız. Ortalamanızı bilmiyorum.',
      left: 'Koridordan ayrıldınız.',
      exitUnseen: 'Koridor bitti. Ortalamanızı bilmiyorum.',
      blind: 'GPS sinyali yok. Sizi uyaramam.',
    },
    resumed: 'Takip devam ediyor.',
    average: (avg) => `Ortalamanız ${avg} civarında.`,
    toGo: (km) => `Koridorun bitmesine ${km} kilometre var.`,
    autoStop: 'Araç park halinde olduğu için uygulama ortalama hız takibini durdurdu.',
    interrupted: 'Uygulama ortalama hızınızı takip edemiyor. Güvenli olduğunda uygulamayı açın.',
    slowRate: 'Uygulama bir koridoru kaçırabilir. Güvenli olduğunda uygulamayı açın.',
    offScreen: 'Uygulamayı ekranda tutun. Arka planda sizi uyaramaz.',
    soundCheck: 'Ses denemesi. Uyarıları böyle duyacaksınız.',
  },

  liveDisplay: {
    name: 'Canlı ortalama',
    average: (speed) => `Ortalama ${speed}`,
    hold: (speed) => `Yavaşlayın: ${speed}`,
    limit: (kmh) => `Limit ${kmh}`,
    upTo: (speed) => `Çıkışa dek en çok ${speed}`,
    startsIn: (distance) => `${distance} sonra başlıyor`,
    atZone: 'Koridorda mısınız?',
    checkingRoad: 'Yol belirleniyor',
    zoneEnded: 'Koridor bitti',
    lastZone: {
      under: (speed) => `Önceki: ${speed}, uygun`,
      over: (speed) => `Önceki: ${speed}, hız aşımı`,
      notMeasured: 'Önceki: ortalama bilinmiyor',
    },
    asOf: (time) => `saat ${time}`,
    noVoice: 'Ses çalışmıyor',
    commands: { mute: 'Sesi kapat', unmute: 'Sesi aç', stop: 'Durdur' },
    ifStaleLasts: 'Sürerse uygulamayı açın',
    stoppedAt: (time) => `Takip durdu, saat ${time}`,
    parked: 'Araç park halindeydi. Yeniden başlatmak için uygulamayı açın.',
    retired: 'Canlı gösterim sona erdi',
    stillTracking: 'Takip sürüyor. Gösterimi geri getirmek için uygulamayı açın.',
  },

  tracking: { title: 'Ortalama hız koridorları izleniyor', body: 'Konumunuz bu telefonda kalır.' },

  system: {
    launcherName: 'Ortalama Hız',
    locationWhileUsing:
      'Konumunuz, ortalama hız koridorlarını bulmak ve buralardaki ortalamanızı ölçmek için kullanılır. Bu telefonun dışına hiç çıkmaz.',
    locationAlways:
      'Böylece başlattığınız takip, telefon kilitliyken veya ekranda başka bir uygulama varken de sürer. Konumunuz bu telefonun dışına hiç çıkmaz.',
    motion: 'Uygulama hareket veya fitness verisi istemez ve kullanmaz.',
  },

  welcome: {
    next: 'Devam',
    skip: 'Şimdi değil',
    practise: 'Deneme sürüşü',
    step: (number, count) => `Adım ${number}, toplam ${count} adım`,
    language: 'Dil',
    title: 'Ortalama hızınızı önce siz bilin',
    purpose:
      'Bulgaristan’daki ortalama hız koridorları için. Navigasyon açıkken de konuşur, internetsiz çalışır.',
    legend: {
      safe: 'Ortalamanız limiti aşmıyor.',
      watch: 'Ortalama yüksek. Kaçla gideceğiniz söylenir.',
      over: 'Limitin üzerinde bitecek. Sert fren yapmayın.',
    },
    permissions: {
      whileUsing: {
        title: 'Konum',
        detail: 'Uygulama, kameraları tam konumunuzla bulur ve hızınızı onunla ölçer.',
        note: 'Yalnızca “Başlat” ile “Durdur” arasında kullanılır, bu cihazın dışına hiç çıkmaz.',
        allow: 'Konuma izin ver',
      },
      always: {
        title: 'Arka planda konum',
        detail:
          'Telefon kilitliyken takibin daha güvenilir olması ve az pil harcaması için “her zaman” seçeneğini işaretleyin.',
        note: 'İsteğe bağlı. Takip yine yalnızca “Başlat” ile “Durdur” arasında çalışır.',
        allow: 'Her zaman izin ver',
      },
      notifications: {
        title: 'Kilit ekranında değerler',
        detail: 'Sessiz bir bildirim, kilidi açmadan ortalamanızı ve kalan mesafeyi gösterir.',
        note: 'İsteğe bağlı. Sesli uyarılar bu olmadan da çalışır.',
        allow: 'Bildirimlere izin ver',
      },
    },
    allowed: 'İzin verildi',
    notAllowed: 'İzin verilmedi. Bunu daha sonra cihazınızın ayarlarından değiştirebilirsiniz.',
    vehicle: {
      title: 'Aracınız hangisi?',
      detail: 'Hız limiti araca göre değişir. Aracı Ayarlar’dan değiştirebilirsiniz.',
    },
  },

  drive: {
    start: 'Başlat',
    stop: 'Durdur',
    keepMeasuring: 'Devam et',
    stopAnyway: 'Yine de durdur',
    off: 'Takip kapalı',
    purpose:
      'Yola çıkmadan önce Başlat’a dokunun. Kameralar arasında ortalamanızı ve kaçla gideceğinizi görür ve duyarsınız.',
    changeVehicle: (vehicle) => `${vehicle}. Aracı değiştir`,
    autoStopped: 'Otomatik durduruldu',
    autoStoppedWhy: 'Araç saatlerce hareket etmedi. Yola devam etmeden önce Başlat’a dokunun.',
    zoneCount: (count) => `Bulgaristan’da ${count} koridor`,
    problems: {
      notAsked: {
        title: 'İzniniz bekleniyor',
        detail: 'Sorulduğunda konuma izin verin. Sorulmazsa Başlat’a yeniden dokunun.',
      },
      denied: {
        title: 'Konum izni yok',
        detail: 'Uygulama, konum olmadan hızınızı ölçemez.',
      },
      approximate: {
        title: 'Konum yalnızca yaklaşık',
        detail: 'Kameraların bulunabilmesi için tam konumu açın.',
      },
      insecureOrigin: {
        title: 'Konum için güvenli sayfa gerekir',
        detail: 'Uygulamayı HTTPS ile veya localhost üzerinden açın.',
      },
      servicesOff: {
        title: 'Konum kapalı',
        detail: 'Telefonun konum hizmetini açın.',
      },
    },
    openSettings: 'Ayarları aç',
    allowInBrowser: 'Adres çubuğunun yanındaki simgeden bu siteye izin verin.',
    stillBlocked: 'Hâlâ kapalı. Site ayarlarından konuma izin verip sayfayı yenileyin.',
    trackingRefused: {
      title: 'Sistem takibi başlatmadı',
      detail: 'Uygulamayı ekranda tutup Başlat’a yeniden dokunun.',
    },
    notices: {
      slowRate: 'Konum çok seyrek geliyor, kamera atlanabilir. Uygulamayı ekranda tutun.',
      liveDisplay: {
        disabled: 'Kilit ekranı değerleri telefonun ayarlarında kapalı.',
        failed: 'Kilit ekranı değerleri şu an gösterilemiyor.',
      },
      voice: {
        inEnglish: 'Seçilen dilde ses yüklü değil, uyarılar İngilizce.',
        none: 'Çevrimdışı ses yüklü değil, uyarılar okunmuyor.',
        failing: 'Son uyarı seslendirilemedi.',
      },
    },
  },

  dashboard: {
    lastAverage: 'Bilinen son ortalama',
    currentSpeed: 'Anlık hız',
    now: 'Anlık',
    average: 'Ortalama',
    hold: 'Bu hızı aşmayın',
    maxToEnd: 'Çıkışa dek en çok',
    progress: 'Giriş kamerasından çıkış kamerasına',
    toEntry: 'Giriş kamerasına',
    zoneLength: 'Uzunluk',
    checking: 'Yol belirleniyor',
    headingUnknown: 'Yola hazır',
    hints: {
      waiting: 'Telefon gökyüzünü görmeli.',
      stale: 'Sinyal gelene kadar koridor algılanmaz.',
      noReceiver: 'GPS yok mu? Önce “Durdur”, sonra “Deneme sürüşü”.',
      outside: 'Bulgaristan’a girince algılama başlar.',
      checking: 'Bir koridorda olabilirsiniz.',
      headingUnknown: 'Yönünüz hareket edince belli olur.',
      none: 'Sıradakinden önce haber verilecek.',
    },
    finalAverage: 'Koridor ortalaması',
    noResult: {
      left: 'Dönerseniz takip kaldığı yerden sürer.',
      exitUnseen: 'Ortalama bilinmiyor. Kayıt tutulmadı.',
    },
    voiceAlerts: 'Sesli uyarılar',
  },

  practice: {
    simulated: 'Simülasyon. Kaydedilmez.',
    hints: {
      ahead: 'Sanal araç koridora yaklaşıyor. İki kamera süre tutacak.',
      safe: 'Yeşil: ortalama uygun, sesli uyarı yok.',
      overtaking: 'Araç şimdi solluyor ve zaman payını harcıyor.',
      slowDown: 'Sarı: büyük sayıya kadar yavaşlayın. Fren: − tuşu.',
      obeying: 'Bu hızla koridor limitin altında biter.',
      tooLate: 'Ortalamayı düşürmek için çok geç. Limite uyun.',
      yourTurn: 'Yeşil: sorun yok. + ile uyarıyı deneyin.',
    },
    moral: {
      under: 'Yolda uyarıyı duyunca yavaşlayın. Ses yoksa her şey yolundadır.',
      over: 'Yeniden deneyin ve uyarıyı duyar duymaz yavaşlayın.',
    },
    close: 'Deneme sürüşünü bitir',
    slower: 'Yavaşla',
    faster: 'Hızlan',
    fastForward: 'İleri sar',
    finished: 'Deneme bitti',
    openHint: 'Zaman payının nereye gittiğini görmek için bir sonuca dokunun.',
    again: 'Tekrar',
    tracking: {
      title: 'Takip açık',
      detail: 'Sanal değerler gerçek sanılmasın diye denemeden önce takibi durdurun.',
    },
    chooseAnother: 'Listeden başka bir koridor seçin.',
  },

  zones: {
    count: (count) => `${count} koridor`,
    found: (count, total) => `${total} koridordan ${count} tanesi`,
    search: 'Yere veya yola göre ara',
    searchHint: 'Yer veya yol',
    clear: 'Aramayı temizle',
    roads: 'Yollar',
    motorway: (name) => `${name} otoyolu`,
    road: (number) => `${number} karayolu`,
    limitsFor: (vehicle) => `${vehicle}: limitler ve en kısa yasal süreler`,
    atLeast: (duration) => `en az ${duration}`,
    sharedCamera: 'Ortak kamera',
    sharesCamera: 'Sıradaki koridor bunun çıkış kamerasında başlar',
    suspended: (date) => `${date} tarihinde askıdaydı`,
    near: (place) => `${place} yakınındaki koridorlar`,
    noneNear: (place) => `${place} yakınında koridor yok`,
    noMatch: 'Sonuç bulunamadı',
    noMatchDetail:
      'Bir şehir, A1 veya E80 gibi bir yol ya da Kapıkule Kalotina gibi iki yer yazın.',
    showAll: 'Tüm koridorları göster',
  },

  map: {
    driveMap: 'Çevrenizdeki koridorların haritası',
    zoneMap: (name) => `${name} koridorunun haritası, giriş okla gösteriliyor`,
    unavailable: 'Harita kullanılamıyor',
    recentre: 'Haritayı ortala',
    atLeast: (time) => `En az ${time} sürmeli`,
    statedLength: (statedM, roadM) =>
      `İdarenin verdiği uzunluk ${statedM}\u00A0m. Uygulama yolun kendi uzunluğunu kullanır: ${roadM}\u00A0m.`,
    stillMeasured: 'Denetim yeniden başlamış olabilir, bu yüzden uygulama ölçmeyi sürdürür.',
    zoneGoneDetail: 'Haritada gösterilemiyor. Geçişleriniz silinmedi.',
    landmarks: {
      'Black Sea': 'Karadeniz',
      'Aegean Sea': 'Ege Denizi',
      Romania: 'ROMANYA',
      Serbia: 'SIRBİSTAN',
      'North Macedonia': 'KUZEY MAKEDONYA',
      Greece: 'YUNANİSTAN',
      Türkiye: 'TÜRKİYE',
      Bucharest: 'Bükreş',
      Craiova: 'Craiova',
      Constanta: 'Köstence',
      Belgrade: 'Belgrad',
      Nis: 'Niş',
      Skopje: 'Üsküp',
      Thessaloniki: 'Selanik',
      Edirne: 'Edirne',
      Istanbul: 'İstanbul',
    },
  },

  journey: {
    plan: 'Yolculuk planla',
    planDetail: 'Yolunuzdaki koridorlar',
    planFrom: (place) => `${place} çıkışlı yolculuk planla`,
    between: (from, to, via) =>
      via ? `${from} çıkışlı, ${via} üzerinden ${to} yönü` : `${from} çıkışlı, ${to} yönü`,
    stops: { from: 'Nereden', via: 'Ara nokta', to: 'Nereye' },
    searchWords: {
      from: ['dan', 'den', 'tan', 'ten', 'ndan', 'nden', 'çıkışlı', 'sınırından', 'kapısından'],
      via: ['üzerinden', 'üzeri'],
      to: ['a', 'e', 'ya', 'ye', 'na', 'ne', 'yönü', 'sınırına', 'kapısına'],
      areAfterName: true,
      ignored: ['koridorlar', 'rota', 'yolu', 'arası', 'ile', 'kadar', 'sınır', 'sınırı', 'kapısı'],
      motorway: ['otoyolu', 'otobanı'],
      countries: {
        RO: ['Romanya'],
        RS: ['Sırbistan'],
        TR: ['Türkiye'],
        GR: ['Yunanistan'],
        MK: ['Kuzey Makedonya', 'Makedonya'],
      },
    },
    choose: 'Bir yer seçin',
    addVia: 'Ara nokta ekle',
    removeVia: 'Ara noktayı kaldır',
    reverse: 'Yönü ters çevir',
    intro: 'Aradaki koridorları geçiş sırasıyla görmek için iki yer seçin.',
    samePlace: 'İki farklı yer seçin.',
    placeHint: 'Şehir veya sınır kapısı',
    borderWith: {
      RO: 'Romanya sınırı',
      RS: 'Sırbistan sınırı',
      TR: 'Türkiye sınırı',
      GR: 'Yunanistan sınırı',
      MK: 'Kuzey Makedonya sınırı',
    },
    noPlace: 'Böyle bir yer bulunamadı. En yakın şehri veya bunlardan birini deneyin.',
    errors: {
      unknownPlace: (name, nearest) => `bilinmeyen yer: ${name}. Benzer adlar: ${nearest}`,
      samePlace: (from, to) => `${from} ile ${to} aynı yer`,
    },
    routes: 'Sık kullanılan iki güzergâh',
    either: (first, second) => `${first}\nveya ${second}`,
    localRoads: 'Yerel yollar',
    zoneCount: (whole, partial) => {
      if (partial === 0) return whole === 0 ? 'Koridor yok' : `${whole} koridor`;
      return whole === 0 ? `${partial} kısmi koridor` : `${whole} tam, ${partial} kısmi koridor`;
    },
    totals: (distance, duration) => `Tam koridorlar: ${distance}, en\u00A0az\u00A0${duration}`,
    inPart: {
      joins: 'Kısmi: ilk kameradan sonra giriyorsunuz',
      leaves: 'Kısmi: son kameradan önce ayrılıyorsunuz',
      both: 'Kısmi: iki kameradan da geçmiyorsunuz',
    },
    unplaced: 'Bu liste eksik olabilir',
    unplacedDetail: (count) =>
      `${count} koridorun yolunu planlayıcı tanımıyor. Listenin sonuna bakın.`,
    mayBeOnWay: 'Yolunuzda olabilir',
    caveat: 'Başka yollarda başka koridorlar olabilir. Takip hepsini bulur.',
    map: 'Güzergâhtaki koridorların haritası',
    enlargeMap: 'Haritayı büyüt',
  },

  history: {
    today: 'Bugün',
    yesterday: 'Dün',
    loading: 'Yükleniyor',
    empty: {
      title: 'Henüz geçiş yok',
      detail:
        'Yola çıkmadan önce Başlat’a dokunun. Kameradan kameraya geçtiğiniz her koridor burada, yalnızca bu cihazda tutulur.',
    },
    off: { title: 'Geçmiş kapalı', detail: 'Geçişler her zamanki gibi ölçülür ama kaydedilmez.' },
    openSettings: 'Ayarlar’ı aç',
    unreadable: { title: 'Geçmiş okunamıyor', detail: 'Hiçbir şey silinmedi.' },
    checkTicket: 'Cezayı kontrol et',
    show: 'Göster',
    filters: { all: 'Tümü', over: 'Aşım', kept: 'Saklanan' },
    goToDate: 'Tarihe git',
    upToDate: 'Şu tarihe kadar',
    noMatch: { title: 'Böyle bir geçiş yok', detail: 'Başka filtre veya daha yeni tarih deneyin.' },
    lost: {
      some: (count) => `${count} geçiş kayboldu`,
      unknown: 'Eski geçişler kaybolmuş olabilir',
      detail: 'Geçmiş dosyası bozulmuştu. Okunabilen her şey burada.',
    },
    waiting: (count) => `${count} geçiş henüz kaydedilmedi`,
    openWaiting: 'Sonuncuyu aç',
    export: 'CSV aktar',
    delete: 'Sil',
    deleteAll: 'Tümünü sil',
    confirm: {
      title: 'Tüm geçişler silinsin mi?',
      detail:
        'Saklanan geçişler ve sürüş kaydı da silinir. Bu geri alınamaz. Bir cezaya itiraz için gerekebilecekse önce geçişlerinizi dışa aktarın.',
    },
    deleted: 'Silindi',
    undo: 'Geri al',
    failed: {
      delete: 'Silinemedi',
      undo: 'Geçiş geri getirilemedi',
      export: 'Dışa aktarılamadı',
      keep: 'Değişiklik kaydedilemedi',
      print: 'Döküm hazırlanamadı',
    },
    failedDetail: 'Cihazda boş yer olduğundan emin olup yeniden deneyin.',
  },

  trip: {
    gone: { title: 'Bu geçiş bulunamadı', detail: 'Artık geçmişte yer almıyor.' },
    practice: 'Deneme sürüşü: simülasyon, kaydedilmedi',
    historyOff: 'Kaydedilmedi: geçmiş kapalı',
    unsaved: 'Henüz kaydedilmedi',
    toSpare: (time) => `Çıkış kamerasında ${time} pay kaldı`,
    tooSoon: (time) => `Çıkış kamerasına ${time} erken vardınız`,
    noMargin: 'Tam limitte, hiç pay kalmadı',
    roundsToLimit: (exact, limit) => `${exact} yuvarlanınca ${limit}: pay kalmadı`,
    graph: 'Zamana göre hız',
    graphSummary: (lowest, top, limit) =>
      `Zamana göre hız grafiği: ${lowest} ile ${top} arası, limit ${limit}`,
    graphHint: 'Herhangi bir anı görmek için grafikte kaydırın',
    graphUnavailable: 'Grafik burada çizilemiyor',
    speed: 'Hız',
    runningAverage: 'Ortalama',
    aboveLimit: 'Limitin üzerinde',
    noGps: 'GPS yok',
    foldedStop: 'Mola, ölçeksiz',
    margin: 'Zaman payı nereye gitti',
    neverAbove: 'Hiçbir ölçüm limitin üzerinde değildi.',
    briefly: 'Limitin üzerinde bir saniyeden az kaldınız.',
    overOnLength:
      'Ortalama, grafikteki hızlardan yüksek. Koridorun listedeki uzunluğuna göre hesaplanır; bu uzunluk, o hızlarla alınan yoldan fazladır.',
    above: (time, total) => `Toplam ${total} içinde ${time} boyunca limitin üzerindeydiniz.`,
    worstStretch: (from, to, top, cost) =>
      `${from} ile ${to} arasında ${top} hıza kadar çıktınız ve ${cost} pay harcadınız.`,
    worstGap: (from, to, mean, cost) =>
      `${from} ile ${to} arasında, GPS yokken ortalama ${mean} ile gittiniz ve ${cost} pay harcadınız.`,
    stood: (time) => `Yaklaşık ${time} durdunuz. Bu süre ortalamaya dahildir.`,
    gaps: (time) =>
      `${time} boyunca yolda GPS konumu yoktu. Ortalama yine geçerli, çünkü yalnızca iki kameradaki saate bağlı.`,
    howAverage: 'Kameradan kameraya',
    entryCamera: 'Giriş',
    exitCamera: 'Çıkış',
    bulgarianTime: 'Saatler Bulgaristan saatidir.',
    details: 'Ayrıntılar',
    topSpeed: 'En yüksek hız',
    lowestSpeed: 'En düşük hız',
    duration: 'Süre',
    timeAtLimit: 'En kısa yasal süre',
    length: 'Uzunluk',
    road: 'Yol',
    direction: 'Yön',
    keep: {
      label: 'Sakla',
      kept: 'Saklanıyor',
      detail: (date) =>
        `Ceza üç yıl içinde gelebilir. Saklamazsanız bu geçiş ${date} tarihinde silinir.`,
      keptDetail: 'Bu geçiş siz silene kadar kalır.',
      confirm: {
        title: 'Bu geçiş artık saklanmasın mı?',
        detail: 'Geçmişin tutulduğu süreden eski olduğu için silinecek.',
        confirmLabel: 'Saklamayı bırak',
      },
    },
  },

  record: {
    offer: 'Tek sayfalık döküm',
    offerDetail: 'Grafik ve yöntemle birlikte yazdırın veya PDF olarak kaydedin.',
    print: 'Yazdır veya kaydet',
    printInBulgarian: 'Bulgarca',
    title: 'Ortalama hız koridorundan geçişin GPS dökümü',
    result: 'Sonuç',
    methodHeading: 'Yöntem',
    method: [
      'Sürücünün telefonu geçiş sırasında GPS konumunu kaydetmiştir. Her kameradaki saat, kameradan önceki ve sonraki konumlardan ara değer olarak hesaplanır. Ortalama hız, koridorun o gün uygulamada yer alan uzunluğunun kameralar arasındaki süreye bölümüdür. Tam sayıya yuvarlanır ve hız limitiyle toleranssız karşılaştırılır.',
      'Değerler tahminidir. Telefon onaylı bir ölçüm aleti değildir ve saati kameralarınkinden farklı olabilir. Burada verilen limit yerine trafik levhaları esas alınır.',
    ],
    timeZone: (offset) => `Saatler Bulgaristan saatidir (${offset}).`,
    madeBy: (app, date, id) => `${date} tarihinde ${app} uygulamasıyla hazırlandı. Geçiş: ${id}`,
  },

  typing: {
    dayPattern: 'GG.AA.YYYY',
    timePattern: 'SA:DK:SN',
    notADay: '14.09.2026 gibi bir tarih girin',
    notATime: '09:13:05 gibi bir saat girin',
  },

  ticketForm: {
    intro: 'Ceza tutanağında yazanları girin. Girdikleriniz kaydedilmez ve gönderilmez.',
    labels: {
      place: 'Koridor veya bitiş noktası',
      day: 'Tarih',
      time: 'Son kameradaki saat',
      vehicleClass: 'Araç',
      isPublicOrDangerous: 'Toplu yolcu taşıma veya tehlikeli madde',
      speed: 'Ortalama hız, km/h',
      isToleranceDeducted: 'Tolerans zaten düşülmüş',
      entryTime: 'İlk kameradaki saat',
      limit: 'Limit, km/h',
      sectionLength: 'Uzunluk, m',
      receivedOn: 'Tebliğ tarihi',
    },
    hints: {
      time: 'Tutanaktaki gibi, Bulgaristan saatiyle.',
      entryTime: 'Hızı, bu saati veya ikisini birden girin.',
      receivedOn: 'Süreler bu tarihten başlar.',
    },
    optional: 'Biliyorsanız',
    check: 'Kontrol et',
    leave: {
      title: 'Kontrolden çıkılsın mı?',
      detail: 'Girdikleriniz kaydedilmediği için kaybolacak.',
      confirmLabel: 'Çık',
    },
    errors: {
      notInRange: (least, most) => `${least} ile ${most} arasında bir sayı girin`,
      noPlace: 'adını girin',
      manyPlaces: 'birden fazla eşleşme var, birini seçin',
      unlisted: 'listede yok. Adı kontrol edin veya tutanaktaki hızı ve limiti girin',
      tooEarly: (year) => `${year} yılından önce ortalama hız denetimi yoktu`,
      inFuture: 'o gün henüz gelmedi',
      beforeOffence: 'ihlal tarihinden önce olamaz',
      lostHour: 'yaz saatine geçilirken o saat atlandı',
      noSeconds: 'iki saat de tam gerektiği için saniyeyi ekleyin',
      notBeforeExit: 'son kameradaki saatten kısa süre önce olmalı',
      impossibleSpeed: 'bu saatlerden imkânsız bir hız çıkıyor',
      noSpeed: 'hızı veya ilk kameradaki saati girin',
    },
  },

  ticket: {
    notAdvice: (date) => `Hukuki tavsiye değildir. ${date} itibarıyla Bulgaristan Trafik Kanunu.`,
    noVerdict:
      'Ceza hakkında yalnızca polis veya mahkeme karar verebilir. Bu değerler yerine kamera kaydı ve o günkü levhalar esas alınır.',
    change: 'Bilgileri değiştir',
    whichSection: 'Orada birden fazla koridor bitiyor. Hangisinden geçtiniz?',
    repeatedHour: 'O gece saatler geri alındığından bu saat iki kez yaşandı. İkisine de bakıldı.',
    withdrawn: (date) =>
      `${date} tarihli listede bu koridor kaldırılmış. Siz geçerken yürürlükte olmuş olabilir.`,
    trip: {
      title: 'Geçişiniz',
      onTicket: 'Kameralar',
      byGps: 'GPS kaydınız',
      none: 'Bu koridora ve saate uyan kayıtlı geçiş yok.',
      elsewhere: 'O saatlerde geçtiğiniz yerler:',
      onRoadLength: (road, speed) =>
        `Yolun ${road} olan uzunluğuna göre bu geçişin ortalaması ${speed}.`,
      open: 'Geçişi aç',
    },
    figures: 'Tutanaktaki değerler',
    limit: {
      agrees: 'Limit tutuyor',
      differs: 'Limit farklı',
      unchecked: 'Limit kontrol edilmedi',
      listed: (vehicle, limit, date) =>
        `${vehicle}: ${date} tarihli listede ${limit}. Levhalar daha düşük limit koyabilir.`,
      unlisted: 'Bu koridor uygulamanın listesinde yok.',
    },
    sum: {
      agrees: 'Hesap tutuyor',
      differs: 'Hesap farklı',
      unchecked: 'Hesap kontrol edilmedi',
      fromTimes: 'Giriş ve çıkış saatine göre hız',
      needs: 'Her iki saat ve uzunluk gerekli.',
      implies: (length, time) =>
        `Her iki saat de gerekli. Tutanaktaki hızla ${length} yol ${time} sürer.`,
    },
    length: {
      differs: 'Uzunluk farklı',
      detail: (stated, road, speed) =>
        `Belirtilen uzunluk ${stated}, ancak haritada yol ${road}. Buna göre ortalama ${speed}.`,
    },
    fineOnThat: (fine) => `Bu değere göre ceza: ${fine}`,
    either: (lower, higher) => `${lower} veya ${higher}`,
    fine: {
      title: 'Ceza',
      measured: 'Ölçülen',
      tolerance: 'Tolerans',
      charged: 'Tolerans sonrası',
      toleranceRule: 'İdare 100 km/h hıza kadar 3 km/h, üzerinde %3 düşer.',
      betweenBands: 'Hız iki kademenin arasında; ceza, nasıl yuvarlandığına bağlı.',
      none: 'yok',
      notOver: 'Bu değerlere göre hız, limitin üzerinde değil. Tutanakla karşılaştırın.',
      band: (from, to) => `Limitin ${from}–${to} üzerinde`,
      inLeva: (leva) => `Kanunda ${leva} leva.`,
      reduced: (amount) => `14 gün içinde ${amount} olarak ödenebilir.`,
      ban: (months) => `Ayrıca ${months} ay araç kullanma yasağı.`,
    },
    deadlines: {
      title: 'Süreler',
      object: 'Yazılı itiraz',
      payOrAppeal: '%70 ödeme, başka sürücü bildirme veya dava açma',
      by: (date) => `Son gün: ${date}`,
      within: (days) => `Tebliğden sonra ${days} gün içinde`,
      upheld: 'Mahkemenin onadığı ceza tam ödenir.',
    },
  },

  settings: {
    notRead: {
      title: 'Ayarlarınız okunamadı',
      detail: 'Bunlar varsayılan ayarlar. Yola çıkmadan önce araç seçimini kontrol edin.',
    },
    notSaved: {
      title: 'Değişiklikler henüz kaydedilmedi',
      detail: 'Şu an geçerliler ve depolama düzelir düzelmez kaydedilecekler.',
    },
    voice: {
      title: 'Sesli uyarılar',
      on: 'Açık',
      off: 'Kapalı',
      amount: 'Ne kadar konuşsun',
      amounts: {
        warnings: {
          label: 'Yalnızca uyarılar',
          detail:
            'Her şey yolundayken susar. Ne zaman yavaşlayacağınızı, ortalamanızın bilinmediğini ve böyle bir koridorun nasıl bittiğini duyarsınız.',
        },
        normal: {
          label: 'Normal',
          detail: 'Yaklaşan her koridor, limiti ve uzunluğu, uyarılar ve çıkıştaki ortalamanız.',
        },
        reports: {
          label: 'Ayrıntılı',
          detail: 'Normal’e ek olarak üç dakikada bir ortalamanız ve kalan mesafe.',
        },
      },
      language: 'Ses dili',
      sameLanguage: 'Aynı dil',
      soundCheck: 'Ses denemesi',
      soundCheckFailed: 'Cümle seslendirilemedi. Cihazın konuşma ayarlarını kontrol edin.',
      inEnglish:
        'Cihazda bu dil için çevrimdışı ses yok, bu yüzden uyarılar İngilizce okunur. Cihazın konuşma ayarlarından ses ekleyebilirsiniz.',
      noVoice:
        'Cihazda bu dil için çevrimdışı ses yok, bu yüzden uyarılar okunmaz. Cihazın konuşma ayarlarından ses ekleyebilirsiniz.',
    },
    language: { title: 'Uygulama dili', system: 'Sistem' },
    theme: { title: 'Tema', system: 'Sistem', light: 'Açık', dark: 'Koyu' },
    autoStop: {
      title: 'Otomatik durdurma',
      option: (hours) => `${hours} saat`,
      never: 'Asla',
      detail: 'Bu süre boyunca hareket etmezseniz takip durur.',
      neverDetail: 'Takip siz durdurana kadar çalışır ve pil harcar.',
    },
    permissions: { title: 'İzinler', openSettings: 'Sistem ayarlarını aç' },
    links: {
      title: 'Araçla birlikte başlat',
      detail:
        'Kestirmeler’i veya bir otomasyon uygulamasını, aracın Bluetooth’u bağlanınca ve kesilince bu bağlantıları açacak şekilde ayarlayın.',
    },
    about: {
      title: 'Hakkında',
      privacy:
        'Konumunuz ve geçişleriniz bu cihazın dışına hiç çıkmaz: hesap, reklam veya kullanım analizi yoktur.',
      licence:
        'MIT lisansıyla ücretsiz ve açık kaynaklıdır. Koridorlar: Bulgaristan Ulusal Yol Ücreti İdaresi; harita ©\u00A0OpenStreetMap katkıcıları.',
    },
  },

  retention: {
    title: 'Geçmişi tutma süresi',
    option: (months) => `${months} ay`,
    off: 'Kapalı',
    detail: '“Sakla” ile işaretlemediğiniz eski geçişler silinir. Ceza üç yıl içinde gelebilir.',
    offDetail: 'Geçişler kaydedilmez.',
    leaving: (count) => `${count} geçiş silinecek.`,
    uncounted: 'Kayıtlı geçişler silinebilir.',
    shorten: {
      title: 'Eski geçişler silinsin mi?',
      detail:
        'Saklananlar kalır. Bir hafta içinde daha uzun bir süre seçerseniz diğerleri geri gelir.',
      confirmLabel: 'Kısalt ve sil',
    },
    turnOff: {
      title: 'Geçmiş kapatılsın mı?',
      detail: 'Saklanan geçişler ve sürüş kaydı da silinir, yeni geçişler kaydedilmez.',
      confirmLabel: 'Kapat ve sil',
    },
  },

  recorder: {
    title: 'Sürüş kaydı',
    purpose:
      'Tek bir sürüşün “Başlat” ile “Durdur” arasındaki tam güzergâhını yalnızca bu cihazda tutar. Uygulama hata yaparsa kaydı geliştiricileriyle paylaşabilirsiniz.',
    needsHistory: 'Geçmiş kapalıyken sürüş kaydedilemez.',
    arm: 'Sonraki sürüşümü kaydet',
    disarm: 'Kayıttan vazgeç',
    status: {
      armed: 'Sonraki sürüşünüz kaydedilecek.',
      on: 'Bu sürüş siz durdurana kadar kaydediliyor.',
    },
    mark: { armed: 'Kaydedilecek', on: 'Kaydediliyor' },
    recorded: (date, from, to) => `Kayıt: ${date}, ${from}–${to}`,
    caution: 'Dosyayı alan kişi nerede, ne zaman ve ne hızla gittiğinizi görebilir.',
    oneOnly: 'Başka bir sürüş kaydetmek için bunu silin.',
    share: 'Kaydı paylaş',
    delete: 'Kaydı sil',
    confirm: {
      title: 'Kayıt silinsin mi?',
      detail: 'Geri getirilemez. Geçişleriniz kalır.',
      confirmLabel: 'Sil',
    },
  },

  zoneUpdates: {
    title: 'Koridor verileri',
    source: { bundled: 'uygulamayla geldi', downloaded: 'indirildi' },
    version: (version, source) => `Liste ${version}, ${source}`,
    lastChecked: (date) => `Son kontrol: ${date}`,
    old: (days) => `Koridor listesi ${days} günden eski`,
    oldDetail: 'Yeni koridorlar eksik olabilir, levhalara dikkat edin.',
    withoutAddress:
      'Bu sürümde güncelleme adresi yok. Yeni koridorlar uygulamanın yeni sürümüyle gelir.',
    check: 'Güncellemeleri denetle',
    checking: 'Denetleniyor…',
    updated: ({ added, changed, removed }) =>
      `Koridorlar güncellendi. Eklenen:\u00A0${added}, değişen:\u00A0${changed}, kaldırılan:\u00A0${removed}`,
    waiting: 'Yeni liste, süren geçiş bitince devreye girer.',
    upToDate: 'Koridor listesi güncel.',
    alreadyDownloaded: 'En yeni liste zaten indirilmiş.',
    revert: 'Yerleşik listeyi kullan',
    reverted: 'Yerleşik listeye dönüldü.',
    offline: (date) => `Bağlantı yok, ${date} tarihli veriler kullanılıyor`,
    kept: 'Mevcut liste korundu.',
    refused: (status) => `Sunucu listeyi göndermedi (HTTP ${status}). Daha sonra yeniden deneyin.`,
    datedAhead: (date) =>
      `Sunucudaki liste ileri tarihli (${date}). Telefonunuzun tarihini kontrol edin.`,
    datedBefore: (date) => `Sunucudaki liste ${date} tarihli, sizinkinden eski.`,
    failures: {
      older: 'Sunucudaki liste sizinkinden eski.',
      insecure: 'Güncelleme adresi güvenli (HTTPS) değil.',
      unreachable: 'Sunucuya ulaşılamadı. Bağlantınızı kontrol edin.',
      timeout: 'İndirme çok uzun sürdü. Daha iyi bir bağlantıyla yeniden deneyin.',
      tooLarge: 'Dosya 5 MB’tan büyük; bir koridor listesi bu kadar büyük olamaz.',
      truncated: 'İndirme yarıda kesildi. Yeniden deneyin.',
      webPage: 'Liste yerine bir web sayfası geldi. Bu ağda oturum açmanız gerekebilir.',
      notJson: 'İndirilen dosya bir koridor listesi değil.',
      encoding: 'İndirilen listedeki adlar okunamıyor: UTF-8 olarak kaydedilmemiş.',
      noActiveZone: 'İndirilen listede etkin koridor yok.',
      invalid: 'İndirilen listede hatalar var.',
      notSaved: 'Yeni liste kaydedilemedi. Yer açıp yeniden deneyin.',
    },
  },

  phone: {
    badge: {
      title: 'Yüzen gösterge',
      detail:
        'Koridorda en önemli sayıyı navigasyonun üzerinde gösterir. İstediğiniz yere sürükleyin veya uygulamayı açmak için dokunun.',
      on: 'Göster',
      off: 'Gizle',
      needsOverlay:
        'Android’in izni gerekir: “Diğer uygulamaların üzerinde göster” bölümünde bu uygulamayı seçip açın.',
      offer: 'Hız, navigasyonun üzerinde gösterilsin mi?',
      notAllowed: 'Gösterge için “Diğer uygulamaların üzerinde göster” gerekli.',
      action: 'İzin ver',
    },
    battery: {
      title: 'Pil kısıtlaması olmadan çalıştır',
      detail:
        'Android, navigasyon açıkken uygulamayı durdurabilir. “Tüm uygulamalar” altında bulup “Optimize etme” veya “Kısıtlanmamış” seçeneğini işaretleyin.',
      offer: 'Pil optimizasyonu takibi durdurabilir.',
      action: 'Muaf tut',
    },
    saver: {
      offer: 'Pil tasarrufu, ekran kapalıyken GPS’i durdurur.',
      action: 'Tasarrufu kapat',
    },
    installVoice: 'Ses yükle',
    radio:
      'Araçta FM radyo çalarken telefonun sesi Bluetooth’tan duyulmaz. Kaynak olarak Bluetooth’u seçin, Android Auto veya CarPlay kullanın ya da sesi telefonun hoparlöründen verin.',
  },

  webApp: {
    purpose:
      'Bulgaristan’daki ortalama hız koridorları için. Bu web uygulaması yalnızca ekrandayken ölçer ve konuşur.',
    needsJavaScript: 'Bu uygulama için JavaScript gerekir.',
    wasHidden: 'Uygulama ekranda değildi; ölçemedi ve uyaramadı. Ekranda tutun.',
    title: 'Web uygulaması',
    onScreenOnly:
      'Yüklense bile yalnızca ekrandayken ölçer. Navigasyonun arkasında veya telefon kilitliyken kullanmak için telefon uygulaması gerekir.',
    offlineCopy: {
      saving: 'İnternetsiz kullanım için indiriliyor…',
      saved: 'İnternetsiz çalışmaya hazır.',
      missing:
        'İnternetsiz çalışmaya hazır değil. Uygulamayı internet varken, gizli olmayan bir pencerede açın.',
    },
    mayBeErased: 'Tarayıcı yer açmak için uygulamayı ve geçişleri silebilir.',
    install: 'Yükle',
    installBy: {
      shareMenu:
        'Paylaş’a, ardından Ana Ekrana Ekle’ye dokunun ve internet varken bir kez oradan açın. Buradaki geçişler taşınmaz.',
      fileMenu: 'Dosya menüsünden “Dock’a Ekle” komutunu seçin.',
      browserMenu: 'Tarayıcı menüsünde “Yükle” veya “Ana ekrana ekle” seçeneğini arayın.',
    },
    hasUpdate: 'Yeni sürüm hazır.',
    update: 'Güncelle',
  },

  storage: {
    problems: {
      full: 'Kaydedilemiyor: depolama dolu. Yer açın. Takip sürüyor.',
      locked: 'Kaydedilemiyor: geçmiş dosyası meşgul. Uygulama yeniden deneyecek.',
      damaged: 'Kaydedilemiyor: geçmiş dosyası bozuk. Takip sürüyor.',
      otherTab: 'Uygulama başka bir sekmede açık, burada kayıt yapılmaz. Diğerini kapatın.',
      newer: 'Verileriniz daha yeni bir sürüme ait, olduğu gibi bırakıldı. Uygulamayı güncelleyin.',
      unknown: 'Kaydedilemiyor. Depolama dolu olabilir. Takip sürüyor.',
    },
    setAside:
      'Geçmiş dosyası bozulmuştu. Kenara alındı ve yenisi açıldı. Ayarlarınızı kontrol edin.',
  },

  licences: {
    credits: {
      zones: {
        title: 'Koridorlar',
        paragraphs: [
          'Koridorlar, limitleri ve durumları Bulgaristan Ulusal Yol Ücreti İdaresinin (BG TOLL) yayımladığı gibidir. Kameralar TollTracker topluluğunun konumlarıyla karşılaştırılmıştır.',
          'Koridor çizgilerinin çoğu SrednaBG projesinden (MIT) alınmıştır. Bazıları ©\u00A0OpenStreetMap katkıcıları, Open Database License (ODbL) kapsamındadır.',
          'Uygulama bunların hepsinden bağımsızdır.',
        ],
      },
      map: {
        title: 'Harita',
        paragraphs: [
          'Harita verileri ©\u00A0OpenStreetMap katkıcıları, Open Database License (ODbL) kapsamındadır.',
          'Harita şeması ©\u00A0OpenMapTiles (CC BY 4.0). Yer adları: GeoNames (CC BY 4.0).',
        ],
      },
      type: {
        title: 'Yazı tipleri ve simgeler',
        paragraphs: [
          'Montserrat ve Noto Sans, SIL Open Font License 1.1 kapsamındadır. Google’ın Material Icons simgeleri Apache License 2.0 kapsamındadır.',
        ],
      },
      translation: { title: 'Çeviri', paragraphs: ['Çevirileri bir dil modeli yazmıştır.'] },
    },
    libraries: 'Başlıca kütüphaneler',
  },

  privacy: {
    summary:
      'Konumunuz ve geçişleriniz telefonunuzda kalır. Hesap, reklam, kullanım analizi, çökme raporu veya anlık bildirim hizmeti yoktur; harita da uygulamanın içindedir.',
    sections: [
      {
        title: 'Telefondan çıkanlar',
        paragraphs: [
          '“Güncellemeleri denetle” düğmesine dokunduğunuzda veya uygulamayı son kontrolün üzerinden 7 günden fazla geçtikten sonra açtığınızda gönderilen koridor listesi isteği. Kimlik, çerez veya konum içermez. Her indirmede olduğu gibi sunucu IP adresinizi görür. Güncelleme adresi olmayan bir sürüm bu isteği göndermez.',
          'Dışa aktardığınız, yazdırdığınız veya paylaştığınız geçişler ya da sürüş kaydı; yalnızca gönderdiğiniz yere gider. Uygulama, dosyanın kendi kopyasını en geç bir sonraki açılışta siler.',
        ],
      },
      {
        title: 'Telefonda kalanlar',
        paragraphs: [
          'Ayarlarınız, koridor listesi, geçişleriniz (koridor, saatler ve hızlar; koordinat yok) ve yeniden başlatmadan sonra devam edebilmek için, sürüş sırasında son birkaç konum. Başka bir süre seçmez veya “Sakla” ile işaretlemezseniz geçişler 3 ay tutulur. Süresi dolan geçiş hemen gizlenir, bir hafta sonra silinir.',
          'Bir sürüşün kaydedilmesini isterseniz uygulama o sürüşün tam koordinatlarını da tutar. Bunlar siz kaydı silene, tüm geçmişi silene veya geçmişi kapatana kadar kalır.',
          'Bunların hiçbiri iCloud ve Google yedeklerine ya da yeni telefona aktarıma girmez; hepsi uygulamayla birlikte silinir. Uygulamanın kenara aldığı bozuk bir veritabanı, tüm geçmişle birlikte silinir.',
          'Sürüş sırasında kilit ekranını gören herkes ortalamanızı ve koridorun adını görebilir. iPhone bunları CarPlay’de, Apple Watch’unuzda veya Mac’inizde de gösterebilir.',
          'Tarayıcıda aynı veriler sitenin depolama alanında tutulur; tarayıcının kendi geçmişinde de açtığınız sayfaların adresleri yer alır. Uygulama yüklenirken veya güncellenirken sitenin sunucusu IP adresinizi görür.',
        ],
      },
      {
        title: 'Başkalarının kodu',
        paragraphs: [
          'Uygulamada veri toplayan üçüncü taraf SDK yoktur. Tek bir istisna dışında açık kaynaklı kütüphanelerle yapılmıştır: Android’de konumlar, istemci kütüphanesi kapalı kaynaklı olan Google Play hizmetlerinden gelir. Telefonun konum ve konuşma hizmetleri Apple’a, Google’a veya üreticiye aittir ve telefonun gizlilik ayarlarına uyar. Sesli uyarılarda yer adı geçmez.',
        ],
      },
    ],
  },

  replay: {
    period: (from, to) => `${from} – ${to}, Bulgaristan saati`,
    fixes: (count) => `${count} GPS noktası`,
    dropped: (count) => `(${count} tanesi yinelenen veya güvenilmez olduğundan atıldı)`,
    limits: {
      car: 'Limitler: otomobil veya motosiklet',
      bus: 'Limitler: otobüs, minibüs veya römorklu',
      truck: 'Limitler: kamyon veya tır',
    },
    headings: {
      entry: 'Giriş',
      zone: 'Koridor',
      length: 'Uzunluk',
      duration: 'Süre',
      limit: 'Limit',
      average: 'Ortalama',
      top: 'En çok',
      result: 'Sonuç',
      clock: 'Saat',
      state: 'Durum',
      maxToEnd: 'Çıkışa dek en çok',
      remaining: 'Kalan',
      spoken: 'Söylenen',
    },
    minutesAndSeconds: 'dk:sn',
    states: { idle: 'Koridor yok', approaching: 'Yaklaşıyor' },
    overBy: (kmh) => `Aşım: ${kmh}`,
    notFinished: 'Tamamlanmadı',
    shortfalls: {
      entryUnseen: 'kayıtta giriş kamerasından geçiş görünmüyor.',
      exitUnseen: 'çıkış kamerasından önce sinyal kesildi.',
      left: 'araç çıkış kamerasından önce koridordan ayrıldı.',
      logEnded: 'kayıt çıkış kamerasından önce bitiyor.',
    },
    verdict: (count, overCount) =>
      count === 1
        ? `1 koridor ölçüldü: limit ${overCount ? 'aşıldı' : 'aşılmadı'}.`
        : `${count} koridor ölçüldü: ${overCount ? `${overCount} tanesinde limit aşıldı` : 'hiçbirinde limit aşılmadı'}.`,
    tooSparse: 'Kayıt çok seyrek: kameradaki saati bulmak için dakikada en az bir nokta gerekir.',
    blind: (time) => `Saat ${time} öncesinde bir süre kullanılabilir GPS noktası yoktu.`,
    noneMeasured: 'Hiçbir koridor kameradan kameraya ölçülemedi.',
    nonePassed: 'Hiçbir koridordan geçilmedi.',
    outsideCoverage: 'Hiçbir koridordan geçilmedi: sürüşün tamamı Bulgaristan dışında.',
    noneReliable: 'Hiçbir şey ölçülemedi: yeterince hassas GPS noktası yok.',
  },
};
