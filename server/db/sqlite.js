import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import Database from 'better-sqlite3';
import { CompiledQuery, SqliteDialect, SqliteDriver } from 'kysely';

export const IN_MEMORY = ':memory:';

const CACHED_STATEMENTS = 500;

/** SQLite has no booleans. Converting both ways makes rows look as they do on PostgreSQL. */
function withBooleans(statement) {
  const bind = (values) => values.map((value) => (typeof value === 'boolean' ? +value : value));
  const flags = statement.reader
    ? statement.columns().filter(({ type }) => type?.toLowerCase() === 'boolean')
    : [];
  const convert = (row) => {
    for (const { name } of flags) if (row[name] !== null) row[name] = row[name] === 1;
    return row;
  };
  return {
    reader: statement.reader,
    run: (values) => statement.run(bind(values)),
    all: (values) => statement.all(bind(values)).map(convert),
    *iterate(values) {
      for (const row of statement.iterate(bind(values))) yield convert(row);
    },
  };
}

function open(file) {
  if (file !== IN_MEMORY) mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  const database = new Database(file);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // Erased accounts and ID copies must not stay readable in the file's free pages.
  database.pragma('secure_delete = ON');
  // SQLite's own wait for the write lock would block the whole process; `write` waits instead.
  database.pragma('busy_timeout = 0');

  const statements = new Map();
  return {
    close: () => database.close(),
    get inTransaction() {
      return database.inTransaction;
    },
    prepare(text) {
      if (!statements.has(text)) {
        if (statements.size >= CACHED_STATEMENTS) statements.clear();
        statements.set(text, withBooleans(database.prepare(text)));
      }
      return statements.get(text);
    },
  };
}

/** Takes the write lock up front, so that a transaction never fails halfway for want of it. */
class ImmediateDriver extends SqliteDriver {
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

export function sqliteDialect(file) {
  const config = { database: async () => open(file) };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new ImmediateDriver(config),
  });
}
