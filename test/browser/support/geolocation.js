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

  return {
    /** Puts the car somewhere, whether or not the app is listening. */
    place,
    /** Sends each fix, and waits until the app has read it. */
    async drive(fixes) {
      for (const fix of fixes) {
        await place(fix);
        await page.waitForFunction((at) => globalThis.lastStampedAt === at, fix.at, { polling: 5 });
      }
    },
  };
}
