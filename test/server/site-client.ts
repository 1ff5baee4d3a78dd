import { randomUUID } from 'node:crypto';
import { deflateRawSync } from 'node:zlib';
import { createLocale } from '@kinbough/core/i18n/locale';
import { createJob } from '@kinbough/core/jobs/job';
import { createExportableTree } from '@kinbough/core/privacy/exportable-tree';
import { getSitePath, PUBLISH_WEBSITE } from '@kinbough/core/protocol/website';
import { publishSite } from '@kinbough/core/site/publish-site';
import { SITE_SECTIONS } from '@kinbough/core/site/site-format';
import { createDefaultSettings } from '@kinbough/core/site/website-form';
import once from 'lodash/once';
import { encodeFakePicture, importFamily } from '../support/sites';
import { createClient } from './api-client';

const getTree = once(importFamily);

export function encodeChunk(records, version = 1) {
  return deflateRawSync(JSON.stringify({ version, records }));
}

/** Returns a site that is ready to publish, by default of a new user's local tree. */
export async function createSite(server, cloudTree) {
  const { owner, treeId } = cloudTree ?? {
    owner: await createClient(server),
    treeId: randomUUID(),
  };
  const settings = {
    ...createDefaultSettings('Our family', undefined, true),
    slug: randomUUID(),
    sections: SITE_SECTIONS,
  };
  const url = server.url + getSitePath(settings.slug);
  return {
    owner,
    treeId,
    settings,
    async publish({ tree, newPassword, callEndpoint = owner.call, ...overrides } = {}) {
      const exportableTree = await createExportableTree(tree ?? (await getTree()), {
        locale: createLocale(),
        maskLiving: true,
      });
      const request = {
        treeId,
        versionId: randomUUID(),
        settings: { ...settings, ...overrides },
        newPassword,
        encodePicture: encodeFakePicture,
      };
      return (await publishSite({ callEndpoint }, exportableTree, request, createJob())).website;
    },
    async openDraft() {
      const draft = { treeId, versionId: randomUUID(), settings };
      await owner.call(PUBLISH_WEBSITE, { ...draft, status: 'publishing' });
      return draft;
    },
    async fetchFile(fileName = '', options = {}) {
      const response = await fetch(url + fileName, { redirect: 'manual', ...options });
      return { status: response.status, headers: response.headers, text: await response.text() };
    },
  };
}

export async function createLiveSite(server, overrides) {
  const site = await createSite(server);
  await site.publish(overrides);
  return site;
}
