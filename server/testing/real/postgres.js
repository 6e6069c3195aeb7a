import { execFile, execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdirSync, realpathSync } from 'node:fs';
import { delimiter, dirname, join, resolve } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { atEnd, temporaryFolder } from './cleanUp.js';
import { freePort } from './freePort.js';

const output = (program, ...args) => execFileSync(program, args, { encoding: 'utf8' }).trim();

/** The path of one of PostgreSQL's programs. Debian keeps the server's off the PATH. */
export function postgresProgram(name) {
  const find = (folders, program) => folders.map((f) => join(f, program)).find(existsSync);
  const path = process.env.PATH.split(delimiter);
  const pgConfig = find(path, 'pg_config');
  const initdb = find([...path, ...(pgConfig ? [output(pgConfig, '--bindir')] : [])], 'initdb');
  if (!initdb) throw new Error('PostgreSQL was not found. Put initdb or pg_config on the PATH.');
  return find([dirname(realpathSync(initdb)), ...path], name) ?? name;
}

/** PostgreSQL refuses to run as root. */
function owner() {
  if (process.getuid?.() !== 0) return {};
  const [uid, gid] = ['-u', '-g'].map((flag) => Number(output('id', flag, 'nobody')));
  return { uid, gid };
}

/** Runs one statement on a connection of its own, and answers the rows. */
export async function query(url, statement, values) {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(statement, values).finally(() => client.end())).rows;
}

/**
 * Starts a cluster on loopback until the suite ends. It is thrown away unless `folder` is given,
 * in which case a cluster that is already there is used again.
 */
export async function startPostgres({ folder, settings = {} } = {}) {
  const cwd = folder ? resolve(folder) : temporaryFolder();
  const account = owner();
  mkdirSync(cwd, { recursive: true });
  if (account.uid) chownSync(cwd, account.uid, account.gid);
  const run = (name, ...args) =>
    promisify(execFile)(postgresProgram(name), ['-D', 'cluster', ...args], { cwd, ...account });
  if (!existsSync(join(cwd, 'cluster'))) {
    await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  }

  const port = await freePort();
  const all = { port, listen_addresses: '127.0.0.1', unix_socket_directories: '', ...settings };
  const flags = Object.entries(all).map(([name, value]) => `-c ${name}=${value}`);
  const urlOf = (database) => `postgres://postgres@127.0.0.1:${port}/${database}`;
  let isRunning = false;
  const cluster = {
    url: urlOf('postgres'),
    async start() {
      await run('pg_ctl', 'start', '-t', '600', '-l', 'postgres.log', '-o', flags.join(' '));
      isRunning = true;
    },
    /** `immediate` is a crash: the next start recovers from the write-ahead log. */
    async stop(mode = 'fast') {
      if (isRunning) await run('pg_ctl', 'stop', '-t', '600', '-m', mode);
      isRunning = false;
    },
    has: async (name) =>
      (await query(cluster.url, 'select from pg_database where datname = $1', [name])).length > 0,
    /** Answers the URL of the database, which is made if it is missing. */
    async database(name) {
      if (!(await cluster.has(name))) await query(cluster.url, `create database "${name}"`);
      return urlOf(name);
    },
  };
  await cluster.start();
  atEnd(() => cluster.stop());
  return cluster;
}
