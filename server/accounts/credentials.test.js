import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '#rules/calendar.js';
import { askForCode, NEW_PASSWORD, repeat, secretIn } from '../testing/accounts.js';
import { startApi } from '../testing/api.js';

const NEW_EMAIL = 'nova@example.com';

async function start(t) {
  const api = await startApi(t);
  const ana = await api.household({ meters: [] });
  return {
    api,
    ana,
    signIn: (email, password) => api.nobody.post('/auth/login', { email, password }),
    changePassword: (currentPassword, password = NEW_PASSWORD) =>
      ana.put('/me/password', { currentPassword, password }),
    changeEmail: (email, password = ana.password) =>
      askForCode(api, '/me/email', { email, password }, ana),
  };
}

test('changing the password ends other sessions and what they began, with a notice', async (t) => {
  const { api, ana, signIn, changePassword, changeEmail } = await start(t);
  const other = api.as((await signIn(ana.email, ana.password)).body.token);
  const begun = await changeEmail(NEW_EMAIL);
  assert.match((await changePassword(ana.password, 'Ana Horvat 1956')).body.message, /your name/);
  assert.equal((await changePassword(ana.password)).status, 204);

  assert.equal((await other.get('/me')).status, 401);
  assert.equal((await ana.post('/me/email/confirm', begun.enter)).body.code, 'attempt_gone');
  assert.equal((await signIn(ana.email, NEW_PASSWORD)).status, 200);
  assert.equal((await api.sendMails())[0].subject, 'Your password was changed');
});

test('a session alone changes neither password nor address, and cannot guess freely', async (t) => {
  const { ana, signIn, changePassword, changeEmail } = await start(t);
  const { answer, mail } = await changeEmail(NEW_EMAIL, 'a guess');
  assert.deepEqual([answer.status, answer.body.code, mail], [422, 'wrong_password', undefined]);
  const guesses = await repeat(10, () => changePassword('a guess'));
  assert.ok(guesses[8].body.fields.currentPassword);
  assert.equal(guesses[9].status, 429);
  assert.equal((await signIn(ana.email, ana.password)).status, 200);
});

test('a new address is confirmed there, and announced at the old', async (t) => {
  const { api, ana, signIn, changeEmail } = await start(t);
  const stranger = await api.household({ meters: [] });
  const reset = await askForCode(api, '/auth/forgot', { email: ana.email });
  const { mail, enter } = await changeEmail(NEW_EMAIL);
  assert.equal(mail.to, NEW_EMAIL);
  assert.equal((await signIn(NEW_EMAIL, ana.password)).status, 401);
  assert.equal((await stranger.post('/me/email/confirm', enter)).status, 422);

  assert.equal((await ana.post('/me/email/confirm', enter)).body.user.email, NEW_EMAIL);
  const [notice] = await api.sendMails();
  assert.equal(notice.to, ana.email);
  assert.match(notice.text, /nova@example\.com/);
  assert.equal((await signIn(NEW_EMAIL, ana.password)).status, 200);
  assert.equal((await signIn(ana.email, ana.password)).status, 401);
  const oldLink = { secret: secretIn(reset.mail), password: NEW_PASSWORD };
  assert.equal((await api.nobody.post('/auth/reset/link', oldLink)).status, 422);
});

test("asking for another account's address only sends its owner a reminder", async (t) => {
  const { api, changeEmail } = await start(t);
  const other = await api.household({ meters: [] });
  const { answer, mail } = await changeEmail(other.email);
  assert.deepEqual([answer.status, mail.subject], [202, 'You already have an account']);
});

test('a request for deletion is noted and confirmed once', async (t) => {
  const { api, ana } = await start(t);
  const asked = api.ctx.clock.now();
  await ana.post('/me/deletion');
  api.advance(DAY_MS);
  assert.equal((await ana.post('/me/deletion')).body.user.deletionRequestedAt, asked);
  assert.equal((await api.sendMails()).length, 1);
});
