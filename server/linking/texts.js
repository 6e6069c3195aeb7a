import { CODE_NOTE } from '../accounts/mailTexts.js';

const REASONS = {
  replaced: {
    en: 'Another profile has proven that it belongs to this customer.',
    hr: 'Drugi je profil dokazao da pripada ovom kupcu.',
  },
  released: { en: 'We have removed the link.', hr: 'Uklonili smo povezivanje.' },
};

export const unlinkedNotice = (codes, reason) => ({
  title: {
    en: 'A meter was removed from your profile',
    hr: 'Brojilo je uklonjeno s Vašeg profila',
  },
  body: {
    en: `No longer linked: ${codes.join(', ')}. ${REASONS[reason].en} If this is a mistake, contact us.`,
    hr: `Više nije povezano: ${codes.join(', ')}. ${REASONS[reason].hr} Ako je riječ o pogrešci, javite nam se.`,
  },
});

export const linkCodeMail = (code, asker) => ({
  en: {
    subject: 'Confirm linking your meter',
    paragraphs: [
      `The profile ${asker} asks to link your meter ${code}. If that is you, or someone you trust with your bills and contracts, enter this code in the app.`,
    ],
    notes: [CODE_NOTE.en, 'If you do not know who this is, ignore this e-mail. Nothing is linked.'],
  },
  hr: {
    subject: 'Potvrdite povezivanje brojila',
    paragraphs: [
      `Profil ${asker} želi povezati Vaše brojilo ${code}. Ako ste to Vi ili osoba kojoj povjeravate svoje račune i ugovore, upišite ovaj kod u aplikaciju.`,
    ],
    notes: [
      CODE_NOTE.hr,
      'Ako ne znate tko je to, zanemarite ovu poruku. Ništa neće biti povezano.',
    ],
  },
});
