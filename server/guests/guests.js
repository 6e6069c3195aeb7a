import { randomUUID } from 'node:crypto';
import { MAX_GUESTS } from '#rules/guests.js';
import { findUserByEmail } from '../accounts/users.js';
import { lock, write } from '../db/write.js';
import { countTry } from '../limits/tally.js';
import { queueMail } from '../mail/outbox.js';
import { authorize } from '../meters/access.js';
import { invalidInput, notFound, Refusal } from '../refusal.js';
import { lockInvitee } from './claim.js';

const OWN_ADDRESS = {
  en: 'This is your own address. Enter the address of your guest.',
  hr: 'To je Vaša adresa. Upišite adresu gosta.',
};
const ALREADY_INVITED = { en: 'This person is already invited', hr: 'Ta je osoba već pozvana' };
const FULL = {
  en: `A contract can have ${MAX_GUESTS} guests. Revoke one to invite another.`,
  hr: `Ugovor može imati najviše ${MAX_GUESTS} gostiju. Opozovite jednoga da biste pozvali drugoga.`,
};

const showGuest = ({ id, inviteEmail, state, createdAt }) => ({
  id,
  email: inviteEmail,
  state,
  createdAt,
});

const presentGuests = ({ db }, contractId) =>
  db
    .selectFrom('guests')
    .selectAll()
    .where('contractId', '=', contractId)
    .where('state', '<>', 'revoked')
    .orderBy('createdAt')
    .orderBy('inviteEmail')
    .execute();

export async function listGuests(ctx, user, contractId) {
  await authorize(ctx, user, contractId, 'viewAsHolder');
  return (await presentGuests(ctx, contractId)).map(showGuest);
}

function refuseUnlessRoom(guests, email, invitee) {
  const isInvitee = (guest) => guest.inviteEmail === email || guest.guestUserId === invitee?.id;
  if (guests.some(isInvitee)) {
    const fields = { email: ALREADY_INVITED };
    throw new Refusal(409, 'already_invited', ALREADY_INVITED, { fields });
  }
  if (guests.length >= MAX_GUESTS) throw new Refusal(409, 'guest_limit', FULL);
}

/** `language` is for the mail, unless the guest has a profile with a language of its own. */
export const inviteGuest = (ctx, user, contractId, { email, language }) =>
  write(ctx, async (ctx) => {
    const { linkId } = await authorize(ctx, user, contractId, 'change');
    if (email === user.email) throw invalidInput({ email: OWN_ADDRESS });
    await lock(ctx, `guests:${contractId}`);
    await lockInvitee(ctx, email);
    const invitee = await findUserByEmail(ctx, email);
    refuseUnlessRoom(await presentGuests(ctx, contractId), email, invitee);
    await countTry(ctx, 'invitation', { subject: email, caller: user.id });

    const guest = {
      id: randomUUID(),
      contractId,
      linkId,
      inviteEmail: email,
      guestUserId: invitee?.id ?? null,
      state: invitee ? 'active' : 'invited',
      createdAt: ctx.clock.now(),
    };
    await ctx.db
      .insertInto('guests')
      .values(guest)
      // A new invitation takes the place of a revoked one.
      .onConflict((conflict) => conflict.columns(['contractId', 'inviteEmail']).doUpdateSet(guest))
      .execute();
    const mail = { guestId: guest.id, language: invitee?.language ?? language };
    await queueMail(ctx, 'guestInvitation', mail, { userId: user.id });
    return showGuest(guest);
  });

export const revokeGuest = (ctx, user, contractId, guestId) =>
  write(ctx, async (ctx) => {
    await authorize(ctx, user, contractId, 'change');
    const { numUpdatedRows } = await ctx.db
      .updateTable('guests')
      .set({ state: 'revoked' })
      .where((eb) => eb.and({ id: guestId, contractId }))
      .executeTakeFirst();
    if (!numUpdatedRows) throw notFound();
  });
