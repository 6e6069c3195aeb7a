import { join } from 'node:path';
import {
  expectAlert,
  fill,
  letMinutesPass,
  link,
  openRegister,
  PASSWORD,
  signUp,
} from './support/accounts.js';
import { byId, byText, expect, expectAccessible, goOffline, test } from './support/test.js';

const WORDS = {
  en: {
    step: (step) => `Step ${step} of 3`,
    common: 'too common',
    wrongCode: 'This code is wrong',
    expired: 'This code has expired',
    subject: 'Confirm your e-mail address',
    mismatch: 'Meter code and customer number do not match',
  },
  hr: {
    step: (step) => `Korak ${step} od 3`,
    common: 'prečesta',
    wrongCode: 'Kod nije točan',
    expired: 'Kod je istekao',
    subject: 'Potvrdite svoju e-adresu',
    mismatch: 'se ne podudaraju',
  },
};

test('acceptance check 1: registration with a bad OIB', async ({ page }) => {
  const posts = [];
  page.on('request', (request) => request.method() === 'POST' && posts.push(request.url()));
  await openRegister(page, { fullName: 'Ana Horvat', oib: '1234567890', email: 'ana@example.com' });
  await expectAlert(page, 'Too short');

  await byId(page, 'register-oib').fill('12345678901');
  await expectAlert(page, 'The check digit is wrong');
  await byId(page, 'register-submit').click();
  await expect(byId(page, 'register-oib')).toBeFocused();
  await expectAccessible(page);
  expect(posts).toEqual([]);
});

for (const [locale, words] of Object.entries(WORDS)) {
  test.describe(locale, () => {
    test.use({ locale });

    test('a newcomer gets to their meters, past every slip on the way', async ({
      page,
      server,
      household,
      nextMail,
    }) => {
      const fullName = "Đurđica Šimić-O'Neil";
      const { email, oib, customer, meters } = await household({
        registered: false,
        meters: [{ months: 3 }, { months: 3, kind: 'gas' }],
      });
      const mistyped = `x${email}`;

      await test.step('a common password, and going offline, lose nothing', async () => {
        await openRegister(page, { fullName, oib: `HR ${oib}`, email: mistyped });
        await expect(byId(page, 'sign-up-step')).toHaveText(words.step(1));
        await byId(page, 'register-password').fill('Password1234');
        await byId(page, 'register-password').press('Enter');
        await expectAlert(page, words.common);
        await goOffline(page);
        await byId(page, 'register-password').fill(PASSWORD);
        await expect(byId(page, 'register-submit')).toBeDisabled();
        await page.context().setOffline(false);
        await byId(page, 'register-submit').click();
        await nextMail(mistyped);
      });

      await test.step('a closed app reopens on the code, where the address is corrected', async () => {
        await expect(byId(page, 'sign-up-step')).toHaveText(words.step(2));
        await page.reload();
        await expect(byId(page, 'code-address')).toHaveText(mistyped);
        await byId(page, 'wrong-address').click();
        await byId(page, 'right-address').fill(email);
        await byId(page, 'right-address-submit').click();
        await expect(byId(page, 'code-address')).toHaveText(email);
      });

      await test.step('a wrong code and an expired one lead to a new one', async () => {
        const { code, subject } = await nextMail(email);
        expect(subject).toContain(words.subject);
        await expect(byId(page, 'code')).toBeFocused();
        await page.keyboard.type(code === '000000' ? '111111' : '000000');
        await expectAlert(page, words.wrongCode);
        await expect(byId(page, 'resend-countdown')).toBeVisible();
        await expectAccessible(page);

        await letMinutesPass({ page, server }, email, 11);
        await page.keyboard.type(code);
        await expectAlert(page, words.expired);
        await byId(page, 'resend').click();
        await expect(byId(page, 'resend-countdown')).toBeVisible();
        await byId(page, 'code').fill((await nextMail(email)).subject);
      });

      await test.step('a mismatch is explained, and the other meter is one tap away', async () => {
        await expect(byId(page, 'sign-up-step')).toHaveText(words.step(3));
        await link(page, meters[0].code, '1');
        await expectAlert(page, words.mismatch);
        await expect(byId(page, 'link-add-profile')).toBeVisible();
        await expectAccessible(page);

        await fill(page, { 'link-customer-number': ` ${Number(customer.number)} ` });
        await byId(page, 'link-submit').click();
        await expect(byId(page, 'offered-meter')).toContainText(meters[1].code);
        await byId(page, 'link-offered').click();
        await expect(byId(page, 'meter-card')).toHaveCount(2);
        await expect(byText(page, fullName)).toBeVisible();
      });
    });
  });
}

test('an invited guest goes from the code straight to Home', async ({
  page,
  household,
  nextMail,
}) => {
  const holder = await household({ meters: [{ months: 3 }] });
  const email = `guest.${holder.email}`;
  await page.request.post(`/api/contracts/${holder.meters[0].id}/guests`, {
    headers: { authorization: `Bearer ${holder.token}` },
    data: { email },
  });
  await nextMail(email);
  await signUp(page, nextMail, { fullName: 'Iva Gost', oib: '00000000001', email });
  await expect(byId(page, 'meter-card')).toHaveCount(1);
});

test("a real home's customer registers, links, and sees their 24 months", async ({
  page,
  server,
  nextMail,
}) => {
  const { REFERENCE_DATA } = process.env;
  test.skip(!REFERENCE_DATA, 'REFERENCE_DATA is not set, so there is no real home to import');
  const files = ['contracts', 'consumption'].flatMap((kind) => [
    kind,
    join(REFERENCE_DATA, 'real-home', `${kind}.csv`),
  ]);
  await server.run('import', ...files);
  const { fullName, oib, email } = await server.withContext(({ db }) =>
    db.selectFrom('customers').selectAll().where('number', '=', '00123456').executeTakeFirst(),
  );

  await signUp(page, nextMail, { fullName, oib, email });
  await link(page, '0100123456', '00123456');
  await byId(page, 'inactive-card').click();

  const bars = page.getByTestId('consumption-bar');
  await expect(bars).toHaveCount(24);
  const labels = await bars.evaluateAll((all) => all.map((bar) => bar.getAttribute('aria-label')));
  expect(labels[0]).toMatch(/^November 2008/);
  expect(labels[23]).toMatch(/^October 2010/);
  const kWh = labels.map((label) => Number(/: ([\d,.]+)/.exec(label)[1].replaceAll(',', '')));
  expect(kWh.reduce((sum, each) => sum + each)).toBeCloseTo(19_010.5, 0);
  await expect(byId(page, 'consumption-total')).toContainText('19,010.5');
});

test('when the answer to the right code is lost, the newcomer is told to sign in', async ({
  page,
  nextMail,
}) => {
  const email = `lost.${Date.now()}@example.com`;
  const loseAnswer = (route) => route.fetch().then(() => route.abort());
  await page.route('**/api/auth/verify', loseAnswer, { times: 1 });
  await signUp(page, nextMail, { fullName: 'Iva Kralj', oib: '00000000001', email });
  await expectAlert(page, 'cannot be reached');

  await byId(page, 'code-submit').click();

  await expectAlert(page, 'Your account may be ready');
  await byId(page, 'sign-in-instead').click();
  await byId(page, 'sign-in-password').fill(PASSWORD);
  await byId(page, 'sign-in-submit').click();
  await expect(byText(page, 'No meters yet')).toBeVisible();
});
