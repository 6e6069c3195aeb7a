import { deleteFilesOf } from '../device/files';
import { dropCache } from './cache';
import { profileWiped } from './events';
import { queueFarewell, sendFarewells } from './farewells';
import { forgetScreenOf } from './resume';
import { deleteRow, updateRow } from './rows';
import { deleteSession, readSession, readToken } from './sessions';
import { raiseGate } from './stage';
import { currentStage, findProfile, storedProfiles } from './store';
import { inTurn } from './turns';

// The three ways in which a profile's data leaves the phone.

/** One failing step does not stop the others. */
async function wipe(userId, changeRow) {
  const changing = changeRow();
  const onStage = currentStage();
  // With the last profile gone, a switcher that is showing gives way to the welcome.
  if (onStage && (onStage.userId === userId || storedProfiles().length === 0)) {
    const profile = findProfile(userId);
    raiseGate({ expired: profile?.status === 'expired' && profile });
  }
  await Promise.allSettled([
    changing,
    deleteSession(userId),
    dropCache(userId),
    deleteFilesOf(userId),
    forgetScreenOf(userId),
  ]);
}

async function leave(userId, changeRow) {
  await inTurn(async () => {
    await readSession(userId)
      .then((session) => session && queueFarewell(session))
      .catch(() => {});
    await wipe(userId, changeRow);
  });
  sendFarewells();
  await profileWiped.emit(userId);
}

export const signOut = (userId) =>
  leave(userId, () => updateRow(userId, { status: 'signedOut', settings: {} }));

export const removeProfile = (userId) => leave(userId, () => deleteRow(userId));

/** After a 401. One for a token that has since been replaced changes nothing. */
export async function expire(userId, refusedToken) {
  const hasExpired = await inTurn(async () => {
    if (findProfile(userId)?.status !== 'signedIn') return false;
    if ((await readToken(userId)) !== refusedToken) return false;
    await wipe(userId, () => updateRow(userId, { status: 'expired' }));
    return true;
  });
  if (hasExpired) await profileWiped.emit(userId);
}
