import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { createApp } from '../app.js';
import { startApi } from '../testing/api.js';

const STALL_MS = 600;

test('a stalled upload is dropped, while a slow one and slow work are not', async (t) => {
  const { ctx, logged } = await startApi(t);
  const app = createApp({ ...ctx, config: { ...ctx.config, stallMs: STALL_MS } });
  app.post('/echo', ({ body, query }) => sleep(Number(query.workMs ?? 0), body));
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  t.after(() => app.close());

  async function post(path, send) {
    const headers = { 'content-type': 'text/plain' };
    const upload = request(url + path, { method: 'POST', headers, agent: false });
    const [[response]] = await Promise.all([once(upload, 'response'), send(upload)]);
    return response.resume().statusCode;
  }
  async function trickle(upload) {
    for (let sent = 0; sent < 30; sent += 1) await sleep(STALL_MS / 20, upload.write('x'));
    upload.end();
  }
  const outcomes = await Promise.all([
    post('/echo', (upload) => upload.write('x')).catch(({ code }) => code),
    post('/echo', trickle),
    post(`/echo?workMs=${STALL_MS * 1.5}`, (upload) => upload.end('x')),
  ]);

  assert.deepEqual(outcomes, ['ECONNRESET', 200, 200]);
  assert.doesNotMatch(logged.join(''), /request failed/);
});
