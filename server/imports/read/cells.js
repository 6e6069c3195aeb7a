import { stripVTControlCharacters } from 'node:util';
import { plainLowerCase } from '#rules/letters.js';
import { normalizeOib, oibFault } from '#rules/oib.js';
import { isCroatianIban } from '#rules/payment.js';
import { isEmail, normalizeEmail } from '#rules/schemas/fields.js';
import { Fault, quoted } from '../problems.js';

// A column is `{ type, read(text, habits) }`: how it is staged, and what a filled cell means.
// `repeats` marks one with few distinct values, whose results are worth remembering.

const ALREADY_CLEAN = /^[\w./-]+$/;
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
const SPREADSHEET_ERROR = /^#(N\/A|N\/D|[A-Z/0]+[!?]|#+)$/;
const ROUNDED_BY_SPREADSHEET = /^\d([.,]\d+)?E\+\d+$/i;
const KEPT_AS_TEXT = /^="(.*)"$|^'(.*)$/;

/** A missing column reads as null, and an empty cell as `empty`. */
export const optional = (column, empty = null) => ({ ...column, isOptional: true, empty });

function oneLine(text, maxLength) {
  const line = ALREADY_CLEAN.test(text)
    ? text
    : stripVTControlCharacters(text)
        .normalize('NFC')
        .replace(INVISIBLE, '')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim();
  if (line === '') throw new Fault('The cell holds only invisible characters');
  if (line.length > maxLength) throw new Fault(`The text is longer than ${maxLength} characters`);
  if (SPREADSHEET_ERROR.test(line)) throw new Fault(`${quoted(line)} is a spreadsheet's error`);
  return line;
}

export const text = (maxLength) => ({ type: 'text', read: (cell) => oneLine(cell, maxLength) });

/** A number that names something, so that every digit counts, leading zeros too. */
function readIdentifier(cell) {
  if (ALREADY_CLEAN.test(cell)) return oneLine(cell, 64);
  if (ROUNDED_BY_SPREADSHEET.test(cell)) {
    throw new Fault(`A spreadsheet rounded this to ${quoted(cell)}. Format the column as text.`);
  }
  return oneLine(cell.replace(KEPT_AS_TEXT, '$1$2'), 64);
}

export const identifier = { type: 'text', read: readIdentifier };

const squeezed = (cell) => readIdentifier(cell).replaceAll(' ', '').toUpperCase();

const wordKey = (word) => plainLowerCase(word).replace(/[^\p{L}\d]/gu, '');

/** One of the keys of `synonyms`, written in any case or as one of that key's other names. */
export function oneOf(synonyms) {
  const values = Object.keys(synonyms);
  const known = new Map(
    values.flatMap((value) => [value, ...synonyms[value]].map((word) => [wordKey(word), value])),
  );
  function read(cell) {
    const value = known.get(wordKey(cell));
    if (!value) throw new Fault(`${quoted(cell)} is not ${values.join(' or ')}`);
    return value;
  }
  return { type: 'text', repeats: true, read };
}

const OIB_FAULTS = {
  notDigits: 'it has more than digits',
  tooShort: 'it has fewer than 11 digits. A spreadsheet may have dropped a leading zero.',
  tooLong: 'it has more than 11 digits',
  checkDigit: 'its check digit is wrong',
};

export const oib = {
  type: 'text',
  read(cell) {
    const value = normalizeOib(readIdentifier(cell));
    const fault = oibFault(value);
    if (fault) throw new Fault(`${quoted(cell)} is not an OIB: ${OIB_FAULTS[fault]}`);
    return value;
  },
};

export const email = {
  type: 'text',
  read(cell) {
    const address = normalizeEmail(cell);
    if (!isEmail(address)) throw new Fault(`${quoted(cell)} is not one e-mail address`);
    return address;
  },
};

export const iban = {
  type: 'text',
  repeats: true,
  read(cell) {
    const value = squeezed(cell);
    if (!isCroatianIban(value)) throw new Fault(`${quoted(cell)} is not a valid Croatian IBAN`);
    return value;
  },
};

export const paymentModel = {
  type: 'text',
  repeats: true,
  read(cell) {
    const digits = /^(?:HR(?=\d\d))?(\d\d?)$/.exec(squeezed(cell))?.[1];
    if (!digits) throw new Fault(`${quoted(cell)} is not a payment model like HR01`);
    return `HR${digits.padStart(2, '0')}`;
  },
};

/** The column has to be there, but model HR99 leaves it empty. */
export const paymentReference = {
  type: 'text',
  empty: '',
  read: (cell) => squeezed(cell).replace(/[\u2010-\u2015]/g, '-'),
};
