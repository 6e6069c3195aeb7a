import { showUser } from '../accounts/users.js';
import { billsOf, paymentsRecordedThrough, recentBills } from '../bills/list.js';
import { consumptionOf } from '../consumption/history.js';
import { listMessages } from '../messages/inbox.js';
import { prefsOf } from '../messages/prefs.js';
import { contractsOf } from '../meters/access.js';
import { overview } from '../meters/overview.js';
import { readingsOf, recentReadings } from '../readings/history.js';

const idsOf = (contracts) => contracts.map(({ id }) => id);

async function meterDetails(ctx, contracts) {
  const [consumption, bills, readings] = await Promise.all([
    consumptionOf(ctx, contracts),
    billsOf(ctx, idsOf(contracts)),
    readingsOf(ctx, idsOf(contracts.filter(({ role }) => role === 'holder'))),
  ]);
  const detail = (id) => ({
    consumption: consumption.get(id),
    ...recentBills(bills.get(id)),
    ...recentReadings(readings.get(id)),
  });
  // Sorted, so that the same data always has the same ETag.
  const ids = idsOf(contracts).sort();
  return Object.fromEntries(ids.map((id) => [id, detail(id)]));
}

/** The phone stores `home`, `inbox` and each of `details` as an entry of its own. */
export async function takeSnapshot(ctx, user, language) {
  const contracts = await contractsOf(ctx, user.id);
  const [home, details, inbox, prefs, recordedThrough] = await Promise.all([
    overview(ctx, user, contracts),
    meterDetails(ctx, contracts),
    listMessages(ctx, user, language),
    prefsOf(ctx, user),
    paymentsRecordedThrough(ctx),
  ]);
  return {
    home: {
      ...home,
      user: showUser(user),
      prefs,
      supplier: ctx.config.supplier,
      paymentsRecordedThrough: recordedThrough,
    },
    inbox,
    details,
  };
}
