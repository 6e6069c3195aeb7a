import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { text } from 'node:stream/consumers';
import { filesAt } from './fingerprint.js';
import { ROOT } from './run.js';

// Each share can hold a pool of PostgreSQL connections and a few servers.
const MOST_SHARES = 4;

async function runShare(files) {
  const args = ['--test-reporter=spec', 'scripts/nodeTestShare.js', ...files];
  const child = spawn(process.execPath, args, { cwd: ROOT, stdio: ['ignore', 'pipe', 'inherit'] });
  const [report, [status]] = await Promise.all([text(child.stdout), once(child, 'exit')]);
  console.log(report);
  return status === 0;
}

/**
 * Runs a folder's tests in one process for each core, and ends this script if any fails.
 * `node --test` starts one for each file, and loading the server that often outlasts the tests.
 */
export async function runNodeTests(folder) {
  const files = filesAt(folder).filter((file) => file.endsWith('.test.js'));
  const length = Math.min(availableParallelism(), MOST_SHARES);
  const shareOf = (_, share) => files.filter((_, index) => index % length === share);
  const passes = await Promise.all(Array.from({ length }, shareOf).map(runShare));
  if (passes.includes(false)) process.exit(1);
}
