import { defineTexts } from '../../shared/i18n/translate';

export const texts = defineTexts('meter', {
  en: {
    electricity: 'Electricity',
    gas: 'Gas',
    followed: 'Followed',
    ended: 'Ended {{day}}',
    noMeters: 'No meters yet',
    linkMeter: 'Link meter',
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
    noMeters: 'Još nemate brojila',
    linkMeter: 'Poveži brojilo',
    tabs: 'Odjeljci',
    consumption: 'Potrošnja',
    bills: 'Računi',
    readings: 'Očitanja',
    contract: 'Ugovor',
  },
});
