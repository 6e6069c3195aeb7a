import { remainingCents } from '@utility-account/rules/bills.js';
import { lastAccepted } from '@utility-account/rules/readings.js';

/** Characters for all profiles' caches together. Android's AsyncStorage holds 6 MB. */
export const CACHE_BUDGET = 4_000_000;

/** Android cannot read an entry of over 2 MB back. */
const LARGEST_ENTRY = 1_500_000;
const MONTHS_KEPT = 36;

const keepNewest = (count) => (detail) => {
  const bills = detail.bills.filter((bill, age) => age < count || remainingCents(bill) > 0);
  const previous = Object.values(lastAccepted(detail.readings));
  const readings = detail.readings.filter((each, age) => age < count || previous.includes(each));
  return {
    ...detail,
    consumption: { ...detail.consumption, entries: detail.consumption.entries.slice(-MONTHS_KEPT) },
    bills,
    hasOlderBills: detail.hasOlderBills || bills.length < detail.bills.length,
    readings,
    hasOlderReadings: detail.hasOlderReadings || readings.length < detail.readings.length,
  };
};

const whole = (detail) => detail;

/** From all of a meter down to its open bills and last 36 months. */
const TRIMS = [whole, keepNewest(12), keepNewest(1)];

export const meterEntry = (meterId) => `meter.${meterId}`;

/** A snapshot as `[name, value]` entries, the most needed first. */
export const entriesOf = ({ home, inbox, details }, trim = whole) => [
  ['home', home],
  ['inbox', inbox],
  ...home.meters.map(({ id }) => [meterEntry(id), trim(details[id])]),
];

function takeWhatFits(entries, allowance) {
  const texts = [];
  let size = 0;
  for (const [name, value] of entries) {
    const text = JSON.stringify(value);
    if (text.length > LARGEST_ENTRY || size + text.length > allowance) continue;
    texts.push([name, text]);
    size += text.length;
  }
  return { texts, size, hasAll: texts.length === entries.length };
}

/** `{ texts: [[name, JSON]], size, isWhole }`: as much of a snapshot as the allowance holds. */
export function fitSnapshot(snapshot, allowance) {
  for (const trim of TRIMS) {
    const { texts, size, hasAll } = takeWhatFits(entriesOf(snapshot, trim), allowance);
    if (hasAll || trim === TRIMS.at(-1)) return { texts, size, isWhole: hasAll && trim === whole };
  }
}
