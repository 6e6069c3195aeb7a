import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '#rules/calendar.js';
import { repeat, rowsOf, statusesOf } from '../testing/accounts.js';
import { startApi } from '../testing/api.js';
import { purgeExpired } from './purge.js';

async function start(t) {
  const api = await startApi(t);
  const ana = await api.household({ meters: [] });
  const from = (remoteAddress, password = ana.password, email = ana.email) =>
    api.nobody.post('/auth/login', { email, password }, { remoteAddress });
  return { api, ana, from };
}

test('ten wrong passwords slow that network, and neither the owner nor a neighbour', async (t) => {
  const { api, ana, from } = await start(t);
  const neighbour = await api.household({ meters: [] });
  const guesses = Array.from({ length: 12 }, (_, host) => from(`2001:db8::${host + 1}`, 'a guess'));
  assert.deepEqual(statusesOf(await Promise.all(guesses)), [...Array(10).fill(401), 429, 429]);

  const { headers, body } = await from('2001:db8::99');
  assert.equal(headers['retry-after'], '900');
  assert.equal(body.message, 'Too many tries. Try again in 15 min.');
  assert.equal((await from('192.0.2.1')).status, 200);
  assert.equal((await from('2001:db8::1', ana.password, neighbour.email)).status, 200);
  api.advance(15 * MINUTE_MS);
  assert.equal((await from('2001:db8::1')).status, 200);
});

test('guessing from many networks leaves each two tries, and the owner a way in', async (t) => {
  const { from } = await start(t);
  await Promise.all([1, 2, 3].map((host) => repeat(10, () => from(`192.0.2.${host}`, 'a guess'))));
  assert.deepEqual(
    statusesOf(await repeat(3, () => from('192.0.2.4', 'a guess'))),
    [401, 401, 429],
  );
  assert.deepEqual(statusesOf(await repeat(3, () => from('192.0.2.5'))), [200, 200, 200]);
});

test('a session lasts 90 idle days, and a year at most', async (t) => {
  const { api, ana, from } = await start(t);
  const idle = api.as((await from('192.0.2.1')).body.token);
  api.advance(89 * DAY_MS);
  assert.equal((await ana.get('/me')).status, 200);
  api.advance(DAY_MS);
  assert.equal((await idle.get('/me')).status, 401);
  assert.equal((await ana.get('/me/sessions')).body.sessions.length, 1);
  await purgeExpired(api.ctx);
  assert.equal((await rowsOf(api, 'sessions')).length, 1);

  const later = await repeat(5, () => {
    api.advance(55 * DAY_MS);
    return ana.get('/me');
  });
  assert.deepEqual(
    later.map(({ status }) => status),
    [200, 200, 200, 200, 401],
  );
});

test('devices are listed, and only their user can sign one out', async (t) => {
  const { api, ana } = await start(t);
  const stranger = await api.household({ meters: [] });
  const { email, password } = ana;
  const { body } = await api.nobody.post('/auth/login', { email, password, device: 'Pixel 9' });
  const phone = api.as(body.token);

  const { sessions } = (await ana.get('/me/sessions')).body;
  assert.deepEqual(
    sessions.map(({ device, current }) => [device, current]),
    [
      [null, true],
      ['Pixel 9', false],
    ],
  );
  const path = `/me/sessions/${sessions[1].id}`;
  assert.equal((await stranger.delete(path)).status, 404);
  assert.equal((await phone.get('/me')).status, 200);
  assert.equal((await ana.delete(path)).status, 204);
  assert.equal((await phone.get('/me')).status, 401);
});

test('the end secret ends its session, and opens nothing', async (t) => {
  const { api, ana } = await start(t);
  assert.equal((await api.as(ana.endSecret).get('/me')).status, 401);
  assert.equal((await api.nobody.post('/auth/logout', { endSecret: ana.endSecret })).status, 204);
  assert.equal((await ana.get('/me')).status, 401);
});
