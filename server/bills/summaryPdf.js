import { billBarcode } from '#rules/barcode/hub3.js';
import { isCredit, remainingCents } from '#rules/bills.js';
import { formatDay, formatMoney, formatPeriod } from '#rules/format.js';
import { LABELS } from './labels.js';
import { startDocument } from './pdfPage.js';

/** The bytes of a PDF that sums up a bill from `findBill`, with a barcode for what remains. */
export function drawSummary({ bill, payments, recordedThrough, supplier, language }) {
  const labels = LABELS[language];
  const money = (cents) => formatMoney(cents, language);
  const day = (value) => formatDay(value, language);
  const title = `${labels.summary} ${bill.number}`;
  const page = startDocument({ title, language });

  page.title(supplier.name);
  page.note(`${supplier.street}, ${supplier.place}`);

  page.heading(title);
  page.row(labels.holder, bill.holderName);
  page.row(labels.contract, bill.contractNumber);
  page.row(labels.meter, `${bill.code} (${labels[bill.kind]})`);
  page.row(labels.address, bill.address);
  page.row(labels.period, formatPeriod(bill.periodFrom, bill.periodTo, language));
  page.row(labels.issued, day(bill.issuedAt));
  page.row(labels.due, day(bill.dueDate));
  page.row(isCredit(bill) ? labels.credit : labels.amount, money(Math.abs(bill.amountCents)));
  page.row(labels.paid, money(bill.paidCents));
  page.row(labels.remaining, money(remainingCents(bill)), { strong: true });

  if (remainingCents(bill) > 0) {
    page.heading(labels.payment);
    page.row(labels.payee, supplier.name);
    page.row('IBAN', bill.iban);
    page.row(labels.model, bill.model);
    if (bill.reference) page.row(labels.reference, bill.reference);
    page.barcode(billBarcode(bill, bill, supplier));
    if (recordedThrough) page.note(`${labels.recordedThrough} ${day(recordedThrough)}`);
  } else {
    page.heading(labels.nothingToPay);
  }

  if (payments.length > 0) page.heading(labels.payments);
  for (const { paidAt, amountCents } of payments) page.row(day(paidAt), money(amountCents));
  return page.finish();
}
