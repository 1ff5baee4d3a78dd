// The parts of GEDCOM X's JSON format that are read. The service may omit any field.

interface TextValue {
  value?: string;
}

export interface ResourceReference {
  resource?: string;
  resourceId?: string;
}

export interface GedcomxDate {
  original?: string;
  formal?: string;
  normalized?: TextValue[];
}

export interface GedcomxFact {
  type?: string;
  value?: string;
  date?: GedcomxDate;
  place?: { original?: string; normalized?: TextValue[] };
}

export interface GedcomxNameForm {
  fullText?: string;
  parts?: { type?: string; value?: string }[];
}

export interface GedcomxPerson {
  id?: string;
  living?: boolean;
  gender?: { type?: string };
  identifiers?: Record<string, string[] | undefined>;
  names?: { type?: string; preferred?: boolean; nameForms?: GedcomxNameForm[] }[];
  facts?: GedcomxFact[];
  sources?: { description?: string }[];
  display?: { ascendancyNumber?: string };
}

export interface GedcomxRelationship {
  type?: string;
  /** The parent, in a ParentChild relationship. */
  person1?: ResourceReference;
  person2?: ResourceReference;
  facts?: GedcomxFact[];
}

interface ChildAndParentsRelationship {
  child?: ResourceReference;
  parent1?: ResourceReference;
  parent2?: ResourceReference;
  parent1Facts?: GedcomxFact[];
  parent2Facts?: GedcomxFact[];
}

interface SourceDescription {
  id?: string;
  about?: string;
  titles?: TextValue[];
  citations?: TextValue[];
  notes?: { text?: string; value?: string }[];
}

export interface GedcomxDocument {
  persons?: GedcomxPerson[];
  relationships?: GedcomxRelationship[];
  childAndParentsRelationships?: ChildAndParentsRelationship[];
  sourceDescriptions?: SourceDescription[];
}

export interface FeedEntry {
  id?: string;
  title?: string;
  score?: number;
  confidence?: number;
  matchInfo?: { status?: string }[];
  content?: { gedcomx?: GedcomxDocument };
}

export interface GedcomxFeed {
  results?: number;
  index?: number;
  links?: { next?: { href?: string } };
  entries?: FeedEntry[];
}
