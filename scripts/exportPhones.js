// Exports the iOS and Android bundles, which catches imports that only a browser accepts.
import { mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { EXPO_ENV, MOBILE, run } from './run.js';

const MOST_BYTES = 6_000_000;
/** Hermes has no compiler for Linux on Arm. */
const hasCompiler = !(process.platform === 'linux' && process.arch === 'arm64');

const folder = mkdtempSync(join(tmpdir(), 'utility-account-'));
process.on('exit', () => rmSync(folder, { recursive: true, force: true }));

const options = ['-p', 'ios', '-p', 'android', '--output-dir', folder];
run('npx', ['expo', 'export', ...options, ...(hasCompiler ? [] : ['--no-bytecode'])], {
  cwd: MOBILE,
  env: { EXPO_PUBLIC_API_URL: 'https://app.example.com', ...EXPO_ENV },
});

for (const file of readdirSync(folder, { recursive: true }).filter((f) => f.endsWith('.hbc'))) {
  const { size } = statSync(join(folder, file));
  console.log(`${/ios|android/.exec(file)} bytecode: ${(size / 1e6).toFixed(2)} MB`);
  if (size > MOST_BYTES) throw new Error(`${file} is larger than ${MOST_BYTES} bytes`);
}
