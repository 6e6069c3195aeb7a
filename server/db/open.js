import { CamelCasePlugin, Kysely } from 'kysely';

/** Columns are snake_case in the database and camelCase in code. */
export async function openDatabase(config, log) {
  const dialect = config.databaseUrl
    ? (await import('./postgres.js')).postgresDialect(config, log)
    : (await import('./sqlite.js')).sqliteDialect(config.sqliteFile);
  return {
    engine: config.databaseUrl ? 'postgres' : 'sqlite',
    db: new Kysely({ dialect, plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })] }),
  };
}
