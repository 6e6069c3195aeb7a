import { DAY_MS } from '#rules/calendar.js';
import { deleteFiles } from '../files/store.js';

const KEPT_DAYS = 30;

export function eraseIdCopies(ctx) {
  const expired = ctx.db
    .selectFrom('requestFiles')
    .innerJoin('requests', 'requests.id', 'requestFiles.requestId')
    .select('fileId')
    .where('type', '=', 'addressChange')
    .where('closedAt', '<=', ctx.clock.now(-KEPT_DAYS * DAY_MS));
  return deleteFiles(ctx, expired);
}

export const jobs = [{ name: 'erase ID copies', cron: '20 * * * *', run: eraseIdCopies }];
