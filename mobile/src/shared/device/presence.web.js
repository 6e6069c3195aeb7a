import { onlineManager } from '@tanstack/react-query';

/** react-query follows the browser's events itself, but assumes that it starts online. */
export function watchPresence() {
  onlineManager.setOnline(navigator.onLine);
}

/** Calls `listener` when another tab changes a stored key that starts with `prefix`. */
export function watchOtherTabs(prefix, listener) {
  const onChange = ({ key }) => (key === null || key.startsWith(prefix)) && listener();
  window.addEventListener('storage', onChange);
  return () => window.removeEventListener('storage', onChange);
}
