import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '#rules/calendar.js';
import { startApi } from '../testing/api.js';
import { formOf, PDF, picture, storedFiles } from '../testing/uploads.js';

const PREVIOUS = { day: '2026-10-10', valueHigh: 12000 };

async function start(t, meter = {}) {
  const api = await startApi(t);
  const ana = await api.household({ meters: [{ readings: [PREVIOUS], ...meter }] });
  const meterId = ana.meters[0].id;
  const submit = (values) => ana.post('/readings', { meterId, ...values });
  const history = async () => (await ana.get(`/meters/${meterId}/readings`)).body.readings;
  return { api, ana, meterId, submit, history };
}

test('a reading is saved as submitted, and heads the history', async (t) => {
  const { submit, history } = await start(t);
  const { status, body } = await submit({ valueHigh: '12.345', meterReplaced: true });

  assert.equal(status, 201);
  const { valueHigh, valueLow, state, needsReview } = body.reading;
  assert.deepEqual([valueHigh, valueLow, state, needsReview], [12345, null, 'submitted', false]);
  const readings = await history();
  assert.deepEqual(readings[0], body.reading);
  assert.equal(readings[1].valueHigh, 12000);
});

test("a renewed contract goes on from its holder's last reading, and a buyer's does not", async (t) => {
  const api = await startApi(t);
  const code = '0100123456';
  const readings = [{ day: '2026-05-30', valueHigh: 12000 }];
  const ended = { code, startDate: '2024-01-01', endDate: '2026-05-31', readings };
  const next = { code, startDate: '2026-06-01' };
  const ana = await api.household({ meters: [ended, next] });
  const buyer = await api.household({ meters: [next] });
  const meterId = ana.meters[1].id;

  const { readings: cached } = (await ana.get('/snapshot')).body.details[meterId];
  assert.deepEqual(
    cached.map(({ valueHigh }) => valueHigh),
    [12000],
  );
  const lower = await ana.post('/readings', { meterId, valueHigh: 11900 });
  assert.equal(lower.body.code, 'lower_than_previous');
  assert.deepEqual((await buyer.get(`/meters/${buyer.meters[0].id}/readings`)).body.readings, []);
});

test('a lower value is saved only for a replaced meter, and flagged for review', async (t) => {
  const { submit } = await start(t);
  const refused = await submit({ valueHigh: 11900 });
  assert.deepEqual([refused.status, refused.body.code], [422, 'lower_than_previous']);
  assert.match(refused.body.fields.valueHigh, /12,000/);

  const { reading } = (await submit({ valueHigh: 11900, meterReplaced: true })).body;
  assert.deepEqual([reading.state, reading.needsReview], ['submitted', true]);
});

test('a value that no meter shows is refused under its field', async (t) => {
  const { submit, history } = await start(t);
  for (const valueHigh of [12345678, -1, '', 'abc', null, undefined, [13000], {}, true, 1e21]) {
    const { status, body } = await submit({ valueHigh });
    assert.deepEqual([status, Object.keys(body.fields)], [422, ['valueHigh']], `${valueHigh}`);
  }
  const { body } = await submit({ valueHigh: 13000, valueLow: 5 });
  assert.deepEqual(body.fields, { valueLow: 'This meter has one register' });
  assert.equal((await submit({ meterId: 'mine', valueHigh: 13000 })).status, 422);
  assert.equal((await history()).length, 1);
  assert.equal((await submit({ valueHigh: 9_999_999 })).status, 201);
});

test('a dual-tariff meter needs both registers, each no lower than before', async (t) => {
  const readings = [{ ...PREVIOUS, valueLow: 6000 }];
  const { submit } = await start(t, { registers: 'dual', readings });
  const faulty = async (values) => Object.keys((await submit(values)).body.fields);

  assert.deepEqual(await faulty({ valueHigh: 12100 }), ['valueLow']);
  assert.deepEqual(await faulty({ valueHigh: 12100, valueLow: 5999 }), ['valueLow']);
  const { body } = await submit({ valueHigh: 12100, valueLow: '6050,5' });
  assert.equal(body.reading.valueLow, 6050.5);
});

test('of readings that race, one is saved, and the others are told which', async (t) => {
  const { api, ana, meterId } = await start(t);
  const photo = [await picture().png().toBuffer()];
  const answers = await Promise.all(
    [12100, 12200, 12300].map((valueHigh) =>
      ana.post('/readings', formOf({ meterId, valueHigh, photo })),
    ),
  );

  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 409, 409]);
  assert.equal(new Set(answers.map(({ body }) => body.reading.id)).size, 1);
  assert.equal((await storedFiles(api.ctx)).length, 1);
});

test("the day is Zagreb's, and a rejected or imported reading does not use it up", async (t) => {
  const today = { day: '2026-11-10', valueHigh: 12000 };
  const readings = [today, { ...today, source: 'app', state: 'rejected' }];
  const { api, submit } = await start(t, { readings });
  const statusAt = async (instant) => {
    api.setTime(instant);
    return (await submit({ valueHigh: 12100 })).status;
  };

  assert.equal(await statusAt('2026-11-10T10:00:00Z'), 201);
  assert.equal(await statusAt('2026-11-10T22:59:59Z'), 409);
  assert.equal(await statusAt('2026-11-10T23:00:00Z'), 201);
});

test("another holder's reading at the metering point uses up the day, unseen", async (t) => {
  const { api, submit } = await start(t, { code: '0100123456' });
  const next = await api.household({ meters: [{ code: '0100123456' }] });
  await submit({ valueHigh: 12100 });

  const { status, body } = await next.post('/readings', {
    meterId: next.meters[0].id,
    valueHigh: 1,
  });
  assert.deepEqual([status, body.reading], [409, undefined]);
});

test('a refused photo does not use up the day', async (t) => {
  const { ana, meterId } = await start(t);
  const send = (photo) => ana.post('/readings', formOf({ meterId, valueHigh: '12 100', photo }));

  assert.deepEqual((await send([PDF])).body.fields, { photo: 'Attach a JPEG or PNG photo' });
  assert.equal((await send([await picture().jpeg().toBuffer()])).status, 201);
});

test('guests, strangers and holders of an ended contract submit nothing', async (t) => {
  const { api, meterId } = await start(t);
  const guest = await api.household({ follows: [meterId], meters: [{ endDate: '2026-01-31' }] });
  const stranger = await api.household();
  const send = async (who, id) =>
    (await who.post('/readings', { meterId: id, valueHigh: 13000 })).status;

  assert.equal(await send(guest, meterId), 403);
  assert.equal((await guest.get(`/meters/${meterId}/readings`)).status, 403);
  assert.equal(await send(guest, guest.meters[0].id), 403);
  assert.equal(await send(stranger, meterId), 404);
});

test('the snapshot reaches back to the last accepted reading', async (t) => {
  const readings = Array.from({ length: 40 }, (_, age) => ({
    day: addDays('2026-11-09', -age),
    valueHigh: 13000 - age,
    state: age < 30 ? 'submitted' : 'accepted',
  }));
  const { ana, meterId } = await start(t, { readings });
  const detail = (await ana.get('/snapshot')).body.details[meterId];

  assert.equal(detail.readings.length, 31);
  assert.equal(detail.readings.at(-1).state, 'accepted');
  assert.equal(detail.hasOlderReadings, true);
});
