import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '#rules/calendar.js';
import { repeat, rowsOf, statusesOf } from '../testing/accounts.js';
import { startLinking } from '../testing/linking.js';
import { issueLinkCode } from './linkCodes.js';
import { releaseLink } from './release.js';

const redeem = (person, { code }) => person.post('/meters/link/code', { linkCode: code });

test('a newly proven user replaces the earlier one, who is told and keeps nothing', async (t) => {
  const { api, known, claimant } = await startLinking(t, { emailOnFile: null });
  const [tenant, ana] = await repeat(2, () => claimant());
  const { meter } = (await tenant.link()).body;
  const friend = await api.household({ meters: [], follows: [meter.id] });
  const choice = { delivery: 'email', deliveryEmail: tenant.email };
  await tenant.put(`/contracts/${meter.id}/delivery`, choice);
  await api.sendMails();

  const { body } = await redeem(ana, await issueLinkCode(api.ctx, known.customer.id));
  assert.deepEqual(
    body.meters.map(({ code, contract }) => [code, contract.deliveryEmail]),
    [
      ['0100123456', null],
      ['20345678', null],
    ],
  );
  assert.deepEqual(await tenant.codes(), []);
  assert.deepEqual((await friend.get('/meters')).body.meters, []);
  const [[mail], inbox] = [await api.sendMails(), await tenant.get('/messages')];
  assert.equal(mail.to, tenant.email);
  assert.match(mail.text, /No longer linked: 0100123456/);
  assert.equal(inbox.body.messages[0].title, mail.subject);
  assert.equal((await tenant.link()).body.code, 'claimed');
});

test("a link code works once, for 30 days, in the customer's OIB, until replaced", async (t) => {
  const { api, known, claimant } = await startLinking(t, { emailOnFile: null });
  const [ana, rival] = await repeat(2, () => claimant());
  const issue = () => issueLinkCode(api.ctx, known.customer.id);
  const [replaced, expired] = await repeat(2, issue);
  assert.equal((await redeem(ana, replaced)).body.code, 'wrong_link_code');
  api.advance(30 * DAY_MS);
  assert.equal((await redeem(ana, expired)).status, 422);

  const fresh = await issue();
  const [{ codeHash }] = await rowsOf(api, 'linkCodes');
  assert.match(codeHash, /^\$argon2id\$/);
  assert.equal((await redeem(await claimant(undefined, '12345678903'), fresh)).status, 422);
  const raced = await Promise.all([redeem(ana, fresh), redeem(rival, fresh)]);
  assert.deepEqual(statusesOf(raced), [201, 422]);
  assert.equal((await repeat(11, () => redeem(rival, expired))).at(-1).status, 429);
});

test('a released link takes its proof along, and frees the meter', async (t) => {
  const { api, known, claimant } = await startLinking(t, {
    emailOnFile: null,
    meters: [{ code: '7' }],
  });
  const [first, second] = await repeat(2, () => claimant());
  await redeem(first, await issueLinkCode(api.ctx, known.customer.id));
  const [link] = await rowsOf(api, 'links');
  await releaseLink(api.ctx, link.id);

  assert.deepEqual((await first.get('/meters/offered')).body.offered, []);
  assert.equal((await api.sendMails())[0].to, first.email);
  assert.equal((await second.link()).status, 201);
  await assert.rejects(releaseLink(api.ctx, link.id), { status: 404 });
});
