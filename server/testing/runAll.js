// Runs the server's tests in one process for each core. `node --test` starts one for each file,
// and loading the server again and again takes longer than the tests do.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

const SERVER = fileURLToPath(new URL('..', import.meta.url));

// Each share can hold a pool of PostgreSQL connections and a few servers.
const MOST_SHARES = 4;

const files = readdirSync(SERVER, { recursive: true })
  .filter((file) => file.endsWith('.test.js'))
  .sort()
  .map((file) => join(SERVER, file));

async function runShare(share) {
  const args = ['--test-reporter=spec', join(SERVER, 'testing/runShare.js'), ...share];
  const child = spawn(process.execPath, args, { stdio: ['ignore', 'pipe', 'inherit'] });
  const [report, [code]] = await Promise.all([text(child.stdout), once(child, 'exit')]);
  console.log(report);
  if (code !== 0) process.exitCode = 1;
}

const length = Math.min(availableParallelism(), MOST_SHARES);
const shareOf = (_, share) => files.filter((_, index) => index % length === share);
await Promise.all(Array.from({ length }, shareOf).map(runShare));
