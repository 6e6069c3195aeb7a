import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';
import { write } from './db/write.js';

/** Whoever runs a command, by their account on this machine. */
export function commandActor() {
  try {
    return `command:${process.env.SUDO_USER ?? userInfo().username}`;
  } catch {
    // A container often runs under a user id that has no name.
    return `command:${process.getuid()}`;
  }
}

/**
 * Records who did what, in the caller's transaction if there is one. The record outlives a
 * deleted account, so `subject` is a text that names things by id or number, never by person.
 */
export function recordAction(ctx, { actor, action, subject = '' }) {
  const row = { id: randomUUID(), at: ctx.clock.now(), actor, action, subject };
  return write(ctx, ({ db }) => db.insertInto('officeActions').values(row).execute());
}
