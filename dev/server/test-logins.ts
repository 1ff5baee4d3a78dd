import { hashPassword } from '@kinbough/backend/auth/secrets';
import type { Database } from '@kinbough/backend/database/connection';

export const TEST_EMAILS = ['ana@example.com', 'ben@example.com', 'cleo@example.com'];
export const TEST_PASSWORD = 'family-history';

export async function seedTestLogins(database: Database): Promise<void> {
  const passwordHash = await hashPassword(TEST_PASSWORD);
  await database
    .insertInto('users')
    .values(TEST_EMAILS.map((email) => ({ email, passwordHash, language: 'en' as const })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
