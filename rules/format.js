import { monthNumber, yearOf } from './calendar.js';

// Phones disagree on Intl's month names, so they are spelled out.
const MONTH_NAMES = {
  en: 'January February March April May June July August September October November December',
  hr: 'siječanj veljača ožujak travanj svibanj lipanj srpanj kolovoz rujan listopad studeni prosinac',
};
const SHORT_MONTH_NAMES = {
  en: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec',
  hr: 'sij velj ožu tra svi lip srp kol ruj lis stu pro',
};
const UNIT_SIGNS = { kWh: 'kWh', m3: 'm³' };
const NO_BREAK_SPACE = '\u00a0';

const numberFormats = new Map();

export function formatNumber(value, language, { decimals = 1, fixed = false } = {}) {
  const key = `${language} ${decimals} ${fixed}`;
  if (!numberFormats.has(key)) {
    const digits = { minimumFractionDigits: fixed ? decimals : 0, maximumFractionDigits: decimals };
    numberFormats.set(key, new Intl.NumberFormat(language, digits));
  }
  return numberFormats.get(key).format(value);
}

export const formatMoney = (cents, language) =>
  `${formatNumber(cents / 100, language, { decimals: 2, fixed: true })}${NO_BREAK_SPACE}€`;

export const unitSign = (unit) => UNIT_SIGNS[unit];

export const formatQuantity = (value, unit, language, options) =>
  `${formatNumber(value, language, options)}${NO_BREAK_SPACE}${unitSign(unit)}`;

/** `number` is 1 for January. */
export const monthName = (number, language, { short = false } = {}) =>
  (short ? SHORT_MONTH_NAMES : MONTH_NAMES)[language].split(' ')[number - 1];

/** 'November 2026' or 'studeni 2026.' */
export const formatMonth = (month, language, options) =>
  `${monthName(monthNumber(month), language, options)} ${yearOf(month)}${language === 'hr' ? '.' : ''}`;

/** '5 Nov 2026' or '05.11.2026.' */
export function formatDay(day, language) {
  const [year, month, date] = day.split('-');
  if (language === 'hr') return `${date}.${month}.${year}.`;
  const name = monthName(Number(month), language, { short: true });
  return [Number(date), name, year].join(NO_BREAK_SPACE);
}

export const formatPeriod = (from, to, language) =>
  `${formatDay(from, language)} – ${formatDay(to, language)}`;

/** A line then breaks before the postcode, and not between it and its town. */
export const formatAddress = (address) => address.replace(/(, \d{5}) /, `$1${NO_BREAK_SPACE}`);

export const joinAddress = ({ street, houseNumber, postcode, city }) =>
  `${street} ${houseNumber}, ${postcode} ${city}`;
