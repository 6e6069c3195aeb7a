import { hash, verify } from '@node-rs/argon2';

// The library's defaults are Argon2id at OWASP's minimum: 19 MiB, two passes.
export const hashPassword = (password) => hash(password.normalize('NFKC'));

export const isPassword = (passwordHash, password) =>
  verify(passwordHash, password.normalize('NFKC'));
