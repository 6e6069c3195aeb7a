import { byId, byText, expect, expectAccessible, test } from './support/test.js';

const ADDRESS = 'Vukovarska 7, 21000 Split';

test('acceptance check 8: a guest can look at a contract, and do nothing', async ({
  page,
  household,
  openAs,
}) => {
  const ana = await household({ meters: [{ address: ADDRESS }, { kind: 'gas' }] });
  await openAs(await household({ fullName: 'Ivo Ivić', meters: [], follows: [ana.meters[0].id] }));

  await expect(byId(page, 'meter-card')).toHaveText([/Vukovarska 7.*Follow/i]);
  await byId(page, 'meter-card').click();
  await expect(byId(page, /^tab-/)).toHaveText(['Consumption', 'Bills', 'Contract']);
  await byId(page, 'tab-bills').click();
  await expect(byId(page, 'bill-row')).toHaveCount(3);
  await byId(page, 'tab-contract').click();
  await expect(byText(page, ana.meters[0].number)).toBeVisible();
  await expect(byText(page, /Submit reading|Change delivery|Add guest|Transfer/)).toHaveCount(0);
});

test("a holder invites and revokes, which clears the guest's cache", async ({
  page,
  household,
  openAs,
  nextMail,
}) => {
  const ana = await household({ meters: [{ address: ADDRESS }] });
  const ivo = await household({ fullName: 'Ivo Ivić', meters: [] });
  const switchTo = async ({ fullName }) => {
    await byId(page, 'profile-button').click();
    await byId(page, 'profile-row').filter({ hasText: fullName }).click();
  };
  const openGuests = async () => {
    for (const id of ['meter-card', 'tab-contract', 'add-guest']) await byId(page, id).click();
  };
  const invite = async (email) => {
    await byId(page, 'guest-email').fill(email);
    await byId(page, 'invite-guest').click();
  };
  const storedForIvo = () =>
    page.evaluate(
      (id) => String(Object.entries(localStorage).filter(([key]) => key.includes(id))),
      ivo.user.id,
    );

  await openAs(ana, ivo);
  await openGuests();
  await expect(byId(page, 'guests')).toHaveText('No guests yet');
  await invite(ana.email);
  await expect(byText(page, 'This is your own address').first()).toBeVisible();
  await invite(ivo.email);
  await expect(byId(page, 'guest-row')).toContainText('Follows this contract');
  await expect(byId(page, 'guest-email')).toHaveValue('');
  expect((await nextMail(ivo.email)).text).toContain('Ana Horvat');

  await switchTo(ivo);
  await expect(byId(page, 'meter-card')).toContainText('Vukovarska 7');
  await expect.poll(storedForIvo).toContain(ana.meters[0].id);

  await switchTo(ana);
  await openGuests();
  await page.getByRole('button', { name: `Revoke ${ivo.email}` }).click();
  await expectAccessible(page);
  await byId(page, 'dialog-confirm').click();
  await expect(byId(page, 'guests')).toHaveText('No guests yet');

  await switchTo(ivo);
  await expect(byText(page, 'No meters yet')).toBeVisible();
  await expect.poll(storedForIvo).not.toMatch(new RegExp(`Vukovarska|${ana.meters[0].id}`));
});
