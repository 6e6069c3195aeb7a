import { sql } from 'kysely';

// Probes come every few seconds and would drown the log.
const probe = (summary) => ({ config: { public: true }, logLevel: 'warn', schema: { summary } });

export function routes(api, ctx) {
  api.get('/health', probe('Readiness: 200 while the database answers, else 503'), async () => {
    await sql`select 1`.execute(ctx.db);
    return { status: 'ok' };
  });

  api.get('/health/live', probe('Liveness: 200 while the process runs'), () => ({ status: 'ok' }));
}
