import { createContext, useCallback, useContext } from 'react';
import { setProfileSetting } from './rows';
import { useProfileStore } from './store';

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

/** Like `useState`, but remembered on this phone for the profile, until it signs out. */
export function useProfileSetting(name, fallback) {
  const { userId } = useStage();
  const value = useProfileStore(
    ({ profiles }) => profiles.find((each) => each.userId === userId)?.settings[name],
  );
  const set = useCallback((next) => setProfileSetting(userId, name, next), [userId, name]);
  return [value ?? fallback, set];
}
