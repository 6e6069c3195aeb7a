import { defineTexts } from '../../shared/i18n/translate';

export const texts = defineTexts('auth', {
  en: {
    signIn: 'Sign in',
    welcome: 'Your electricity and gas in one place',
    email: 'E-mail',
    password: 'Password',
  },
  hr: {
    signIn: 'Prijava',
    welcome: 'Vaša struja i plin na jednom mjestu',
    email: 'E-adresa',
    password: 'Lozinka',
  },
});
