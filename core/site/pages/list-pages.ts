import groupBy from 'lodash/groupBy';
import { getInitial, parseSearchQuery } from '../search-text';
import { getListId, SITE_LIST_PAGE_SIZE } from '../site-format';
import type { SiteKind, SiteList, SiteRecordOf } from '../site-records';
import { html, type Html } from './html';
import type { PageContext, RenderPage } from './page';
import {
  renderGallery,
  renderHeading,
  renderIndexCard,
  renderList,
  renderPager,
  renderPersonGrid,
  renderSearchForm,
} from './parts';

interface ListPage<Kind extends SiteKind> extends Pick<SiteList, 'totalCount' | 'initials'> {
  items: SiteRecordOf<Kind>[];
  pager?: Html;
}

export async function loadListPage<Kind extends SiteKind>(
  { reader, t }: PageContext,
  kind: Kind,
  listName: string,
  pageNumber: number,
): Promise<ListPage<Kind> | undefined> {
  const [list] = await reader.getRecords('list', [getListId(listName, pageNumber)]);
  if (!list) return undefined;
  return {
    ...list,
    items: await reader.getRecords(kind, list.itemIds),
    pager: renderPager(
      pageNumber,
      list.totalCount,
      (number) => `${getListId(listName, number)}.html`,
      t,
    ),
  };
}

function getLetterAnchor(letter: string): string {
  return `letter-${letter.codePointAt(0)}`;
}

function renderLetterLinks(
  listName: string,
  initials: SiteList['initials'],
  { t }: PageContext,
): Html | undefined {
  if (!initials || initials.length < 2) return undefined;
  const links = initials.map(
    ({ letter, pageNumber }) =>
      html`<a href="${getListId(listName, pageNumber)}.html#${getLetterAnchor(letter)}"
        >${letter}</a
      >`,
  );
  return html`<nav class="letters" aria-label="${t('site:letters')}">${links}</nav>`;
}

/** Returns the renderer of an alphabetical index. */
export function createIndexRenderer(kind: 'surname' | 'place' | 'source'): RenderPage {
  const listName = `${kind}s` as const;
  return async (context, { pageNumber }) => {
    const { t } = context;
    const title = t(`site:${listName}.title`);
    const list = await loadListPage(context, kind, listName, pageNumber);
    if (!list) {
      // The menu always links to the surnames, even when everyone is masked.
      const isLinked = kind === 'surname' && pageNumber === 1;
      return isLinked
        ? { title, menuPage: listName, content: renderHeading(title, t('site:surnames.empty')) }
        : undefined;
    }
    const groups = Object.entries(groupBy(list.items, ({ name }) => getInitial(name))).map(
      ([letter, entries]) =>
        html`<section class="letter" id="${getLetterAnchor(letter)}">
          <h2>${letter}</h2>
          ${renderList(
            kind === 'surname' ? 'grid narrow' : 'grid',
            entries.map((entry) => renderIndexCard(entry, t)),
          )}
        </section>`,
    );
    return {
      title,
      menuPage: listName,
      content: html`${renderHeading(title)}${renderLetterLinks(listName, list.initials, context)}
        <div>${groups}</div>
        ${list.pager}`,
    };
  };
}

export const renderPhotosPage: RenderPage = async (context, { pageNumber }) => {
  const { t } = context;
  const list = await loadListPage(context, 'picture', 'photos', pageNumber);
  if (!list) return undefined;
  const title = t('site:photos.title');
  const heading = renderHeading(title, t('site:photos.count', { count: list.totalCount }));
  return {
    title,
    menuPage: 'photos',
    content: html`${heading}${renderGallery(list.items, t)}${list.pager}`,
  };
};

export const renderSearchPage: RenderPage = async ({ reader, t }, { query, pageNumber }) => {
  const words = parseSearchQuery(query);
  const offset = (pageNumber - 1) * SITE_LIST_PAGE_SIZE;
  const { persons, totalCount } =
    words.length > 0
      ? await reader.searchPersons(words, offset, SITE_LIST_PAGE_SIZE)
      : { persons: [], totalCount: 0 };
  const getAddress = (number: number): string =>
    `${getListId('search', number)}.html?q=${encodeURIComponent(query)}`;
  const emptyKey = words.length > 0 ? 'site:search.noMatch' : 'site:search.hint';
  const title = t('site:search.title');
  return {
    title,
    menuPage: 'search',
    content: html`${renderHeading(title)}${renderSearchForm(t, query)}
      <section>
        ${
          totalCount > 0
            ? html`<h2>${t('site:personCount', { count: totalCount })}</h2>
                ${renderPersonGrid(persons)}`
            : html`<p class="muted">${t(emptyKey)}</p>
                <a class="button" href="surnames.html">${t('site:index.allSurnames')}</a>`
        }
      </section>
      ${renderPager(pageNumber, totalCount, getAddress, t)}`,
  };
};
