import { monthNumber, yearOf } from '@utility-account/rules/calendar.js';
import { monthName, unitSign } from '@utility-account/rules/format.js';
import { useMemo } from 'react';
import { useFormat } from '../../shared/i18n/format';
import { useTexts } from '../../shared/i18n/translate';
import { texts } from './texts';

export const EUROS = 'EUR';

/** Bars and totals are never rounded, so that the totals add up on screen too. */
const EXACT = { decimals: 3 };
const FIXED = { fixed: true };
const SHORT = { short: true };
const SMALLEST_PERCENT = 0.1;

const signOf = (value) => ['−', '', '+'][Math.sign(value) + 1];

function wordingFor(unit, t, format) {
  const amount = (value, options = EXACT) =>
    unit === EUROS ? format.money(Math.round(value * 100)) : format.quantity(value, unit, options);
  const number = (quantity) => format.number(quantity, EXACT);
  const percent = (value) => {
    const isTiny = value > 0 && value < SMALLEST_PERCENT;
    return t('percent', {
      number: isTiny ? `<${format.number(SMALLEST_PERCENT)}` : format.number(value, FIXED),
    });
  };
  const quality = (entry) => (entry && entry.quality !== 'actual' ? t(entry.quality) : null);
  const value = (entry) => (entry ? amount(entry.quantity) : t('noData'));

  return {
    sign: unit === EUROS ? '€' : unitSign(unit),
    number,
    amount,
    average: (quantity) => amount(quantity, { decimals: quantity < 1 ? 2 : 1 }),
    percent,
    quality,
    value,
    month: format.month,
    shortMonth: (month) => format.month(month, SHORT),
    range(first, last) {
      const end = format.month(last, SHORT);
      if (first === last) return end;
      if (yearOf(first) !== yearOf(last)) return `${format.month(first, SHORT)} – ${end}`;
      return `${monthName(monthNumber(first), format.language, SHORT)}–${end}`;
    },
    total: (total) => (total === null ? t('noData') : amount(total)),

    /** 'October 2026: 240 kWh, estimated' */
    entry: (month, entry) =>
      [`${format.month(month)}: ${value(entry)}`, quality(entry)].filter(Boolean).join(', '),

    /** '6.3% less', or '23 kWh (6.3%) less' in full; '+40 kWh' where there is no percentage. */
    change({ difference, percent: share }, { inFull } = {}) {
      if (difference === 0) return t('same');
      const size = amount(Math.abs(difference));
      if (share === null) return signOf(difference) + size;
      const shown = inFull ? `${size} (${percent(Math.abs(share))})` : percent(Math.abs(share));
      return t(difference > 0 ? 'more' : 'less', { amount: shown });
    },

    /** '+6.3%' or, where there is no percentage, '+40'. */
    signedChange: ({ difference, percent: share }) =>
      signOf(difference) +
      (share === null ? number(Math.abs(difference)) : percent(Math.abs(share))),

    wholeYear: ({ before }) => t('againstYearBefore', { before: amount(before) }),

    pairs: ({ months, now, before }) =>
      t('pairedMonths', { count: months, now: amount(now), before: amount(before) }),
  };
}

/** Puts figures into words, in a meter's unit or in `EUROS`. */
export function useWording(unit) {
  const t = useTexts(texts);
  const format = useFormat();
  return useMemo(() => wordingFor(unit, t, format), [unit, t, format]);
}
