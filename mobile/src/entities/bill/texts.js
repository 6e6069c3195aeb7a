import { defineTexts } from '../../shared/i18n/translate';

export const texts = defineTexts('bill', {
  en: {
    paid: 'Paid',
    partial: 'Partial',
    unpaid: 'Unpaid',
    overdue: 'Overdue',
    credit: 'Credit',
    due: 'Due {{day}}',
    left: '{{amount}} left to pay',
    recordedThrough:
      'Payments are recorded up to {{day}}. If yours is not shown yet, do not pay again.',
    noneRecorded: 'No payments are recorded yet. If you have already paid, do not pay again.',
  },
  hr: {
    paid: 'Plaćen',
    partial: 'Dio plaćen',
    unpaid: 'Neplaćen',
    overdue: 'Dospio',
    credit: 'Odobrenje',
    due: 'Dospijeće {{day}}',
    left: 'Preostalo {{amount}}',
    recordedThrough:
      'Uplate su evidentirane do {{day}} Ako Vaša još nije vidljiva, nemojte platiti ponovno.',
    noneRecorded: 'Uplate još nisu evidentirane. Ako ste već platili, nemojte platiti ponovno.',
  },
});
