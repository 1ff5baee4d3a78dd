import type { Locale } from '@kinbough/core/i18n/locale';
import type { Job } from '@kinbough/core/jobs/job';
import { createExportableTree } from '@kinbough/core/privacy/exportable-tree';
import {
  DELETE_WEBSITE,
  GET_WEBSITE,
  UNPUBLISH_WEBSITE,
  type Website,
} from '@kinbough/core/protocol/website';
import { publishSite, type PublishResult } from '@kinbough/core/site/publish-site';
import { parseWebsiteForm, type WebsiteFormValues } from '@kinbough/core/site/website-form';
import type { Tree } from '@kinbough/core/store/tree';
import { getServerTreeId } from '@kinbough/core/sync/storage-mode';
import { i18n } from '@/i18n';
import { confirmAction } from '@/state/overlays';
import type { AppServices } from './app-services';

/** The account under which this device published the tree. */
const PUBLISHER_EMAIL_VALUE = 'website/publisherEmail';

export async function getWebsite(
  { store, cloud }: AppServices,
  tree: Tree,
): Promise<{ website?: Website }> {
  return cloud.backend.callEndpoint(GET_WEBSITE, { treeId: await getServerTreeId(store, tree) });
}

export async function publishWebsite(
  { store, cloud, platform }: AppServices,
  tree: Tree,
  values: WebsiteFormValues,
  locale: Locale,
  job: Job,
): Promise<PublishResult> {
  const exportableTree = await createExportableTree(
    tree,
    { locale, maskLiving: values.maskLiving },
    job.createSubJob(0, 0.1),
  );
  await tree.localValues.setValue(PUBLISHER_EMAIL_VALUE, cloud.account.getSession()?.email);
  const request = {
    ...parseWebsiteForm(values),
    treeId: await getServerTreeId(store, tree),
    versionId: tree.ids.createUuid(),
    encodePicture: platform.images.encodePicture,
  };
  return publishSite(cloud.backend, exportableTree, request, job.createSubJob(0.1, 1));
}

export async function unpublishWebsite({ store, cloud }: AppServices, tree: Tree): Promise<void> {
  await cloud.backend.callEndpoint(UNPUBLISH_WEBSITE, {
    treeId: await getServerTreeId(store, tree),
  });
}

async function deleteWebsite(services: AppServices, tree: Tree): Promise<void> {
  const { website } = await getWebsite(services, tree);
  if (website)
    await services.cloud.backend.callEndpoint(DELETE_WEBSITE, { slug: website.settings.slug });
}

/** Deletes a local tree after its website. If the website is out of reach, it asks first. */
export async function deleteLocalTree(services: AppServices, treeId: string): Promise<void> {
  const { store, cloud } = services;
  const tree = store.getTree(treeId);
  const email = await tree.localValues.getValue<string>(PUBLISHER_EMAIL_VALUE);
  if (email) {
    const isDeleted =
      email === cloud.account.getSession()?.email &&
      (await deleteWebsite(services, tree).then(
        () => true,
        () => false,
      ));
    const canContinue =
      isDeleted ||
      (await confirmAction({
        title: i18n.t('publisher:unreachable.title'),
        message: i18n.t('publisher:unreachable.message', { email }),
        confirmLabel: i18n.t('publisher:unreachable.confirm'),
        isDestructive: true,
      }));
    if (!canContinue) return;
  }
  await store.deleteTree(treeId);
}
