import { create } from 'zustand';

/**
 * What the app knows of the profiles on this phone.
 * - `profiles`: `{ userId, displayName, email, maskedOib, nickname, color, status, settings,
 *   sessionRef, lastUsedAt }`, last used first; `status` is 'signedIn', 'expired' or 'signedOut'
 * - `summaries`: by user id, `{ dueCents, unreadMessages, updatedAt, etag, size }`
 * - `stage`: what is on screen, `{ key, userId, queryClient, routes, drafts }`, with no `userId`
 *   while nobody is signed in. A new stage replaces the whole screen tree.
 */
export const useProfileStore = create(() => ({ profiles: [], summaries: {}, stage: null }));

export const storedProfiles = () => useProfileStore.getState().profiles;

export const signedInProfiles = () => storedProfiles().filter((p) => p.status === 'signedIn');

export const findProfile = (userId) => storedProfiles().find((each) => each.userId === userId);

export const currentStage = () => useProfileStore.getState().stage;

export const summaryOf = (userId) => useProfileStore.getState().summaries[userId];

export const setProfiles = (profiles) =>
  useProfileStore.setState({
    profiles: [...profiles].sort((a, b) => b.lastUsedAt - a.lastUsedAt),
  });

/** Replaces one profile's row, or takes it out when `profile` is null. */
export function setProfile(userId, profile) {
  const others = storedProfiles().filter((each) => each.userId !== userId);
  setProfiles(profile ? [profile, ...others] : others);
}

export const setSummary = (userId, summary) =>
  useProfileStore.setState(({ summaries: { [userId]: replaced, ...others } }) => ({
    summaries: summary ? { ...others, [userId]: summary } : others,
  }));

/** What the person calls a profile. */
export const profileName = (profile) => profile.nickname || profile.displayName;
