import { changeUnsentReads, unsentReadsOf, withReads } from '../../entities/message/reads';
import { useRead } from '../../shared/profiles/calls';
import { useProfile, useStage } from '../../shared/profiles/hooks';
import { refreshProfile } from '../../shared/profiles/refresh';
import { markRead } from './api';

export const OLDER_PAGES = 'olderMessages';

/**
 * Tells the server what has been read. It is safe to repeat, so it runs as a query: that waits for
 * a network, and after a failure runs again when the app reconnects or comes forward.
 */
export function useSendReads() {
  const { userId, queryClient } = useStage();
  const ids = unsentReadsOf(useProfile());
  const markPages = (older) =>
    older && { ...older, pages: older.pages.map((page) => withReads(page, ids)) };

  async function send(client) {
    for (const id of ids) await markRead(client, id);
    await refreshProfile(userId);
    // The snapshot covers the newest page only.
    queryClient.setQueriesData({ queryKey: [OLDER_PAGES] }, markPages);
    await changeUnsentReads(userId, (all) => all.filter((id) => !ids.includes(id)));
    return true;
  }
  useRead(['reads', ids], send, { enabled: ids.length > 0, notifyOnChangeProps: [] });
}
