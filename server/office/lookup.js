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

/** The ids of the users who have linked a meter of this customer's. */
export async function usersOf({ db }, customerId) {
  const links = await db
    .selectFrom('links')
    .select('userId')
    .distinct()
    .where('customerId', '=', customerId)
    .execute();
  return links.map(({ userId }) => userId);
}
