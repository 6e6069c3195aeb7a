import { readFile, writeFile } from 'node:fs/promises';
import { addDays, zagrebDay } from '../rules/calendar.js';
import { scanBarcode } from '../server/testing/scanBarcode.js';
import { byId, byText, expect, expectAccessible, goOffline, test } from './support/test.js';

const inDays = (count) => addDays(zagrebDay(Date.now()), count);

async function openTab(page, tab) {
  await byId(page, 'meter-card').click();
  await byId(page, `tab-${tab}`).click();
}

async function downloadFrom(page, testId) {
  const [download] = await Promise.all([page.waitForEvent('download'), byId(page, testId).click()]);
  return readFile(await download.path());
}

const scanFields = async (picture) => (await scanBarcode(picture)).text.split('\n');
const scanScreen = async (page) => scanFields(await byId(page, 'payment-barcode').screenshot());

test.describe('on a small screen in dark mode', () => {
  test.use({
    viewport: { width: 320, height: 640 },
    deviceScaleFactor: 1,
    colorScheme: 'dark',
    permissions: ['clipboard-read', 'clipboard-write'],
  });

  test('acceptance check 4: the barcode of a part-paid bill holds the rest, offline too', async ({
    page,
    household,
    openAs,
  }) => {
    const holder = await household({
      fullName: 'Đurđica Šimić',
      meters: [{ bills: [{ amountCents: 8000, paidCents: 3000, dueDate: inDays(9) }] }],
    });
    const [{ iban, model, reference }] = holder.meters[0].bills;
    await openAs(holder);
    await openTab(page, 'bills');
    await byId(page, 'bill-row').click();
    await expect(byId(page, 'payment-row')).toContainText('30.00');
    await expect(byId(page, 'remaining-balance')).toContainText('50.00');
    expect(String(await downloadFrom(page, 'view-pdf'))).toMatch(/^%PDF-/);

    await goOffline(page);
    await byId(page, 'pay-with-barcode').click();

    await expect(byId(page, 'connection-banner')).toContainText('Last updated');
    await expect(byId(page, 'payments-recorded')).toContainText('Payments are recorded up to');
    const fields = await scanScreen(page);
    expect(fields.slice(0, 4)).toEqual(['HRVHUB30', 'EUR', '000000000005000', 'Durdica Simic']);
    expect(fields.slice(9, 12)).toEqual([iban, model, reference]);
    expect(await scanFields(await page.screenshot())).toEqual(fields);
    expect(await scanFields(await downloadFrom(page, 'share-barcode'))).toEqual(fields);
    await expectAccessible(page);

    for (const [name, value] of Object.entries({ iban, model, reference })) {
      await byId(page, `copy-${name}`).click();
      await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(value);
    }
  });
});

test('acceptance check 5: a paid bill has nothing to pay and no barcode', async ({
  page,
  household,
  openAs,
}) => {
  await openAs(await household({ meters: [{ bills: 1 }] }));
  await openTab(page, 'bills');
  await byId(page, 'bill-row').click();

  await byId(page, 'pay-with-barcode').click();

  await expect(byText(page, 'Nothing to pay')).toBeVisible();
  await expect(page.getByTestId('payment-barcode')).toHaveCount(0);
});

test('acceptance check 12: an inactive contract shows its end and final bill, and no actions', async ({
  page,
  household,
  openAs,
}) => {
  const bills = [{ amountCents: 6910, paidCents: 0 }, {}];
  await openAs(await household({ meters: [{ endDate: '2024-03-31', bills }] }));
  await byId(page, 'inactive-card').click();

  await byId(page, 'tab-contract').click();

  await expect(byId(page, 'contract')).toContainText(/Inactive.*End date31\sMar\s2024/);
  await expect(page.getByText(/Change delivery|Add guest|Transfer ownership/)).toHaveCount(0);
  await byId(page, 'tab-readings').click();
  await expect(byId(page, 'contract')).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Submit reading' })).toHaveCount(0);

  await byId(page, 'tab-contract').click();
  await expect(byText(page, 'Final bill')).toBeVisible();
  await byId(page, 'bill-row').click();
  await byId(page, 'pay-with-barcode').click();
  expect((await scanScreen(page))[2]).toBe('000000000006910');
});

test('after choosing e-invoice, the next imported bill arrives by mail', async ({
  page,
  household,
  openAs,
  server,
  nextMail,
}, testInfo) => {
  const ana = await household();
  const [{ number, bills }] = ana.meters;
  await openAs(ana);
  await openTab(page, 'contract');
  await byId(page, 'change-delivery').click();
  await byId(page, 'delivery-email').click();
  await expect(byId(page, 'delivery-address')).toHaveValue(ana.email);
  await byId(page, 'delivery-address').fill('racuni@example');
  await byId(page, 'save-delivery').click();
  await expect(byText(page, 'Enter an address such as')).toBeVisible();
  await expectAccessible(page);

  await byId(page, 'delivery-address').fill('racuni@example.com');
  await byId(page, 'save-delivery').click();
  await expect(byId(page, 'contract')).toContainText(/E-invoice.*racuni@example\.com/);

  const file = testInfo.outputPath('bills.csv');
  const days = [-31, -1, 0, 20].map(inDays);
  await writeFile(
    file,
    `bill_number,contract_number,period_from,period_to,issued_at,due_date,amount,iban,model,reference
E-${number},${number},${days},69.10,${bills[0].iban},HR01,${bills[0].reference}`,
  );
  await server.run('import', 'bills', file);

  const { subject, text } = await nextMail('racuni@example.com');
  expect(subject).toBe(`Bill E-${number}`);
  expect(text).toMatch(/Amount: 69\.10/);
});
