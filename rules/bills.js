/** What is still to pay. An overpaid bill or a credit leaves zero, never a negative. */
export const remainingCents = (bill) => Math.max(0, bill.amountCents - bill.paidCents);

export const isCredit = (bill) => bill.amountCents < 0;

export function billStatus(bill, today) {
  if (bill.paidCents >= bill.amountCents) return 'paid';
  if (today > bill.dueDate) return 'overdue';
  return bill.paidCents > 0 ? 'partial' : 'unpaid';
}

export const debtCents = (bills) => bills.reduce((sum, bill) => sum + remainingCents(bill), 0);

export const overdueCents = (bills, today) =>
  debtCents(bills.filter((bill) => billStatus(bill, today) === 'overdue'));

/** The open bill that falls due first, if any. */
export const nextDueBill = (bills) =>
  bills
    .filter((bill) => remainingCents(bill) > 0)
    .reduce((first, bill) => (first && first.dueDate <= bill.dueDate ? first : bill), undefined);

/** The open bills that a person owes: those of contracts they hold, not of ones they follow. */
export const ownOpenBills = (meters) =>
  meters.filter((meter) => meter.role === 'holder').flatMap((meter) => meter.openBills);
