// Runs a command with TEST_DATABASE_URL pointing at a throw-away PostgreSQL cluster:
//   node scripts/withPostgres.js node --test server
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cleanUp, cleanUpOnSignal } from '../server/testing/real/cleanUp.js';
import { startPostgres } from '../server/testing/real/postgres.js';

const [command, ...args] = process.argv.slice(2);
if (!command) {
  console.error('Usage: node scripts/withPostgres.js COMMAND [ARGUMENT…]');
  process.exit(2);
}

cleanUpOnSignal();
try {
  const { url } = await startPostgres({ settings: { fsync: 'off', max_connections: 300 } });
  const env = { ...process.env, TEST_DATABASE_URL: url };
  const [code] = await once(spawn(command, args, { env, stdio: 'inherit' }), 'exit');
  process.exitCode = code ?? 1;
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
} finally {
  await cleanUp();
}
