import { debtCents, ownOpenBills } from '@utility-account/rules/bills.js';
import { planReminders, reminderTime } from '@utility-account/rules/reminders.js';
import { NotificationService } from '../../shared/device/notifications';
import { formatter } from '../../shared/i18n/format';
import { translator } from '../../shared/i18n/translate';
import { profileName } from '../../shared/profiles/store';
import { today } from '../../shared/today';
import { texts } from './texts';

const PREFIX = 'reminder.';

function describeShare(day, bills) {
  const format = formatter();
  const [{ dueDate, owner }] = bills;
  const standing = dueDate === day ? 'dueToday' : dueDate < day ? 'overdue' : 'dueSoon';
  return translator(texts)(bills.length > 1 ? `${standing}Several` : standing, {
    name: profileName(owner.profile),
    total: bills.length,
    amount: format.money(debtCents(bills)),
    due: format.day(dueDate),
    asOf: format.dayOf(owner.updatedAt),
  });
}

/** One notice for the whole phone: a line a profile. It opens the one whose bill is due first. */
function reminderOf({ day, bills }) {
  const owners = [...new Set(bills.map(({ owner }) => owner))];
  const shares = owners.map((owner) => bills.filter((bill) => bill.owner === owner));
  const userIds = owners.map(({ profile }) => profile.userId);
  const [{ id: billId, meterId }, ...others] = shares[0];
  const route =
    others.length > 0 ? { name: 'OpenBills' } : { name: 'BillDetail', params: { meterId, billId } };
  return {
    id: PREFIX + day,
    at: reminderTime(day),
    title: translator(texts)(bills[0].dueDate < day ? 'overdueTitle' : 'dueTitle'),
    body: shares.map((share) => describeShare(day, share)).join('\n'),
    userIds,
    link: { userId: userIds[0], route },
  };
}

function billsOf(owner) {
  const { meters, prefs } = owner.home;
  const ofMeter = (meter) =>
    ownOpenBills([meter]).map((bill) => ({ ...bill, meterId: meter.id, owner }));
  return prefs.reminders ? meters.flatMap(ofMeter) : [];
}

/** Kept in memory only: Android drops a stopped app's alarms, yet still lists them as waiting. */
const lastScheduled = new Map();

/** Makes the waiting reminders match the bills of `owners`: `{ profile, home, updatedAt }`. */
export async function scheduleReminders(owners) {
  const waiting = new Set((await NotificationService.waiting()).map(({ id }) => id));
  const wanted = planReminders(owners.flatMap(billsOf), today())
    .map(reminderOf)
    // One that is still waiting after its hour has been held back by the system, and comes now.
    .filter(({ id, at }) => at > Date.now() || waiting.has(id));

  for (const id of waiting) {
    const isCurrent = wanted.some((each) => each.id === id && each.at > Date.now());
    if (id.startsWith(PREFIX) && !isCurrent) await NotificationService.cancel(id);
  }
  for (const reminder of wanted) {
    const { id, at } = reminder;
    const content = JSON.stringify(reminder);
    if (at <= Date.now()) await NotificationService.schedule({ ...reminder, at: undefined });
    else if (!waiting.has(id) || lastScheduled.get(id) !== content) {
      await NotificationService.schedule(reminder);
      lastScheduled.set(id, content);
    }
  }
}
