import {
  APPROACH,
  BLIND,
  ENTRY,
  fromAfar,
  isAndroid,
  journey,
  MID_ZONE,
  parked,
  startedPhone,
} from './support';

/** With the live display off, so that none of its timeouts wakes the app. iOS freezes no timers. */
async function lockedAfter(makeFixes) {
  const phone = await startedPhone({}, ({ lockScreen }) => lockScreen.allow(false));
  await phone.toBackground({ freezeTimers: isAndroid });
  await phone.drive(makeFixes());
  return phone;
}

async function waitTenMinutes(phone) {
  for (let second = 0; second < 600; second++) await phone.wait(1000);
}

describe('when fixes stop for good on a locked phone', () => {
  test.each([
    ['in a zone', 90, () => journey().fixes().slice(0, MID_ZONE), [APPROACH, ENTRY]],
    ['far from any zone', 180, () => fromAfar().fixes().slice(0, 20), []],
  ])('%s, the driver is told once, after %s s', async (_, afterS, makeFixes, before) => {
    const phone = await lockedAfter(makeFixes);
    const lostAt = Date.now();
    await waitTenMinutes(phone);

    expect(phone.heard).toEqual([...before, BLIND]);
    const lateS = (phone.speech.phrases.at(-1).at - lostAt) / 1000 - afterS;
    expect(lateS).toBeGreaterThanOrEqual(0);
    expect(lateS).toBeLessThan(afterS / 10);
  });

  test('after parking, nothing is said', async () => {
    const phone = await lockedAfter(() => parked(300, 30));
    await waitTenMinutes(phone);
    expect(phone.heard).toEqual([]);
  });
});
