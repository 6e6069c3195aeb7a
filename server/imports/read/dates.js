import { isDay, isMonth, MINUTE_MS, zagrebDay, zagrebInstant } from '#rules/calendar.js';
import { Fault, quoted } from '../problems.js';

const YEAR_FIRST = /^(\d{4})([-/.])(\d\d?)\2(\d\d?)\.?(?:[T ](.+))?$/;
const CROATIAN = /^(\d\d?)\. ?(\d\d?)\. ?(\d{4})\.?(?: (.+))?$/;
const EITHER_ORDER = /^(\d\d?)([-/])(\d\d?)\2(\d{4})\.?(?: (.+))?$/;
const TIME = /^([01]?\d|2[0-3]):([0-5]\d)(?::([0-5]\d)(?:\.\d+)?)? ?(Z|[+-]\d\d(?::?\d\d)?)?$/;
const DAY_COUNT = /^\d{5}([.,]\d+)?$/;
const MONTH = /^(?:(\d{4})[-/.](\d\d?)|(\d\d?)[-/.] ?(\d{4}))\.?$/;

const padded = (digits) => digits.padStart(2, '0');
const isPlausible = (date) => date >= '1900' && date < '2200';

function orderOf(text, first, second, habit) {
  if (first > 12) return habit.show('day-first');
  if (second > 12) return habit.show('month-first');
  return first === second ? 'day-first' : habit.decide(text);
}

/** `[year, month, day, time]` as they are written. */
function partsOf(text, { dateOrder }) {
  let match = YEAR_FIRST.exec(text);
  if (match) return [match[1], match[3], match[4], match[5]];
  if ((match = CROATIAN.exec(text))) return [match[3], match[2], match[1], match[4]];
  if (!(match = EITHER_ORDER.exec(text))) return null;
  const [, first, , second, year, time] = match;
  const isDayFirst = orderOf(text, Number(first), Number(second), dateOrder) === 'day-first';
  return isDayFirst ? [year, second, first, time] : [year, first, second, time];
}

function instantOf(day, [, hour, minute, second = '00', zone]) {
  if (!zone) return +zagrebInstant(day, Number(hour)) + minute * MINUTE_MS + second * 1000;
  const offset = zone.length === 3 ? `${zone}:00` : zone;
  return Date.parse(`${day}T${padded(hour)}:${minute}:${second}${offset}`);
}

/** The `day` in Zagreb and the `instant`. A time without a zone is Zagreb's; none is midnight. */
function readMoment(text, habits) {
  if (DAY_COUNT.test(text)) {
    throw new Fault(
      `${quoted(text)} is a spreadsheet's count of days. Format the column as dates.`,
    );
  }
  const [year, month, date, time = '0:00'] = partsOf(text.normalize('NFKC'), habits) ?? [];
  const day = year && `${year}-${padded(month)}-${padded(date)}`;
  const clock = TIME.exec(time);
  const instant = day && isDay(day) && clock ? instantOf(day, clock) : NaN;
  if (Number.isNaN(instant)) {
    throw new Fault(`${quoted(text)} is not a date like 25.11.2026. or 2026-11-25`);
  }
  if (!isPlausible(day)) throw new Fault(`${quoted(text)} has an unlikely year`);
  return { day: clock[4] ? zagrebDay(instant) : day, instant: new Date(instant).toISOString() };
}

export const moment = { type: 'text', repeats: true, read: readMoment };

export const day = { ...moment, read: (text, habits) => readMoment(text, habits).day };

/** Billing systems write the last day of 9999 for "no end". */
export const endDay = {
  ...day,
  read: (text, habits) => (/\b9999\b/.test(text) ? '' : day.read(text, habits)),
};

function monthIn(text, habits) {
  const match = MONTH.exec(text.normalize('NFKC'));
  if (match) return `${match[1] ?? match[4]}-${padded(match[2] ?? match[3])}`;
  // A spreadsheet turns a month into its first day.
  const [year, month, date] = partsOf(text, habits) ?? [];
  return Number(date) === 1 ? `${year}-${padded(month)}` : '';
}

export const month = {
  type: 'text',
  repeats: true,
  read(text, habits) {
    const value = monthIn(text, habits);
    if (isMonth(value) && isPlausible(value)) return value;
    throw new Fault(`${quoted(text)} is not a month like 11/2026 or 2026-11`);
  },
};
