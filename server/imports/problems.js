import { MAX_PROBLEMS } from './limits.js';

const SHOWN_LENGTH = 60;

/** A cell's text, safe to print: cut short, with control characters spelled out. */
export const quoted = (text) =>
  JSON.stringify(text.length > SHOWN_LENGTH ? `${text.slice(0, SHOWN_LENGTH)}…` : text);

/** The name that a column has in files: `contractNumber` is `contract_number`. */
export const headerOf = (column) => column.replace(/[A-Z]/g, (c) => `_${c.toLowerCase()}`);

/**
 * Thrown for what is wrong with a file. Whoever catches it adds the line and column that it lacks.
 * It is no Error, since one file can raise millions and nobody reads their stack traces.
 */
export class Fault {
  constructor(reason, { line, column } = {}) {
    Object.assign(this, { reason, line, column });
  }
}

function describe({ file, line, column, reason }) {
  const where = [file, line && `line ${line}`, column && `column ${column}`];
  return file ? `${where.filter(Boolean).join(', ')}: ${reason}` : reason;
}

export class ImportRefused extends Error {
  /** `problems` are `{ file, line, column, reason }`, with null for what does not apply. */
  constructor(problems, hasMore = false) {
    const count = problems.length === 1 ? '1 problem' : `${problems.length} problems`;
    const summary = `Nothing was imported: ${hasMore ? `these are the first ${count}` : count}.`;
    super([...problems.map(describe), summary].join('\n'));
    Object.assign(this, { problems, hasMore });
  }
}

/** A staged row's place is one number that sorts by file, then by line. */
export const placeOf = (fileIndex, line) => fileIndex * 2 ** 32 + line;

/** Collects what is wrong with `files`, and knows when it has enough. */
export function createProblems(files) {
  const found = [];
  const locate = (place) => ({
    file: files[Math.floor(place / 2 ** 32)].name,
    line: place % 2 ** 32 || null,
  });

  return {
    count: () => found.length,
    isFull: () => found.length > MAX_PROBLEMS,
    add: (place, column, reason) => found.push({ place, column, reason }),

    /** How a problem at `place` points to the row at `other`. */
    pointTo(other, place) {
      const { file, line } = locate(other);
      return file === locate(place).file ? `line ${line}` : `line ${line} of ${file}`;
    },

    refuseIfAny() {
      if (found.length === 0) return;
      const problems = found
        .toSorted((a, b) => a.place - b.place)
        .slice(0, MAX_PROBLEMS)
        .map(({ place, column, reason }) => ({
          ...locate(place),
          column: column ? headerOf(column) : null,
          reason,
        }));
      throw new ImportRefused(problems, this.isFull());
    },
  };
}
