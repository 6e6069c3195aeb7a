import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { consumptionCsv } from './csv.js';
import { anyTimeline, forAll, repeat, timelineFrom } from './testing/histories.js';
import { allSlots, lastSlots } from './timeline.js';

const slots = lastSlots(
  timelineFrom('2025-10', [1100, ...repeat(11, null), { quantity: 1059.8, costCents: 21531 }]),
  2,
);

test('English Excel gets commas and decimal points', () => {
  assert.equal(
    consumptionCsv(slots, 'm3', 'en'),
    '\ufeffMonth,Consumption (m³),Cost (€),A year earlier (m³),Difference (m³),Change (%),Data\r\n' +
      '2026-09,,,,,,no data\r\n' +
      '2026-10,1059.8,215.31,1100,-40.2,-3.7,actual\r\n',
  );
});

test('Croatian Excel gets semicolons and decimal commas', () => {
  const [heading, , october] = consumptionCsv(slots, 'kWh', 'hr').split('\r\n');

  assert.match(heading, /^\ufeffMjesec;Potrošnja \(kWh\);/);
  assert.equal(october, '2026-10;1059,8;215,31;1100;-40,2;-3,7;stvarno');
});

test('a CSV reader gets back every quantity, in both languages', () => {
  forAll(anyTimeline, (timeline) => {
    const all = allSlots(timeline);
    for (const [language, delimiter] of Object.entries({ en: ',', hr: ';' })) {
      const rows = parse(consumptionCsv(all, 'kWh', language), { bom: true, delimiter, from: 2 });
      assert.deepEqual(
        rows.map(([month, cell]) => [month, cell ? Number(cell.replace(',', '.')) : undefined]),
        all.map(({ month, entry }) => [month, entry?.quantity]),
      );
    }
  });
});
