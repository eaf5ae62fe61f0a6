import { finishWelcome, openDrive, openSetting, startDrive } from './support/app';
import { expect, test } from './support/fixtures';

const installButton = (page) => page.getByRole('button', { name: 'Install', exact: true });

async function openSettings(page) {
  await openDrive(page);
  await openSetting(page, 'webApp');
}

/** A page in headless Chromium is never hidden by itself. */
const setVisibility = (page, state) =>
  page.evaluate((value) => {
    Object.defineProperty(globalThis.document, 'visibilityState', { value, configurable: true });
    globalThis.document.dispatchEvent(new Event('visibilitychange'));
  }, state);

test('it says that it must stay on screen: in the welcome, and after each time hidden', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await page.goto('/');
  await expect(page.getByText('only while it stays on screen')).toBeVisible();
  await expect(page.getByText('over your navigation app')).toBeHidden();
  await finishWelcome(page);
  await startDrive(page);

  const notice = page.getByTestId('notice').filter({ hasText: 'The app was off screen' });
  for (let time = 0; time < 2; time++) {
    await expect(notice).toBeHidden();
    await setVisibility(page, 'hidden');
    await setVisibility(page, 'visible');
    await notice.getByRole('button').click();
  }
});

test('Install shows the browser’s prompt, and the installed app asks again to keep its data', async ({
  page,
}) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => globalThis.isInstalled === true;
  });
  await openSettings(page);
  await expect(page.getByText('The browser may erase')).toBeVisible();
  await page.evaluate(() => {
    const prompt = async () => {
      globalThis.isInstalled = true;
      globalThis.dispatchEvent(new Event('appinstalled'));
    };
    globalThis.dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt }));
  });

  await installButton(page).click();
  await expect(page.getByText('The browser may erase')).toBeHidden();
  await expect(page.getByText('Install', { exact: true })).toBeHidden();
});

for (const [browser, traits, way] of [
  ['an iPhone', { standalone: false, maxTouchPoints: 5 }, 'Tap Share'],
  ['Safari on a Mac', { standalone: false, maxTouchPoints: 0 }, 'Add to Dock'],
  ['any other browser', {}, 'In the browser’s menu'],
]) {
  test(`with no prompt, ${browser} is told its own way to install`, async ({ page }) => {
    await page.addInitScript((entries) => {
      for (const [name, value] of entries) Object.defineProperty(navigator, name, { value });
    }, Object.entries(traits));
    await openSettings(page);
    await expect(page.getByText(way)).toBeVisible();
    await expect(installButton(page)).toBeHidden();
  });
}
