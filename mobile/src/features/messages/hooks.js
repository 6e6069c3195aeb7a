import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { changeUnsentReads, unsentReadsOf, withReads } from '../../entities/message/reads';
import { afterPaint } from '../../shared/afterPaint';
import { useProfile, useStage } from '../../shared/profiles/hooks';
import { clientOf } from '../../shared/profiles/refresh';
import { useStored } from '../../shared/profiles/stored';
import { fetchOlder } from './api';
import { OLDER_PAGES } from './useSendReads';

const nextCursor = ({ messages, hasOlder }) => (hasOlder ? messages.at(-1).id : undefined);

/**
 * `query` is the snapshot's newest page. `messages` runs on into the pages fetched so far, and
 * `older` fetches one more.
 */
export function useInbox() {
  const { userId } = useStage();
  const query = useStored('inbox');
  const newest = query.data;
  const start = newest && nextCursor(newest);
  const { data, error, isFetching, isPaused, fetchNextPage } = useInfiniteQuery({
    // A new message moves the end of the newest page, and the older ones start again from there.
    queryKey: [OLDER_PAGES, start],
    queryFn: ({ pageParam }) => fetchOlder(clientOf(userId), pageParam),
    initialPageParam: start,
    getNextPageParam: nextCursor,
    enabled: false,
  });
  const pages = useMemo(() => (newest ? [newest, ...(data?.pages ?? [])] : []), [newest, data]);
  const unsent = unsentReadsOf(useProfile());
  const messages = useMemo(
    () => pages.flatMap((page) => withReads(page, unsent).messages),
    [pages, unsent],
  );
  const hasOlder = Boolean(pages.at(-1)?.hasOlder);
  const canFetch = hasOlder && !error && !isFetching && !isPaused;
  const older = { error, isFetching, isPaused, refetch: fetchNextPage };
  return { query, messages, hasOlder, canFetch, older };
}

/** A query for one message, which reads on through the inbox until it is found. */
export function useMessage(messageId) {
  const { query, messages, hasOlder, canFetch, older } = useInbox();
  const message = messages.find(({ id }) => id === messageId);
  const { refetch } = older;
  useEffect(() => {
    if (!message && canFetch) refetch({ cancelRefetch: false });
  }, [message, messages, canFetch, refetch]);

  if (message) return { data: message };
  if (!query.data) return query;
  return hasOlder ? older : { data: null };
}

export function useMarkRead({ id, readAt }) {
  const { userId } = useStage();
  useEffect(() => {
    if (readAt) return;
    afterPaint().then(() => changeUnsentReads(userId, (ids) => [...new Set([...ids, id])]));
  }, [userId, id, readAt]);
}
