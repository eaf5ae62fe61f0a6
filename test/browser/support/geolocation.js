/**
 * Feeds fixes through Chromium's own geolocation. Call it before the page is opened.
 *
 * Chromium stamps a position with the real time, so a drive would take as long as on the road. To
 * fit one into a test, the page's clock is set to each fix's time and positions are stamped by it.
 */
export async function createReceiver(page) {
  await page.context().grantPermissions(['geolocation']);
  await page.addInitScript(() => {
    Object.defineProperty(globalThis.GeolocationPosition.prototype, 'timestamp', {
      get: () => (globalThis.lastStampedAt = Date.now()),
    });
  });
  const devtools = await page.context().newCDPSession(page);

  const place = async ({ lat, lon, at, speedMps, headingDeg, accuracyM }) => {
    await page.clock.setFixedTime(at);
    await devtools.send('Emulation.setGeolocationOverride', {
      latitude: lat,
      longitude: lon,
      accuracy: accuracyM,
      speed: speedMps,
      heading: headingDeg,
    });
  };

  const drive = async (fixes) => {
    for (const fix of fixes) {
      await place(fix);
      await page.waitForFunction((at) => globalThis.lastStampedAt === at, fix.at, { polling: 5 });
    }
  };

  return {
    /** Puts the car somewhere, whether or not the app is listening. */
    place,
    /** Sends each fix, and waits until the app has read it. */
    drive,
    /** Reports that there is no position. */
    lose: () => devtools.send('Emulation.setGeolocationOverride', {}),
    /**
     * Puts the car at the start of a journey. Returns the function that drives it on to a distance
     * from the first camera, and gives the last fix sent.
     */
    async begin(journey) {
      let [last, ...ahead] = journey.fixes();
      await place(last);
      return async (alongM) => {
        const fixes = ahead.filter(({ at }) => journey.alongAt(at) <= alongM);
        ahead = ahead.slice(fixes.length);
        await drive(fixes);
        return (last = fixes.at(-1) ?? last);
      };
    },
  };
}

/** As if the visitor had chosen "Block". Chromium refuses whatever is not in the list granted. */
export const denyLocation = (page) => page.context().grantPermissions([]);
