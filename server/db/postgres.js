import { PostgresDialect } from 'kysely';
import pg from 'pg';
import { statementName } from './prepared.js';
import { DatabaseAway } from './unavailable.js';

const { INT8, JSON: JSON_TYPE, NUMERIC } = pg.types.builtins;

// Counts, cents and thousandths all fit a JavaScript number; pg would hand them over as strings.
// JSON stays text, as it is on SQLite.
const PARSERS = { [INT8]: Number, [NUMERIC]: Number, [JSON_TYPE]: String };

export const types = {
  getTypeParser: (oid, format) => PARSERS[oid] ?? pg.types.getTypeParser(oid, format),
};

class Client extends pg.Client {
  #isLost = false;
  #generation = 0;

  constructor(options) {
    super(options);
    // Without a listener, a connection that the server drops would also end the process.
    this.on('error', () => (this.#isLost = true));
  }

  query(text, values) {
    if (typeof text !== 'string') return super.query(text, values);
    const name = statementName(text) && `${statementName(text)}.${this.#generation}`;
    return super.query({ text, values, name }).catch((error) => {
      // A newer release has added a column, which outdates what this connection has prepared.
      const isOutdated = error.routine === 'RevalidateCachedQuery';
      if (isOutdated) this.#generation += 1;
      throw this.#isLost || isOutdated ? new DatabaseAway(error) : error;
    });
  }
}

class Pool extends pg.Pool {
  connect() {
    return super.connect().catch((error) => {
      throw new DatabaseAway(error);
    });
  }
}

export function postgresDialect({ databaseUrl, databaseConnections }, log) {
  const pool = new Pool({
    Client,
    types,
    connectionString: databaseUrl,
    max: databaseConnections,
    fallback_application_name: 'utility-account',
    connectionTimeoutMillis: 5000,
    // A connection holds its prepared plans, so it is worth keeping through a quiet spell.
    idleTimeoutMillis: 10 * 60_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
  pool.on('error', ({ code }) => log.warn({ code }, 'database connection lost'));
  return new PostgresDialect({ pool });
}
