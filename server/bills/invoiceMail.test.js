import assert from 'node:assert/strict';
import { test } from 'node:test';
import { forgetDeliveryChoice } from '../contracts/delivery.js';
import { startApi } from '../testing/api.js';
import { queueInvoiceMails } from './invoiceMail.js';

const E_INVOICE = { delivery: 'email', deliveryEmail: 'racuni@example.com' };

const choose = (holder, choice) => holder.put(`/contracts/${holder.meters[0].id}/delivery`, choice);

const publish = (api, ...households) =>
  queueInvoiceMails(
    api.ctx,
    households.flatMap(({ meters }) => meters.map(({ bills }) => bills[0].id)),
  );

test('a new bill goes to the chosen address with its PDF, and one by post does not', async (t) => {
  const api = await startApi(t);
  const bill = { number: 'R-1', amountCents: 6910, paidCents: 0, dueDate: '2026-11-25' };
  const ana = await api.household({ meters: [{ bills: [bill] }, {}] });
  await choose(ana, E_INVOICE);

  await publish(api, ana);

  const [mail, ...others] = await api.sendMails();
  assert.deepEqual([mail.to, mail.subject, others], ['racuni@example.com', 'Bill R-1', []]);
  assert.match(mail.text, /Amount: 69\.10\s€\s+Due date: 25\sNov\s2026/);
  const [{ filename, content }] = mail.attachments;
  assert.deepEqual([filename, String(content.subarray(0, 5))], ['racun-R-1.pdf', '%PDF-']);
});

test("e-invoices in the supplier's records go to the address on file, or the holder's", async (t) => {
  const api = await startApi(t);
  const unregistered = await api.household({ registered: false, email: 'na.spisu@example.com' });
  const notOnFile = await api.household({ email: 'profil@example.com', emailOnFile: null });
  const unreachable = await api.household({ registered: false, emailOnFile: null });
  const prefersPost = await api.household();
  await api.ctx.db.updateTable('contracts').set({ delivery: 'email' }).execute();
  await choose(prefersPost, { delivery: 'post' });

  await publish(api, unregistered, notOnFile, unreachable, prefersPost);

  const sent = (await api.sendMails()).map(({ to, subject }) => `${to} ${subject.split(' ')[0]}`);
  assert.deepEqual(sent.sort(), ['na.spisu@example.com Račun', 'profil@example.com Bill']);
});

test('a waiting bill is not sent once the holder has gone back to post, or has gone', async (t) => {
  const api = await startApi(t);
  const [ana, ivan] = [await api.household(), await api.household()];
  await Promise.all([choose(ana, E_INVOICE), choose(ivan, E_INVOICE)]);
  await publish(api, ana, ivan);

  await choose(ana, { delivery: 'post' });
  await forgetDeliveryChoice(api.ctx, ivan.meters[0]);

  assert.deepEqual(await api.sendMails(), []);
});
