import { pipeline } from 'node:stream/promises';
import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import copyStreams from 'pg-copy-streams';
import { types } from './postgres.js';
import { DatabaseAway } from './unavailable.js';

const SETTINGS = `set work_mem = '64MB'; set temp_buffers = '64MB'; set jit = off`;

const SPECIAL = /[\\\t\n\r]/;
const ESCAPES = { '\\': '\\\\', '\t': '\\t', '\n': '\\n', '\r': '\\r' };

function copyValue(value) {
  if (value === null) return '\\N';
  if (typeof value !== 'string' || !SPECIAL.test(value)) return value;
  return value.replace(new RegExp(SPECIAL, 'g'), (character) => ESCAPES[character]);
}

/** Rows in COPY's text format. */
async function* copyText(columns, batches) {
  const [first, ...others] = columns;
  for await (const rows of batches) {
    let text = '';
    for (const row of rows) {
      text += copyValue(row[first]);
      for (const column of others) text += `\t${copyValue(row[column])}`;
      text += '\n';
    }
    if (text) yield text;
  }
}

/** The connection is not one of the pool's, so that requests never wait for it. */
export async function withConnection(ctx, work) {
  const client = new pg.Client({
    types,
    connectionString: ctx.config.databaseUrl,
    fallback_application_name: 'utility-account import',
    connectionTimeoutMillis: 5000,
    keepAlive: true,
  });
  let loss;
  client.on('error', (error) => (loss ??= error));
  const pool = { connect: async () => Object.assign(client, { release() {} }) };
  const db = new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin()],
  });

  function load(table, columns, batches) {
    const copy = sql`copy ${sql.table(table)} from stdin`.compile(db);
    return pipeline(copyText(columns, batches), client.query(copyStreams.from(copy.sql)));
  }

  await client.connect().catch((error) => {
    throw new DatabaseAway(error);
  });
  try {
    await client.query(SETTINGS);
    return await work({ ...ctx, db, load });
  } catch (error) {
    throw loss ? new DatabaseAway(loss) : error;
  } finally {
    await client.end();
  }
}
