import { write } from '../db/write.js';

/** Turns the invitations that wait for a user's verified address into access. */
export const claimInvitations = (ctx, user) =>
  write(ctx, ({ db }) =>
    db
      .updateTable('guests')
      .set({ guestUserId: user.id, state: 'active' })
      .where('inviteEmail', '=', user.email)
      .where('state', '=', 'invited')
      .execute(),
  );
