import { getThumbnailFileName } from '../site-format';
import { renderAncestorChart } from './family-sections';
import { html, type Html } from './html';
import type { PageContext, RenderPage } from './page';
import {
  renderGallery,
  renderIndexCard,
  renderList,
  renderParagraphs,
  renderPersonGrid,
  renderSearchForm,
  renderSection,
} from './parts';
import { loadRelatives } from './relatives';

const PHOTO_COUNT = 6;

function renderCover({ home, t }: PageContext): Html {
  const { title, crestFile, authorName, personCount, surnameCount, earliestYear } = home;
  const facts = [
    t('site:personCount', { count: personCount }),
    surnameCount > 0 && t('site:surnames.count', { count: surnameCount }),
    earliestYear !== undefined && t('site:index.earliestYear', { year: earliestYear }),
  ];
  return html`<header class="cover">
    <img
      class="${crestFile ? 'crest' : 'emblem'}"
      src="${crestFile ? getThumbnailFileName(crestFile) : 'icon.svg'}"
      alt="${crestFile && t('site:index.crest')}"
    />
    <h1>${title}</h1>
    ${authorName && html`<p>${t('site:author', { name: authorName })}</p>`}
    ${renderList('facts', facts.filter(Boolean))} ${renderSearchForm(t)}
  </header>`;
}

async function renderHomePerson({ reader, home, t }: PageContext): Promise<Html | undefined> {
  const [person] = await reader.getRecords('person', [home.homePersonId]);
  if (!person) return undefined;
  if (!home.sections.includes('charts')) return renderPersonGrid([person]);
  return renderAncestorChart(person, await loadRelatives(reader, person), t);
}

export const renderHomePage: RenderPage = async (context) => {
  const { reader, home, t } = context;
  const ancestors = await reader.getRecords('person', home.ancestorIds ?? []);
  const surnames = await reader.getRecords('surname', home.topSurnameIds);
  const [photoList] = await reader.getRecords('list', ['photos']);
  const pictures = await reader.getRecords(
    'picture',
    photoList?.itemIds.slice(0, PHOTO_COUNT) ?? [],
  );
  const surnameGrid = renderList(
    'grid narrow',
    surnames.map((surname) => renderIndexCard(surname, t)),
  );
  const gallery = renderGallery(pictures, t);
  return {
    menuPage: 'index',
    content: html`${renderCover(context)}
    ${renderSection(t('site:index.welcome'), home.authorNote && html`<div class="card prose">${renderParagraphs(home.authorNote)}</div>`)}
    ${renderSection(t('site:index.start'), await renderHomePerson(context))}
    ${renderSection(t('site:index.ancestors'), renderPersonGrid(ancestors))}
    ${renderSection(t('site:surnames.title'), surnameGrid && html`${surnameGrid}<a class="button" href="surnames.html">${t('site:index.allSurnames')}</a>`)}
    ${renderSection(t('site:photos.title'), gallery && html`${gallery}<a class="button" href="photos.html">${t('site:index.allPhotos')}</a>`)}`,
  };
};
