import { createNavigationContainerRef } from '@react-navigation/native';
import { createQueryClient } from '../api/queryClient';
import { currentStage, storedProfiles, useProfileStore } from './store';

export const navigationRef = createNavigationContainerRef();

export const storedKey = (name) => ['stored', name];

/** Queries that gather several stored entries. */
export const GATHERED_KEY = ['gathered'];

let lastKey = 0;

/**
 * Replaces the screen tree. Whatever the last stage held in memory goes with it: its routes,
 * drafts and toasts by unmounting, and its data here.
 */
export function raiseStage({ userId, home, routes }) {
  const before = currentStage();
  const queryClient = createQueryClient();
  if (home) queryClient.setQueryData(storedKey('home'), home);
  const stage = { key: ++lastKey, userId, queryClient, routes, drafts: new Set() };
  useProfileStore.setState({ stage });
  before?.queryClient.clear();
}

export const signInRoute = ({ email }) => ({ name: 'SignIn', params: { email } });

/** Where nobody is signed in: Sign in for `expired`, else the switcher, else the welcome. */
export function raiseGate({ expired, above = [] } = {}) {
  const name = storedProfiles().length > 0 ? 'Profiles' : 'SignIn';
  const first = expired ? signInRoute(expired) : { name };
  raiseStage({ routes: first.name === above[0]?.name ? above : [first, ...above] });
}
