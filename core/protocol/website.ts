import { array, boolean, number, object, string, type InferType } from 'yup';
import { PICTURE_FILE_PATTERN, SITE_SECTIONS } from '../site/site-format';
import { defineEndpoint } from './endpoint';
import { NEW_PASSWORD_FIELD, UUID_FIELD } from './fields';
import { TREE_INPUT } from './trees';

export const MAX_SITE_UPLOAD_BYTES = 16 * 1024 * 1024;
export const MAX_SLUG_LENGTH = 60;
export const SLUG_PATTERN = /^[a-z0-9]+(-[a-z0-9]+)*$/;

const SLUG_FIELD = string()
  .trim()
  .lowercase()
  .required('site:validation.slugLength')
  .min(3, 'site:validation.slugLength')
  .max(MAX_SLUG_LENGTH, 'site:validation.slugLength')
  .matches(SLUG_PATTERN, { message: 'site:validation.slugCharacters', excludeEmptyString: true });

export const WEBSITE_SETTINGS_SCHEMA = object({
  title: string()
    .trim()
    .required('site:validation.titleRequired')
    .max(120, 'site:validation.titleTooLong'),
  slug: SLUG_FIELD,
  homePersonId: string().max(64),
  sections: array(string().required().oneOf(SITE_SECTIONS)).required().max(SITE_SECTIONS.length),
  maskLiving: boolean().required(),
  isProtected: boolean().required(),
  allowsIndexing: boolean().required(),
});

export type WebsiteSettings = InferType<typeof WEBSITE_SETTINGS_SCHEMA>;

export type WebsiteStatus = 'draft' | 'publishing' | 'live' | 'failed';

export interface Website {
  url: string;
  /** The settings of the last successful publish or, while the site is offline, of the last attempt. */
  settings: WebsiteSettings;
  /** The state of the latest publish. */
  status: WebsiteStatus;
  /** Visitors can open the site. An earlier version stays online while `status` is publishing or failed. */
  isOnline: boolean;
  hasPassword: boolean;
  /** Epoch milliseconds. */
  publishedAt?: number;
}

export function getSitePath(slug: string): string {
  return `/sites/${slug}/`;
}

/** The device names each attempt to publish with a new `versionId`. */
const VERSION_INPUT = TREE_INPUT.shape({ versionId: UUID_FIELD });

export const LIST_WEBSITES = defineEndpoint<Website[]>()('GET', '/websites', object({}));

/** Deletes one of the caller's sites and releases its address. The tree need not exist any more. */
export const DELETE_WEBSITE = defineEndpoint()(
  'DELETE',
  '/websites/:slug',
  object({ slug: SLUG_FIELD }),
);

export const GET_WEBSITE = defineEndpoint<{ website?: Website }>()(
  'GET',
  '/trees/:treeId/publish',
  TREE_INPUT,
);

const PUBLISH_INPUT = VERSION_INPUT.shape({
  status: string()
    .required()
    .oneOf(['publishing', 'live', 'failed'] as const),
  settings: WEBSITE_SETTINGS_SCHEMA,
  /** With status live: replaces the password of a protected site. */
  newPassword: NEW_PASSWORD_FIELD.optional(),
  /** With status live: the number of records that were uploaded. */
  recordCount: number().integer().min(0),
});

export type PublishInput = InferType<typeof PUBLISH_INPUT>;

/**
 * Sets the status. `publishing` opens a version for uploads and supersedes any unfinished one,
 * `live` switches visitors to it together with its settings, and `failed` discards it.
 */
export const PUBLISH_WEBSITE = defineEndpoint<Website>()(
  'POST',
  '/trees/:treeId/publish',
  PUBLISH_INPUT,
);

/** Deletes the site's content. Its address and settings stay reserved. */
export const UNPUBLISH_WEBSITE = defineEndpoint()('DELETE', '/trees/:treeId/publish', TREE_INPUT);

/** The body is the raw DEFLATE of a JSON value of `SITE_CHUNK_SCHEMA`. */
export const UPLOAD_SITE_RECORDS = defineEndpoint()(
  'POST',
  '/trees/:treeId/publish/:versionId/records',
  VERSION_INPUT,
);

/** Lists the picture files that need no upload. */
export const LIST_SITE_PICTURES = defineEndpoint<string[]>()(
  'GET',
  '/trees/:treeId/publish/:versionId/pictures',
  VERSION_INPUT,
);

export const UPLOAD_SITE_PICTURE = defineEndpoint()(
  'PUT',
  '/trees/:treeId/publish/:versionId/pictures/:fileName',
  VERSION_INPUT.shape({ fileName: string().required().matches(PICTURE_FILE_PATTERN) }),
);
