import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '#rules/calendar.js';
import { findUser } from '../accounts/users.js';
import { startApi } from '../testing/api.js';
import { sendMessages } from './send.js';

const message = (userId, title, kind = 'notice') => ({
  userId,
  kind,
  title: { en: title, hr: `${title} (hr)` },
  body: { en: 'Text', hr: 'Tekst' },
});
const inboxOf = async (person) => (await person.get('/messages')).body.messages;
const titlesOf = async (person) => (await inboxOf(person)).map(({ title }) => title).sort();
const unreadOf = async (person) => (await person.get('/meters')).body.unreadMessages;

async function twoPeople(t) {
  const api = await startApi(t);
  const [ana, ivo] = [await api.household({ meters: [] }), await api.household({ meters: [] })];
  return { api, ana, ivo, send: (...messages) => sendMessages(api.ctx, messages) };
}

test('a notice to everyone is read by each person separately, and once', async (t) => {
  const { api, ana, ivo, send } = await twoPeople(t);
  await send(message(null, 'Works'));
  const [{ id }] = await inboxOf(ana);
  const openedAt = api.ctx.clock.now();

  const read = await ana.patch('/messages', { ids: [id] });
  api.advance(1000);
  await ana.patch('/messages', { ids: [id, id] });

  assert.deepEqual(read.body, { unreadMessages: 0 });
  assert.equal((await inboxOf(ana))[0].readAt, openedAt);
  assert.equal((await inboxOf(ivo))[0].readAt, null);
  assert.equal(await unreadOf(ivo), 1);
});

test("a message is in the caller's language, and nobody else can see or mark it", async (t) => {
  const { ana, ivo, send } = await twoPeople(t);
  await send(message(ana.user.id, 'Hello'));

  const { body } = await ana.get('/messages', undefined, { headers: { 'accept-language': 'hr' } });
  const [{ id, title }] = body.messages;

  assert.equal(title, 'Hello (hr)');
  assert.deepEqual(await inboxOf(ivo), []);
  assert.equal((await ivo.patch('/messages', { ids: [id] })).status, 404);
  assert.equal((await ivo.get(`/messages?before=${id}`)).status, 404);
  for (const ids of [undefined, [], ['x'], [{ toString: 1 }], [null]]) {
    assert.equal((await ana.patch('/messages', { ids })).status, 422);
  }
});

test('pages hold every message once, newest first, even those sent at one instant', async (t) => {
  const { api, ana, send } = await twoPeople(t);
  for (const userId of [null, ana.user.id, null]) {
    await send(...Array(60).fill(message(userId, 'Many')), message(ana.user.id, 'One'));
    api.advance(1000);
  }

  const pages = [(await ana.get('/snapshot')).body.inbox];
  while (pages.at(-1).hasOlder) {
    pages.push((await ana.get(`/messages?before=${pages.at(-1).messages.at(-1).id}`)).body);
  }

  const all = pages.flatMap((page) => page.messages);
  const times = all.map(({ sentAt }) => sentAt);
  assert.deepEqual(
    pages.map((page) => page.messages.length),
    [50, 50, 50, 33],
  );
  assert.equal(new Set(all.map(({ id }) => id)).size, 183);
  assert.deepEqual(times, times.toSorted().reverse());
  assert.equal(await unreadOf(ana), 183);
});

test("a newcomer gets only the last month's news", async (t) => {
  const { api, ana, send } = await twoPeople(t);
  await send(message(null, 'Old'));
  api.advance(20 * DAY_MS);
  await send(message(null, 'Recent'));
  api.advance(20 * DAY_MS);

  assert.deepEqual(await titlesOf(await api.household({ meters: [] })), ['Recent']);
  assert.deepEqual(await titlesOf(ana), ['Old', 'Recent']);
});

test('each toggle stops its own kind and no other', async (t) => {
  const api = await startApi(t);
  const kinds = ['invoice', 'notice', 'offer', 'reminder'];
  const stopped = { newInvoice: 'invoice', reminders: 'reminder', offers: 'offer' };
  for (const [toggle, kind] of Object.entries(stopped)) {
    const ana = await api.household({ meters: [] });
    await ana.put('/prefs', { [toggle]: false });
    await sendMessages(
      api.ctx,
      kinds.map((each) => message(ana.user.id, each, each)),
    );

    assert.deepEqual(
      await titlesOf(ana),
      kinds.filter((each) => each !== kind),
    );
  }
});

test('an offer to everyone passes by whoever has offers off, and is never news to them', async (t) => {
  const { api, ana, ivo, send } = await twoPeople(t);
  await send(message(null, 'Before', 'offer'));
  api.advance(1000);
  await ana.put('/prefs', { offers: false });
  await send(message(null, 'Meanwhile', 'offer'), message(null, 'Works'));
  api.advance(1000);
  await ana.put('/prefs', { offers: false });

  assert.deepEqual(await titlesOf(ana), ['Before', 'Works']);
  assert.equal(await unreadOf(ivo), 3);

  await ana.put('/prefs', { offers: true });
  assert.deepEqual(await titlesOf(ana), ['Before', 'Meanwhile', 'Works']);
  assert.equal(await unreadOf(ana), 2);
});

test('a change of preferences leaves alone what it does not name', async (t) => {
  const { api, ana } = await twoPeople(t);
  const token = () => api.ctx.db.selectFrom('notificationPrefs').select('pushToken').execute();

  await ana.put('/prefs', { reminders: false, pushToken: 'abc' });
  const { body } = await ana.put('/prefs', { offers: false });

  assert.deepEqual(body.prefs, { newInvoice: true, reminders: false, offers: false });
  assert.deepEqual((await ana.get('/snapshot')).body.home.prefs, body.prefs);
  assert.deepEqual(await token(), [{ pushToken: 'abc' }]);
  await ana.put('/prefs', { pushToken: null });
  assert.deepEqual(await token(), [{ pushToken: null }]);
  assert.equal((await ana.put('/prefs', { offers: 'maybe' })).status, 422);
  assert.equal((await ana.put('/prefs', { offers: null })).status, 422);
});

test('saving toggles sets the language of later mail, if the call names one', async (t) => {
  const { ctx, household } = await startApi(t);
  const ana = await household({ language: 'en' });
  await ana.put('/prefs', {}, { headers: { 'accept-language': 'hr' } });
  await ana.put('/prefs', { offers: false });
  assert.equal((await findUser(ctx, ana.user.id)).language, 'hr');
});
