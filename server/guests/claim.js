import { lock, write } from '../db/write.js';

/** Keeps an invitation and the registration that it waits for from missing each other. */
export const lockInvitee = (ctx, email) => lock(ctx, `invitee:${email}`);

/** Turns the invitations that wait for a user's verified address into access. */
export const claimInvitations = (ctx, user) =>
  write(ctx, async (ctx) => {
    await lockInvitee(ctx, user.email);
    const waiting = (eb) => eb.and({ inviteEmail: user.email, state: 'invited' });
    // After a change of address, they may follow one of those contracts already.
    const followed = ctx.db
      .selectFrom('guests')
      .select('contractId')
      .where((eb) => eb.and({ guestUserId: user.id, state: 'active' }));
    await ctx.db.deleteFrom('guests').where(waiting).where('contractId', 'in', followed).execute();
    await ctx.db
      .updateTable('guests')
      .set({ guestUserId: user.id, state: 'active' })
      .where(waiting)
      .execute();
  });
