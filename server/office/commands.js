export function commands(program) {
  // Its subcommands are made only when it is asked for, since they load most of the server.
  program
    .command('office')
    .description('the back office: readings, requests, deletions, solar, messages and tokens')
    .argument('[command...]')
    .allowUnknownOption()
    .helpOption(false)
    .action(async (words) => {
      const { officeProgram } = await import('./program.js');
      await officeProgram().parseAsync(words, { from: 'user' });
    });
}
