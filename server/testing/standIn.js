// The app's tests talk to this: the real API on an in-memory database, on loopback.
import { createApp } from '../app.js';
import { createClock } from '../clock.js';
import { readConfig } from '../config.js';
import { openContext } from '../context.js';
import { IN_MEMORY } from '../db/sqlite.js';
import { write } from '../db/write.js';
import { addHousehold } from '../demo/household.js';
import { DEMO_SUPPLIER } from '../demo/supplier.js';
import { sendMessages } from '../messages/send.js';

const settings = { ...DEMO_SUPPLIER, LOG_LEVEL: 'error', RATE_LIMIT: '1000000' };
const ctx = await openContext(
  { ...readConfig(settings), sqliteFile: IN_MEMORY },
  { clock: createClock() },
);
const app = createApp(ctx);

app.post('/stand-in/household', ({ body }) => addHousehold(ctx, body));

/** Changes one row, as the supplier's import would: `{ table, id, changes }`. */
app.post('/stand-in/row', async ({ body: { table, id, changes } }) => {
  await write(ctx, ({ db }) => db.updateTable(table).set(changes).where('id', '=', id).execute());
  return {};
});

app.post('/stand-in/messages', ({ body }) => sendMessages(ctx, body).then(() => ({})));

process.on('disconnect', () => process.exit());
process.send(await app.listen({ host: '127.0.0.1', port: 0 }));
