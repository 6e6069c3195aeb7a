import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from './calendar.js';
import { formatDay } from './format.js';
import { LANGUAGES } from './languages.js';
import { parseTypedDay } from './typedDay.js';

const parse = (text) => parseTypedDay(text, '2026-11-10');

test('a date is read however people write it', () => {
  const written = [
    '5.11.2026',
    ' 05. 11. 2026. ',
    '5/11/26',
    '5-11-2026',
    '05112026',
    '2026-11-05',
    '5. studenoga 2026.',
    '5. studeni 2026',
    '5th November 2026',
    'nov 5, 2026',
  ];
  for (const text of written) assert.equal(parse(text), '2026-11-05', text);
});

test('every day reads back as the app shows it', () => {
  for (let count = 0; count < 365; count += 7) {
    const day = addDays('2028-02-29', count);
    for (const language of LANGUAGES) assert.equal(parse(formatDay(day, language)), day);
  }
});

test('an impossible or unfinished date is no date', () => {
  const texts = ['31.11.2026', '29.2.2027', '11/25/2026', '5.11.', '5.11.202', '5 j 2026', ''];
  for (const text of texts) assert.equal(parse(text), null, text);
});
