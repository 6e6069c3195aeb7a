import { Fault, quoted } from '../problems.js';

/** Thrown for a cell that cannot be read until its file's habit is known. */
export class Unsettled extends Fault {
  constructor(habit) {
    super(habit.explain(), habit.doubt);
    this.habit = habit;
  }
}

/**
 * One of two ways of writing, such as the decimal mark. Cells that can be read only one way show
 * which one a file has, and that decides the cells that could be read both ways.
 */
class Habit {
  shown = new Set();
  /** The first cell that had to be decided. */
  doubt = null;

  constructor({ cursor, given, question }) {
    Object.assign(this, { cursor, given, question });
  }

  show(way) {
    this.shown.add(way);
    return way;
  }

  decide(text) {
    if (this.given) return this.given;
    this.doubt ??= { ...this.cursor, text };
    if (this.shown.size !== 1) throw new Unsettled(this);
    return this.shown.values().next().value;
  }

  /** At the file's end: a decision stands only if no later cell showed the other way. */
  confirm() {
    if (this.doubt && this.shown.size !== 1) throw new Unsettled(this);
  }

  explain() {
    const cause = this.shown.size === 0 ? 'nothing else in the file tells' : 'the file has both';
    const [ambiguity, advice] = this.question;
    return `${quoted(this.doubt.text)} is ambiguous: ${ambiguity}, and ${cause}. ${advice}.`;
  }
}

/** `cursor` is the `{ line, column }` being read. */
export const createHabits = (cursor, { decimal, dateOrder } = {}) => ({
  decimal: new Habit({
    cursor,
    given: decimal,
    question: [
      'its mark may set off decimals or thousands',
      'Add --decimal comma for numbers like 1.054,72, or --decimal point for 1,054.72',
    ],
  }),
  dateOrder: new Habit({
    cursor,
    given: dateOrder,
    question: [
      'the day or the month may come first',
      'Add --date-order day-first or --date-order month-first',
    ],
  }),
});
