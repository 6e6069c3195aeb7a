import { loadFile } from '../../files/store.js';
import { notFound } from '../../refusal.js';
import { id } from '../fields.js';
import { listing } from '../listing.js';

// What the back office only reads.
export const recordActions = [
  ...listing({
    name: 'deliveries',
    about: 'how customers chose to get their bills',
    table: 'contracts',
    time: 'deliveryChosenAt',
    query: ({ db }) =>
      db
        .selectFrom('contracts')
        .innerJoin('customers', 'customers.id', 'contracts.customerId')
        .select(['customers.number as customerNumber', 'contracts.number as contractNumber'])
        .select(['chosenDelivery as delivery', 'deliveryEmail', 'deliveryChosenAt as chosenAt'])
        .where('deliveryChosenAt', 'is not', null),
    columns: 'customerNumber contractNumber delivery deliveryEmail chosenAt',
  }),
  {
    command: 'files get <id>',
    route: 'GET /files/:id',
    summary: "Fetch a reading's photo, a request's attachment or a solar document",
    input: { id: id("the file's id") },
    readOnly: true,
    download: true,
    async run(ctx, { id }) {
      const file = await loadFile(ctx, id);
      if (!file) throw notFound();
      return file;
    },
  },
  ...listing({
    name: 'audit',
    about: 'who did what in the back office',
    table: 'officeActions',
    time: 'at',
    query: ({ db }) => db.selectFrom('officeActions').selectAll(),
    columns: 'at actor action subject',
  }),
];
