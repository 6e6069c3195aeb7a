import { randomUUID } from 'node:crypto';
import { mixed } from 'yup';
import { DOCUMENTS, FILE_TOO_LARGE, MAX_FILE_BYTES } from '#rules/attachments.js';
import { REQUIRED } from '#rules/schemas/check.js';
import { line } from '#rules/schemas/fields.js';
import { MILESTONE_STATES, SOLAR_MILESTONES } from '#rules/solar.js';
import { sniff } from '../../files/sniff.js';
import { deleteFiles, saveFile } from '../../files/store.js';
import { invalidInput, notFound } from '../../refusal.js';
import { choice, customerNumber, day, id, paragraphs } from '../fields.js';
import { findCustomer } from '../lookup.js';

/** What has been published for a customer, which is nothing until the first change. */
async function showProject({ db }, customer) {
  const project = db.selectFrom('solarProjects').where('customerId', '=', customer.id);
  const partsIn = (table) => db.selectFrom(table).where('projectId', 'in', project.select('id'));
  const { notes = '' } = (await project.select('notes').executeTakeFirst()) ?? {};
  const milestones = await partsIn('solarMilestones').select(['key', 'state', 'date']).execute();
  const documents = await partsIn('solarDocuments')
    .innerJoin('files', 'files.id', 'solarDocuments.fileId')
    .select(['id', 'name'])
    .orderBy('createdAt')
    .execute();
  const place = ({ key }) => SOLAR_MILESTONES.indexOf(key);
  return { notes, milestones: milestones.toSorted((a, b) => place(a) - place(b)), documents };
}

/** Makes `change(ctx, projectId, input)` an action's `run`. The first change starts the project. */
const changing = (change) => async (ctx, input) => {
  const customer = await findCustomer(ctx, input.customer);
  const { id } = await ctx.db
    .insertInto('solarProjects')
    .values({ id: randomUUID(), customerId: customer.id })
    .onConflict((conflict) =>
      conflict.column('customerId').doUpdateSet({ customerId: customer.id }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  await change(ctx, id, input);
  return showProject(ctx, customer);
};

const setMilestone = ({ db }, projectId, { milestone, state, date = null }) =>
  db
    .insertInto('solarMilestones')
    .values({ projectId, key: milestone, state, date })
    .onConflict((conflict) => conflict.columns(['projectId', 'key']).doUpdateSet({ state, date }))
    .execute();

const setNotes = ({ db }, projectId, { notes }) =>
  db.updateTable('solarProjects').set({ notes }).where('id', '=', projectId).execute();

async function attach(ctx, projectId, { title, file }) {
  if (file.length > MAX_FILE_BYTES) throw invalidInput({ file: FILE_TOO_LARGE });
  const type = await sniff(file);
  if (!type) throw invalidInput({ file: DOCUMENTS.wrongType }, 'wrong_file_type');
  const name = `${title.replace(/\.(pdf|png|jpe?g)$/i, '')}.${type.ext}`;
  const fileId = await saveFile(ctx, { name, contentType: type.mime, bytes: file });
  await ctx.db.insertInto('solarDocuments').values({ projectId, fileId }).execute();
}

async function detach(ctx, projectId, { id }) {
  const document = await ctx.db
    .selectFrom('solarDocuments')
    .select('fileId')
    .where((eb) => eb.and({ projectId, fileId: id }))
    .executeTakeFirst();
  if (!document) throw notFound();
  await deleteFiles(ctx, [id]);
}

const customer = customerNumber();

export const solarActions = [
  {
    command: 'solar show <customer>',
    route: 'GET /customers/:customer/solar',
    summary: "Show a customer's solar project",
    input: { customer },
    readOnly: true,
    run: async (ctx, input) => showProject(ctx, await findCustomer(ctx, input.customer)),
  },
  {
    command: 'solar milestone <customer> <milestone>',
    route: 'PUT /customers/:customer/solar/milestones/:milestone',
    summary: "Set a milestone's state and date",
    input: {
      customer,
      milestone: choice(SOLAR_MILESTONES, 'the milestone').required(REQUIRED),
      state: choice(MILESTONE_STATES, 'its state').required(REQUIRED),
      date: day('when it was done or is planned, as 2026-11-25'),
    },
    recorded: ['state', 'date'],
    run: changing(setMilestone),
  },
  {
    command: 'solar notes <customer>',
    route: 'PUT /customers/:customer/solar/notes',
    summary: "Replace a solar project's notes",
    input: { customer, notes: paragraphs(5000, 'the notes; empty clears them').defined(REQUIRED) },
    run: changing(setNotes),
  },
  {
    command: 'solar attach <customer>',
    route: 'POST /customers/:customer/solar/documents',
    summary: 'Add a document to a solar project',
    input: {
      customer,
      title: line(100).required(REQUIRED).label('the name that the customer sees'),
      file: mixed().required(DOCUMENTS.wrongType).label('a PDF, JPEG or PNG file'),
    },
    upload: true,
    run: changing(attach),
  },
  {
    command: 'solar detach <customer> <id>',
    route: 'DELETE /customers/:customer/solar/documents/:id',
    summary: 'Erase a document of a solar project',
    input: { customer, id: id("the document's id") },
    run: changing(detach),
  },
];
