import { defineTexts } from '../../shared/i18n/translate';

export const texts = defineTexts('auth', {
  en: {
    registerTitle: 'Create your account',
    registerDetail: 'It is free. Have a bill at hand.',
    fullName: 'Full name',
    oib: 'OIB',
    oibHint: '11 digits. Look on the back of your identity card, or on a bill.',
    emailHint: 'We will send a code there.',
    password: 'Password',
    create: 'Create account',
    privacy: 'How we use your data',
    addressInUse:
      '{{name}} already uses this address on this phone, and each profile needs its own. With most providers, the address below leads to the same mailbox.',
    useAddress: 'Use {{email}}',

    wrongAddress: 'Wrong address?',
    rightAddress: 'The right e-mail address',
    sendCode: 'Send code',
    cancel: 'Cancel',
    signIn: 'Sign in instead',
    maybeDone:
      'This registration is closed. Your account may be ready: try to sign in, or else start again.',

    forgotTitle: 'Reset your password',
    forgotDetail: 'Enter the address that you sign in with, and we will send you a code.',
    useLink: 'The e-mails that we have already sent have a link in them. It works even now.',
    sentIfKnown: 'If this address has an account, we sent it a code:',
    chooseTitle: 'Choose a new password',
    signsOut: 'Your other devices will be signed out.',
    save: 'Save and sign in',
    askAgain: 'Ask for a new link',
  },
  hr: {
    registerTitle: 'Izradite korisnički račun',
    registerDetail: 'Besplatno je. Trebat će Vam račun za struju ili plin.',
    fullName: 'Ime i prezime',
    oib: 'OIB',
    oibHint: '11 znamenki. Potražite ga na poleđini osobne iskaznice ili na računu.',
    emailHint: 'Na nju ćemo poslati kod.',
    password: 'Lozinka',
    create: 'Registriraj se',
    privacy: 'Kako postupamo s Vašim podacima',
    addressInUse:
      'Ovu adresu na ovom telefonu već ima {{name}}, a svaki profil treba svoju. Kod većine davatelja e-pošte donja adresa vodi u isti sandučić.',
    useAddress: 'Upotrijebi {{email}}',

    wrongAddress: 'Pogrešna adresa?',
    rightAddress: 'Ispravna e-adresa',
    sendCode: 'Pošalji kod',
    cancel: 'Odustani',
    signIn: 'Idi na prijavu',
    maybeDone:
      'Ova je registracija zatvorena. Korisnički račun možda već postoji: pokušajte se prijaviti ili počnite ispočetka.',

    forgotTitle: 'Postavite novu lozinku',
    forgotDetail: 'Upišite adresu kojom se prijavljujete i poslat ćemo Vam kod.',
    useLink: 'Poveznica iz ranije poruke i dalje vrijedi.',
    sentIfKnown: 'Ako za ovu adresu postoji korisnički račun, na nju smo poslali kod:',
    chooseTitle: 'Odaberite novu lozinku',
    signsOut: 'Vaši će ostali uređaji biti odjavljeni.',
    save: 'Spremi i prijavi se',
    askAgain: 'Zatraži novu poveznicu',
  },
});
