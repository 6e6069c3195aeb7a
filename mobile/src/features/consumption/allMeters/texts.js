import { defineTexts } from '../../../shared/i18n/translate';

export const texts = defineTexts('allMeters', {
  en: {
    meterCount_one: '{{count}} meter',
    meterCount_other: '{{count}} meters',
    likeForLike: 'In comparable months: {{now}} against {{before}} a year earlier',
    lists: 'Meters or bills',
    meters: 'Meters',
    bills: 'Bills',
    noBills: 'No bills yet',
    notCounted: 'Not in your total',
    olderBills: 'Older paid bills are on each meter’s Bills tab.',
    notStored: 'Some meters have not loaded yet, so the totals and bills leave them out.',
  },
  hr: {
    meterCount_one: '{{count}} brojilo',
    meterCount_few: '{{count}} brojila',
    meterCount_other: '{{count}} brojila',
    likeForLike: 'U usporedivim mjesecima: {{now}} prema {{before}} godinu ranije',
    lists: 'Brojila ili računi',
    meters: 'Brojila',
    bills: 'Računi',
    noBills: 'Još nema računa',
    notCounted: 'Ne ulazi u Vaš zbroj',
    olderBills: 'Stariji plaćeni računi nalaze se na kartici Računi pojedinog brojila.',
    notStored: 'Neka se brojila još nisu učitala pa ih nema u zbrojevima ni među računima.',
  },
});
