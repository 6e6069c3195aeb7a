import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
export const MOBILE = fileURLToPath(new URL('../mobile', import.meta.url));

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a program in view, and ends this script with its status if it fails. */
export function run(program, args, { cwd = ROOT, env } = {}) {
  const { status, error } = spawnSync(program, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: 'inherit',
    // npm and npx are batch files there.
    shell: process.platform === 'win32' && program.startsWith('np'),
  });
  if (error) console.error(error.message);
  if (status !== 0) process.exit(status ?? 1);
}

export const step = (title) => console.log(`\n▸ ${title}`);
