import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sendNextMail } from '../mail/outbox.js';
import { askForCode, NEWCOMER, repeat, rowsOf, secretIn, signUp } from '../testing/accounts.js';
import { startApi } from '../testing/api.js';
import { isPassword } from './passwords.js';

/** Notes each statement that the API sends to its database. */
function recordStatements({ ctx }) {
  const statements = [];
  ctx.db = ctx.db.withPlugin({
    transformQuery({ node, queryId }) {
      statements.push(compiler.compileQuery(node, queryId).sql);
      return node;
    },
    transformResult: async ({ result }) => result,
  });
  const compiler = ctx.db.getExecutor();
  return statements;
}

test('a known and an unknown address get the same answers, from the same work', async (t) => {
  const api = await startApi(t);
  const { user } = await signUp(api);
  const statements = recordStatements(api);

  async function observe(email) {
    const seen = [];
    async function call(path, payload) {
      statements.length = 0;
      const { status, body } = await api.nobody.post(path, payload);
      seen.push({ path, status, body: { ...body, attemptId: null }, work: [...statements] });
      await api.sendMails();
      return body;
    }
    const typed = { ...NEWCOMER, email, password: 'not the right password', code: '000000' };
    await call('/auth/login', typed);
    for (const [start, finish] of [
      ['/auth/register', '/auth/verify'],
      ['/auth/forgot', '/auth/reset'],
    ]) {
      const { attemptId } = await call(start, typed);
      await repeat(2, () => call(finish, { ...typed, attemptId }));
      await call('/auth/resend', { attemptId });
    }
    return seen;
  }

  const known = await observe(user.email);
  assert.ok(known.every(({ work }) => work.length > 0));
  assert.deepEqual(await observe('nobody@example.com'), known);
});

test('a missing hash is checked against a decoy that nothing opens', async () => {
  assert.equal(await isPassword(undefined, ''), false);
});

test('secrets are stored only as hashes, and neither they nor an OIB reach the log', async (t) => {
  const api = await startApi(t);
  const { token, endSecret } = await signUp(api);
  const { mail, enter } = await askForCode(api, '/auth/forgot', NEWCOMER);
  const pending = await askForCode(api, '/auth/register', { ...NEWCOMER, email: 'b@example.com' });
  await api.nobody.post('/auth/forgot', NEWCOMER);
  const secrets = [NEWCOMER.password, token, endSecret, secretIn(mail)];
  const codes = new RegExp(`(?<![\\w-])(${enter.code}|${pending.enter.code})(?![\\w-])`);

  const tables = ['users', 'sessions', 'attempts', 'resetLinks', 'outbox', 'tallies'];
  const stored = JSON.stringify(await Promise.all(tables.map((table) => rowsOf(api, table))));
  assert.doesNotMatch(stored, codes);
  for (const secret of secrets) assert.ok(!stored.includes(secret));

  // Failures are what gets logged, and theirs quote everything.
  const quoting = new Error([...secrets, enter.code, NEWCOMER.oib].join(' '));
  await sendNextMail(api.ctx, { sendMail: () => Promise.reject(quoting) });
  t.mock.method(api.ctx.clock, 'now', () => assert.fail(quoting));
  assert.equal((await api.as(token).post('/auth/reset', { ...NEWCOMER, ...enter })).status, 500);
  const logged = api.logged.join('');
  assert.match(logged, /mail not sent[^]*request failed/);
  assert.doesNotMatch(logged, codes);
  for (const secret of [...secrets, NEWCOMER.oib]) assert.ok(!logged.includes(secret));
});
