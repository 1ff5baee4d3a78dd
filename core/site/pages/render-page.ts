import {
  renderPicturePage,
  renderPlacePage,
  renderSourcePage,
  renderSurnamePage,
} from './entry-pages';
import { renderHomePage } from './home-page';
import { html } from './html';
import { renderLayout } from './layout';
import { createIndexRenderer, renderPhotosPage, renderSearchPage } from './list-pages';
import type { PageContext, RenderPage } from './page';
import { renderHeading, renderSearchForm } from './parts';
import { renderPersonPage } from './person-page';
import { renderStatisticsPage } from './statistics-page';

const PAGE_FILE_PATTERN = /^([a-z]+)(?:-([a-z0-9_]+))?(?:-page-([1-9]\d{0,5}))?\.html$/;

/** The keys are file names without page number and extension. */
const RENDERERS = new Map<string, RenderPage>([
  ['index', renderHomePage],
  ['search', renderSearchPage],
  ['statistics', renderStatisticsPage],
  ['surnames', createIndexRenderer('surname')],
  ['places', createIndexRenderer('place')],
  ['sources', createIndexRenderer('source')],
  ['photos', renderPhotosPage],
  ['person-:id', renderPersonPage],
  ['surname-:id', renderSurnamePage],
  ['place-:id', renderPlacePage],
  ['source-:id', renderSourcePage],
  ['picture-:id', renderPicturePage],
]);

/** Returns the HTML of `fileName`, or undefined when the site has no such page. All files share one directory. */
export async function renderPage(
  context: PageContext,
  fileName: string,
  query = '',
): Promise<string | undefined> {
  const [, name = '', id = '', pageNumber = '1'] = PAGE_FILE_PATTERN.exec(fileName) ?? [];
  const renderContent = RENDERERS.get(id ? `${name}-:id` : name);
  const page = await renderContent?.(context, { id, query, pageNumber: Number(pageNumber) });
  return page && renderLayout(context, page);
}

export function renderMissingPage(context: PageContext): string {
  const { t } = context;
  const title = t('site:missingPage.title');
  return renderLayout(context, {
    title,
    content: html`${renderHeading(title, t('site:missingPage.message'))}${renderSearchForm(t)}`,
  });
}
