import assert from 'node:assert/strict';
import { test } from 'node:test';
import { billStatus, debtCents, nextDueBill, overdueCents } from './bills.js';

const bill = (amountCents, paidCents, dueDate = '2026-11-25') => ({
  amountCents,
  paidCents,
  dueDate,
});

test('a status follows what is paid and the day', () => {
  const bills = [
    bill(8000, 0),
    bill(8000, 3000),
    bill(8000, 8000),
    bill(8000, 9000),
    bill(-500, 0),
  ];
  const on = (day) => bills.map((each) => billStatus(each, day));

  assert.deepEqual(on('2026-11-25'), ['unpaid', 'partial', 'paid', 'paid', 'paid']);
  assert.deepEqual(on('2026-11-26'), ['overdue', 'overdue', 'paid', 'paid', 'paid']);
});

test('an overpayment or a credit never lowers the debt on other bills', () => {
  const bills = [
    bill(8000, 3000),
    bill(4640, 0, '2026-10-25'),
    bill(100, 900, '2026-01-01'),
    bill(-500, 0),
  ];

  assert.equal(debtCents(bills), 9640);
  assert.equal(overdueCents(bills, '2026-11-01'), 4640);
  assert.equal(nextDueBill(bills).dueDate, '2026-10-25');
});
