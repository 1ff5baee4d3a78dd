import { sql, type Migration } from 'kysely';

export const research: Migration = {
  async up(database) {
    await sql`
      CREATE TABLE records_authorizations (
        user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
        state_hash text NOT NULL UNIQUE,
        sealed_verifier text NOT NULL,
        client_kind text NOT NULL,
        expires_at timestamptz NOT NULL
      );

      CREATE TABLE records_accounts (
        user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
        sealed_token text NOT NULL,
        display_name text,
        expires_at timestamptz NOT NULL
      );
    `.execute(database);
  },
};
