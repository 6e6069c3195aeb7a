import { useMutation, useQuery } from '@tanstack/react-query';
import { shareFile } from '../device/files';
import { useStage } from './hooks';
import { clientOf, refreshProfile } from './refresh';
import { currentStage } from './store';

// Calls to the server, made as the profile on screen.

/** A query for what the snapshot does not hold: `fetch(client)`. It lives in memory only. */
export function useRead(queryKey, fetch, options) {
  const { userId } = useStage();
  return useQuery({ queryKey, queryFn: () => fetch(clientOf(userId)), ...options });
}

/**
 * A mutation as the profile on screen: `send(client, input)`. It settles once the snapshot, and
 * the query keys in `invalidates`, show the change. Pass `refresh: false` if the snapshot cannot.
 */
export function useWrite(send, { invalidates = [], refresh = true, ...options } = {}) {
  const { userId, queryClient } = useStage();
  return useMutation({
    async mutationFn(input) {
      const answer = await send(clientOf(userId), input).catch((error) => {
        // The refusal may be of a retry, whose first try was saved although its answer was lost.
        if (refresh && error.kind === 'refused') refreshProfile(userId).catch(() => {});
        throw error;
      });
      await Promise.allSettled([
        refresh && refreshProfile(userId),
        ...invalidates.map((queryKey) => queryClient.invalidateQueries({ queryKey })),
      ]);
      return answer;
    },
    ...options,
  });
}

/**
 * A mutation that opens the share sheet with the `{ name, mimeType, content }` that
 * `makeFile(client, input)` answers, unless the profile has left the screen by then.
 */
export function useShareFile(makeFile, options) {
  const stage = useStage();
  return useMutation({
    async mutationFn(input) {
      const file = await makeFile(clientOf(stage.userId), input);
      if (currentStage() === stage) await shareFile(stage.userId, file);
    },
    ...options,
  });
}

/** A download's bytes, for `makeFile`. */
export const download = async (client, path) =>
  new Uint8Array((await client.get(path, { responseType: 'arraybuffer' })).data);
