import { Cron } from 'croner';
import { HOUR_MS, MINUTE_MS } from '#rules/calendar.js';
import { write } from '../db/write.js';
import { collectFromSubjects } from '../subjects.js';

const POLL_MS = 15_000;
const RETRY_MS = 5 * MINUTE_MS;
// If the process dies in a job, another takes the job up after this long.
const LEASE_MS = HOUR_MS;

const nextRun = ({ clock }, { cron }) =>
  new Cron(cron, { timezone: 'Europe/Zagreb' }).nextRun(new Date(clock.millis())).toISOString();

const enrol = (ctx, job) =>
  write(ctx, ({ db }) =>
    db
      .insertInto('jobs')
      .values({ name: job.name, dueAt: nextRun(ctx, job) })
      .onConflict((conflict) => conflict.doNothing())
      .execute(),
  );

/** Of several processes that saw the job due at `from`, only one moves it. */
const move = (ctx, { name }, from, to) =>
  write(ctx, ({ db }) =>
    db
      .updateTable('jobs')
      .set({ dueAt: to })
      .where('name', '=', name)
      .where('dueAt', '=', from)
      .returning('name')
      .executeTakeFirst(),
  );

async function claimAndRun(ctx, job, dueAt) {
  const leasedUntil = ctx.clock.now(LEASE_MS);
  if (!(await move(ctx, job, dueAt, leasedUntil))) return;
  try {
    await job.run(ctx);
  } catch (err) {
    ctx.log.error({ err, job: job.name }, 'job failed');
    await move(ctx, job, leasedUntil, ctx.clock.now(RETRY_MS));
    return;
  }
  ctx.log.info({ job: job.name }, 'job done');
  await move(ctx, job, leasedUntil, nextRun(ctx, job));
}

/** The schedule is in the database, so a run that fell while every server was down is made up. */
export async function runDueJobs(ctx, jobs) {
  const schedule = await ctx.db.selectFrom('jobs').selectAll().execute();
  for (const job of jobs) {
    const dueAt = schedule.find(({ name }) => name === job.name)?.dueAt;
    if (!dueAt) await enrol(ctx, job);
    else if (dueAt <= ctx.clock.now()) await claimAndRun(ctx, job, dueAt);
  }
}

/**
 * A subject's `jobs.js` exports `jobs`: `[{ name, cron, run(ctx) }]`, in Zagreb time.
 * Answers a function that stops once the jobs under way are done.
 */
export async function startJobs(ctx) {
  const jobs = (await collectFromSubjects('jobs')).flat();
  let round;
  const poll = () => {
    round ??= runDueJobs(ctx, jobs)
      .catch((err) => ctx.log.warn({ err }, 'job schedule not reachable'))
      .finally(() => (round = undefined));
  };
  const timer = setInterval(poll, POLL_MS);
  poll();
  return async () => {
    clearInterval(timer);
    await round;
  };
}
