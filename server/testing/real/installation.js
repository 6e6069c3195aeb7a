import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { openSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { readConfig } from '../../config.js';
import { withContext } from '../../context.js';
import { DEMO_SUPPLIER } from '../../demo/supplier.js';
import { atEnd, temporaryFolder } from './cleanUp.js';
import { startMailSink } from './mailSink.js';

export const CLI = fileURLToPath(new URL('../../cli.js', import.meta.url));

/** Starts `utility-account …args` as a process of its own, logging to a file. */
function launch(args, env) {
  const logFile = join(env.DATA_DIR, `${randomUUID()}.log`);
  const child = spawn(process.execPath, [CLI, ...args], {
    env: { PATH: process.env.PATH, ...env },
    stdio: ['ignore', 'pipe', openSync(logFile, 'w')],
  });
  const exited = once(child, 'exit').then(([code, signal]) => code ?? signal);
  const stop = (signal = 'SIGTERM') => {
    child.kill(signal);
    return exited;
  };
  atEnd(() => stop('SIGKILL'));
  const log = () => readFileSync(logFile, 'utf8');
  return { pid: child.pid, lines: createInterface(child.stdout), exited, stop, log };
}

/**
 * An empty installation with a mail sink: on PostgreSQL if `databaseUrl` is given, else on SQLite.
 * Whatever it starts is ended with the suite.
 */
export async function newInstallation({ databaseUrl, settings } = {}) {
  const mail = await startMailSink();
  const env = {
    ...DEMO_SUPPLIER,
    PORT: '0',
    DATA_DIR: temporaryFolder(),
    DATABASE_URL: databaseUrl,
    SMTP_URL: mail.url,
    // All of the load comes from one address.
    RATE_LIMIT: '1000000000',
    ...settings,
  };
  return {
    env,
    mail,

    /** Runs `work(ctx)` in this process, to seed or inspect the database. */
    withContext: (work) => withContext(readConfig(env), work),

    /** Starts a command. Answers `{ pid, lines, exited, stop(signal), log() }`. */
    launch: (...args) => launch(args, env),

    /** Runs a command to its end and answers what it printed, or throws what it logged. */
    async run(...args) {
      const command = launch(args, env);
      const printed = [];
      for await (const line of command.lines) printed.push(line);
      if ((await command.exited) !== 0) throw new Error(`${args[0]} failed:\n${command.log()}`);
      return printed.join('\n');
    },

    /** Starts `serve`. Answers the same as `launch`, with the `url` that it listens on. */
    async serve(overrides) {
      const server = launch(['serve'], { ...env, ...overrides });
      for await (const line of server.lines) return { ...server, url: /http\S+/.exec(line)[0] };
      await server.exited;
      throw new Error(`serve did not start:\n${server.log()}`);
    },
  };
}
