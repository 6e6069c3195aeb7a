import { defineTexts } from '../../shared/i18n/translate';

export const texts = defineTexts('bill', {
  en: {
    paid: 'Paid',
    partial: 'Partial',
    unpaid: 'Unpaid',
    overdue: 'Overdue',
    credit: 'Credit',
    due: 'Due {{day}}',
  },
  hr: {
    paid: 'Plaćen',
    partial: 'Djelomično plaćen',
    unpaid: 'Neplaćen',
    overdue: 'Dospio',
    credit: 'Preplata',
    due: 'Dospijeće {{day}}',
  },
});
