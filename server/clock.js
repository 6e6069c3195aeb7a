import { zagrebDay } from '#rules/calendar.js';

/** The server's one source of time. Tests pass their own `millis`. */
export const createClock = (millis = Date.now) => ({
  millis,
  /** The present instant as ISO text, or one `offsetMs` away from it. */
  now: (offsetMs = 0) => new Date(millis() + offsetMs).toISOString(),
  today: () => zagrebDay(millis()),
});
