import { write } from '../db/write.js';
import { countTry, refundTry } from '../limits/tally.js';
import { Refusal } from '../refusal.js';
import { isPassword } from './passwords.js';
import { startSession } from './sessions.js';
import { findUserByEmail, lockCredentials } from './users.js';

const wrongCredentials = () =>
  new Refusal(401, 'wrong_credentials', {
    en: 'The e-mail or password is wrong',
    hr: 'E-adresa ili lozinka nije točna',
  });

export async function signIn(ctx, { email, password, device }, network) {
  const tryId = await countTry(ctx, 'password', { subject: email, caller: network });
  const user = await findUserByEmail(ctx, email);
  if (!(await isPassword(user?.passwordHash, password))) throw wrongCredentials();

  return write(ctx, async (ctx) => {
    if (!(await lockCredentials(ctx, user))) throw wrongCredentials();
    await refundTry(ctx, tryId);
    return startSession(ctx, user, device);
  });
}
