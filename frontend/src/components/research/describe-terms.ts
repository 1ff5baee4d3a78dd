import type { Translate } from '@kinbough/core/i18n/locale';
import { getDisplayName } from '@kinbough/core/model/names';
import { joinTerms } from '@kinbough/core/research/portal-syntax';
import type { SearchSubject, SearchTerms } from '@kinbough/core/research/search-terms';

export function describeName({ givenName, surname }: SearchTerms): string {
  return joinTerms([givenName, surname]);
}

/** Returns a line each for the birth and the death, where `terms` have them. */
export function describeVitals(terms: SearchTerms, t: Translate): string {
  const birth = joinTerms([terms.birthYear, terms.birthPlace], ', ');
  const death = joinTerms([terms.deathYear, terms.deathPlace], ', ');
  return joinTerms(
    [
      birth && t('records:terms.birth', { details: birth }),
      death && t('records:terms.death', { details: death }),
    ],
    '\n',
  );
}

/** Returns the question to ask before the subject's details go to `recipient`. */
export function describeConsent(
  { person, privacyConcern }: SearchSubject,
  recipient: string,
  t: Translate,
): { title: string; message: string } {
  return {
    title: t('records:consent.title', { recipient }),
    message: t(`records:consent.${privacyConcern}`, { recipient, name: getDisplayName(person, t) }),
  };
}
