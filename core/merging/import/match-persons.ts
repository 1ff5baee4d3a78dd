import partition from 'lodash/partition';
import type { Job } from '../../jobs/job';
import { forEachInJob, mapInJob } from '../../jobs/job-collections';
import { EVEN_ODDS_WEIGHT, WEAK_MATCH_SCORE, type Match } from '../../matching/match';
import { RELATIVE_KINDS, type MatchProfile } from '../../matching/match-profile';
import { scanPairs } from '../../matching/scan-pairs';
import { scoreProfiles } from '../../matching/score-match';
import type { Tree } from '../../store/tree';
import { findExactPairs, type ScoredPair } from './exact-matches';
import { pairByContent } from './pair-by-content';
import { getKnownFactShare, indexPersons, type IndexedPerson } from './person-index';

/** A person of an imported file who may already be in the tree. */
export interface ImportMatch {
  incomingId: string;
  existingId: string;
  /** The tree has all of the person's names and events, and nothing speaks against the match. */
  isExact: boolean;
  /** Absent when the two are copies of each other, relatives included, and for a masked person. */
  match?: Match;
}

function scorePair(existing: IndexedPerson, incoming: IndexedPerson): ScoredPair {
  return { existing, incoming, match: scoreProfiles(existing.profile, incoming.profile) };
}

function haveSameFacts({ existing, incoming }: ScoredPair): boolean {
  return existing.factKey === incoming.factKey && existing.profile.sex === incoming.profile.sex;
}

/** Pairs the persons of a file with those of a tree, one to one. */
class PersonMatcher {
  readonly pairs: (Omit<ScoredPair, 'match'> & { isCopy: boolean })[] = [];
  readonly unmatchedExisting: Map<MatchProfile, IndexedPerson>;
  readonly unmatchedIncoming: Map<MatchProfile, IndexedPerson>;
  private followedCount = 0;

  constructor(existingPersons: IndexedPerson[], incomingPersons: IndexedPerson[]) {
    this.unmatchedExisting = new Map(existingPersons.map((person) => [person.profile, person]));
    this.unmatchedIncoming = new Map(incomingPersons.map((person) => [person.profile, person]));
  }

  /** Does nothing when either profile is already paired. */
  addPair(existingProfile: MatchProfile, incomingProfile: MatchProfile, isCopy = false): void {
    const existing = this.unmatchedExisting.get(existingProfile);
    const incoming = this.unmatchedIncoming.get(incomingProfile);
    if (!existing || !incoming) return;
    this.unmatchedExisting.delete(existingProfile);
    this.unmatchedIncoming.delete(incomingProfile);
    // With one id, the two count as the same relative when others are scored.
    incomingProfile.id = existingProfile.id;
    this.pairs.push({ existing, incoming, isCopy });
  }

  /** Pairs the relatives of each new pair, and then theirs. This reaches persons without dates or names. */
  async followRelatives(job: Job): Promise<void> {
    for (; this.followedCount < this.pairs.length; this.followedCount++) {
      const { existing, incoming } = this.pairs[this.followedCount];
      for (const kind of RELATIVE_KINDS)
        this.pairRelatives(existing.profile[kind], incoming.profile[kind]);
      if (job.shouldYield()) await job.reportProgress(1);
    }
  }

  private pairRelatives(existingProfiles: MatchProfile[], incomingProfiles: MatchProfile[]): void {
    const existingPersons = existingProfiles.flatMap(
      (profile) => this.unmatchedExisting.get(profile) ?? [],
    );
    const candidates = incomingProfiles
      .flatMap((profile) => this.unmatchedIncoming.get(profile) ?? [])
      .flatMap((incoming) => existingPersons.map((existing) => scorePair(existing, incoming)))
      .filter((candidate) => candidate.match.weight >= EVEN_ODDS_WEIGHT || haveSameFacts(candidate))
      .sort(
        (a, b) =>
          Number(haveSameFacts(b)) - Number(haveSameFacts(a)) || b.match.weight - a.match.weight,
      );
    for (const { existing, incoming } of candidates)
      this.addPair(existing.profile, incoming.profile);
  }
}

/** Pairs those who kept their id from an earlier import or export, where `isSamePerson` agrees. */
async function pairByImportedId(
  matcher: PersonMatcher,
  job: Job,
  isSamePerson: (existing: IndexedPerson, incoming: IndexedPerson) => boolean,
): Promise<void> {
  const incomingById = new Map(
    [...matcher.unmatchedIncoming.values()].map((person) => [person.importedId, person]),
  );
  await forEachInJob([...matcher.unmatchedExisting.values()], job, (existing) => {
    const incoming = existing.importedId && incomingById.get(existing.importedId);
    if (incoming && isSamePerson(existing, incoming))
      matcher.addPair(existing.profile, incoming.profile);
  });
}

