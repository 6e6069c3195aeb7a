import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startApi } from '../testing/api.js';
import { runAction, startOffice } from '../testing/office.js';
import { ACTIONS } from './actions.js';

const ROUTES = ['POST /imports', ...ACTIONS.map(({ route }) => route).filter(Boolean)];

test("no route answers without a token, or to a customer's or a revoked one", async (t) => {
  const { ctx, as, nobody, household } = await startApi(t);
  const revoked = await runAction(ctx, 'tokens create', { name: 'old' });
  assert.equal((await as(revoked).get('/office/audit')).status, 200);
  await runAction(ctx, 'tokens revoke', { name: 'old' });

  for (const caller of [nobody, await household(), as(revoked)]) {
    for (const route of ROUTES) {
      const [method, path] = route.replace(/:\w+/g, randomUUID()).split(' ');
      const { status, body } = await caller[method.toLowerCase()](`/office${path}`);
      assert.deepEqual([status, body.code], [401, 'office_token_needed'], route);
    }
  }
});

test("a token is stored only as a hash, opens nothing of a customer's, and keeps its name", async (t) => {
  const { ctx, as, token } = await startOffice(t);
  const stored = await ctx.db.selectFrom('officeTokens').selectAll().execute();
  assert.ok(!JSON.stringify(stored).includes(token));
  assert.equal((await as(token).get('/meters')).status, 401);

  await runAction(ctx, 'tokens revoke', { name: 'billing' });
  await assert.rejects(runAction(ctx, 'tokens create', { name: 'billing' }), {
    code: 'name_taken',
  });
});

test('changes and reads are recorded with who, what and when, and refusals are not', async (t) => {
  const { office, household, advance } = await startOffice(t);
  await household({ customerNumber: '00123456' });
  const calls = [
    () => office.put('/customers/00123456/solar/milestones/permit', { state: 'done' }),
    () => office.put('/customers/00123456/solar/notes', { notes: 'Personal words' }),
    () => office.put('/customers/404/solar/notes', { notes: 'For nobody' }),
    () => office.get('/readings.csv?state=accepted'),
  ];
  for (const call of calls) {
    advance(1000);
    await call();
  }

  const { items } = (await office.get('/audit')).body;
  assert.deepEqual(
    items.map(({ at, actor, action, subject }) => [at.slice(11, 19), actor, action, subject]),
    [
      ['10:00:00', 'command:test', 'tokens create', 'name=billing'],
      [
        '10:00:01',
        'token:billing',
        'solar milestone',
        'customer=00123456 milestone=permit state=done',
      ],
      ['10:00:02', 'token:billing', 'solar notes', 'customer=00123456'],
      ['10:00:04', 'token:billing', 'readings export', 'state=accepted'],
    ],
  );
});
