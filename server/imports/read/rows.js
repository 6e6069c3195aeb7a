import { stat } from 'node:fs/promises';
import { inMegabytes, MAX_FILE_BYTES } from '../limits.js';
import { Fault, placeOf } from '../problems.js';
import { Unsettled } from './habits.js';
import { findHeader } from './header.js';
import { recordsOf } from './records.js';
import { createRowReader } from './row.js';

async function checkFile(path) {
  const stats = await stat(path).catch(({ code }) => {
    throw new Fault(code === 'ENOENT' ? 'There is no such file' : `It cannot be opened (${code})`);
  });
  if (!stats.isFile()) throw new Fault('This is not a file');
  if (stats.size === 0) throw new Fault('The file is empty');
  if (stats.size > MAX_FILE_BYTES) {
    throw new Fault(`The file is larger than ${inMegabytes(MAX_FILE_BYTES)}. Split it.`);
  }
}

/** Reads on from `line` until some cell shows the habit that an earlier one depends on. */
async function lookAhead(source, header, line, reader, unsettled) {
  if (!(unsettled instanceof Unsettled)) throw unsettled;
  const { shown } = unsettled.habit;
  if (shown.size > 0) throw unsettled;
  for await (const records of recordsOf(source, { ...header, fromLine: line })) {
    for (const record of records) {
      reader.skim(record);
      if (shown.size > 0) return;
    }
  }
  throw unsettled;
}

async function* readRows(file, kind, options, report) {
  const source = { path: file.path, encoding: options.encoding };
  await checkFile(file.path);
  const header = await findHeader(source, kind.columns);
  if (header.ignored.length > 0) options.onIgnored?.({ file: file.name, columns: header.ignored });
  const reader = createRowReader({ file, kind, header, options, report });

  for await (const records of recordsOf({ ...source, onBytes: options.onBytes }, header)) {
    const rows = [];
    for (let next = 0; next < records.length;) {
      try {
        const row = reader.read(records[next]);
        if (row) rows.push(row);
        next += 1;
      } catch (error) {
        await lookAhead(source, header, records[next].line, reader, error);
      }
    }
    yield rows;
  }
  reader.finish();
}

/** Yields a file's good rows in batches, ready to stage. The rest goes to `problems`. */
export async function* rowsOf(file, kind, options, problems) {
  const report = ({ line = 0, column, reason }) =>
    problems.add(placeOf(file.index, line), column, reason);
  try {
    for await (const rows of readRows(file, kind, options, report)) {
      yield rows;
      if (problems.isFull()) return;
    }
  } catch (error) {
    if (!(error instanceof Fault)) throw error;
    report(error);
  }
}
