// Runs every check, or the named ones: `npm test -- server app`.
import { install } from './install.js';
import { runNodeTests } from './nodeTests.js';
import { MOBILE, run, step } from './run.js';

const CHECKS = {
  lint: () => run('npm', ['run', '--silent', 'lint']),
  rules: () => runNodeTests('rules'),
  server: () => runNodeTests('server'),
  app: () => run('npx', ['jest'], { cwd: MOBILE }),
  async browser() {
    const { findBrowser } = await import('../e2e/support/browser.js');
    if (!findBrowser()) run('npx', ['playwright', 'install', 'chromium']);
    await import('./build.js');
    run('npx', ['playwright', 'test']);
  },
};

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(CHECKS);
if (names.some((name) => !CHECKS[name])) {
  console.error(`The checks are: ${Object.keys(CHECKS).join(', ')}`);
  process.exit(2);
}

await install();
for (const name of names) {
  step(`Checking: ${name}`);
  await CHECKS[name]();
}
