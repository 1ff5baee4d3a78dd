import type { Translate } from '../../i18n/locale';
import { getThumbnailFileName, SITE_LIST_PAGE_SIZE } from '../site-format';
import type { SitePerson, SitePicture, SiteRecordOf } from '../site-records';
import { html, memoizeHtml, type Content, type Html } from './html';

/** Returns undefined when there is no content. */
export function renderSection(title: string, content: Content): Html | undefined {
  return content
    ? html`<section>
        <h2>${title}</h2>
        ${content}
      </section>`
    : undefined;
}

export function renderHeading(title: string, detail?: Content): Html {
  return html`<header class="heading">
    <h1>${title}</h1>
    ${detail && html`<p class="muted">${detail}</p>`}
  </header>`;
}

/** Returns undefined for no items. */
export function renderList(className: string, items: Content[]): Html | undefined {
  if (items.length === 0) return undefined;
  return html`<ul class="${className}">
    ${items.map((item) => html`<li>${item}</li>`)}
  </ul>`;
}

export function renderParagraphs(text: string): Html[] {
  return text
    .split('\n')
    .filter((line) => line.trim())
    .map((line) => html`<p>${line}</p>`);
}

export function renderAvatar({ name, isMasked, portraitFile }: SitePerson): Html {
  if (portraitFile)
    return html`<img
      class="avatar"
      src="${getThumbnailFileName(portraitFile)}"
      alt=""
      loading="lazy"
    />`;
  const [initial] = isMasked ? '' : name;
  return html`<span class="avatar" aria-hidden="true">${initial}</span>`;
}

function createPersonCard(person: SitePerson, remark?: string): Html {
  const { id, sex, name, years } = person;
  const details = [years, remark].map((text) => text && html`<small>${text}</small>`);
  return html`<a class="person sex-${sex}" href="person-${id}.html"
    >${renderAvatar(person)}<span><b>${name}</b>${details}</span></a
  >`;
}

/** A person's card is on the pages of all their relatives, places and sources. */
const renderPlainCard = memoizeHtml(createPersonCard);

export function renderPersonCard(person: SitePerson, remark?: string): Html {
  return remark ? createPersonCard(person, remark) : renderPlainCard(person);
}

export function renderPersonGrid(
  persons: SitePerson[],
  getRemark?: (person: SitePerson) => string,
): Html | undefined {
  return renderList(
    'grid',
    persons.map((person) => renderPersonCard(person, getRemark?.(person))),
  );
}

export function renderIndexCard(
  { kind, id, name, personCount }: SiteRecordOf<'surname' | 'place' | 'source'>,
  t: Translate,
): Html {
  return html`<a class="entry" href="${kind}-${id}.html"
    ><b>${name}</b><small>${t('site:personCount', { count: personCount })}</small></a
  >`;
}

export function renderGallery(pictures: SitePicture[], t: Translate): Html | undefined {
  return renderList(
    'gallery',
    pictures.map(
      ({ id, fileName, caption }) =>
        html`<a href="picture-${id}.html">
          <img
            src="${getThumbnailFileName(fileName)}"
            alt="${caption ? '' : t('site:photos.untitled')}"
            loading="lazy"
          />
          ${caption && html`<small>${caption}</small>`}
        </a>`,
    ),
  );
}

export function renderSearchForm(t: Translate, query = ''): Html {
  return html`<form class="search" role="search" action="search.html">
    <label for="query">${t('site:search.label')}</label>
    <input id="query" name="q" type="search" value="${query}" maxlength="200" required />
    <button>${t('site:search.action')}</button>
  </form>`;
}

export function renderPager(
  pageNumber: number,
  totalCount: number,
  getAddress: (pageNumber: number) => string,
  t: Translate,
): Html | undefined {
  const pageCount = Math.ceil(totalCount / SITE_LIST_PAGE_SIZE);
  if (pageCount <= 1) return undefined;
  return html`<nav class="pager" aria-label="${t('site:pager.label')}">
    <p class="muted">${t('site:pager.position', { pageNumber, pageCount })}</p>
    ${pageNumber > 1 && html`<a class="button" rel="prev" href="${getAddress(pageNumber - 1)}">${t('site:pager.previous')}</a>`}
    ${pageNumber < pageCount && html`<a class="button" rel="next" href="${getAddress(pageNumber + 1)}">${t('site:pager.next')}</a>`}
  </nav>`;
}
