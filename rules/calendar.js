// Days are 'YYYY-MM-DD' and months 'YYYY-MM', so they compare and sort as plain strings.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

let zagrebFormat;

/** The wall clock in Zagreb at an instant, as a Date whose UTC fields hold it. */
function zagrebWallClock(instant) {
  zagrebFormat ??= new Intl.DateTimeFormat('en-US', {
    timeZone: 'Europe/Zagreb',
    hour12: false,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
  });
  const [month, day, year, hour, minute] = zagrebFormat
    .format(new Date(instant))
    .match(/\d+/g)
    .map(Number);
  // Some engines call midnight 24.
  return new Date(Date.UTC(year, month - 1, day, hour % 24, minute));
}

const utcDay = (date) => date.toISOString().slice(0, 10);

/** Until 21:00 UTC the two days agree, which spares loading the time zone: slow, on a phone. */
export function zagrebDay(instant) {
  const date = new Date(instant);
  return utcDay(date.getUTCHours() < 21 ? date : zagrebWallClock(date));
}

/** 'HH:MM' in Zagreb. */
export const zagrebTime = (instant) => zagrebWallClock(instant).toISOString().slice(11, 16);

/** The instant at which Zagreb's clocks show a whole hour of a day. */
export function zagrebInstant(day, hour = 0) {
  const wanted = Date.parse(day) + hour * HOUR_MS;
  const offsetAt = (instant) => zagrebWallClock(instant).getTime() - instant;
  return new Date(wanted - offsetAt(wanted - offsetAt(wanted)));
}

export const isDay = (text) =>
  /^\d{4}-\d{2}-\d{2}$/.test(text) && new Date(text).toJSON()?.slice(0, 10) === text;

export const isMonth = (text) => /^\d{4}-(0[1-9]|1[0-2])$/.test(text);

export const addDays = (day, count) => utcDay(new Date(Date.parse(day) + count * DAY_MS));

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const monthOf = (day) => day.slice(0, 7);

export const yearOf = (dayOrMonth) => Number(dayOrMonth.slice(0, 4));

/** 1 for January. */
export const monthNumber = (dayOrMonth) => Number(dayOrMonth.slice(5, 7));

export function addMonths(month, count) {
  const months = yearOf(month) * 12 + monthNumber(month) - 1 + count;
  return `${Math.floor(months / 12)}-${String((months % 12) + 1).padStart(2, '0')}`;
}

export const firstDayOf = (month) => `${month}-01`;

export const lastDayOf = (month) => addDays(firstDayOf(addMonths(month, 1)), -1);

export const daysInMonth = (month) => Number(lastDayOf(month).slice(8));
