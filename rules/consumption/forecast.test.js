import assert from 'node:assert/strict';
import { test } from 'node:test';
import { totalOf } from './figures.js';
import { forecastOf } from './forecast.js';
import { ACTIVE, anyTimeline, forAll, repeat, timelineFrom, TODAY } from './testing/histories.js';
import { monthsOfYear, slotsOf } from './timeline.js';

const GAS = [205, 175, 135, 70, 28, 14, 11, 11, 20, 72, 150, 200];
const GAS_YEAR = 1091;

const forecast = (firstMonth, values, today = TODAY, contract = ACTIVE) =>
  forecastOf(contract, timelineFrom(firstMonth, values, today), today);

test('a gas year like the last one is forecast exactly, after any month', () => {
  for (let months = 0; months < 12; months++) {
    const today = `2026-${String(months + 1).padStart(2, '0')}-10`;
    assert.equal(forecast('2025-01', [...GAS, ...GAS.slice(0, months)], today).total, GAS_YEAR);
  }
});

test('a home that uses a fifth less gas is forecast within 6% after April', () => {
  const thrifty = GAS.map((quantity) => quantity * 0.8);

  const { total } = forecast('2025-01', [...GAS, ...thrifty.slice(0, 4)], '2026-05-10');

  assert.ok(Math.abs(total / (GAS_YEAR * 0.8) - 1) < 0.06, `${total}`);
});

test('doubled summer gas does not double the winter', () => {
  const { total, soFar } = forecast(
    '2025-06',
    [...GAS.slice(5), ...GAS.slice(0, 5), 28, 22, 22],
    '2026-09-10',
  );

  const autumn = 20 + 72 + 150 + 200;
  assert.ok(total - soFar < autumn * 1.1, `${total - soFar}`);
});

test('a partial or missing month is estimated, not taken as it stands', () => {
  const thisYear = [...repeat(8, 100), null, { quantity: 20, quality: 'partial' }];

  assert.deepEqual(forecast('2025-01', [...repeat(12, 100), ...thisYear]), {
    year: 2026,
    total: 1200,
    soFar: 800,
    knownMonths: 8,
  });
});

test('in January, a December not yet published is taken from the year before', () => {
  assert.equal(forecast('2024-12', [200, ...GAS.slice(0, 11)], '2026-01-03').total, GAS_YEAR);
});

test('there is no forecast until every month to come has been seen once', () => {
  assert.equal(forecast('2025-12', repeat(11, 100)), null);
  assert.equal(forecast('2025-11', repeat(12, 100)).total, 1200);
});

test('there is no forecast for a contract that ends before the year does', () => {
  const ending = { ...ACTIVE, endDate: '2026-11-30' };

  assert.equal(forecast('2025-01', repeat(22, 100), TODAY, ending), null);
});

test('a forecast is never below what has been used already', () => {
  forAll(anyTimeline, (timeline) => {
    const result = forecastOf(ACTIVE, timeline, TODAY);
    if (result) assert.ok(result.total >= totalOf(slotsOf(timeline, monthsOfYear(2026))));
  });
});
