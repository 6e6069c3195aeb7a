import { daysBetween } from './calendar.js';

const REGISTERS = { single: ['valueHigh'], dual: ['valueHigh', 'valueLow'] };

/** The names under which a reading of this meter holds its values. */
export const registersOf = ({ registers }) => REGISTERS[registers];

/**
 * For each register that has one, its last accepted reading, up to the day `asOf` if given.
 * `readings` are newest first. The supplier's readings may lack the low register.
 */
export function lastAccepted(readings, asOf) {
  const accepted = readings.filter(
    ({ state, day }) => state === 'accepted' && (!asOf || day <= asOf),
  );
  const entries = REGISTERS.dual.map((name) => [name, accepted.find((r) => r[name] !== null)]);
  return Object.fromEntries(entries.filter(([, reading]) => reading));
}

/** The registers whose new value is below that in `previous`, from `lastAccepted`. */
export const lowerRegisters = (values, previous) =>
  Object.keys(previous).filter(
    (name) => typeof values[name] === 'number' && values[name] < previous[name][name],
  );

// A large household's month, for meters whose own history says less or nothing.
const LARGE_MONTH = { electricity: 500, gas: 250 };
const UNUSUAL_FACTOR = 4;
const DAYS_A_MONTH = 30;

/**
 * The registers that rose several times faster than in the meter's highest month, which is what a
 * doubled digit or a missed decimal mark looks like. `entries` are its monthly consumption.
 */
export function jumpedRegisters(values, previous, { kind, entries, day }) {
  const highestMonth = Math.max(LARGE_MONTH[kind], ...entries.map(({ quantity }) => quantity));
  return Object.keys(previous).filter((name) => {
    const months = Math.max(1, daysBetween(previous[name].day, day) / DAYS_A_MONTH);
    return values[name] - previous[name][name] > UNUSUAL_FACTOR * highestMonth * months;
  });
}

/** The reading that uses up a day. A rejected or imported one does not. */
export const readingSentOn = (readings, day) =>
  readings.find((each) => each.day === day && each.source === 'app' && each.state !== 'rejected');
