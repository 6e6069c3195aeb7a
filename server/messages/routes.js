import { messagePageSchema, prefsSchema, readMessagesSchema } from '#rules/schemas/messages.js';
import { updateUser } from '../accounts/users.js';
import { countUnread, listMessages, readMessages } from './inbox.js';
import { savePrefs } from './prefs.js';

export function routes(api, ctx) {
  api.get(
    '/messages',
    { schema: { summary: 'A page of the inbox, newest first', querystring: messagePageSchema } },
    ({ user, language, query }) => listMessages(ctx, user, language, query.before),
  );

  api.patch(
    '/messages',
    { schema: { summary: 'Mark messages as read', body: readMessagesSchema } },
    async ({ user, body }) => {
      await readMessages(ctx, user, body.ids);
      return { unreadMessages: await countUnread(ctx, user) };
    },
  );

  api.put(
    '/prefs',
    { schema: { summary: 'Set notification toggles or the push token', body: prefsSchema } },
    async ({ user, body, headers, language }) => {
      // Mail that no call causes, such as an e-invoice, is written in the user's stored language.
      if (headers['accept-language'] && language !== user.language) {
        await updateUser(ctx, user, { language });
      }
      return { prefs: await savePrefs(ctx, user, body) };
    },
  );
}
