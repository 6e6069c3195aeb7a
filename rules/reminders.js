import { remainingCents } from './bills.js';
import { addDays } from './calendar.js';

export const REMINDER_HOUR = 9;

export const REMIND_DAYS_BEFORE_DUE = 5;

// iOS keeps 64 scheduled notifications, so a phone gets one a day, for this many days.
const DAYS_PLANNED = 60;

/** When a day's reminder comes: by the phone's own clock, whatever its offset is on that day. */
export function reminderTime(day) {
  const [year, month, date] = day.split('-').map(Number);
  return new Date(year, month - 1, date, REMINDER_HOUR).getTime();
}

const byDueDate = (a, b) => Number(a.dueDate > b.dueDate) - Number(a.dueDate < b.dueDate);

/**
 * The days from `today` on that need a reminder, if nothing more is paid. Each is
 * `{ day, bills }`, with the bill that falls due first at the head.
 */
export function planReminders(bills, today) {
  const open = bills.filter((bill) => remainingCents(bill) > 0).sort(byDueDate);
  return Array.from({ length: DAYS_PLANNED }, (_, ahead) => {
    const lastDueDate = addDays(today, ahead + REMIND_DAYS_BEFORE_DUE);
    return { day: addDays(today, ahead), bills: open.filter((b) => b.dueDate <= lastDueDate) };
  }).filter((reminder) => reminder.bills.length > 0);
}
