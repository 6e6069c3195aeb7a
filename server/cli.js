#!/usr/bin/env node
import { Command } from 'commander';
import { readConfig } from './config.js';
import { collectFromSubjects } from './subjects.js';

const program = new Command('utility-account')
  .description('The backend of a household electricity and gas app')
  .showHelpAfterError('(add --help for usage)');

program
  .command('serve')
  .description('serve the API and the web build')
  .action(async () => {
    const config = readConfig(process.env, { serving: true });
    const { openContext } = await import('./context.js');
    const { serve, stopOnSignal } = await import('./serve.js');
    const { address, stop } = await serve(await openContext(config));
    stopOnSignal(stop);
    console.log(`Listening on ${address}`);
  });

for (const commands of await collectFromSubjects('commands')) commands(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error.message || error.code);
  process.exit(1);
}
