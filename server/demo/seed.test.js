import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lastDayOf } from '#rules/calendar.js';
import { startSession } from '../accounts/sessions.js';
import { findUserByEmail } from '../accounts/users.js';
import { startApi } from '../testing/api.js';
import { ANA, MARIJA, MARKO, NEWCOMERS } from './people.js';
import { seedDemo } from './seed.js';

async function start(t, now) {
  const api = await startApi(t, { now });
  await seedDemo(api.ctx);
  const signIn = async ({ email }) =>
    api.as((await startSession(api.ctx, await findUserByEmail(api.ctx, email))).token);
  return { ...api, signIn, ana: await signIn(ANA) };
}

for (const day of ['2027-01-01', '2027-03-24', '2028-02-29']) {
  test(`on ${day}, bills are in every status and readings agree with consumption`, async (t) => {
    const { ana } = await start(t, `${day}T10:00:00Z`);
    const { meters } = (await ana.get('/meters')).body;
    const statuses = meters.flatMap(({ lastBill, openBills }) => [lastBill, ...openBills]);
    assert.deepEqual(
      new Set(statuses.map(({ status }) => status)),
      new Set(['paid', 'unpaid', 'partial', 'overdue']),
    );

    const { id } = meters.find(({ registers }) => registers === 'dual');
    const { entries } = (await ana.get(`/meters/${id}/consumption`)).body;
    const { readings } = (await ana.get(`/meters/${id}/readings`)).body;
    const dialAfter = ({ month }) =>
      readings.find((each) => each.day === lastDayOf(month)).valueHigh;
    for (let back = -10; back < -1; back += 1) {
      const used = dialAfter(entries.at(back)) - dialAfter(entries.at(back - 1));
      assert.ok(Math.abs(used - entries.at(back).high) <= 1);
    }
    const accepted = readings.filter(({ state }) => state === 'accepted').map((r) => r.valueHigh);
    assert.deepEqual(
      accepted,
      accepted.toSorted((a, b) => b - a),
    );
    assert.deepEqual([entries.length, readings.length - accepted.length], [40, 1]);
  });
}

test('every screen has something to show, and seeding again adds nothing', async (t) => {
  const { ctx, ana, signIn } = await start(t);
  await seedDemo(ctx);

  const kinds = (await ana.get('/messages')).body.messages.map(({ kind }) => kind);
  assert.deepEqual(new Set(kinds), new Set(['invoice', 'reminder', 'notice', 'offer']));
  const [{ documents }] = (await ana.get('/solar')).body.projects;
  assert.match(String((await ana.get(`/solar/documents/${documents[0].id}`)).bytes), /^%PDF/);
  const gas = (await ana.get('/meters')).body.meters.find(({ kind }) => kind === 'gas');
  assert.equal((await ana.get(`/contracts/${gas.id}/guests`)).body.guests[0].state, 'invited');
  assert.equal((await (await signIn(MARIJA)).get('/requests')).body.requests.length, 2);
  assert.equal((await (await signIn(MARKO)).get('/meters')).body.meters[0].role, 'guest');
});

test('each newcomer links in the way that is said of them', async (t) => {
  const { household } = await start(t);
  const outcomes = [];
  for (const { email, oib, meterCode: code, customerNumber } of NEWCOMERS) {
    const user = await household({ email, oib, meters: [] });
    const { status } = await user.post('/meters/link', { code, customerNumber });
    outcomes.push([status, (await user.get('/meters/offered')).body.offered.length]);
  }
  assert.deepEqual(outcomes, [
    [201, 1],
    [202, 0],
    [201, 0],
  ]);
});
