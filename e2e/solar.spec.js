import { readFile } from 'node:fs/promises';
import { runAction } from '../server/testing/office.js';
import { PDF } from '../server/testing/uploads.js';
import { byId, byText, expect, test } from './support/test.js';

test("a solar project shows its milestones and notes, and opens the supplier's document", async ({
  page,
  server,
  household,
  openAs,
}) => {
  const ana = await household();
  const office = (command, input) =>
    server.withContext((ctx) =>
      runAction(ctx, command, { customer: ana.customer.number, ...input }),
    );
  await openAs(ana);
  await byText(page, 'Solar project').click();
  await expect(byText(page, 'No solar project')).toBeVisible();
  await page.goBack();

  await office('solar milestone', { milestone: 'design', state: 'done', date: '2026-10-30' });
  await office('solar notes', { notes: 'Panels ordered' });
  await office('solar attach', { title: 'Plan', file: PDF });
  await byText(page, 'Solar project').click();
  await expect(byId(page, 'milestone')).toHaveCount(6);
  await expect(byId(page, 'milestone').nth(1)).toContainText(/Design.*Done • 30\sOct\s2026/);
  await expect(byText(page, 'Panels ordered')).toBeVisible();

  const downloading = page.waitForEvent('download');
  await byId(page, 'solar-document').click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('Plan.pdf');
  expect(await readFile(await download.path())).toEqual(PDF);
});
