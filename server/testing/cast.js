import { inventOib } from '../demo/household.js';
import { sendMessages } from '../messages/send.js';
import { formOf, PDF } from './uploads.js';

export const transferForm = (meterId) =>
  formOf({
    type: 'ownershipTransfer',
    meterId,
    newOwnerName: 'Ivo Perić',
    newOwnerOib: inventOib(),
    transferDate: '2026-11-09',
    valueHigh: 20_000,
    attachments: [PDF],
  });

async function thingsOf({ ctx, office, household }, owner) {
  const [meter] = owner.meters;
  const invitee = await household({ meters: [] });
  const invited = await owner.post(`/contracts/${meter.id}/guests`, { email: invitee.email });
  const text = { en: `For ${owner.fullName}`, hr: `Za ${owner.fullName}` };
  await sendMessages(ctx, [{ userId: owner.user.id, kind: 'notice', title: text, body: text }]);
  const documents = `/customers/${owner.customer.number}/solar/documents`;
  await office.post(documents, formOf({ title: 'Plan', file: [PDF] }));
  await owner.post('/auth/login', { email: owner.email, password: owner.password });

  const read = async (path) => (await owner.get(path)).body;
  return {
    meter: meter.id,
    bill: meter.bills[0].id,
    guest: invited.body.guest.id,
    message: (await read('/messages')).messages[0].id,
    document: (await read('/solar')).projects[0].documents[0].id,
    session: (await read('/me/sessions')).sessions.find(({ current }) => !current).id,
  };
}

/**
 * One active contract, and a caller for each way of standing to it. `ids` names the holder's
 * things. The former holder had the same metering point before them. Takes a `startOffice`.
 */
export async function castAround(api) {
  const { household, nobody } = api;
  const code = '0123456789';
  const formerHolder = await household({
    fullName: 'Bivši Vlasnik',
    meters: [{ code, months: 3, endDate: '2026-05-31' }],
  });
  const holder = await household({
    fullName: 'Sadašnja Vlasnica',
    meters: [{ code, months: 3, readings: [{ day: '2026-10-01', valueHigh: 12_000 }] }],
  });
  const [{ id }] = holder.meters;
  const guests = `/contracts/${id}/guests`;
  const revokedGuest = await household({ meters: [], follows: [id] });
  await holder.delete(`${guests}/${(await holder.get(guests)).body.guests[0].id}`);
  const guest = await household({ meters: [], follows: [id] });
  const stranger = await household();

  const ids = await thingsOf(api, holder);
  return { ids, callers: { holder, guest, revokedGuest, formerHolder, stranger, nobody } };
}
