import { inventOib } from '../server/demo/household.js';
import { PDF, picture } from '../server/testing/uploads.js';
import { attach } from './support/attach.js';
import { byId, byText, expect, expectAccessible, test } from './support/test.js';

async function fill(page, fields) {
  for (const [label, text] of Object.entries(fields)) {
    await page.getByLabel(label, { exact: true }).fill(text);
  }
}

test('acceptance check 9: an address change is blocked until an ID copy is attached', async ({
  page,
  household,
  openAs,
}) => {
  const posts = [];
  page.on('request', (request) => request.method() === 'POST' && posts.push(request.url()));
  await openAs(await household({ residentialAddress: 'Savska 5, 10000 Zagreb' }));
  await byText(page, 'Change address').click();
  await expect(byText(page, 'Savska 5, 10000 Zagreb')).toBeVisible();

  await fill(page, {
    Street: 'Put Žnjana',
    'House number': '12a',
    Postcode: '21 000',
    City: 'Split',
  });
  await byId(page, 'request-submit').click();
  await expect(byText(page, 'Attach an ID copy')).toBeVisible();
  expect(posts).toEqual([]);

  const front = await picture().jpeg().toBuffer();
  await attach(page, 'files', { 'front.jpg': front, 'back.pdf': Buffer.from('Not a PDF') });
  await byId(page, 'request-submit').click();
  await expect(byText(page, 'Attach a JPEG, PNG or PDF file')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Remove back.pdf' }).click();
  await byId(page, 'request-submit').click();
  await expect(byId(page, 'request')).toHaveText(/Submitted.*Put Žnjana 12a, 21000\sSplit/);
  await expect(byId(page, 'request-submit')).toHaveCount(0);
});

test("a transfer takes someone else's OIB, and then shows its status instead of the form", async ({
  page,
  household,
  openAs,
}) => {
  const ana = await household({ meters: [{ kind: 'gas', startDate: '2024-01-01' }] });
  await openAs(ana);
  await byId(page, 'meter-card').click();
  await byId(page, 'tab-contract').click();
  await byText(page, 'Transfer ownership').click();

  await fill(page, {
    "New owner's name": 'Đurđica Šimić',
    "New owner's OIB": ana.oib,
    'Transfer date': '5. 11. 2025.',
    'Meter reading': '00987.654',
  });
  await attach(page, 'files', { 'sale.pdf': PDF });
  await byId(page, 'request-submit').click();
  await expect(byText(page, 'This is your own OIB')).toBeVisible();

  await fill(page, { "New owner's OIB": inventOib() });
  await byId(page, 'request-submit').click();
  await expect(byId(page, 'request')).toHaveText(
    /Submitted.*Đurđica Šimić.*5.Nov.2025.*987\.654.m³/,
  );
  await expect(byId(page, 'request-submit')).toHaveCount(0);

  await byId(page, 'back').click();
  await expect(byId(page, 'open-transfer')).toContainText('Transfer in progress');
  await byId(page, 'open-transfer').click();
  await expect(byId(page, 'request')).toContainText('Đurđica Šimić');
});
