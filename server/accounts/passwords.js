import { hash, verify } from '@node-rs/argon2';
import { normalizePassword } from '#rules/passwords.js';
import { newSecret } from '../secrets.js';

// The library's defaults are Argon2id at OWASP's minimum: 19 MiB, two passes.
export const hashPassword = (password) => hash(normalizePassword(password));

let decoy;

/** With no hash to compare, the answer is no, and takes as long as any other. */
export async function isPassword(passwordHash, password) {
  const decoyHash = await (decoy ??= hashPassword(newSecret()));
  return verify(passwordHash ?? decoyHash, normalizePassword(password));
}
