import { ApiError } from '@kinbough/core/protocol/api-error';
import type { PublishInput } from '@kinbough/core/protocol/website';
import type { Updateable } from 'kysely';
import { getDate, type ServerContext } from '../context';
import type { Database } from '../database/connection';
import type { WebsiteRow, WebsiteTables } from './tables';

/** A publish without an upload for this long counts as failed. */
const DRAFT_TIMEOUT_MS = 5 * 60 * 1000;

const NO_DRAFT = { draftVersionId: null, draftExpiresAt: null };

/** `database` is a transaction that holds the site's row lock. */
type Transaction = Pick<ServerContext, 'database' | 'getTime'>;

function updateWebsite(
  database: Database,
  { id }: WebsiteRow,
  values: Updateable<WebsiteTables['websites']>,
): Promise<WebsiteRow> {
  return database
    .updateTable('websites')
    .set(values)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function deleteUnusedRecords(
  database: Database,
  { id, liveVersionId }: WebsiteRow,
): Promise<void> {
  await database
    .deleteFrom('websiteRecords')
    .where('websiteId', '=', id)
    .where('versionId', 'is distinct from', liveVersionId)
    .execute();
}

/** Applies `values`, ends the draft and deletes all that the live version does not use. */
async function closeDraft(
  database: Database,
  website: WebsiteRow,
  values: Updateable<WebsiteTables['websites']>,
): Promise<WebsiteRow> {
  const updatedWebsite = await updateWebsite(database, website, { ...values, ...NO_DRAFT });
  await deleteUnusedRecords(database, updatedWebsite);
  const usedPictureIds = database
    .selectFrom('websiteRecords')
    .select('id')
    .where('websiteId', '=', website.id)
    .where('kind', '=', 'picture');
  await database
    .deleteFrom('websitePictures')
    .where('websiteId', '=', website.id)
    .where('pictureId', 'not in', usedPictureIds)
    .execute();
  return updatedWebsite;
}

async function assertSlugAvailable(
  database: Database,
  slug: string,
  userId: string,
  treeId: string,
): Promise<void> {
  const holder = await database
    .selectFrom('websites')
    .select(['userId', 'treeId'])
    .where('slug', '=', slug)
    .executeTakeFirst();
  if (!holder) return;
  if (holder.userId !== userId) throw new ApiError(409, 'site:errors.slugTaken');
  if (holder.treeId !== treeId) throw new ApiError(409, 'site:errors.slugInOwnUse');
}

/** Checks that `versionId` is the site's open draft, and postpones its timeout. */
export function renewDraft(
  transaction: Transaction,
  website: WebsiteRow | undefined,
  versionId: string,
): Promise<WebsiteRow> {
  if (website?.draftVersionId !== versionId) throw new ApiError(409, 'site:errors.superseded');
  return updateWebsite(transaction.database, website, {
    draftExpiresAt: getDate(transaction, DRAFT_TIMEOUT_MS),
  });
}

export async function openDraft(
  transaction: Transaction,
  website: WebsiteRow | undefined,
  userId: string,
  { treeId, versionId, settings }: PublishInput,
): Promise<WebsiteRow> {
  const { database } = transaction;
  await assertSlugAvailable(database, settings.slug, userId, treeId);
  const draft = {
    status: 'publishing' as const,
    draftVersionId: versionId,
    draftExpiresAt: getDate(transaction, DRAFT_TIMEOUT_MS),
  };
  const newSettings = { slug: settings.slug, settings };
  if (!website)
    return database
      .insertInto('websites')
      .values({ userId, treeId, ...newSettings, ...draft })
      .returningAll()
      .executeTakeFirstOrThrow();
  if (website.liveVersionId === versionId) throw new ApiError(409, 'site:errors.superseded');
  // The pictures of an interrupted draft stay, so that this one need not upload them again.
  await deleteUnusedRecords(database, website);
  return updateWebsite(
    database,
    website,
    website.liveVersionId ? draft : { ...newSettings, ...draft },
  );
}

/** Switches visitors to the draft, its address and its password at once. */
export async function publishDraft(
  transaction: Transaction,
  website: WebsiteRow,
  { versionId, settings, recordCount }: PublishInput,
  newPasswordHash: string | undefined,
): Promise<WebsiteRow> {
  const { database } = transaction;
  await assertSlugAvailable(database, settings.slug, website.userId, website.treeId);
  const passwordHash = settings.isProtected ? (newPasswordHash ?? website.passwordHash) : null;
  if (settings.isProtected && !passwordHash)
    throw new ApiError(400, 'sync:validation.passwordRequired');
  const counts = await database
    .selectFrom('websiteRecords')
    .select(({ fn }) => [
      fn.countAll().as('records'),
      fn.countAll().filterWhere('kind', '=', 'home').as('homes'),
    ])
    .where('websiteId', '=', website.id)
    .where('versionId', '=', versionId)
    .executeTakeFirstOrThrow();
  if (Number(counts.records) !== recordCount || Number(counts.homes) !== 1)
    throw new ApiError(409, 'site:errors.incomplete');
  return closeDraft(database, website, {
    status: 'live',
    liveVersionId: versionId,
    publishedAt: getDate(transaction),
    slug: settings.slug,
    settings,
    passwordHash,
  });
}

export function discardDraft(transaction: Database, website: WebsiteRow): Promise<WebsiteRow> {
  return closeDraft(transaction, website, { status: 'failed' });
}

export function unpublishWebsite(transaction: Database, website: WebsiteRow): Promise<WebsiteRow> {
  return closeDraft(transaction, website, { status: 'draft', liveVersionId: null });
}

export async function discardExpiredDrafts(context: ServerContext): Promise<void> {
  await context.database.transaction().execute(async (transaction) => {
    const websites = await transaction
      .selectFrom('websites')
      .selectAll()
      .where('draftExpiresAt', '<', getDate(context))
      .forUpdate()
      .skipLocked()
      .execute();
    for (const website of websites) await discardDraft(transaction, website);
  });
}
