import { DAY_MS, HOUR_MS, MINUTE_MS } from '#rules/calendar.js';

/**
 * How many tries a window allows: on one subject (`perSubject`), from one caller (`perCaller`), and
 * from one caller on one subject (`perPair`). A mobile carrier puts thousands of people behind one
 * address, so what a network may do in all is set high.
 */
export const LIMITS = {
  // The subject is an e-mail address, and the caller a network.
  mail: { windowMs: HOUR_MS, perSubject: 5, perCaller: 1000 },
  code: { windowMs: DAY_MS, perSubject: 20 },
  // A limit on the address alone would let anyone lock its owner out. Instead, once it has had
  // `after` wrong passwords, each network gets fewer tries, but never none.
  password: {
    windowMs: 15 * MINUTE_MS,
    perPair: 10,
    perCaller: 1000,
    underAttack: { after: 30, perPair: 2 },
  },

  // The subject is the address that the supplier has, and the caller a user. These are apart from
  // `mail` and `code`, so that asking to link a meter spends nothing that its owner signs in with.
  linkMail: { windowMs: HOUR_MS, perCaller: 5, perSubject: 20 },
  linkCode: { windowMs: DAY_MS, perCaller: 20, perSubject: 80 },

  // The subject is a user, and the caller a network.
  link: { windowMs: HOUR_MS, perSubject: 10, perCaller: 1000 },

  // The subject is a guest's address, and the caller the user who invites them.
  invitation: { windowMs: DAY_MS, perPair: 10, perCaller: 100 },
};
