import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startOffice } from '../testing/office.js';
import { formOf, PDF, picture, storedFiles } from '../testing/uploads.js';

const ADDRESS = { street: 'Riva', houseNumber: '1', postcode: '21000', city: 'Split' };

async function tablesThatHold({ db }, text) {
  const found = [];
  for (const { name } of await db.introspection.getTables()) {
    const rows = await db.selectFrom(name).selectAll().execute();
    if (JSON.stringify(rows).includes(text)) found.push(name);
  }
  return found;
}

test('a deletion erases everything of the user, and keeps the billing records', async (t) => {
  const { ctx, office, household, nobody, sendMails } = await startOffice(t);
  const neighbour = await household();
  const ana = await household({ emailOnFile: null, follows: [neighbour.meters[0].id] });
  const meterId = ana.meters[0].id;
  const guest = await household({ meters: [], follows: [meterId] });
  const photo = [await picture().png().toBuffer()];
  const traces = [
    await ana.post('/readings', formOf({ meterId, valueHigh: 5, photo })),
    await ana.post('/requests', formOf({ type: 'addressChange', ...ADDRESS, attachments: [PDF] })),
    await ana.put(`/contracts/${meterId}/delivery`, {
      delivery: 'email',
      deliveryEmail: ana.email,
    }),
    await ana.post(`/contracts/${meterId}/guests`, { email: 'invited@example.com' }),
    await nobody.post('/auth/forgot', { email: ana.email }),
    await ana.post('/me/deletion'),
  ];
  assert.ok(traces.every(({ status }) => status < 300));
  await sendMails();

  const { items } = (await office.get('/deletions')).body;
  assert.deepEqual(
    items.map(({ id, customerNumbers }) => [id, customerNumbers]),
    [[ana.user.id, [ana.customer.number]]],
  );
  assert.equal((await office.post(`/deletions/${ana.user.id}/complete`)).status, 200);

  const mails = (await sendMails()).map(({ to, subject }) => [to, subject]);
  assert.deepEqual(mails, [[ana.email, 'Your profile has been deleted']]);
  assert.equal((await ana.get('/meters')).status, 401);
  assert.deepEqual((await guest.get('/meters')).body.meters, []);
  assert.deepEqual(await storedFiles(ctx), []);
  for (const text of [ana.email, 'invited@example.com', 'Riva']) {
    assert.deepEqual(await tablesThatHold(ctx, text), [], text);
  }
  assert.deepEqual(await tablesThatHold(ctx, ana.user.id), ['office_actions']);
  const kept = await tablesThatHold(ctx, meterId);
  assert.deepEqual(kept.sort(), ['bills', 'consumption', 'contracts', 'readings']);
});

test('a user who has not asked cannot be deleted', async (t) => {
  const { office, household } = await startOffice(t);
  const ana = await household();
  assert.equal((await office.post(`/deletions/${ana.user.id}/complete`)).status, 404);
  assert.equal((await ana.get('/meters')).status, 200);
});
