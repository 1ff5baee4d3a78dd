import type { Translate } from '../i18n/locale';

export type MatchTopic =
  | 'givenName'
  | 'surname'
  | 'marriedName'
  | 'sex'
  | 'birth'
  | 'death'
  | 'birthPlace'
  | 'deathPlace'
  | 'lifetime'
  | 'parents'
  | 'partner'
  | 'children'
  | 'siblings'
  | 'generation'
  | 'couple';

type MatchOutcome = 'same' | 'similar' | 'different';

export interface MatchReason {
  topic: MatchTopic;
  outcome: MatchOutcome;
  /** The evidence in bits: positive for one person, negative for two. */
  weight: number;
}

export interface Match {
  /** From 0 to 100. It ranks matches and is not a probability. */
  score: number;
  /** The sum of the reasons' weights. */
  weight: number;
  reasons: MatchReason[];
}

/** The same name and nothing else reaches this score. */
export const WEAK_MATCH_SCORE = 30;
/** The same name and a similar year of birth reach this score. */
export const POSSIBLE_MATCH_SCORE = 50;
/** The same name and day of birth, or a year and a relative, reach this score. */
export const LIKELY_MATCH_SCORE = 80;

/** The weight of a finding that no agreement can outweigh. */
export const VETO_WEIGHT = -60;

/** The weight that gives a score of 50. */
export const EVEN_ODDS_WEIGHT = 11;
const WEIGHT_PER_DOUBLING = 2.5;

export function createMatch(reasons: MatchReason[]): Match {
  let weight = 0;
  for (const reason of reasons) weight += reason.weight;
  const odds = 2 ** ((weight - EVEN_ODDS_WEIGHT) / WEIGHT_PER_DOUBLING);
  return { score: Math.round((100 * odds) / (1 + odds)), weight, reasons };
}

export function getMatchGrade(score: number): 'likely' | 'possible' | 'unlikely' {
  if (score >= LIKELY_MATCH_SCORE) return 'likely';
  return score >= POSSIBLE_MATCH_SCORE ? 'possible' : 'unlikely';
}

export function describeReason({ topic, outcome }: MatchReason, t: Translate): string {
  return t(`matching:reasons.${topic}.${outcome}`);
}
