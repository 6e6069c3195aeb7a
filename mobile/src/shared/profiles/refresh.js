import { createClient } from '../api/client';
import { endpoints } from '../api/endpoints';
import { entriesOf } from './budget';
import { allowance, saveSnapshot, saveSummary } from './cache';
import { profileRefreshed } from './events';
import { expire } from './leave';
import { identityOf, updateRow } from './rows';
import { readToken } from './sessions';
import { GATHERED_KEY, storedKey } from './stage';
import { currentStage, signedInProfiles, summaryOf } from './store';
import { inTurn } from './turns';

const NOT_MODIFIED = 304;

/** A client that can only ever act as this profile. */
export const clientOf = (userId) =>
  createClient({
    readToken: () => readToken(userId),
    onRefusedToken: (token) => expire(userId, token),
  });

function showSnapshot({ queryClient }, snapshot) {
  const entries = new Map(entriesOf(snapshot));
  for (const [[, name]] of queryClient.getQueriesData({ queryKey: ['stored'] })) {
    if (!entries.has(name)) entries.set(name, null);
  }
  for (const [name, value] of entries) queryClient.setQueryData(storedKey(name), value);
  const gathered = { queryKey: GATHERED_KEY };
  queryClient.cancelQueries(gathered).then(() => queryClient.invalidateQueries(gathered));
}

async function keep(userId, { status, data, headers }) {
  const updatedAt = new Date().toISOString();
  if (status === NOT_MODIFIED) {
    if (summaryOf(userId)) await saveSummary(userId, { ...summaryOf(userId), updatedAt });
    return;
  }
  const showIfOnStage = () => {
    if (currentStage()?.userId === userId) showSnapshot(currentStage(), data);
  };
  const stage = currentStage();
  showIfOnStage();
  await saveSnapshot(userId, data, { etag: headers.etag, updatedAt });
  // A switch to this profile while it was being stored may have read the old entries.
  if (currentStage() !== stage) showIfOnStage();
  await updateRow(userId, identityOf(data.home.user));
}

let lastStarted = 0;
const lastKept = new Map();

/** Fetches all of a profile's data with one call, and stores it, whether or not it is on screen. */
export async function refreshProfile(userId) {
  const order = ++lastStarted;
  const { etag, size } = summaryOf(userId) ?? {};
  const response = await clientOf(userId).get(endpoints.snapshot, {
    headers: etag && size <= allowance(userId) ? { 'If-None-Match': etag } : {},
    validateStatus: (status) => status === 200 || status === NOT_MODIFIED,
  });

  const isKept = await inTurn(async () => {
    const isOvertaken = order < (lastKept.get(userId) ?? 0);
    if (isOvertaken || (await readToken(userId)) !== response.token) return false;
    lastKept.set(userId, order);
    await keep(userId, response);
    return true;
  });
  if (isKept) await profileRefreshed.emit(userId, response.data || null);
}

/** Refreshes every signed-in profile but `except`, one at a time. A failure keeps the old data. */
export async function refreshProfiles({ except } = {}) {
  for (const { userId } of signedInProfiles()) {
    if (userId !== except) await refreshProfile(userId).catch(() => {});
  }
}
