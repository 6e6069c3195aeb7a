import { picture } from '../server/testing/uploads.js';
import { attach } from './support/attach.js';
import { byId, byText, expect, expectAccessible, goOffline, test } from './support/test.js';

const meters = [{ readings: [{ day: '2025-10-10', valueHigh: 12000 }] }];

test('acceptance check 6: a lower reading asks about a replaced meter, and is flagged', async ({
  page,
  household,
  openAs,
}) => {
  const ana = await household({ meters });
  await page.setViewportSize({ width: 320, height: 400 });
  await openAs(ana);
  await byId(page, 'meter-card').click();
  await byId(page, 'tab-readings').click();
  await byId(page, 'submit-reading').click();
  await expect(byText(page, /Previous: 12,000.kWh on 10.Oct.2025/)).toBeVisible();

  await page.getByLabel('Meter reading').fill('11,900');
  await attach(page, 'photos', { 'meter.jpg': await picture().jpeg().toBuffer() });
  await byId(page, 'reading-submit').click();
  await expect(byText(page, 'Was the meter replaced?')).toBeVisible();
  await expectAccessible(page);
  await byId(page, 'dialog-confirm').click();

  await expect(byText(page, 'Reading submitted')).toBeVisible();
  await expect(byId(page, 'scroll')).toHaveJSProperty('scrollTop', 0);
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(byId(page, 'reading-row').first()).toHaveText(
    /Submitted.*11,900.kWh.*Flagged for review/,
  );
  const answer = await page.request.get(`/api/meters/${ana.meters[0].id}/readings`, {
    headers: { authorization: `Bearer ${ana.token}` },
  });
  expect((await answer.json()).readings).toMatchObject([
    { valueHigh: 11900, state: 'submitted', needsReview: true },
    { valueHigh: 12000 },
  ]);
});

test('acceptance check 10: offline, bills show when they were updated, and no reading can be sent', async ({
  page,
  household,
  openAs,
}) => {
  await openAs(await household({ meters }));
  await expect(byId(page, 'meter-card')).toBeVisible();
  await goOffline(page);

  await byId(page, 'meter-card').click();
  await byId(page, 'tab-bills').click();
  await expect(byId(page, 'bill-row')).toHaveCount(3);
  await expect(byId(page, 'connection-banner')).toHaveText(/offline.*Last updated .*\d\d:\d\d/);
  await byId(page, 'tab-readings').click();
  await expect(byId(page, 'reading-row')).toHaveCount(1);
  await expect(page.getByRole('button', { name: 'Submit reading' })).toBeDisabled();

  await page.context().setOffline(false);
  await expect(page.getByRole('button', { name: 'Submit reading' })).toBeEnabled();
});
