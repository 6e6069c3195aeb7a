import { normalizePassword } from '#rules/passwords.js';
import { PASSWORD_PROBLEMS, passwordProblem } from '#rules/schemas/accounts.js';
import { invalidInput } from '../refusal.js';
import { hashPassword } from './passwords.js';

const RUNS = [
  '1234567890'.repeat(13),
  '0987654321'.repeat(13),
  'abcdefghijklmnopqrstuvwxyz',
  'qwertyuiopasdfghjklzxcvbnm',
  'qwertzuiopšđasdfghjklčćžyxcvbnm',
  'qwertzuiopasdfghjklyxcvbnm',
];
const LONGEST_GUESSED_UNIT = 4;

// The list was gathered mostly from English speakers.
const CROATIAN = ['lozinka', 'mojalozinka', 'novalozinka', 'zaporka', 'hrvatska', 'qwertz'];

let commonPasswords;

async function loadCommonPasswords() {
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  return new Set([...dictionary['passwords-common'], ...CROATIAN]);
}

/** Few common passwords are long enough, so people stretch them: Password1234!, dragondragon. */
async function isCommon(password) {
  const list = await (commonPasswords ??= loadCommonPasswords());
  const plain = normalizePassword(password).toLowerCase().replace(/\s/g, '');
  const unit = plain.slice(0, (plain + plain).indexOf(plain, 1));
  const unpadded = plain.replace(/[\d!-/?@_]{1,6}$/, '');
  return (
    [...unit].length <= LONGEST_GUESSED_UNIT ||
    [plain, unit, unpadded].some((form) => list.has(form)) ||
    RUNS.some((run) => run.includes(plain))
  );
}

/** The hash to store for `person`'s new password, or a 422 that says why it will not do. */
export async function acceptPassword(password, person) {
  const problem =
    passwordProblem(password, person) ?? ((await isCommon(password)) && PASSWORD_PROBLEMS.common);
  if (problem) throw invalidInput({ password: problem });
  return hashPassword(password);
}
