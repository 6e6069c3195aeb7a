import { sendFile } from '../files/send.js';
import { authorize } from '../meters/access.js';
import { viewBills } from './list.js';
import { billPdf, findBill } from './pdf.js';

export function routes(api, ctx) {
  api.get(
    '/meters/:id/bills',
    { schema: { summary: "A contract's bills, newest first" } },
    async ({ user, params }) => ({ bills: await viewBills(ctx, user, params.id) }),
  );

  api.get(
    '/bills/:id/pdf',
    { schema: { summary: "A bill as a PDF: the supplier's own, or a summary" } },
    async ({ user, params, language }, reply) => {
      const bill = await findBill(ctx, params.id);
      await authorize(ctx, user, bill?.contractId, 'view');
      return sendFile(reply, await billPdf(ctx, bill, language));
    },
  );
}
