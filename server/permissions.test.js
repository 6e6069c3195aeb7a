import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startApi } from './testing/api.js';
import { castAround, transferForm } from './testing/cast.js';
import { startOffice } from './testing/office.js';

// Statuses for: holder, guest, revoked guest, former holder, stranger, nobody.
const anyone = (status) => Array(6).fill(status);
const signedIn = (status) => [status, status, status, status, status, 401];
const holderOrGuest = [200, 200, 404, 404, 404, 401];
const holderOnly = (status) => [status, 403, 404, 404, 404, 401];
const ownerOnly = (status) => [status, 404, 404, 404, 404, 401];

/** These calls are sent no input, so being told so means having been let in. */
const LET_IN = 422;

const OFFICE_ROUTES = `
  POST /imports
  GET /readings, GET /readings.csv, POST /readings/:id/accept, POST /readings/:id/reject
  GET /requests, GET /requests.csv, POST /requests/:id/review
  POST /requests/:id/complete, POST /requests/:id/reject
  GET /deletions, GET /deletions.csv, POST /deletions/:id/complete
  GET /customers/:customer, POST /customers/:customer/reset-address
  POST /customers/:customer/correct-oib
  POST /customers/:customer/link-code, DELETE /links/:id
  GET /customers/:customer/solar, PUT /customers/:customer/solar/milestones/:milestone
  PUT /customers/:customer/solar/notes, POST /customers/:customer/solar/documents
  DELETE /customers/:customer/solar/documents/:id
  GET /messages, GET /messages.csv, POST /messages, DELETE /messages/:id
  GET /deliveries, GET /deliveries.csv, GET /files/:id, GET /audit, GET /audit.csv
`.match(/[A-Z]+ [^\s,]+/g);

/** `[route, statuses, the holder's things that its path names, (ids) => body]` */
const TABLE = [
  ['GET /openapi.json', anyone(200)],
  ['GET /health', anyone(200)],
  ['GET /health/live', anyone(200)],
  ['GET /supplier', anyone(200)],
  ['POST /auth/register', anyone(LET_IN)],
  ['POST /auth/verify', anyone(LET_IN)],
  ['POST /auth/resend', anyone(LET_IN)],
  ['POST /auth/login', anyone(LET_IN)],
  ['POST /auth/forgot', anyone(LET_IN)],
  ['POST /auth/reset', anyone(LET_IN)],
  ['POST /auth/reset/link', anyone(LET_IN)],
  ['POST /auth/logout', anyone(LET_IN)],

  ['GET /me', signedIn(200)],
  ['PUT /me/password', signedIn(LET_IN)],
  ['POST /me/email', signedIn(LET_IN)],
  ['POST /me/email/confirm', signedIn(LET_IN)],
  ['GET /me/sessions', signedIn(200)],
  ['DELETE /me/sessions/:id', ownerOnly(204), ['session']],
  ['POST /me/deletion', signedIn(200)],

  ['POST /meters/link', signedIn(LET_IN)],
  ['POST /meters/link/confirm', signedIn(LET_IN)],
  ['POST /meters/link/resend', signedIn(LET_IN)],
  ['POST /meters/link/code', signedIn(LET_IN)],
  ['GET /meters/offered', signedIn(200)],
  ['POST /meters/link/offered', signedIn(404), [], ({ meter }) => ({ ids: [meter] })],

  ['GET /meters/:id/consumption', holderOrGuest, ['meter']],
  ['GET /meters/:id/bills', holderOrGuest, ['meter']],
  ['GET /bills/:id/pdf', holderOrGuest, ['bill']],
  ['GET /meters/:id/readings', holderOnly(200), ['meter']],
  ['POST /readings', holderOnly(201), [], ({ meter }) => ({ meterId: meter, valueHigh: 12_345 })],
  ['PUT /contracts/:id/delivery', holderOnly(200), ['meter'], () => ({ delivery: 'post' })],
  ['GET /contracts/:id/guests', holderOnly(200), ['meter']],
  ['POST /contracts/:id/guests', holderOnly(201), ['meter'], () => ({ email: 'eva@example.com' })],
  ['DELETE /contracts/:id/guests/:guestId', holderOnly(204), ['meter', 'guest']],
  ['POST /requests', holderOnly(201), [], ({ meter }) => transferForm(meter)],
  ['GET /requests', signedIn(200)],
  ['GET /meters', signedIn(200)],
  ['GET /snapshot', signedIn(200)],

  ['GET /solar', signedIn(200)],
  ['GET /solar/documents/:id', ownerOnly(200), ['document']],
  ['GET /messages', signedIn(200)],
  ['PATCH /messages', ownerOnly(200), [], ({ message }) => ({ ids: [message] })],
  ['PUT /prefs', signedIn(200), [], () => ({ offers: false })],

  ...OFFICE_ROUTES.map((route) => [route.replace(' ', ' /office'), anyone(401)]),
];

function call(caller, [route, , named = [], makeBody = () => ({})], ids) {
  const values = named.map((name) => ids[name]);
  const [method, path] = route.replace(/:\w+/g, () => values.shift() ?? randomUUID()).split(' ');
  const hasBody = !['GET', 'DELETE'].includes(method);
  return caller[method.toLowerCase()](path, hasBody ? makeBody(ids) : undefined);
}

test('the table has every route of the API', async (t) => {
  const { app } = await startApi(t);
  const routes = [];
  app.addHook('onRoute', ({ method, url }) => {
    if (method !== 'HEAD' && url.startsWith('/api/')) routes.push(`${method} ${url.slice(4)}`);
  });
  await app.ready();

  assert.deepEqual(TABLE.map(([route]) => route).sort(), routes.sort());
});

test('each route lets in whom it should, and tells the others nothing of the holder', async (t) => {
  const { ids, callers } = await castAround(await startOffice(t));
  const { holder } = callers;
  const { meter, bill, ...privateIds } = ids;
  const fromGuests = [
    holder.oib,
    holder.customer.number,
    holder.email,
    ...Object.values(privateIds),
  ];
  const fromOthers = [...fromGuests, meter, bill, holder.fullName];

  for (const row of TABLE) {
    const statuses = [];
    // The holder goes last, so that what they change is still there for the others to try.
    for (const [name, caller] of Object.entries(callers).reverse()) {
      const { status, bytes } = await call(caller, row, ids);
      statuses.unshift(status);
      const kept = { holder: [], guest: fromGuests }[name] ?? fromOthers;
      const leaked = kept.filter((secret) => bytes.includes(secret));
      assert.deepEqual(leaked, [], `${row[0]} as ${name}`);
    }
    assert.deepEqual([row[0], statuses], row.slice(0, 2));
  }
});

test('a former holder reads their own ended contract, and changes nothing on it', async (t) => {
  const { ids, callers } = await castAround(await startOffice(t));
  const [ended] = callers.formerHolder.meters;
  const own = { ...ids, meter: ended.id, bill: ended.bills[0].id };

  // Whatever a guest is told apart from a stranger is about a contract.
  for (const row of TABLE.filter(([, [, guest, , , stranger]]) => guest !== stranger)) {
    const [route] = row;
    const former = await call(callers.formerHolder, row, own);
    assert.equal(former.status, route.startsWith('GET') ? 200 : 403, route);
    assert.equal((await call(callers.holder, row, own)).status, 404, `${route} as the next holder`);
  }
});
