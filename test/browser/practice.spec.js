import { goBack, openDrive, startDrive } from './support/app';
import { expect, test } from './support/fixtures';
import { createReceiver, denyLocation } from './support/geolocation';

test('a newcomer practises in one click, with no permission, and nothing is saved', async ({
  page,
}) => {
  await denyLocation(page);
  await page.clock.install();
  await page.goto('/');
  await page.getByRole('button', { name: 'Try a practice drive' }).click();
  const hint = page.getByTestId('hint');
  await expect(hint).toContainText('simulated');
  const playUntil = (words) =>
    expect(async () => {
      await page.clock.runFor(500);
      expect(await hint.textContent()).toMatch(words);
    }).toPass({ intervals: [0] });

  await playUntil(/^Green/);
  await expect(page.getByTestId('status')).toHaveText('Safe');
  await expect(page.getByTestId('average')).toHaveText('120');
  await page.getByRole('switch', { name: 'Voice alerts' }).click();

  await playUntil(/^Amber/);
  await page.getByRole('button', { name: 'Slower' }).click({ clickCount: 4 });
  await expect(page.getByTestId('set-speed')).toHaveText('120');
  await page.getByRole('switch', { name: 'Fast-forward' }).click();
  await page.clock.runFor(10_000);
  await expect(page.getByText('Practice finished')).toBeVisible();
  await expect(page.getByTestId('summary')).toContainText('Under');

  await page.getByTestId('summary').click();
  await expect(page.getByText('Balgarchevo – Pokrovnik').filter({ visible: true })).toBeVisible();
  await goBack(page);

  await page.getByRole('button', { name: 'Again' }).click();
  await expect(page.getByTestId('set-speed')).toHaveText('120');
  await page.getByRole('button', { name: 'End the practice drive' }).click();
  await expect(page.getByTestId('welcome-next')).toBeVisible();

  await openDrive(page);
  await page.getByRole('button', { name: 'Settings' }).click();
  await expect(page.getByTestId('open-voice')).toContainText('On · Normal');
  await goBack(page);
  await page.getByRole('button', { name: 'History' }).click();
  await expect(page.getByText('No trips yet')).toBeVisible();
});

test('a zone from the list is practised, unless a real session is running', async ({ page }) => {
  const practiseVakarel = async () => {
    await page.getByRole('button', { name: 'Zones' }).click();
    await page.getByRole('searchbox').fill('Vakarel');
    await page.getByRole('button', { name: /^Vakarel – Ihtiman/ }).click();
    await page.getByRole('button', { name: 'Practice drive' }).click();
  };
  await createReceiver(page);
  await openDrive(page);
  await practiseVakarel();
  await expect(page.getByTestId('zone-name')).toContainText('Vakarel – Ihtiman');
  await page.getByRole('button', { name: 'End the practice drive' }).click();
  await goBack(page);
  await goBack(page);

  await startDrive(page);
  await practiseVakarel();
  await expect(page.getByText('Tracking is on')).toBeVisible();
  await expect(page.getByTestId('practice-screen')).toBeHidden();
});
