import { createClock } from '../clock.js';
import { readConfig } from '../config.js';
import { openContext } from '../context.js';
import { IN_MEMORY } from '../db/sqlite.js';
import { DEMO_SUPPLIER } from '../demo/supplier.js';
import { createLog } from '../log.js';
import { createTestDatabase } from './database.js';

const START = '2026-11-10T10:00:00Z';

/** A `ctx` on a database of its own and a clock that stands still, closed with test `t`. */
export async function startContext(t, { now = START, env } = {}) {
  const database = await createTestDatabase();
  let millis = Date.parse(now);
  const logged = [];
  const settings = { ...DEMO_SUPPLIER, PUBLIC_URL: 'https://app.example.com', ...env };
  const config = readConfig({ ...settings, DATABASE_URL: database.url });
  const ctx = await openContext(
    { ...config, sqliteFile: IN_MEMORY },
    {
      clock: createClock(() => millis),
      log: createLog('trace', { write: (line) => logged.push(line) }),
    },
  );
  t.after(() => ctx.db.destroy().then(database.drop));
  return {
    ctx,
    logged,
    setTime: (instant) => (millis = Date.parse(instant)),
    advance: (ms) => (millis += ms),
  };
}
