import assert from 'node:assert/strict';
import { test } from 'node:test';
import { write } from '../db/write.js';
import { startApi } from '../testing/api.js';
import { queueMail } from './outbox.js';
import { renderMail } from './render.js';

test('a mail is not queued when its transaction fails', async (t) => {
  const api = await startApi(t);
  const failing = write(api.ctx, async (ctx) => {
    await queueMail(ctx, 'any', {});
    throw new Error('changed my mind');
  });

  await assert.rejects(failing, /changed my mind/);
  assert.deepEqual(await api.ctx.db.selectFrom('outbox').select('id').execute(), []);
});

test("a person's words stay text in a mail, and a code leads the subject", () => {
  const config = { mailFrom: 'a@example.com', supplier: { name: 'A & B' } };
  const content = { to: 'b@example.com', language: 'en', subject: 'Hello', code: '123456' };

  const mail = renderMail(config, { ...content, paragraphs: ['<b>Đurđica</b>'] });

  assert.equal(mail.subject, '123456 – Hello');
  assert.match(mail.html, /&lt;b&gt;Đurđica&lt;\/b&gt;.*A &amp; B/s);
  assert.match(mail.text, /^<b>Đurđica<\/b>\n\n123456/);
});
