import { changeProfileSetting } from '../../shared/profiles/rows';

// A message is read at once, also offline. Its id waits with the profile until the server knows.

const NONE = [];

export const unsentReadsOf = (profile) => profile?.settings.unsentReads ?? NONE;

/** `change` makes the new list of ids from the present one. */
export const changeUnsentReads = (userId, change) =>
  changeProfileSetting(userId, 'unsentReads', (ids = NONE) => change(ids));

/** The server's count of unread messages, less those that it has not been told of. */
export const unreadCount = (counted = 0, profile) =>
  Math.max(0, counted - unsentReadsOf(profile).length);

/** A page of the inbox in which the messages with these ids are read. */
export function withReads(page, ids) {
  if (ids.length === 0) return page;
  const readAt = new Date().toISOString();
  const read = (message) => (ids.includes(message.id) ? { ...message, readAt } : message);
  return { ...page, messages: page.messages.map(read) };
}
