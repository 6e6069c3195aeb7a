export const OIB_LENGTH = 11;

/** Drops what people paste along with an OIB: spaces, hyphens and a leading HR. */
export const normalizeOib = (text) => text.replace(/[\s\u2010-\u2015-]/g, '').replace(/^HR/i, '');

/** ISO 7064 MOD 11,10 over the first ten digits. */
export function oibCheckDigit(digits) {
  let carry = 10;
  for (const digit of digits.slice(0, OIB_LENGTH - 1)) {
    carry = (((carry + Number(digit)) % 10 || 10) * 2) % 11;
  }
  return String((11 - carry) % 10);
}

/** Why the text is no OIB ('notDigits', 'tooShort', 'tooLong' or 'checkDigit'), or null. */
export function oibFault(text) {
  const oib = normalizeOib(text);
  if (/\D/.test(oib)) return 'notDigits';
  if (oib.length < OIB_LENGTH) return 'tooShort';
  if (oib.length > OIB_LENGTH) return 'tooLong';
  return oib.endsWith(oibCheckDigit(oib)) ? null : 'checkDigit';
}

export const maskOib = (oib) => '•'.repeat(OIB_LENGTH - 4) + oib.slice(-4);
