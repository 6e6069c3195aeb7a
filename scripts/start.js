import { install } from './install.js';
import { step } from './run.js';

await install();
await import('./build.js');
step('Starting the demo');
process.argv.splice(2, 0, 'demo');
await import('../server/cli.js');
