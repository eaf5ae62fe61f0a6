import Color from 'color';

import { expect } from './fixtures';
import { createReceiver } from './geolocation';
import { inAnyLanguage } from './languages';
import { themes } from '../../../src/look/colors';

/** Opens the app for the first time and goes through the welcome to Drive, in any language. */
export async function openDrive(page) {
  await page.goto('/');
  await finishWelcome(page);
}

export async function finishWelcome(page) {
  const next = page.getByTestId('welcome-next');
  const drive = page.getByTestId('drive-screen');
  await expect(next.or(drive)).toBeVisible();
  await expect(async () => {
    if (await next.isVisible()) await next.click({ timeout: 1000 });
    await expect(drive).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

export async function startDrive(page) {
  await page.getByTestId('start').click();
  await expect(page.getByTestId('stop')).toBeVisible();
}

/** Also answers the question that Stop asks in mid-zone. */
export async function stopDrive(page) {
  const [start, anyway] = [page.getByTestId('start'), page.getByTestId('stop-anyway')];
  await page.getByTestId('stop').click();
  await expect(start.or(anyway)).toBeVisible();
  if (await anyway.isVisible()) await anyway.click();
  await expect(start).toBeVisible();
}

/** Taps the arrow in the navigation bar. */
export const goBack = (page) =>
  page.getByRole('button', { name: inAnyLanguage(({ common }) => common.back) }).click();

/** From Drive, to the page of one topic. */
export async function openSetting(page, topic) {
  await page.getByTestId('open-Settings').click();
  await page.getByTestId(`open-${topic}`).click();
}

/** From the page of a topic, back to Drive. */
export async function leaveSetting(page) {
  await goBack(page);
  await expect(page.getByTestId('open-vehicle')).toBeVisible();
  await goBack(page);
}

/** Opens the app and starts a session at the beginning of a journey. */
export async function setOff(page, journey) {
  const receiver = await createReceiver(page);
  const driveTo = await receiver.begin(journey);
  await openDrive(page);
  await startDrive(page);
  return { receiver, driveTo };
}

/** Switches the system between light and dark, and waits until the app has followed. */
export async function setColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  const { ink, ground } = themes.dark.tones.plain;
  const inDarkColours = [ink, ground].map((hex) => `#root [style*="${Color(hex).string()}"]`);
  await expect(page.locator(inDarkColours.join()).first()).toBeAttached({
    attached: colorScheme === 'dark',
  });
}
