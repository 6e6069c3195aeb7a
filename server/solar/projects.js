import { SOLAR_MILESTONES } from '#rules/solar.js';
import { loadFile } from '../files/store.js';
import { linkedCustomers } from '../linking/customers.js';

/** A project is the customer's, so a link to a meter is not enough to see it. */
const projectsOf = (db, user) =>
  db
    .selectFrom('solarProjects')
    .where(
      'customerId',
      'in',
      db.selectFrom('customers').select('id').where('provenUserId', '=', user.id),
    );

const documentsOf = (db, user) =>
  db
    .selectFrom('solarDocuments')
    .innerJoin('files', 'files.id', 'solarDocuments.fileId')
    .where('projectId', 'in', projectsOf(db, user).select('id'));

/** There are several projects only when one person has several customer numbers. */
export async function solarOf(ctx, user) {
  const { db } = ctx;
  const [customers, projects, milestones, documents] = await Promise.all([
    linkedCustomers(ctx, user),
    projectsOf(db, user).select(['id', 'notes']).orderBy('id').execute(),
    db
      .selectFrom('solarMilestones')
      .selectAll()
      .where('projectId', 'in', projectsOf(db, user).select('id'))
      .execute(),
    documentsOf(db, user)
      .select(['projectId', 'id', 'name', 'contentType', 'createdAt'])
      .orderBy('createdAt', 'desc')
      .orderBy('name')
      .execute(),
  ]);

  const show = (project) => ({
    ...project,
    milestones: SOLAR_MILESTONES.map((key) => {
      const stored = milestones.find((row) => row.projectId === project.id && row.key === key);
      return { key, state: stored?.state ?? 'pending', date: stored?.date ?? null };
    }),
    documents: documents
      .filter(({ projectId }) => projectId === project.id)
      .map(({ projectId, ...document }) => document),
  });
  return {
    isLinked: customers.length > 0,
    // Said whether or not there is a project, since that too is the customer's to know.
    needsLinkCode: customers.some(({ isProven }) => !isProven),
    projects: projects.map(show),
  };
}

export async function loadSolarDocument(ctx, user, id) {
  const document = await documentsOf(ctx.db, user)
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();
  return document && loadFile(ctx, id);
}
