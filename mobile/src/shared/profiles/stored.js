import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { afterPaint } from '../afterPaint';
import { meterEntry } from './budget';
import { readEntry } from './cache';
import { useStage } from './hooks';
import { refreshProfile } from './refresh';
import { GATHERED_KEY, storedKey } from './stage';
import { currentStage, summaryOf } from './store';

const SYNC_KEY = ['snapshot'];

/** The one network query behind all stored entries. It runs again once it is a minute old. */
export function useSync(options) {
  const { userId } = useStage();
  return useQuery({
    queryKey: SYNC_KEY,
    async queryFn() {
      await afterPaint();
      await refreshProfile(userId);
      return true;
    },
    enabled: Boolean(userId),
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
    ...options,
  });
}

const refilled = new WeakSet();

/** For a missing entry: one whole refresh, in place of any that asks only for what changed. */
function refill(queryClient) {
  if (refilled.has(queryClient)) return;
  refilled.add(queryClient);
  const sync = { queryKey: SYNC_KEY };
  queryClient.cancelQueries(sync).then(() => queryClient.refetchQueries(sync));
}

const entryQuery = ({ userId, queryClient }, name) => ({
  queryKey: storedKey(name),
  async queryFn() {
    const stored = await readEntry(userId, name);
    // A refresh may have landed during the read.
    const entry = queryClient.getQueryData(storedKey(name)) ?? stored;
    if (!entry && summaryOf(userId)) refill(queryClient);
    return entry;
  },
  networkMode: 'always',
  staleTime: Infinity,
});

/**
 * One entry of the profile's snapshot, from memory or the phone, in the shape that `QueryView`
 * takes. Only while there is no data does it follow the network. `data` is null once it is known
 * not to exist.
 */
export function useStored(name, select) {
  const stage = useStage();
  const pick = useCallback(
    (entry) => (entry && select ? (select(entry) ?? null) : entry),
    [select],
  );
  const { data, isPending } = useQuery({ ...entryQuery(stage, name), select: pick });
  const sync = useSync({ refetchOnMount: false, retryOnMount: false, subscribed: !data });
  if (data) return { data };
  if (isPending || sync.isFetching) return { data: undefined };
  const { isSuccess, error, isPaused, refetch } = sync;
  return { data: isSuccess ? null : undefined, error, isPaused, refetch };
}

const readInto = (stage) => (name) => stage.queryClient.ensureQueryData(entryQuery(stage, name));

/** Several entries' values, each null when missing; undefined while they are being read. */
export function useStoredMany(names) {
  const stage = useStage();
  function fromMemory() {
    const values = names.map((name) => stage.queryClient.getQueryData(storedKey(name)));
    return values.includes(undefined) ? undefined : values;
  }
  // One observer for all of them: one each made a screen of 200 meters slow.
  return useQuery({
    queryKey: [...GATHERED_KEY, names],
    queryFn: () => Promise.all(names.map(readInto(stage))),
    initialData: fromMemory,
    networkMode: 'always',
    staleTime: Infinity,
    structuralSharing: false,
  }).data;
}

const READ_AT_ONCE = 10;

/** Brings a profile's entries into memory between frames, so that no tap waits for storage. */
export async function readAhead(stage, { meters }) {
  const names = ['inbox', ...meters.map(({ id }) => meterEntry(id))];
  while (names.length > 0) {
    await afterPaint();
    if (currentStage() !== stage) return;
    await Promise.all(names.splice(0, READ_AT_ONCE).map(readInto(stage)));
  }
}
