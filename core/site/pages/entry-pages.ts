import type { Translate } from '../../i18n/locale';
import type { SitePerson, SiteRecordOf } from '../site-records';
import { html, type Content, type Html } from './html';
import { loadListPage } from './list-pages';
import type { Page, RenderPage } from './page';
import { renderHeading, renderPersonGrid, renderSection } from './parts';

type EntryKind = 'surname' | 'place' | 'source' | 'picture';

/** What a page shows above the persons who belong to its record. */
interface EntryView extends Pick<Page, 'menuPage'> {
  title: string;
  details?: Content;
  /** Says how a person relates to the record. */
  getRemark?: (person: SitePerson) => string;
}

function createEntryRenderer<Kind extends EntryKind>(
  kind: Kind,
  describeRecord: (record: SiteRecordOf<Kind>, t: Translate) => EntryView,
): RenderPage {
  return async (context, { id, pageNumber }) => {
    const { reader, t } = context;
    const [record] = await reader.getRecords(kind, [id]);
    const list = await loadListPage(context, 'person', `${kind}-${id}`, pageNumber);
    if (!record || !list) return undefined;
    const { title, menuPage, details, getRemark } = describeRecord(record, t);
    const persons = renderSection(
      t('site:personCount', { count: list.totalCount }),
      renderPersonGrid(list.items, getRemark),
    );
    return {
      title,
      menuPage,
      content: html`${renderHeading(title)}${details}${persons}${list.pager}`,
    };
  };
}

function renderFields(fields: [label: string, value: Content][]): Html | undefined {
  const rows = fields
    .filter(([, value]) => value)
    .map(
      ([label, value]) =>
        html`<div>
          <dt>${label}</dt>
          <dd>${value}</dd>
        </div>`,
    );
  return rows.length > 0 ? html`<dl class="card fields">${rows}</dl>` : undefined;
}

/** Only web addresses become links. Any other scheme stays text. */
function renderExternalLink(url: string): Content {
  return /^https?:\/\//i.test(url)
    ? html`<a href="${url}" rel="nofollow noreferrer ugc">${url}</a>`
    : url;
}

export const renderSurnamePage = createEntryRenderer('surname', ({ name }) => ({
  title: name,
  menuPage: 'surnames',
}));

export const renderPlacePage = createEntryRenderer('place', (place, t) => ({
  title: place.name,
  menuPage: 'places',
  details: renderFields([
    [t('site:places.otherNames'), place.otherNames?.join(' · ')],
    [t('site:places.coordinates'), place.coordinates],
  ]),
  getRemark: ({ events = [] }) =>
    [
      ...new Set(events.filter(({ placeId }) => placeId === place.id).map(({ label }) => label)),
    ].join(' · '),
}));

export const renderSourcePage = createEntryRenderer('source', (source, t) => ({
  title: source.name,
  menuPage: 'sources',
  details: renderFields([
    [t('site:sources.author'), source.author],
    [t('site:sources.publication'), source.publication],
    [t('site:sources.repository'), source.repository],
    [t('site:sources.url'), source.url && renderExternalLink(source.url)],
  ]),
}));

export const renderPicturePage = createEntryRenderer('picture', ({ fileName, caption }, t) => {
  const title = caption ?? t('site:photos.untitled');
  return {
    title,
    menuPage: 'photos',
    details: html`<img class="photo" src="${fileName}" alt="${title}" />`,
  };
});
