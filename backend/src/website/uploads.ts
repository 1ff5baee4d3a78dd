import { promisify } from 'node:util';
import { inflateRaw } from 'node:zlib';
import { ApiError, createApiError } from '@kinbough/core/protocol/api-error';
import { MAX_SITE_UPLOAD_BYTES } from '@kinbough/core/protocol/website';
import { getSearchText } from '@kinbough/core/site/search-text';
import { getPictureId } from '@kinbough/core/site/site-format';
import { SITE_CHUNK_SCHEMA, type SiteRecord } from '@kinbough/core/site/site-records';
import { sql } from 'kysely';
import type { Database } from '../database/connection';

const PNG = { mimeType: 'image/png', signature: Buffer.from('89504e470d0a1a0a', 'hex') };
const JPEG = { mimeType: 'image/jpeg', signature: Buffer.from('ffd8ff', 'hex') };

export function getPictureFormat(fileName: string): { mimeType: string; signature: Buffer } {
  return fileName.endsWith('.png') ? PNG : JPEG;
}

async function parseCompressedJson(body: Buffer): Promise<unknown> {
  try {
    const bytes = await promisify(inflateRaw)(body, { maxOutputLength: MAX_SITE_UPLOAD_BYTES });
    return JSON.parse(bytes.toString());
  } catch {
    throw createApiError('invalidRequest');
  }
}

/** @throws ApiError 400 unless `body` is a valid chunk of the current format version. */
export async function parseRecords(body: unknown): Promise<SiteRecord[]> {
  if (!Buffer.isBuffer(body)) throw createApiError('invalidRequest');
  const { data, error } = SITE_CHUNK_SCHEMA.safeParse(await parseCompressedJson(body));
  if (data) return data.records;
  const hasOtherVersion = error.issues.some(({ path }) => path[0] === 'version');
  throw hasOtherVersion
    ? new ApiError(400, 'site:errors.unsupportedFormat')
    : createApiError('invalidRequest');
}

/** Storing a record twice is harmless. */
export async function storeRecords(
  transaction: Database,
  websiteId: number,
  versionId: string,
  records: SiteRecord[],
): Promise<void> {
  await sql`
    INSERT INTO website_records (website_id, version_id, kind, id, search_text, content)
    SELECT ${websiteId}::integer, ${versionId}::uuid, * FROM unnest(
      ${records.map(({ kind }) => kind)}::text[],
      ${records.map(({ id }) => id)}::text[],
      ${records.map((record) => getSearchText(record) ?? null)}::text[],
      ${records.map((record) => JSON.stringify(record))}::text[]
    )
    ON CONFLICT DO NOTHING
  `.execute(transaction);
}

/** @throws ApiError 400 unless `body` starts like the image format that `fileName` names. */
export async function storePicture(
  transaction: Database,
  websiteId: number,
  fileName: string,
  body: unknown,
): Promise<void> {
  const { signature } = getPictureFormat(fileName);
  const pictureId = getPictureId(fileName);
  if (!pictureId || !Buffer.isBuffer(body) || !signature.equals(body.subarray(0, signature.length)))
    throw createApiError('invalidRequest');
  // New content gets a new name, so a draft never alters a picture of the live version.
  await transaction
    .insertInto('websitePictures')
    .values({ websiteId, fileName, pictureId, content: body })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
