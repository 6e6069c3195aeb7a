import { defineTexts } from '../../shared/i18n/translate';

// Apart from the rest of this folder's texts, since Sign in is part of a cold start.
export const texts = defineTexts('signIn', {
  en: {
    submit: 'Sign in',
    welcome: 'Your electricity and gas in one place',
    add: 'Add profile',
    addDetail: 'Sign in or register someone else. Nobody is signed out.',
    again: 'Sign in again',
    expired: 'The session of {{name}} has ended.',
    forgot: 'Forgot password?',
    newHere: 'New here? All you need is a bill and your OIB.',
    register: 'Create account',
    switchProfile: 'Switch profile',
    cancel: 'Cancel',
    otherLanguage: 'Hrvatski',
  },
  hr: {
    submit: 'Prijavi se',
    welcome: 'Vaša struja i plin na jednom mjestu',
    add: 'Dodaj profil',
    addDetail: 'Prijavite ili registrirajte drugu osobu. Nitko se ne odjavljuje.',
    again: 'Prijavite se ponovno',
    expired: 'Prijava profila {{name}} je istekla.',
    forgot: 'Zaboravili ste lozinku?',
    newHere: 'Prvi put ste ovdje? Trebaju Vam samo OIB i račun za struju ili plin.',
    register: 'Registriraj se',
    switchProfile: 'Promijeni profil',
    cancel: 'Odustani',
    otherLanguage: 'English',
  },
});
