import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startApi } from '../testing/api.js';

test('an unchanged snapshot answers 304', async (t) => {
  const ana = await (await startApi(t)).household({ meters: [{}, { kind: 'gas' }] });
  const { headers } = await ana.get('/snapshot');

  const again = await ana.get('/snapshot', undefined, {
    headers: { 'if-none-match': headers.etag },
  });

  assert.equal(again.status, 304);
});

test('a snapshot keeps the newest 36 bills and every open one', async (t) => {
  const bills = [...Array(59).fill({}), { paidCents: 0 }];
  const ana = await (await startApi(t)).household({ meters: [{ bills }] });

  const detail = (await ana.get('/snapshot')).body.details[ana.meters[0].id];

  assert.equal(detail.bills.length, 37);
  assert.equal(detail.bills.at(-1).status, 'overdue');
  assert.equal(detail.hasOlderBills, true);
});

test('no snapshot holds a whole OIB, and a guest gets no readings or customer number', async (t) => {
  const api = await startApi(t);
  const readings = [{ day: '2026-10-01', valueHigh: 12000 }];
  const ana = await api.household({ meters: [{ readings }] });
  const [{ id }] = ana.meters;
  const guest = await api.household({ meters: [], follows: [id] });

  const [own, followed] = await Promise.all([ana.get('/snapshot'), guest.get('/snapshot')]);

  assert.equal(own.body.details[id].readings[0].valueHigh, 12000);
  assert.deepEqual(followed.body.details[id].readings, []);
  assert.ok(!own.bytes.includes(ana.oib));
  for (const secret of [ana.oib, ana.customer.number, ana.email]) {
    assert.ok(!followed.bytes.includes(secret));
  }
});
