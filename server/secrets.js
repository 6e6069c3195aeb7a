import { createHash, randomBytes } from 'node:crypto';

export const newSecret = () => randomBytes(32).toString('base64url');

/** Random secrets need no slow hash: there is nothing to guess. */
export const hashSecret = (secret) => createHash('sha256').update(secret).digest('base64url');
