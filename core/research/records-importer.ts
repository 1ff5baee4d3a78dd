import once from 'lodash/once';
import { inferFamilyType } from '../editing/family-members';
import { WorkingSet } from '../editing/working-set';
import { createJob, type Job } from '../jobs/job';
import { normalizeText } from '../merging/equal-facts';
import { foldEntry } from '../merging/fold-entries';
import { foldPerson, keepPreferredEvents } from '../merging/fold-person';
import type { Citation } from '../model/entry';
import type { LifeEvent } from '../model/event';
import type { Family } from '../model/family';
import type { Person } from '../model/person';
import type { Source } from '../model/source';
import { PlaceResolver } from '../places/place-resolver';
import type { RecordChange } from '../store/changes';
import type { Tree } from '../store/tree';
import { getExternalLink, loadLinkedPersonIds } from './external-links';
import type { RecordsProvider, RemoteEvent, RemotePerson, RemoteSource } from './remote-records';

type SourceFields = Pick<Source, 'url' | 'publication' | 'text'> & { title: string };

/** Collects what one edit takes from the records database. Every name and event gets a citation. */
export class RecordsImporter {
  readonly records: WorkingSet;
  private readonly places: PlaceResolver;
  private readonly sourceIdsByKey = new Map<string, string>();
  private readonly importedIds = new Map<string, string>();
  private readonly loadLinkedIds = once(() => loadLinkedPersonIds(this.tree, this.provider));

  constructor(
    readonly tree: Tree,
    readonly provider: RecordsProvider,
    private readonly fetchedAt: number,
  ) {
    this.records = new WorkingSet(tree);
    this.places = new PlaceResolver(tree);
  }

  async collectChanges(job: Job = createJob()): Promise<RecordChange[]> {
    return [...this.places.changes, ...(await this.records.collectChanges(job))];
  }

  async findLinkedPerson(externalId: string): Promise<Person | undefined> {
    const id = this.importedIds.get(externalId) ?? (await this.loadLinkedIds()).get(externalId);
    return id === undefined ? undefined : this.records.requireRecord('person', id);
  }

  async createPerson(remote: RemotePerson): Promise<Person> {
    return this.records.createRecord(this.linkPerson(await this.buildPerson(remote), remote));
  }

  /** Links the person to `remote` and adds its facts. A differing fact becomes an alternative and replaces nothing. */
  async mergePerson(personId: string, remote: RemotePerson): Promise<Person> {
    const person = await this.records.requireRecord('person', personId);
    const merged = foldPerson(person, await this.buildPerson(remote, person.events));
    return this.records.updateRecord(person, this.linkPerson(merged, remote));
  }

  /** Adds `events` to the family, citing the entry of `citedPerson`. */
  async mergeFamilyEvents(
    family: Family,
    events: RemoteEvent[],
    citedPerson: RemotePerson,
  ): Promise<void> {
    const incoming = {
      ...family,
      events: await this.buildEvents(events, citedPerson, family.events),
    };
    const merged = keepPreferredEvents(family, foldEntry(family, incoming, family.id));
    this.records.updateRecord(family, { ...merged, type: inferFamilyType(family, merged) });
  }

  /** Cites the records database's entry for a person. */
  async citePerson({ externalId, url }: RemotePerson): Promise<Citation> {
    return {
      id: this.tree.ids.createItemId(),
      sourceId: await this.resolveSource({ title: this.provider.name }),
      page: url ? `${externalId}, ${url}` : externalId,
    };
  }

  async citeSource({ title, url, citationText, note }: RemoteSource): Promise<Citation> {
    return {
      id: this.tree.ids.createItemId(),
      sourceId: await this.resolveSource({ title, url, publication: citationText, text: note }),
    };
  }

  /** A person has one link for each provider, so the id of a merged entry is replaced. */
  private linkPerson(person: Person, { externalId }: RemotePerson): Person {
    this.importedIds.set(externalId, person.id);
    const link = {
      id: getExternalLink(person, this.provider)?.id ?? this.tree.ids.createItemId(),
      provider: this.provider.id,
      externalId,
      lastFetched: this.fetchedAt,
    };
    const otherLinks = person.externalLinks?.filter(({ provider }) => provider !== link.provider);
    return { ...person, externalLinks: [...(otherLinks ?? []), link] };
  }

  private async resolveSource(fields: SourceFields): Promise<string> {
    const getKey = ({ title, url, publication }: Partial<SourceFields>): string =>
      JSON.stringify([title, url, publication]);
    const key = getKey(fields);
    const knownId = this.sourceIdsByKey.get(key);
    if (knownId) return knownId;
    const namesakes = await this.tree.queries.listRecords('source', {
      search: fields.title,
      limit: -1,
    });
    const source =
      namesakes.find((namesake) => getKey(namesake) === key) ??
      this.records.createRecord({ kind: 'source', id: this.tree.ids.createUuid(), ...fields });
    this.sourceIdsByKey.set(key, source.id);
    return source.id;
  }

  private async buildPerson(remote: RemotePerson, ownEvents?: LifeEvent[]): Promise<Person> {
    const names = [];
    for (const name of remote.names) {
      const citations = [await this.citePerson(remote)];
      names.push({ ...name, id: this.tree.ids.createItemId(), citations });
    }
    const events = await this.buildEvents(remote.events, remote, ownEvents);
    return { kind: 'person', id: this.tree.ids.createUuid(), sex: remote.sex, names, events };
  }

  /** Of several places with one name, the one that `ownEvents` already use is chosen. */
  private async buildEvents(
    remoteEvents: RemoteEvent[],
    citedPerson: RemotePerson,
    ownEvents: LifeEvent[] = [],
  ): Promise<LifeEvent[]> {
    const ownPlaceIds = ownEvents.flatMap(({ placeId }) => placeId ?? []);
    const ownPlaces = [...(await this.tree.getRecords('place', ownPlaceIds)).values()];
    const events: LifeEvent[] = [];
    for (const { placeName = '', ...event } of remoteEvents) {
      const ownPlace = ownPlaces.find(
        ({ name }) => normalizeText(name) === normalizeText(placeName),
      );
      events.push({
        ...event,
        id: this.tree.ids.createItemId(),
        placeId: await this.places.resolvePlace({ name: placeName, placeId: ownPlace?.id }),
        citations: [await this.citePerson(citedPerson)],
      });
    }
    return events;
  }
}
