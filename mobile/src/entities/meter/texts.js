import { defineTexts } from '../../shared/i18n/translate';

export const texts = defineTexts('meter', {
  en: {
    electricity: 'Electricity',
    gas: 'Gas',
    followed: 'Followed',
    ended: 'Ended {{day}}',
    tabs: 'Sections',
    consumption: 'Consumption',
    bills: 'Bills',
    readings: 'Readings',
    contract: 'Contract',
  },
  hr: {
    electricity: 'Električna energija',
    gas: 'Plin',
    followed: 'Pratite kao gost',
    ended: 'Ugovor završio {{day}}',
    tabs: 'Odjeljci',
    consumption: 'Potrošnja',
    bills: 'Računi',
    readings: 'Očitanja',
    contract: 'Ugovor',
  },
});
