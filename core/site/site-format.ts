/** The version of the uploaded and stored site records. */
export const SITE_FORMAT_VERSION = 1;

/** The optional parts of a site. Person pages, the surname index and search are always present. */
export const SITE_SECTIONS = [
  'charts',
  'photos',
  'places',
  'sources',
  'statistics',
  'notes',
] as const;

export type SiteSection = (typeof SITE_SECTIONS)[number];

/** Notes often hold private remarks, so they are published only on request. */
export const DEFAULT_SITE_SECTIONS = SITE_SECTIONS.filter((section) => section !== 'notes');

export const SITE_LIST_PAGE_SIZE = 100;

/** The id of the `home` and `statistics` records, of which a site has at most one each. */
export const SINGLETON_ID = 'main';

export const PICTURE_FILE_PATTERN = /^([0-9a-f]{16})(?:-small)?\.(?:jpg|png)$/;

/** Returns the id of the picture record that a picture or its thumbnail belongs to. */
export function getPictureId(fileName: string): string | undefined {
  return PICTURE_FILE_PATTERN.exec(fileName)?.[1];
}

export function getThumbnailFileName(fileName: string): string {
  return fileName.replace('.', '-small.');
}

/**
 * Returns the id of one page of a list, which is also its file name without the extension.
 * @param listName The name of an index, or a record's kind and id for the persons on its page.
 */
export function getListId(listName: string, pageNumber: number): string {
  return pageNumber === 1 ? listName : `${listName}-page-${pageNumber}`;
}
