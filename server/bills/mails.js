import { isCredit, remainingCents } from '#rules/bills.js';
import { formatDay, formatMoney, formatPeriod } from '#rules/format.js';
import { linkGivesContract } from '../meters/access.js';
import { eInvoices } from './invoiceMail.js';
import { LABELS } from './labels.js';
import { billPdf, findBill } from './pdf.js';

/** The address that the holder chose, else the supplier's record, else the holder's sign-in. */
const findRecipient = (ctx, billId) =>
  eInvoices(ctx, [billId])
    .innerJoin('customers', 'customers.id', 'contracts.customerId')
    .leftJoin('links', linkGivesContract)
    .leftJoin('users', 'users.id', 'links.userId')
    .select((eb) => [
      eb.fn.coalesce('deliveryEmail', 'customers.email', 'users.email').as('to'),
      eb.fn.coalesce('users.language', eb.val('hr')).as('language'),
    ])
    .executeTakeFirst();

/** Looks at the contract again, since the holder may have changed their mind while it waited. */
async function invoice(ctx, { billId }) {
  const { to, language } = (await findRecipient(ctx, billId)) ?? {};
  if (!to) return undefined;
  const bill = await findBill(ctx, billId);
  const { name, contentType, bytes } = await billPdf(ctx, bill, language);
  const labels = LABELS[language];
  const amount = formatMoney(Math.abs(bill.amountCents), language);

  return {
    to,
    language,
    subject: `${labels.bill} ${bill.number}`,
    paragraphs: [
      labels.mailIntro,
      `${labels[bill.kind]}: ${bill.address}`,
      `${labels.period}: ${formatPeriod(bill.periodFrom, bill.periodTo, language)}`,
      `${isCredit(bill) ? labels.credit : labels.amount}: ${amount}`,
      remainingCents(bill) > 0
        ? `${labels.due}: ${formatDay(bill.dueDate, language)}`
        : labels.nothingToPay,
    ],
    notes: [labels.mailNote],
    attachments: [{ filename: name, contentType, content: bytes }],
  };
}

export const mails = { invoice };
