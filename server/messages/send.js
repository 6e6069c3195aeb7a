import { randomUUID } from 'node:crypto';
import { write } from '../db/write.js';

/**
 * Puts up to 1,000 messages in inboxes. Each is `{ userId, kind, title, body, billId?, onceKey? }`
 * with texts as `{ en, hr }`. A null `userId` means everyone; a used `onceKey` is passed over.
 */
export async function sendMessages(ctx, messages) {
  if (messages.length === 0) return;
  const rows = messages.map(({ userId, kind, title, body, billId = null, onceKey = null }) => ({
    id: randomUUID(),
    userId,
    kind,
    titleHr: title.hr,
    titleEn: title.en,
    bodyHr: body.hr,
    bodyEn: body.en,
    billId,
    onceKey,
    sentAt: ctx.clock.now(),
  }));
  await write(ctx, ({ db }) =>
    db
      .insertInto('messages')
      .values(rows)
      .onConflict((conflict) => conflict.column('onceKey').doNothing())
      .execute(),
  );
}
