import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { enUS } from 'date-fns/locale/en-US';
import { hr } from 'date-fns/locale/hr';
import { parse } from 'date-fns/parse';

// Numbers are read day first, as in Croatia. Each shape keeps a half-typed year from passing.
const FORMATS = [
  [/^\d{4} \d+ \d+$/, 'yyyy M d'],
  [/^\d+ \d+ \d{4}$/, 'd M yyyy'],
  [/^\d+ \d+ \d{2}$/, 'd M yy'],
  [/^\d{8}$/, 'ddMMyyyy'],
  [/^\d+ \D{3,} \d{4}$/, 'd MMMM yyyy'],
  [/^\D{3,} \d+ \d{4}$/, 'MMMM d yyyy'],
];

/** The day that text such as '5.11.2026.', '5/11/26' or '5. studenoga 2026' names, or null. */
export function parseTypedDay(text, today) {
  const words = text
    .replace(/(\d)(st|nd|rd|th)\b/i, '$1')
    .replace(/studenoga/i, 'studenog')
    .replace(/[\s.,/-]+/g, ' ')
    .trim();
  const [, format] = FORMATS.find(([shape]) => shape.test(words)) ?? [];
  if (!format) return null;
  const date = [hr, enUS]
    .map((locale) => parse(words, format, new Date(today), { locale }))
    .find(isValid);
  return date ? lightFormat(date, 'yyyy-MM-dd') : null;
}
