import { getSortDay } from '../dates/day-range';
import {
  createFamilyNode,
  createPersonNode,
  type FamilyNode,
  type PersonNode,
} from '../graph/nodes';
import { getBirthOrBaptism, getDeathOrBurial } from '../model/event';
import { getPartnerIds } from '../model/family';
import { getPrimaryName, joinNameParts } from '../model/names';
import type { Person } from '../model/person';
import type { TreeRecord } from '../model/record';
import { foldText } from '../text/fold';

/** The values derived from a record for sorting, searching and the graph. */
export interface IndexEntry {
  sortName: string;
  searchText: string;
  birthDay?: number;
  deathDay?: number;
  node?: PersonNode | FamilyNode;
}

export type PersonLinkRole = 'partner' | 'child' | 'participant' | 'todo';

export interface PersonLink {
  personId: string;
  role: PersonLinkRole;
}

/** Sorts after every letter, which puts unnamed records last. */
const UNNAMED_SORT_KEY = '\uffe0';
const LEADING_PUNCTUATION = /^[ -/:-@[-`{-~]+/;

function createSortName(text: string): string {
  return foldText(text).replace(LEADING_PUNCTUATION, '') || UNNAMED_SORT_KEY;
}

function indexTexts(texts: (string | undefined)[]): IndexEntry {
  const presentTexts = texts.filter(Boolean);
  return {
    sortName: createSortName(presentTexts[0] ?? ''),
    searchText: foldText(presentTexts.join(' ')),
  };
}

function indexPerson(person: Person): IndexEntry {
  const primaryName = getPrimaryName(person);
  const nameTexts = [];
  for (const name of person.names) nameTexts.push(name.prefix, joinNameParts(name), name.nickname);
  return {
    // Two spaces sort "Berg, Anna" before "Berg Olsen, Anna".
    sortName: createSortName(`${primaryName?.surname ?? ''}  ${primaryName?.given ?? ''}`),
    searchText: foldText(nameTexts.filter(Boolean).join(' ')),
    birthDay: getSortDay(getBirthOrBaptism(person)?.date),
    deathDay: getSortDay(getDeathOrBurial(person)?.date),
    node: createPersonNode(person),
  };
}

export function createIndexEntry(record: TreeRecord): IndexEntry {
  switch (record.kind) {
    case 'person':
      return indexPerson(record);
    case 'family':
      return { sortName: '', searchText: '', node: createFamilyNode(record) };
    case 'place':
      return indexTexts([record.name, ...(record.altNames ?? []).map(({ name }) => name)]);
    case 'source':
      return indexTexts([record.title, record.author, record.repository]);
    case 'media':
      return indexTexts([record.caption, record.originalPath]);
    case 'todo':
    case 'book':
      return indexTexts([record.title]);
    default:
      return indexTexts([]);
  }
}

/** Lists the persons that `record` points to. */
export function getPersonLinks(record: TreeRecord): PersonLink[] {
  const links: PersonLink[] = [];
  if (record.kind === 'todo' && record.personId)
    links.push({ personId: record.personId, role: 'todo' });
  if (record.kind === 'family') {
    for (const personId of getPartnerIds(record)) links.push({ personId, role: 'partner' });
    for (const { childId } of record.children) links.push({ personId: childId, role: 'child' });
  }
  if (record.kind === 'family' || record.kind === 'person') {
    for (const event of record.events) {
      for (const { personId } of event.participants ?? []) {
        if (personId) links.push({ personId, role: 'participant' });
      }
    }
  }
  return links;
}
