import type { Translate } from '../../i18n/locale';
import { getPartnerIds } from '../../model/family';
import type { SiteEvent, SitePerson } from '../site-records';
import { renderAncestorChart, renderFamilySections } from './family-sections';
import { html, type Content, type Html } from './html';
import type { PageContext, RenderPage } from './page';
import { renderAvatar, renderGallery, renderList, renderParagraphs, renderSection } from './parts';
import { loadRelatives, type Relatives } from './relatives';

function renderOptionalLink(text: Content, kind: string, id: string | undefined): Content {
  return id ? html`<a href="${kind}-${id}.html">${text}</a>` : text;
}

function renderEvent(event: SiteEvent, { personsById }: Relatives, t: Translate): Html {
  const { label, date, age, description, placeName, placeId, notes, citationIndexes } = event;
  const partner = personsById.get(event.partnerId ?? '');
  const lines = [
    date && [date, age && html` <span class="muted">· ${t('site:person.age', { age })}</span>`],
    partner && renderOptionalLink(partner.name, 'person', partner.id),
    description,
    placeName && renderOptionalLink(placeName, 'place', placeId),
  ];
  const references = citationIndexes?.map(
    (index) =>
      html`<a href="#source-${index + 1}">${t('site:person.reference', { number: index + 1 })}</a>`,
  );
  return html`<h3>${label}</h3>
    ${lines.map((line) => line && html`<p>${line}</p>`)}
    ${notes && html`<div class="prose muted">${notes.map(renderParagraphs)}</div>`}
    ${references && html`<p class="references">${references}</p>`}`;
}

async function renderCitations(
  { citations }: SitePerson,
  { reader }: PageContext,
): Promise<Html | undefined> {
  if (!citations) return undefined;
  const sources = await reader.getRecords(
    'source',
    citations.map(({ sourceId }) => sourceId).filter((id) => id !== undefined),
  );
  const items = citations.map(({ sourceId, sourceText, page }, index) => {
    const source = sources.find(({ id }) => id === sourceId);
    const title = renderOptionalLink(source?.name ?? sourceText, 'source', source?.id);
    return html`<li id="source-${index + 1}">${title}${page && html`<small>${page}</small>`}</li>`;
  });
  return html`<ol class="card citations">
    ${items}
  </ol>`;
}

async function renderHeader(person: SitePerson, { reader, t }: PageContext): Promise<Html> {
  const [surname] = await reader.getRecords('surname', person.surnameId ? [person.surnameId] : []);
  const otherNames = person.otherNames?.map(
    (otherName) => html`<p class="muted">${t('site:person.otherName', otherName)}</p>`,
  );
  return html`<header class="profile sex-${person.sex}">
    ${renderAvatar(person)}
    <div>
      <h1>${person.name}</h1>
      ${person.years && html`<p class="years">${person.years}</p>`} ${otherNames}
      ${person.isMasked && html`<p class="muted">${t('site:person.masked')}</p>`}
      ${surname && html`<a class="button" href="surname-${surname.id}.html">${surname.name} · ${t('site:personCount', { count: surname.personCount })}</a>`}
    </div>
  </header>`;
}

export const renderPersonPage: RenderPage = async (context, { id }) => {
  const { reader, home, t } = context;
  const [person] = await reader.getRecords('person', [id]);
  if (!person) return undefined;
  const { events = [], notes, pictureIds = [] } = person;
  const relatives = await loadRelatives(reader, person);
  const hasChart =
    home.sections.includes('charts') &&
    relatives.parentFamilies.some((family) => getPartnerIds(family).length > 0);
  const lifeSections = [
    renderSection(
      t('site:person.life'),
      renderList(
        'card timeline',
        events.map((event) => renderEvent(event, relatives, t)),
      ),
    ),
    renderSection(
      t('site:person.notes'),
      notes && html`<div class="card prose">${notes.map(renderParagraphs)}</div>`,
    ),
    renderSection(
      t('site:photos.title'),
      renderGallery(await reader.getRecords('picture', pictureIds), t),
    ),
  ].filter((section) => section !== undefined);
  const columns = [lifeSections, renderFamilySections(person, relatives, t)].filter(
    (sections) => sections.length > 0,
  );
  return {
    title: person.name,
    content: html`${await renderHeader(person, context)}
      <div class="columns">${columns.map((sections) => html`<div>${sections}</div>`)}</div>
      ${hasChart && renderSection(t('site:person.ancestors'), renderAncestorChart(person, relatives, t))}
      ${renderSection(t('site:sources.title'), await renderCitations(person, context))}`,
  };
};
