import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '#rules/calendar.js';
import { askForCode, otherThan, repeat, statusesOf } from '../testing/accounts.js';
import { startLinking } from '../testing/linking.js';

const ON_FILE = 'ana@example.com';

test('the address on file links at once, and is offered the other meters', async (t) => {
  const { claimant } = await startLinking(t, { emailOnFile: ON_FILE });
  const ana = await claimant(ON_FILE);
  const typed = { code: ' 100 123 456', customerNumber: '12-34-56' };
  const { status, body } = await ana.post('/meters/link', typed);
  assert.equal(status, 201);
  assert.deepEqual([body.meter], (await ana.get('/meters')).body.meters);

  const again = await ana.link();
  assert.deepEqual([again.status, again.body.message], [409, 'Already linked']);

  assert.deepEqual(body.offered, (await ana.get('/meters/offered')).body.offered);
  const ids = body.offered.map(({ id }) => id);
  assert.equal((await ana.post('/meters/link/offered', { ids })).body.meters[0].code, '20345678');
  assert.deepEqual((await ana.get('/meters/offered')).body.offered, []);
});

test('every mismatch gets the same answer, and slows only its caller', async (t) => {
  const { api, claimant } = await startLinking(t, { emailOnFile: ON_FILE });
  const [guesser, ana] = [await claimant(), await claimant(ON_FILE)];
  const otherOib = await claimant(undefined, '12345678903');
  const wrong = (changes) => guesser.post('/meters/link', { ...guesser.numbers(), ...changes });
  const answers = [
    await otherOib.link(),
    await wrong({ code: '0100123457' }),
    ...(await repeat(9, (index) => wrong({ customerNumber: `9${index}` }))),
  ];
  for (const { status, body } of answers) {
    assert.equal(status, 422);
    assert.deepEqual(body, {
      code: 'mismatch',
      message: 'Meter code and customer number do not match',
    });
  }
  assert.equal((await guesser.link()).body.retryAfterSeconds, 3600);
  assert.equal((await ana.link()).status, 201);
  api.advance(HOUR_MS);
  assert.equal((await guesser.link()).status, 202);
});

test('another address on file gets a code, which proves only the user who asked', async (t) => {
  const { api, claimant } = await startLinking(t, { emailOnFile: ON_FILE });
  const [ana, tenant] = [await claimant('new@example.org'), await claimant()];
  const first = await askForCode(api, '/meters/link', ana.numbers(), ana);
  assert.deepEqual([first.answer.status, first.answer.body.sentTo], [202, 'a•••@e•••.com']);
  assert.equal(first.mail.to, ON_FILE);
  assert.match(first.mail.text, /new@example\.org asks to link your meter 0100123456/);
  assert.deepEqual(await ana.codes(), []);

  api.advance(MINUTE_MS);
  assert.equal((await tenant.post('/meters/link/resend', first.enter)).status, 422);
  assert.equal((await api.nobody.post('/auth/resend', first.enter)).status, 422);
  const { enter } = await askForCode(api, '/meters/link/resend', first.enter, ana);
  const confirm = (person, code) => person.post('/meters/link/confirm', { ...enter, code });
  assert.equal((await confirm(tenant, enter.code)).status, 422);
  assert.equal((await confirm(ana, otherThan(enter.code))).body.code, 'wrong_code');
  assert.equal((await confirm(ana, enter.code)).body.meter.code, '0100123456');
  assert.equal((await ana.link(1)).status, 201);
});

test("a tenant's requests for codes spend none of the owner's allowances", async (t) => {
  const { api, claimant } = await startLinking(t, { emailOnFile: ON_FILE });
  const [tenant, ana] = [await claimant(), await claimant()];
  assert.deepEqual(
    statusesOf(await repeat(6, () => tenant.link())),
    [202, 202, 202, 202, 202, 429],
  );
  assert.equal((await ana.link()).status, 202);
  assert.equal((await api.nobody.post('/auth/forgot', { email: ON_FILE })).status, 202);
});

test('a code proves nothing once the supplier has corrected the address', async (t) => {
  const { api, claimant } = await startLinking(t, { emailOnFile: 'typo@example.com' });
  const stranger = await claimant();
  const { enter } = await askForCode(api, '/meters/link', stranger.numbers(), stranger);
  await api.ctx.db.updateTable('customers').set({ email: ON_FILE }).execute();
  assert.equal((await stranger.post('/meters/link/confirm', enter)).body.code, 'attempt_gone');
});

test('with no address on file one claimant gets that one meter, also when raced', async (t) => {
  const { known, claimant } = await startLinking(t, { emailOnFile: null });
  const rivals = await repeat(3, () => claimant());
  const answers = await Promise.all(rivals.map((rival) => rival.link()));
  assert.deepEqual(answers.map(({ body }) => body.code).sort(), ['claimed', 'claimed', undefined]);

  const first = rivals[answers.findIndex(({ status }) => status === 201)];
  assert.deepEqual((await first.get('/meters/offered')).body.offered, []);
  const ids = [known.meters[1].id];
  assert.equal((await first.post('/meters/link/offered', { ids })).status, 404);
  assert.deepEqual(await first.codes(), ['0100123456']);
});

test("a link brings the customer's ended contracts there, and nobody else's", async (t) => {
  const code = '0100123456';
  const meters = [{ code, endDate: '2024-12-31' }, { code }, { code: '00100123456', kind: 'gas' }];
  const { api, known, claimant } = await startLinking(t, { emailOnFile: ON_FILE, meters });
  await api.household({ meters: [{ code, months: 3, endDate: '2020-12-31' }] });
  const ana = await claimant(ON_FILE);
  assert.equal((await ana.link()).body.meter.id, known.meters[1].id);
  assert.deepEqual(await ana.codes(), [code, code]);
  assert.equal((await ana.link(2)).body.meter.kind, 'gas');
});
