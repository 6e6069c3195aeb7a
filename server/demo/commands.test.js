import assert from 'node:assert/strict';
import { exec, spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { createInterface } from 'node:readline';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { client, succeeded } from '../testing/real/client.js';
import { startInbox } from './inbox.js';
import { ANA, MARIJA } from './people.js';
import { startDemo } from './start.js';
import { supplierSteps } from './steps.js';
import { DEMO_PASSWORD } from './supplier.js';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));

// A real installation's settings, which the demo must never use. Using either would fail.
const REAL = { DATABASE_URL: 'postgres:///real?host=/nowhere', SMTP_URL: 'not a server' };

const shell = (command, cwd) => promisify(exec)(command, { cwd, env: { ...process.env, ...REAL } });

function newFolder(t) {
  const folder = mkdtempSync(join(tmpdir(), "Ana's demo "));
  t.after(() => rmSync(folder, { recursive: true, maxRetries: 3 }));
  return folder;
}

/** The product as it is installed, away from the checkout and without its tests. */
function install(folder) {
  const filter = (path) => !/^testing$|\.test\.js$/.test(basename(path));
  const root = join(folder, 'package');
  for (const part of ['package.json', 'server', 'rules']) {
    cpSync(join(ROOT, part), join(root, part), { recursive: true, filter });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'), 'junction');
  return root;
}

/** Runs `work({ commands, signIn })` while the demo of the product in `root` is being served. */
async function withDemo(root, cwd, work) {
  const env = { PATH: process.env.PATH, ...REAL, PORT: '0' };
  const demo = spawn(process.execPath, [join(root, 'server/cli.js'), 'demo'], {
    cwd,
    env,
  });
  const exited = once(demo, 'exit');
  try {
    const lines = [];
    for await (const line of createInterface(demo.stdout)) {
      if (lines.push(line.trim()) && line.startsWith('Ctrl+C')) break;
    }
    const [, url] = /^App: +(http:\/\/127\.0\.0\.1:\d+)$/m.exec(lines.join('\n'));
    async function signIn({ email }) {
      const credentials = { email, password: DEMO_PASSWORD };
      const { token } = await succeeded(client(url)('POST', '/auth/login', credentials));
      return (path) => succeeded(client(url, token)('GET', path));
    }
    return await work({ commands: lines.filter((line) => line.startsWith('node ')), signIn });
  } finally {
    demo.kill();
    await exited;
  }
}

async function playTheSupplier({ commands, signIn }) {
  const [issue, pay, accept, complete, publish] = commands;
  const [ana, marija] = [await signIn(ANA), await signIn(MARIJA)];
  const debt = async () => (await ana('/meters')).totalDebtCents;
  const before = await debt();

  await shell(issue, tmpdir());
  assert.equal(await debt(), before + 5472);
  for (const command of [pay, accept, complete, publish]) await shell(command, tmpdir());
  assert.equal(await debt(), before);
  assert.equal((await ana('/messages')).messages[0].title, 'Your reading was accepted');
  assert.equal((await marija('/requests')).requests[0].state, 'completed');
}

test('the printed commands work as printed, and what they did stays until --reset', async (t) => {
  const folder = newFolder(t);
  await withDemo(install(folder), folder, playTheSupplier);
  async function offersTransfer(options) {
    const { ctx, stop } = await startDemo({ DATA_DIR: join(folder, 'data'), PORT: '0' }, options);
    const steps = await supplierSteps(ctx).finally(stop);
    return steps.some(({ command }) => command.includes('requests complete'));
  }
  assert.deepEqual([await offersTransfer(), await offersTransfer({ reset: true })], [false, true]);
  assert.deepEqual(readdirSync(join(folder, 'data')), ['demo']);
});

test('a folder that the demo did not make is neither used nor erased', async (t) => {
  const DATA_DIR = newFolder(t);
  mkdirSync(join(DATA_DIR, 'demo'));
  writeFileSync(join(DATA_DIR, 'demo/utility-account.sqlite'), 'real');

  await assert.rejects(startDemo({ DATA_DIR, PORT: '0' }, { reset: true }), /not the demo's/);
  assert.deepEqual(readdirSync(join(DATA_DIR, 'demo')), ['utility-account.sqlite']);
});

test("the inbox moves off a busy port, and the app's busy port is named", async (t) => {
  const DATA_DIR = newFolder(t);
  const other = createServer().listen(0, '127.0.0.1');
  t.after(() => other.close());
  await once(other, 'listening');
  const { port } = other.address();

  const inbox = await startInbox(join(DATA_DIR, 'mail'), port);
  const { status } = await fetch(inbox.url).finally(inbox.stop);
  assert.deepEqual([status, inbox.url.endsWith(`:${port}`)], [200, false]);
  await assert.rejects(startDemo({ DATA_DIR, PORT: String(port) }), /is in use/);
});
