import { issueCode } from '../accounts/codes.js';
import { findUser } from '../accounts/users.js';
import { linkCodeMail, unlinkedNotice } from './texts.js';

export const mails = {
  async linkCode(ctx, payload) {
    const issued = await issueCode(ctx, payload);
    if (!issued) return undefined;
    const { email: to, language, userId, details } = issued.attempt;
    const asker = await findUser(ctx, userId);
    const texts = linkCodeMail(details.code, asker.email)[language];
    return { to, language, code: issued.code, ...texts };
  },

  async unlinked(ctx, { userId, codes, reason }) {
    const { email: to, language } = await findUser(ctx, userId);
    const { title, body } = unlinkedNotice(codes, reason);
    return { to, language, subject: title[language], paragraphs: [body[language]] };
  },
};
