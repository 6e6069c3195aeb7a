import { showUser } from '../accounts/users.js';
import { billColumns, recentBills } from '../bills/list.js';
import { paymentsRecordedThrough } from '../bills/payments.js';
import { monthColumns, showConsumption } from '../consumption/history.js';
import { countUnread, listMessages } from '../messages/inbox.js';
import { prefsOf } from '../messages/prefs.js';
import { contractFinder } from '../meters/access.js';
import { meterColumns, showOverview } from '../meters/overview.js';
import { readingColumns, recentReadings } from '../readings/history.js';
import { openTransferColumns } from '../requests/list.js';

const withEverything = contractFinder(
  meterColumns,
  monthColumns,
  billColumns,
  readingColumns,
  openTransferColumns,
);

function showDetails(contracts, today) {
  const detail = (contract) => ({
    consumption: showConsumption(contract),
    ...recentBills(contract, today),
    ...recentReadings(contract),
    hasOpenTransfer: contract.openTransferId !== null,
  });
  // Sorted, so that the same data always has the same ETag.
  const sorted = contracts.toSorted((a, b) => (a.id < b.id ? -1 : 1));
  return Object.fromEntries(sorted.map((contract) => [contract.id, detail(contract)]));
}

/** The phone stores `home`, `inbox` and each of `details` as an entry of its own. */
export async function takeSnapshot(ctx, user, language) {
  const [contracts, inbox, unreadMessages, prefs, recordedThrough] = await Promise.all([
    withEverything.all(ctx, user),
    listMessages(ctx, user, language),
    countUnread(ctx, user),
    prefsOf(ctx, user),
    paymentsRecordedThrough(ctx),
  ]);
  const today = ctx.clock.today();
  return {
    home: {
      ...showOverview(contracts, unreadMessages, today),
      user: showUser(user),
      prefs,
      supplier: ctx.config.supplier,
      paymentsRecordedThrough: recordedThrough,
    },
    inbox,
    details: showDetails(contracts, today),
  };
}
