import { loadLanguage } from '../i18n/language';
import { readEntry } from './cache';
import { loadRows } from './rows';
import { raiseGate } from './stage';
import { currentStage, findProfile, setProfiles, setSummary, summaryOf } from './store';
import { inTurn } from './turns';

async function readProfiles() {
  const rows = await loadRows().catch(() => []);
  setProfiles(rows);
  await Promise.all(
    rows.map(async ({ userId }) => {
      if (!summaryOf(userId)) setSummary(userId, await readEntry(userId, 'summary'));
    }),
  );
}

/** Reads what the phone has stored. The app and the background task both begin here. */
export const loadProfiles = () => Promise.all([inTurn(readProfiles), loadLanguage()]);

/** Follows what another browser tab has added, signed out or removed. */
export async function reloadProfiles() {
  await inTurn(readProfiles);
  const { userId } = currentStage() ?? {};
  if (userId && findProfile(userId)?.status !== 'signedIn') raiseGate();
}
