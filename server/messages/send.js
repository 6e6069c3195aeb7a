import { randomUUID } from 'node:crypto';
import { wantsKind } from '#rules/messages.js';
import { write } from '../db/write.js';
import { prefsByUser } from './prefs.js';

/**
 * Puts up to 1,000 messages in inboxes. Each is `{ userId, kind, title, body }` with texts as
 * `{ en, hr }`, and may have `billId`, `linkId` and `onceKey`. A null `userId` means everyone.
 * A used `onceKey` is passed over, and so is a user who has switched that kind off.
 */
export async function sendMessages(ctx, messages) {
  const prefs = await prefsByUser(ctx, messages.map(({ userId }) => userId).filter(Boolean));
  const sentAt = ctx.clock.now();
  const rows = messages
    .filter(({ userId, kind }) => wantsKind(prefs.get(userId), kind))
    .map(({ userId, kind, title, body, billId = null, linkId = null, onceKey = null }) => ({
      id: randomUUID(),
      userId,
      kind,
      titleHr: title.hr,
      titleEn: title.en,
      bodyHr: body.hr,
      bodyEn: body.en,
      billId,
      contractId:
        billId && ctx.db.selectFrom('bills').select('contractId').where('id', '=', billId),
      linkId,
      onceKey,
      sentAt,
    }));
  if (rows.length === 0) return;
  await write(ctx, ({ db }) =>
    db
      .insertInto('messages')
      .values(rows)
      .onConflict((conflict) => conflict.column('onceKey').doNothing())
      .execute(),
  );
}
