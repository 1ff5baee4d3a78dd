import type { Sex } from '../../model/person';
import type { QueryParams } from '../query-string';
import { getYearRange, type SearchTerms } from '../search-terms';

const SEX_TERMS: Partial<Record<Sex, string>> = { m: 'Male', f: 'Female' };

/** Returns the `q.` parameters that FamilySearch's API and website share. They differ in how a year is written. */
export function getSearchParams(
  terms: SearchTerms,
  formatYear: (year: number) => string = String,
): QueryParams {
  const [[birthFrom, birthTo], [deathFrom, deathTo]] = [terms.birthYear, terms.deathYear].map(
    (year) => getYearRange(year).map((bound) => bound && formatYear(bound)),
  );
  return {
    'q.givenName': terms.givenName,
    'q.surname': terms.surname,
    'q.sex': terms.sex && SEX_TERMS[terms.sex],
    'q.birthLikeDate.from': birthFrom,
    'q.birthLikeDate.to': birthTo,
    'q.birthLikePlace': terms.birthPlace,
    'q.deathLikeDate.from': deathFrom,
    'q.deathLikeDate.to': deathTo,
    'q.deathLikePlace': terms.deathPlace,
  };
}
