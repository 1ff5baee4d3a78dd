import { SLUG_PATTERN } from '@kinbough/core/protocol/website';
import { SINGLETON_ID } from '@kinbough/core/site/site-format';
import type { SearchResult, SiteReader } from '@kinbough/core/site/site-reader';
import type { SiteHome, SiteKind, SiteRecordOf } from '@kinbough/core/site/site-records';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../database/connection';
import type { DatabaseSchema } from '../database/schema';

/** Reads one version of a site. A page costs a few index lookups, whatever the size of the site. */
class VersionReader implements SiteReader {
  constructor(
    private readonly database: Database,
    private readonly websiteId: number,
    private readonly versionId: string,
  ) {}

  async getRecords<Kind extends SiteKind>(
    kind: Kind,
    ids: readonly string[],
  ): Promise<SiteRecordOf<Kind>[]> {
    if (ids.length === 0) return [];
    // A new version has no statistics, so for `id = ANY(…)` PostgreSQL would scan all its records.
    const selectRecord = this.selectRecords(kind)
      .select(['id', 'content'])
      .where(sql<boolean>`id = requested_id`)
      .limit(1);
    const { rows } = await sql<{ id: string; content: string }>`
      SELECT id, content FROM unnest(${ids}::text[]) AS requested_id, LATERAL ${selectRecord} AS record
    `.execute(this.database);
    const recordsById = new Map(
      rows.map(({ id, content }) => [id, JSON.parse(content) as SiteRecordOf<Kind>]),
    );
    return ids.map((id) => recordsById.get(id)).filter((record) => record !== undefined);
  }

  async searchPersons(words: string[], offset: number, limit: number): Promise<SearchResult> {
    const rows = await this.selectRecords('person')
      .select(({ fn }) => ['id', fn.countAll().over().as('totalCount')])
      .where(({ and }) => and(words.map((word) => sql<boolean>`strpos(search_text, ${word}) > 0`)))
      .orderBy('searchText')
      .orderBy('id')
      .offset(offset)
      .limit(limit)
      .execute();
    const persons = await this.getRecords(
      'person',
      rows.map(({ id }) => id),
    );
    return { persons, totalCount: Number(rows[0]?.totalCount ?? 0) };
  }

  async readPicture(fileName: string): Promise<Uint8Array | undefined> {
    const row = await this.database
      .selectFrom('websitePictures')
      .select('content')
      .where('websiteId', '=', this.websiteId)
      .where('fileName', '=', fileName)
      .executeTakeFirst();
    return row?.content;
  }

  private selectRecords(
    kind: SiteKind,
  ): SelectQueryBuilder<DatabaseSchema, 'websiteRecords', object> {
    return this.database
      .selectFrom('websiteRecords')
      .where('websiteId', '=', this.websiteId)
      .where('versionId', '=', this.versionId)
      .where('kind', '=', kind);
  }
}

export interface LiveSite {
  id: number;
  slug: string;
  passwordHash: string | null;
  allowsIndexing: boolean;
  home: SiteHome;
  reader: VersionReader;
}

async function findLiveSite(database: Database, slug: string): Promise<LiveSite | undefined> {
  if (!SLUG_PATTERN.test(slug)) return undefined;
  const website = await database
    .selectFrom('websites')
    .selectAll()
    .where('slug', '=', slug)
    .executeTakeFirst();
  if (!website?.liveVersionId) return undefined;
  const { id, passwordHash, settings, liveVersionId } = website;
  const reader = new VersionReader(database, id, liveVersionId);
  const [home] = await reader.getRecords('home', [SINGLETON_ID]);
  return {
    id,
    slug,
    passwordHash,
    allowsIndexing: settings.allowsIndexing && !passwordHash,
    home,
    reader,
  };
}

/** Runs `read` on one snapshot of the database, so that a publish in between cannot tear a page. */
export function readLiveSite<Result>(
  database: Database,
  slug: string,
  read: (site: LiveSite | undefined) => Promise<Result>,
): Promise<Result> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (transaction) => read(await findLiveSite(transaction, slug)));
}
