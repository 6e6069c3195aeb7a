import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { API_ADDRESS } from '../config/apiAddress';

/** Tells react-query when the phone has a network and when the app is in front. */
export function watchPresence() {
  // Left alone, NetInfo probes a Google host. Our own calls show whether the server is there.
  NetInfo.configure({
    reachabilityUrl: `${API_ADDRESS}/health`,
    reachabilityShouldRun: () => false,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    setFocused(AppState.currentState !== 'background');
    const watch = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => watch.remove();
  });
}

/** A phone runs one copy of the app, so nothing else changes its storage. */
export const watchOtherTabs = () => () => {};
