import { zagrebDay, zagrebTime } from '@utility-account/rules/calendar.js';
import {
  formatDay,
  formatMoney,
  formatMonth,
  formatNumber,
  formatPeriod,
  formatQuantity,
} from '@utility-account/rules/format.js';
import { useMemo } from 'react';
import { currentLanguage, useLanguage } from './language';

export const formatter = (language = currentLanguage()) => ({
  language,
  money: (cents) => formatMoney(cents, language),
  number: (value, options) => formatNumber(value, language, options),
  quantity: (value, unit, options) => formatQuantity(value, unit, language, options),
  day: (day) => formatDay(day, language),
  month: (month, options) => formatMonth(month, language, options),
  period: (from, to) => formatPeriod(from, to, language),
  /** An instant, as the day in Zagreb. */
  dayOf: (instant) => formatDay(zagrebDay(instant), language),
  /** An instant, as the day and time in Zagreb. */
  moment: (instant) => `${formatDay(zagrebDay(instant), language)} ${zagrebTime(instant)}`,
});

export function useFormat() {
  const language = useLanguage();
  return useMemo(() => formatter(language), [language]);
}
