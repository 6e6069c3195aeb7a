import { publicClient } from '../api/client';
import { endpoints } from '../api/endpoints';
import { deleteSecret, readSecret, writeSecret } from '../device/secrets';
import { inTurn } from './turns';

// Signing out works offline: the token goes at once, and the server is told when it can be.

const KEY = 'session.ended';
/** Keeps the list under secure storage's 2 KB. */
const MOST = 40;

const waiting = async () => (await readSecret(KEY))?.split(' ') ?? [];

const keep = (secrets) =>
  secrets.length > 0 ? writeSecret(KEY, secrets.slice(-MOST).join(' ')) : deleteSecret(KEY);

/** Call inside a turn. Should this fail, the session ends unused after its idle days. */
export const queueFarewell = ({ endSecret }) =>
  waiting()
    .then((secrets) => keep([...secrets, endSecret]))
    .catch(() => {});

export async function sendFarewells() {
  try {
    for (const endSecret of await waiting()) {
      await publicClient.post(endpoints.logout, { endSecret });
      await inTurn(async () => keep((await waiting()).filter((each) => each !== endSecret)));
    }
  } catch {
    // They wait for the next time that the app comes forward or reconnects.
  }
}
