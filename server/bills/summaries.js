import { billStatus } from '#rules/bills.js';
import { groupBy } from '../groupBy.js';

export const newestFirst = (query) => query.orderBy('issuedAt', 'desc').orderBy('number', 'desc');

export const isOpen = (eb) => eb('paidCents', '<', eb.ref('amountCents'));

const COLUMNS = ['id', 'contractId', 'amountCents', 'paidCents', 'dueDate'];

/** For each contract id, its `lastBill` and `openBills`: all that Home and reminders need. */
export async function billSummaries({ db, clock }, contractIds) {
  if (contractIds.length === 0) return new Map();
  const lastIds = db
    .selectFrom('contracts')
    .select((eb) =>
      newestFirst(eb.selectFrom('bills').select('id').whereRef('contractId', '=', 'contracts.id'))
        .limit(1)
        .as('id'),
    )
    .where('contracts.id', 'in', contractIds);
  const bills = (isLast) =>
    db
      .selectFrom('bills')
      .select(COLUMNS)
      .select((eb) => eb.lit(isLast ? 1 : 0).as('isLast'));
  const rows = await bills(true)
    .where('id', 'in', lastIds)
    .unionAll(bills(false).where('contractId', 'in', contractIds).where(isOpen))
    .orderBy('dueDate')
    .orderBy('id')
    .execute();

  const today = clock.today();
  const show = ({ contractId, isLast, ...bill }) => ({ ...bill, status: billStatus(bill, today) });
  const summarize = ([contractId, own]) => [
    contractId,
    {
      lastBill: own.filter(({ isLast }) => isLast).map(show)[0],
      openBills: own.filter(({ isLast }) => !isLast).map(show),
    },
  ];
  return new Map([...groupBy(rows, ({ contractId }) => contractId)].map(summarize));
}
