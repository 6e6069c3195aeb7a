import { formatQuantity } from '#rules/format.js';
import { UNIT_OF_KIND } from '#rules/meters.js';
import { MAX_DECIMALS } from '#rules/meterValue.js';
import { lowerRegisters } from '#rules/readings.js';
import { invalidInput } from '../refusal.js';

function lowerThan(value, { kind }) {
  const shown = (language) =>
    formatQuantity(value, UNIT_OF_KIND[kind], language, { decimals: MAX_DECIMALS });
  return {
    en: `This is lower than the previous reading, ${shown('en')}`,
    hr: `Ovo je manje od prethodnog očitanja, ${shown('hr')}`,
  };
}

/** Whether any value is below the previous one, which only a replaced meter allows. */
export function checkLower(contract, values, previous) {
  const lower = lowerRegisters(values, previous);
  if (lower.length > 0 && !values.meterReplaced) {
    const fields = lower.map((name) => [name, lowerThan(previous[name][name], contract)]);
    throw invalidInput(Object.fromEntries(fields), 'lower_than_previous');
  }
  return lower.length > 0;
}
