import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startApi } from '../testing/api.js';

test('bills come newest first, each with its payments oldest first', async (t) => {
  const api = await startApi(t);
  const issued = ['2026-09-03', '2026-11-03', '2026-10-03'];
  const bills = issued.map((issuedAt) => ({ issuedAt, paidCents: 0 }));
  const ana = await api.household({ meters: [{ bills }, { bills: 0 }] });
  const [meter, unbilled] = ana.meters;
  const payments = [
    { amountCents: 3000, paidAt: '2026-11-05' },
    { amountCents: 4000, paidAt: '2026-11-08' },
    { amountCents: -4000, paidAt: '2026-11-08' },
  ];
  const rows = payments.map((each, n) => ({ ...each, id: `P${9 - n}`, billId: meter.bills[1].id }));
  await api.ctx.db.insertInto('payments').values(rows.toReversed()).execute();

  const { body } = await ana.get(`/meters/${meter.id}/bills`);

  assert.deepEqual(
    body.bills.map((bill) => [bill.issuedAt, bill.payments]),
    [
      ['2026-11-03', payments],
      ['2026-10-03', []],
      ['2026-09-03', []],
    ],
  );
  assert.deepEqual((await ana.get(`/meters/${unbilled.id}/bills`)).body, { bills: [] });
});
