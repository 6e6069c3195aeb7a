import { defineTexts } from '../../shared/i18n/translate';

export const texts = defineTexts('messages', {
  en: {
    unread: 'Unread',
    notice: 'Notice',
    offer: 'Offer',
    invoice: 'Bill',
    reminder: 'Reminder',
    empty: 'No messages yet',
    emptyDetail: 'New bills, reminders and news from your supplier will appear here.',
    openBill: 'Open the bill',
  },
  hr: {
    unread: 'Nepročitano',
    notice: 'Obavijest',
    offer: 'Ponuda',
    invoice: 'Račun',
    reminder: 'Podsjetnik',
    empty: 'Još nema poruka',
    emptyDetail: 'Ovdje će stizati novi računi, podsjetnici i novosti Vašeg opskrbljivača.',
    openBill: 'Otvori račun',
  },
});
