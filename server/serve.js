import { createApp } from './app.js';
import { startJobs } from './jobs/scheduler.js';
import { startMailer } from './mail/mailer.js';

/** Starts HTTP, mail delivery and jobs. `stop` lets what is under way finish, then closes all. */
export async function serve(ctx) {
  const app = createApp(ctx);
  const address = await app.listen({ host: ctx.config.host, port: ctx.config.port });
  ctx.config.publicUrl ??= address;
  const stopMailer = startMailer(ctx);
  const stopJobs = await startJobs(ctx);
  return {
    address,
    async stop() {
      await Promise.all([app.close(), stopMailer(), stopJobs()]);
      await ctx.db.destroy();
    },
  };
}

export function stopOnSignal(stop) {
  let stopping;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => (stopping ??= stop().then(() => process.exit(0))));
  }
}
