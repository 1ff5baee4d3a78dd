import { findVeto } from './find-veto';
import { createMatch, VETO_WEIGHT, type Match, type MatchReason } from './match';
import { ProfileBuilder, type MatchProfile } from './match-profile';
import type { MatchSubject } from './match-subject';
import { weighGivenNames, weighSurnames } from './weigh-names';
import { weighChildren, weighParents, weighPartners } from './weigh-relatives';
import { weighDates, weighPlaces } from './weigh-vitals';

/** Adds up the evidence that two profiles describe one person. What either lacks counts for nothing. */
export function scoreProfiles(a: MatchProfile, b: MatchProfile): Match {
  const vetoTopic = findVeto(a, b);
  const reasons: (MatchReason | undefined)[] = [
    vetoTopic && { topic: vetoTopic, outcome: 'different', weight: VETO_WEIGHT },
    weighGivenNames(a, b),
    weighSurnames(a, b),
    weighDates('birth', a.birth, b.birth),
    weighPlaces('birthPlace', a.birth, b.birth),
    weighDates('death', a.death, b.death),
    weighPlaces('deathPlace', a.death, b.death),
    weighParents(a, b),
    weighPartners(a, b),
    weighChildren(a, b),
  ];
  return createMatch(reasons.filter((reason) => reason !== undefined));
}

/** Scores two persons, stored or not. Relatives with one id count as the same record. */
export function scoreMatch(a: MatchSubject, b: MatchSubject): Match {
  const builder = new ProfileBuilder();
  return scoreProfiles(builder.buildSubjectProfile(a), builder.buildSubjectProfile(b));
}
