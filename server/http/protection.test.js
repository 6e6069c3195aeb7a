import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startApi } from '../testing/api.js';

test('with an HTTPS address, a page in the clear is redirected and a call refused', async (t) => {
  const { app } = await startApi(t);
  const over = (proto, url) => app.inject({ url, headers: { 'x-forwarded-proto': proto } });

  assert.equal((await over('http', '/bills')).headers.location, 'https://app.example.com/bills');
  assert.equal((await over('http', '/api/supplier')).json().code, 'https_only');
  const { statusCode, headers } = await over('https', '/api/supplier');
  assert.equal(statusCode, 200);
  assert.match(headers['strict-transport-security'], /max-age=31536000/);
  assert.match(headers['content-security-policy'], /^default-src 'self';/);
});

test('only a trusted proxy can say whom a request is from', async (t) => {
  const { as } = await startApi(t, { env: { TRUST_PROXY: '192.0.2.1', RATE_LIMIT: '1' } });
  const status = async (remoteAddress, claimed) => {
    const headers = { 'x-forwarded-for': claimed };
    return (await as(null, { remoteAddress, headers }).get('/supplier')).status;
  };

  assert.equal(await status('192.0.2.1', '198.51.100.1'), 200);
  assert.equal(await status('192.0.2.1', '198.51.100.2'), 200);
  assert.equal(await status('192.0.2.9', '198.51.100.3'), 200);
  assert.equal(await status('192.0.2.9', '198.51.100.4'), 429);
});
