import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '#rules/calendar.js';
import { skipClaimed, write } from '../db/write.js';
import { collectFromSubjects } from '../subjects.js';
import { renderMail } from './render.js';

const LEASE_MS = 2 * MINUTE_MS;
const LONGEST_PAUSE_MS = 30_000;

let composers;

/**
 * Queues mails in the caller's transaction. Each is composed only when it is sent, by
 * `mails[kind](ctx, payload)` from a subject's `mails.js`, so no code waits here in the clear.
 * `bulk` mail lets what a person is waiting for go first. Mail with a `userId` goes with the user.
 */
export async function queueMails(ctx, kind, payloads, { bulk = false, userId = null } = {}) {
  if (payloads.length === 0) return;
  const common = { kind, bulk, userId, dueAt: ctx.clock.now() };
  const rows = payloads.map((payload) => ({
    ...common,
    id: randomUUID(),
    payload: JSON.stringify(payload),
  }));
  await write(ctx, ({ db }) => db.insertInto('outbox').values(rows).execute());
}

export const queueMail = (ctx, kind, payload, options) => queueMails(ctx, kind, [payload], options);

const nextDue = ({ db, clock }, bulk) =>
  db
    .selectFrom('outbox')
    .selectAll()
    .where('bulk', '=', bulk)
    .where('dueAt', '<=', clock.now())
    .orderBy('dueAt')
    .limit(1);

const update = (ctx, id, changes) =>
  write(ctx, ({ db }) => db.updateTable('outbox').set(changes).where('id', '=', id).execute());

/** Takes the next mail for a while, so that other processes leave it alone. */
async function claim(ctx, bulk) {
  // Looking needs no write lock, and mostly finds nothing.
  if (!(await nextDue(ctx, bulk).executeTakeFirst())) return undefined;
  return write(ctx, async (ctx) => {
    const mail = await skipClaimed(ctx, nextDue(ctx, bulk)).executeTakeFirst();
    if (mail) await update(ctx, mail.id, { dueAt: ctx.clock.now(LEASE_MS) });
    return mail;
  });
}

/** The recipient's server has said no for good, so trying again would only repeat it. */
const isUndeliverable = (error) => error.command === 'RCPT TO' && error.responseCode >= 500;

/** Sends one due mail. Answers false when there is none, or when sending failed. */
export async function sendNextMail(ctx, transport) {
  const mail = (await claim(ctx, false)) ?? (await claim(ctx, true));
  if (!mail) return false;
  const { id, kind, payload, tries } = mail;
  try {
    composers ??= Object.assign({}, ...(await collectFromSubjects('mails')));
    // A composer answers nothing when the reason for the mail has gone.
    const content = await composers[kind](ctx, JSON.parse(payload));
    if (content) await transport.sendMail(renderMail(ctx.config, content));
  } catch (err) {
    ctx.log.warn({ err, kind, tries }, 'mail not sent');
    if (!isUndeliverable(err)) {
      const pause = Math.min(1000 * 2 ** tries, LONGEST_PAUSE_MS);
      await update(ctx, id, { tries: tries + 1, dueAt: ctx.clock.now(pause) });
      return false;
    }
  }
  await write(ctx, ({ db }) => db.deleteFrom('outbox').where('id', '=', id).execute());
  return true;
}
