import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { totalsByKind } from './allMeters.js';
import { sum } from './figures.js';
import { ACTIVE, anyEntries, entriesFrom, forAll, repeat, TODAY } from './testing/histories.js';

const meter = (id, entries, more) => ({
  id,
  code: id,
  kind: 'electricity',
  role: 'holder',
  contract: ACTIVE,
  entries,
  ...more,
});
const totals = (...meters) => totalsByKind(meters, ({ entries }) => entries, TODAY);
const october = (quantity) => entriesFrom('2026-10', [quantity]);

test('24 m³ and 300 kWh are never added together', () => {
  const kinds = totals(meter('gas', october(24), { kind: 'gas' }), meter('flat', october(300)));

  assert.deepEqual(
    kinds.map(({ total, unit }) => `${total} ${unit}`),
    ['300 kWh', '24 m3'],
  );
});

test("months that a holder's successive contracts both show count once", () => {
  const old = { state: 'inactive', startDate: '2020-01-01', endDate: '2026-09-30' };
  const renewed = { ...ACTIVE, startDate: '2026-10-01' };

  const [{ total, rows }] = totals(
    meter('old', entriesFrom('2026-09', [100]), { code: 'flat', contract: old }),
    meter('new', entriesFrom('2026-09', [100, 50]), { code: 'flat', contract: renewed }),
  );

  assert.deepEqual([total, rows.map((row) => row.meter.id)], [150, ['new']]);
});

test('a meter added this year raises the total, but is not a rise', () => {
  const [{ total, change }] = totals(
    meter('flat', entriesFrom('2024-11', repeat(24, 100))),
    meter('cottage', october(500)),
  );

  assert.deepEqual([total, change.percent], [1700, 0]);
});

test('a followed meter counts only for someone who holds none of its kind', () => {
  const followed = meter('mother', october(70), { role: 'guest' });

  const [mixed] = totals(meter('flat', october(300)), followed);

  assert.deepEqual([mixed.total, mixed.rows.map((row) => row.isCounted)], [300, [true, false]]);
  assert.equal(totals(followed)[0].total, 70);
});

test('a total equals the sum of its bars, and of its meters', () => {
  forAll(fc.array(anyEntries, { minLength: 1, maxLength: 4 }), (histories) => {
    const [{ total, slots, rows }] = totals(...histories.map((each, i) => meter(`${i}`, each)));
    assert.equal(total ?? 0, sum(slots.map(({ entry }) => entry?.quantity ?? 0)));
    assert.equal(total ?? 0, sum(rows.map((row) => row.total ?? 0)));
  });
});
