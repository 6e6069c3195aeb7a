import assert from 'node:assert/strict';
import { existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { seedDemo } from '../demo/seed.js';
import { testInstallation, WITHOUT_POSTGRES } from '../testing/installation.js';
import { temporaryFolder } from '../testing/real/cleanUp.js';
import { newInstallation } from '../testing/real/installation.js';

async function everyRow({ db }) {
  const tables = {};
  for (const { name } of await db.introspection.getTables()) {
    const rows = await db.selectFrom(name).selectAll().execute();
    tables[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return tables;
}

test('a backup made while the database is open restores every row, and only whole', async (t) => {
  const [original, restored] = [await testInstallation(t), await testInstallation(t)];
  const [file, cutShort] = ['backup', 'cut-short'].map((name) => join(temporaryFolder(), name));
  const rows = await original.withContext(async (ctx) => {
    await seedDemo(ctx);
    await original.run('backup', file);
    return everyRow(ctx);
  });
  const bytes = readFileSync(file);
  writeFileSync(cutShort, bytes.subarray(0, bytes.length / 2));

  await assert.rejects(restored.run('restore', cutShort), /malformed|end of file/);
  await restored.run('restore', file);

  assert.ok(rows.files.length > 0);
  assert.deepEqual(await restored.withContext(everyRow), rows);
  assert.equal(statSync(file).mode & 0o077, 0);
  await Promise.all([
    assert.rejects(restored.run('restore', file), /Restore into a new/),
    assert.rejects(original.run('backup', file), /never overwritten/),
  ]);
});

test('a mistyped data folder is not backed up as an empty one', async (t) => {
  const { run, env } = await testInstallation(t);
  const file = join(env.DATA_DIR, 'backup');
  env.DATABASE_URL = '';

  await assert.rejects(run('backup', file), /Check DATA_DIR/);
  assert.equal(existsSync(file), false);
});

test('a stopped installation moves to PostgreSQL, once', { skip: WITHOUT_POSTGRES }, async (t) => {
  const postgres = await testInstallation(t);
  const sqlite = await newInstallation({ settings: { DATA_DIR: postgres.env.DATA_DIR } });
  const rows = await sqlite.withContext(async (ctx) => {
    await seedDemo(ctx);
    await assert.rejects(postgres.run('move-to-postgres'), /Stop the server first/);
    return everyRow(ctx);
  });

  await postgres.run('move-to-postgres');

  assert.deepEqual(await postgres.withContext(everyRow), rows);
  await assert.rejects(postgres.run('move-to-postgres'), /Move to an empty one/);
  const eraseUsers = ({ db }) => db.deleteFrom('users').execute();
  await postgres.withContext(eraseUsers);
  assert.deepEqual((await postgres.withContext(everyRow)).links, []);
});
