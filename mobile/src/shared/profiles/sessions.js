import { deleteSecret, readSecret, writeSecret } from '../device/secrets';

export const sessionRefOf = (userId) => `session.${userId}`;

/** `{ token, endSecret, user }` or null. Read for each call, so every tab has the newest. */
export const readSession = async (userId) => JSON.parse(await readSecret(sessionRefOf(userId)));

export const readToken = async (userId) => (await readSession(userId))?.token;

export const writeSession = ({ token, endSecret, user: { id, fullName, email, maskedOib } }) =>
  writeSecret(
    sessionRefOf(id),
    JSON.stringify({ token, endSecret, user: { id, fullName, email, maskedOib } }),
  );

export const deleteSession = (userId) => deleteSecret(sessionRefOf(userId));
