import { Fault, quoted } from '../problems.js';

const MAX_WHOLE_DIGITS = 9;
const WAY_OF_MARK = { ',': 'comma', '.': 'point' };

const EITHER_WAY = /^([1-9]\d{0,2})([.,])(\d{3})$/;
const UNGROUPED = /^(\d+)(?:([.,])(\d+))?(?:e([+-]?\d{1,2}))?$/i;
const GROUPED = /^([1-9]\d{0,2}([., '])\d{3}(?:\2\d{3})*)(?:(?!\2)([.,])(\d+))?$/;
const NEGATIVE = /^[-−–] ?(.+)$|^(.+)-$|^\((.+)\)$/;

/** The digits before and after the decimal mark, or null if the text is no unsigned number. */
function digitsOf(text, habit) {
  let match = EITHER_WAY.exec(text);
  if (match) {
    const [, before, mark, after] = match;
    return habit.decide(text) === WAY_OF_MARK[mark] ? [before, after] : [before + after, ''];
  }
  if ((match = UNGROUPED.exec(text))) {
    const [, whole, mark, fraction = '', exponent] = match;
    if (mark) habit.show(WAY_OF_MARK[mark]);
    return exponent ? shifted(whole, fraction, Number(exponent)) : [whole, fraction];
  }
  if ((match = GROUPED.exec(text))) {
    const [, whole, grouping, mark, fraction = ''] = match;
    const way = WAY_OF_MARK[mark] ?? { '.': 'comma', ',': 'point' }[grouping];
    if (way) habit.show(way);
    return [whole.replaceAll(grouping, ''), fraction];
  }
  return null;
}

function shifted(whole, fraction, exponent) {
  const zeros = '0'.repeat(Math.abs(exponent));
  const digits = zeros + whole + fraction + zeros;
  const mark = zeros.length + whole.length + exponent;
  return [digits.slice(0, mark), digits.slice(mark)];
}

/** The same for a number with a sign, a currency or unusual spaces, followed by its sign. */
function signedDigitsOf(text, habit, currency) {
  const bare = text.normalize('NFKC').replace(currency, '').trim();
  const negative = NEGATIVE.exec(bare)?.slice(1).find(Boolean);
  const digits = digitsOf(negative ?? bare.replace(/^\+/, ''), habit);
  if (!digits) throw new Fault(`${quoted(text)} is not a number`);
  return [...digits, negative ? -1 : 1];
}

/** Whole hundredths or thousandths, put together from digits so that no float rounds them. */
function scaled(text, habit, places, currency = '') {
  const [whole, fraction, sign = 1] =
    digitsOf(text, habit) ?? signedDigitsOf(text, habit, currency);
  if (Number(whole) >= 10 ** MAX_WHOLE_DIGITS) throw new Fault(`${quoted(text)} is too large`);
  const size = Number(whole) * 10 ** places + Number(fraction.slice(0, places).padEnd(places, '0'));
  return { size, sign, beyond: fraction.slice(places) };
}

/** Euros as cents. */
export const money = {
  type: 'bigint',
  read(text, { decimal }) {
    const { size, sign, beyond } = scaled(text, decimal, 2, /^(€|EUR)|(€|EUR)$/i);
    if (Number(beyond) > 0) throw new Fault(`${quoted(text)} is not a whole number of cents`);
    return size && sign * size;
  },
};

/** kWh or m³, to the nearest thousandth. */
export const quantity = {
  type: 'bigint',
  read(text, { decimal }) {
    const { size, sign, beyond } = scaled(text, decimal, 3);
    const rounded = beyond >= '5' ? size + 1 : size;
    if (sign < 0 && rounded > 0) throw new Fault(`${quoted(text)} is negative`);
    return rounded;
  },
};
