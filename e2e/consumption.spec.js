import { readFile } from 'node:fs/promises';
import { addMonths, monthOf, zagrebDay } from '#rules/calendar.js';
import { entriesFrom, repeat } from '#rules/consumption/testing/histories.js';
import { realHomeEntries, realHomeMissing } from '#rules/consumption/testing/realHome.js';
import { formatMonth } from '#rules/format.js';
import { byId, byText, expect, expectAccessible, goOffline, test } from './support/test.js';

const ago = (months) => addMonths(monthOf(zagrebDay(Date.now())), -months);
const named = (months) => formatMonth(ago(months), 'en');

function watchCalls(page) {
  const calls = [];
  page.on('request', (request) => request.url().includes('/api/') && calls.push(request.url()));
  return calls;
}

test('toggling and choosing a month by tap, drag, arrow and key make no request', async ({
  page,
  household,
  openAs,
}) => {
  await page.setViewportSize({ width: 320, height: 900 });
  await openAs(await household({ meters: [{ registers: 'dual', solar: true }] }));
  await byId(page, 'meter-card').click();
  await byId(page, 'chart-scrubber').hover();
  await page.waitForLoadState('networkidle');
  const calls = watchCalls(page);
  const plot = await byId(page, 'chart-scrubber').boundingBox();
  const over = (slot) => [plot.x + ((slot + 0.5) * plot.width) / 24, plot.y + 60];
  const chosen = byId(page, 'chosen-value');
  expect(plot.x + plot.width).toBeLessThan(320);

  await byId(page, 'compare-toggle').click();
  await expect(byId(page, 'bars-earlier')).toBeVisible();

  await page.mouse.click(...over(3));
  await expect(chosen).toContainText(named(21));
  await expect(byId(page, 'earlier-value')).toContainText(named(33));

  await page.mouse.down();
  await page.mouse.move(...over(20), { steps: 8 });
  await page.mouse.up();
  await expect(chosen).toContainText(named(4));

  await page.getByRole('button', { name: 'Next month' }).click();
  await expect(chosen).toContainText(named(3));
  await page.getByRole('slider').press('ArrowRight');
  await expect(chosen).toContainText(named(2));
  await expect(byId(page, 'chosen-month')).toContainText(/Low tariff.*%.*Fed into the grid/);

  await byId(page, 'show-cost').click();
  await expect(chosen).toContainText('€');
  expect(calls).toEqual([]);
  await expectAccessible(page);

  await byId(page, 'month-bill').click();
  await expect(byId(page, 'pay-with-barcode').or(byText(page, 'Paid')).first()).toBeVisible();
});

test.describe('with a finger', () => {
  test.use({ hasTouch: true, viewport: { width: 390, height: 600 } });

  test('a swipe up over the chart scrolls the page, and a swipe along it chooses', async ({
    page,
    household,
    openAs,
  }) => {
    await openAs(await household());
    await byId(page, 'meter-card').click();
    await byId(page, 'chart-scrubber').hover();
    const top = async () => (await byId(page, 'chart-scrubber').boundingBox()).y;
    const browser = await page.context().newCDPSession(page);
    const swipe = async (right, down) => {
      const y = (await top()) + 120;
      const touch = (type, ...touchPoints) =>
        browser.send('Input.dispatchTouchEvent', { type, touchPoints });
      await touch('touchStart', { x: 250, y });
      for (let step = 1; step <= 8; step++) {
        await touch('touchMove', { x: 250 + (right * step) / 8, y: y + (down * step) / 8 });
      }
      await touch('touchEnd');
    };
    const before = await top();

    await swipe(-240, 0);
    await expect(byId(page, 'chosen-value')).toContainText(named(24));
    expect(await top()).toBe(before);

    await swipe(0, -100);
    await expect.poll(top).toBeLessThan(before);
    await expect(byId(page, 'chosen-value')).toContainText(named(24));
  });
});

test('a guest reads the chart and exports it for either Excel, offline', async ({
  page,
  household,
  openAs,
}) => {
  const consumption = entriesFrom(ago(19), [...repeat(18, 100), 1100.5]);
  const ana = await household({ meters: [{ consumption }] });
  await openAs(
    await household({ fullName: 'Marko Horvat', meters: [], follows: [ana.meters[0].id] }),
  );
  await expect(byId(page, 'meter-trend')).toContainText('Over 7 months');
  await goOffline(page);

  await byId(page, 'meter-card').click();
  await expect(byId(page, 'consumption-summary')).toContainText('1,700.5 kWh against 700 kWh');
  await byId(page, 'open-table').click();
  await expect(byId(page, 'table-row')).toHaveCount(19);

  const exported = async (id) => {
    const [download] = await Promise.all([page.waitForEvent('download'), byId(page, id).click()]);
    return readFile(await download.path(), 'utf8');
  };
  expect(await exported('export-csv')).toContain(`\r\n${ago(1)},1100.5,100,1000.5,1000.5,actual`);
  expect(await exported('export-csv-other')).toMatch(/^\ufeffMjesec;Potrošnja.*;1100,5;100;/s);
});

test('All meters totals electricity and gas apart, each entry once, with no request', async ({
  page,
  household,
  openAs,
}) => {
  const flat = { code: `0${Date.now()}`, bills: 1 };
  await openAs(
    await household({
      meters: [
        { ...flat, endDate: `${ago(2)}-15`, consumption: entriesFrom(ago(2), [100]) },
        { ...flat, startDate: `${ago(2)}-16`, consumption: entriesFrom(ago(2), [80, 120]) },
        { kind: 'gas', bills: 1, consumption: entriesFrom(ago(1), [24]) },
      ],
    }),
  );
  await expect(byId(page, 'meter-card')).toHaveCount(2);
  await page.waitForLoadState('networkidle');
  const calls = watchCalls(page);

  await byText(page, 'All meters').click();

  await expect(byId(page, 'total-electricity')).toContainText('300 kWh');
  await expect(byId(page, 'total-gas')).toContainText('24 m³');
  await expect(byId(page, 'meter-total')).toHaveCount(2);
  await byId(page, 'all-bills').click();
  await expect(byId(page, 'bill-row')).toHaveCount(3);
  expect(calls).toEqual([]);
});

test('the real home shows its known figures', async ({ page, household, openAs }) => {
  test.skip(Boolean(realHomeMissing), realHomeMissing || '');
  await openAs(
    await household({ meters: [{ consumption: realHomeEntries(), endDate: '2010-10-31' }] }),
  );

  await byId(page, 'inactive-card').click();

  await expect(byId(page, 'consumption-range')).toHaveText('Nov 2008 – Oct 2010');
  await expect(byId(page, 'consumption-total')).toContainText('19,010.5 kWh');
  await expect(byId(page, 'consumption-summary')).toContainText(/9,571.7.*1.4% more.*9,438.8/);
  await expect(byId(page, 'consumption-highest')).toContainText('January 20101,059.8');
  await expect(byId(page, 'consumption-lowest')).toContainText('July 2009460');
  await byId(page, 'open-years').click();
  await expect(byId(page, 'year-summary')).toContainText(/7,638.7.*2.0% more.*7,490.7/);
  await expect(byId(page, 'year-total')).toContainText([
    '7,638.7',
    '9,423.7',
    '9,418.5',
    '9,759.1',
  ]);
  await expectAccessible(page);
});
