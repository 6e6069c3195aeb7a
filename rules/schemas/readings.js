import { array, boolean, mixed, object } from 'yup';
import { MAX_DECIMALS, MAX_WHOLE_DIGITS, parseMeterValue } from '../meterValue.js';
import { registersOf } from '../readings.js';
import { REQUIRED } from './check.js';

const PROBLEMS = {
  notANumber: {
    en: 'Enter the digits that the meter shows',
    hr: 'Upišite znamenke koje brojilo prikazuje',
  },
  ambiguous: {
    en: 'It is unclear where the decimals start. Enter only the digits before the decimal mark.',
    hr: 'Nije jasno gdje počinju decimale. Upišite samo znamenke ispred decimalnog zareza.',
  },
  tooLong: {
    en: `A reading has at most ${MAX_WHOLE_DIGITS} digits`,
    hr: `Očitanje ima najviše ${MAX_WHOLE_DIGITS} znamenki`,
  },
  tooPrecise: {
    en: `Use at most ${MAX_DECIMALS} decimals`,
    hr: `Upišite najviše ${MAX_DECIMALS} decimale`,
  },
};

const ONE_REGISTER = { en: 'This meter has one register', hr: 'Ovo je brojilo jednotarifno' };

const meterValue = () =>
  mixed().transform((input) => (typeof input === 'string' && !input.trim() ? null : input));

function register(meter) {
  const parse = (input) =>
    typeof input === 'object' ? { fault: 'notANumber' } : parseMeterValue(input, meter);
  return meterValue()
    .transform((input) => parse(input).value ?? input)
    .required(REQUIRED)
    .test('meterValue', (input, { createError }) => {
      const { fault } = input === undefined || input === null ? {} : parse(input);
      return fault ? createError({ message: PROBLEMS[fault] }) : true;
    });
}

const absentRegister = () =>
  meterValue()
    .nullable()
    .default(null)
    .test('absent', ONE_REGISTER, (input) => input === null);

/** A field for each register of `meter`. `previous` is from `lastAccepted`. */
export function registerFields(meter, previous) {
  const field = (name) =>
    registersOf(meter).includes(name)
      ? register({ kind: meter.kind, previous: previous[name]?.[name] })
      : absentRegister();
  return {
    valueHigh: field('valueHigh'),
    valueLow: field('valueLow'),
    meterReplaced: boolean().default(false),
  };
}

export const readingSchema = (meter, previous) =>
  object({ ...registerFields(meter, previous), photo: array().default([]) });
