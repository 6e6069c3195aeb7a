import { REQUIRED } from '#rules/schemas/check.js';
import { line } from '#rules/schemas/fields.js';
import { sendMessages } from '../../messages/send.js';
import { notFound, Refusal } from '../../refusal.js';
import { choice, id, paragraphs } from '../fields.js';
import { listing } from '../listing.js';
import { findCustomer } from '../lookup.js';

// Asked for by name, so that a forgotten customer number never writes to everyone.
const EVERYONE = 'all';

/** Someone who has only typed the numbers from a bill may be a tenant, and is not written to. */
async function provenUserOf(ctx, number) {
  const { provenUserId } = await findCustomer(ctx, number);
  if (provenUserId) return provenUserId;
  throw new Refusal(409, 'not_linked', {
    en: 'No profile has proven to be this customer, so nobody would get the message. Give them a link code.',
    hr: 'Nijedan profil nije dokazao da pripada ovom kupcu pa poruku nitko ne bi primio. Izdajte kupcu kod za povezivanje.',
  });
}

async function send(ctx, { to, kind, title, body, titleEn, bodyEn }) {
  const message = {
    kind,
    title: { hr: title, en: titleEn || title },
    body: { hr: body, en: bodyEn || body },
  };
  const userId = to === EVERYONE ? null : await provenUserOf(ctx, to);
  await sendMessages(ctx, [{ ...message, userId }]);
  return { to, state: 'sent' };
}

async function withdraw({ db }, { id }) {
  const { numDeletedRows } = await db
    .deleteFrom('messages')
    .where('id', '=', id)
    .where('userId', 'is', null)
    .executeTakeFirst();
  if (!numDeletedRows) throw notFound();
  return { id, state: 'withdrawn' };
}

export const messageActions = [
  {
    command: 'messages send',
    route: 'POST /messages',
    summary: 'Send a notice or an offer to one customer, or to all',
    input: {
      to: line(40).required(REQUIRED).label(`a customer number, or "${EVERYONE}"`),
      kind: choice(['notice', 'offer'], 'what it is').required(REQUIRED),
      title: line(120).required(REQUIRED).label('the title, in Croatian'),
      body: paragraphs(5000, 'the text, in Croatian').required(REQUIRED),
      titleEn: line(120).label('the title in English, if there is one'),
      bodyEn: paragraphs(5000, 'the text in English, if there is one'),
    },
    recorded: ['to', 'kind'],
    run: send,
  },
  ...listing({
    name: 'messages',
    about: 'the messages that were sent to all',
    table: 'messages',
    time: 'sentAt',
    query: ({ db }) =>
      db
        .selectFrom('messages')
        .select(['id', 'sentAt', 'kind', 'titleHr as title', 'bodyHr as body', 'titleEn', 'bodyEn'])
        .where('userId', 'is', null),
    columns: 'id sentAt kind title body titleEn bodyEn',
  }),
  {
    command: 'messages withdraw <id>',
    route: 'DELETE /messages/:id',
    summary: 'Take a message that was sent to all out of every inbox',
    input: { id: id("the message's id") },
    run: withdraw,
  },
];
