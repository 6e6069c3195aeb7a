import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startApi } from '../testing/api.js';

const open = (amountCents, paidCents, dueDate) => ({ amountCents, paidCents, dueDate });

test('a meter shows its last bill and the earliest due date', async (t) => {
  const api = await startApi(t);
  const ana = await api.household({
    meters: [{ bills: [open(8000, 3000, '2026-11-25'), open(4640, 0, '2026-10-25'), {}] }],
  });

  const { body } = await ana.get('/meters');

  assert.equal(body.totalDebtCents, 9640);
  assert.equal(body.meters[0].lastBill.status, 'partial');
  assert.equal(body.meters[0].nextDueDate, '2026-10-25');
});

test('debt counts inactive contracts, but not followed ones, credits or overpayments', async (t) => {
  const api = await startApi(t);
  const mother = await api.household({ meters: [{ bills: [open(9900, 0, '2026-11-25')] }] });
  const ana = await api.household({
    follows: [mother.meters[0].id],
    meters: [
      { endDate: '2026-05-31', bills: [open(1200, 0, '2026-06-25')] },
      { bills: [open(1000, 5000, '2026-11-25'), open(-2000, 0, '2026-10-25')] },
    ],
  });

  const { body } = await ana.get('/meters');

  assert.equal(body.totalDebtCents, 1200);
  assert.deepEqual(
    body.meters.map(({ role }) => role),
    ['holder', 'holder', 'guest'],
  );
});

test('a contract is active on its last day, and its guests lose it the day after', async (t) => {
  const api = await startApi(t);
  const ana = await api.household({ meters: [{ endDate: '2026-11-10' }] });
  const guest = await api.household({ meters: [], follows: [ana.meters[0].id] });
  const states = async (who) => (await who.get('/meters')).body.meters.map((m) => m.contract.state);
  assert.deepEqual([await states(ana), await states(guest)], [['active'], ['active']]);

  api.setTime('2026-11-10T23:00:00Z');

  assert.deepEqual([await states(ana), await states(guest)], [['inactive'], []]);
});
