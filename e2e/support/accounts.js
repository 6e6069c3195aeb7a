import { write } from '../../server/db/write.js';
import { byId, expect } from './test.js';

export const PASSWORD = 'tri zelene kruške';

export const fill = async (page, values) => {
  for (const [id, value] of Object.entries(values)) await byId(page, id).fill(value);
};

export async function openRegister(page, { fullName, oib, email, password = PASSWORD }) {
  await page.goto('/');
  await byId(page, 'register').click();
  await fill(page, {
    'register-name': fullName,
    'register-oib': oib,
    'register-email': email,
    'register-password': password,
  });
}

/** From a first launch to just after the mailed code. */
export async function signUp(page, nextMail, person) {
  await openRegister(page, person);
  await byId(page, 'register-submit').click();
  await byId(page, 'code').fill((await nextMail(person.email)).code);
}

export async function link(page, code, customerNumber) {
  await fill(page, { 'link-code': code, 'link-customer-number': customerNumber });
  await byId(page, 'link-submit').click();
}

export const expectAlert = (page, text) =>
  expect(page.getByRole('alert').filter({ hasText: text, visible: true })).toBeVisible();

/** Ages an address's attempts on the server, and the page's clock with them. */
export async function letMinutesPass({ page, server }, email, minutes) {
  await server.withContext((ctx) =>
    write(ctx, ({ db, clock }) =>
      db
        .updateTable('attempts')
        .set({
          askedAt: clock.now(-minutes * 60_000),
          expiresAt: clock.now((10 - minutes) * 60_000),
        })
        .where('email', '=', email)
        .execute(),
    ),
  );
  await page.clock.setFixedTime(Date.now() + minutes * 60_000);
}
