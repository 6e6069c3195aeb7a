import { randomUUID } from 'node:crypto';
import { REQUIRED } from '#rules/schemas/check.js';
import { Refusal } from '../../refusal.js';
import { hashSecret, newSecret } from '../../secrets.js';
import { matching } from '../fields.js';

const name = matching((text) => /^[\p{L}\d][\p{L}\d.@_-]{0,59}$/u.test(text), {
  en: 'Use up to 60 letters, digits, dots and hyphens',
  hr: 'Upišite do 60 slova, znamenki, točaka i crtica',
})
  .required(REQUIRED)
  .label('who or what uses the token, as the audit record will name it');

/** Answers the actor that a token stands for. */
export async function authenticateOffice({ db }, token = '') {
  const found = await db
    .selectFrom('officeTokens')
    .select('name')
    .where('tokenHash', '=', hashSecret(token))
    .where('revokedAt', 'is', null)
    .executeTakeFirst();
  if (found) return `token:${found.name}`;
  throw new Refusal(401, 'office_token_needed', {
    en: 'This needs a valid back-office token',
    hr: 'Za ovo je potreban važeći token pozadinskog ureda',
  });
}

async function createToken({ db, clock }, { name }) {
  const token = `office_${newSecret()}`;
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('officeTokens')
    .values({ id: randomUUID(), name, tokenHash: hashSecret(token), createdAt: clock.now() })
    .onConflict((conflict) => conflict.column('name').doNothing())
    .executeTakeFirst();
  if (numInsertedOrUpdatedRows) return token;
  throw new Refusal(409, 'name_taken', {
    en: `A token has had the name ${name}. Choose another.`,
    hr: `Naziv ${name} već je iskorišten. Odaberite drugi.`,
  });
}

async function revokeToken({ db, clock }, { name }) {
  const { numUpdatedRows } = await db
    .updateTable('officeTokens')
    .set({ revokedAt: clock.now() })
    .where('name', '=', name)
    .where('revokedAt', 'is', null)
    .executeTakeFirst();
  if (numUpdatedRows) return { name, state: 'revoked' };
  throw new Refusal(404, 'not_found', {
    en: `No valid token has the name ${name}`,
    hr: `Nijedan važeći token nema naziv ${name}`,
  });
}

// These have no route, so that a leaked token cannot make itself a successor.
export const tokenActions = [
  {
    command: 'tokens create <name>',
    summary: 'Make a token for the HTTP API, and print it this once',
    input: { name },
    run: createToken,
  },
  {
    command: 'tokens list',
    summary: 'List the tokens, without their secrets',
    input: {},
    readOnly: true,
    run: ({ db }) =>
      db
        .selectFrom('officeTokens')
        .select(['name', 'createdAt', 'revokedAt'])
        .orderBy('createdAt')
        .execute(),
  },
  {
    command: 'tokens revoke <name>',
    summary: 'End a token at once',
    input: { name },
    run: revokeToken,
  },
];
