import { string } from 'yup';
import { isDay } from '#rules/calendar.js';
import { REQUIRED } from '#rules/schemas/check.js';
import { cleaned, isUuid, line, tooLong } from '#rules/schemas/fields.js';

// The kinds of input that actions share. A field's label is its help text.

/** An optional string that passes `isValid` when it is given. */
export const matching = (isValid, problem) =>
  string().test('format', problem, (value) => value === undefined || isValid(value));

export const id = (label) =>
  matching(isUuid, { en: 'This is not an id', hr: 'Ovo nije identifikator' })
    .required(REQUIRED)
    .label(label);

export const day = (label) =>
  matching((text) => /^20/.test(text) && isDay(text), {
    en: 'Write a date of this century, as 2026-11-25',
    hr: 'Upišite datum iz ovog stoljeća, u obliku 2026-11-25',
  }).label(label);

export function choice(values, label) {
  const listed = values.join(', ');
  return string()
    .oneOf(values, { en: `Use one of: ${listed}`, hr: `Upišite jedno od: ${listed}` })
    .label(label);
}

/** Text that keeps its line breaks. */
export const paragraphs = (max, label) =>
  cleaned((value) => value.normalize('NFC').replace(/\r\n?/g, '\n').trim())
    .max(max, tooLong(max))
    .label(label);

export const customerNumber = () => line(40).required(REQUIRED).label('the customer number');
