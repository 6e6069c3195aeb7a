export const MAX_WHOLE_DIGITS = 7;
export const MAX_DECIMALS = 3;

const PLAIN = /^(?<whole>\d+)(?:[.,](?<decimals>\d*))?$/;
const SPACED = /^(?<whole>\d{1,3}(?:\s\d{3})+)(?:[.,](?<decimals>\d*))?$/;
const GROUPED =
  /^(?<whole>[1-9]\d{0,2}(?<mark>[.,])\d{3}(?:\k<mark>\d{3})*)(?:(?!\k<mark>)[.,](?<decimals>\d*))?$/;
const EITHER = /^[1-9]\d{0,2}[.,]\d{3}$/;

/**
 * "12.345" and "12,345" could be either. They are thousands, unless the meter was last seen near
 * or below the decimal reading. A dot can be such a decimal mark only on a gas dial.
 */
function patternForEither(text, { kind, previous }) {
  const hasComma = text.includes(',');
  if (kind !== 'gas' && !hasComma) return GROUPED;
  if (previous === undefined) return hasComma ? null : GROUPED;
  return Number(text.replace(',', '.')) >= previous / 2 ? PLAIN : GROUPED;
}

function fromDigits({ whole, decimals = '' }) {
  const digits = whole.replace(/\D/g, '').replace(/^0+/, '');
  if (digits.length > MAX_WHOLE_DIGITS) return { fault: 'tooLong' };
  if (decimals.length > MAX_DECIMALS) return { fault: 'tooPrecise' };
  return { value: Number(`0${digits}.${decimals}`) };
}

/**
 * Reads what a meter shows, given as a number or as people type it. Answers `{ value }` or
 * `{ fault }`: 'notANumber', 'tooLong', 'tooPrecise' or 'ambiguous'. `register` is the meter's
 * `kind` and its `previous` value, if any.
 */
export function parseMeterValue(input, register = {}) {
  const text = String(input).trim();
  const isEither = typeof input === 'string' && EITHER.test(text);
  const pattern = isEither
    ? patternForEither(text, register)
    : [PLAIN, SPACED, GROUPED].find((each) => each.test(text));
  if (pattern) return fromDigits(pattern.exec(text).groups);
  return { fault: /^\d[\d\s.,]*$/.test(text) ? 'ambiguous' : 'notANumber' };
}

/** '0000012.345': text that reads back as this very value on any meter. */
export const dialText = (value) =>
  value.toFixed(MAX_DECIMALS).padStart(MAX_WHOLE_DIGITS + 1 + MAX_DECIMALS, '0');
