import { write } from '../db/write.js';

/** Records the holder's choice, which from then on outranks what an import says. */
export const chooseDelivery = (ctx, contractId, { delivery, deliveryEmail = null }) =>
  write(ctx, ({ db, clock }) =>
    db
      .updateTable('contracts')
      .set({ chosenDelivery: delivery, deliveryEmail, deliveryChosenAt: clock.now() })
      .where('id', '=', contractId)
      .execute(),
  );

/** For a link that ends: bills must stop going to an address that its user chose. */
export const forgetDeliveryChoice = (ctx, { customerId, meteringPointId }) =>
  write(ctx, ({ db }) =>
    db
      .updateTable('contracts')
      .set({ chosenDelivery: null, deliveryEmail: null, deliveryChosenAt: null })
      .where('customerId', '=', customerId)
      .where('meteringPointId', '=', meteringPointId)
      .execute(),
  );

/** A condition on `contracts`. */
export const getsEInvoices = (eb) =>
  eb(eb.fn.coalesce('contracts.chosenDelivery', 'contracts.delivery'), '=', 'email');
