import { focusManager } from '@tanstack/react-query';
import { TOGGLES } from '@utility-account/rules/messages.js';
import { enableBackgroundTask } from '../../shared/device/backgroundTask';
import { NotificationService } from '../../shared/device/notifications';
import { watchLanguage } from '../../shared/i18n/language';
import { openInProfile } from '../../shared/profiles/enter';
import { profileRefreshed, profileWiped } from '../../shared/profiles/events';
import {
  currentStage,
  profileName,
  signedInProfiles,
  useProfileStore,
} from '../../shared/profiles/store';
import { noteNewLanguage, sendNewLanguage } from './mailLanguage';
import { updateNotifications } from './update';

/** Planning 60 days of reminders waits until the screen has been drawn and taken its first taps. */
const QUIET_MS = 1000;

export const openNotice = ({ link }) => openInProfile(link.userId, link.route);

/** `{ userId, route }` of the notice whose tap started the app, or null. */
export const launchLink = async () => NotificationService.takeLaunchTap()?.link ?? null;

/** A tap can come before the profiles have been read. */
function openOnceStarted(notice) {
  if (currentStage()) return void openNotice(notice);
  const stop = useProfileStore.subscribe(({ stage }) => stage && (stop(), openNotice(notice)));
}

/** The system's question comes once, when there is first a meter to be told about. */
async function askWhenUseful({ meters, prefs }) {
  const isUseful = meters.some(({ role }) => role === 'holder') && TOGGLES.some((t) => prefs[t]);
  if (!isUseful || !focusManager.isFocused()) return;
  if ((await NotificationService.permission()) !== 'unasked') return;
  if (await NotificationService.requestPermission()) await updateNotifications();
}

/** Calls `listener` once the app has started, and whenever a profile comes, goes or is renamed. */
function watchNames(listener) {
  let known;
  return useProfileStore.subscribe(({ stage }) => {
    if (!stage) return;
    const names = String(
      signedInProfiles()
        .map((p) => p.userId + profileName(p))
        .sort(),
    );
    if (names !== known) listener();
    known = names;
  });
}

/** Keeps notifications current while the app runs. Answers a function that stops. */
export function startNotifications() {
  let timer;

  // Whatever fails here is done again by the next update.
  function updateNow() {
    clearTimeout(timer);
    if (!currentStage()) return;
    updateNotifications().catch(() => {});
    if (signedInProfiles().length > 0) enableBackgroundTask().catch(() => {});
  }

  function updateSoon() {
    clearTimeout(timer);
    // Timers stand still once the app has left the screen.
    if (focusManager.isFocused()) timer = setTimeout(updateNow, QUIET_MS);
    else updateNow();
  }

  const stops = [
    profileRefreshed.listen((userId, snapshot) => {
      updateSoon();
      Promise.allSettled([sendNewLanguage(userId), snapshot && askWhenUseful(snapshot.home)]);
    }),
    profileWiped.listen(updateNow),
    watchNames(updateSoon),
    focusManager.subscribe(updateSoon),
    watchLanguage(() => currentStage() && (noteNewLanguage(), updateSoon())),
    NotificationService.onTap(openOnceStarted),
  ];
  return () => {
    clearTimeout(timer);
    stops.forEach((stop) => stop());
  };
}
