import { REMINDER_HOUR } from '#rules/reminders.js';
import { remindOfBills } from './reminders.js';

// The later runs reach bills that were imported or linked since the morning.
export const jobs = [
  { name: 'bill reminders', cron: `0 ${REMINDER_HOUR},13,17 * * *`, run: remindOfBills },
];
