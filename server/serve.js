import { createApp } from './app.js';
import { drain } from './http/connections.js';
import { startJobs } from './jobs/scheduler.js';
import { startMailer } from './mail/mailer.js';

// Under the 30 s that Kubernetes and most service managers wait before they kill.
const GRACE_MS = 25_000;

/** Starts HTTP, mail delivery and jobs. `stop` lets what is under way finish, then closes all. */
export async function serve(ctx, app = createApp(ctx)) {
  const address = await app.listen({ host: ctx.config.host, port: ctx.config.port });
  ctx.config.publicUrl ??= address;
  const stopMailer = startMailer(ctx);
  const stopJobs = await startJobs(ctx);
  return {
    address,
    async stop() {
      await Promise.all([drain(app), stopMailer(), stopJobs()]);
      await ctx.db.destroy();
    },
  };
}

export function stopOnSignal(stop) {
  let stopping;
  async function stopAndExit() {
    setTimeout(() => {
      console.error('Stopped with work still under way. Its transactions are rolled back.');
      process.exit(1);
    }, GRACE_MS);
    await stop();
    process.exit(0);
  }
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (stopping ??= stopAndExit()));
  }
}
