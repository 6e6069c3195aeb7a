import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { addHousehold } from '../../server/demo/household.js';
import { cleanUp } from '../../server/testing/real/cleanUp.js';
import { newInstallation } from '../../server/testing/real/installation.js';
import { storeProfiles } from './profiles.js';

export { expect };

export const test = base.extend({
  /** A real `utility-account serve` on SQLite, with its own SMTP server. One for each worker. */
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it
    async ({}, use) => {
      const installation = await newInstallation();
      await use({ ...installation, ...(await installation.serve()) });
      await cleanUp();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, use) => use(server.url),

  /** Fails any test in which the app throws, or calls a host other than its own. */
  page: async ({ page, server }, use) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.stack));
    page.on('request', (request) => {
      const url = request.url();
      if (url.startsWith('http') && !url.startsWith(server.url)) faults.push(`called ${url}`);
    });
    await use(page);
    expect(faults).toEqual([]);
  },

  /** Invents a household on the server. */
  household: ({ server }, use) =>
    use((wanted) => server.withContext((ctx) => addHousehold(ctx, wanted))),

  /** Opens the app with these households signed in, and the first on screen. */
  openAs: ({ page }, use) =>
    use(async (...households) => {
      await storeProfiles(page, households);
      await page.goto('/');
      await expect(page.getByText(`${households[0].fullName}`).first()).toBeVisible();
    }),

  /** Waits for the next mail to an address, and answers its `{ subject, text, html, code }`. */
  nextMail: ({ server }, use) =>
    use(async (address) => {
      const { mails } = server.mail;
      const position = () => mails.findIndex(({ to }) => to === address);
      await expect.poll(position, { intervals: [50] }).not.toBe(-1);
      const [mail] = mails.splice(position(), 1);
      return { ...mail, code: /^\d{6}/.exec(mail.subject)?.[0] };
    }),
});

/** Screens lower in the stack stay in the page, hidden. These find only what shows. */
export const byId = (page, id) => page.getByTestId(id).filter({ visible: true });
export const byText = (page, text, options) =>
  page.getByText(text, options).filter({ visible: true });

export async function expectAccessible(page) {
  // The app has no frames, so axe needs no second page to gather their results in.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await axe.analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 200)).join(' | ')}`);
  expect(serious).toEqual([]);
}

/** Cuts the network once the app has fetched all of its own code, as a phone's always has. */
export async function goOffline(page) {
  await page.waitForFunction(() =>
    performance.getEntriesByType('resource').some(({ name }) => name.includes('/screens-')),
  );
  await page.context().setOffline(true);
}
