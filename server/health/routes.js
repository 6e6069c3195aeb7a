import { sql } from 'kysely';

export function routes(api, ctx) {
  api.get(
    '/health',
    { config: { public: true }, schema: { summary: 'Answers 200 once the database does' } },
    async () => {
      await sql`select 1`.execute(ctx.db);
      return { status: 'ok' };
    },
  );
}
