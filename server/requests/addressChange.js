import { addressChangeSchema } from '#rules/schemas/requests.js';
import { validated } from '../http/validation.js';
import { Refusal } from '../refusal.js';

const MAX_OPEN = 5;

const linkFirst = () =>
  new Refusal(403, 'link_first', {
    en: 'Link a meter first, so that we know whose address to change',
    hr: 'Najprije povežite mjerno mjesto kako bismo znali čiju adresu promijeniti',
  });

const tooManyOpen = () =>
  new Refusal(409, 'too_many_open', {
    en: 'Your earlier address changes are still waiting. Send another once they are answered.',
    hr: 'Vaši raniji zahtjevi za promjenu adrese još čekaju. Novi pošaljite nakon odgovora.',
  });

/** The customer whose address a user may change: one they are proven to be, or the first linked. */
export async function residentOf({ db }, user) {
  const customers = await db
    .selectFrom('links')
    .innerJoin('customers', 'customers.id', 'links.customerId')
    .select(['customers.id', 'provenUserId'])
    .select(({ fn }) => fn.coalesce('changedAddress', 'residentialAddress').as('address'))
    .where('links.userId', '=', user.id)
    .orderBy('links.createdAt')
    .orderBy('customers.number')
    .execute();
  return customers.find(({ provenUserId }) => provenUserId === user.id) ?? customers[0];
}

export const addressChange = {
  fileName: 'id-copy',

  async prepare(ctx, user, input) {
    const customer = await residentOf(ctx, user);
    if (!customer) throw linkFirst();
    const { attachments, ...payload } = validated(addressChangeSchema, input);
    return { customerId: customer.id, contractId: null, payload };
  },

  refuseBeside(open) {
    if (open.length >= MAX_OPEN) throw tooManyOpen();
  },
};
