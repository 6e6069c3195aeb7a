import { startDemo } from '../server/demo/start.js';
import { temporaryFolder } from '../server/testing/real/cleanUp.js';
import { byId, byText, expect, expectAccessible, test } from './support/test.js';

test('a real server offers no shortcuts', async ({ page }) => {
  await page.goto('/', { waitUntil: 'networkidle' });
  await expect(byId(page, 'sign-in-submit')).toBeVisible();
  await expect(byId(page, 'demo-person')).toHaveCount(0);
  expect((await page.request.get('/demo/shortcuts.js')).status()).toBe(404);
});

test('the demo signs in, registers and links with one tap each', async ({ context }) => {
  const demo = await startDemo({ DATA_DIR: temporaryFolder(), PORT: '0', LOG_LEVEL: 'error' });
  const page = await context.newPage();
  const tap = (hasText) => byId(page, 'demo-person').filter({ hasText }).click();
  const mailedCode = async () => {
    const mails = await (await page.request.get(`${demo.inboxUrl}/api/email`)).json();
    return mails.find(({ subject }) => /^\d{6}/.test(subject))?.subject;
  };
  try {
    await page.goto(`${demo.address}/demo/any-address`);
    await expect(byId(page, 'demo-person')).toHaveCount(3);
    await expectAccessible(page);
    await tap('Marija Kovačić');
    await byId(page, 'profile-button').click();
    await byId(page, 'add-profile').click();
    await byId(page, 'register').click();
    await tap('Ivan Babić');

    await expect(byId(page, 'demo-inbox')).toHaveAttribute('href', demo.inboxUrl);
    await expect.poll(mailedCode).toBeDefined();
    await byId(page, 'code').fill(await mailedCode());
    await expect(byId(page, 'demo-person')).toHaveCount(1);
    await tap('Ivan Babić');
    await expect(byId(page, 'offered-meter')).toBeVisible();
    await expect(byId(page, 'demo-person')).toHaveCount(0);
    await byId(page, 'link-offered').click();
    await expect(byId(page, 'meter-card')).toHaveCount(2);
    await expect(byText(page, 'Hello, Ivan')).toBeVisible();
  } finally {
    await page.close();
    await demo.stop();
  }
});
