import { array, object, string } from 'yup';
import { addDays, isDay } from '../calendar.js';
import { formatDay } from '../format.js';
import { REQUIRED } from './check.js';
import { cleaned, line, oib } from './fields.js';
import { registerFields } from './readings.js';

const PROBLEMS = {
  noId: { en: 'Attach an ID copy', hr: 'Priložite presliku osobne iskaznice' },
  noDocument: { en: 'Attach a supporting document', hr: 'Priložite dokaz o promjeni vlasništva' },
  postcode: {
    en: 'Enter a five-digit Croatian postcode, such as 10000',
    hr: 'Upišite peteroznamenkasti poštanski broj, npr. 10000',
  },
  notADay: {
    en: 'Enter a day, month and year, such as 25.11.2026',
    hr: 'Upišite dan, mjesec i godinu, npr. 25.11.2026.',
  },
  sameOib: {
    en: "This is your own OIB. Enter the new owner's.",
    hr: 'Ovo je Vaš OIB. Upišite OIB novog vlasnika.',
  },
};

const outsideDays = (first, last) => ({
  en: `Enter a date from ${formatDay(first, 'en')} to ${formatDay(last, 'en')}`,
  hr: `Upišite datum od ${formatDay(first, 'hr')} do ${formatDay(last, 'hr')}`,
});

const attachments = (missing) => array().default([]).min(1, missing);

export const addressChangeSchema = object({
  street: line(100).required(REQUIRED),
  houseNumber: line(15).required(REQUIRED),
  postcode: cleaned((text) => text.replace(/\s/g, '').replace(/^HR-?/i, ''))
    .required(REQUIRED)
    .matches(/^[1-5]\d{4}$/, { message: PROBLEMS.postcode, excludeEmptyString: true }),
  city: line(60).required(REQUIRED),
  attachments: attachments(PROBLEMS.noId),
});

const DAYS_AHEAD = 365;

function transferDate({ startDate, endDate }, today) {
  const [last] = [endDate, addDays(today, DAYS_AHEAD)].filter(Boolean).sort();
  const isWithin = (day) => !isDay(day) || (day >= startDate && day <= last);
  return string()
    .trim()
    .required(REQUIRED)
    .test('day', PROBLEMS.notADay, (day) => !day || isDay(day))
    .test('within', outsideDays(startDate, last), isWithin);
}

/** `holderOib` is known to the server alone; `previous` is from `lastAccepted`. */
export const transferSchema = ({ meter, contract, previous, today, holderOib }) =>
  object({
    newOwnerName: line(100).required(REQUIRED),
    newOwnerOib: oib().test('other', PROBLEMS.sameOib, (value) => !value || value !== holderOib),
    transferDate: transferDate(contract, today),
    ...registerFields(meter, previous),
    attachments: attachments(PROBLEMS.noDocument),
  });
