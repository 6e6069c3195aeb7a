import { notifyManager, QueryClient } from '@tanstack/react-query';
import { MINUTE_MS } from '@utility-account/rules/calendar.js';

// By default it waits for a timer, which shows a loading state for what is already in memory.
notifyManager.setScheduler(queueMicrotask);

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      // A failure shows its retry button at once, instead of a spinner through silent retries.
      // Nothing is collected by a timer, since the whole client is cleared on a switch.
      queries: { retry: false, staleTime: MINUTE_MS, gcTime: Infinity },
      // Offline, a write fails. By default it would wait, and be sent behind the person's back.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
