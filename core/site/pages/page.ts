import type { Translate } from '../../i18n/locale';
import type { SiteReader } from '../site-reader';
import type { SiteHome } from '../site-records';
import type { Html } from './html';

export interface PageContext {
  reader: SiteReader;
  home: SiteHome;
  t: Translate;
  allowsIndexing: boolean;
}

/** What a file name and its query string ask for. */
interface PageRequest {
  id: string;
  pageNumber: number;
  query: string;
}

export const MENU_PAGES = [
  'index',
  'surnames',
  'search',
  'photos',
  'places',
  'sources',
  'statistics',
] as const;

export interface Page {
  /** Absent on the home page. */
  title?: string;
  /** The menu entry to highlight. */
  menuPage?: (typeof MENU_PAGES)[number];
  content: Html;
}

/** Resolves to undefined when the site has no such page. */
export type RenderPage = (context: PageContext, request: PageRequest) => Promise<Page | undefined>;
