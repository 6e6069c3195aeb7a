import { CODE_MINUTES } from './attempts.js';
import { LINK_HOURS } from './recovery.js';

export const CODE_NOTE = {
  en: `The code works for ${CODE_MINUTES} minutes. Do not tell it to anyone: we will never ask you for it.`,
  hr: `Kod vrijedi ${CODE_MINUTES} minuta. Nemojte ga nikome reći: mi ga od Vas nikada nećemo tražiti.`,
};

// None of these quotes what was typed to ask for it, since anyone can ask for any address.
export const MAIL_TEXTS = {
  en: {
    registerCode: {
      subject: 'Confirm your e-mail address',
      paragraphs: ['Enter this code in the app to finish creating your account.'],
      notes: [
        CODE_NOTE.en,
        'If you did not ask for it, ignore this e-mail. No account is created.',
      ],
    },
    emailCode: {
      subject: 'Confirm your new e-mail address',
      paragraphs: ['Enter this code in the app to start signing in with this address.'],
      notes: [CODE_NOTE.en, 'If you did not ask for it, ignore this e-mail. Nothing changes.'],
    },
    resetCode: {
      subject: 'Reset your password',
      paragraphs: ['To choose a new password, enter this code in the app or open the link.'],
      notes: [
        CODE_NOTE.en,
        `The link works once, for ${LINK_HOURS} hours, even if the code no longer does.`,
        'If you did not ask for this, ignore this e-mail. Your password stays as it is.',
      ],
    },
    alreadyRegistered: {
      subject: 'You already have an account',
      paragraphs: [
        'Someone asked to use this address for an account, but it already has one, so there is no code. If that was you, open the app and sign in.',
        `If you have forgotten your password, this link works once, for ${LINK_HOURS} hours.`,
      ],
      notes: ['If it was not you, ignore this e-mail. Nothing about your account has changed.'],
    },
    passwordChanged: {
      subject: 'Your password was changed',
      paragraphs: ['Your password was changed, and your other devices were signed out.'],
      notes: ['If it was not you, choose "Forgot password?" in the app now, and contact us.'],
    },
    emailChanged: (newEmail) => ({
      subject: 'Your e-mail address was changed',
      paragraphs: [`Your account now signs in with ${newEmail}, and its mail goes there.`],
      notes: ['If it was not you, contact us at once.'],
    }),
    deletionRequested: {
      subject: 'We have your request to delete your data',
      paragraphs: ['You can go on using the app until we have carried it out.'],
      notes: ['If it was not you, or you have changed your mind, contact us.'],
    },
    resetLink: 'Choose a new password',
  },
  hr: {
    registerCode: {
      subject: 'Potvrdite svoju e-adresu',
      paragraphs: ['Upišite ovaj kod u aplikaciju i dovršite izradu korisničkog računa.'],
      notes: [
        CODE_NOTE.hr,
        'Ako ga niste zatražili, zanemarite ovu poruku. Korisnički račun neće biti izrađen.',
      ],
    },
    emailCode: {
      subject: 'Potvrdite svoju novu e-adresu',
      paragraphs: ['Upišite ovaj kod u aplikaciju i ubuduće se prijavljujte ovom adresom.'],
      notes: [CODE_NOTE.hr, 'Ako ga niste zatražili, zanemarite ovu poruku. Ništa se ne mijenja.'],
    },
    resetCode: {
      subject: 'Postavite novu lozinku',
      paragraphs: ['Za odabir nove lozinke upišite ovaj kod u aplikaciju ili otvorite poveznicu.'],
      notes: [
        CODE_NOTE.hr,
        `Poveznica vrijedi ${LINK_HOURS} sata, čak i ako kod više ne vrijedi, i može se upotrijebiti jednom.`,
        'Ako ovo niste zatražili, zanemarite poruku. Vaša lozinka ostaje ista.',
      ],
    },
    alreadyRegistered: {
      subject: 'Već imate korisnički račun',
      paragraphs: [
        'Netko je ovu adresu želio upotrijebiti za korisnički račun, no ona ga već ima pa ne šaljemo kod. Ako ste to bili Vi, otvorite aplikaciju i prijavite se.',
        `Ako ste zaboravili lozinku, ova poveznica vrijedi ${LINK_HOURS} sata i može se upotrijebiti jednom.`,
      ],
      notes: ['Ako to niste bili Vi, zanemarite ovu poruku. Ništa se nije promijenilo.'],
    },
    passwordChanged: {
      subject: 'Vaša je lozinka promijenjena',
      paragraphs: ['Vaša je lozinka promijenjena, a ostali su uređaji odjavljeni.'],
      notes: [
        'Ako to niste bili Vi, odmah u aplikaciji odaberite „Zaboravili ste lozinku?” i javite nam se.',
      ],
    },
    emailChanged: (newEmail) => ({
      subject: 'Vaša je e-adresa promijenjena',
      paragraphs: [`Od sada se prijavljujete adresom ${newEmail} i na nju primate poruke.`],
      notes: ['Ako to niste bili Vi, odmah nam se javite.'],
    }),
    deletionRequested: {
      subject: 'Zaprimili smo Vaš zahtjev za brisanje podataka',
      paragraphs: ['Dok ga ne provedemo, možete se i dalje služiti aplikacijom.'],
      notes: ['Ako to niste bili Vi ili ste se predomislili, javite nam se.'],
    },
    resetLink: 'Odaberite novu lozinku',
  },
};
