import { sql } from 'kysely';
import { linkGivesContract } from '../meters/access.js';
import { newBillText } from './billTexts.js';
import { sendMessages } from './send.js';

/** Writes to the linked holder of each of up to 1,000 bills, once for each `topic`. */
export async function tellHolders(ctx, billIds, { topic, kind, textOf }) {
  if (billIds.length === 0) return;
  const onceKey = sql`${sql.lit(`${topic}:`)} || ${sql.ref('bills.id')}`;
  const bills = await ctx.db
    .selectFrom('bills')
    .innerJoin('contracts', 'contracts.id', 'bills.contractId')
    .innerJoin('links', linkGivesContract)
    .innerJoin('meteringPoints', 'meteringPoints.id', 'contracts.meteringPointId')
    .select(['bills.id as billId', 'links.id as linkId', 'links.userId', onceKey.as('onceKey')])
    .select(['amountCents', 'paidCents', 'dueDate', 'kind', 'address'])
    .where('bills.id', 'in', billIds)
    .where((eb) =>
      eb.not(eb.exists(eb.selectFrom('messages').select('onceKey').where('onceKey', '=', onceKey))),
    )
    .execute();
  await sendMessages(
    ctx,
    bills.map((bill) => ({ ...bill, ...textOf(bill), kind })),
  );
}

export const announceBills = (ctx, billIds) =>
  tellHolders(ctx, billIds, { topic: 'invoice', kind: 'invoice', textOf: newBillText });
