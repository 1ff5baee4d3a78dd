import type { MatchReason } from './match';
import type { MatchProfile } from './match-profile';
import { compareSurnames, weighGivenNames } from './weigh-names';
import { weighDates } from './weigh-vitals';

/** `identical` is one record; `partial` is a fitting given name with an unknown or other surname. */
type Resemblance = 'identical' | 'full' | 'partial' | 'unknown' | 'different';

const RESEMBLANCE_ORDER: Resemblance[] = ['identical', 'full', 'partial', 'unknown', 'different'];

type Weights = Record<Resemblance, number>;

const PARENT_WEIGHTS: Weights = {
  identical: 2.5,
  full: 2.5,
  partial: 0.5,
  unknown: 0,
  different: -4,
};
const PARTNER_WEIGHTS: Weights = { identical: 6, full: 5, partial: 1.5, unknown: 0, different: -3 };
const CHILD_WEIGHTS: Weights = { identical: 6, full: 2.5, partial: 0, unknown: 0, different: -1 };

/** Relatives whose dates weigh less than this are different persons, whatever their names. */
const MIN_DATE_WEIGHT = -3;

export function haveOppositeSexes(a: MatchProfile, b: MatchProfile): boolean {
  return (a.sex === 'm' && b.sex === 'f') || (a.sex === 'f' && b.sex === 'm');
}

function compareRelatives(a: MatchProfile, b: MatchProfile): Resemblance {
  if (a.id === b.id) return 'identical';
  if ((weighDates('birth', a.birth, b.birth)?.weight ?? 0) < MIN_DATE_WEIGHT) return 'different';
  const givenOutcome = weighGivenNames(a, b)?.outcome;
  const surnameOutcome = compareSurnames(a, b);
  if (givenOutcome === 'different' || (surnameOutcome === 'different' && a.sex === 'm'))
    return 'different';
  if (!givenOutcome) return 'unknown';
  return surnameOutcome && surnameOutcome !== 'different' ? 'full' : 'partial';
}

function findBestResemblance(relativesA: MatchProfile[], relativesB: MatchProfile[]): Resemblance {
  let bestIndex = Infinity;
  for (const a of relativesA) {
    for (const b of relativesB) {
      if (!haveOppositeSexes(a, b))
        bestIndex = Math.min(bestIndex, RESEMBLANCE_ORDER.indexOf(compareRelatives(a, b)));
    }
  }
  return RESEMBLANCE_ORDER[bestIndex] ?? 'unknown';
}

function createReason(
  topic: MatchReason['topic'],
  resemblances: Resemblance[],
  weights: Weights,
): MatchReason | undefined {
  const weight = resemblances.reduce((sum, resemblance) => sum + weights[resemblance], 0);
  if (weight === 0) return undefined;
  if (weight < 0) return { topic, outcome: 'different', weight };
  return { topic, outcome: resemblances.includes('identical') ? 'same' : 'similar', weight };
}

export function weighParents(a: MatchProfile, b: MatchProfile): MatchReason | undefined {
  const [fewer, more] = a.parents.length <= b.parents.length ? [a, b] : [b, a];
  const resemblances = fewer.parents.map((parent) => findBestResemblance([parent], more.parents));
  return createReason('parents', resemblances, PARENT_WEIGHTS);
}

export function weighPartners(a: MatchProfile, b: MatchProfile): MatchReason | undefined {
  return createReason('partner', [findBestResemblance(a.partners, b.partners)], PARTNER_WEIGHTS);
}

export function weighChildren(a: MatchProfile, b: MatchProfile): MatchReason | undefined {
  return createReason('children', [findBestResemblance(a.children, b.children)], CHILD_WEIGHTS);
}
