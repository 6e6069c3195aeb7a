import { finished } from 'node:stream/promises';
import { Parser } from 'csv-parse';
import { MAX_ROW_LENGTH } from '../limits.js';
import { Fault } from '../problems.js';
import { ROW_TOO_LONG, textOf } from './text.js';

const REASONS = {
  CSV_QUOTE_NOT_CLOSED: 'A quotation mark opens in this row and never closes',
  CSV_MAX_RECORD_SIZE: `${ROW_TOO_LONG}, or a quotation mark opens in it and never closes`,
};
const TEXT_AFTER_QUOTE = 'A cell in quotation marks goes on after the closing one';

export class BrokenCsv extends Fault {}

/** Collects records as they are parsed. Streaming them one by one would take twice as long. */
class Collector extends Parser {
  #records = [];
  #lastLine = this.options.from_line - 1;
  #emptyLines = 0;

  /** Where the record being parsed starts. The parser knows only where one ends. */
  get line() {
    return this.#lastLine + 1 + this.info.empty_lines - this.#emptyLines;
  }

  push(cells) {
    if (cells === null) return super.push(null);
    this.#records.push({ line: this.line, lastLine: this.info.lines, cells });
    this.#lastLine = this.info.lines;
    this.#emptyLines = this.info.empty_lines;
    return true;
  }

  take() {
    return this.#records.splice(0);
  }
}

/**
 * Yields a file's records in batches, each as `{ line, lastLine, cells }`. The last one also says
 * whether it `isUnended`, with no line break after it.
 */
export async function* recordsOf(source, { delimiter, fromLine = 1 }) {
  const parser = new Collector({
    delimiter,
    from_line: fromLine,
    record_delimiter: '\n',
    max_record_size: MAX_ROW_LENGTH,
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    trim: true,
  });
  const failure = finished(parser.resume()).catch((error) => error);

  let isUnended = false;
  for await (const text of textOf(source)) {
    if (text) isUnended = !text.endsWith('\n');
    if (await new Promise((done) => parser.write(text, done))) break;
    yield parser.take();
  }
  parser.end();
  const error = await failure;
  yield parser.take().map((record) => ({ ...record, isUnended }));
  if (error) throw new BrokenCsv(REASONS[error.code] ?? TEXT_AFTER_QUOTE, { line: parser.line });
}
