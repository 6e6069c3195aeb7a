function createEvent() {
  const listeners = new Set();
  return {
    listen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** One failing listener does not stop the others. */
    emit: (...details) => Promise.allSettled([...listeners].map(async (each) => each(...details))),
  };
}

/** `(userId, snapshot)` once a refresh is stored; the snapshot is null when nothing changed. */
export const profileRefreshed = createEvent();

/** `(userId)` once a profile has expired, been signed out or been removed. */
export const profileWiped = createEvent();
