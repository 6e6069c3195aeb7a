export function commands(program) {
  program
    .command('import')
    .summary("load the supplier's CSV files")
    .description(
      "Loads the supplier's CSV files together, all or nothing.\n" +
        'KIND is contracts, consumption, bills, payments or readings.',
    )
    .usage('[options] KIND FILE [KIND FILE …]')
    .argument('<KIND-FILE...>')
    .option('--dry-run', 'check the files and count what would change, but change nothing')
    .option('--encoding <name>', 'of all the files, such as windows-1250 (default: utf-8)')
    .option('--decimal <mark>', 'comma or point, where a file leaves 1.234 ambiguous')
    .option('--date-order <order>', 'day-first or month-first, where it leaves 01/02/2026 so')
    .action(async (pairs, options) => (await import('./runCommand.js')).runCommand(pairs, options));
}
