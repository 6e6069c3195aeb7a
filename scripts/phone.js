// Serves the demo to phones on the local network: the API from here, the app through Expo.
import { spawn } from 'node:child_process';
import { install } from './install.js';
import { EXPO_ENV, MOBILE, ROOT, run, step } from './run.js';

await install();
await import('./build.js');

step('Starting the demo, open to the local network');
const demo = spawn(process.execPath, ['server/cli.js', 'demo'], {
  cwd: ROOT,
  // In development the app looks for the API on this port of the machine that runs Expo.
  env: { ...process.env, HOST: '0.0.0.0', PORT: '3000' },
  stdio: ['ignore', 'inherit', 'inherit'],
});
process.on('exit', () => demo.kill());

run('npx', ['expo', 'start', ...process.argv.slice(2)], { cwd: MOBILE, env: EXPO_ENV });
process.exit();
