import assert from 'node:assert/strict';
import { test } from 'node:test';
import { announceBills } from '../messages/announce.js';
import { startApi } from '../testing/api.js';
import { migrate } from './migrate.js';

test('a message about a bill that an older release stored still names its meter', async (t) => {
  const { ctx, household } = await startApi(t);
  const ana = await household();
  const [meter] = ana.meters;
  await announceBills(ctx, [meter.bills[0].id]);
  await ctx.db.schema.alterTable('messages').dropColumn('contractId').execute();
  await ctx.db.deleteFrom('migrations').where('name', '=', '120-inbox-reads').execute();

  await migrate(ctx);

  assert.equal((await ana.get('/messages')).body.messages[0].meterId, meter.id);
});

test('a database that a newer release has written is refused', async (t) => {
  const { ctx } = await startApi(t);
  await ctx.db.insertInto('migrations').values({ name: '999-later' }).execute();

  await assert.rejects(migrate(ctx), /newer release/);
});
