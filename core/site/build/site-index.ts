import chunk from 'lodash/chunk';
import uniqBy from 'lodash/uniqBy';
import { MAX_DAY, MIN_DAY } from '../../dates/day-range';
import type { Job } from '../../jobs/job';
import { forEachInJob, mapInJob, sortInJob } from '../../jobs/job-collections';
import { formatSurname, getPrimaryName } from '../../model/names';
import type { Person } from '../../model/person';
import type { Place } from '../../model/place';
import type { Source } from '../../model/source';
import { formatCoordinates } from '../../places/coordinates';
import { foldText } from '../../text/fold';
import { isPlaceholderName } from '../../text/placeholder-name';
import { getInitial } from '../search-text';
import { getListId, SITE_LIST_PAGE_SIZE } from '../site-format';
import type { SiteList, SitePerson, SiteRecord, SiteRecordOf } from '../site-records';
import { omitEmpty, type BuildContext } from './build-context';
import { deriveSiteId } from './site-ids';

const NO_SURNAME_ID = 'none';

/** Scripts without an alphabet have too many initials for a row of links. */
const MAX_INITIAL_COUNT = 80;

type SiteSurname = SiteRecordOf<'surname'>;
type IndexEntry = SiteRecordOf<'surname' | 'place' | 'source'>;

function createListPages(
  listName: string,
  ids: string[],
  initials?: SiteList['initials'],
): SiteList[] {
  return chunk(ids, SITE_LIST_PAGE_SIZE).map((itemIds, index) => ({
    kind: 'list',
    id: getListId(listName, index + 1),
    itemIds,
    totalCount: ids.length,
    initials,
  }));
}

/** Returns `entries` with the pages of their alphabetical list. */
async function createAlphabeticalIndex(
  listName: string,
  entries: IndexEntry[],
  job: Job,
): Promise<SiteRecord[]> {
  const items = await mapInJob(entries, job.createSubJob(0, 0.5), ({ id, name }) => ({
    id,
    letter: getInitial(name),
    sortKey: foldText(name),
  }));
  const sortedItems = await sortInJob(items, job.createSubJob(0.5, 1));
  const initials = uniqBy(
    sortedItems.map(({ letter }, index) => ({
      letter,
      pageNumber: Math.floor(index / SITE_LIST_PAGE_SIZE) + 1,
    })),
    'letter',
  );
  const ids = sortedItems.map(({ id }) => id);
  return [
    ...entries,
    ...createListPages(listName, ids, initials.length <= MAX_INITIAL_COUNT ? initials : undefined),
  ];
}

/** Collects who appears under each surname, place, source and picture. */
export class SiteIndex {
  private readonly surnamesByKey = new Map<string, SiteSurname>();
  private readonly members: { id: string; sortKey: string; lists: string[][] }[] = [];
  private readonly personIdsByList = new Map<string, string[]>();

  constructor(private readonly context: BuildContext) {}

  /** Adds a person who is not masked, and returns the id of their surname. */
  addPerson(person: Person, record: SitePerson): string {
    const surname = this.getSurname(formatSurname(getPrimaryName(person)));
    surname.personCount++;
    const lists = new Set([this.getList('surname', surname.id)]);
    for (const { placeId } of record.events ?? [])
      if (placeId) lists.add(this.getList('place', placeId));
    for (const { sourceId } of record.citations ?? [])
      if (sourceId) lists.add(this.getList('source', sourceId));
    for (const pictureId of record.pictureIds ?? []) lists.add(this.getList('picture', pictureId));

    const birthDay = this.context.graph.getPerson(person.id)?.birth?.[0] ?? MAX_DAY;
    const sortKey = `${foldText(record.name)}\t${String(birthDay - MIN_DAY).padStart(8, '0')}`;
    this.members.push({ id: record.id, sortKey, lists: [...lists] });
    return surname.id;
  }

  /** Lists the surnames by frequency, without the entry for persons who have none. */
  listSurnames(): SiteSurname[] {
    return [...this.surnamesByKey.values()]
      .filter(({ id }) => id !== NO_SURNAME_ID)
      .sort((a, b) => b.personCount - a.personCount);
  }

  /** Lists the pictures that appear on a person's page. */
  listPhotoIds(): string[] {
    const pictureIds = [...this.context.pictures.picturesById.keys()];
    return pictureIds.filter((id) => this.personIdsByList.has(`picture-${id}`));
  }

  /** Returns every surname, place, source and list. Call it once, after the last `addPerson`. */
  async createRecords(job: Job): Promise<SiteRecord[]> {
    const { places, sources, sections } = this.context;
    const listedPlaces = sections.has('places') ? [...places.values()] : [];
    const members = await sortInJob(this.members, job.createSubJob(0, 0.5));
    await forEachInJob(members, job.createSubJob(0.5, 0.7), ({ id, lists }) => {
      for (const personIds of lists) personIds.push(id);
    });
    const indexJob = job.createSubJob(0.7, 0.7);
    const placeRecords = await mapInJob(listedPlaces, indexJob, (place) =>
      this.createPlaceRecord(place),
    );
    const sourceRecords = await mapInJob([...sources.values()], indexJob, (source) =>
      this.createSourceRecord(source),
    );
    const personLists = await mapInJob([...this.personIdsByList], indexJob, ([name, ids]) =>
      createListPages(name, ids),
    );
    return [
      await createAlphabeticalIndex('surnames', [...this.surnamesByKey.values()], indexJob),
      await createAlphabeticalIndex('places', placeRecords, indexJob),
      await createAlphabeticalIndex('sources', sourceRecords, indexJob),
      createListPages('photos', this.listPhotoIds()),
      personLists.flat(),
    ].flat();
  }

  private getList(kind: IndexEntry['kind'] | 'picture', id: string): string[] {
    const listName = `${kind}-${id}`;
    let personIds = this.personIdsByList.get(listName);
    if (!personIds) {
      personIds = [];
      this.personIdsByList.set(listName, personIds);
    }
    return personIds;
  }

  private getSurname(name: string): SiteSurname {
    const key = isPlaceholderName(name) ? '' : name.toLowerCase();
    const surname = this.surnamesByKey.get(key) ?? {
      kind: 'surname',
      id: key ? deriveSiteId(key) : NO_SURNAME_ID,
      name: key ? name : this.context.locale.t('site:surnames.none'),
      personCount: 0,
    };
    this.surnamesByKey.set(key, surname);
    return surname;
  }

  private createPlaceRecord({ id: recordId, name, altNames = [], coordinates }: Place): IndexEntry {
    const id = this.context.ids.getSiteId(recordId);
    return {
      kind: 'place',
      id,
      name,
      personCount: this.getList('place', id).length,
      otherNames: omitEmpty(altNames.map((altName) => altName.name)),
      coordinates: coordinates && formatCoordinates(coordinates),
    };
  }

  private createSourceRecord({
    id: recordId,
    title,
    author,
    publication,
    repository,
    url,
  }: Source): IndexEntry {
    const id = this.context.ids.getSiteId(recordId);
    const name = title ?? this.context.locale.t('site:sources.untitled');
    const personCount = this.getList('source', id).length;
    return { kind: 'source', id, name, personCount, author, publication, repository, url };
  }
}
