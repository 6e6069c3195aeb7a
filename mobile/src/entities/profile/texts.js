import { defineTexts } from '../../shared/i18n/translate';

export const texts = defineTexts('profile', {
  en: {
    switchFrom: '{{name}}. Switch profile',
    signOut: 'Sign out',
    signOutTitle: 'Sign {{name}} out?',
    signOutDetail: 'Their data is erased from this phone. The profile stays in the list.',
    remove: 'Remove profile',
    removeTitle: 'Remove {{name}}?',
    removeDetail: 'The profile and its data leave this phone. The account itself is not deleted.',
  },
  hr: {
    switchFrom: '{{name}}. Promijeni profil',
    signOut: 'Odjavi se',
    signOutTitle: 'Odjaviti profil {{name}}?',
    signOutDetail: 'Podaci profila brišu se s ovog telefona. Profil ostaje na popisu.',
    remove: 'Ukloni profil',
    removeTitle: 'Ukloniti profil {{name}}?',
    removeDetail:
      'Profil i njegovi podaci uklanjaju se s ovog telefona. Korisnički račun se ne briše.',
  },
});
