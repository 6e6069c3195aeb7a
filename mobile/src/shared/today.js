import { focusManager } from '@tanstack/react-query';
import { addDays, zagrebDay, zagrebInstant } from '@utility-account/rules/calendar.js';
import { useSyncExternalStore } from 'react';

let known = { day: null, from: 0, until: 0 };

/** The day in Zagreb, wherever the phone is. */
export function today() {
  const now = Date.now();
  if (now < known.from || now >= known.until) {
    const day = zagrebDay(now);
    known = { day, from: now, until: zagrebInstant(addDays(day, 1)).getTime() };
  }
  return known.day;
}

function watchMidnight(listener) {
  let timer;
  const wait = () => {
    today();
    timer = setTimeout(() => (listener(), wait()), known.until - Date.now());
  };
  wait();
  // Timers stand still while a phone sleeps.
  const stopWatchingFocus = focusManager.subscribe(listener);
  return () => (clearTimeout(timer), stopWatchingFocus());
}

/** Today, rendering again at midnight, so that a cached bill turns overdue on time. */
export const useToday = () => useSyncExternalStore(watchMidnight, today);
