import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { saveFile } from '../files/store.js';
import { startApi } from '../testing/api.js';

test('a project shows all six milestones in order, its notes and its documents', async (t) => {
  const { ctx, household } = await startApi(t);
  const ana = await household();
  const projectId = randomUUID();
  const bytes = Buffer.from('%PDF-1.7');
  const fileId = await saveFile(ctx, { name: 'Plan.pdf', contentType: 'application/pdf', bytes });
  const add = (table, row) => ctx.db.insertInto(table).values(row).execute();
  await add('solarProjects', { id: projectId, customerId: ana.customer.id, notes: '5 kW' });
  await add('solarMilestones', { projectId, key: 'design', state: 'done', date: '2026-10-01' });
  await add('solarDocuments', { projectId, fileId });

  const [{ milestones, notes, documents }] = (await ana.get('/solar')).body.projects;

  assert.deepEqual(milestones.slice(0, 2), [
    { key: 'contractSigned', state: 'pending', date: null },
    { key: 'design', state: 'done', date: '2026-10-01' },
  ]);
  assert.deepEqual([milestones.length, notes, documents[0].name], [6, '5 kW', 'Plan.pdf']);
  assert.deepEqual((await ana.get(`/solar/documents/${documents[0].id}`)).bytes, bytes);

  const guest = await household({ meters: [], follows: [ana.meters[0].id] });
  assert.deepEqual((await guest.get('/solar')).body, {
    isLinked: false,
    needsLinkCode: false,
    projects: [],
  });
  assert.deepEqual((await (await household()).get('/solar')).body, {
    isLinked: true,
    needsLinkCode: false,
    projects: [],
  });
});
