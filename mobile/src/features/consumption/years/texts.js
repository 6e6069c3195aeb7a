import { defineTexts } from '../../../shared/i18n/translate';

export const texts = defineTexts('consumptionYears', {
  en: {
    year: '{{year}}',
    soFar: 'This year so far',
    against: 'Against {{before}} in the same months of {{year}}',
    chart: 'Calendar years by month',
    shown: 'Years in the chart',
    totals: 'Totals',
    pairs_one: 'vs {{year}}, over {{count}} month',
    pairs_other: 'vs {{year}}, over {{count}} months',
    incomplete: 'Incomplete: {{range}}',
    forecast: 'Forecast for {{year}}',
    estimate: 'Estimate',
    about: 'about {{total}}',
    fromLastYear: 'From your own months last year. It will adjust as this year’s come in.',
    fromSoFar:
      '{{soFar}} used in whole months so far; the rest follows your own seasons last year.',
  },
  hr: {
    year: '{{year}}.',
    soFar: 'Ove godine do sada',
    against: 'U odnosu na {{before}} u istim mjesecima {{year}}.',
    chart: 'Kalendarske godine po mjesecima',
    shown: 'Godine na grafikonu',
    totals: 'Ukupno',
    pairs_one: 'prema {{year}}., u {{count}} mjesecu',
    pairs_few: 'prema {{year}}., u {{count}} mjeseca',
    pairs_other: 'prema {{year}}., u {{count}} mjeseci',
    incomplete: 'Nepotpuno: {{range}}',
    forecast: 'Prognoza za {{year}}.',
    estimate: 'Procjena',
    about: 'oko {{total}}',
    fromLastYear:
      'Prema Vašim prošlogodišnjim mjesecima. Prilagođavat će se kako stižu ovogodišnji.',
    fromSoFar:
      'U cijelim je mjesecima dosad potrošeno {{soFar}}; ostatak prati Vašu lanjsku sezonu.',
  },
});
