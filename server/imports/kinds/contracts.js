import { matchKey } from '#rules/meters.js';
import { Fault } from '../problems.js';
import { email, identifier, oib, oneOf, optional, text } from '../read/cells.js';
import { day, endDay } from '../read/dates.js';
import { newId } from '../stage/newId.js';
import { checkContracts } from './contractChecks.js';
import { addContracts, planContracts, updateContracts } from './contractChanges.js';

/** A row holds a contract along with its customer and its metering point. */
export const contracts = {
  staged: 'stagedContracts',
  key: ['contractNumber'],
  subject: 'contract number',
  // An empty cell clears what is stored, and a missing column keeps it.
  columns: {
    contractNumber: identifier,
    customerNumber: identifier,
    oib,
    fullName: text(200),
    email: optional(email, ''),
    residentialAddress: optional(text(300), ''),
    meterCode: identifier,
    kind: oneOf({ electricity: ['struja', 'električna energija'], gas: ['plin'] }),
    registers: oneOf({ single: ['jednotarifno'], dual: ['dvotarifno'] }),
    address: text(300),
    tariff: text(100),
    startDate: day,
    endDate: optional(endDay, ''),
    delivery: optional(oneOf({ post: ['pošta'], email: ['e-pošta', 'e-račun'] }), 'post'),
  },
  // The ids are used only for what turns out to be new.
  derived: { numberKey: 'text', codeKey: 'text', id: 'uuid', customerId: 'uuid', pointId: 'uuid' },

  complete(row) {
    if (row.endDate && row.endDate < row.startDate) {
      throw new Fault('The contract ends before it starts', { column: 'endDate' });
    }
    if (row.kind === 'gas' && row.registers === 'dual') {
      throw new Fault('A gas meter has a single register', { column: 'registers' });
    }
    row.numberKey = matchKey(row.customerNumber);
    row.codeKey = matchKey(row.meterCode);
    for (const id of ['id', 'customerId', 'pointId']) row[id] = newId();
  },

  async plan(ctx) {
    await checkContracts(ctx, this.staged);
    return planContracts(ctx, this.staged);
  },

  merge: addContracts,
  // The app writes to these rows too, so they are locked only after the bulk is in.
  finish: updateContracts,
};
