import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { test } from 'node:test';
import { inventOib } from './demo/household.js';
import { testInstallation } from './testing/installation.js';
import { client } from './testing/real/client.js';
import { until } from './testing/real/until.js';

test('processes that start together migrate once, and send each mail once', async (t) => {
  const installation = await testInstallation(t);
  const servers = await Promise.all([1, 2, 3].map(() => installation.serve()));
  const addresses = [1, 2, 3, 4, 5, 6].map((n) => `kupac${n}@example.com`);
  const person = { fullName: 'Ana Horvat', password: 'sunce nad sljemenom', oib: inventOib() };

  await Promise.all(
    addresses.map((email, n) =>
      client(servers[n % 3].url)('POST', '/auth/register', { ...person, email }),
    ),
  );
  await until('the mail', () => installation.mail.mails.length >= addresses.length);

  assert.deepEqual(await Promise.all(servers.map(({ stop }) => stop())), [0, 0, 0]);
  assert.deepEqual(installation.mail.mails.map(({ to }) => to).sort(), addresses);
});

test('a stop lets the request under way finish, and takes no new ones', async (t) => {
  const { url, stop } = await (await testInstallation(t)).serve();
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const underWay = request(`${url}/api/auth/login`, { method: 'POST', headers });
  await once(underWay, 'continue');

  const exited = stop();
  const isRefused = () => client(url)('GET', '/health').then(() => false, Boolean);
  await until('the port to close', isRefused);
  const [response] = await once(underWay.end('{}'), 'response');

  assert.equal(response.resume().statusCode, 422);
  assert.equal(await exited, 0);
});
