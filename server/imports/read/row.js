import { dirname, resolve } from 'node:path';
import { addDays } from '#rules/calendar.js';
import { Fault, placeOf } from '../problems.js';
import { createHabits, Unsettled } from './habits.js';

const REMEMBERED_CELLS = 20_000;
const TOTALS = /^(total|sum|ukupno|sveukupno|zbroj)\b/i;
const CUT_OFF = 'The file ends in the middle of this row. It may have been cut off.';

function remembering(read) {
  const known = new Map();
  return (text, habits) => {
    let value = known.get(text);
    if (value === undefined) {
      if (known.size >= REMEMBERED_CELLS) known.clear();
      known.set(text, (value = read(text, habits)));
    }
    return value;
  };
}

const isSplitNumber = (cell, at, cells) => /^\d+$/.test(cell) && /^-?[\d.]+$/.test(cells[at - 1]);

/** A separator inside a cell shifts all that follows, and may push out only an empty cell. */
function checkWidth(cells, { width, cellCount, delimiter }) {
  const isShifted =
    cells.slice(width).some(Boolean) ||
    (delimiter === ',' && cells.length > cellCount && cells.some(isSplitNumber));
  if (!isShifted) return;
  throw new Fault(
    `The row has ${cells.length} cells, and the header ${width}. ` +
      `A cell that holds ${JSON.stringify(delimiter)} needs quotation marks around it.`,
  );
}

/** Turns the records of one file into rows of its kind. */
export function createRowReader({ file, kind, header, options, report }) {
  const cursor = { line: 0, column: undefined };
  const habits = createHabits(cursor, options);
  const columns = header.columns.map(({ name, index, empty, repeats, read }) => ({
    name,
    index,
    empty,
    read: repeats ? remembering(read) : read,
  }));
  const circumstances = {
    pdfFolder: options.allowPdfs ? dirname(resolve(file.path)) : null,
    inAYear: addDays(options.today, 366),
  };

  // Rows may leave out empty cells at their end, but one that alone does so has lost them.
  let narrowest = 0;

  function readCell({ name, index, empty, read }, cells) {
    if (index === -1) return null;
    cursor.column = name;
    const text = cells[index]?.trim();
    if (text) return read(text, habits);
    if (empty === undefined) throw new Fault('The cell is empty');
    return empty;
  }

  function located(error, column) {
    if (!(error instanceof Fault) || error instanceof Unsettled) throw error;
    return { line: cursor.line, column: error.column ?? column, reason: error.reason };
  }

  return {
    /** The row, or null if it is blank or was reported. Throws `Unsettled`. */
    read({ line, cells, isUnended }) {
      if (!cells.some(Boolean)) return null;
      cursor.line = line;
      const row = { place: placeOf(file.index, line) };
      const faults = [];
      try {
        if (cells.length > header.width) checkWidth(cells, header);
        if (isUnended && cells.length < narrowest) throw new Fault(CUT_OFF);
        for (const column of columns) {
          try {
            row[column.name] = readCell(column, cells);
          } catch (error) {
            faults.push(located(error, column.name));
          }
        }
        if (faults.length === 0) kind.complete?.(row, circumstances);
      } catch (error) {
        faults.push(located(error));
      }
      narrowest = Math.min(narrowest || header.width, cells.length);
      if (faults.length === 0) return row;
      const isTotals = TOTALS.test(cells.find(Boolean));
      for (const fault of isTotals ? [{ line, reason: 'Remove this row of totals' }] : faults)
        report(fault);
      return null;
    },

    /** Reads cells only for the habits that they show. */
    skim({ line, cells }) {
      cursor.line = line;
      for (const column of columns) {
        try {
          readCell(column, cells);
        } catch (error) {
          if (!(error instanceof Fault)) throw error;
        }
      }
    },

    finish: () => Object.values(habits).forEach((habit) => habit.confirm()),
  };
}
