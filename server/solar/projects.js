import { SOLAR_MILESTONES } from '#rules/solar.js';
import { loadFile } from '../files/store.js';

const linksOf = (db, user) => db.selectFrom('links').where('userId', '=', user.id);

/** A project is the customer's, so it is shown to whoever has linked a meter of theirs. */
const projectsOf = (db, user) =>
  db.selectFrom('solarProjects').where('customerId', 'in', linksOf(db, user).select('customerId'));

const documentsOf = (db, user) =>
  db
    .selectFrom('solarDocuments')
    .innerJoin('files', 'files.id', 'solarDocuments.fileId')
    .where('projectId', 'in', projectsOf(db, user).select('id'));

/** There are several projects only when one person has several customer numbers. */
export async function solarOf({ db }, user) {
  const [link, projects, milestones, documents] = await Promise.all([
    linksOf(db, user).select('id').limit(1).executeTakeFirst(),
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
  return { isLinked: Boolean(link), projects: projects.map(show) };
}

export async function loadSolarDocument(ctx, user, id) {
  const document = await documentsOf(ctx.db, user)
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();
  return document && loadFile(ctx, id);
}
