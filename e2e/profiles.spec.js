import { byId, byText, expect, goOffline, test } from './support/test.js';

const family = (household) =>
  Promise.all([
    household({
      fullName: 'Ana Horvat',
      meters: [{ address: 'Ilica 10' }, { address: 'Ilica 12' }],
    }),
    household({ fullName: 'Marija Kovač', meters: [{ address: 'Savska 5', kind: 'gas' }] }),
  ]);

async function choose(page, name) {
  await byId(page, 'profile-button').click();
  await byId(page, 'profile-row').filter({ hasText: name }).click();
}

test('acceptance check 11: after a switch, Home shows only the second user’s meters', async ({
  page,
  household,
  openAs,
}) => {
  const [ana, marija] = await family(household);
  await openAs(ana);
  await byId(page, 'profile-button').click();
  await byId(page, 'add-profile').click();
  await byId(page, 'sign-in-email').fill(marija.email);
  await byId(page, 'sign-in-password').fill(marija.password);
  await byId(page, 'sign-in-submit').click();
  await expect(page.getByTestId('meter-card')).toHaveText([/Savska 5/]);

  await choose(page, 'Ana Horvat');
  await expect(page.getByTestId('meter-card')).toHaveText([/Ilica 10/, /Ilica 12/]);
  await page.reload();
  await expect(page.getByTestId('meter-card')).toHaveCount(2);

  await goOffline(page);
  await choose(page, 'Marija Kovač');
  await expect(page.getByTestId('meter-card')).toHaveText([/Savska 5/]);
  await expect(byText(page, /Last updated/)).toBeVisible();
  await page.goBack();
  await expect(page.getByText(/Ilica/)).toHaveCount(0);
});

test('two tabs keep each other’s profiles', async ({ page, context, household, openAs }) => {
  const [ana, marija] = await family(household);
  await openAs(ana, marija);
  const second = await context.newPage();
  await second.goto('/');
  await choose(second, 'Marija Kovač');
  await byId(second, 'profile-button').click();
  await byId(second, 'manage-profile').first().click();
  await byId(second, 'nickname').fill('Mama');
  await byId(second, 'save-nickname').click();

  await page.bringToFront();
  await expect(page.getByTestId('meter-card')).toHaveCount(2);
  await byId(page, 'profile-button').click();
  await expect(byId(page, 'profile-row')).toHaveText([/Mama/, /Ana Horvat/]);
  await byId(page, 'manage-profile').first().click();
  await byId(page, 'remove-profile').click();
  await byId(page, 'dialog-confirm').click();

  await expect(byId(second, 'profile-row')).toHaveText([/Ana Horvat/]);
  await expect(second.getByText('Savska 5')).toHaveCount(0);
  await page.reload();
  await expect(page.getByTestId('meter-card')).toHaveCount(2);
});
