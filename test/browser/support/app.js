import { expect } from './fixtures';

/** Opens the app for the first time and goes through the welcome to Drive, in any language. */
export async function openDrive(page) {
  await page.goto('/');
  const next = page.getByTestId('welcome-next');
  const drive = page.getByTestId('drive-screen');
  await expect(next.or(drive)).toBeVisible();
  await expect(async () => {
    if (await next.isVisible()) await next.click({ timeout: 1000 });
    await expect(drive).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
}
