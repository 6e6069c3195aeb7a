import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '../limits/limits.js';
import { startApi } from '../testing/api.js';
import { claimInvitations } from './claim.js';

async function holder(t) {
  const api = await startApi(t);
  const ana = await api.household({ meters: [{}, { kind: 'gas' }] });
  const path = `/contracts/${ana.meters[0].id}/guests`;
  return {
    api,
    ana,
    invite: (email) => ana.post(path, { email }),
    revoke: (invited) => ana.delete(`${path}/${invited.body.guest.id}`),
    list: async () => (await ana.get(path)).body.guests.map(({ email, state }) => [email, state]),
  };
}

const seenBy = async (person) =>
  (await person.get('/meters')).body.meters.map(({ id, role }) => [id, role]);

test('a guest sees that one contract until revoked, and can be invited again', async (t) => {
  const { api, ana, invite, revoke, list } = await holder(t);
  const ivo = await api.household({ email: 'ivo@example.com', meters: [], language: 'hr' });

  const invited = await invite(' Ivo@Example.com ');
  assert.deepEqual([invited.status, invited.body.guest.state], [201, 'active']);
  assert.deepEqual(await seenBy(ivo), [[ana.meters[0].id, 'guest']]);
  const [mail] = await api.sendMails();
  assert.deepEqual([mail.to, mail.subject], ['ivo@example.com', 'Pozvani ste pratiti ugovor']);

  assert.equal((await revoke(invited)).status, 204);
  assert.equal((await revoke(invited)).status, 204);
  assert.deepEqual((await ivo.get('/snapshot')).body.details, {});
  assert.deepEqual(await list(), []);

  await invite('ivo@example.com');
  assert.deepEqual(await list(), [['ivo@example.com', 'active']]);
});

test('an invitation waits for someone who registers later, unless it is revoked', async (t) => {
  const { api, ana, invite, revoke } = await holder(t);
  assert.equal((await invite('ivo@example.com')).body.guest.state, 'invited');
  await revoke(await invite('eva@example.com'));

  const [mail, ...others] = await api.sendMails();
  assert.match(mail.text, /Ana Horvat invites you.*Create a free profile with the address ivo@/s);
  assert.deepEqual(others, []);

  const ivo = await api.household({ email: 'ivo@example.com', meters: [] });
  const eva = await api.household({ email: 'eva@example.com', meters: [] });
  for (const { user } of [ivo, eva]) await claimInvitations(api.ctx, user);
  assert.deepEqual(await seenBy(ivo), [[ana.meters[0].id, 'guest']]);
  assert.deepEqual(await seenBy(eva), []);
});

test('a contract has five guests at most, even when invitations race', async (t) => {
  const { invite, revoke, list } = await holder(t);

  const answers = await Promise.all([...'abcdefgh'].map((name) => invite(`${name}@example.com`)));

  const refused = answers.filter(({ status }) => status !== 201);
  assert.deepEqual(
    refused.map(({ body }) => body.code),
    Array(3).fill('guest_limit'),
  );
  assert.equal((await list()).length, 5);
  await revoke(answers.find(({ status }) => status === 201));
  assert.equal((await invite('i@example.com')).status, 201);
});

test("one's own address, a malformed one and a second invitation are refused", async (t) => {
  const { ana, invite } = await holder(t);
  await invite('ivo@example.com');

  const refusals = [await invite(ana.email), await invite('ivo@'), await invite('IVO@example.com')];

  assert.deepEqual(
    refusals.map(({ status, body }) => [status, Object.keys(body.fields)]),
    [422, 422, 409].map((status) => [status, ['email']]),
  );
});

test('a guest who changes address never follows a contract twice', async (t) => {
  const { api, invite, list } = await holder(t);
  const ivo = await api.household({ email: 'old@example.com', meters: [] });
  await invite('old@example.com');
  await invite('new@example.com');

  const email = 'new@example.com';
  await api.ctx.db.updateTable('users').set({ email }).where('id', '=', ivo.user.id).execute();
  await claimInvitations(api.ctx, { ...ivo.user, email });

  assert.deepEqual(await list(), [['old@example.com', 'active']]);
  assert.equal((await invite(email)).body.code, 'already_invited');
});

test("a guest cannot be revoked through another of the holder's contracts", async (t) => {
  const { ana, invite } = await holder(t);
  const { guest } = (await invite('ivo@example.com')).body;

  const { status } = await ana.delete(`/contracts/${ana.meters[1].id}/guests/${guest.id}`);

  assert.equal(status, 404);
});

test('inviting and revoking in turn cannot flood a mailbox', async (t) => {
  const { api, invite, revoke, list } = await holder(t);
  const { perPair, windowMs } = LIMITS.invitation;
  for (let round = 0; round < perPair; round += 1) await revoke(await invite('ivo@example.com'));

  assert.equal((await invite('ivo@example.com')).status, 429);
  assert.deepEqual(await list(), []);
  assert.equal((await invite('eva@example.com')).status, 201);
  api.advance(windowMs);
  assert.equal((await invite('ivo@example.com')).status, 201);
});
