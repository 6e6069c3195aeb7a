import { isCredit, remainingCents } from '#rules/bills.js';
import { formatDay, formatMoney } from '#rules/format.js';

const SUPPLY = {
  electricity: { en: 'electricity', hr: 'električnu energiju' },
  gas: { en: 'gas', hr: 'plin' },
};

/** Builds `{ title, body }` from a pair of texts for each language. */
const inBothLanguages = (writers) => (bill) => {
  const [en, hr] = ['en', 'hr'].map((language) =>
    writers[language]({
      ...bill,
      supply: SUPPLY[bill.kind][language],
      amount: formatMoney(Math.abs(bill.amountCents), language),
      owed: formatMoney(remainingCents(bill), language),
      due: formatDay(bill.dueDate, language),
    }),
  );
  return { title: { en: en[0], hr: hr[0] }, body: { en: en[1], hr: hr[1] } };
};

// A Croatian date ends in a full stop of its own, which also ends the sentence.

const toPay = inBothLanguages({
  en: ({ supply, address, owed, due }) => [
    `New ${supply} bill`,
    `${address}: ${owed} to pay by ${due}.`,
  ],
  hr: ({ supply, address, owed, due }) => [
    `Novi račun za ${supply}`,
    `${address}: za platiti ${owed} do ${due}`,
  ],
});

const settled = inBothLanguages({
  en: (bill) => [
    `New ${bill.supply} bill`,
    `${bill.address}: ${isCredit(bill) ? 'a credit of ' : ''}${bill.amount}. There is nothing to pay.`,
  ],
  hr: (bill) => [
    `Novi račun za ${bill.supply}`,
    `${bill.address}: ${isCredit(bill) ? 'preplata ' : ''}${bill.amount}. Ne trebate ništa platiti.`,
  ],
});

export const newBillText = (bill) => (remainingCents(bill) > 0 ? toPay : settled)(bill);

export const dueSoonText = inBothLanguages({
  en: ({ supply, address, owed, due }) => [
    `Your ${supply} bill is due soon`,
    `${address}: ${owed} is due on ${due}. If you have just paid, there is nothing more to do.`,
  ],
  hr: ({ supply, address, owed, due }) => [
    `Račun za ${supply} uskoro dospijeva`,
    `${address}: ${owed} dospijeva ${due} Ako ste upravo platili, zanemarite ovu poruku.`,
  ],
});

export const overdueText = inBothLanguages({
  en: ({ supply, address, owed, due }) => [
    `Your ${supply} bill is overdue`,
    `${address}: ${owed} was due on ${due}. If you have just paid, there is nothing more to do.`,
  ],
  hr: ({ supply, address, owed, due }) => [
    `Račun za ${supply} nije plaćen u roku`,
    `${address}: rok za uplatu ${owed} bio je ${due} Ako ste upravo platili, zanemarite ovu poruku.`,
  ],
});
