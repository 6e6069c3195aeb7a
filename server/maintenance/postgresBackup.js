import { execFile } from 'node:child_process';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import { openDatabase } from '../db/open.js';
import { createLog } from '../log.js';

const PORTABLE = ['--no-owner', '--no-privileges'];

async function run(program, { databaseUrl }, args) {
  // Arguments are visible to everyone on the machine, so the password goes in the environment.
  const url = new URL(databaseUrl);
  const env = { ...process.env };
  if (url.password) env.PGPASSWORD = decodeURIComponent(url.password);
  url.password = '';
  try {
    await promisify(execFile)(program, ['--no-password', `--dbname=${url}`, ...args], { env });
  } catch (cause) {
    const missing = `${program} was not found. Install PostgreSQL's client programs.`;
    throw new Error(cause.code === 'ENOENT' ? missing : cause.stderr.trim(), { cause });
  }
}

export const backUp = (config, file) =>
  run('pg_dump', config, ['--format=custom', ...PORTABLE, `--file=${file}`]);

export async function restore(config, file) {
  const { db } = await openDatabase(config, createLog(config.logLevel));
  try {
    if ((await db.introspection.getTables()).length > 0) {
      throw new Error('The database at DATABASE_URL has tables. Restore into a new, empty one.');
    }
    await run('pg_restore', config, ['--single-transaction', ...PORTABLE, resolve(file)]);
    // A dump has no statistics, and the planner would guess until autovacuum came round.
    await sql`analyze`.execute(db);
  } finally {
    await db.destroy();
  }
}
