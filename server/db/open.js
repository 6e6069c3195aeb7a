import { CamelCasePlugin, Kysely } from 'kysely';

/** Columns are snake_case in the database and camelCase in code. */
export async function openDatabase({ databaseUrl, sqliteFile }, log) {
  const dialect = databaseUrl
    ? (await import('./postgres.js')).postgresDialect(databaseUrl, log)
    : (await import('./sqlite.js')).sqliteDialect(sqliteFile);
  return {
    engine: databaseUrl ? 'postgres' : 'sqlite',
    db: new Kysely({ dialect, plugins: [new CamelCasePlugin()] }),
  };
}
