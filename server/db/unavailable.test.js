import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { startApi } from '../testing/api.js';
import { WITHOUT_POSTGRES } from '../testing/installation.js';
import { query } from '../testing/real/postgres.js';
import { isUnavailable } from './unavailable.js';
import { write } from './write.js';

const onPostgres = { skip: WITHOUT_POSTGRES };

test('without PostgreSQL the API answers 503, and recovers with it', onPostgres, async (t) => {
  const api = await startApi(t);
  const ana = await api.household();
  const name = new URL(api.ctx.config.databaseUrl).pathname.slice(1);
  const administer = (statement) => query(process.env.TEST_DATABASE_URL, statement);
  const statuses = () =>
    Promise.all(['/meters', '/health', '/health/live'].map(async (p) => (await ana.get(p)).status));
  assert.deepEqual(await statuses(), [200, 200, 200]);

  await administer(`alter database ${name} allow_connections false`);
  await administer(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`,
  );
  assert.deepEqual(await statuses(), [503, 503, 200]);
  const { body, headers } = await ana.get('/snapshot');
  assert.deepEqual([body.code, headers['retry-after']], ['unavailable', '5']);

  await administer(`alter database ${name} allow_connections true`);
  assert.deepEqual(await statuses(), [200, 200, 200]);
});

test('a connection lost in a transaction is passing; a bad query is not', onPostgres, async (t) => {
  const { ctx } = await startApi(t);
  const run = (statement) => write(ctx, ({ db }) => statement.execute(db));

  await assert.rejects(run(sql`select pg_terminate_backend(pg_backend_pid())`), isUnavailable);
  await assert.rejects(run(sql`select 1 / 0`), (error) => !isUnavailable(error));
});

test('a column added under a running server costs one 503', onPostgres, async (t) => {
  const api = await startApi(t);
  const ana = await api.household();
  const status = async () => (await ana.get('/me')).status;
  await status();

  await sql`alter table users add column nickname text`.execute(api.ctx.db);

  assert.deepEqual([await status(), await status()], [503, 200]);
});
