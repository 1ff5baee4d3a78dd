import maxBy from 'lodash/maxBy';
import type { PersonName } from '../model/person';
import { foldText } from '../text/fold';
import { decodeEntities } from './html-entities';
import { NameMatcher, type NameMatch } from './name-matcher';
import { endsClause } from './name-punctuation';
import { splitWords, type Word } from './name-words';
import { hasRelationWord } from './relation-words';

/** How many words on each side of a match can belong to a longer name. */
const CONTEXT_WORD_COUNT = 6;
const MIN_STEM_LENGTH = 3;
/** Inflection replaces at most this many letters of a surname. */
const MAX_REPLACED_LENGTH = 2;
const UMLAUT_TRANSLITERATION = /([aou])e/g;
const COLUMN_OR_LINE_BREAK = /[\t\n]| {2}/;

/** Returns the start of the matched surname, which its inflections share. */
function getSurnameStem({ surname }: NameMatch): string {
  const word = maxBy(surname.wordKeys, 'length') ?? '';
  return word.slice(0, Math.max(MIN_STEM_LENGTH, word.length - MAX_REPLACED_LENGTH));
}

/** Returns the search that finds the persons whom the words of `match` can mean too. */
export function getNamesakeSearch(match: NameMatch): string {
  // The two terms "mu ll" find Müller and Mueller.
  return getSurnameStem(match).replace(UMLAUT_TRANSLITERATION, '$1 ');
}

function getWordStart(word: string): string {
  return word.slice(0, 2);
}

function removeTransliteration(foldedText: string): string {
  return foldedText.replace(UMLAUT_TRANSLITERATION, '$1');
}

/** Tells whether nothing but a space or an initial's period separates the words in the range. */
function isUnbroken(words: readonly Word[], firstIndex: number, lastIndex: number): boolean {
  return !words
    .slice(firstIndex, lastIndex)
    .some((word) => endsClause(word) || COLUMN_OR_LINE_BREAK.test(word.separatorAfter));
}

/** Tells whether `visible` reads the words of `match` at least as closely, or as part of a longer name. */
function coversMatch(words: readonly Word[], visible: NameMatch, match: NameMatch): boolean {
  if (visible.start > match.start || visible.end < match.end) return false;
  if (visible.isInflected && !match.isInflected) return false;
  if (visible.start === match.start && visible.end === match.end)
    return visible.rank >= match.rank || visible.isInflected !== match.isInflected;
  const addedWords = [
    ...words.slice(visible.firstIndex, match.firstIndex),
    ...words.slice(match.lastIndex + 1, visible.lastIndex + 1),
  ];
  return (
    !addedWords.some(({ text }) => hasRelationWord(text)) &&
    isUnbroken(words, visible.firstIndex, match.firstIndex) &&
    isUnbroken(words, match.lastIndex, visible.lastIndex)
  );
}

/** Tells whether `match` only joins the end of `visible` to the next clause, as in "Tom Berg, A. Smith". */
function straddlesNameEnd(words: readonly Word[], visible: NameMatch, match: NameMatch): boolean {
  return (
    match.isSurnameFirst &&
    !visible.isSurnameFirst &&
    visible.firstIndex < match.firstIndex &&
    visible.lastIndex >= match.firstIndex &&
    visible.lastIndex < match.lastIndex &&
    isUnbroken(words, visible.firstIndex, visible.lastIndex) &&
    !isUnbroken(words, visible.lastIndex, visible.lastIndex + 1)
  );
}

/** In the list "Berg, Tom Berg, Anna", "Tom" belongs to the surname before it. */
function startsInInvertedName({ firstIndex }: NameMatch, matches: readonly NameMatch[]): boolean {
  return matches.some(
    (other) =>
      other.isSurnameFirst && other.firstIndex < firstIndex && other.lastIndex >= firstIndex,
  );
}

/** The names of visible persons. A name is indexed only once a similar private name occurs in a text. */
export class Namesakes {
  private readonly matcher = new NameMatcher();
  /** Maps the start of a word to the word, and the word to the names that have it. */
  private readonly unindexedNames = new Map<string, Map<string, PersonName[]>>();
  private readonly indexedStems = new Set<string>();

  addName({ id, given, nickname, surnamePrefix, surname, suffix }: PersonName): void {
    if (this.indexedStems.size > 0) this.indexedStems.clear();
    const name = { id, given, nickname, surnamePrefix, surname, suffix };
    const text = decodeEntities([given, surnamePrefix, surname].join(' '));
    for (const word of splitWords(removeTransliteration(foldText(text)))) {
      const namesByWord =
        this.unindexedNames.get(getWordStart(word)) ?? new Map<string, PersonName[]>();
      const names = namesByWord.get(word) ?? [];
      names.push(name);
      this.unindexedNames.set(getWordStart(word), namesByWord.set(word, names));
    }
  }

  /** Tells whether the words of `privateMatch`, which lie in `textWords`, can mean a visible person. */
  hasNamesake(textWords: readonly Word[], privateMatch: NameMatch): boolean {
    const { firstIndex, lastIndex, surname, isSingleWord } = privateMatch;
    this.indexNames(removeTransliteration(getSurnameStem(privateMatch)));
    if (isSingleWord) return this.matcher.hasWord(surname.key);

    const offset = Math.max(0, firstIndex - CONTEXT_WORD_COUNT);
    const words = textWords.slice(offset, lastIndex + 1 + CONTEXT_WORD_COUNT);
    const match = {
      ...privateMatch,
      firstIndex: firstIndex - offset,
      lastIndex: lastIndex - offset,
    };
    const visibleMatches = this.matcher.findMatchesInWords(words);
    return visibleMatches.some(
      (visible) =>
        coversMatch(words, visible, match) ||
        (straddlesNameEnd(words, visible, match) && !startsInInvertedName(visible, visibleMatches)),
    );
  }

  /** Indexes the names that have a word starting with `stem`. */
  private indexNames(stem: string): void {
    const namesByWord = this.unindexedNames.get(getWordStart(stem));
    if (!namesByWord || this.indexedStems.has(stem)) return;
    this.indexedStems.add(stem);
    for (const [word, names] of namesByWord) {
      if (!word.startsWith(stem)) continue;
      for (const name of names) this.matcher.addName(name);
      namesByWord.delete(word);
    }
  }
}
