import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify/sync';
import { headerOf } from '../imports/problems.js';

/**
 * A spreadsheet that expects semicolons, as a Croatian one does, ignores our quotes and starts a
 * new cell inside a text. So a formula is disarmed there too, not only at the text's start.
 */
const disarmInside = (text) => text.replace(/([;\t\r\n][ "]*)(?=[=+\-@])/g, "$1'");

const OPTIONS = {
  escape_formulas: true,
  record_delimiter: 'windows',
  quoted_match: /[\r\n]/,
  cast: { string: disarmInside, boolean: String, object: (list) => list.join(' ') },
};

/** A CSV file that is written as `pages`, an async iterable of lists of rows, is read. */
export function csvFile(name, columns, pages) {
  async function* lines() {
    yield stringify([columns.map(headerOf)], { ...OPTIONS, bom: true });
    for await (const rows of pages) yield stringify(rows, { ...OPTIONS, columns });
  }
  const bytes = Readable.from(lines(), { objectMode: false });
  return { name: `${name}.csv`, contentType: 'text/csv; charset=utf-8', bytes };
}
