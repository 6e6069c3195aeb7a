import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS } from '#rules/calendar.js';
import { inboxOf, startOffice } from '../testing/office.js';
import { formOf, picture } from '../testing/uploads.js';

async function start(t) {
  const api = await startOffice(t);
  const readings = [{ day: '2026-10-10', valueHigh: 12000 }];
  const ana = await api.household({ meters: [{ code: '0100123456', readings }] });
  const meterId = ana.meters[0].id;
  const submit = async (fields) =>
    (await ana.post('/readings', formOf({ meterId, ...fields }))).body.reading;
  const history = async () => (await ana.get(`/meters/${meterId}/readings`)).body.readings;
  return { ...api, ana, submit, history };
}

test("the list holds what customers sent, with photos and flags, and not the supplier's own", async (t) => {
  const { office, submit, advance } = await start(t);
  await submit({ valueHigh: '12100,5' });
  advance(DAY_MS);
  await submit({ valueHigh: 7, meterReplaced: true, photo: [await picture().png().toBuffer()] });

  const { items } = (await office.get('/readings?state=submitted')).body;
  assert.deepEqual(
    items.map(({ meterCode, valueHigh, needsReview }) => [meterCode, valueHigh, needsReview]),
    [
      ['0100123456', 12100.5, false],
      ['0100123456', 7, true],
    ],
  );
  assert.deepEqual((await office.get('/readings')).body.items, items);
  assert.deepEqual((await office.get('/readings?flagged=true')).body.items, [items[1]]);
  const photo = await office.get(`/files/${items[1].photoFileId}`);
  assert.equal(photo.headers['content-type'], 'image/jpeg');
});

test('a reading is accepted once, however many try, and its sender is told once', async (t) => {
  const { office, ana, submit, history } = await start(t);
  const { id } = await submit({ valueHigh: 12100 });
  const answers = await Promise.all([1, 2, 3].map(() => office.post(`/readings/${id}/accept`)));

  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409, 409]);
  assert.equal((await history())[0].state, 'accepted');
  const inbox = await inboxOf(ana);
  assert.equal(inbox.length, 1);
  assert.match(inbox[0].body, /10\sNov\s2026 for metering point 0100123456 was accepted/);
});

test('a rejection needs a reason, undoes a mistaken acceptance, and is final', async (t) => {
  const { office, ana, submit, history, advance } = await start(t);
  const { id } = await submit({ valueHigh: 121000 });
  await office.post(`/readings/${id}/accept`);
  advance(1000);

  const refused = await office.post(`/readings/${id}/reject`, { reason: ' ' });
  assert.deepEqual([refused.status, Object.keys(refused.body.fields)], [422, ['reason']]);
  await office.post(`/readings/${id}/reject`, { reason: 'A digit too many' });
  assert.equal((await history())[0].rejectReason, 'A digit too many');
  assert.match((await inboxOf(ana))[0].body, /was rejected.*\n\nA digit too many$/);
  assert.equal((await office.post(`/readings/${id}/accept`)).body.code, 'already_decided');
  assert.equal((await submit({ valueHigh: 12100 })).state, 'submitted');
});

test("the supplier's own readings and unknown ids cannot be decided", async (t) => {
  const { office, history } = await start(t);
  for (const id of [(await history())[0].id, randomUUID(), '17']) {
    assert.equal((await office.post(`/readings/${id}/reject`, { reason: 'No' })).status, 404);
  }
});
