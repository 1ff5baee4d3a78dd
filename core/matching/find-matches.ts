import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { DAYS_PER_YEAR } from '../dates/day-range';
import { getMemberIds, getPartnerIds } from '../model/family';
import type { Person } from '../model/person';
import type { Tree } from '../store/tree';
import { foldText } from '../text/fold';
import { WEAK_MATCH_SCORE, type Match } from './match';
import { ProfileBuilder, type MatchProfile } from './match-profile';
import { loadMatchSubjects, type MatchSubject } from './match-subject';
import type { NameLookup } from './name-snapshot';
import { compareTokens, createNameToken, splitWords, type NameToken } from './name-token';
import { scoreProfiles } from './score-match';
import { weighGivenWords } from './weigh-names';
import { getDayGap } from './weigh-vitals';

export interface TreeMatch extends Match {
  /** The person of the tree. */
  subject: MatchSubject;
}

export interface MatchOptions {
  limit?: number;
  minScore?: number;
  /** A batch of searches passes a `NameSnapshot`. The default scans the tree's index for each search. */
  nameLookup?: NameLookup;
}

const BIRTH_MARGIN_DAYS = Math.round(6 * DAYS_PER_YEAR);
const SHORTLIST_SIZE = 30;
const MAX_SPELLING_COUNT = 24;

/** Encoding a tree's surnames costs more than the rest of a search, so each tree keeps its tokens. */
const tokenCaches = new WeakMap<Tree, (text: string) => NameToken>();

function getTokenCache(tree: Tree): (text: string) => NameToken {
  const getToken =
    tokenCaches.get(tree) ?? memoize((text: string) => createNameToken(splitWords(text).join('')));
  tokenCaches.set(tree, getToken);
  return getToken;
}

/** Returns the texts to look up: the surnames and their spellings in the tree, or else the given names. */
async function listSearchTexts(
  tree: Tree,
  nameLookup: NameLookup,
  person: Person,
  profile: MatchProfile,
): Promise<string[]> {
  if (profile.surnames.length === 0) return profile.givenNames.map(([{ text }]) => text);
  const getToken = getTokenCache(tree);
  const spellings = (await nameLookup.listSurnames()).filter((surname) =>
    profile.surnames.some((token) => compareTokens(token, getToken(surname)) !== 'different'),
  );
  const ownSurnames = person.names.flatMap(({ surname }) => (surname ? foldText(surname) : []));
  return uniq([...ownSurnames, ...spellings]).slice(0, MAX_SPELLING_COUNT);
}

/** Returns the ids of the persons whose indexed names and birth fit `person` best. */
async function findCandidatesByName(
  tree: Tree,
  nameLookup: NameLookup,
  person: Person,
): Promise<string[]> {
  const profile = new ProfileBuilder().buildProfile(person, {});
  const birthDays = profile.birth?.days;
  const names = await nameLookup.findNames(
    await listSearchTexts(tree, nameLookup, person, profile),
    birthDays && [birthDays[0] - BIRTH_MARGIN_DAYS, birthDays[1] + BIRTH_MARGIN_DAYS],
  );
  const getToken = getTokenCache(tree);
  const givenWords = profile.givenNames.flat();
  const entries = names.map(({ id, searchText, birthDay }) => {
    const words = splitWords(searchText).map((word) => getToken(word));
    const nameWeight = givenWords.reduce(
      (sum, given) => sum + Math.max(0, ...words.map((word) => weighGivenWords(given, word))),
      0,
    );
    const gap =
      birthDays && birthDay !== null
        ? getDayGap(birthDays, [birthDay, birthDay])
        : BIRTH_MARGIN_DAYS / 2;
    return { id, nameWeight, rank: gap / DAYS_PER_YEAR - nameWeight };
  });
  const fittingEntries = entries.filter(
    ({ nameWeight }) => nameWeight > 0 || givenWords.length === 0,
  );
  return sortBy(fittingEntries, 'rank')
    .slice(0, SHORTLIST_SIZE)
    .map(({ id }) => id);
}

/** Finds those whom a surname would miss, such as a wife recorded under her married name. */
async function findCandidatesByRelatives(
  tree: Tree,
  nameLookup: NameLookup,
  candidate: MatchSubject,
): Promise<string[]> {
  const { person, parents = [], partners = [], children = [] } = candidate;
  const relativeIds = [...parents, ...partners, ...children].map(({ id }) => id);
  const personIds = (await tree.queries.getFamilies(relativeIds)).flatMap(getMemberIds);
  for (const partner of person.sex === 'm' ? [] : partners) {
    const partnerIds = await findCandidatesByName(tree, nameLookup, partner);
    const unions = await tree.queries.getFamilies(partnerIds, ['partner']);
    personIds.push(...unions.flatMap(getPartnerIds));
  }
  return personIds;
}

/** Returns the tree's best matches for `candidate`, best first. It loads only a shortlist of persons. */
export async function findMatches(
  tree: Tree,
  candidate: MatchSubject,
  { limit = 5, minScore = WEAK_MATCH_SCORE, nameLookup = tree.names }: MatchOptions = {},
): Promise<TreeMatch[]> {
  const personIds = uniq([
    ...(await findCandidatesByName(tree, nameLookup, candidate.person)),
    ...(await findCandidatesByRelatives(tree, nameLookup, candidate)),
  ]).filter((id) => id !== candidate.person.id);
  const builder = new ProfileBuilder();
  const profile = builder.buildSubjectProfile(candidate);
  const matches = Array.from((await loadMatchSubjects(tree, personIds)).values(), (subject) => ({
    ...scoreProfiles(builder.buildSubjectProfile(subject), profile),
    subject,
  }));
  return matches
    .filter(({ score }) => score >= minScore)
    .sort((a, b) => b.weight - a.weight)
    .slice(0, limit);
}
