import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startApi } from '../testing/api.js';

const code = '0100123456';
const used = (month, quantity, more) => ({ month, quantity, ...more });
const until15June = (...consumption) => ({
  code,
  startDate: '2026-05-01',
  endDate: '2026-06-15',
  consumption,
});
const from16June = (...consumption) => ({ code, startDate: '2026-06-16', consumption });

const historyOf = async (who, meter) => (await who.get(`/meters/${meter.id}/consumption`)).body;
const quantitiesOf = async (who, meter) =>
  (await historyOf(who, meter)).entries.map(({ month, quantity }) => `${month} ${quantity}`);

test('entries come oldest first, with a 0 kept and a missing month left out', async (t) => {
  const api = await startApi(t);
  const consumption = [
    used('2026-03', 0),
    used('2026-01', 24.125, { quality: 'estimated', costCents: 1493 }),
  ];
  const ana = await api.household({
    meters: [{ kind: 'gas', startDate: '2026-01-01', consumption }],
  });

  assert.deepEqual(await historyOf(ana, ana.meters[0]), {
    unit: 'm3',
    entries: [
      { month: '2026-01', quantity: 24.125, quality: 'estimated', costCents: 1493 },
      { month: '2026-03', quantity: 0, quality: 'actual' },
    ],
  });
});

test('only the latest 60 months are sent', async (t) => {
  const api = await startApi(t);
  const ana = await api.household({ meters: [{ months: 70 }] });

  const { entries } = await historyOf(ana, ana.meters[0]);

  assert.deepEqual([entries.length, entries[0].month], [60, '2021-11']);
});

test("a holder's history runs on across successive contracts, adding up a shared month", async (t) => {
  const api = await startApi(t);
  const ana = await api.household({
    meters: [
      until15June(used('2026-05', 300), used('2026-06', 0.1)),
      from16June(used('2026-06', 0.2), used('2026-07', 250)),
      { consumption: [used('2026-06', 999)] },
    ],
  });
  const [old, renewed] = ana.meters;

  assert.deepEqual(await quantitiesOf(ana, renewed), ['2026-05 300', '2026-06 0.3', '2026-07 250']);
  assert.deepEqual(await quantitiesOf(ana, old), ['2026-05 300', '2026-06 0.1']);
});

test('a shared month lacks a figure that either contract lacks', async (t) => {
  const api = await startApi(t);
  const ana = await api.household({
    meters: [
      until15June(used('2026-06', 100, { costCents: 2000, exported: 5 })),
      from16June(used('2026-06', 90, { high: 60, low: 30, exported: 7 })),
    ],
  });

  const { entries } = await historyOf(ana, ana.meters[1]);

  assert.deepEqual(entries, [{ month: '2026-06', quality: 'actual', quantity: 190, exported: 12 }]);
});

test("a guest sees the followed contract, and not the holder's earlier one", async (t) => {
  const api = await startApi(t);
  const ana = await api.household({
    meters: [
      until15June(used('2026-05', 300), used('2026-06', 100)),
      from16June(used('2026-06', 90)),
    ],
  });
  const [old, followed] = ana.meters;
  const guest = await api.household({ meters: [], follows: [followed.id] });

  assert.deepEqual(await quantitiesOf(guest, followed), ['2026-06 90']);
  assert.equal((await guest.get(`/meters/${old.id}/consumption`)).status, 404);
});

test("after a transfer, neither holder sees the other's months", async (t) => {
  const api = await startApi(t);
  const seller = await api.household({
    meters: [until15June(used('2026-05', 300), used('2026-06', 100))],
  });
  const buyer = await api.household({
    meters: [from16June(used('2026-06', 90), used('2026-07', 250))],
  });
  const [sold, bought] = [seller.meters[0], buyer.meters[0]];

  assert.deepEqual(await quantitiesOf(buyer, bought), ['2026-06 90', '2026-07 250']);
  assert.deepEqual(await quantitiesOf(seller, sold), ['2026-05 300', '2026-06 100']);
  assert.equal((await buyer.get(`/meters/${sold.id}/consumption`)).status, 404);
  const { details } = (await buyer.get('/snapshot')).body;
  assert.deepEqual(Object.keys(details), [bought.id]);
  assert.deepEqual(details[bought.id].consumption, await historyOf(buyer, bought));
});
