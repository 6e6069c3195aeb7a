import { oib } from '#rules/schemas/fields.js';
import { lockCustomer } from '../../linking/places.js';
import { unlinkCustomer } from '../../linking/release.js';
import { invalidInput } from '../../refusal.js';
import { customerNumber } from '../fields.js';
import { findCustomer } from '../lookup.js';

const NOT_STORED = {
  en: 'This customer is stored with another OIB. Check the customer number.',
  hr: 'Ovaj je kupac upisan s drugim OIB-om. Provjerite šifru kupca.',
};
const THE_SAME = { en: 'This is the old OIB', hr: 'Ovo je stari OIB' };

/**
 * Whoever linked the customer did so with the wrong OIB and may be another person, so their links
 * end, and the address that they set is not shown to the next.
 */
async function correctOib(ctx, { customer, oldOib, newOib }) {
  const { id } = await findCustomer(ctx, customer);
  const { number, oib, changedAddress } = await lockCustomer(ctx, id);
  if (oldOib !== oib) throw invalidInput({ oldOib: NOT_STORED });
  if (newOib === oib) throw invalidInput({ newOib: THE_SAME });

  await unlinkCustomer(ctx, id);
  await ctx.db
    .updateTable('customers')
    .set({ oib: newOib, changedAddress: null })
    .where('id', '=', id)
    .execute();
  return { number, oib: newOib, droppedAddress: changedAddress };
}

export const oibActions = [
  {
    command: 'customers correct-oib <customer>',
    route: 'POST /customers/:customer/correct-oib',
    summary: 'Correct an OIB that was imported wrongly, and unlink whoever linked with it',
    input: {
      customer: customerNumber(),
      oldOib: oib().label('the stored OIB, which guards against a mistyped customer number'),
      newOib: oib().label('the right OIB'),
    },
    run: correctOib,
  },
];
