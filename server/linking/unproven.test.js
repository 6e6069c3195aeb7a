import assert from 'node:assert/strict';
import { test } from 'node:test';
import { repeat, statusesOf } from '../testing/accounts.js';
import { RESIDENCE, startLinking } from '../testing/linking.js';
import { runAction } from '../testing/office.js';
import { formOf, PDF } from '../testing/uploads.js';
import { issueLinkCode } from './linkCodes.js';

const ADDRESS = { street: 'Riva', houseNumber: '1', postcode: '21000', city: 'Split' };

const move = (who) =>
  who.post('/requests', formOf({ type: 'addressChange', ...ADDRESS, attachments: [PDF] }));

async function start(t) {
  const { api, known, claimant } = await startLinking(t, { emailOnFile: null });
  const person = await claimant();
  const { meter } = (await person.link()).body;
  const office = (command, input) =>
    runAction(api.ctx, command, { customer: known.customer.number, ...input });
  async function prove(who) {
    const { code } = await issueLinkCode(api.ctx, known.customer.id);
    await who.post('/meters/link/code', { linkCode: code });
  }
  return { claimant, person, meter, office, prove };
}

test("an unproven link shows nothing that is the customer's, until a link code proves it", async (t) => {
  const { person, meter, office, prove } = await start(t);
  const read = async (path) => (await person.get(path)).body;
  const withheld = { isLinked: true, needsLinkCode: true, projects: [] };
  assert.deepEqual(await read('/solar'), withheld);

  const { documents } = await office('solar attach', { title: 'Plan', file: PDF });
  const plan = `/solar/documents/${documents[0].id}`;
  assert.deepEqual(await read('/solar'), withheld);
  assert.equal((await person.get(plan)).status, 404);
  assert.deepEqual(await read('/requests'), {
    requests: [],
    currentAddress: null,
    needsLinkCode: true,
  });
  for (const path of ['/snapshot', '/meters/offered', `/meters/${meter.id}/bills`]) {
    assert.doesNotMatch(JSON.stringify(await read(path)), /Rijeka|"20345678"/);
  }

  await prove(person);
  const { needsLinkCode, projects } = await read('/solar');
  assert.deepEqual([needsLinkCode, projects.length], [false, 1]);
  assert.equal((await person.get(plan)).status, 200);
  assert.deepEqual(await read('/requests'), {
    requests: [],
    currentAddress: RESIDENCE,
    needsLinkCode: false,
  });
});

test('an unproven user can ask for an address change, which the back office completes', async (t) => {
  const { person, office, prove } = await start(t);
  const { request } = (await move(person)).body;
  await office('requests complete', { id: request.id });

  const { requests, currentAddress } = (await person.get('/requests')).body;
  assert.deepEqual([requests[0].state, currentAddress], ['completed', null]);
  await prove(person);
  assert.equal((await person.get('/requests')).body.currentAddress, 'Riva 1, 21000 Split');
});

test("a tenant's open address changes are hidden from the customer, and stop none of theirs", async (t) => {
  const { claimant, person: tenant, prove } = await start(t);
  assert.deepEqual(statusesOf(await repeat(6, () => move(tenant))), [201, 201, 201, 201, 201, 409]);

  const owner = await claimant();
  await prove(owner);
  const { request } = (await move(owner)).body;
  assert.deepEqual((await owner.get('/requests')).body.requests, [request]);
});
