import { createNavigationContainerRef } from '@react-navigation/native';
import { createQueryClient } from '../api/queryClient';
import { currentStage, storedProfiles, useProfileStore } from './store';

export const navigationRef = createNavigationContainerRef();

export const storedKey = (name) => ['stored', name];

let lastKey = 0;

/**
 * Replaces the screen tree. Whatever the last stage held in memory goes with it: its routes,
 * drafts and toasts by unmounting, and its data here.
 */
export function raiseStage({ userId, home, routes }) {
  const before = currentStage();
  const queryClient = createQueryClient();
  if (home) queryClient.setQueryData(storedKey('home'), home);
  useProfileStore.setState({ stage: { key: ++lastKey, userId, queryClient, routes } });
  before?.queryClient.clear();
}

export const signInRoute = ({ email }) => ({ name: 'SignIn', params: { email } });

/** Where nobody is signed in: Sign in for `expired`, else the switcher, else the welcome. */
export function raiseGate({ expired, above = [] } = {}) {
  const first = { name: storedProfiles().length > 0 ? 'Profiles' : 'SignIn' };
  raiseStage({ routes: [expired ? signInRoute(expired) : first, ...above] });
}
