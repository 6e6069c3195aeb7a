import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';

// Georges Hebrail and Alice Berard, "Individual Household Electric Power Consumption",
// UCI Machine Learning Repository, CC BY 4.0, summed by month. It is read in place.

const folder = process.env.REFERENCE_DATA;

/** Why tests of the real home cannot run, or false when they can. */
export const realHomeMissing = !folder && 'REFERENCE_DATA is not set';

export const realHomeEntries = () =>
  parse(readFileSync(join(folder, 'real-home/consumption.csv')), { columns: true }).map(
    ({ month, quantity }) => ({ month, quantity: Number(quantity), quality: 'actual' }),
  );
