import { NotificationService } from '../../shared/device/notifications';
import { translator } from '../../shared/i18n/translate';
import { readEntry } from '../../shared/profiles/cache';
import { findProfile, signedInProfiles, summaryOf } from '../../shared/profiles/store';
import { inTurn } from '../../shared/profiles/turns';
import { announceNews } from './news';
import { scheduleReminders } from './reminders';
import { texts } from './texts';

const isSignedIn = (userId) => findProfile(userId)?.status === 'signedIn';

async function dismissLeftovers() {
  for (const { id, userIds = [] } of await NotificationService.shown()) {
    if (!userIds.every(isSignedIn)) await NotificationService.dismiss(id);
  }
}

async function readOwners() {
  const read = async (profile) => ({
    profile,
    home: await readEntry(profile.userId, 'home'),
    updatedAt: summaryOf(profile.userId)?.updatedAt,
  });
  const owners = await Promise.all(signedInProfiles().map(read));
  return owners.filter(({ home, updatedAt }) => home && updatedAt);
}

async function update() {
  const owners = await inTurn(readOwners);
  const mayShow = (await NotificationService.permission()) === 'granted';
  if (mayShow) await NotificationService.nameChannel(translator(texts)('channel'));
  await scheduleReminders(mayShow ? owners : []);
  for (const owner of owners) await announceNews(owner, { mayShow });
}

let running = Promise.resolve();
let next = null;

/**
 * Brings the phone's notifications in line with what is stored for its profiles, which must have
 * been loaded. Runs never overlap, and all who ask during one share the next.
 */
export function updateNotifications() {
  if (!next) {
    next = running.then(() => {
      next = null;
      return update().finally(dismissLeftovers);
    });
    running = next.catch(() => {});
  }
  return next;
}
