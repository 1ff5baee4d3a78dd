import {
  DELETE_WEBSITE,
  GET_WEBSITE,
  LIST_SITE_PICTURES,
  LIST_WEBSITES,
  MAX_SITE_UPLOAD_BYTES,
  PUBLISH_WEBSITE,
  UNPUBLISH_WEBSITE,
  UPLOAD_SITE_PICTURE,
  UPLOAD_SITE_RECORDS,
  getSitePath,
  type Website,
} from '@kinbough/core/protocol/website';
import { hashPassword } from '../auth/secrets';
import type { User } from '../auth/sessions';
import { getDate, type ServerContext } from '../context';
import type { Database } from '../database/connection';
import type { Router } from '../http/router';
import { runAsSiteOwner } from './ownership';
import type { WebsiteRow } from './tables';
import { parseRecords, storePicture, storeRecords } from './uploads';
import { discardDraft, openDraft, publishDraft, renewDraft, unpublishWebsite } from './versions';

const UPLOAD_OPTIONS = { bodyLimit: MAX_SITE_UPLOAD_BYTES };

function describeWebsite(website: WebsiteRow, context: ServerContext): Website {
  const hasTimedOut = website.draftExpiresAt !== null && website.draftExpiresAt < getDate(context);
  return {
    url: context.publicUrl + getSitePath(website.slug),
    settings: website.settings,
    status: hasTimedOut ? 'failed' : website.status,
    isOnline: website.liveVersionId !== null,
    hasPassword: website.passwordHash !== null,
    publishedAt: website.publishedAt?.getTime(),
  };
}

function registerUploadRoutes(router: Router, context: ServerContext): void {
  const runOnDraft = <Result>(
    user: User,
    { treeId, versionId }: { treeId: string; versionId: string },
    work: (transaction: Database, websiteId: number) => Promise<Result>,
  ): Promise<Result> =>
    runAsSiteOwner(context.database, user, treeId, async (database, website) => {
      const { id } = await renewDraft({ ...context, database }, website, versionId);
      return work(database, id);
    });

  router.addRoute(
    UPLOAD_SITE_RECORDS,
    (input, caller, { body }) =>
      runOnDraft(caller, input, async (transaction, websiteId) =>
        storeRecords(transaction, websiteId, input.versionId, await parseRecords(body)),
      ),
    UPLOAD_OPTIONS,
  );

  router.addRoute(
    UPLOAD_SITE_PICTURE,
    (input, caller, { body }) =>
      runOnDraft(caller, input, (transaction, websiteId) =>
        storePicture(transaction, websiteId, input.fileName, body),
      ),
    UPLOAD_OPTIONS,
  );

  router.addRoute(LIST_SITE_PICTURES, (input, caller) =>
    runOnDraft(caller, input, async (transaction, websiteId) => {
      const rows = await transaction
        .selectFrom('websitePictures')
        .select('fileName')
        .where('websiteId', '=', websiteId)
        .execute();
      return rows.map(({ fileName }) => fileName);
    }),
  );
}

export function registerWebsiteRoutes(router: Router, context: ServerContext): void {
  registerUploadRoutes(router, context);

  router.addRoute(GET_WEBSITE, ({ treeId }, caller) =>
    runAsSiteOwner(context.database, caller, treeId, async (_transaction, website) => ({
      website: website && describeWebsite(website, context),
    })),
  );

  router.addRoute(PUBLISH_WEBSITE, async (input, caller) => {
    const { treeId, versionId, status, newPassword } = input;
    const newPasswordHash = newPassword && (await hashPassword(newPassword));
    const updatedWebsite = await runAsSiteOwner(
      context.database,
      caller,
      treeId,
      async (database, website) => {
        const transaction = { ...context, database };
        if (status === 'publishing') return openDraft(transaction, website, caller.userId, input);
        const draft = await renewDraft(transaction, website, versionId);
        return status === 'live'
          ? publishDraft(transaction, draft, input, newPasswordHash)
          : discardDraft(database, draft);
      },
    );
    return describeWebsite(updatedWebsite, context);
  });

  router.addRoute(UNPUBLISH_WEBSITE, ({ treeId }, caller) =>
    runAsSiteOwner(context.database, caller, treeId, async (transaction, website) => {
      if (website) await unpublishWebsite(transaction, website);
    }),
  );

  router.addRoute(LIST_WEBSITES, async (_input, { userId }) => {
    const websites = await context.database
      .selectFrom('websites')
      .selectAll()
      .where('userId', '=', userId)
      .orderBy('slug')
      .execute();
    return websites.map((website) => describeWebsite(website, context));
  });

  router.addRoute(DELETE_WEBSITE, async ({ slug }, { userId }) => {
    await context.database
      .deleteFrom('websites')
      .where('userId', '=', userId)
      .where('slug', '=', slug)
      .execute();
  });
}
