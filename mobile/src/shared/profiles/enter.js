import { readEntry } from './cache';
import { queueFarewell, sendFarewells } from './farewells';
import { forgetScreen } from './resume';
import { identityOf, newRow, saveRow, updateRow } from './rows';
import { readSession, writeSession } from './sessions';
import { navigationRef, raiseGate, raiseStage, signInRoute } from './stage';
import { currentStage, findProfile, storedProfiles } from './store';
import { readAhead } from './stored';
import { inTurn } from './turns';

// The ways in which a profile comes on screen.

let lastSwitch = 0;

/** Where a link wanted to go in a profile that must first sign in again. */
let awaited = null;

/** Opens a profile's Home from its stored cache, with the routes `above` on top. */
export async function switchProfile(userId, above = []) {
  const thisSwitch = ++lastSwitch;
  const home = await readEntry(userId, 'home');
  if (thisSwitch !== lastSwitch) return;

  const profile = findProfile(userId);
  if (profile?.status !== 'signedIn') {
    raiseGate({ expired: profile?.status === 'expired' && profile, above });
    return;
  }
  raiseStage({ userId, home, routes: [{ name: 'Home' }, ...above] });
  if (home) readAhead(currentStage(), home);
  // Later than every other profile's, even if the phone's clock has been set back.
  const lastUsedAt = () => Math.max(Date.now(), (storedProfiles()[0]?.lastUsedAt ?? 0) + 1);
  await inTurn(() => updateRow(userId, { lastUsedAt: lastUsedAt() }));
}

/** Stores the `{ token, endSecret, user }` of a sign-in, and switches to it. */
export async function addProfile(session, above = []) {
  const { user } = session;
  await inTurn(async () => {
    const replaced = await readSession(user.id).catch(() => null);
    await writeSession(session);
    if (replaced && replaced.token !== session.token) await queueFarewell(replaced);
    const row = findProfile(user.id) ?? newRow(user);
    await saveRow({ ...row, ...identityOf(user), status: 'signedIn' });
  });
  sendFarewells();
  await forgetScreen();
  const wanted = awaited?.userId === user.id ? awaited.above : [];
  awaited = null;
  await switchProfile(user.id, [...wanted, ...above]);
}

/** Opens a route over what is on screen, or over the last profile while the app is starting. */
export async function openRoute(route) {
  if (navigationRef.isReady()) navigationRef.navigate(route.name, route.params);
  else await switchProfile(currentStage()?.userId ?? storedProfiles()[0]?.userId, [route]);
}

/** For a link or a notification: opens `route`, `{ name, params }`, as the profile it is for. */
export async function openInProfile(userId, route) {
  const profile = findProfile(userId);
  if (!profile) return openRoute({ name: 'Profiles', params: { isLinkOrphaned: true } });
  const above = route.name === 'Home' ? [] : [route];
  if (profile.status !== 'signedIn') {
    awaited = { userId, above };
    return openRoute(signInRoute(profile));
  }
  if (currentStage()?.userId === userId && above.length > 0) return openRoute(route);
  return switchProfile(userId, above);
}
