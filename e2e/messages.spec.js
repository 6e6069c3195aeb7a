import { findUser } from '../server/accounts/users.js';
import { announceBills } from '../server/messages/announce.js';
import { sendMessages } from '../server/messages/send.js';
import { byId, byText, expect, expectAccessible, goOffline, test } from './support/test.js';

const notice = ({ user }, title) => {
  const text = { en: title, hr: title };
  return { userId: user.id, kind: 'notice', title: text, body: text };
};

const boldness = (row) => expect(row.getByText(/^(Old|Newest)/).first());

test('messages are bold until opened, and older pages come on scrolling', async ({
  page,
  server,
  household,
  openAs,
}) => {
  const ana = await household();
  const between = Array.from({ length: 110 }, (_, place) => notice(ana, `Notice ${place}`));
  for (const batch of [[notice(ana, 'Oldest')], between, [notice(ana, 'Newest')]]) {
    await server.withContext((ctx) => sendMessages(ctx, batch));
  }
  const row = (hasText) => byId(page, 'message-row').filter({ hasText });
  const read = async (title) => {
    await boldness(row(title)).toHaveCSS('font-weight', '700');
    await row(title).click();
    await expect(byId(page, 'message')).toContainText(title);
    await page.goBack();
    await boldness(row(title)).toHaveCSS('font-weight', '400');
  };

  await openAs(ana);
  await page.getByRole('button', { name: /112 unread/ }).click();
  // Rows below the screen are drawn before they are scrolled to.
  await expect(byId(page, 'message-row').nth(9)).toBeAttached();
  await expect(byId(page, 'message-row').nth(9)).not.toBeInViewport();
  await read('Newest');
  await expect(async () => {
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, 20_000);
    await expect(row('Oldest')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await read('Oldest');
  await page.goBack();
  await expect(page.getByRole('button', { name: /110 unread/ })).toBeVisible();

  await goOffline(page);
  await byId(page, 'open-messages').click();
  await expect(row('Newest')).toBeVisible();
  await expect(byId(page, 'connection-banner')).toContainText('Last updated');
});

test('a new bill shows as a toast that opens it', async ({ page, server, household, openAs }) => {
  const ana = await household({ meters: [{ bills: [{}] }] });
  const [bill] = ana.meters[0].bills;
  await openAs(ana);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('knownNews'));

  await server.withContext((ctx) => announceBills(ctx, [bill.id]));
  await page.evaluate(() => window.dispatchEvent(new Event('visibilitychange')));
  await byId(page, 'toast').filter({ hasText: 'New electricity bill' }).click();
  await expect(byText(page, bill.number).first()).toBeVisible();
});

test('Settings keeps toggles and the language, and shows a deletion as pending', async ({
  page,
  server,
  household,
  openAs,
}) => {
  const ana = await household();
  const mailLanguage = () =>
    server.withContext(async (ctx) => (await findUser(ctx, ana.user.id)).language);
  await openAs(ana);
  await byId(page, 'open-settings').click();

  await byId(page, 'toggle-offers').click();
  await byId(page, 'request-deletion').click();
  await byId(page, 'dialog-confirm').click();
  await expect(byId(page, 'deletion-pending')).toContainText('Deletion is pending');
  await byId(page, 'language-hr').click();
  await expect.poll(mailLanguage).toBe('hr');

  await page.reload();
  await byId(page, 'open-settings').click();
  await expect(page.getByRole('switch', { checked: false })).toHaveText([/^Ponude/]);
  await expect(byId(page, 'deletion-pending')).toContainText('u obradi');
  await expectAccessible(page);
});
