import { createApp } from '../app.js';
import { createClock } from '../clock.js';
import { readConfig } from '../config.js';
import { openContext } from '../context.js';
import { IN_MEMORY } from '../db/sqlite.js';
import { addHousehold } from '../demo/household.js';
import { DEMO_SUPPLIER } from '../demo/supplier.js';
import { createLog } from '../log.js';
import { sendNextMail } from '../mail/outbox.js';
import { createTestDatabase } from './database.js';

const START = '2026-11-10T10:00:00Z';

/** Calls the API without a socket. Each call answers `{ status, body, headers, bytes }`. */
function caller(app, token, defaults) {
  const call = (method) => async (path, payload, options) => {
    const { headers, ...rest } = { ...defaults, ...options };
    const response = await app.inject({
      method,
      url: `/api${path}`,
      payload,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
      ...rest,
    });
    const isJson = response.headers['content-type']?.includes('json') && response.body;
    return {
      status: response.statusCode,
      body: isJson ? response.json() : undefined,
      headers: response.headers,
      bytes: response.rawPayload,
    };
  };
  const methods = ['get', 'post', 'put', 'patch', 'delete'];
  return Object.fromEntries(methods.map((method) => [method, call(method)]));
}

/** The real API on a database of its own and a clock that stands still, closed with test `t`. */
export async function startApi(t, { now = START, env } = {}) {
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
  const app = createApp(ctx);
  t.after(async () => {
    await app.close();
    await ctx.db.destroy();
    await database.drop();
  });

  const as = (token, defaults) => caller(app, token, defaults);
  return {
    ctx,
    app,
    logged,
    as,
    nobody: as(),
    setTime: (instant) => (millis = Date.parse(instant)),
    advance: (ms) => (millis += ms),

    /** An invented household that can call the API as its user. */
    async household(wanted) {
      const household = await addHousehold(ctx, wanted);
      return { ...household, ...as(household.token) };
    },

    /** Empties the outbox, and answers the mails as nodemailer would get them. */
    async sendMails() {
      const mails = [];
      const transport = { sendMail: async (mail) => mails.push({ ...mail, to: mail.to.address }) };
      while (await sendNextMail(ctx, transport));
      return mails;
    },
  };
}
