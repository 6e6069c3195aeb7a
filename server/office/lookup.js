import { matchKey } from '#rules/meters.js';
import { Refusal } from '../refusal.js';

export async function findCustomer({ db }, number) {
  const customer = await db
    .selectFrom('customers')
    .selectAll()
    .where('numberKey', '=', matchKey(number))
    .executeTakeFirst();
  if (customer) return customer;
  throw new Refusal(404, 'not_found', {
    en: `No customer has the number ${number}`,
    hr: `Nijedan kupac nema šifru ${number}`,
  });
}
