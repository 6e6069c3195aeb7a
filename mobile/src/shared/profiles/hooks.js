import { useMutation, useQuery } from '@tanstack/react-query';
import { createContext, useCallback, useContext } from 'react';
import { shareFile } from '../device/files';
import { updateRow } from './rows';
import { clientOf, refreshProfile } from './refresh';
import { currentStage, findProfile, useProfileStore } from './store';
import { inTurn } from './turns';

/** A tree keeps the stage that it was mounted for, so nothing in it can act as the next profile. */
export const StageContext = createContext(null);

export const useStage = () => useContext(StageContext);

/** Every profile on the phone, last used first. */
export const useProfiles = () => useProfileStore(({ profiles }) => profiles);

/** The profile on screen, if someone is signed in. */
export function useProfile() {
  const { userId } = useStage();
  return useProfileStore(({ profiles }) => profiles.find((each) => each.userId === userId));
}

export const useSummary = (userId) => useProfileStore(({ summaries }) => summaries[userId]);

export const renameProfile = (userId, nickname) => inTurn(() => updateRow(userId, { nickname }));

export const setProfileSetting = (userId, name, value) =>
  inTurn(() =>
    updateRow(userId, { settings: { ...findProfile(userId)?.settings, [name]: value } }),
  );

/** Like `useState`, but remembered on this phone for the profile, until it signs out. */
export function useProfileSetting(name, fallback) {
  const { userId } = useStage();
  const value = useProfileStore(
    ({ profiles }) => profiles.find((each) => each.userId === userId)?.settings[name],
  );
  const set = useCallback((next) => setProfileSetting(userId, name, next), [userId, name]);
  return [value ?? fallback, set];
}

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
      const answer = await send(clientOf(userId), input);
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
