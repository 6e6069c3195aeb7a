import { readdir } from 'node:fs/promises';
import { lock, write } from './write.js';

const FOLDER = new URL('migrations/', import.meta.url);
const PATIENCE_MS = 10 * 60_000;

async function pendingMigrations(db) {
  const known = (await readdir(FOLDER)).map((file) => file.replace(/\.js$/, '')).sort();
  const rows = await db.selectFrom('migrations').select('name').execute();
  const applied = rows.map(({ name }) => name);
  if (applied.some((name) => !known.includes(name))) {
    throw new Error('This database was written by a newer release. Upgrade utility-account.');
  }
  return known.filter((name) => !applied.includes(name));
}

/**
 * Applies what is missing in one transaction, on both engines, however many processes start
 * together. Kysely's own migrator neither locks nor uses a transaction on SQLite.
 */
export async function migrate(ctx) {
  // An up-to-date database needs no write lock, which a running import may be holding.
  const pending = await pendingMigrations(ctx.db).catch(() => null);
  if (pending?.length === 0) return;

  const applyPending = async (ctx) => {
    const { db } = ctx;
    await lock(ctx, 'migrate');
    await db.schema
      .createTable('migrations')
      .ifNotExists()
      .addColumn('name', 'text', (column) => column.primaryKey())
      .execute();
    for (const name of await pendingMigrations(db)) {
      await (await import(new URL(`${name}.js`, FOLDER))).up(db);
      await db.insertInto('migrations').values({ name }).execute();
    }
  };
  await write(ctx, applyPending, { patienceMs: PATIENCE_MS });
}
