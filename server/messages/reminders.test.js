import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '#rules/calendar.js';
import { startApi } from '../testing/api.js';
import { announceBills } from './announce.js';
import { remindOfBills } from './reminders.js';

const open = (dueDate) => ({ amountCents: 8000, paidCents: 3000, dueDate });
const inboxOf = async (person, language = 'en') => {
  const headers = { 'accept-language': language };
  return (await person.get('/messages', undefined, { headers })).body.messages;
};
const plain = (text) => text.replaceAll('\u00a0', ' ');

test('a new bill is announced once, to its holder and not to a guest', async (t) => {
  const api = await startApi(t);
  const ana = await api.household({ meters: [{ kind: 'gas', bills: [open('2026-11-25')] }] });
  const unlinked = await api.household({ meters: [{ bills: 1, linked: false }] });
  const [meter] = ana.meters;
  const guest = await api.household({ meters: [], follows: [meter.id] });
  const ids = [meter.bills[0].id, unlinked.meters[0].bills[0].id];

  await announceBills(api.ctx, ids);
  await announceBills(api.ctx, ids);

  const [message, ...others] = await inboxOf(ana, 'hr');
  assert.deepEqual([message.kind, message.billId, message.meterId], ['invoice', ids[0], meter.id]);
  assert.equal(message.title, 'Novi račun za plin');
  assert.equal(plain(message.body), 'Ilica 10, 10000 Zagreb: za platiti 50,00 € do 25.11.2026.');
  assert.deepEqual([others, await inboxOf(guest), await inboxOf(unlinked)], [[], [], []]);
});

test('a credit asks for no payment, and its message goes when the link does', async (t) => {
  const api = await startApi(t);
  const ana = await api.household({ meters: [{ bills: [{ amountCents: -1250 }] }] });

  await announceBills(api.ctx, [ana.meters[0].bills[0].id]);
  assert.match(plain((await inboxOf(ana))[0].body), /a credit of 12.50 €. There is nothing to pay/);

  await api.ctx.db.deleteFrom('links').execute();
  assert.deepEqual(await inboxOf(ana), []);
});

test('the inbox gets one reminder when the five days start and one when overdue', async (t) => {
  const api = await startApi(t, { now: '2026-11-10T08:00:00Z' });
  const paid = { dueDate: '2026-11-17' };
  const ana = await api.household({ meters: [{ bills: [open('2026-11-17'), paid] }] });

  for (let day = 0; day < 20; day++) {
    await Promise.all([remindOfBills(api.ctx), remindOfBills(api.ctx)]);
    api.advance(DAY_MS);
  }

  assert.deepEqual(
    (await inboxOf(ana)).map(({ sentAt, title }) => [sentAt.slice(0, 10), title]),
    [
      ['2026-11-18', 'Your electricity bill is overdue'],
      ['2026-11-12', 'Your electricity bill is due soon'],
    ],
  );
});

test('a late run catches up on more bills than one batch holds, but not on old ones', async (t) => {
  const api = await startApi(t);
  const bills = [...Array(90).fill(open('2026-11-12')), ...Array(90).fill(open('2026-11-05'))];
  const meters = Array(3).fill({ bills: [...bills, open('2026-09-01')], months: 1 });
  const ana = await api.household({ meters });

  await remindOfBills(api.ctx);

  assert.equal((await ana.get('/meters')).body.unreadMessages, 540);
});
