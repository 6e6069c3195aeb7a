import * as Notifications from 'expo-notifications';
import { readStored, writeStored } from './storage';

const ASKED_KEY = 'notifications.asked';
const CHANNEL = 'account';

const SHOW_IN_FRONT = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

const noticeOf = ({ identifier, content: { title, body, data } }) => ({
  ...data,
  id: identifier,
  title,
  body,
});

let lastTap;

/** The tap that starts the app may be reported both as the last response and as an event. */
function takeTap(response) {
  if (!response) return null;
  Notifications.clearLastNotificationResponse();
  const { request, date } = response.notification;
  const tap = `${request.identifier} ${date}`;
  if (tap === lastTap) return null;
  lastTap = tap;
  return noticeOf(request);
}

/**
 * The phone's own notifications. A notice is `{ id, title, body, userIds, link, at? }`: it tells of
 * the profiles in `userIds`, and a tap on it should open `link`.
 */
export const NotificationService = {
  worksWhenClosed: true,

  /** 'granted', 'denied' or 'unasked'. Android reports the last two alike, hence our own note. */
  async permission() {
    if ((await Notifications.getPermissionsAsync()).granted) return 'granted';
    return (await readStored(ASKED_KEY)) ? 'denied' : 'unasked';
  },

  async requestPermission() {
    await writeStored(ASKED_KEY, true);
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  /** Asking for a token would register the phone with Apple's or Google's push service. */
  getToken: async () => null,

  /** Makes or renames the entry that Android's settings list for these notices. */
  nameChannel: (name) =>
    Notifications.setNotificationChannelAsync(CHANNEL, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    }),

  /** Shows a notice at the instant `at`, or now. It replaces a waiting one with the same id. */
  schedule: ({ id, title, body, at, ...data }) =>
    Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: true },
      trigger: {
        channelId: CHANNEL,
        ...(at && { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at }),
      },
    }),

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  waiting: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(noticeOf),

  shown: async () =>
    (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => noticeOf(request)),

  dismiss: (id) => Notifications.dismissNotificationAsync(id),

  /**
   * Calls `handler(notice, { isShown })` for each notice that arrives while the app is in front.
   * Answers a function that stops.
   */
  onReceive(handler) {
    Notifications.setNotificationHandler({ handleNotification: async () => SHOW_IN_FRONT });
    const watch = Notifications.addNotificationReceivedListener(({ request }) =>
      handler(noticeOf(request), { isShown: true }),
    );
    return () => watch.remove();
  },

  onTap(handler) {
    const watch = Notifications.addNotificationResponseReceivedListener((response) => {
      const notice = takeTap(response);
      if (notice) handler(notice);
    });
    return () => watch.remove();
  },

  /** The notice whose tap started the app, or null. */
  takeLaunchTap: () => takeTap(Notifications.getLastNotificationResponse()),
};
