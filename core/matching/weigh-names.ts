import type { MatchReason } from './match';
import type { MatchProfile } from './match-profile';
import { compareTokens, type NameToken } from './name-token';

const GIVEN_WEIGHTS = {
  same: 4,
  misspelt: 3.5,
  respelt: 3,
  variant: 2,
  initial: 1,
  mixed: -6,
  different: -9,
};
const SURNAME_WEIGHTS = { same: 5, similar: 4.5, married: 3, different: -7 };
const FURTHER_GIVEN_NAME_WEIGHT = 2;
const OMITTED_GIVEN_NAME_WEIGHT = -1;
const OMITTED_FIRST_NAME_WEIGHT = -2.5;

/** Returns 0 when the two words are different names. */
export function weighGivenWords(a: NameToken, b: NameToken): number {
  if (a.text === b.text) return GIVEN_WEIGHTS.same;
  if (a.baseName && b.baseName) {
    if (a.baseName !== b.baseName) return 0;
    return compareTokens(a, b) === 'similar' ? GIVEN_WEIGHTS.respelt : GIVEN_WEIGHTS.variant;
  }
  if (a.text.length === 1 || b.text.length === 1)
    return a.text[0] === b.text[0] ? GIVEN_WEIGHTS.initial : 0;
  return compareTokens(a, b) === 'similar' ? GIVEN_WEIGHTS.misspelt : 0;
}

/** "Anna" fits "Anna Maria", but "Anna Sophia" does not. */
function weighGivenLists(a: NameToken[], b: NameToken[]): number {
  const [shorter, longer] = a.length <= b.length ? [a, b] : [b, a];
  let matchCount = 0;
  let weightSum = 0;
  for (const word of shorter) {
    let bestWeight = 0;
    for (const other of longer) bestWeight = Math.max(bestWeight, weighGivenWords(word, other));
    if (bestWeight > 0) matchCount++;
    weightSum += bestWeight;
  }
  if (matchCount === 0) {
    // "Annamaria" is "Anna Maria".
    const isRunTogether = longer.length > 1 && shorter[0].text === longer[0].text + longer[1].text;
    return isRunTogether ? GIVEN_WEIGHTS.misspelt : GIVEN_WEIGHTS.different;
  }
  if (matchCount < shorter.length) return GIVEN_WEIGHTS.mixed;
  const weight = weightSum / matchCount + (matchCount > 1 ? FURTHER_GIVEN_NAME_WEIGHT : 0);
  if (weighGivenWords(a[0], b[0]) === 0) return Math.max(0, weight + OMITTED_FIRST_NAME_WEIGHT);
  return weight + (longer.length > shorter.length ? OMITTED_GIVEN_NAME_WEIGHT : 0);
}

function haveSameWords(a: NameToken[], b: NameToken[]): boolean {
  return a.length === b.length && a.every(({ text }, index) => text === b[index].text);
}

export function weighGivenNames(a: MatchProfile, b: MatchProfile): MatchReason | undefined {
  let best: MatchReason | undefined;
  for (const wordsA of a.givenNames) {
    for (const wordsB of b.givenNames) {
      const weight = weighGivenLists(wordsA, wordsB);
      if (best && best.weight >= weight) continue;
      const agreement = haveSameWords(wordsA, wordsB) ? 'same' : 'similar';
      best = { topic: 'givenName', outcome: weight < 0 ? 'different' : agreement, weight };
    }
  }
  return best;
}

export function compareSurnames(
  a: MatchProfile,
  b: MatchProfile,
): MatchReason['outcome'] | undefined {
  if (a.surnames.length === 0 || b.surnames.length === 0) return undefined;
  let outcome: MatchReason['outcome'] = 'different';
  for (const surnameA of a.surnames) {
    for (const surnameB of b.surnames) {
      const similarity = compareTokens(surnameA, surnameB);
      if (similarity === 'same') return 'same';
      if (similarity === 'similar') outcome = 'similar';
    }
  }
  return outcome;
}

/** Tells whether `other` bears the surname of a partner of `wife`. */
function hasMarriedName(wife: MatchProfile, other: MatchProfile): boolean {
  return (
    wife.sex !== 'm' &&
    wife.partners.some(
      (partner) => (compareSurnames(partner, other) ?? 'different') !== 'different',
    )
  );
}

export function weighSurnames(a: MatchProfile, b: MatchProfile): MatchReason | undefined {
  const outcome = compareSurnames(a, b);
  if (outcome === 'different' && (hasMarriedName(a, b) || hasMarriedName(b, a)))
    return { topic: 'marriedName', outcome: 'similar', weight: SURNAME_WEIGHTS.married };
  return outcome && { topic: 'surname', outcome, weight: SURNAME_WEIGHTS[outcome] };
}
