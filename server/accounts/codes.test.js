import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '#rules/calendar.js';
import { sendNextMail } from '../mail/outbox.js';
import {
  askForCode,
  codeIn,
  NEWCOMER,
  otherThan,
  repeat,
  rowsOf,
  statusesOf,
} from '../testing/accounts.js';
import { startApi } from '../testing/api.js';

async function start(t) {
  const api = await startApi(t);
  const register = () => askForCode(api, '/auth/register', NEWCOMER);
  const verify = (enter) => api.nobody.post('/auth/verify', enter);
  const guess = (enter) => verify({ ...enter, code: otherThan(enter.code) });
  const resend = ({ attemptId }) => askForCode(api, '/auth/resend', { attemptId });
  return { api, register, verify, guess, resend };
}

test('a code is used once, also when raced', async (t) => {
  const { api, register, verify } = await start(t);
  const { enter } = await register();
  const answers = await Promise.all([1, 2, 3].map(() => verify(enter)));
  assert.deepEqual(statusesOf(answers), [200, 422, 422]);
  assert.equal((await verify(enter)).body.code, 'attempt_gone');
  assert.equal((await rowsOf(api, 'sessions')).length, 1);
});

test('a code lasts ten minutes', async (t) => {
  const { api, register, verify } = await start(t);
  const old = await register();
  api.advance(1);
  const fresh = await register();
  api.advance(10 * MINUTE_MS - 1);
  assert.equal((await verify(old.enter)).body.code, 'code_expired');
  assert.equal((await verify(fresh.enter)).status, 200);
});

test('a code allows five tries, however many are sent at once', async (t) => {
  const { api, register, verify, guess } = await start(t);
  const [spent, saved] = await repeat(2, register);
  await Promise.all(Array.from({ length: 8 }, () => guess(spent.enter)));
  assert.equal((await rowsOf(api, 'tallies')).filter(({ name }) => name === 'code').length, 5);
  assert.equal((await verify(spent.enter)).body.code, 'code_spent');

  await repeat(4, () => guess(saved.enter));
  assert.equal((await verify(saved.enter)).status, 200);
});

test('a resend waits a minute, and kills the last code', async (t) => {
  const { api, register, verify, resend } = await start(t);
  const first = await register();
  api.advance(59_000);
  const early = await resend(first.enter);
  assert.deepEqual([early.answer.status, early.answer.headers['retry-after']], [429, '1']);
  assert.equal(early.mail, undefined);

  api.advance(1000);
  await api.nobody.post('/auth/resend', first.enter);
  assert.equal((await verify(first.enter)).body.code, 'wrong_code');
  const [mail] = await api.sendMails();
  const spaced = codeIn(mail).replace(/^\d{3}/, '$& ');
  assert.equal((await verify({ ...first.enter, code: spaced })).status, 200);
});

test('an address gets five mails an hour, however they are asked for', async (t) => {
  const { api, register, resend } = await start(t);
  const { enter } = await register();
  api.advance(MINUTE_MS);
  await resend(enter);
  const asked = await Promise.all(
    [1, 2, 3, 4, 5].map(() => api.nobody.post('/auth/forgot', NEWCOMER)),
  );
  assert.deepEqual(statusesOf(asked), [202, 202, 202, 429, 429]);
  assert.equal((await register()).answer.body.message, 'Too many tries. Try again in 59 min.');

  api.advance(HOUR_MS - MINUTE_MS);
  assert.equal((await register()).answer.status, 202);
});

test('an address allows twenty wrong guesses a day, over all its attempts', async (t) => {
  const { api, register, verify, guess } = await start(t);
  const attempts = await repeat(5, register);
  await Promise.all(attempts.map(({ enter }) => repeat(4, () => guess(enter))));
  const refused = await verify(attempts[0].enter);
  assert.deepEqual([refused.status, refused.body.retryAfterSeconds], [429, 24 * 3600]);

  api.advance(DAY_MS);
  assert.equal((await verify((await register()).enter)).status, 200);
});

test('with SMTP down, one mail goes out once it is back, with a fresh code', async (t) => {
  const { api, verify } = await start(t);
  const down = { sendMail: () => Promise.reject(new Error('connect ECONNREFUSED')) };
  const { attemptId } = (await api.nobody.post('/auth/register', NEWCOMER)).body;
  await sendNextMail(api.ctx, down);
  api.advance(MINUTE_MS);
  await api.nobody.post('/auth/resend', { attemptId });

  api.advance(HOUR_MS);
  const mails = await api.sendMails();
  assert.equal(mails.length, 1);
  assert.equal((await verify({ attemptId, code: codeIn(mails[0]) })).status, 200);
});
