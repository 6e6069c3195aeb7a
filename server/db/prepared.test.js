import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startApi } from '../testing/api.js';
import { isAmong, prepared } from './prepared.js';

test('a prepared query is built once, and takes lists of any length', async (t) => {
  const api = await startApi(t);
  const { meters } = await api.household({ meters: [{}, {}, {}] });
  const all = meters.map(({ id }) => id).sort();
  const build = t.mock.fn((ctx) =>
    ctx.db
      .selectFrom('contracts')
      .select('id')
      .where(isAmong(ctx, 'id', 'ids'))
      .orderBy('id'),
  );
  const find = prepared(build);

  for (const ids of [[], all.slice(1), all]) {
    assert.deepEqual(
      (await find(api.ctx, { ids })).map(({ id }) => id),
      ids,
    );
  }
  assert.equal(build.mock.callCount(), 1);
});

test('the busiest reads make few trips to the database, however many meters there are', async (t) => {
  const api = await startApi(t);
  const ana = await api.household({ meters: [{}, {}, {}] });
  const meter = `/meters/${ana.meters[0].id}`;
  const { mock } = t.mock.method(api.ctx.db.getExecutor(), 'executeQuery');

  const trips = [];
  for (const path of ['/me', '/meters', `${meter}/consumption`, `${meter}/bills`, '/snapshot']) {
    mock.resetCalls();
    await ana.get(path);
    trips.push(mock.callCount());
  }

  assert.deepEqual(trips, [1, 3, 2, 2, 6]);
});
