import assert from 'node:assert/strict';
import { test } from 'node:test';
import { firstDayOf } from '../calendar.js';
import { changeOf, recordsOf, totalOf } from './figures.js';
import { forecastOf } from './forecast.js';
import { ACTIVE, TODAY } from './testing/histories.js';
import { realHomeEntries, realHomeMissing as skip } from './testing/realHome.js';
import { lastSlots, monthsOfYear, timelineOf } from './timeline.js';
import { yearsOf } from './years.js';

const CONTRACT = { state: 'inactive', startDate: '2007-01-01', endDate: '2010-10-31' };
const realHome = () => timelineOf(CONTRACT, realHomeEntries(), TODAY);
const brief = ({ now, before, percent }) => [now, before, percent.toFixed(1)];

test("the real home's chart, headline and records", { skip }, () => {
  const slots = lastSlots(realHome(), 24);
  const { highest, lowest } = recordsOf(slots);

  assert.deepEqual([slots[0].month, slots[23].month], ['2008-11', '2010-10']);
  assert.equal(totalOf(slots), 19010.5);
  assert.deepEqual(brief(changeOf(slots.slice(12))), [9571.7, 9438.8, '1.4']);
  assert.deepEqual([highest.month, highest.quantity], ['2010-01', 1059.8]);
  assert.deepEqual([lowest.month, lowest.quantity], ['2009-07', 460]);
});

test("the real home's calendar years", { skip }, () => {
  const years = yearsOf(realHome());

  assert.deepEqual(
    years.map(({ total }) => total),
    [9759.1, 9418.5, 9423.7, 7638.7],
  );
  assert.deepEqual(brief(years[3].change), [7638.7, 7490.7, '2.0']);
});

test("the real home's forecast errs by at most a third of 8.4%", { skip }, (t) => {
  const entries = realHomeEntries();
  const errors = yearsOf(realHome())
    .slice(1, 3)
    .flatMap(({ year, total }) =>
      monthsOfYear(year)
        .slice(3)
        .map((thisMonth) => {
          const today = firstDayOf(thisMonth);
          const past = entries.filter(({ month }) => month < thisMonth);
          const forecast = forecastOf(ACTIVE, timelineOf(ACTIVE, past, today), today);
          return Math.abs(forecast.total / total - 1) * 100;
        }),
    );

  const mean = errors.reduce((all, error) => all + error) / errors.length;
  t.diagnostic(`mean error ${mean.toFixed(2)}% over ${errors.length} forecasts`);
  assert.equal(errors.length, 18);
  assert.ok(mean <= 8.4 / 3);
});
