import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '#rules/calendar.js';
import { startApi } from '../testing/api.js';
import { runDueJobs } from './scheduler.js';

/** A job for 09:00 in Zagreb, first seen at 07:00. `poll(n)` is n processes looking at once. */
async function morningJob(t, work) {
  const api = await startApi(t, { now: '2026-11-10T06:00:00Z' });
  const run = t.mock.fn(work);
  const jobs = [{ name: 'morning', cron: '0 9 * * *', run }];
  async function poll(processes = 1) {
    await Promise.all(Array.from({ length: processes }, () => runDueJobs(api.ctx, jobs)));
    return run.mock.callCount();
  }
  await poll(3);
  return { ...api, run, poll };
}

test('of several processes, one runs a job, at its hour in Zagreb', async (t) => {
  const { setTime, poll } = await morningJob(t);

  setTime('2026-11-10T07:59:00Z');
  assert.equal(await poll(3), 0);
  setTime('2026-11-10T08:00:00Z');
  assert.equal(await poll(3), 1);
  setTime('2026-11-11T07:59:00Z');
  assert.equal(await poll(3), 1);
});

test('runs that were missed are made up, once', async (t) => {
  const { setTime, poll } = await morningJob(t);

  setTime('2026-11-14T12:00:00Z');

  assert.deepEqual([await poll(), await poll()], [1, 1]);
});

test('a job that failed is tried again in five minutes', async (t) => {
  const { setTime, advance, poll } = await morningJob(t, () => Promise.reject(new Error('no')));
  setTime('2026-11-10T08:00:00Z');
  assert.deepEqual([await poll(), await poll()], [1, 1]);

  advance(5 * MINUTE_MS);

  assert.equal(await poll(), 2);
});

test('a job whose process died is taken up an hour later', async (t) => {
  const { setTime, advance, run, poll } = await morningJob(t);
  setTime('2026-11-10T08:00:00Z');
  await new Promise((started) => {
    run.mock.mockImplementationOnce(() => new Promise(() => started()));
    poll();
  });
  assert.equal(await poll(), 1);

  advance(HOUR_MS);

  assert.equal(await poll(), 2);
});
