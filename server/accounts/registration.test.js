import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '#rules/calendar.js';
import { askForCode, codeIn, NEWCOMER, rowsOf, secretIn, signUp } from '../testing/accounts.js';
import { startApi } from '../testing/api.js';
import { forgetAddress } from './forget.js';
import { purgeExpired } from './purge.js';

const register = (api, changes) => askForCode(api, '/auth/register', { ...NEWCOMER, ...changes });
const signIn = (api, password) => api.nobody.post('/auth/login', { ...NEWCOMER, password });

test('only the mailed code creates the user, from input as people type it', async (t) => {
  const api = await startApi(t);
  const typed = { email: ' Durdica@Example.COM ', oib: 'HR 000 000-000 01' };
  const { answer, mail, enter } = await register(api, typed);
  assert.equal(answer.status, 202);
  assert.equal(mail.to, NEWCOMER.email);
  assert.deepEqual(await rowsOf(api, 'users'), []);
  assert.equal((await signIn(api, NEWCOMER.password)).status, 401);

  const { status, body } = await api.nobody.post('/auth/verify', enter);
  assert.equal(status, 200);
  assert.equal(body.user.fullName, "Đurđica Šimić-O'Neil");
  assert.equal(body.isGuest, false);
  assert.deepEqual((await api.as(body.token).get('/me')).body.user, body.user);
  const [user] = await rowsOf(api, 'users');
  assert.equal(user.oib, '00000000001');
  assert.match(user.passwordHash, /^\$argon2id\$/);
  assert.equal((await signIn(api, NEWCOMER.password.normalize('NFD'))).status, 200);
});

test('bad input is refused with its reason, and changes nothing', async (t) => {
  const api = await startApi(t);
  const cases = [
    ['oib', '12345678901', /check digit/],
    ['oib', '1234567890', /Too short/],
    ['email', 'durdica@', /such as/],
    ['fullName', '  ', /Fill this in/],
    ['password', 'kratka šifra'.slice(0, 11), /at least 12/],
    ['password', 'tri kruške '.repeat(12), /at most 128/],
    ['password', 'DurdicaSimic1956', /your name/],
    ['password', 'oib 12345678903', /your name/],
    ...['Password1234!', 'qwertyuiop123', '123456789012', 'aaaaaaaaaaaa', 'dragon dragon']
      .concat('lozinka12345', ' '.repeat(12))
      .map((password) => ['password', password, /too common/]),
  ];
  for (const [field, value, reason] of cases) {
    const { status, body } = await api.nobody.post('/auth/register', {
      ...NEWCOMER,
      [field]: value,
    });
    assert.equal(status, 422, value);
    assert.match(body.fields[field], reason, value);
  }
  assert.deepEqual(await rowsOf(api, 'attempts'), []);
  assert.deepEqual(await api.sendMails(), []);
});

test("a stranger's password never opens my account, whoever registers first", async (t) => {
  const api = await startApi(t);
  const password = 'what the stranger chose';
  const before = await register(api, { password });
  const mine = await register(api);
  const between = await register(api, { password });

  const crossed = { attemptId: before.enter.attemptId, code: mine.enter.code };
  assert.equal((await api.nobody.post('/auth/verify', crossed)).status, 422);
  assert.equal((await api.nobody.post('/auth/verify', mine.enter)).status, 200);
  // Even with the code of their own attempt, had I passed it on.
  assert.equal((await api.nobody.post('/auth/verify', between.enter)).body.code, 'address_taken');
  assert.equal((await register(api, { password })).enter.code, undefined);

  assert.equal((await signIn(api, password)).status, 401);
  assert.equal((await signIn(api, NEWCOMER.password)).status, 200);
});

test('the owner of an account gets a reminder with a reset link, and no code', async (t) => {
  const api = await startApi(t);
  await signUp(api);
  const stranger = api.as(null, { headers: { 'accept-language': 'hr' } });
  const typed = { ...NEWCOMER, fullName: 'Visit evil.example' };
  const { mail } = await askForCode(api, '/auth/register', typed, stranger);
  assert.equal(mail.subject, 'You already have an account');
  assert.ok(secretIn(mail));
  assert.doesNotMatch(mail.text + mail.html, /evil/);
});

test('a mistyped address is corrected at once, and the first code dies', async (t) => {
  const api = await startApi(t);
  const first = await register(api, { email: 'durdica@exmaple.com' });
  const { attemptId } = first.enter;
  const second = await askForCode(api, '/auth/resend', { attemptId, email: NEWCOMER.email });
  assert.equal(second.mail.to, NEWCOMER.email);
  assert.equal((await api.nobody.post('/auth/verify', first.enter)).status, 422);
  const { body } = await api.nobody.post('/auth/verify', second.enter);
  assert.equal(body.user.email, NEWCOMER.email);
});

test('someone invited as a guest follows the contract once verified', async (t) => {
  const api = await startApi(t);
  const holder = await api.household();
  await holder.post(`/contracts/${holder.meters[0].id}/guests`, { email: NEWCOMER.email });
  await api.sendMails();
  const { token, isGuest } = await signUp(api);
  assert.equal(isGuest, true);
  assert.equal((await api.as(token).get('/meters')).body.meters[0].role, 'guest');
});

test("mail comes in the person's language, as text and HTML", async (t) => {
  const api = await startApi(t);
  const croatian = api.as(null, { headers: { 'accept-language': 'hr-HR' } });
  const { mail } = await askForCode(api, '/auth/register', NEWCOMER, croatian);
  assert.match(mail.subject, /^\d{6} – Potvrdite svoju e-adresu$/);
  assert.match(mail.text, /Kod vrijedi 10 minuta/);
  assert.ok(mail.html.includes('lang="hr"') && mail.html.includes(codeIn(mail)));
});

test('abandoned attempts and old counters are purged, and open ones kept', async (t) => {
  const api = await startApi(t);
  await register(api);
  api.advance(DAY_MS - MINUTE_MS);
  await register(api, { email: 'later@example.com' });
  api.advance(MINUTE_MS);
  await purgeExpired(api.ctx);
  const left = async () => [
    ...(await rowsOf(api, 'attempts')).map(({ email }) => email),
    ...(await rowsOf(api, 'tallies')).map(({ subject }) => subject),
  ];
  assert.deepEqual(await left(), ['later@example.com', 'later@example.com']);

  await forgetAddress(api.ctx, 'later@example.com');
  assert.deepEqual(await left(), []);
});
