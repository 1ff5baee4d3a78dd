import { MONTH_WORDS } from '../dates/date-words';
import type { PersonName } from '../model/person';
import { foldText } from '../text/fold';
import { FORM_RANKS } from './name-forms';
import { NameIndex, NO_GIVEN_FORM, type IndexedName } from './name-index';
import { haveMatchingInflections } from './name-inflections';
import { endsClause, isInitial, isWrittenAsName } from './name-punctuation';
import {
  locateWords,
  splitWords,
  startsInLowerCase,
  type Word,
  type WordRange,
} from './name-words';
import type { Phrase } from './phrase-index';

/** Shorter one-word names are initials or placeholders such as "NN". */
const MIN_SINGLE_WORD_LENGTH = 3;
const MAX_CACHED_TEXTS = 10_000;

/** A word for "née". */
const BIRTH_NAME_MARK = /^(?:nee|geb|geborene|nata|nacida)$/;
const PATRONYMIC = /^.{2,}(?:ич|[оеіє]вн|ичн)(?:[ауеыиі]|ем|ои)?$/;
const OPENING_QUOTE = /^ ["'“‘„«]$/;
const CLOSING_QUOTE = /^["'”’“»] $/;
const NUMBER = /^\d+$/;
const DATE_SEPARATOR = /^(?:\.? |-)$/;

export interface NameMatch extends IndexedName, WordRange {
  start: number;
  end: number;
  isInflected: boolean;
  isSurnameFirst: boolean;
  /** Whether the recorded name is one word, such as "Virginia". */
  isSingleWord: boolean;
}

/** As in "Anna Berg", "Anna née Berg" and "Anna Olsen née Berg". */
type PairLayout = 'adjacent' | 'aroundInfix' | 'aroundMarriedName';

/** Words that spell an indexed name. Their case and punctuation are not yet checked. */
type Candidate = { name: IndexedName; surname: Phrase } & (
  { layout: 'joined' | 'singlePart'; given?: undefined } | { layout: PairLayout; given: Phrase }
);

function isSingleWord({ layout, name }: Candidate): boolean {
  return layout === 'singlePart' && name.surname.wordKeys.length === 1;
}

function isInflected({ given, surname }: Candidate): boolean {
  return Boolean(given?.inflection ?? surname.inflection);
}

function isMonthInDate(words: readonly Word[], index: number): boolean {
  const { text, separatorBefore, separatorAfter } = words[index];
  const isDatePart = (word: Word | undefined, separator: string): boolean =>
    NUMBER.test(word?.text ?? '') && DATE_SEPARATOR.test(separator);
  return (
    MONTH_WORDS.has(foldText(text)) &&
    (isDatePart(words[index - 1], separatorBefore) || isDatePart(words[index + 1], separatorAfter))
  );
}

/** A person recorded as "Will" or "May" must not blank the ordinary word. */
function isOrdinaryWord(words: readonly Word[], { key, inflection, firstIndex }: Phrase): boolean {
  if (inflection || key.length < MIN_SINGLE_WORD_LENGTH) return true;
  return startsInLowerCase(words[firstIndex].text) || isMonthInDate(words, firstIndex);
}

function isBirthNameMark(word: string | undefined): boolean {
  return word !== undefined && BIRTH_NAME_MARK.test(foldText(word));
}

/** Accepts "née", a patronymic, a nickname in quotes and, for a person recorded without a middle name, an initial. */
function isInfix(words: readonly Word[], index: number, { rank }: IndexedName): boolean {
  const { text, separatorBefore, separatorAfter } = words[index];
  if (isBirthNameMark(text) || PATRONYMIC.test(foldText(text))) return true;
  if (OPENING_QUOTE.test(separatorBefore) && CLOSING_QUOTE.test(separatorAfter)) return true;
  const isOneClause = !endsClause(words[index - 1]) && !endsClause(words[index]);
  return rank === FORM_RANKS.full && isOneClause && isInitial(words, index);
}

function isMention(words: readonly Word[], candidate: Candidate): boolean {
  const { layout, name, given, surname } = candidate;
  switch (layout) {
    case 'joined':
      return true;
    case 'singlePart':
      return !isSingleWord(candidate) || !isOrdinaryWord(words, surname);
    case 'aroundInfix':
      return isInfix(words, given.lastIndex + 1, name);
    case 'aroundMarriedName':
      return (
        !endsClause(words[given.lastIndex]) && !startsInLowerCase(words[given.lastIndex + 1].text)
      );
    case 'adjacent': {
      const isUnmistakable = name.rank > FORM_RANKS.partial && !isInflected(candidate);
      return isUnmistakable || isWrittenAsName(words, given, surname);
    }
  }
}

function createMatch(words: readonly Word[], candidate: Candidate): NameMatch {
  const { layout, name, surname, given = surname } = candidate;
  const firstIndex = Math.min(given.firstIndex, surname.firstIndex);
  const lastIndex = Math.max(given.lastIndex, surname.lastIndex);
  return {
    surname: name.surname,
    rank: layout === 'aroundInfix' ? FORM_RANKS.partial : name.rank,
    firstIndex,
    lastIndex,
    start: words[firstIndex].start,
    end: words[lastIndex].end,
    isInflected: isInflected(candidate),
    isSurnameFirst: surname.firstIndex < given.firstIndex,
    isSingleWord: isSingleWord(candidate),
  };
}

function listMatches(words: readonly Word[], candidates: Candidate[]): NameMatch[] {
  return candidates
    .filter((candidate) => isMention(words, candidate))
    .map((candidate) => createMatch(words, candidate))
    .sort((a, b) => a.start - b.start);
}

/**
 * Finds names in free text, ignoring case and accents. A match is a form of the given names beside a
 * form of the surname, in either order. The time per word does not depend on the number of names.
 */
export class NameMatcher {
  private readonly index = new NameIndex();
  /** Citations and imported details repeat, and an export filters a record more than once. */
  private readonly textsWithoutNames = new Set<string>();

  addName(name: PersonName): void {
    if (this.textsWithoutNames.size > 0) this.textsWithoutNames.clear();
    this.index.addName(name);
  }

  /** Adds a name that its bearer probably uses, though no record states it. */
  addInferredName(name: PersonName): void {
    if (this.textsWithoutNames.size > 0) this.textsWithoutNames.clear();
    this.index.addInferredName(name);
  }

  /** Tells whether any name has the word `foldedWord`. */
  hasWord(foldedWord: string): boolean {
    return this.index.hasWord(foldedWord);
  }

  /** Returns every occurrence, ordered by `start`. Occurrences can overlap. */
  findMatches(text: string): NameMatch[] {
    if (this.index.isEmpty || this.textsWithoutNames.has(text)) return [];
    const candidates = this.findCandidates(splitWords(text));
    if (candidates.length > 0) return listMatches(locateWords(text), candidates);
    if (this.textsWithoutNames.size >= MAX_CACHED_TEXTS) this.textsWithoutNames.clear();
    this.textsWithoutNames.add(text);
    return [];
  }

  findMatchesInWords(words: readonly Word[]): NameMatch[] {
    return listMatches(words, this.findCandidates(words.map(({ text }) => text)));
  }

  private findCandidates(words: readonly string[]): Candidate[] {
    const candidates: Candidate[] = [];
    for (let index = 0; index < words.length; index++) {
      const { joinedName, startsSurname } = this.index.getAnalysis(words[index]);
      if (joinedName) {
        const surname = { key: joinedName.surname.key, firstIndex: index, lastIndex: index };
        candidates.push({ layout: 'joined', name: joinedName, surname });
      }
      if (!startsSurname) continue;
      for (const surname of this.index.findSurnames(words, index))
        candidates.push(...this.findCandidatesOfSurname(words, surname));
    }
    return candidates;
  }

  private findCandidatesOfSurname(words: readonly string[], surname: Phrase): Candidate[] {
    const candidates: Candidate[] = [];
    const singlePartName = this.index.findName(NO_GIVEN_FORM.key, surname.key);
    if (singlePartName) candidates.push({ layout: 'singlePart', name: singlePartName, surname });
    const addCandidates = (layout: PairLayout, givenPhrases: Phrase[]): void => {
      for (const given of givenPhrases) {
        const name = this.index.findName(given.key, surname.key);
        if (name && haveMatchingInflections(given, surname))
          candidates.push({ layout, name, given, surname });
      }
    };
    const { firstIndex, lastIndex } = surname;
    if (isBirthNameMark(words[firstIndex - 1]))
      addCandidates('aroundMarriedName', this.index.findGivenNamesEndingAt(words, firstIndex - 3));
    addCandidates('aroundInfix', this.index.findGivenNamesEndingAt(words, firstIndex - 2));
    addCandidates('adjacent', this.index.findGivenNamesEndingAt(words, firstIndex - 1));
    addCandidates('adjacent', this.index.findGivenNames(words, lastIndex + 1));
    return candidates;
  }
}
