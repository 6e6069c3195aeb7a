import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { defineTexts, translator } from './translate';

const SOURCE = join(__dirname, '../..');
const PLURAL_FORMS = { en: ['one', 'other'], hr: ['few', 'one', 'other'] };

const files = readdirSync(SOURCE, { recursive: true }).filter((file) => /texts\.js$/i.test(file));
const catalogues = files.flatMap((file) =>
  Object.values(require(join(SOURCE, file))).filter((each) => each.byLanguage),
);

const flatten = (entries, prefix = '') =>
  Object.entries(entries).flatMap(([key, value]) =>
    typeof value === 'object' ? flatten(value, `${prefix}${key}.`) : [[prefix + key, value]],
  );

/** For each key, the blanks that its text has; and its plural forms, checked on the way. */
function outline(entries, language) {
  const blanks = {};
  const forms = {};
  for (const [fullKey, text] of flatten(entries)) {
    const [, key, form] = /^(.*?)(?:_(one|few|other))?$/.exec(fullKey);
    expect(text.trim()).not.toBe('');
    const found = (text.match(/{{\w+/g) ?? []).filter((blank) => blank !== '{{count');
    blanks[key] = [...new Set([...(blanks[key] ?? []), ...found])].sort();
    if (form) forms[key] = [...(forms[key] ?? []), form].sort();
  }
  for (const key in forms) expect([key, forms[key]]).toEqual([key, PLURAL_FORMS[language]]);
  return blanks;
}

test.each(catalogues)('every text of $namespace is in both languages', ({ byLanguage }) => {
  expect(outline(byLanguage.hr, 'hr')).toEqual(outline(byLanguage.en, 'en'));
});

test('no two catalogues share a name', () => {
  const names = catalogues.map(({ namespace }) => namespace);
  expect(names).toEqual([...new Set(names)]);
});

test('Croatian has three plural forms', () => {
  const hr = { bills_one: 'račun', bills_few: 'računa (2)', bills_other: 'računa (5)' };
  const t = translator(defineTexts('plurals', { hr }), 'hr');

  expect([1, 21, 22, 11].map((count) => t('bills', { count }))).toEqual([
    'račun',
    'račun',
    'računa (2)',
    'računa (5)',
  ]);
});
