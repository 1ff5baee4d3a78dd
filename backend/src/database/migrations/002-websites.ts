import { sql, type Migration } from 'kysely';

export const websites: Migration = {
  async up(database) {
    await sql`
      -- A local tree has no row in trees, so tree_id is not a foreign key.
      CREATE TABLE websites (
        id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        tree_id uuid NOT NULL,
        slug text NOT NULL UNIQUE,
        settings json NOT NULL,
        password_hash text,
        status text NOT NULL CHECK (status IN ('draft', 'publishing', 'live', 'failed')),
        published_at timestamptz,
        live_version_id uuid,
        draft_version_id uuid,
        draft_expires_at timestamptz,
        UNIQUE (user_id, tree_id)
      );

      CREATE TABLE website_records (
        website_id integer NOT NULL REFERENCES websites ON DELETE CASCADE,
        version_id uuid NOT NULL,
        kind text COLLATE "C" NOT NULL,
        id text COLLATE "C" NOT NULL,
        search_text text COLLATE "C",
        content text NOT NULL,
        PRIMARY KEY (website_id, version_id, kind, id)
      );

      CREATE TABLE website_pictures (
        website_id integer NOT NULL REFERENCES websites ON DELETE CASCADE,
        file_name text NOT NULL,
        picture_id text COLLATE "C" NOT NULL,
        content bytea NOT NULL,
        PRIMARY KEY (website_id, file_name)
      );
      ALTER TABLE website_pictures ALTER content SET STORAGE EXTERNAL;
    `.execute(database);
  },
};
