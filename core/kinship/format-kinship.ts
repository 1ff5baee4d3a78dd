import type { Language } from '../i18n/languages';
import type { Sex } from '../model/person';
import type { Kinship, KinshipStep, Lineage } from './kinship';
import { ENGLISH } from './terms/english';
import { FRENCH } from './terms/french';
import { GERMAN } from './terms/german';
import { ITALIAN } from './terms/italian';
import { PORTUGUESE } from './terms/portuguese';
import { SPANISH } from './terms/spanish';
import { selectForm, type Affinity, type Gender, type KinshipVocabulary } from './terms/vocabulary';

const VOCABULARIES: Record<Language, KinshipVocabulary> = {
  en: ENGLISH,
  fr: FRENCH,
  es: SPANISH,
  pt: PORTUGUESE,
  de: GERMAN,
  it: ITALIAN,
};

/** What one noun names. */
type Term = Lineage | { type: 'affinity'; affinity: Affinity; sex: Sex };

/** The pairs of steps that have a noun of their own. */
const AFFINITIES_BY_ROLES: Partial<Record<string, Affinity>> = {
  'spouse parent': 'parentInLaw',
  'spouse sibling': 'siblingInLaw',
  'sibling spouse': 'siblingInLaw',
  'child spouse': 'childInLaw',
  'parent spouse': 'stepParent',
  'spouse child': 'stepChild',
};

function getRole(step: KinshipStep): string | undefined {
  if (step.type === 'partnership')
    return step.familyType === 'partners' || step.isDissolved ? undefined : 'spouse';
  if (step.relation !== 'birth' || step.up > 1 || step.down > 1) return undefined;
  if (step.down === 0) return 'parent';
  return step.up === 0 ? 'child' : 'sibling';
}

function findAffinity(step: KinshipStep, nextStep: KinshipStep | undefined): Affinity | undefined {
  if (!nextStep) return undefined;
  const affinity = AFFINITIES_BY_ROLES[`${getRole(step)} ${getRole(nextStep)}`];
  const [union, childId] =
    affinity === 'stepParent' ? [nextStep, step.fromId] : [step, nextStep.toId];
  return union.type === 'partnership' && union.laterChildIds.includes(childId)
    ? undefined
    : affinity;
}

function createTerm(step: KinshipStep): Term {
  if (step.type === 'lineage') {
    if (step.relation !== 'step' || step.up + step.down > 1) return step;
    return {
      type: 'affinity',
      affinity: step.up === 1 ? 'stepParent' : 'stepChild',
      sex: step.sex,
    };
  }
  const spouse = step.isDissolved ? 'formerSpouse' : 'spouse';
  const partner = step.isDissolved ? 'formerPartner' : 'partner';
  const affinity = step.familyType === 'married' ? spouse : partner;
  return { type: 'affinity', affinity, sex: step.sex };
}

function groupIntoTerms(steps: KinshipStep[]): Term[] {
  const terms: Term[] = [];
  for (let index = 0; index < steps.length; index++) {
    const affinity = findAffinity(steps[index], steps[index + 1]);
    if (affinity) index++;
    const step = steps[index];
    terms.push(affinity ? { type: 'affinity', affinity, sex: step.sex } : createTerm(step));
  }
  return terms;
}

function getGenders(sex: Sex, vocabulary: KinshipVocabulary): Gender[] {
  if (sex === 'm' || sex === 'f') return [sex];
  return vocabulary.hasNeutralForms ? ['neutral'] : ['m', 'f'];
}

function formatSteps(steps: KinshipStep[], language: Language, addressesUser: boolean): string {
  const vocabulary = VOCABULARIES[language];
  if (steps.length === 0) return vocabulary.samePerson;
  const phrases = groupIntoTerms(steps).map((term, index, terms) => {
    const position = {
      isPossessor: index < terms.length - 1,
      hasPossessive: addressesUser && index === 0,
    };
    const alternatives = getGenders(term.sex, vocabulary).map((gender) => {
      const noun =
        term.type === 'lineage'
          ? vocabulary.nameLineage(term, gender)
          : selectForm(vocabulary.affinities[term.affinity], gender);
      return vocabulary.inflectNoun(noun, gender, position);
    });
    return [...new Set(alternatives)].join(` ${vocabulary.or} `);
  });
  return (vocabulary.isPossessorFirst ? phrases : phrases.reverse()).join(' ');
}

/** Names a kinship: "second cousin once removed", "wife's uncle". */
export function formatKinship({ steps }: Kinship, language: Language): string {
  return formatSteps(steps, language, false);
}

/** Names a kinship that starts at the user: "your second cousin once removed". */
export function formatKinshipToUser({ steps }: Kinship, language: Language): string {
  return formatSteps(steps, language, true);
}
