import { defineTexts } from '../../shared/i18n/translate';

export const texts = defineTexts('account', {
  en: {
    email: 'E-mail',
    didYouMean: 'Did you mean {{email}}?',
    password: 'Password',
    newPassword: 'New password',
    show: 'Show what is typed',
    hide: 'Hide what is typed',
    guidance: 'At least {{min}} characters. A few unrelated words work well.',
    missing_one: '{{count}} more character to go',
    missing_other: '{{count}} more characters to go',
    longEnough: 'Long enough',
    step: 'Step {{step}} of {{steps}}',
  },
  hr: {
    email: 'E-adresa',
    didYouMean: 'Jeste li mislili {{email}}?',
    password: 'Lozinka',
    newPassword: 'Nova lozinka',
    show: 'Prikaži upisano',
    hide: 'Sakrij upisano',
    guidance: 'Najmanje {{min}} znakova, primjerice nekoliko nepovezanih riječi.',
    missing_one: 'Još {{count}} znak',
    missing_few: 'Još {{count}} znaka',
    missing_other: 'Još {{count}} znakova',
    longEnough: 'Dovoljno je duga',
    step: 'Korak {{step}} od {{steps}}',
  },
});
