import { openDrive, startDrive } from './support/app';
import { expect, test } from './support/fixtures';
import { createReceiver } from './support/geolocation';
import { zoneById } from '../../dev/bundledZones';
import { simulate } from '../../dev/simulator/journey';

const fixes = simulate({
  zones: [zoneById('a3-balgarchevo-pokrovnik')],
  speedKmh: 120,
  fromM: -100,
  toM: 2500,
}).fixes();

/** Headless Chromium has no voices. Returns a function that reads what was spoken. */
async function installVoices(page, voices) {
  const spoken = [];
  await page.exposeFunction('noteSpoken', (phrase) => void spoken.push(phrase));
  await page.addInitScript((listed) => {
    globalThis.SpeechSynthesisUtterance = function (text) {
      this.text = text;
    };
    globalThis.speechSynthesis.getVoices = () => listed;
    globalThis.speechSynthesis.speak = ({ voice, text, onend }) =>
      globalThis.noteSpoken(`${voice.name}: ${text}`).then(onend);
  }, voices);
  return () => spoken;
}

test('a pass survives a reload, and is spoken by an on-device voice only', async ({ page }) => {
  const spoken = await installVoices(page, [
    { name: 'Online', lang: 'en-GB', localService: false, default: true },
    { name: 'Local', lang: 'en_US', localService: true },
  ]);
  const receiver = await createReceiver(page);
  await receiver.place(fixes[0]);
  await openDrive(page);
  await startDrive(page);
  await receiver.drive(fixes.slice(1, 30));

  await page.reload();
  await expect(page.getByTestId('stop')).toBeVisible();
  await receiver.drive(fixes.slice(30));

  await expect
    .poll(() => spoken().slice(-2))
    .toEqual([
      'Local: Zone started. Limit 140, for 2 kilometres.',
      'Local: Zone ended. Average 120.',
    ]);
});

test('location blocked in mid-session is shown, and fixes return with it', async ({ page }) => {
  const receiver = await createReceiver(page);
  await receiver.place(fixes[0]);
  await openDrive(page);
  await startDrive(page);
  await receiver.drive(fixes.slice(1, 3));

  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
  await expect(page.getByText('Location is not allowed')).toBeVisible();

  await page.context().grantPermissions(['geolocation']);
  await expect(page.getByText('Location is not allowed')).toBeHidden();
  await receiver.drive(fixes.slice(3, 6));
});

test.describe('without the Permissions API', () => {
  test.beforeEach(({ page }) =>
    page.addInitScript(() => delete globalThis.Navigator.prototype.permissions),
  );

  test('a consent starts the session', async ({ page }) => {
    await (await createReceiver(page)).place(fixes[0]);
    await openDrive(page);
    await startDrive(page);
  });

  test('a refusal is shown', async ({ page }) => {
    await page.context().grantPermissions([]);
    await openDrive(page);
    await page.getByTestId('start').click();
    await expect(page.getByText('Location is not allowed')).toBeVisible();
    await expect(page.getByTestId('start')).toBeDisabled();
  });
});

test('an insecure page says why it cannot start', async ({ page }) => {
  await page.addInitScript(() =>
    Object.defineProperty(globalThis, 'isSecureContext', { value: false }),
  );
  await openDrive(page);
  await expect(page.getByText('Open the app over HTTPS')).toBeVisible();
  await expect(page.getByTestId('start')).toBeDisabled();
});
