import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, daysBetween } from './calendar.js';
import { planReminders, reminderTime } from './reminders.js';

const TODAY = '2026-10-20';
const bill = (dueDate, paidCents = 0) => ({ dueDate, amountCents: 8000, paidCents });
const daysOf = (plan) => plan.map(({ day }) => day);

test('reminders start five days before the due date and go on daily after it', () => {
  const days = daysOf(planReminders([bill('2026-11-02')], TODAY));

  assert.deepEqual(days.slice(0, 7), [
    ...['2026-10-28', '2026-10-29', '2026-10-30', '2026-10-31'],
    ...['2026-11-01', '2026-11-02', '2026-11-03'],
  ]);
  assert.equal(days.at(-1), '2026-12-18');
});

test('a partly paid bill is reminded of, and a paid, overpaid or negative one is not', () => {
  const settled = [bill(TODAY, 8000), bill(TODAY, 9000), { ...bill(TODAY), amountCents: -500 }];

  assert.deepEqual(planReminders(settled, TODAY), []);
  assert.equal(planReminders([bill(TODAY, 7999)], TODAY).length, 60);
});

test('any bills make one reminder a day at most, each with all that is due by then', () => {
  const offsets = fc.array(fc.integer({ min: -400, max: 90 }), { maxLength: 100 });
  const property = fc.property(offsets, (dueIn) => {
    const bills = dueIn.map((days) => bill(addDays(TODAY, days)));
    const plan = planReminders(bills, TODAY);

    assert.ok(plan.length <= 60);
    assert.equal(new Set(daysOf(plan)).size, plan.length);
    for (const reminder of plan) {
      const expected = dueIn.filter((days) => days - daysBetween(TODAY, reminder.day) <= 5);
      assert.deepEqual(
        reminder.bills.map(({ dueDate }) => daysBetween(TODAY, dueDate)),
        expected.sort((a, b) => a - b),
      );
    }
  });
  fc.assert(property, { seed: 9, numRuns: 30 });
});

test("reminders stay at 09:00 on the phone's clock when the clocks change", () => {
  process.env.TZ = 'Europe/Zagreb';
  const days = ['2026-10-24', '2026-10-25', '2027-03-27', '2027-03-28'];
  const inUtc = (day) => new Date(reminderTime(day)).toISOString().slice(5, 16);

  assert.deepEqual(days.map(inUtc), ['10-24T07:00', '10-25T08:00', '03-27T08:00', '03-28T07:00']);
});
