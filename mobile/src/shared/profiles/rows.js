import { deleteStored, readStored, storedKeys, writeStored } from '../device/storage';
import { dropEveryCache } from './cache';
import { readSession, sessionRefOf } from './sessions';
import { findProfile, setProfile, storedProfiles } from './store';
import { inTurn } from './turns';

// One key a profile, so that neither damage nor a second browser tab can take the others along.
export const ROW_PREFIX = 'profile.1.';

export const identityOf = ({ fullName, email, maskedOib }) => ({
  displayName: fullName,
  email,
  maskedOib,
});

function freeColor() {
  const taken = storedProfiles().map(({ color }) => color);
  let color = 0;
  while (taken.includes(color)) color += 1;
  return color;
}

export const newRow = (user) => ({
  userId: user.id,
  ...identityOf(user),
  nickname: '',
  color: freeColor(),
  status: 'signedIn',
  settings: {},
  sessionRef: sessionRefOf(user.id),
  lastUsedAt: 0,
});

/** A damaged row is made again from its session. */
async function loadRow(key) {
  const userId = key.slice(ROW_PREFIX.length);
  const row = await readStored(key);
  if (row?.userId === userId) return row;
  const session = await readSession(userId).catch(() => null);
  return session && newRow(session.user);
}

export const loadRows = async () =>
  (await Promise.all((await storedKeys(ROW_PREFIX)).map(loadRow))).filter(Boolean);

/** On a full disk the caches make room. Failing that, the row still holds until the app closes. */
export async function saveRow(row) {
  setProfile(row.userId, row);
  const write = () => writeStored(ROW_PREFIX + row.userId, row);
  await write()
    .catch(() => dropEveryCache().then(write))
    .catch(() => {});
}

/** Call inside a turn. Does nothing for a profile that has been removed. */
export async function updateRow(userId, changes) {
  const row = findProfile(userId);
  if (row) await saveRow({ ...row, ...changes });
}

export async function deleteRow(userId) {
  setProfile(userId, null);
  await deleteStored([ROW_PREFIX + userId]);
}

export const renameProfile = (userId, nickname) => inTurn(() => updateRow(userId, { nickname }));

/** `change` makes a setting's new value from its present one. */
export const changeProfileSetting = (userId, name, change) =>
  inTurn(() => {
    const settings = findProfile(userId)?.settings;
    return updateRow(userId, { settings: { ...settings, [name]: change(settings?.[name]) } });
  });

export const setProfileSetting = (userId, name, value) =>
  changeProfileSetting(userId, name, () => value);
