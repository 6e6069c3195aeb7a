import { existsSync } from 'node:fs';
import Database from 'better-sqlite3';
import { writeWhole } from './writeWhole.js';

export function requireSqliteFile({ sqliteFile }) {
  if (!existsSync(sqliteFile)) throw new Error(`There is no ${sqliteFile}. Check DATA_DIR.`);
}

function withFile(file, work) {
  const database = new Database(file, { fileMustExist: true });
  try {
    work(database);
  } finally {
    database.close();
  }
}

/** Copies one moment of the database, with what is still in its write-ahead log. */
const copy = (database, target) => database.prepare('vacuum into ?').run(target);

export function backUp(config, file) {
  requireSqliteFile(config);
  withFile(config.sqliteFile, (database) => copy(database, file));
}

function checkAndCopy(backup, target) {
  backup.prepare('select name from migrations').get();
  const verdict = backup.pragma('integrity_check', { simple: true });
  if (verdict !== 'ok') throw new Error(verdict);
  copy(backup, target);
}

export async function restore({ sqliteFile }, file) {
  // A log left from the old database would be played into the restored one.
  const leftOver = [sqliteFile, `${sqliteFile}-wal`].find((path) => existsSync(path));
  if (leftOver) throw new Error(`${leftOver} is in the way. Restore into a new DATA_DIR.`);

  await writeWhole(sqliteFile, (draft) => {
    try {
      withFile(file, (backup) => checkAndCopy(backup, draft));
    } catch (cause) {
      throw new Error(`${file} cannot be restored to SQLite: ${cause.message}`, { cause });
    }
  });
}
