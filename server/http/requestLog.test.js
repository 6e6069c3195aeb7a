import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startApi } from '../testing/api.js';

test('each answer is logged by its route, with nothing about the person', async (t) => {
  const api = await startApi(t);
  const ana = await api.household();
  const [{ id }] = ana.meters;

  await ana.get(`/meters/${id}/bills?email=${ana.email}`);
  await ana.post('/auth/login', { email: ana.email, password: ana.password });
  await ana.get(`/${ana.oib}`);
  await ana.get('/health');
  api.ctx.log.error({ err: new Error(`no such user: ${ana.email}`) }, 'request failed');

  const answers = api.logged.map(JSON.parse).filter(({ msg }) => msg === 'answered');
  assert.deepEqual(
    answers.map(({ req, res }) => [req.method, req.route, res.status]),
    [
      ['GET', '/api/meters/:id/bills', 200],
      ['POST', '/api/auth/login', 200],
      ['GET', undefined, 404],
    ],
  );
  for (const personal of [id, ana.email, ana.password, ana.oib, ana.token, '127.0.0.1']) {
    assert.ok(!api.logged.join('').includes(personal));
  }
});
