import groupBy from 'lodash/groupBy';
import type { Job } from '../jobs/job';
import { NameSnapshot } from '../matching/name-snapshot';
import type { EventOwner } from '../model/event';
import type { Family } from '../model/family';
import type { Person } from '../model/person';
import type { Edit } from '../store/changes';
import { createResearchLabel, getExternalLink } from './external-links';
import { findStoredPerson } from './identify-person';
import { linkParents, wouldCreateCycle, type NewParent } from './link-parents';
import { pairParents } from './pair-parents';
import type { RecordsImporter } from './records-importer';
import type {
  RemoteAncestry,
  RemoteEvent,
  RemoteParent,
  RemoteParentLink,
  RemotePerson,
} from './remote-records';
import { convertParents, convertToPerson } from './remote-subject';

/** A downloaded parent who contradicts the tree, and was skipped with their ancestors. */
interface ParentConflict {
  child: Person;
  remoteParent: Person;
}

export interface AncestryImport {
  edit: Edit;
  addedPersonCount: number;
  /** The ancestors who were in the tree already. */
  reusedPersonCount: number;
  conflicts: ParentConflict[];
}

/** The external id of each person in one generation, by their id in the tree. */
type Generation = Map<string, string>;

function getCoupleKey(externalIds: string[]): string {
  return [...externalIds].sort().join();
}

/** Nobody reviews a download, so it adds only kinds of event of which the owner has none. */
function listMissingEvents(owner: EventOwner, events: RemoteEvent[]): RemoteEvent[] {
  return events.filter(
    ({ type, customLabel }) =>
      !owner.events.some(
        (own) => own.type === type && (!customLabel || own.customLabel === customLabel),
      ),
  );
}

class AncestryImporter {
  private readonly addedIds = new Set<string>();
  private readonly visitedIds = new Set<string>();
  private readonly conflicts: ParentConflict[] = [];
  private readonly personsById: Map<string, RemotePerson>;
  private readonly linksByChildId: Record<string, RemoteParentLink[] | undefined>;
  private readonly eventsByCoupleKey: Map<string, RemoteEvent[]>;

  constructor(
    private readonly importer: RecordsImporter,
    private readonly ancestry: RemoteAncestry,
    private readonly storedNames: NameSnapshot,
  ) {
    this.personsById = new Map(ancestry.persons.map((person) => [person.externalId, person]));
    this.linksByChildId = groupBy(ancestry.parentLinks, 'childId');
    this.eventsByCoupleKey = new Map(
      ancestry.couples.map(({ partnerIds, events }) => [getCoupleKey(partnerIds), events]),
    );
  }

  async importAncestors(rootId: string, job: Job): Promise<AncestryImport> {
    const root = await this.importer.records.requireRecord('person', rootId);
    const remoteRoot = this.personsById.get(this.ancestry.rootId);
    // The user has chosen the root's facts in a review, so only its link is brought up to date.
    if (remoteRoot) await this.fillPerson(root, { ...remoteRoot, sex: 'u', names: [], events: [] });

    let generation: Generation = new Map([[rootId, this.ancestry.rootId]]);
    while (generation.size > 0) {
      const nextGeneration: Generation = new Map();
      for (const [childId, externalId] of generation) {
        if (this.visitedIds.has(childId)) continue;
        this.visitedIds.add(childId);
        const parents = await this.importParents(childId, this.getRemoteParents(externalId));
        parents.forEach((parentExternalId, id) => nextGeneration.set(id, parentExternalId));
        await job.reportProgress(Math.min(this.visitedIds.size / this.personsById.size, 1));
      }
      generation = nextGeneration;
    }
    return {
      edit: {
        label: createResearchLabel('downloaded', root, this.importer.provider),
        changes: await this.importer.collectChanges(job.createSubJob(1, 1)),
      },
      addedPersonCount: this.addedIds.size,
      reusedPersonCount: this.visitedIds.size - this.addedIds.size - 1,
      conflicts: this.conflicts,
    };
  }

  private getRemoteParents(externalId: string): RemoteParent[] {
    const links = this.linksByChildId[externalId]?.slice(0, 2) ?? [];
    return links.flatMap(({ parentId, relation }) => {
      const person = this.personsById.get(parentId);
      return person ? [{ person, relation }] : [];
    });
  }

  /** Returns the parents whose own ancestors are to be imported. */
  private async importParents(childId: string, remoteParents: RemoteParent[]): Promise<Generation> {
    const parents: Generation = new Map();
    if (remoteParents.length === 0) return parents;
    const { importer } = this;
    const child = await importer.records.requireRecord('person', childId);
    const pairing = await pairParents(importer, child, remoteParents);

    const newParents: NewParent[] = [];
    for (const { person: remote, relation, stored } of pairing.parents) {
      const canAdd = !stored && !pairing.hasConflict;
      const parent = canAdd ? await this.resolveParent(remote, child, remoteParents) : stored;
      if (!parent) {
        this.conflicts.push({ child, remoteParent: convertToPerson(remote) });
        continue;
      }
      await this.fillPerson(parent, remote);
      parents.set(parent.id, remote.externalId);
      if (!stored) newParents.push({ parentId: parent.id, relation });
    }

    let { family } = pairing;
    if (newParents.length > 0) {
      const citation = await importer.citePerson(remoteParents[0].person);
      family = await linkParents(importer.records, { childId, family, newParents, citation });
    }
    if (family && parents.size === 2) await this.fillFamily(family, remoteParents);
    return parents;
  }

  /** Finds or creates the parent. Returns undefined for someone who descends from `child`. */
  private async resolveParent(
    remote: RemotePerson,
    child: Person,
    remoteParents: RemoteParent[],
  ): Promise<Person | undefined> {
    const relatives = {
      children: [child],
      partners: convertParents(remoteParents.filter(({ person }) => person !== remote)),
      parents: convertParents(this.getRemoteParents(remote.externalId)),
    };
    const stored = await findStoredPerson(this.importer, remote, relatives, this.storedNames);
    if (stored) {
      const isDescendant = await wouldCreateCycle(this.importer.records, stored.id, child.id);
      return isDescendant ? undefined : stored;
    }
    const person = await this.importer.createPerson(remote);
    this.addedIds.add(person.id);
    return person;
  }

  private async fillPerson(person: Person, remote: RemotePerson): Promise<void> {
    const hasName = person.names.some(({ given, surname }) => given || surname);
    const names = hasName ? [] : remote.names;
    const events = listMissingEvents(person, remote.events);
    const link = getExternalLink(person, this.importer.provider);
    if (names.length > 0 || events.length > 0 || link?.externalId !== remote.externalId)
      await this.importer.mergePerson(person.id, { ...remote, names, events });
  }

  private async fillFamily(family: Family, remoteParents: RemoteParent[]): Promise<void> {
    const coupleKey = getCoupleKey(remoteParents.map(({ person }) => person.externalId));
    const events = listMissingEvents(family, this.eventsByCoupleKey.get(coupleKey) ?? []);
    if (events.length > 0)
      await this.importer.mergeFamilyEvents(family, events, remoteParents[0].person);
  }
}

/** Builds the one edit that gives `personId` the downloaded ancestors. Building it again changes nothing. */
export async function importAncestry(
  importer: RecordsImporter,
  personId: string,
  ancestry: RemoteAncestry,
  job: Job,
): Promise<AncestryImport> {
  const storedNames = await NameSnapshot.load(importer.tree, job);
  return new AncestryImporter(importer, ancestry, storedNames).importAncestors(personId, job);
}
