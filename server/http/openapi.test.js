import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startApi } from '../testing/api.js';

test('OpenAPI describes every route from its own schemas', async (t) => {
  const { nobody } = await startApi(t);

  const { paths } = (await nobody.get('/openapi.json')).body;

  const signIn = paths['/api/auth/login'].post;
  const { required } = signIn.requestBody.content['application/json'].schema;
  assert.deepEqual(required.toSorted(), ['email', 'password']);
  assert.deepEqual(signIn.security, []);
  assert.deepEqual(paths['/api/meters/{id}/bills'].get.security, [{ customer: [] }]);
  for (const [path, operations] of Object.entries(paths)) {
    for (const { summary } of Object.values(operations)) assert.ok(summary, path);
  }
});
