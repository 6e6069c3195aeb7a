import { issueLinkCode } from '../server/linking/linkCodes.js';
import { expectAlert, link } from './support/accounts.js';
import { byId, byText, expect, expectAccessible, test } from './support/test.js';

const unlinked = [{ months: 3, linked: false, bills: [{ amountCents: 4640, paidCents: 0 }] }];

test('acceptance check 2: linking a meter', async ({ page, household, openAs }) => {
  const ana = await household({ meters: unlinked });
  await openAs(ana);
  await expect(byText(page, 'No meters yet')).toBeVisible();
  await byId(page, 'tile-linkMeter').click();
  await link(page, ana.meters[0].code, ana.customer.number);

  await expect(byId(page, 'meter-card')).toContainText('46.40');
  await byId(page, 'meter-card').click();
  await byId(page, 'tab-bills').click();
  await expect(byId(page, 'bill-row')).toContainText('46.40');
});

test('acceptance check 3: duplicate link', async ({ page, household, openAs }) => {
  const ana = await household({ meters: [{ months: 3 }] });
  await openAs(ana);
  await byId(page, 'tile-linkMeter').click();
  await link(page, ana.meters[0].code, ana.customer.number);
  await expect(byId(page, 'form-failure')).toHaveText('Already linked');
});

const CLAIMED = { en: 'Another profile has linked', hr: 'povezao drugi profil' };

for (const [locale, claimed] of Object.entries(CLAIMED)) {
  test.describe(locale, () => {
    test.use({ locale });

    test("a customer proves themselves by a mailed code, or by the back office's", async ({
      page,
      server,
      household,
      openAs,
      nextMail,
    }) => {
      const tenant = await household({ emailOnFile: null, meters: [{ months: 3 }] });
      const emailOnFile = `work.${tenant.email}`;
      const ana = await household({ oib: tenant.oib, emailOnFile, meters: unlinked });
      await openAs(ana);
      await byId(page, 'tile-linkMeter').click();
      await link(page, ana.meters[0].code, ana.customer.number);
      await expect(byId(page, 'code-address')).toHaveText('w•••@e•••.com');
      await expect(byId(page, 'supplier-contact')).toBeVisible();
      await expectAccessible(page);
      await page.reload();
      await byId(page, 'code').fill((await nextMail(emailOnFile)).code);
      await expect(byId(page, 'meter-card')).toHaveCount(1);

      await byId(page, 'tile-linkMeter').click();
      await link(page, tenant.meters[0].code, tenant.customer.number);
      await expectAlert(page, claimed);
      const { code } = await server.withContext((ctx) => issueLinkCode(ctx, tenant.customer.id));
      await byId(page, 'have-link-code').click();
      await byId(page, 'back-office-code').fill(code);
      await byId(page, 'back-office-code-submit').click();
      await expect(byId(page, 'meter-card')).toHaveCount(2);
    });
  });
}

test('someone linked by a bill alone is led to a link code for what is hidden', async ({
  page,
  server,
  household,
  openAs,
}) => {
  const residentialAddress = 'Savska 5, 10000 Zagreb';
  const ana = await household({ emailOnFile: null, residentialAddress, meters: [{ months: 3 }] });
  await openAs(ana);
  await byId(page, 'tile-solar').click();
  await expect(byId(page, 'needs-link-code')).toContainText('solar project');
  await page.goBack();
  await byId(page, 'tile-changeAddress').click();
  await expect(byId(page, 'request-submit')).toBeVisible();
  await expect(page.getByText(residentialAddress)).toHaveCount(0);

  const { code } = await server.withContext((ctx) => issueLinkCode(ctx, ana.customer.id));
  await byId(page, 'have-link-code').click();
  await byId(page, 'back-office-code').fill(code);
  await byId(page, 'back-office-code-submit').click();

  await byId(page, 'tile-changeAddress').click();
  await expect(byText(page, residentialAddress)).toBeVisible();
});
