import { sql } from 'kysely';
import { withContext } from '../context.js';
import { isBusy, write } from '../db/write.js';
import { requireSqliteFile } from './sqliteBackup.js';

const BATCH_ROWS = 500;
const BATCH_BYTES = 16 * 2 ** 20;

/** Keeps every other process out, since whatever it wrote from now on would be left behind. */
async function takeOver(source) {
  await sql`pragma locking_mode = exclusive`.execute(source.db);
  await write(source, async () => {}, { patienceMs: 0 }).catch((error) => {
    throw isBusy(error)
      ? new Error('The SQLite database is in use. Stop the server first.')
      : error;
  });
}

async function refuseIfUsed(db, tables) {
  for (const { name } of tables) {
    if (await db.selectFrom(name).selectAll().limit(1).executeTakeFirst()) {
      throw new Error(`The database at DATABASE_URL has data in ${name}. Move to an empty one.`);
    }
  }
}

/** Lets tables be filled in any order. Putting the keys back checks every row. */
async function withoutForeignKeys(db, fill) {
  const { rows: keys } = await sql`
    select relname as owner, conname as name, pg_get_constraintdef(c.oid) as definition
    from pg_constraint c join pg_class t on t.oid = conrelid
    where contype = 'f' and pg_table_is_visible(t.oid)`.execute(db);
  for (const { owner, name } of keys) {
    await db.schema.alterTable(owner).dropConstraint(name).execute();
  }
  await fill();
  for (const { owner, name, definition } of keys) {
    const key = sql`constraint ${sql.id(name)} ${sql.raw(definition)}`;
    await sql`alter table ${sql.id(owner)} add ${key}`.execute(db);
  }
}

async function* inBatches(rows) {
  let [batch, bytes] = [[], 0];
  for await (const row of rows) {
    batch.push(row);
    for (const value of Object.values(row)) bytes += value?.length ?? 0;
    if (batch.length < BATCH_ROWS && bytes < BATCH_BYTES) continue;
    yield batch;
    [batch, bytes] = [[], 0];
  }
  if (batch.length > 0) yield batch;
}

async function copyTable(from, to, table) {
  let count = 0;
  for await (const batch of inBatches(from.selectFrom(table).selectAll().stream())) {
    await to.insertInto(table).values(batch).execute();
    count += batch.length;
  }
  return count;
}

/** Copies every table in one transaction, calling `onTable(name, rows)` after each. */
export async function moveToPostgres(config, onTable) {
  if (!config.databaseUrl) throw new Error('Set DATABASE_URL to the database to move to.');
  requireSqliteFile(config);

  // Opening migrates, so both sides have the same tables.
  await withContext({ ...config, databaseUrl: undefined }, async (source) => {
    await takeOver(source);
    const from = source.db.withoutPlugins();
    const tables = (await from.introspection.getTables()).filter((t) => t.name !== 'migrations');

    async function fill({ db }) {
      const to = db.withoutPlugins();
      await refuseIfUsed(to, tables);
      await withoutForeignKeys(to, async () => {
        for (const { name } of tables) onTable(name, await copyTable(from, to, name));
      });
      await sql`analyze`.execute(to);
    }
    await withContext(config, (target) => write(target, fill));
  });
}
