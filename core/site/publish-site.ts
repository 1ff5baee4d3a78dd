import { UserError } from '../i18n/user-error';
import type { Job } from '../jobs/job';
import type { EncodePicture } from '../media/pictures';
import {
  LIST_SITE_PICTURES,
  PUBLISH_WEBSITE,
  type Website,
  type WebsiteSettings,
} from '../protocol/website';
import type { ExportableTree } from '../privacy/exportable-tree';
import { buildSite, type SiteSummary } from './build/build-site';
import { SiteUpload, type Backend } from './site-upload';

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
    await upload.flushRecords();
    // The last chance to cancel.
    await job.reportProgress(1);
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
