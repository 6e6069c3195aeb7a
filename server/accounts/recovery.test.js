import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '#rules/calendar.js';
import {
  askForCode,
  NEW_PASSWORD,
  NEWCOMER,
  otherThan,
  repeat,
  secretIn,
  statusesOf,
} from '../testing/accounts.js';
import { startApi } from '../testing/api.js';

async function start(t) {
  const api = await startApi(t);
  const ana = await api.household({ meters: [] });
  const { email } = ana;
  return {
    api,
    ana,
    forgot: () => askForCode(api, '/auth/forgot', { email }),
    byCode: (enter, password = NEW_PASSWORD) =>
      api.nobody.post('/auth/reset', { ...enter, password }),
    byLink: (mail, password = NEW_PASSWORD) =>
      api.nobody.post('/auth/reset/link', { secret: secretIn(mail), password }),
    signIn: (password) => api.nobody.post('/auth/login', { email, password }),
  };
}

test('a reset ends signed in, ends the other sessions, and sends a notice', async (t) => {
  const { api, ana, forgot, byCode, byLink, signIn } = await start(t);
  const [earlier, { enter, mail }] = await repeat(2, forgot);
  const { body } = await byCode(enter);

  assert.equal((await api.as(body.token).get('/me')).status, 200);
  assert.equal((await ana.get('/me')).status, 401);
  assert.equal((await signIn(ana.password)).status, 401);
  assert.equal((await signIn(NEW_PASSWORD)).status, 200);
  const notices = await api.sendMails();
  assert.deepEqual(
    notices.map(({ to, subject }) => [to, subject]),
    [[ana.email, 'Your password was changed']],
  );
  const leftovers = [await byCode(enter), await byCode(earlier.enter), await byLink(mail)];
  assert.deepEqual(statusesOf(leftovers), [422, 422, 422]);
});

test('a refused password spends neither code nor link, and tells a guesser nothing', async (t) => {
  const { forgot, byCode, byLink } = await start(t);
  const { enter, mail } = await forgot();
  const guessed = await byCode({ ...enter, code: otherThan(enter.code) }, 'AnaHorvat1956');
  assert.deepEqual(Object.keys(guessed.body.fields), ['code']);

  for (const { body } of await repeat(6, () => byCode(enter, 'AnaHorvat1956'))) {
    assert.match(body.fields.password, /your name/);
  }
  assert.match((await byLink(mail, 'Password1234')).body.fields.password, /too common/);
  assert.equal((await byCode(enter)).status, 200);
});

test('a link works once, also when raced, and for two hours', async (t) => {
  const { api, forgot, byLink } = await start(t);
  const old = await forgot();
  assert.match(old.mail.text, /https:\/\/app\.example\.com\/reset-password#secret=[\w-]{43}\n/);
  api.advance(1);
  const fresh = await forgot();
  api.advance(2 * HOUR_MS - 1);
  assert.equal((await byLink(old.mail)).body.code, 'link_gone');
  const raced = await Promise.all([1, 2, 3].map(() => byLink(fresh.mail)));
  assert.deepEqual(statusesOf(raced), [200, 422, 422]);
});

test('a stranger who spends every allowance cannot keep the owner out', async (t) => {
  const { api, ana, forgot, byLink, signIn } = await start(t);
  const register = () => askForCode(api, '/auth/register', { ...NEWCOMER, email: ana.email });
  const attempts = await repeat(5, register);
  const guess = ({ enter }) => api.nobody.post('/auth/verify', { ...enter, code: '000000' });
  await Promise.all(attempts.map((attempt) => repeat(4, () => guess(attempt))));
  assert.equal((await guess(attempts[0])).status, 429);

  api.advance(59 * MINUTE_MS);
  await repeat(10, () => signIn('a wrong guess'));
  assert.equal((await signIn(ana.password)).status, 429);
  assert.equal((await forgot()).answer.status, 429);

  assert.equal((await byLink(attempts[0].mail)).status, 200);
  assert.equal((await signIn(NEW_PASSWORD)).status, 200);
});

test('a code does only what it was sent for, at the address it was meant for', async (t) => {
  const { api, ana, forgot, byCode } = await start(t);
  const registration = await askForCode(api, '/auth/register', NEWCOMER);
  assert.equal((await byCode(registration.enter)).body.code, 'attempt_gone');

  const { enter } = await forgot();
  assert.equal((await api.nobody.post('/auth/verify', enter)).body.code, 'attempt_gone');
  api.advance(MINUTE_MS);
  const resent = await askForCode(api, '/auth/resend', { ...enter, email: NEWCOMER.email });
  assert.equal(resent.mail.to, ana.email);
});
