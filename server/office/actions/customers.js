import { contractState } from '#rules/meters.js';
import { issueLinkCode } from '../../linking/linkCodes.js';
import { releaseLink } from '../../linking/release.js';
import { customerNumber, id } from '../fields.js';
import { findCustomer } from '../lookup.js';

const atMeteringPoint = (db, table, customer) =>
  db
    .selectFrom(table)
    .innerJoin('meteringPoints', 'meteringPoints.id', `${table}.meteringPointId`)
    .where('customerId', '=', customer.id)
    .orderBy('code');

async function showCustomer({ db, clock }, customer) {
  const contracts = await atMeteringPoint(db, 'contracts', customer)
    .select(['number', 'code as meterCode', 'kind', 'address', 'startDate', 'endDate'])
    .select('transferredOn')
    .orderBy('startDate')
    .execute();
  const links = await atMeteringPoint(db, 'links', customer)
    .innerJoin('users', 'users.id', 'links.userId')
    .select(['links.id', 'code as meterCode', 'userId', 'email', 'fullName', 'links.createdAt'])
    .execute();
  const { number, oib, fullName, email, changedAddress, residentialAddress } = customer;
  return {
    number,
    oib,
    fullName,
    email,
    residentialAddress: changedAddress ?? residentialAddress,
    contracts: contracts.map((each) => ({ ...each, state: contractState(each, clock.today()) })),
    links: links.map((link) => ({ ...link, isProven: link.userId === customer.provenUserId })),
  };
}

async function resetAddress(ctx, input) {
  const { id, residentialAddress } = await findCustomer(ctx, input.customer);
  await ctx.db
    .updateTable('customers')
    .set({ changedAddress: null })
    .where('id', '=', id)
    .execute();
  return { residentialAddress };
}

export const customerActions = [
  {
    command: 'customers show <customer>',
    route: 'GET /customers/:customer',
    summary: 'Show a customer, their contracts and who has linked them',
    input: { customer: customerNumber() },
    readOnly: true,
    run: async (ctx, { customer }) => showCustomer(ctx, await findCustomer(ctx, customer)),
  },
  {
    command: 'customers reset-address <customer>',
    route: 'POST /customers/:customer/reset-address',
    summary: 'Let imports set the residential address again, after a completed address change',
    input: { customer: customerNumber() },
    run: resetAddress,
  },
  {
    command: 'links code <customer>',
    route: 'POST /customers/:customer/link-code',
    summary: 'Issue a link code, to hand over or post',
    input: { customer: customerNumber() },
    run: async (ctx, { customer }) => issueLinkCode(ctx, (await findCustomer(ctx, customer)).id),
  },
  {
    command: 'links release <id>',
    route: 'DELETE /links/:id',
    summary: 'Take a metering point away from the user who linked it, and tell them',
    input: { id: id("the link's id, from `customers show`") },
    async run(ctx, { id }) {
      await releaseLink(ctx, id);
      return { id, state: 'released' };
    },
  },
];
