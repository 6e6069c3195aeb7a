import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify/sync';
import { headerOf } from '../imports/problems.js';

/**
 * A spreadsheet that expects semicolons, as a Croatian one does, ignores our quotes and starts a
 * new cell inside a text. So a formula is disarmed there too, not only at the text's start.
 */
const disarmInside = (text) => text.replace(/([;\t\r\n][ "]*)(?=[=+\-@])/g, "$1'");

/** Left bare, the house number 12/3 would become a date, and an OIB would lose its leading zero. */
const CONVERTIBLE = /^(?![1-9]\d{0,10}$)\d/;

const optionsFor = (typed) => ({
  escape_formulas: true,
  record_delimiter: 'windows',
  quoted_match: /[\r\n]/,
  cast: {
    string: (text, { column }) =>
      disarmInside(typed.includes(column) && CONVERTIBLE.test(text) ? `'${text}` : text),
    boolean: String,
    object: (list) => list.join(' '),
  },
});

/** A CSV file that is written as `pages`, an async iterable of lists of rows, is read. */
export function csvFile({ name, columns, typed = [] }, pages) {
  const options = optionsFor(typed);
  async function* lines() {
    yield stringify([columns.map(headerOf)], { ...options, bom: true });
    for await (const rows of pages) yield stringify(rows, { ...options, columns });
  }
  const bytes = Readable.from(lines(), { objectMode: false });
  return { name: `${name}.csv`, contentType: 'text/csv; charset=utf-8', bytes };
}
