import { wantsKind } from '@utility-account/rules/messages.js';
import { NotificationService } from '../../shared/device/notifications';
import { translator } from '../../shared/i18n/translate';
import { readEntry } from '../../shared/profiles/cache';
import { setProfileSetting } from '../../shared/profiles/rows';
import { findProfile, profileName, storedProfiles } from '../../shared/profiles/store';
import { texts } from './texts';

const ANNOUNCED_KINDS = ['invoice', 'offer'];

/** More than this many at once, as with a landlord's monthly bills, share one notice. */
const MOST_APART = 5;

/** A system notice has room for about this much, and a longer text is read in the inbox. */
const LONGEST_BODY = 240;

const shortened = (text) =>
  [...text].length > LONGEST_BODY ? `${[...text].slice(0, LONGEST_BODY).join('')}…` : text;

const routeOf = ({ id, meterId, billId }) =>
  billId
    ? { name: 'BillDetail', params: { meterId, billId } }
    : { name: 'Message', params: { messageId: id } };

function noticesOf(profile, messages) {
  const t = translator(texts);
  const { userId } = profile;
  const notice = (id, title, body, route) => ({
    id: `news.${userId}.${id}`,
    title: storedProfiles().length > 1 ? `${profileName(profile)}: ${title}` : title,
    body: shortened(body),
    userIds: [userId],
    link: { userId, route },
  });
  if (messages.length <= MOST_APART) {
    return messages.map((each) => notice(each.id, each.title, each.body, routeOf(each)));
  }
  const [{ id, title }] = messages;
  return [notice(id, t('manyNew', { total: messages.length }), title, { name: 'Messages' })];
}

/**
 * Gives one notice for each bill or offer that has reached a profile's inbox since the last look.
 * What was there when the profile was added is no news. `mayShow` is false without permission.
 */
export async function announceNews({ profile, home }, { mayShow }) {
  const inbox = await readEntry(profile.userId, 'inbox');
  if (!inbox) return;
  const unread = inbox.messages.filter((m) => !m.readAt && ANNOUNCED_KINDS.includes(m.kind));
  const known = findProfile(profile.userId)?.settings.knownNews;

  if (known && mayShow) {
    const isNew = ({ id, sentAt }) => !known.ids.includes(id) && sentAt >= known.since;
    const news = unread.filter((each) => isNew(each) && wantsKind(home.prefs, each.kind));
    for (const notice of noticesOf(profile, news)) await NotificationService.schedule(notice);
  }
  // `since` keeps an old message from passing for new when it moves up into the newest page.
  const since = inbox.hasOlder ? inbox.messages.at(-1).sentAt : '';
  const knownNow = { ids: unread.map(({ id }) => id), since };
  const isSignedIn = findProfile(profile.userId)?.status === 'signedIn';
  if (isSignedIn && JSON.stringify(knownNow) !== JSON.stringify(known)) {
    await setProfileSetting(profile.userId, 'knownNews', knownNow);
  }
}
