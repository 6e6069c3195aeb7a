import { expectAlert, fill, PASSWORD } from './support/accounts.js';
import { byId, byText, expect, expectAccessible, test } from './support/test.js';

const WORDS = {
  en: { wrong: 'is wrong', personal: 'your name', used: 'already used' },
  hr: { wrong: 'nije točna', personal: 'Vaše ime', used: 'već iskorištena' },
};

for (const [locale, words] of Object.entries(WORDS)) {
  test.describe(locale, () => {
    test.use({ locale });

    test('a forgotten password is reset by code, or by link, and ends signed in', async ({
      page,
      household,
      nextMail,
    }) => {
      const { email, fullName } = await household({ meters: [] });
      const savePassword = async (password) => {
        await byId(page, 'new-password').fill(password);
        await byId(page, 'reset-submit').click();
      };
      await page.goto('/');
      await fill(page, { 'sign-in-email': email, 'sign-in-password': 'not my password' });
      await byId(page, 'sign-in-submit').click();
      await expectAlert(page, words.wrong);
      await byId(page, 'forgot-password').click();
      await byId(page, 'forgot-submit').click();

      const { code, text } = await nextMail(email);
      await byId(page, 'code').fill(code);
      await expect(byId(page, 'new-password')).toBeFocused();
      await savePassword('Ana Horvat 1956');
      await expectAlert(page, words.personal);
      await expectAccessible(page);
      await savePassword(PASSWORD);
      await expect(byText(page, fullName)).toBeVisible();
      await nextMail(email);

      const linkIn = (mail) => /http\S+/.exec(mail)[0];
      await page.goto(linkIn(text));
      await savePassword('plavi vlak za Rijeku');
      await expectAlert(page, words.used);
      expect(page.url()).not.toContain('secret');
      await byId(page, 'ask-again').click();
      await byId(page, 'forgot-email').fill(email);
      await byId(page, 'forgot-submit').click();
      await page.goto(linkIn((await nextMail(email)).text));
      await savePassword('plavi vlak za Rijeku');
      await expect(byText(page, fullName)).toBeVisible();
    });
  });
}

test('Settings signs a device out, and changes the password and the e-mail', async ({
  page,
  household,
  openAs,
  nextMail,
}) => {
  const ana = await household({ meters: [] });
  const data = { email: ana.email, password: ana.password, device: 'Pixel 9' };
  await page.request.post('/api/auth/login', { data });
  const open = (name) => page.getByRole('button', { name }).click();
  await openAs(ana);
  await byId(page, 'open-settings').click();

  await open(/devices/i);
  await expect(byId(page, 'device-row')).toHaveCount(2);
  await expectAccessible(page);
  await open('Sign out Pixel 9');
  await expect(byId(page, 'device-row')).toHaveText([/This device/]);
  await page.goBack();

  await open('Change password');
  await fill(page, { 'current-password': 'not my password', 'new-password': PASSWORD });
  await byId(page, 'change-password-submit').click();
  await expectAlert(page, 'not your current password');
  await byId(page, 'current-password').fill(ana.password);
  await byId(page, 'change-password-submit').click();
  expect((await nextMail(ana.email)).subject).toBe('Your password was changed');

  const email = `new.${ana.email}`;
  await open('Change e-mail');
  await fill(page, { 'new-email': email, 'current-password': PASSWORD });
  await byId(page, 'change-email-submit').click();
  await byId(page, 'code').fill((await nextMail(email)).code);
  expect((await nextMail(ana.email)).text).toContain(email);
  await expect(byId(page, 'toast')).toContainText('E-mail changed');
  await expect(byText(page, email).first()).toBeVisible();
});
