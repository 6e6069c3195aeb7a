import { defineTexts } from '../../shared/i18n/translate';

export const texts = defineTexts('supplier', {
  en: {
    help: 'Need help? Contact {{name}}',
  },
  hr: {
    help: 'Trebate pomoć? Obratite nam se: {{name}}',
  },
});
