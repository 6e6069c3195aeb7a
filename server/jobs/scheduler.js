import { Cron } from 'croner';
import { collectFromSubjects } from '../subjects.js';

/** A subject's `jobs.js` exports `jobs`: `[{ name, cron, run(ctx) }]`, in Zagreb time. */
export async function startJobs(ctx) {
  const jobs = (await collectFromSubjects('jobs')).flat();
  const timers = jobs.map(({ name, cron, run }) => {
    const report = (err) => ctx.log.error({ err, job: name }, 'job failed');
    return new Cron(cron, { timezone: 'Europe/Zagreb', protect: true, catch: report }, () =>
      run(ctx),
    );
  });
  return async () => timers.forEach((timer) => timer.stop());
}
