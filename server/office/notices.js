import { formatDay } from '#rules/format.js';
import { sendMessages } from '../messages/send.js';

// What a customer is told when the back office decides on something that they sent.

function tell(ctx, userId, { title, body }, note) {
  const withNote = (text) => (note ? `${text}\n\n${note}` : text);
  const message = { title, body: { en: withNote(body.en), hr: withNote(body.hr) } };
  return sendMessages(ctx, [{ ...message, userId, kind: 'notice' }]);
}

export function tellAboutReading(ctx, { userId, state, day, meterCode, rejectReason }) {
  const en = `Your reading of ${formatDay(day, 'en')} for metering point ${meterCode}`;
  const hr = `Vaše očitanje od ${formatDay(day, 'hr')} za mjerno mjesto ${meterCode}`;
  const texts = {
    accepted: {
      title: { en: 'Your reading was accepted', hr: 'Očitanje je prihvaćeno' },
      body: { en: `${en} was accepted. Thank you.`, hr: `${hr} prihvaćeno je. Hvala Vam.` },
    },
    rejected: {
      title: { en: 'Your reading was rejected', hr: 'Očitanje je odbijeno' },
      body: {
        en: `${en} was rejected. You can submit a new one.`,
        hr: `${hr} odbijeno je. Možete poslati novo.`,
      },
    },
  };
  return tell(ctx, userId, texts[state], rejectReason);
}

const REQUEST_NAMES = {
  addressChange: { en: 'Address change', hr: 'Promjena adrese' },
  ownershipTransfer: { en: 'Ownership transfer', hr: 'Promjena kupca' },
};

const REQUEST_STATES = {
  inReview: { en: 'in review', hr: 'u obradi' },
  completed: { en: 'completed', hr: 'provedena' },
  rejected: { en: 'rejected', hr: 'odbijena' },
};

const OUTCOMES = {
  inReview: {
    en: 'We are reviewing your request, and will tell you when it is decided.',
    hr: 'Obrađujemo Vaš zahtjev i javit ćemo Vam kad ga riješimo.',
  },
  rejected: {
    en: 'We could not accept your request. You can send a new one.',
    hr: 'Vaš zahtjev nismo mogli prihvatiti. Možete poslati novi.',
  },
};

/** A completed request brings its own `outcome`, which says what has changed. */
export function tellAboutRequest(ctx, { userId, type, state, note }, outcome = OUTCOMES[state]) {
  const title = {
    en: `${REQUEST_NAMES[type].en} ${REQUEST_STATES[state].en}`,
    hr: `${REQUEST_NAMES[type].hr} je ${REQUEST_STATES[state].hr}`,
  };
  return tell(ctx, userId, { title, body: outcome }, note);
}
