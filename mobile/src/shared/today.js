import { focusManager } from '@tanstack/react-query';
import { HOUR_MS, zagrebDay } from '@utility-account/rules/calendar.js';
import { useSyncExternalStore } from 'react';

// Zagreb's midnight is always on a whole hour, so the day holds for the rest of any hour.
let known = {};

/** The day in Zagreb, wherever the phone is. */
export function today() {
  const hour = Math.floor(Date.now() / HOUR_MS);
  if (hour !== known.hour) known = { hour, day: zagrebDay(Date.now()) };
  return known.day;
}

function watchHours(listener) {
  let timer;
  const wait = () => {
    timer = setTimeout(() => (listener(), wait()), HOUR_MS - (Date.now() % HOUR_MS));
  };
  wait();
  // Timers stand still while a phone sleeps.
  const stopWatchingFocus = focusManager.subscribe(listener);
  return () => (clearTimeout(timer), stopWatchingFocus());
}

/** Today, rendering again at midnight, so that a cached bill turns overdue on time. */
export const useToday = () => useSyncExternalStore(watchHours, today);
