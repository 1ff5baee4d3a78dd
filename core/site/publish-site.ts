import { strToU8 } from 'fflate';
import { UserError } from '../i18n/user-error';
import { createJob, type Job } from '../jobs/job';
import type { EncodePicture } from '../media/pictures';
import type { BackendClient } from '../protocol/backend-client';
import {
  LIST_SITE_PICTURES,
  PUBLISH_WEBSITE,
  UPLOAD_SITE_PICTURE,
  UPLOAD_SITE_RECORDS,
  type Website,
  type WebsiteSettings,
} from '../protocol/website';
import type { ExportableTree } from '../privacy/exportable-tree';
import { compressBytes } from '../sync/compression';
import { buildSite, type SiteSummary } from './build/build-site';
import type { SiteSink } from './build/site-sink';
import { SITE_FORMAT_VERSION } from './site-format';
import type { SiteRecord } from './site-records';

const MAX_CHUNK_CHARACTERS = 2_000_000;

type Backend = Pick<BackendClient, 'callEndpoint'>;

export interface PublishRequest {
  /** The tree's id on the server. */
  treeId: string;
  versionId: string;
  settings: WebsiteSettings;
  newPassword?: string;
  encodePicture: EncodePicture;
}

export interface PublishResult extends SiteSummary {
  website: Website;
}

class SiteUpload implements SiteSink {
  recordCount = 0;

  constructor(
    private readonly backend: Backend,
    private readonly version: { treeId: string; versionId: string },
    readonly storedFileNames: ReadonlySet<string>,
  ) {}

  async writeRecords(records: SiteRecord[]): Promise<void> {
    const json = JSON.stringify({ version: SITE_FORMAT_VERSION, records });
    if (json.length > MAX_CHUNK_CHARACTERS && records.length > 1) {
      const middleIndex = Math.floor(records.length / 2);
      await this.writeRecords(records.slice(0, middleIndex));
      return this.writeRecords(records.slice(middleIndex));
    }
    const bytes = await compressBytes(strToU8(json), createJob());
    await this.backend.callEndpoint(UPLOAD_SITE_RECORDS, this.version, { bytes });
    this.recordCount += records.length;
  }

  writePicture(fileName: string, bytes: Uint8Array): Promise<void> {
    return this.backend.callEndpoint(UPLOAD_SITE_PICTURE, { ...this.version, fileName }, { bytes });
  }
}

async function assertNoPrivateName(
  tree: ExportableTree,
  text: string,
  textKey: string,
): Promise<void> {
  if ((await tree.blankNames(text)) !== text) throw new UserError(textKey);
}

/** Uploads the site as a new version and switches visitors to it. On failure, the previous version stays. */
export async function publishSite(
  backend: Backend,
  tree: ExportableTree,
  { treeId, versionId, settings, newPassword, encodePicture }: PublishRequest,
  job: Job,
): Promise<PublishResult> {
  await assertNoPrivateName(tree, settings.title, 'site:errors.privateTitle');
  await assertNoPrivateName(tree, settings.slug.replaceAll('-', ' '), 'site:errors.privateSlug');
  const version = { treeId, versionId };
  const input = { ...version, settings };
  await backend.callEndpoint(PUBLISH_WEBSITE, { ...input, status: 'publishing' });
  try {
    const storedFileNames = await backend.callEndpoint(LIST_SITE_PICTURES, version);
    const upload = new SiteUpload(backend, version, new Set(storedFileNames));
    const summary = await buildSite(tree, { ...settings, encodePicture }, upload, job);
    const website = await backend.callEndpoint(PUBLISH_WEBSITE, {
      ...input,
      status: 'live',
      newPassword,
      recordCount: upload.recordCount,
    });
    return { ...summary, website };
  } catch (error) {
    // If this report does not arrive either, the server lets the version expire.
    await Promise.allSettled([
      backend.callEndpoint(PUBLISH_WEBSITE, { ...input, status: 'failed' }),
    ]);
    throw error;
  }
}
