import uniqBy from 'lodash/uniqBy';
import type {
  RemoteAncestry,
  RemoteCouple,
  RemoteMatch,
  RemoteParentLink,
} from '../remote-records';
import type {
  GedcomxDocument,
  GedcomxFact,
  GedcomxRelationship,
  ResourceReference,
} from './document';
import { readFacts, readPersons } from './read-person';
import { getChildRelation, getTypeName } from './vocabulary';

function getReferencedId(reference: ResourceReference | undefined): string | undefined {
  return reference?.resourceId ?? reference?.resource?.split(/[#/]/).pop();
}

function listRelationships(document: GedcomxDocument, typeName: string): GedcomxRelationship[] {
  return document.relationships?.filter(({ type }) => getTypeName(type) === typeName) ?? [];
}

function readParentLink(
  child: ResourceReference | undefined,
  parent: ResourceReference | undefined,
  facts: GedcomxFact[] = [],
): RemoteParentLink[] {
  const [childId, parentId] = [child, parent].map(getReferencedId);
  const relation = facts.map(({ type }) => getChildRelation(type)).find(Boolean);
  return childId && parentId ? [{ childId, parentId, relation }] : [];
}

export function getParentLinkKey({ childId, parentId }: RemoteParentLink): string {
  return `${childId}/${parentId}`;
}

/** A document can state a link in both forms. The child-and-parents form wins, as it holds the relation. */
export function readParentLinks(document: GedcomxDocument): RemoteParentLink[] {
  const links = [
    ...(document.childAndParentsRelationships ?? []).flatMap((relationship) => [
      ...readParentLink(relationship.child, relationship.parent1, relationship.parent1Facts),
      ...readParentLink(relationship.child, relationship.parent2, relationship.parent2Facts),
    ]),
    ...listRelationships(document, 'ParentChild').flatMap(({ person1, person2, facts }) =>
      readParentLink(person2, person1, facts),
    ),
  ];
  return uniqBy(links, getParentLinkKey);
}

function readCouples(document: GedcomxDocument): RemoteCouple[] {
  return listRelationships(document, 'Couple').map(({ person1, person2, facts }) => {
    const partnerIds = [person1, person2].flatMap((person) => getReferencedId(person) ?? []);
    return { partnerIds, events: readFacts(partnerIds.join('+'), facts) };
  });
}

/** Returns the person `externalId` with the parents and partners that the document holds. */
export function readMatch(document: GedcomxDocument, externalId: string): RemoteMatch | undefined {
  const persons = readPersons(document);
  const person = persons.get(externalId);
  if (!person) return undefined;
  const parents = readParentLinks(document).flatMap(({ childId, parentId, relation }) => {
    const parent = childId === externalId && persons.get(parentId);
    return parent ? [{ person: parent, relation }] : [];
  });
  const unions = readCouples(document).flatMap(({ partnerIds, events }) => {
    const partnerId = partnerIds.find((id) => id !== externalId);
    const partner = partnerId && partnerIds.includes(externalId) && persons.get(partnerId);
    return partner ? [{ partner, events }] : [];
  });
  return { person, parents, unions };
}

/** An ancestry reply has no parent-child relationships. The parents of number n are 2n and 2n + 1. */
export function readAncestry(document: GedcomxDocument, requestedId: string): RemoteAncestry {
  const idsByNumber = new Map<number, string>();
  for (const { id, display } of document.persons ?? []) {
    // The root's spouse has the number "1-S", and is no ancestor.
    const ancestorNumber = Number(display?.ascendancyNumber);
    if (id && ancestorNumber >= 1) idsByNumber.set(ancestorNumber, id);
  }
  const ancestorIds = new Set(idsByNumber.values());
  const parentLinks = [...idsByNumber].flatMap(([ancestorNumber, parentId]) => {
    const childId = idsByNumber.get(Math.floor(ancestorNumber / 2));
    return childId ? [{ childId, parentId }] : [];
  });
  return {
    rootId: idsByNumber.get(1) ?? requestedId,
    persons: [...readPersons(document).values()].filter(({ externalId }) =>
      ancestorIds.has(externalId),
    ),
    parentLinks: uniqBy(parentLinks, getParentLinkKey),
    couples: readCouples(document),
  };
}
