import { bills } from './bills.js';
import { consumption } from './consumption.js';
import { contracts } from './contracts.js';
import { payments } from './payments.js';
import { readings } from './readings.js';

/**
 * The kinds of file, each after those that it refers to. A kind has:
 * - `columns` as in the file, and `complete(row)`, which checks a row and adds its `derived` ones
 * - `staged`, its temporary table, and `key`, which identifies a row; `subject` says that in words
 * - `plan(ctx)`, which checks staged rows against stored ones and answers `{ added, changed }`
 * - `merge(ctx)`, which writes the changes, and `finish(ctx)`, which follows every kind's merge
 */
export const KIND_BY_NAME = { contracts, consumption, bills, payments, readings };

export const KINDS = Object.keys(KIND_BY_NAME);
