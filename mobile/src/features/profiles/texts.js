import { defineTexts } from '../../shared/i18n/translate';

export const texts = defineTexts('profiles', {
  en: {
    add: 'Add profile',
    addDetail: 'Add a family member. The others stay signed in.',
    due: '{{amount}} due',
    nothingDue: 'Nothing due',
    signInAgain: 'Sign in again',
    unread_one: '{{count}} unread message',
    unread_other: '{{count}} unread messages',
    current: 'Open now',
    manage: 'Manage {{name}}',
    orphanedLink:
      'That link is for a profile that is not on this phone. Add it, or choose another.',
    nickname: 'Nickname',
    nicknameHint: 'Optional, such as “Mama”. It shows only on this phone.',
    save: 'Save',
  },
  hr: {
    add: 'Dodaj profil',
    addDetail: 'Dodajte profil člana obitelji. Ostali profili ostaju prijavljeni.',
    due: 'Dug {{amount}}',
    nothingDue: 'Nema duga',
    signInAgain: 'Prijavite se ponovno',
    unread_one: '{{count}} nepročitana poruka',
    unread_few: '{{count}} nepročitane poruke',
    unread_other: '{{count}} nepročitanih poruka',
    current: 'Otvoren',
    manage: 'Uredi profil {{name}}',
    orphanedLink:
      'Poveznica je za profil kojeg nema na ovom telefonu. Dodajte ga ili odaberite drugi.',
    nickname: 'Nadimak',
    nicknameHint: 'Neobavezno, npr. „Mama”. Vidi se samo na ovom telefonu.',
    save: 'Spremi',
  },
});
