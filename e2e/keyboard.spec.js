import { byId, expect, test } from './support/test.js';

test('a keyboard works switches and tabs, keeps its place, and confirms nothing by chance', async ({
  page,
  household,
  openAs,
}) => {
  await openAs(await household({ meters: [{ bills: 20 }] }));
  await byId(page, 'meter-card').press('Enter');

  await byId(page, 'compare-toggle').press('Space');
  await expect(byId(page, 'compare-toggle')).toBeChecked();
  await byId(page, 'tab-bills').press('Space');
  await expect(byId(page, 'bill-row').nth(8)).toBeAttached();

  await byId(page, 'back').press('Enter');
  await expect(byId(page, 'meter-card')).toBeFocused();

  await byId(page, 'open-settings').press('Enter');
  await byId(page, 'sign-out').press('Enter');
  await expect(byId(page, 'dialog-confirm')).toBeVisible();
  await page.keyboard.press('Enter');
  await page.keyboard.press('Tab');
  await expect(byId(page, 'dialog-confirm')).toBeFocused();
});
