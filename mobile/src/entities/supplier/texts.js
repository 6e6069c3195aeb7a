import { defineTexts } from '../../shared/i18n/translate';

export const texts = defineTexts('supplier', {
  en: {
    help: 'Need help? Contact {{name}}',
    demo: 'Demo',
    openInbox: 'Open the demo inbox',
  },
  hr: {
    help: 'Trebate pomoć? Obratite nam se: {{name}}',
    demo: 'Demo',
    openInbox: 'Otvori demo sandučić',
  },
});
