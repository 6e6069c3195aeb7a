import { dialText, MAX_DECIMALS } from '@utility-account/rules/meterValue.js';
import { useFormat } from '../../shared/i18n/format';
import { useTexts } from '../../shared/i18n/translate';
import { texts } from './texts';

/** How a meter's registers are named, and their values shown. */
export function useRegisterWords({ registers, unit }) {
  const t = useTexts(texts);
  const format = useFormat();
  return {
    label: (name) => t(registers === 'single' ? 'single' : name),
    amount: (value) => format.quantity(value, unit, { decimals: MAX_DECIMALS }),
  };
}

/** In a multipart form all is text, where 12.345 would be taken for thousands. */
export const registersAsText = ({ valueHigh, valueLow }) => ({
  valueHigh: dialText(valueHigh),
  valueLow: valueLow === null ? null : dialText(valueLow),
});
