/** The database could not be reached, or went away in the middle of a query. */
export class DatabaseAway extends Error {
  name = 'DatabaseAway';

  constructor(cause) {
    super(`PostgreSQL cannot be used: ${cause.message || cause.code}`, { cause });
    this.code = cause.code;
  }
}

// PostgreSQL's classes for connections, deadlocks, resources and shutdowns; a standby; SQLite's
// write lock and a full disk.
const PASSING = /^((08|40|53|57)\w{3}$|25006$|SQLITE_(BUSY|FULL))/;

/** Whether the same request may well succeed a moment later. */
export const isUnavailable = (error) => error instanceof DatabaseAway || PASSING.test(error.code);
