import { CompiledQuery, sql } from 'kysely';

const ROWS_PER_INSERT = 100;

async function load(db, table, columns, batches) {
  const start = sql`insert into ${sql.table(table)} values `.compile(db).sql;
  const tuple = `(${columns.map(() => '?')})`;
  const insertOf = (count) => start + Array(count).fill(tuple);
  const fullInsert = insertOf(ROWS_PER_INSERT);
  const insert = (text, values) => db.executeQuery(CompiledQuery.raw(text, values));

  let values = [];
  for await (const rows of batches) {
    for (const row of rows) {
      for (const column of columns) values.push(row[column]);
      if (values.length < ROWS_PER_INSERT * columns.length) continue;
      await insert(fullInsert, values);
      values = [];
    }
  }
  if (values.length > 0) await insert(insertOf(values.length / columns.length), values);
}

async function dropTemporaryTables(db) {
  const { rows } = await sql`select name from sqlite_temp_schema
    where type = 'table' and name not like 'sqlite%'`.execute(db);
  for (const { name } of rows) await db.schema.dropTable(`temp.${name}`).execute();
}

/** Temporary tables live in a file of their own, so writing them takes no lock on the database. */
export const withConnection = (ctx, work) =>
  ctx.db.connection().execute(async (db) => {
    try {
      return await work({ ...ctx, db, load: (...what) => load(db, ...what) });
    } finally {
      await dropTemporaryTables(db);
    }
  });
