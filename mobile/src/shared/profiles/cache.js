import {
  deleteStored,
  readStored,
  storedKeys,
  writeStored,
  writeStoredTexts,
} from '../device/storage';
import { CACHE_BUDGET, fitSnapshot } from './budget';
import { setSummary, signedInProfiles, summaryOf } from './store';

// A change to what the entries hold takes a new version, and the old ones are dropped at start.
const ANY_VERSION = 'cache.';
const PREFIX = `${ANY_VERSION}1.`;

const keyOf = (userId, name) => `${PREFIX}${userId}.${name}`;

/** A field that each kind of entry must have, to tell it from damage that still parses. */
const MARKS = { home: 'meters', inbox: 'messages', summary: 'updatedAt', meter: 'bills' };

/** `name` is 'home', 'inbox', 'summary' or a `meterEntry`. Null when missing or damaged. */
export async function readEntry(userId, name) {
  const value = await readStored(keyOf(userId, name));
  if (value?.[MARKS[name.split('.')[0]]]) return value;
  // The server would answer "unchanged", and leave the entry missing.
  forgetEtag(userId);
  return null;
}

/** What the other profiles leave of the budget, and never less than an equal share. */
export function allowance(userId) {
  const others = signedInProfiles().filter((each) => each.userId !== userId);
  const taken = others.reduce((sum, each) => sum + (summaryOf(each.userId)?.size ?? 0), 0);
  return Math.max(CACHE_BUDGET - taken, CACHE_BUDGET / (others.length + 1));
}

export async function saveSummary(userId, summary) {
  setSummary(userId, summary);
  await writeStored(keyOf(userId, 'summary'), summary).catch(() => {});
}

/** Makes the next refresh a whole one. */
const forgetEtag = (userId) =>
  summaryOf(userId) && setSummary(userId, { ...summaryOf(userId), etag: null });

/** Stores what fits. The ETag is kept only with the whole snapshot, which it then stands for. */
export async function saveSnapshot(userId, snapshot, { etag, updatedAt }) {
  const { texts, size, isWhole } = fitSnapshot(snapshot, allowance(userId));
  const pairs = texts.map(([name, text]) => [keyOf(userId, name), text]);
  let isStored = true;
  try {
    const kept = new Set(pairs.map(([key]) => key));
    await deleteStored((await storedKeys(keyOf(userId, ''))).filter((key) => !kept.has(key)));
    await writeStoredTexts(pairs);
  } catch {
    // Old entries must not pass for new ones.
    isStored = false;
    await dropCache(userId).catch(() => {});
  }
  await saveSummary(userId, {
    dueCents: snapshot.home.totalDebtCents,
    unreadMessages: snapshot.home.unreadMessages,
    updatedAt,
    etag: isStored && isWhole ? etag : null,
    size,
  });
}

export async function dropCache(userId) {
  setSummary(userId, null);
  await deleteStored(await storedKeys(keyOf(userId, '')));
}

export async function dropEveryCache() {
  for (const { userId } of signedInProfiles()) forgetEtag(userId);
  await deleteStored(await storedKeys(ANY_VERSION));
}

/** Drops entries of other versions, and those that an interrupted sign-out left. */
export async function dropStrayEntries() {
  const owned = signedInProfiles().map(({ userId }) => keyOf(userId, ''));
  const keys = await storedKeys(ANY_VERSION);
  await deleteStored(keys.filter((key) => !owned.some((prefix) => key.startsWith(prefix))));
}
