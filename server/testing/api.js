import { createApp } from '../app.js';
import { addHousehold } from '../demo/household.js';
import { sendNextMail } from '../mail/outbox.js';
import { startContext } from './context.js';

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

/** `startContext`, with the real API on it. */
export async function startApi(t, options) {
  const context = await startContext(t, options);
  const { ctx } = context;
  const app = createApp(ctx);
  t.after(() => app.close());

  const as = (token, defaults) => caller(app, token, defaults);
  return {
    ...context,
    app,
    as,
    nobody: as(),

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
