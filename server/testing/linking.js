import { startApi } from './api.js';

export const RESIDENCE = 'Lučka 7, 51000 Rijeka';

const METERS = [{ code: '0100123456' }, { kind: 'gas', code: '20345678' }];

/**
 * A customer with two meters that nobody has linked. `claimant(email)` is a new user who has
 * typed that customer's OIB, and whose `link(index)` types the numbers from a bill.
 */
export async function startLinking(t, { emailOnFile, meters = METERS }) {
  const api = await startApi(t);
  const known = await api.household({
    registered: false,
    emailOnFile,
    residentialAddress: RESIDENCE,
    customerNumber: '00123456',
    meters: meters.map((meter) => ({ months: 3, ...meter })),
  });

  async function claimant(email, oib = known.oib) {
    const person = await api.household({ email, oib, meters: [] });
    const numbers = (index = 0) => ({ code: meters[index].code, customerNumber: '00123456' });
    return {
      ...person,
      numbers,
      link: (index) => person.post('/meters/link', numbers(index)),
      codes: async () => (await person.get('/meters')).body.meters.map(({ code }) => code),
    };
  }
  return { api, known, claimant };
}
