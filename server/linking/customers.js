/**
 * The customers whose meters a user has linked, the first linked first. A tenant can link a meter
 * from its bill, so what is the customer's and not the meter's is shown only where `isProven`.
 */
export async function linkedCustomers({ db }, user) {
  const customers = await db
    .selectFrom('links')
    .innerJoin('customers', 'customers.id', 'links.customerId')
    .select(['customers.id', 'provenUserId'])
    .select(({ fn }) => fn.coalesce('changedAddress', 'residentialAddress').as('address'))
    .where('links.userId', '=', user.id)
    .groupBy('customers.id')
    .orderBy(({ fn }) => fn.min('links.createdAt'))
    .orderBy('customers.number')
    .execute();
  return customers.map(({ id, address, provenUserId }) => {
    const isProven = provenUserId === user.id;
    return { id, isProven, address: isProven ? address : null };
  });
}
