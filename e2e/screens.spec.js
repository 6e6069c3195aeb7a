import { sendMessages } from '../server/messages/send.js';
import { byId, expect, expectAccessible, test } from './support/test.js';

const BACK = 'back';

/** `[what is tapped, what then shows, the calls that it makes]`, from Home to every screen. */
const TOUR = [
  ['meter-card', 'open-years'],
  ['open-years', 'year-summary'],
  BACK,
  ['open-table', 'table-row'],
  BACK,
  ['tab-bills', 'bill-row'],
  ['bill-row', 'pay-with-barcode'],
  ['pay-with-barcode', 'payment-barcode'],
  BACK,
  BACK,
  ['tab-readings', 'reading-row'],
  ['submit-reading', 'reading-submit'],
  BACK,
  ['tab-contract', 'contract'],
  ['change-delivery', 'save-delivery'],
  BACK,
  ['add-guest', 'guest-email', ['guests']],
  BACK,
  ['transfer-ownership', 'request-submit', ['requests']],
  BACK,
  BACK,
  ['open-bills', 'bill-row'],
  BACK,
  ['tile-allMeters', 'total-electricity'],
  ['all-bills', 'bill-row'],
  BACK,
  ['tile-solar', null, ['solar']],
  BACK,
  ['tile-changeAddress', 'request-submit', ['requests']],
  BACK,
  ['tile-linkMeter', 'link-code', ['offered']],
  BACK,
  ['open-messages', 'message-row'],
  ['message-row', 'message', ['messages', 'snapshot']],
  BACK,
  BACK,
  ['open-settings', 'toggle-offers'],
  ['profile-button', 'profile-row'],
  ['manage-profile', 'nickname'],
  ['remove-profile', 'dialog-confirm'],
];

const LOOKS = [
  { locale: 'en', colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { locale: 'hr', colorScheme: 'dark', viewport: { width: 320, height: 640 } },
];

/** Texts that are cut short, or reach past the right edge of the screen. */
const spilling = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('#root [dir="auto"]')]
      .filter((each) => each.checkVisibility())
      .filter(
        (each) =>
          each.scrollWidth > each.clientWidth + 1 ||
          each.getBoundingClientRect().right > window.innerWidth + 1,
      )
      .map((each) => each.textContent),
  );

for (const look of LOOKS) {
  test.describe(`${look.locale}, ${look.colorScheme}, ${look.viewport.width} px`, () => {
    test.use(look);

    test('every screen is accessible, fits, and makes only its own calls', async ({
      page,
      server,
      household,
      openAs,
    }) => {
      test.slow();
      const readings = [{ day: '2026-01-01', valueHigh: 12000, valueLow: 6000 }];
      const meter = { registers: 'dual', solar: true, bills: [{ paidCents: 1000 }, {}], readings };
      const ana = await household({ meters: [meter] });
      const text = { en: 'Works in your street', hr: 'Radovi u Vašoj ulici' };
      const notice = { userId: ana.user.id, kind: 'notice', title: text, body: text };
      await server.withContext((ctx) => sendMessages(ctx, [notice]));
      // A standing clock keeps the data fresh, however slow the machine is.
      await page.clock.setFixedTime(Date.now());
      await openAs(ana);
      await expect(byId(page, 'meter-trend')).toContainText('12');
      await expectAccessible(page);
      expect(await spilling(page), 'Home').toEqual([]);

      const calls = [];
      page.on('request', (request) => {
        if (request.url().includes('/api/')) calls.push(request.url().split('/').pop());
      });
      for (const step of TOUR) {
        if (step === BACK) {
          await byId(page, BACK).click();
          continue;
        }
        const [tapped, shown, ownCalls = []] = step;
        await byId(page, tapped).first().click();
        if (shown) await expect(byId(page, shown).first()).toBeVisible();
        await expect(page.getByRole('progressbar')).toHaveCount(0);
        await expectAccessible(page);
        expect(await spilling(page), tapped).toEqual([]);
        await expect.poll(() => calls.toSorted(), { message: tapped }).toEqual(ownCalls);
        calls.length = 0;
      }
    });
  });
}
