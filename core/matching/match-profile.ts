import memoize from 'lodash/memoize';
import { getDayRange, type DayRange } from '../dates/day-range';
import { getBirthOrBaptism, getDeathOrBurial, type LifeEvent } from '../model/event';
import { isAnonymized } from '../model/names';
import type { Person, PersonName, Sex } from '../model/person';
import { isPlaceholderName } from '../text/placeholder-name';
import type { MatchSubject } from './match-subject';
import { createNameToken, splitWords, type NameToken } from './name-token';

export const RELATIVE_KINDS = ['parents', 'partners', 'children'] as const;
export type RelativeKind = (typeof RELATIVE_KINDS)[number];

/** A birth or a death. */
export interface VitalFact {
  days?: DayRange;
  /** The event is a baptism or a burial, which follows the day that it stands for. */
  isProxy: boolean;
  /** One token for each comma-separated part of the place name. */
  place?: NameToken[];
}

/** The compact form of a person that scoring reads. A whole tree of them fits in memory. */
export interface MatchProfile {
  id: string;
  sex: Sex;
  /** The given names of each of the person's names, and each nickname. */
  givenNames: NameToken[][];
  surnames: NameToken[];
  /** What tells namesakes apart, such as "jr" or "viii". */
  ordinal?: string;
  isAnonymized: boolean;
  birth?: VitalFact;
  death?: VitalFact;
  parents: MatchProfile[];
  partners: MatchProfile[];
  children: MatchProfile[];
}

const ORDINAL = /^(jr|sr|junior|senior|x{0,2}(ix|iv|v?i{1,3}|v)|x{1,2})$/;
const ORDINAL_ALIASES: Record<string, string> = { junior: 'jr', ii: 'jr', senior: 'sr', i: 'sr' };
const SURNAME_PARTICLES = new Set(
  'van von der den de del della di da dos du la le of zu'.split(' '),
);

/** A lone letter among the given names is an initial, not a number. */
function isRegnalNumber(word: string): boolean {
  return word.length > 1 && ORDINAL.test(word);
}

/** Builds profiles that share their tokens, so that each distinct word is encoded once. */
export class ProfileBuilder {
  private readonly getToken = memoize(createNameToken);

  private readonly getGivenTokens = memoize((given: string): NameToken[] => {
    if (isPlaceholderName(given)) return [];
    const words = splitWords(given).filter((word, index) => index === 0 || !isRegnalNumber(word));
    return words.map((word) => this.getToken(word));
  });

  /** Returns the whole surname as one token, then each part of a double name. */
  private readonly getSurnameTokens = memoize((surname: string): NameToken[] => {
    if (isPlaceholderName(surname)) return [];
    const words = splitWords(surname);
    const parts = words.filter((word) => word.length > 2 && !SURNAME_PARTICLES.has(word));
    return [...new Set([words.join(''), ...parts])].map((word) => this.getToken(word));
  });

  private readonly getRegnalNumber = memoize((given: string): string | undefined =>
    splitWords(given).slice(1).find(isRegnalNumber),
  );

  private readonly getPlaceTokens = memoize((placeName: string): NameToken[] | undefined => {
    const parts = placeName.split(',').map((part) => splitWords(part).join(''));
    const tokens = parts.filter(Boolean).map((part) => this.getToken(part));
    return tokens.length > 0 ? tokens : undefined;
  });

  /** Returns a profile without relatives. */
  buildProfile(person: Person, placeNames: MatchSubject['placeNames']): MatchProfile {
    const profile: MatchProfile = {
      id: person.id,
      sex: person.sex,
      givenNames: [],
      surnames: [],
      ordinal: undefined,
      isAnonymized: isAnonymized(person),
      birth: this.buildVitalFact(getBirthOrBaptism(person), placeNames),
      death: this.buildVitalFact(getDeathOrBurial(person), placeNames),
      parents: [],
      partners: [],
      children: [],
    };
    for (const name of person.names) this.addName(profile, name);
    return profile;
  }

  buildSubjectProfile({
    person,
    placeNames,
    parents,
    partners,
    children,
  }: MatchSubject): MatchProfile {
    const buildProfiles = (relatives: Person[] = []): MatchProfile[] =>
      relatives.map((relative) => this.buildProfile(relative, placeNames));
    return {
      ...this.buildProfile(person, placeNames),
      parents: buildProfiles(parents),
      partners: buildProfiles(partners),
      children: buildProfiles(children),
    };
  }

  private addName(profile: MatchProfile, name: PersonName): void {
    for (const given of [name.given, name.nickname]) {
      const tokens = this.getGivenTokens(given ?? '');
      if (tokens.length > 0 && !profile.givenNames.includes(tokens))
        profile.givenNames.push(tokens);
    }
    for (const token of this.getSurnameTokens(name.surname ?? '')) {
      if (!profile.surnames.includes(token)) profile.surnames.push(token);
    }
    const ordinal =
      splitWords(name.suffix).find((word) => ORDINAL.test(word)) ??
      this.getRegnalNumber(name.given ?? '');
    if (ordinal) profile.ordinal ??= ORDINAL_ALIASES[ordinal] ?? ordinal;
  }

  private buildVitalFact(
    event: LifeEvent | undefined,
    placeNames: MatchSubject['placeNames'],
  ): VitalFact | undefined {
    if (!event) return undefined;
    const placeName = event.placeId && placeNames[event.placeId];
    return {
      days: getDayRange(event.date),
      isProxy: event.type !== 'birth' && event.type !== 'death',
      place: placeName ? this.getPlaceTokens(placeName) : undefined,
    };
  }
}
