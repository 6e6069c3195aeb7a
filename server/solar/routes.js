import { sendFile } from '../files/send.js';
import { loadSolarDocument, solarOf } from './projects.js';

export function routes(api, ctx) {
  api.get(
    '/solar',
    { schema: { summary: "The customer's solar project, with milestones, notes and documents" } },
    ({ user }) => solarOf(ctx, user),
  );

  api.get(
    '/solar/documents/:id',
    { schema: { summary: 'A document of the solar project' } },
    async ({ user, params }, reply) =>
      sendFile(reply, await loadSolarDocument(ctx, user, params.id)),
  );
}
