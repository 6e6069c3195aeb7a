import { MAX_ROWS_ABOVE_HEADER } from '../limits.js';
import { Fault, headerOf, quoted } from '../problems.js';
import { BrokenCsv, recordsOf } from './records.js';

const DELIMITERS = [',', ';', '\t', '|'];
const BRACKETS = /[([].*/s;

/** `Contract Number`, `contract_number` and `amount (EUR)` match as people mean them. */
const keyOf = (name) =>
  name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[([](€|eur)[)\]]/, '')
    .replace(/[^\p{L}\d([]/gu, '');

async function firstRecords(source, delimiter) {
  const records = [];
  try {
    for await (const batch of recordsOf(source, { delimiter })) {
      records.push(...batch.slice(0, MAX_ROWS_ABOVE_HEADER + 1 - records.length));
      if (records.length > MAX_ROWS_ABOVE_HEADER) break;
    }
  } catch (error) {
    // Under a wrong delimiter any quotes look broken. Under the right one, reading rows tells.
    if (!(error instanceof BrokenCsv)) throw error;
  }
  return records;
}

/** The row near the top that names the most columns, under whichever delimiter. */
async function likeliestHeader(source, names) {
  const wanted = names.map(keyOf);
  let best;
  for (const delimiter of DELIMITERS) {
    for (const record of await firstRecords(source, delimiter)) {
      const keys = record.cells.map(keyOf);
      const score = wanted.filter((key) => keys.includes(key)).length;
      if (score > (best?.score ?? 0)) best = { ...record, delimiter, keys, score };
    }
  }
  return best;
}

function indexOfColumn(column, { cells, keys, line }) {
  const key = keyOf(column);
  const index = keys.indexOf(key);
  if (index !== keys.lastIndexOf(key)) {
    throw new Fault('The header has this column twice', { line, column });
  }
  // Passing over `high (MWh)` would lose its figures, and taking it would misread them.
  const annotated = cells.find((_, at) => keys[at].replace(BRACKETS, '') === key);
  if (index === -1 && annotated) {
    const reason = `Name the column ${headerOf(column)}, not ${quoted(annotated)}`;
    throw new Fault(reason, { line, column });
  }
  return index;
}

/**
 * Finds the header of a file with `columns`. Answers the `delimiter`, the `fromLine` where rows
 * start, their `width`, each column with its `index` (-1 if absent), and the `ignored` names.
 */
export async function findHeader(source, columns) {
  const names = Object.keys(columns);
  const required = names.filter((name) => !columns[name].isOptional);
  const listed = (some) => some.map(headerOf).join(', ');

  const header = await likeliestHeader(source, names);
  if (!header) throw new Fault(`No header was found. It needs the columns ${listed(required)}.`);
  const found = names.map((name) => ({
    ...columns[name],
    name,
    index: indexOfColumn(name, header),
  }));
  const missing = found.filter((c) => c.index === -1 && !c.isOptional).map(({ name }) => name);
  if (missing.length > 0) {
    throw new Fault(`The header lacks ${listed(missing)}`, {
      line: header.line,
      column: missing[0],
    });
  }
  return {
    delimiter: header.delimiter,
    fromLine: header.lastLine + 1,
    width: header.cells.findLastIndex(Boolean) + 1,
    cellCount: header.cells.length,
    columns: found,
    ignored: header.cells.filter((cell, at) => cell && !found.some(({ index }) => index === at)),
  };
}
