import { publicClient } from '../api/client';
import { endpoints } from '../api/endpoints';
import { deleteSecret, readSecret, writeSecret } from '../device/secrets';
import { inTurn } from './turns';

// Signing out works offline: the token goes at once, and the server is told when it can be.

const KEY = 'session.ended';
/** Keeps the list under secure storage's 2 KB. */
const MOST = 40;

const waiting = async () => JSON.parse(await readSecret(KEY)) ?? [];

const keep = (secrets) =>
  secrets.length > 0 ? writeSecret(KEY, JSON.stringify(secrets.slice(-MOST))) : deleteSecret(KEY);

/** Call inside a turn. */
export const queueFarewell = async ({ endSecret }) => keep([...(await waiting()), endSecret]);

export async function sendFarewells() {
  try {
    for (const endSecret of await waiting()) {
      await publicClient().post(endpoints.logout, { endSecret });
      await inTurn(async () => keep((await waiting()).filter((each) => each !== endSecret)));
    }
  } catch {
    // They wait for the next time that the app comes forward or reconnects.
  }
}
