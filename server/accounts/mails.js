import { issueCode } from './codes.js';
import { MAIL_TEXTS } from './mailTexts.js';
import { issueResetLink } from './recovery.js';
import { findUserByEmail } from './users.js';

const mail = (name, { to, language }) => ({ to, language, ...MAIL_TEXTS[language][name] });

const resetLink = async (ctx, user, language) => ({
  label: MAIL_TEXTS[language].resetLink,
  url: await issueResetLink(ctx, user),
});

/**
 * A composer for an attempt's mail, which depends on whether its address has an `owner`. The code
 * is made even when it is not sent, so that the attempt answers like any other.
 */
const forAttempt = (compose) => async (ctx, payload) => {
  const issued = await issueCode(ctx, payload);
  if (!issued) return undefined;
  const { attempt, code } = issued;
  const { email: to, language } = attempt;
  return compose(ctx, { to, language, code, owner: await findUserByEmail(ctx, to) });
};

/** It spends the address's allowance of mail as a reset does, so it carries the link too. */
const reminder = async (ctx, owner) => ({
  ...mail('alreadyRegistered', { to: owner.email, language: owner.language }),
  link: await resetLink(ctx, owner, owner.language),
});

const confirmAddress = (name) =>
  forAttempt((ctx, { owner, code, ...to }) =>
    owner ? reminder(ctx, owner) : { ...mail(name, to), code },
  );

export const mails = {
  registerCode: confirmAddress('registerCode'),
  emailCode: confirmAddress('emailCode'),
  resetCode: forAttempt(
    async (ctx, { owner, code, ...to }) =>
      owner && { ...mail('resetCode', to), code, link: await resetLink(ctx, owner, to.language) },
  ),
  passwordChanged: (ctx, to) => mail('passwordChanged', to),
  deletionRequested: (ctx, to) => mail('deletionRequested', to),
  emailChanged: (ctx, { to, language, newEmail }) => ({
    to,
    language,
    ...MAIL_TEXTS[language].emailChanged(newEmail),
  }),
};
