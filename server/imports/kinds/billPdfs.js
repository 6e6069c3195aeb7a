import { basename } from 'node:path';
import { deleteFiles } from '../../files/store.js';
import { Fault, quoted } from '../problems.js';
import { locatePdf, readPdf } from '../read/pdf.js';
import { differs, inPages } from '../stage/tables.js';

// The supplier's own PDFs. Only their paths are staged, and only changed ones are stored.

const LISTED_AT_ONCE = 1000;

const hasNewPdf = differs('pdfFileId', 'formerPdfFileId');

/** Checks the PDF that a row names, if any. `folder` is null where none may be read. */
export function attachPdf(row, folder) {
  if (row.pdf && !folder) {
    const reason = 'An upload cannot bring PDFs. Use the import command, or leave this empty.';
    throw new Fault(reason, { column: 'pdf' });
  }
  row.pdfPath = row.pdf && locatePdf(folder, row.pdf);
  row.pdfFileId = row.pdf && readPdf(row).id;
}

/** The bytes of a staged PDF, or null if they are not those that were checked. */
function checkedBytes(bill) {
  try {
    const { id, bytes } = readPdf(bill);
    return id === bill.pdfFileId ? bytes : null;
  } catch (error) {
    if (error instanceof Fault) return null;
    throw error;
  }
}

export async function addPdfs(ctx, changes) {
  const { db, clock, problems } = ctx;
  const bills = db
    .selectFrom(changes)
    .select(['place', 'number as billNumber', 'pdf', 'pdfPath', 'pdfFileId'])
    .where(hasNewPdf);
  for await (const page of inPages(ctx, bills, LISTED_AT_ONCE)) {
    for (const bill of page) {
      const bytes = checkedBytes(bill);
      if (!bytes) problems.add(bill.place, 'pdf', `${quoted(bill.pdf)} changed during the import`);
      problems.refuseIfAny();
      const file = { name: basename(bill.pdfPath), contentType: 'application/pdf', bytes };
      await db
        .insertInto('files')
        .values({ id: bill.pdfFileId, ...file, createdAt: clock.now() })
        .execute();
    }
  }
}

export const dropReplacedPdfs = (ctx, changes) =>
  deleteFiles(ctx, ctx.db.selectFrom(changes).select('formerPdfFileId').where(hasNewPdf));
