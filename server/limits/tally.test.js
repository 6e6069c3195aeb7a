import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { readConfig } from '../config.js';
import { openContext } from '../context.js';
import { write } from '../db/write.js';
import { repeat } from '../testing/accounts.js';
import { startApi } from '../testing/api.js';
import { createTestDatabase } from '../testing/database.js';
import { countTry } from './tally.js';

test('servers that share only a database share a limit, also when raced', async (t) => {
  const [folder, database] = [await mkdtemp(join(tmpdir(), 'limits-')), await createTestDatabase()];
  const config = readConfig({ DATA_DIR: folder, DATABASE_URL: database.url });
  const servers = await repeat(2, () => openContext(config));
  t.after(async () => {
    await Promise.all(servers.map(({ db }) => db.destroy()));
    await Promise.all([database.drop(), rm(folder, { recursive: true })]);
  });

  const tries = Array.from({ length: 12 }, (_, index) =>
    countTry(servers[index % 2], 'mail', { subject: 'ana@example.com', caller: `net ${index}` }),
  );
  const refused = (await Promise.allSettled(tries)).filter(({ reason }) => reason?.status === 429);
  assert.equal(refused.length, 7);
});

test("a thousand people behind one carrier's address get their mail in an hour", async (t) => {
  const { ctx } = await startApi(t);
  const caller = '192.0.2.1';
  const ask = (ctx, subject) => countTry(ctx, 'mail', { subject, caller });
  const earlier = Array.from({ length: 999 }, (_, index) => ({
    id: crypto.randomUUID(),
    name: 'mail',
    subject: `${index}@example.com`,
    caller,
    expiresAt: ctx.clock.now(1000),
  }));
  await write(ctx, ({ db }) => db.insertInto('tallies').values(earlier).execute());

  await ask(ctx, 'last@example.com');
  await assert.rejects(ask(ctx, 'more@example.com'), { status: 429, retryAfterSeconds: 1 });
});
