/** A timer set for longer than this, about 25 days, would go off at once. */
const LONGEST_TIMER_MS = 2 ** 31 - 1;

const receivers = new Set();
const timers = new Map();

async function cancel(id) {
  clearTimeout(timers.get(id));
  timers.delete(id);
}

function deliver(notice) {
  timers.delete(notice.id);
  receivers.forEach((handler) => handler(notice, { isShown: false }));
}

/** In a browser a notice lives as long as the page, and whoever receives it shows it. */
export const NotificationService = {
  worksWhenClosed: false,
  permission: async () => 'granted',
  requestPermission: async () => true,
  getToken: async () => null,
  nameChannel: async () => {},

  async schedule(notice) {
    cancel(notice.id);
    const wait = notice.at ? notice.at - Date.now() : 0;
    if (wait <= LONGEST_TIMER_MS) timers.set(notice.id, setTimeout(deliver, wait, notice));
  },

  cancel,
  waiting: async () => [...timers.keys()].map((id) => ({ id })),
  shown: async () => [],
  dismiss: async () => {},

  onReceive(handler) {
    receivers.add(handler);
    return () => receivers.delete(handler);
  },

  onTap: () => () => {},
  takeLaunchTap: () => null,
};
