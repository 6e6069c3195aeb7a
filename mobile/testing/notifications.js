// A phone's notification centre, as expo-notifications shows it to the app.

const IOS_LIMIT = 64;

const tapListeners = new Set();

const present = (request) => {
  centre.shown.set(request.identifier, { request, date: Date.now() });
  centre.delivered.push({ ...request.content, at: request.trigger.date });
};

export const centre = {
  /** Lets every notice whose time has come arrive. Answers those, with any shown at once. */
  arrivals() {
    for (const request of centre.waiting.values()) {
      if (request.trigger.date > Date.now()) continue;
      centre.waiting.delete(request.identifier);
      present(request);
    }
    return centre.delivered.splice(0);
  },

  /** Taps the newest notice. A closed app finds the tap when it starts. */
  tap() {
    const notification = [...centre.shown.values()].at(-1);
    centre.shown.delete(notification.request.identifier);
    centre.lastResponse = { notification };
    tapListeners.forEach((listener) => listener({ notification }));
  },

  reset: () =>
    Object.assign(centre, {
      waiting: new Map(),
      shown: new Map(),
      delivered: [],
      lastResponse: null,
      isGranted: false,
      /** What the person answers when asked, and how often they were. */
      willGrant: true,
      questions: 0,
    }),
};
centre.reset();

/** It has no function that fetches a push token, so a call to one fails. */
export const notifications = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: async () => ({ granted: centre.isGranted }),
  async requestPermissionsAsync() {
    centre.questions += 1;
    centre.isGranted = centre.willGrant;
    return { granted: centre.isGranted };
  },
  setNotificationChannelAsync: async () => null,
  setNotificationHandler() {},

  async scheduleNotificationAsync(given) {
    const request = JSON.parse(JSON.stringify(given));
    if (request.trigger.type !== 'date') return present(request);
    if (request.trigger.date <= Date.now()) throw new Error('iOS refuses a time in the past');
    centre.waiting.set(request.identifier, request);
    if (centre.waiting.size > IOS_LIMIT) throw new Error('iOS would drop a notification');
  },
  cancelScheduledNotificationAsync: async (id) => void centre.waiting.delete(id),
  getAllScheduledNotificationsAsync: async () => [...centre.waiting.values()],
  getPresentedNotificationsAsync: async () => [...centre.shown.values()],
  dismissNotificationAsync: async (id) => void centre.shown.delete(id),

  addNotificationReceivedListener: () => ({ remove() {} }),
  addNotificationResponseReceivedListener(listener) {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
  getLastNotificationResponse: () => centre.lastResponse,
  clearLastNotificationResponse: () => void (centre.lastResponse = null),
};
