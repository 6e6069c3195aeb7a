import { setImmediate as otherWork } from 'node:timers/promises';
import { number } from 'yup';
import { addDays, zagrebInstant } from '#rules/calendar.js';
import { isUuid } from '#rules/schemas/fields.js';
import { csvFile } from './csv.js';
import { day, matching } from './fields.js';

const DEFAULT_PAGE = 100;
const MAX_PAGE = 1000;
const PAGE_PROBLEM = {
  en: `Use a whole number from 1 to ${MAX_PAGE}`,
  hr: `Upišite cijeli broj od 1 do ${MAX_PAGE}`,
};

const isCursor = (text) => /^[\dTZ:.-]{24}_/.test(text) && isUuid(text.slice(25));

const PERIOD = { from: day('the first day, as 2026-11-25'), to: day('the last day') };
const PAGING = {
  limit: number()
    .typeError(PAGE_PROBLEM)
    .integer(PAGE_PROBLEM)
    .min(1, PAGE_PROBLEM)
    .max(MAX_PAGE, PAGE_PROBLEM)
    .default(DEFAULT_PAGE)
    .label(`rows in a page, ${DEFAULT_PAGE} unless given`),
  after: matching(isCursor, {
    en: 'Pass the "next" of the page before',
    hr: 'Proslijedite "next" s prethodne stranice',
  }).label('the "next" of the page before'),
};

const startOf = (day) => zagrebInstant(day).toISOString();

/** A page goes on from the last row's time and id, so the last page costs what the first does. */
async function readPage(ctx, list, { from, to, after, limit, ...filters }) {
  const order = [`${list.table}.${list.time}`, `${list.table}.id`];
  const [time, id] = order;
  const rows = await list
    .query(ctx, filters)
    .select([`${time} as cursorTime`, `${id} as cursorId`])
    .$if(Boolean(from), (query) => query.where(time, '>=', startOf(from)))
    .$if(Boolean(to), (query) => query.where(time, '<', startOf(addDays(to, 1))))
    .$if(Boolean(after), (query) =>
      query.where((eb) => eb(eb.refTuple(...order), '>', eb.tuple(...after.split('_')))),
    )
    .orderBy(time)
    .orderBy(id)
    .limit(limit + 1)
    .execute();

  const last = rows.length > limit && rows[limit - 1];
  const page = rows.slice(0, limit);
  const shown = list.show && page.length > 0 ? await list.show(page, ctx) : page;
  return {
    items: shown.map((row) => Object.fromEntries(list.columns.map((c) => [c, row[c] ?? null]))),
    next: last ? `${last.cursorTime}_${last.cursorId}` : null,
  };
}

async function* everyPage(ctx, list, filters) {
  let after;
  do {
    const { items, next } = await readPage(ctx, list, { ...filters, after, limit: MAX_PAGE });
    yield items;
    after = next;
    // SQLite answers without yielding, so customers would wait for the whole export.
    await otherWork();
  } while (after);
}

/**
 * The two actions of a list, oldest first: a page as JSON, and all of it as CSV.
 * `query(ctx, filters)` selects from `table`, whose column `time` orders it. The optional
 * `show(rows, ctx)` converts a page, and `columns` names, between spaces, what leaves the server.
 * `typed` lists those that customers typed, which the CSV keeps a spreadsheet from converting.
 */
export function listing(declared) {
  const columns = declared.columns.split(/\s+/);
  const list = { ...declared, columns };
  const { name, about } = list;
  const filters = { ...list.filters, ...PERIOD };
  const common = { readOnly: true, recorded: Object.keys(filters) };
  return [
    {
      ...common,
      command: `${name} list`,
      route: `GET /${name}`,
      summary: `List ${about}`,
      input: { ...filters, ...PAGING },
      run: (ctx, input) => readPage(ctx, list, input),
    },
    {
      ...common,
      command: `${name} export`,
      route: `GET /${name}.csv`,
      summary: `Export ${about} as CSV`,
      input: filters,
      download: true,
      run: (ctx, input) => csvFile(list, everyPage(ctx, list, input)),
    },
  ];
}
