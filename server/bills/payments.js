import { param, prepared } from '../db/prepared.js';

/** On one day, a payment comes before its reversal. */
export const oldestFirst = (a, b) =>
  Date.parse(a.paidAt) - Date.parse(b.paidAt) || b.amountCents - a.amountCents;

export async function paymentsOf({ db }, billId) {
  const payments = await db
    .selectFrom('payments')
    .select(['amountCents', 'paidAt'])
    .where('billId', '=', billId)
    .execute();
  return payments.sort(oldestFirst);
}

const selectNewestPayment = prepared(({ db }) =>
  db
    .selectFrom('payments')
    .select((eb) => eb.fn.max('paidAt').as('day'))
    .where('paidAt', '<=', param('today')),
);

/** The day of the newest payment that the supplier has published for anyone. */
export async function paymentsRecordedThrough(ctx) {
  const [{ day }] = await selectNewestPayment(ctx, { today: ctx.clock.today() });
  return day;
}
