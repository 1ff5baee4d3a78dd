import type { LifeEvent } from '../model/event';
import type { ChildRelation } from '../model/family';
import type { PersonName, Sex } from '../model/person';

export interface RemoteEvent extends Pick<
  LifeEvent,
  'id' | 'type' | 'customLabel' | 'date' | 'description'
> {
  placeName?: string;
}

/** A person of the records database. The ids of names and events are unique within one reply only. */
export interface RemotePerson {
  externalId: string;
  url?: string;
  sex: Sex;
  /** The preferred name is first. */
  names: PersonName[];
  events: RemoteEvent[];
}

export interface RemoteUnion {
  partner: RemotePerson;
  events: RemoteEvent[];
}

export interface RemoteParent {
  person: RemotePerson;
  /** Absent when the records database does not state it. */
  relation?: ChildRelation;
}

export interface RemoteMatch {
  person: RemotePerson;
  parents: RemoteParent[];
  unions: RemoteUnion[];
}

/** Evidence that the records database's users have attached to a person. */
export interface RemoteSource {
  title: string;
  url?: string;
  citationText?: string;
  note?: string;
}

export interface RemoteRecord extends RemoteMatch {
  sources: RemoteSource[];
}

export interface MatchPage {
  matches: RemoteMatch[];
  totalCount: number;
  /** Absent on the last page. */
  nextOffset?: number;
}

/** A historical record that may concern a person. Only the records database may display its content. */
export interface RecordHint {
  title: string;
  url: string;
  /** From 1 to 5, where 5 is best. */
  confidence?: number;
}

export interface RemoteParentLink {
  childId: string;
  parentId: string;
  relation?: ChildRelation;
}

export interface RemoteCouple {
  partnerIds: string[];
  events: RemoteEvent[];
}

export interface RemoteAncestry {
  /** Differs from the requested id when that person was merged into another. */
  rootId: string;
  persons: RemotePerson[];
  parentLinks: RemoteParentLink[];
  couples: RemoteCouple[];
}

/** The records database that a server's settings name. */
export interface RecordsProvider {
  /** Stored in `ExternalLink.provider`. */
  id: string;
  name: string;
}
