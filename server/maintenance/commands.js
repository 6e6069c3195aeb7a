import { readConfig } from '../config.js';

const backupsOf = ({ databaseUrl }) =>
  databaseUrl ? import('./postgresBackup.js') : import('./sqliteBackup.js');

export function commands(program) {
  program
    .command('backup <file>')
    .description('write all data, uploads included, to one new file; the server may keep running')
    .action(async (file) => {
      const config = readConfig(process.env);
      const { writeWhole } = await import('./writeWhole.js');
      const { backUp } = await backupsOf(config);
      await writeWhole(file, (draft) => backUp(config, draft));
      console.log(`Backed up to ${file}`);
    });

  program
    .command('restore <file>')
    .description('load a backup into a new data folder or an empty PostgreSQL database')
    .action(async (file) => {
      const config = readConfig(process.env);
      await (await backupsOf(config)).restore(config, file);
      console.log(`Restored from ${file}`);
    });

  program
    .command('move-to-postgres')
    .description('copy the SQLite data in DATA_DIR to the empty database at DATABASE_URL')
    .action(async () => {
      const { moveToPostgres } = await import('./moveToPostgres.js');
      const config = readConfig(process.env);
      await moveToPostgres(config, (table, rows) => console.log(`${table}: ${rows}`));
      console.log(`Moved. Serve with DATABASE_URL from now on; ${config.sqliteFile} is left over.`);
    });
}
