import type {
  GedcomxDocument,
  GedcomxFact,
  GedcomxPerson,
  GedcomxRelationship,
  ResourceReference,
} from '@kinbough/core/research/gedcomx/document';
import type { Population, StandInCouple, StandInFact, StandInPerson } from './population';

const GEDCOMX = 'http://gedcomx.org/';

/** The reserved top-level domain never resolves, so a link from the stand-in loads nothing. */
export const SITE_URL = 'https://records.invalid';

function writeReference(id: string | undefined): ResourceReference | undefined {
  return id ? { resource: `#${id}`, resourceId: id } : undefined;
}

function writeFact([typeName, formal, place, value]: StandInFact): GedcomxFact {
  return {
    type: GEDCOMX + typeName,
    value,
    date: formal
      ? { formal, original: formal.replace('A', 'about ').replace(/\+/g, '') }
      : undefined,
    place: place ? { original: place } : undefined,
  };
}

function writePerson({ id, given, surname, gender, facts }: StandInPerson): GedcomxPerson {
  const parts = [
    { type: `${GEDCOMX}Given`, value: given },
    { type: `${GEDCOMX}Surname`, value: surname },
  ];
  return {
    id,
    living: false,
    gender: { type: GEDCOMX + gender },
    identifiers: { [`${GEDCOMX}Persistent`]: [`${SITE_URL}/ark:/61903/4:1:${id}`] },
    names: [
      {
        type: `${GEDCOMX}BirthName`,
        preferred: true,
        nameForms: [{ fullText: `${given} ${surname}`, parts }],
      },
    ],
    facts: facts.map(writeFact),
  };
}

function writeCouple({ husbandId, wifeId, facts }: StandInCouple): GedcomxRelationship {
  return {
    type: `${GEDCOMX}Couple`,
    person1: writeReference(husbandId),
    person2: writeReference(wifeId),
    facts: facts.map(writeFact),
  };
}

export function writePersons(persons: StandInPerson[]): GedcomxDocument {
  const children = persons.filter(({ fatherId, motherId }) => fatherId ?? motherId);
  return {
    persons: persons.map(writePerson),
    childAndParentsRelationships: children.map(({ id, fatherId, motherId, parentFactName }) => {
      const facts = parentFactName ? [writeFact([parentFactName])] : undefined;
      return {
        child: writeReference(id),
        parent1: writeReference(fatherId),
        parent2: writeReference(motherId),
        parent1Facts: facts,
        parent2Facts: facts,
      };
    }),
  };
}

/** The person comes last, since clients must find it by id. */
export function writePersonWithRelatives(
  population: Population,
  person: StandInPerson,
): GedcomxDocument {
  const parents = population.getPersons([person.fatherId, person.motherId]);
  return {
    ...writePersons([person]),
    persons: [...parents, ...population.getSpouses(person.id), person].map(writePerson),
    relationships: population.getCouples(person.id).map(writeCouple),
  };
}

export function writeSources({ id, sources = [] }: StandInPerson): GedcomxDocument {
  const sourceDescriptions = sources.map(({ title, citation }, index) => ({
    id: `${id}-S${index}`,
    about: `${SITE_URL}/sources/${id}-S${index}`,
    titles: [{ value: title }],
    citations: [{ value: citation }],
  }));
  const references = sourceDescriptions.map((source) => ({ description: `#${source.id}` }));
  return { persons: [{ id, sources: references }], sourceDescriptions };
}

interface AncestryOptions {
  generationCount: number;
  hasPersonDetails: boolean;
  hasMarriageDetails: boolean;
}

export function writeAncestry(
  population: Population,
  root: StandInPerson,
  { generationCount, hasPersonDetails, hasMarriageDetails }: AncestryOptions,
): GedcomxDocument {
  const ancestorsByNumber = new Map([[1, root]]);
  for (const [ancestorNumber, { fatherId, motherId }] of ancestorsByNumber) {
    if (ancestorNumber >= 2 ** generationCount) break;
    for (const [index, parentId] of [fatherId, motherId].entries()) {
      const [parent] = population.getPersons([parentId]);
      if (parent) ancestorsByNumber.set(2 * ancestorNumber + index, parent);
    }
  }
  const writeEntry = (person: StandInPerson, ascendancyNumber: string): GedcomxPerson => ({
    ...writePerson(person),
    ...(!hasPersonDetails && { facts: undefined }),
    display: { ascendancyNumber },
  });
  const persons = [
    ...Array.from(ancestorsByNumber, ([number, person]) => writeEntry(person, String(number))),
    ...population.getSpouses(root.id).map((spouse) => writeEntry(spouse, '1-S')),
  ];
  const ids = new Set(persons.map(({ id }) => id));
  const couples = population.couples.filter(
    ({ husbandId, wifeId }) => hasMarriageDetails && ids.has(husbandId) && ids.has(wifeId),
  );
  return { persons, relationships: couples.map(writeCouple) };
}
