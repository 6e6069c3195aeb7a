import { getsEInvoices } from '../contracts/delivery.js';
import { queueMails } from '../mail/outbox.js';

/** Those of the bills whose contract has e-invoices, as a query that selects nothing yet. */
export const eInvoices = ({ db }, billIds) =>
  db
    .selectFrom('bills')
    .innerJoin('contracts', 'contracts.id', 'bills.contractId')
    .where('bills.id', 'in', billIds)
    .where(getsEInvoices);

/** Queues a mail with the PDF for each of up to 1,000 new bills that goes by e-invoice. */
export async function queueInvoiceMails(ctx, billIds) {
  if (billIds.length === 0) return;
  const payloads = await eInvoices(ctx, billIds).select('bills.id as billId').execute();
  await queueMails(ctx, 'invoice', payloads, { bulk: true });
}
