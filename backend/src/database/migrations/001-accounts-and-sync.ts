import { sql, type Migration } from 'kysely';

export const accountsAndSync: Migration = {
  async up(database) {
    await sql`
      CREATE TABLE users (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        email text NOT NULL UNIQUE,
        password_hash text,
        language text NOT NULL,
        keys jsonb
      );

      CREATE TABLE sign_in_codes (
        email text PRIMARY KEY,
        code_hash text NOT NULL,
        language text NOT NULL,
        expires_at timestamptz NOT NULL
      );

      CREATE TABLE sessions (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        device_name text NOT NULL,
        access_hash text NOT NULL UNIQUE,
        access_expires_at timestamptz NOT NULL,
        refresh_hash text NOT NULL,
        previous_refresh_hash text,
        is_confirmed boolean NOT NULL,
        expires_at timestamptz NOT NULL,
        last_seen_at timestamptz NOT NULL
      );
      CREATE INDEX sessions_by_user ON sessions (user_id);

      CREATE TABLE handoffs (
        session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
        payload text NOT NULL,
        saved_at timestamptz NOT NULL
      );

      CREATE TABLE rate_limits (
        key text PRIMARY KEY,
        attempt_count integer NOT NULL,
        expires_at timestamptz NOT NULL
      );

      CREATE TABLE server_values (name text PRIMARY KEY, value text NOT NULL);
      INSERT INTO server_values VALUES ('decoySeed', gen_random_uuid());

      CREATE TABLE trees (
        id uuid PRIMARY KEY,
        key_id uuid NOT NULL,
        needs_rotation boolean NOT NULL DEFAULT false,
        last_sequence integer NOT NULL DEFAULT 0,
        is_deleted boolean NOT NULL DEFAULT false
      );

      CREATE TABLE members (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        tree_id uuid NOT NULL REFERENCES trees,
        email text NOT NULL,
        role text NOT NULL CHECK (role IN ('owner', 'editor', 'viewer')),
        status text NOT NULL CHECK (status IN ('invited', 'active', 'removed')),
        sealed_ring jsonb,
        link_ring text,
        invite_expires_at timestamptz,
        UNIQUE (tree_id, email)
      );
      CREATE INDEX members_by_email ON members (email);
      CREATE UNIQUE INDEX members_one_owner ON members (tree_id) WHERE role = 'owner';

      CREATE TABLE batches (
        tree_id uuid NOT NULL REFERENCES trees,
        sequence integer NOT NULL,
        id uuid NOT NULL,
        key_id uuid NOT NULL,
        author_id uuid REFERENCES users ON DELETE SET NULL,
        payload bytea NOT NULL,
        PRIMARY KEY (tree_id, sequence),
        UNIQUE (tree_id, id)
      );
      CREATE INDEX batches_by_author ON batches (author_id);

      CREATE TABLE media (
        tree_id uuid NOT NULL REFERENCES trees,
        remote_key text NOT NULL,
        content bytea NOT NULL,
        PRIMARY KEY (tree_id, remote_key)
      );

      -- Ciphertext does not compress.
      ALTER TABLE batches ALTER payload SET STORAGE EXTERNAL;
      ALTER TABLE media ALTER content SET STORAGE EXTERNAL;
    `.execute(database);
  },
};
