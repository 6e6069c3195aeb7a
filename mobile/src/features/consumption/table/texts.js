import { defineTexts } from '../../../shared/i18n/translate';

export const texts = defineTexts('consumptionTable', {
  en: {
    change: 'Change',
    export: 'Export CSV',
    exportOther: 'Export for Croatian Excel',
    exportFailed: 'The file could not be shared. Try again.',
    fileName: 'consumption',
  },
  hr: {
    change: 'Promjena',
    export: 'Izvezi CSV',
    exportOther: 'Izvezi za engleski Excel',
    exportFailed: 'Datoteku nije bilo moguće podijeliti. Pokušajte ponovno.',
    fileName: 'potrosnja',
  },
});
