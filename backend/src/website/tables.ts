import type { WebsiteSettings, WebsiteStatus } from '@kinbough/core/protocol/website';
import type { SiteKind } from '@kinbough/core/site/site-records';
import type { Generated, Selectable } from 'kysely';

export interface WebsiteTables {
  /** A site belongs to an account, so that it can be taken down even after its tree is gone. */
  websites: {
    id: Generated<number>;
    userId: string;
    treeId: string;
    slug: string;
    settings: WebsiteSettings;
    passwordHash: string | null;
    status: WebsiteStatus;
    publishedAt: Date | null;
    /** The version that visitors see. */
    liveVersionId: string | null;
    /** The version that accepts uploads. */
    draftVersionId: string | null;
    draftExpiresAt: Date | null;
  };
  websiteRecords: {
    websiteId: number;
    versionId: string;
    kind: SiteKind;
    id: string;
    searchText: string | null;
    /** The JSON of a validated `SiteRecord`. A new `SITE_FORMAT_VERSION` needs a migration of it. */
    content: string;
  };
  /** Shared by a site's versions, so that republishing uploads only new pictures. */
  websitePictures: { websiteId: number; fileName: string; pictureId: string; content: Uint8Array };
}

export type WebsiteRow = Selectable<WebsiteTables['websites']>;
