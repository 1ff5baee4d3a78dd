import { randomInt } from 'node:crypto';
import type { Language } from '@kinbough/core/i18n/languages';
import { createApiError } from '@kinbough/core/protocol/api-error';
import { SIGN_IN_CODE_LENGTH } from '@kinbough/core/protocol/fields';
import { getDate, type ServerContext } from '../context';
import { hashPassword, verifyPassword } from './secrets';

export const CODE_LIFETIME_MINUTES = 15;

/** Returns a new code for `email`, which replaces any earlier one. */
export async function issueCode(
  context: ServerContext,
  email: string,
  language: Language,
): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const columns = {
    language,
    codeHash: await hashPassword(code),
    expiresAt: getDate(context, CODE_LIFETIME_MINUTES * 60_000),
  };
  await context.database
    .insertInto('signInCodes')
    .values({ ...columns, email })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(columns))
    .execute();
  return code;
}

/** Uses up a code, and returns the language that it was requested in. */
export async function redeemCode(
  context: ServerContext,
  email: string,
  code: string,
): Promise<Language> {
  const stored = await context.database
    .selectFrom('signInCodes')
    .select('codeHash')
    .where('email', '=', email)
    .where('expiresAt', '>', getDate(context))
    .executeTakeFirst();
  const isCorrect = await verifyPassword(code, stored?.codeHash);
  if (!stored || !isCorrect) throw createApiError('wrongCode');
  // Of two concurrent requests, only one deletes the row.
  const { language } = await context.database
    .deleteFrom('signInCodes')
    .where('email', '=', email)
    .where('codeHash', '=', stored.codeHash)
    .returning('language')
    .executeTakeFirstOrThrow(() => createApiError('wrongCode'));
  return language;
}
