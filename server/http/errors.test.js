import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startApi } from '../testing/api.js';

test('bad input gets a refusal in the language asked for', async (t) => {
  const { nobody } = await startApi(t);
  const headers = { 'accept-language': 'de-DE,hr;q=0.8' };

  const { status, body } = await nobody.post('/auth/login', { email: 'ana' }, { headers });

  assert.equal(status, 422);
  assert.deepEqual(body.fields, {
    email: 'Upišite adresu poput ana@primjer.hr',
    password: 'Ispunite ovo polje',
  });
});

test('odd bodies are refused without being echoed', async (t) => {
  const { nobody } = await startApi(t);
  const headers = { 'content-type': 'application/json' };
  const bodies = [
    '{',
    'null',
    '[]',
    '{"constructor":1}',
    '{"email":"a@example.com","password":{"tajna":1}}',
    '{"email":"a@example.com","password":"tajna\\u0000"}',
  ];
  for (const body of bodies) {
    const { status, bytes } = await nobody.post('/auth/login', body, { headers });
    assert.equal(status, 422, body);
    assert.ok(!bytes.includes('tajna'));
  }
});

test('a body past the limit, a malformed id and an unknown path are each refused', async (t) => {
  const ana = await (await startApi(t)).household();

  assert.equal((await ana.post('/auth/login', { email: 'a'.repeat(70_000) })).status, 413);
  assert.equal((await ana.get('/meters/1/bills')).status, 404);
  assert.equal((await ana.get('/nothing')).body.code, 'not_found');
});

test('past the rate limit, the answer says how long to wait', async (t) => {
  const { nobody } = await startApi(t, { env: { RATE_LIMIT: '1' } });
  await nobody.get('/supplier');

  const { status, body } = await nobody.get('/supplier');

  assert.equal(status, 429);
  assert.match(body.message, /Try again in \d+ s/);
});
