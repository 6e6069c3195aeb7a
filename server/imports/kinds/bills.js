import { sql } from 'kysely';
import { addDays } from '#rules/calendar.js';
import { isValidReference } from '#rules/payment.js';
import { queueInvoiceMails } from '../../bills/invoiceMail.js';
import { announceBills } from '../../messages/announce.js';
import { Fault, quoted } from '../problems.js';
import { iban, identifier, optional, paymentModel, paymentReference } from '../read/cells.js';
import { day } from '../read/dates.js';
import { money } from '../read/numbers.js';
import { applyChanges, countChanges, findChanges, isNew } from '../stage/changes.js';
import { check, checkZeros } from '../stage/checks.js';
import { newId } from '../stage/newId.js';
import { UNKNOWN_CONTRACT, withContracts } from '../stage/references.js';
import { differs, inPages } from '../stage/tables.js';
import { addPdfs, attachPdf, dropReplacedPdfs } from './billPdfs.js';

const HISTORY_AFTER_DAYS = 60;
const ANNOUNCED_AT_ONCE = 1000;

const AS_IN_FILE = ['periodFrom', 'periodTo', 'issuedAt', 'dueDate', 'iban', 'model', 'reference'];

const TARGET = {
  table: 'bills',
  changes: 'changedBills',
  key: ['number'],
  inserted: ['id', 'contractId'],
  updated: [...AS_IN_FILE, 'amountCents', 'pdfFileId'],
  merged: { pdfFileId: sql`coalesce(wanted.pdf_file_id, stored.pdf_file_id)` },
  noted: ['place', 'pdf', 'pdfPath', 'stored.pdfFileId as formerPdfFileId'],
};

const MOVED = {
  column: 'contractNumber',
  when: sql`bills.id is not null and ${differs('bills.contractId', 'named.id')}`,
  reason: (row) => `Bill ${quoted(row.billNumber)} belongs to another contract, and cannot move`,
};

function referenceFault({ model, reference }) {
  if (model === 'HR99') return 'Model HR99 takes no reference';
  if (reference === '') return 'The cell is empty';
  return isValidReference('HR00', reference)
    ? `${quoted(reference)} is not an ${model} reference: its check digit is wrong`
    : `${quoted(reference)} is not a reference: that is up to three groups of at most 12 digits, ` +
        'with hyphens between them, and 22 characters in all';
}

export const bills = {
  staged: 'stagedBills',
  key: ['billNumber'],
  subject: 'bill number',
  columns: {
    billNumber: identifier,
    contractNumber: identifier,
    periodFrom: day,
    periodTo: day,
    issuedAt: day,
    dueDate: day,
    amount: money,
    iban,
    model: paymentModel,
    reference: paymentReference,
    pdf: optional({ type: 'text', read: (path) => path }),
  },
  derived: { id: 'uuid', pdfPath: 'text', pdfFileId: 'uuid' },

  complete(row, { pdfFolder }) {
    if (row.periodTo < row.periodFrom) {
      throw new Fault('The period ends before it starts', { column: 'periodTo' });
    }
    if (!isValidReference(row.model, row.reference)) {
      throw new Fault(referenceFault(row), { column: 'reference' });
    }
    row.id = newId();
    attachPdf(row, pdfFolder);
  },

  async plan(ctx) {
    const rows = await withContracts(ctx, this);
    const withStored = rows
      .leftJoin('bills', 'bills.number', 'billNumber')
      .select(['billNumber', 'contractNumber']);
    await check(ctx, withStored, [UNKNOWN_CONTRACT, MOVED]);
    const wanted = rows
      .select(['billNumber as number', 'staged.id', 'named.id as contractId', ...AS_IN_FILE])
      .select(['amount as amountCents', 'place', 'pdf', 'pdfPath', 'pdfFileId']);
    await findChanges(ctx, TARGET, wanted);
    await checkZeros(ctx, TARGET, { column: 'billNumber', alike: ['contractId', 'issuedAt'] });
    return countChanges(ctx, TARGET);
  },

  async merge(ctx) {
    await addPdfs(ctx, TARGET.changes);
    await applyChanges(ctx, TARGET);
    await dropReplacedPdfs(ctx, TARGET.changes);
  },

  /** Tells customers of their new bills, now that payments and delivery are as they will be. */
  async finish(ctx) {
    const news = ctx.db
      .selectFrom(TARGET.changes)
      .select(['place', 'id'])
      .where(isNew)
      .where('issuedAt', '>=', sql.lit(addDays(ctx.clock.today(), -HISTORY_AFTER_DAYS)));
    for await (const page of inPages(ctx, news, ANNOUNCED_AT_ONCE)) {
      const ids = page.map(({ id }) => id);
      await announceBills(ctx, ids);
      await queueInvoiceMails(ctx, ids);
    }
  },
};
