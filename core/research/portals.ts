import { getSearchParams } from './gedcomx/search-params';
import {
  formatAncestryEvent,
  formatAncestryPair,
  getMyHeritageParams,
  joinTerms,
} from './portal-syntax';
import { formatQuery, type QueryParams } from './query-string';
import { getYearRange, hasNameTerm, type SearchTerms } from './search-terms';

export interface Portal {
  id: string;
  name: string;
  /** Returns undefined when `terms` lack the name that the portal searches by. */
  buildUrl(terms: SearchTerms): string | undefined;
}

function createUrlBuilder(
  baseUrl: string,
  getParams: (terms: SearchTerms) => QueryParams,
  encodedSpace?: '+',
): Portal['buildUrl'] {
  return (terms) =>
    hasNameTerm(terms) ? `${baseUrl}?${formatQuery(getParams(terms), encodedSpace)}` : undefined;
}

function getFullName({ givenName, surname }: SearchTerms): string {
  return joinTerms([givenName, surname]);
}

/** No portal documents its search address, so any of these can change without notice. */
export const PORTALS: Portal[] = [
  {
    id: 'familySearch',
    name: 'FamilySearch',
    buildUrl: createUrlBuilder(
      'https://www.familysearch.org/search/record/results',
      getSearchParams,
    ),
  },
  {
    id: 'ancestry',
    name: 'Ancestry',
    buildUrl: createUrlBuilder(
      'https://www.ancestry.com/search/',
      (terms) => ({
        name: formatAncestryPair(terms.givenName, terms.surname),
        birth: formatAncestryEvent(terms.birthYear, terms.birthPlace),
        death: formatAncestryEvent(terms.deathYear, terms.deathPlace),
        gender: terms.sex === 'm' || terms.sex === 'f' ? terms.sex : undefined,
      }),
      '+',
    ),
  },
  {
    id: 'myHeritage',
    name: 'MyHeritage',
    buildUrl: createUrlBuilder('https://www.myheritage.com/research', getMyHeritageParams, '+'),
  },
  {
    id: 'findmypast',
    name: 'Findmypast',
    buildUrl: createUrlBuilder('https://www.findmypast.com/search/results', (terms) => ({
      firstname: terms.givenName,
      firstname_variants: terms.givenName && 'true',
      lastname: terms.surname,
      yearofbirth: terms.birthYear,
      yearofbirth_offset: terms.birthYear && 2,
      yearofdeath: terms.deathYear,
      yearofdeath_offset: terms.deathYear && 2,
      keywordsplace: terms.birthPlace,
    })),
  },
  {
    id: 'geneanet',
    name: 'Geneanet',
    buildUrl: createUrlBuilder('https://www.geneanet.org/fonds/individus/', (terms) => {
      const [from, to] = getYearRange(terms.birthYear);
      return {
        go: 1,
        nom: terms.surname,
        prenom: terms.givenName,
        place__0__: terms.birthPlace,
        type_periode: from && 'birth_between',
        from,
        to,
      };
    }),
  },
  {
    id: 'findAGrave',
    name: 'Find a Grave',
    buildUrl: createUrlBuilder('https://www.findagrave.com/memorial/search', (terms) => {
      const [firstName, ...middleNames] = terms.givenName?.split(/\s+/) ?? [];
      return {
        firstname: firstName,
        middlename: joinTerms(middleNames),
        lastname: terms.surname,
        includeMaidenName: 'true',
        birthyear: terms.birthYear,
        birthyearfilter: terms.birthYear && 3,
        deathyear: terms.deathYear,
        deathyearfilter: terms.deathYear && 3,
      };
    }),
  },
  {
    id: 'billionGraves',
    name: 'BillionGraves',
    buildUrl: createUrlBuilder('https://billiongraves.com/search/results', (terms) => ({
      given_names: terms.givenName,
      family_names: terms.surname,
      birth_year: terms.birthYear,
      death_year: terms.deathYear,
      year_range: 5,
      size: 15,
    })),
  },
  {
    id: 'wikiTree',
    name: 'WikiTree',
    buildUrl: ({ surname }) =>
      surname ? `https://www.wikitree.com/genealogy/${encodeURIComponent(surname)}` : undefined,
  },
  {
    id: 'geni',
    name: 'Geni',
    buildUrl: createUrlBuilder(
      'https://www.geni.com/search',
      (terms) => ({ search_type: 'people', names: getFullName(terms) }),
      '+',
    ),
  },
  {
    id: 'openArchives',
    name: 'Open Archives',
    buildUrl: createUrlBuilder('https://www.openarchieven.nl/search.php', (terms) => ({
      lang: 'en',
      name: joinTerms([
        getFullName(terms),
        terms.birthYear && terms.deathYear && `${terms.birthYear}-${terms.deathYear}`,
      ]),
      eventplace: terms.birthPlace,
    })),
  },
  {
    id: 'gedbas',
    name: 'GEDBAS',
    buildUrl: createUrlBuilder('https://gedbas.genealogy.net/search/simple', (terms) => ({
      firstname: terms.givenName,
      lastname: terms.surname,
      placename: terms.birthPlace,
    })),
  },
  {
    id: 'chroniclingAmerica',
    name: 'Chronicling America',
    buildUrl: createUrlBuilder('https://www.loc.gov/collections/chronicling-america/', (terms) => ({
      dl: 'page',
      searchType: 'advanced',
      ops: 'PHRASE',
      qs: getFullName(terms),
    })),
  },
  {
    id: 'trove',
    name: 'Trove',
    buildUrl: createUrlBuilder('https://trove.nla.gov.au/search/category/newspapers', (terms) => ({
      keyword: `"${getFullName(terms)}"`,
    })),
  },
];
