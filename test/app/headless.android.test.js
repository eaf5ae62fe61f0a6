import { EXIT, journey, MID_ZONE, parked, startedPhone, stateOf, storedAverages } from './support';

async function relaunch(phone) {
  phone.kill();
  await phone.launch({ headless: true });
}

test('the system destroys a runtime with no screen whose tasks end, though a fix comes each second', async () => {
  const phone = await startedPhone();
  await relaunch(phone);
  require('expo-task-manager').defineTask('location', async () => {});
  await phone.drive(parked(3, 1));
  expect(phone.teardowns).toBe(1);
});

describe('relaunched with no screen, the app', () => {
  test('lives through the rest of a zone and a tunnel in it', async () => {
    const phone = await startedPhone();
    const fixes = journey().fixes();
    await phone.drive(fixes.slice(0, MID_ZONE));
    await relaunch(phone);
    await phone.drive(fixes.slice(MID_ZONE).toSpliced(5, 20));

    expect(phone.teardowns).toBe(0);
    expect(await storedAverages(phone)).toEqual([120]);
    expect(phone.speech.phrases.at(-1).text).toBe(EXIT);
  });

  test('lives from one slow fix to the next, and is let go once auto-stop has been said', async () => {
    const phone = await startedPhone({ autoStopHours: 3 });
    await phone.drive(parked(60, 30));
    await relaunch(phone);
    // The system restarts a killed service by itself.
    phone.location.hasService = true;
    while (stateOf(phone) !== 'off') await phone.drive(parked(30, 30));
    expect(phone.teardowns).toBe(0);

    await phone.wait(15_000);
    expect(phone.heard).toEqual([expect.stringMatching(/stopped/)]);
    expect([phone.teardowns, phone.tracking]).toEqual([1, null]);
  });

  test('is let go if the fix that woke it finds no session to resume', async () => {
    const phone = await startedPhone();
    phone.kill();
    await phone.wait(24 * 3_600_000);
    await Promise.all([phone.launch({ headless: true }), phone.deliver(...parked(1, 1))]);
    await phone.wait(2000);
    expect([phone.teardowns, phone.tracking]).toEqual([1, null]);
  });

  test('can be opened, stopped and started again', async () => {
    const phone = await startedPhone();
    await relaunch(phone);
    await phone.drive(parked(5, 1));
    await phone.toForeground();
    await phone.runtime.drive.stop();
    await phone.wait(5000);
    await phone.runtime.drive.start();
    await phone.toBackground();
    await phone.drive(journey().fixes());
    expect(await storedAverages(phone)).toEqual([120]);
  });
});
