import { lastAccepted } from '#rules/readings.js';
import { transferSchema } from '#rules/schemas/requests.js';
import { validated } from '../http/validation.js';
import { authorizeWithReadings } from '../readings/history.js';
import { checkLower } from '../readings/lower.js';
import { Refusal } from '../refusal.js';

const alreadyOpen = () =>
  new Refusal(409, 'transfer_open', {
    en: 'A transfer of this meter is already in progress',
    hr: 'Promjena kupca za ovo mjerno mjesto već je u tijeku',
  });

export const ownershipTransfer = {
  fileName: 'document',

  async prepare(ctx, user, input) {
    const { contract, readings } = await authorizeWithReadings(ctx, user, input.meterId, 'change');
    const schema = transferSchema({
      meter: contract,
      contract,
      previous: lastAccepted(readings),
      today: ctx.clock.today(),
      holderOib: user.oib,
    });
    const values = validated(schema, input);
    checkLower(contract, values, lastAccepted(readings, values.transferDate));

    const { attachments, meterReplaced, ...payload } = values;
    return { customerId: contract.customerId, contractId: contract.id, payload };
  },

  refuseBeside(open) {
    if (open.length > 0) throw alreadyOpen();
  },
};
