import { invalidInput, Refusal } from '../refusal.js';

export const mismatch = () =>
  new Refusal(422, 'mismatch', {
    en: 'Meter code and customer number do not match',
    hr: 'Šifra mjernog mjesta i šifra kupca se ne podudaraju',
  });

export const alreadyLinked = () =>
  new Refusal(409, 'already_linked', { en: 'Already linked', hr: 'Već je povezano' });

export const claimed = () =>
  new Refusal(409, 'claimed', {
    en: 'Another profile has linked this meter. If it is yours, ask us for a link code.',
    hr: 'Ovo je brojilo povezao drugi profil. Ako je Vaše, zatražite od nas kod za povezivanje.',
  });

export const wrongLinkCode = () =>
  invalidInput(
    {
      linkCode: {
        en: "This code is wrong, has expired, or is not for this profile's OIB",
        hr: 'Kod nije točan, istekao je ili nije izdan za OIB ovog profila',
      },
    },
    'wrong_link_code',
  );
