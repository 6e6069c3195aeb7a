import { randomUUID } from 'node:crypto';
import { zagrebInstant } from '#rules/calendar.js';
import { formatDay, joinAddress } from '#rules/format.js';
import { toThousandths } from '#rules/quantity.js';
import { lock } from '../db/write.js';
import { Refusal } from '../refusal.js';

// What completing each type of request changes. Each answers what the customer is told.
// They write the columns that imports leave alone, so the next import undoes nothing.

const LAST_HOUR = 23;

const senderUnlinked = () =>
  new Refusal(409, 'sender_unlinked', {
    en: 'The sender is no longer linked as this customer. Reject the request.',
    hr: 'Pošiljatelj više nije povezan kao ovaj kupac. Odbijte zahtjev.',
  });

const superseded = () =>
  new Refusal(409, 'superseded', {
    en: 'A later address change has been completed. Reject this one.',
    hr: 'Provedena je kasnija promjena adrese. Odbijte ovu.',
  });

const linksOfSender = ({ db }, { userId }) =>
  db.selectFrom('links').selectAll().where('userId', '=', userId).execute();

async function addressChange(ctx, request, payload) {
  // One person may have several customer numbers, and lives at one address under all of them.
  const customerIds = (await linksOfSender(ctx, request)).map(({ customerId }) => customerId);
  if (!customerIds.includes(request.customerId)) throw senderUnlinked();
  const later = await ctx.db
    .selectFrom('requests')
    .select('id')
    .where((eb) => eb.and({ userId: request.userId, type: request.type, state: 'completed' }))
    .where('createdAt', '>', request.createdAt)
    .executeTakeFirst();
  if (later) throw superseded();

  const changedAddress = joinAddress(payload);
  await ctx.db
    .updateTable('customers')
    .set({ changedAddress })
    .where('id', 'in', customerIds)
    .execute();
  return {
    en: `Your residential address is now ${changedAddress}.`,
    hr: `Vaša je adresa prebivališta sada ${changedAddress}.`,
  };
}

async function ownershipTransfer(ctx, request, { transferDate, valueHigh, valueLow }) {
  const { db } = ctx;
  const { contractId } = request;
  const { customerId, meteringPointId, number, endDate } = await db
    .selectFrom('contracts')
    .selectAll()
    .where('id', '=', contractId)
    .executeTakeFirstOrThrow();
  const givesContract = (link) =>
    link.customerId === customerId && link.meteringPointId === meteringPointId;
  if (!(await linksOfSender(ctx, request)).some(givesContract)) throw senderUnlinked();

  // A contract that the supplier has ended sooner is not made longer.
  const transferredOn = endDate && endDate < transferDate ? endDate : transferDate;
  await db.updateTable('contracts').set({ transferredOn }).where('id', '=', contractId).execute();
  const finalReading = {
    id: randomUUID(),
    contractId,
    meteringPointId,
    source: 'transfer',
    state: 'accepted',
    day: transferDate,
    readAt: zagrebInstant(transferDate, LAST_HOUR).toISOString(),
    valueHigh: toThousandths(valueHigh),
    valueLow: typeof valueLow === 'number' ? toThousandths(valueLow) : null,
  };
  await db.insertInto('readings').values(finalReading).execute();
  await lock(ctx, `guests:${contractId}`);
  await db
    .updateTable('guests')
    .set({ state: 'revoked' })
    .where('contractId', '=', contractId)
    .execute();
  return {
    en: `The last day of contract ${number} is ${formatDay(transferredOn, 'en')}. Its bills and history stay under inactive contracts.`,
    hr: `Posljednji dan ugovora ${number} je ${formatDay(transferredOn, 'hr')} Računi i povijest ostaju među neaktivnim ugovorima.`,
  };
}

export const COMPLETIONS = { addressChange, ownershipTransfer };
