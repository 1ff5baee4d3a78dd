import type { GedcomxFeed } from '@kinbough/core/research/gedcomx/document';
import { foldText } from '@kinbough/core/text/fold';
import { SITE_URL, writePersonWithRelatives } from './documents';
import { getFactYear, type Population, type StandInPerson } from './population';

export type Query = Record<string, string | undefined>;

/** Returns whether each term of `query` fits `person`, the two name terms first. An absent term is undefined. */
function testTerms(person: StandInPerson, query: Query): (boolean | undefined)[] {
  const testText = (termName: string, text = ''): boolean | undefined => {
    const term = query[`q.${termName}`];
    return term === undefined ? undefined : foldText(text).includes(foldText(term));
  };
  const testEvent = (termName: string, typeName: string): (boolean | undefined)[] => {
    const [from, to] = ['from', 'to'].map((bound) => query[`q.${termName}Date.${bound}`]);
    const year = getFactYear(person, typeName) ?? 0;
    return [
      from === undefined ? undefined : year >= Number(from) && year <= Number(to),
      testText(`${termName}Place`, person.facts.find(([name]) => name === typeName)?.[2]),
    ];
  };
  return [
    testText('givenName', person.given),
    testText('surname', person.surname),
    query['q.sex'] === undefined ? undefined : query['q.sex'] === person.gender,
    ...testEvent('birthLike', 'Birth'),
    ...testEvent('deathLike', 'Death'),
  ];
}

/** As in the real service, further terms only rank the hits unless `m.queryRequireDefault` is on. */
export function writeSearchFeed(population: Population, query: Query): GedcomxFeed {
  const hits = [...population.persons.values()]
    .map((person) => ({ person, results: testTerms(person, query) }))
    .filter(({ results }) => {
      const [fitsGivenName, fitsSurname] = results;
      const isStrict = query['m.queryRequireDefault'] === 'on';
      return isStrict ? !results.includes(false) : (fitsSurname ?? fitsGivenName);
    })
    .map(({ person, results }) => ({ person, score: results.filter(Boolean).length }))
    .sort((a, b) => b.score - a.score);
  const offset = Number(query.offset ?? 0);
  const nextOffset = offset + Number(query.count ?? 20);
  const nextQuery = new URLSearchParams({ ...query, offset: String(nextOffset) });
  return {
    results: hits.length,
    index: offset,
    links: nextOffset < hits.length ? { next: { href: `/platform/tree/search?${nextQuery}` } } : {},
    entries: hits.slice(offset, nextOffset).map(({ person, score }) => ({
      id: person.id,
      score,
      content: { gedcomx: writePersonWithRelatives(population, person) },
    })),
  };
}

export function writeHintFeed({ id, hintTitles = [] }: StandInPerson): GedcomxFeed {
  return {
    entries: hintTitles.map((title, index) => ({
      id: `${SITE_URL}/ark:/61903/1:1:${id}-${index}`,
      title,
      score: 1 / (index + 1),
      confidence: Math.max(5 - index, 1),
      matchInfo: [{ status: 'http://familysearch.org/v1/Pending' }],
    })),
  };
}
