import { addressChangeSchema } from '#rules/schemas/requests.js';
import { validated } from '../http/validation.js';
import { linkedCustomers } from '../linking/customers.js';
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
async function residentOf(ctx, user) {
  const customers = await linkedCustomers(ctx, user);
  return customers.find(({ isProven }) => isProven) ?? customers[0];
}

export async function showResidence(ctx, user) {
  const resident = await residentOf(ctx, user);
  return { currentAddress: resident?.address ?? null, needsLinkCode: resident?.isProven === false };
}

export const addressChange = {
  fileName: 'id-copy',

  async prepare(ctx, user, input) {
    const customer = await residentOf(ctx, user);
    if (!customer) throw linkFirst();
    const { attachments, ...payload } = validated(addressChangeSchema, input);
    return { customerId: customer.id, contractId: null, payload };
  },

  // Someone else's requests about this customer are not the user's to know of, or to wait for.
  refuseBeside(open, user) {
    if (open.filter(({ userId }) => userId === user.id).length >= MAX_OPEN) throw tooManyOpen();
  },
};
