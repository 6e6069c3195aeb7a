import { defineTexts } from '../../shared/i18n/translate';

export const texts = defineTexts('security', {
  en: {
    changePassword: 'Change password',
    currentPassword: 'Current password',
    signsOut: 'You stay signed in here. Your other devices will be signed out.',
    savePassword: 'Save password',
    passwordChanged: 'Password changed',
    forgot: 'Forgot password?',

    currentEmail: 'Your current address is {{email}}. We will tell it of the change.',
    newEmail: 'New e-mail',
    sendCode: 'Send code',
    emailChanged: 'E-mail changed',

    unknownDevice: 'Unknown device',
    thisDevice: 'This device',
    since: 'Signed in {{moment}}',
    lastUsed: 'Last used {{day}}',
    signOut: 'Sign out',
    signOutOf: 'Sign out {{device}}',
    signedOut: 'The device is signed out',
    notYours: 'If one of these is not yours, change your password. That signs out all the others.',
  },
  hr: {
    changePassword: 'Promjena lozinke',
    currentPassword: 'Trenutačna lozinka',
    signsOut: 'Ovdje ostajete prijavljeni, a ostali će uređaji biti odjavljeni.',
    savePassword: 'Spremi lozinku',
    passwordChanged: 'Lozinka je promijenjena',
    forgot: 'Zaboravili ste lozinku?',

    currentEmail:
      'Sada se prijavljujete adresom {{email}}. Na nju ćemo poslati obavijest o promjeni.',
    newEmail: 'Nova e-adresa',
    sendCode: 'Pošalji kod',
    emailChanged: 'E-adresa je promijenjena',

    unknownDevice: 'Nepoznat uređaj',
    thisDevice: 'Ovaj uređaj',
    since: 'Prijava {{moment}}',
    lastUsed: 'Zadnja upotreba {{day}}',
    signOut: 'Odjavi',
    signOutOf: 'Odjavi uređaj {{device}}',
    signedOut: 'Uređaj je odjavljen',
    notYours:
      'Ako neki od ovih uređaja nije Vaš, promijenite lozinku. Time se svi ostali odjavljuju.',
  },
});
