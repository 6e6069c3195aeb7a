import { defineTexts } from '../../shared/i18n/translate';

export const texts = defineTexts('code', {
  en: {
    title: 'Check your e-mail',
    sentTo: 'We sent a six-digit code to',
    code: 'Six-digit code',
    confirm: 'Confirm',
    resendIn: 'No e-mail? Look in your spam folder, or ask again in {{seconds}}\u00a0s.',
    resend: 'Send a new code',
    resent: 'A new code is on its way',
    haveLinkCode: 'I have a link code',
    askForLinkCode: 'Contact us, and we will give you a link code.',
    reminder:
      'If this address already has an account, it gets a reminder of that instead of a code.',
  },
  hr: {
    title: 'Provjerite e-poštu',
    sentTo: 'Poslali smo kod na adresu',
    code: 'Kod od 6 znamenki',
    confirm: 'Potvrdi',
    resendIn: 'Nema poruke? Pogledajte u neželjenu poštu ili zatražite novu za {{seconds}}\u00a0s.',
    resend: 'Pošalji novi kod',
    resent: 'Novi kod je poslan',
    haveLinkCode: 'Imam kod za povezivanje',
    askForLinkCode: 'Javite nam se i dat ćemo Vam kod za povezivanje.',
    reminder:
      'Ako za ovu adresu već postoji korisnički račun, umjesto koda stiže podsjetnik na to.',
  },
});
