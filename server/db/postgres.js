import { PostgresDialect } from 'kysely';
import pg from 'pg';

const { INT8, NUMERIC } = pg.types.builtins;

// Counts, cents and thousandths all fit a JavaScript number; pg would hand them over as strings.
const types = {
  getTypeParser: (oid, format) =>
    oid === INT8 || oid === NUMERIC ? Number : pg.types.getTypeParser(oid, format),
};

export function postgresDialect(url, log) {
  const pool = new pg.Pool({ connectionString: url, types, connectionTimeoutMillis: 5000 });
  // Without listeners, a connection that the server drops would end the process.
  pool.on('error', ({ code }) => log.warn({ code }, 'database connection lost'));
  pool.on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}
