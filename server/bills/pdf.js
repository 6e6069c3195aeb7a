import { billFileName } from '#rules/billFile.js';
import { loadFile } from '../files/store.js';
import { paymentsOf, paymentsRecordedThrough } from './payments.js';

/** A bill with what its summary prints of the contract, the metering point and the customer. */
export const findBill = ({ db }, id) =>
  db
    .selectFrom('bills')
    .innerJoin('contracts', 'contracts.id', 'bills.contractId')
    .innerJoin('meteringPoints', 'meteringPoints.id', 'contracts.meteringPointId')
    .innerJoin('customers', 'customers.id', 'contracts.customerId')
    .selectAll('bills')
    .select(['contracts.number as contractNumber', 'fullName as holderName'])
    .select(['code', 'kind', 'address'])
    .where('bills.id', '=', id)
    .executeTakeFirst();

async function summarize(ctx, bill, language) {
  // pdfkit is slow to load, and a supplier with bills of its own never needs it.
  const [{ drawSummary }, payments, recordedThrough] = await Promise.all([
    import('./summaryPdf.js'),
    paymentsOf(ctx, bill.id),
    paymentsRecordedThrough(ctx),
  ]);
  return drawSummary({ bill, payments, recordedThrough, supplier: ctx.config.supplier, language });
}

/** A bill from `findBill` as a file: the supplier's own PDF if one was imported, or our summary. */
export async function billPdf(ctx, bill, language) {
  const own = bill.pdfFileId && (await loadFile(ctx, bill.pdfFileId));
  return {
    name: billFileName(bill, 'pdf'),
    contentType: 'application/pdf',
    bytes: own ? own.bytes : await summarize(ctx, bill, language),
  };
}
