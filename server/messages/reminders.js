import { setImmediate as letOthersRun } from 'node:timers/promises';
import { addDays } from '#rules/calendar.js';
import { REMIND_DAYS_BEFORE_DUE } from '#rules/reminders.js';
import { isOpen } from '../bills/summaries.js';
import { tellHolders } from './announce.js';
import { dueSoonText, overdueText } from './billTexts.js';

const BATCH = 250;

// How long after its due date a bill still gets the reminder that a stopped server missed.
const CATCH_UP_DAYS = 7;

const DUE_SOON = { topic: 'dueSoon', kind: 'reminder', textOf: dueSoonText };
const OVERDUE = { topic: 'overdue', kind: 'reminder', textOf: overdueText };

/** Walks the index of open bills, so paid ones cost nothing and memory stays flat. */
async function* openBillsDue({ db }, from, to) {
  let last;
  do {
    const bills = await db
      .selectFrom('bills')
      .select(['id', 'contractId', 'dueDate'])
      .where(isOpen)
      .where((eb) => eb.between('dueDate', from, to))
      .$if(Boolean(last), (query) =>
        query
          .where('contractId', '>=', last.contractId)
          .where((eb) => eb('contractId', '>', last.contractId).or('id', '>', last.id)),
      )
      .orderBy('contractId')
      .orderBy('id')
      .limit(BATCH)
      .execute();
    yield bills;
    last = bills[BATCH - 1];
  } while (last);
}

/** One inbox reminder when a bill's last five days start, and one when it falls overdue. */
export async function remindOfBills(ctx) {
  const today = ctx.clock.today();
  const [from, to] = [addDays(today, -CATCH_UP_DAYS), addDays(today, REMIND_DAYS_BEFORE_DUE)];
  for await (const bills of openBillsDue(ctx, from, to)) {
    const idsOf = (overdue) => bills.filter((b) => b.dueDate < today === overdue).map((b) => b.id);
    await tellHolders(ctx, idsOf(false), DUE_SOON);
    await tellHolders(ctx, idsOf(true), OVERDUE);
    await letOthersRun();
  }
}