function isExtendedCopy(existing: IndexedPerson, incoming: IndexedPerson): boolean {
  return (
    getKnownFactShare(existing, incoming) === 1 &&
    scorePair(existing, incoming).match.score >= WEAK_MATCH_SCORE
  );
}

/** An export leaves nothing of a person without names and events whose relatives are all hidden. */
function isEmptyCopy(existing: IndexedPerson, { factKey, profile }: IndexedPerson): boolean {
  const hasRelatives = RELATIVE_KINDS.some((kind) => profile[kind].length > 0);
  return factKey === '' && existing.factKey === '' && !hasRelatives;
}

/** Either side may have corrected a fact so much that the score no longer finds the pair. */
function isEditedCopy(existing: IndexedPerson, incoming: IndexedPerson): boolean {
  return incoming.factKey !== '' && getKnownFactShare(existing, incoming) >= 0.5;
}

async function pairByScore(matcher: PersonMatcher, job: Job): Promise<void> {
  const { unmatchedExisting, unmatchedIncoming } = matcher;
  if (unmatchedExisting.size === 0 || unmatchedIncoming.size === 0) return;
  const pairs = await scanPairs(
    [...unmatchedExisting.keys(), ...unmatchedIncoming.keys()],
    job,
    (a, b) =>
      (unmatchedExisting.has(a) && unmatchedIncoming.has(b)) ||
      (unmatchedExisting.has(b) && unmatchedIncoming.has(a)),
  );
  for (const { a, b } of pairs) {
    if (unmatchedExisting.has(a)) matcher.addPair(a, b);
    else matcher.addPair(b, a);
  }
}

/** Removes the masked persons, also from the relatives of the others. They are no evidence for or against a match. */
function removeMaskedPersons(
  persons: IndexedPerson[],
  maskedIds: ReadonlySet<string>,
): IndexedPerson[] {
  if (maskedIds.size === 0) return persons;
  const isNamed = ({ id }: { id: string }): boolean => !maskedIds.has(id);
  for (const { profile } of persons) {
    for (const kind of RELATIVE_KINDS) profile[kind] = profile[kind].filter(isNamed);
  }
  return persons.filter(isNamed);
}

/** Finds the named persons of `stagingTree` who may be in `tree` already. Others are new. */
export async function matchImportedPersons(
  tree: Tree,
  stagingTree: Tree,
  maskedIds: ReadonlySet<string>,
  job: Job,
): Promise<ImportMatch[]> {
  const existingPersons = await indexPersons(tree, job.createSubJob(0, 0.3));
  const incomingPersons = removeMaskedPersons(
    await indexPersons(stagingTree, job.createSubJob(0.3, 0.6)),
    maskedIds,
  );
  const matcher = new PersonMatcher(existingPersons, incomingPersons);

  const copyIds = await pairByContent(
    existingPersons,
    incomingPersons,
    job.createSubJob(0.6, 0.62),
  );
  const existingById = new Map(existingPersons.map(({ id, profile }) => [id, profile]));
  await forEachInJob(incomingPersons, job.createSubJob(0.62, 0.63), ({ id, profile }) => {
    const existingProfile = existingById.get(copyIds.get(id) ?? '');
    if (existingProfile) matcher.addPair(existingProfile, profile, true);
  });
  await pairByImportedId(matcher, job.createSubJob(0.63, 0.64), isExtendedCopy);
  await matcher.followRelatives(job.createSubJob(0.64, 0.65));
  await pairByScore(matcher, job.createSubJob(0.65, 0.95));
  await pairByImportedId(matcher, job.createSubJob(0.95, 0.95), isEditedCopy);
  await pairByImportedId(matcher, job.createSubJob(0.95, 0.95), isEmptyCopy);
  await matcher.followRelatives(job.createSubJob(0.95, 0.96));

  const [copies, otherPairs] = partition(matcher.pairs, 'isCopy');
  const scoredPairs = await mapInJob(
    otherPairs,
    job.createSubJob(0.96, 1),
    ({ existing, incoming }) => scorePair(existing, incoming),
  );
  const exactPairs = findExactPairs(scoredPairs, new Set(copyIds.values()));
  return [
    ...scoredPairs.map((pair) => ({
      existingId: pair.existing.id,
      incomingId: pair.incoming.id,
      isExact: exactPairs.has(pair),
      match: pair.match,
    })),
    ...copies.map((pair) => ({
      existingId: pair.existing.id,
      incomingId: pair.incoming.id,
      isExact: true,
    })),
  ];
}
