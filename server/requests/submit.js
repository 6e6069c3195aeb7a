import { randomUUID } from 'node:crypto';
import { DOCUMENTS } from '#rules/attachments.js';
import { lock, write } from '../db/write.js';
import { cleanUploads } from '../files/clean.js';
import { saveFile } from '../files/store.js';
import { addressChange } from './addressChange.js';
import { findRequest } from './list.js';
import { ownershipTransfer } from './ownershipTransfer.js';

/**
 * Each type can `prepare` a request from what was sent, checking access and input, and may
 * `refuseBeside` the open requests about the same customer or contract.
 */
export const REQUEST_TYPES = { addressChange, ownershipTransfer };

const openAlike = ({ db }, { customerId, contractId }) =>
  db
    .selectFrom('requests')
    .select('userId')
    .where('customerId', '=', customerId)
    .where('contractId', contractId ? '=' : 'is', contractId)
    .where('closedAt', 'is', null)
    .execute();

async function insertRequest(ctx, request, files) {
  const id = randomUUID();
  const payload = JSON.stringify(request.payload);
  await ctx.db
    .insertInto('requests')
    .values({ ...request, id, payload, state: 'submitted', createdAt: ctx.clock.now() })
    .execute();
  for (const file of files) {
    const fileId = await saveFile(ctx, { ...file, userId: request.userId });
    await ctx.db.insertInto('requestFiles').values({ fileId, requestId: id }).execute();
  }
}

/** Saves a request with its files, or answers the one that this `submissionKey` already made. */
export async function submitRequest(ctx, user, input, uploads) {
  const submissionKey = input.submissionKey || randomUUID();
  const saved = (ctx) => findRequest(ctx, user, submissionKey);
  const earlier = await saved(ctx);
  if (earlier) return earlier;

  const { prepare, refuseBeside, fileName } = REQUEST_TYPES[input.type];
  const request = await prepare(ctx, user, { ...input, attachments: uploads });
  const files = await cleanUploads(uploads, DOCUMENTS, fileName);

  return write(ctx, async (ctx) => {
    await lock(ctx, `requests ${request.customerId}`);
    if (!(await saved(ctx))) {
      refuseBeside(await openAlike(ctx, request), user);
      const row = { ...request, type: input.type, userId: user.id, submissionKey };
      await insertRequest(ctx, row, files);
    }
    return saved(ctx);
  });
}
