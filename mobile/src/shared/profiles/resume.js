import { deleteStored, readStored, writeStored } from '../device/storage';

// A phone may close the app while its owner reads a code in their mail.

const KEY = 'resume.1';

/**
 * Makes the next start within `forMs` reopen `routes` (`{ name, params }`, never with a password)
 * on top of the first screen. With a `userId`, only in that profile.
 */
export const rememberScreen = (routes, { forMs, userId = null }) =>
  writeStored(KEY, { routes, userId, until: Date.now() + forMs }).catch(() => {});

export const forgetScreen = () => deleteStored([KEY]).catch(() => {});

export async function forgetScreenOf(userId) {
  if ((await readStored(KEY))?.userId === userId) await forgetScreen();
}

export async function rememberedRoutes(userId) {
  const remembered = await readStored(KEY);
  if (!remembered) return [];
  if (remembered.until > Date.now() && [null, userId].includes(remembered.userId)) {
    return remembered.routes;
  }
  await forgetScreen();
  return [];
}
