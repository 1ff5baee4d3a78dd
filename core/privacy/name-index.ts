import memoize from 'lodash/memoize';
import type { PersonName } from '../model/person';
import { foldText } from '../text/fold';
import {
  FORM_RANKS,
  getGivenKey,
  listGivenForms,
  listSinglePartForms,
  listSurnameForms,
  type NameForm,
} from './name-forms';
import { lemmatizeGivenName, lemmatizeSurname, type Reading } from './name-inflections';
import { PhraseIndex, type Phrase } from './phrase-index';

const MAX_JOINED_NAME_LENGTH = 60;
const MAX_GIVEN_WORD_COUNT = 20;
const MAX_CACHED_WORDS = 100_000;
const JOINED_INITIALS = /^[A-Z]{2,3}$/;

/** A name that lacks the given names or the surname is indexed as a surname with these given names. */
export const NO_GIVEN_FORM: NameForm = { wordKeys: [], key: '', rank: FORM_RANKS.full };

export interface IndexedName {
  surname: NameForm;
  /** One of `FORM_RANKS`. */
  rank: number;
}

/** What one word of a text can stand for. */
export interface WordAnalysis {
  givenReadings: Reading[];
  surnameReadings: Reading[];
  /** The name that the word spells without spaces, as in a file name or an e-mail address. */
  joinedName?: IndexedName;
  startsSurname: boolean;
}

interface SurnameEntry {
  surname: NameForm;
  ranksByGivenKey: Map<string, number>;
}

const ORDINARY_WORD: WordAnalysis = {
  givenReadings: [],
  surnameReadings: [],
  startsSurname: false,
};

/** Holds each pair of a form of the given names and a form of the surname, for many names. */
export class NameIndex {
  private readonly givenNames = new PhraseIndex(
    lemmatizeGivenName,
    (word) => this.getAnalysis(word).givenReadings,
  );
  private readonly surnames = new PhraseIndex(
    lemmatizeSurname,
    (word) => this.getAnalysis(word).surnameReadings,
  );
  private readonly entriesBySurnameKey = new Map<string, SurnameEntry>();
  private readonly analysesByWord = new Map<string, WordAnalysis>();

  private readonly indexGivenForms = memoize(
    (name: PersonName) => this.givenNames.addForms(listGivenForms(name)),
    ({ given = '', nickname }) => (nickname ? `${given}\n${nickname}` : given),
  );

  private readonly indexSurnameForms = memoize(
    (name: PersonName) => this.surnames.addForms(listSurnameForms(name)),
    ({ surnamePrefix, surname, suffix }) => [surnamePrefix, surname, suffix].join('\n'),
  );

  get isEmpty(): boolean {
    return this.entriesBySurnameKey.size === 0;
  }

  addName(name: PersonName): void {
    if (this.analysesByWord.size > 0) this.analysesByWord.clear();
    const givenForms = this.indexGivenForms(name);
    const surnameForms = this.indexSurnameForms(name);
    this.addPairs(givenForms, surnameForms);
    if (surnameForms.length === 0 || !givenForms.some(({ rank }) => rank === FORM_RANKS.full))
      this.addPairs([NO_GIVEN_FORM], this.surnames.addForms(listSinglePartForms(name)));
  }

  /** Adds a name that no record states. It has the lowest rank, and no partial forms of the given names. */
  addInferredName(name: PersonName): void {
    if (this.analysesByWord.size > 0) this.analysesByWord.clear();
    const givenForms = this.indexGivenForms(name)
      .filter(({ rank }) => rank > FORM_RANKS.partial)
      .map((form) => ({ ...form, rank: FORM_RANKS.partial }));
    this.addPairs(givenForms, this.indexSurnameForms(name));
  }

  /** Tells whether any name has the word `wordKey`. */
  hasWord(wordKey: string): boolean {
    return this.givenNames.hasWord(wordKey) || this.surnames.hasWord(wordKey);
  }

  findSurnames(words: readonly string[], firstIndex: number): Phrase[] {
    return this.surnames
      .findPhrases(words, firstIndex)
      .filter(({ key }) => this.entriesBySurnameKey.has(key));
  }

  findGivenNames(words: readonly string[], firstIndex: number): Phrase[] {
    return this.givenNames.findPhrases(words, firstIndex);
  }

  findGivenNamesEndingAt(words: readonly string[], lastIndex: number): Phrase[] {
    const phrases: Phrase[] = [];
    for (let index = lastIndex; index >= 0 && index > lastIndex - MAX_GIVEN_WORD_COUNT; index--) {
      if (this.getAnalysis(words[index]).givenReadings.length === 0) break;
      phrases.push(...this.findGivenNames(words, index));
    }
    return phrases.filter((phrase) => phrase.lastIndex === lastIndex);
  }

  findName(givenKey: string, surnameKey: string): IndexedName | undefined {
    const entry = this.entriesBySurnameKey.get(surnameKey);
    const rank = entry?.ranksByGivenKey.get(givenKey);
    return entry && rank !== undefined ? { surname: entry.surname, rank } : undefined;
  }

  getAnalysis(word: string): WordAnalysis {
    let analysis = this.analysesByWord.get(word);
    if (!analysis) {
      if (this.analysesByWord.size >= MAX_CACHED_WORDS) this.analysesByWord.clear();
      analysis = this.analyzeWord(word);
      this.analysesByWord.set(word, analysis);
    }
    return analysis;
  }

  private addPairs(givenForms: readonly NameForm[], surnameForms: readonly NameForm[]): void {
    for (const surname of surnameForms) {
      let entry = this.entriesBySurnameKey.get(surname.key);
      if (!entry) {
        entry = { surname, ranksByGivenKey: new Map() };
        this.entriesBySurnameKey.set(surname.key, entry);
      }
      for (const given of givenForms) {
        const rank = Math.min(given.rank, surname.rank);
        if (rank > (entry.ranksByGivenKey.get(given.key) ?? -1))
          entry.ranksByGivenKey.set(given.key, rank);
      }
    }
  }

  private findJoinedName(foldedWord: string): IndexedName | undefined {
    if (foldedWord.length > MAX_JOINED_NAME_LENGTH) return undefined;
    for (let index = 2; index < foldedWord.length - 1; index++) {
      const head = foldedWord.slice(0, index);
      const tail = foldedWord.slice(index);
      // The last letter of `head` can be a middle initial.
      const name =
        this.findName(head, tail) ?? this.findName(tail, head) ?? this.findName(`${head}.`, tail);
      if (name) return name;
    }
    return undefined;
  }

  private analyzeWord(word: string): WordAnalysis {
    const foldedWord = foldText(word);
    if (!this.givenNames.canStartWord(foldedWord) && !this.surnames.canStartWord(foldedWord))
      return ORDINARY_WORD;
    const givenReadings = this.givenNames.listReadings(getGivenKey(word));
    if (JOINED_INITIALS.test(word))
      givenReadings.push(...this.givenNames.listReadings([...word].map(getGivenKey).join('')));
    const surnameReadings = this.surnames.listReadings(foldedWord);
    return {
      givenReadings,
      surnameReadings,
      startsSurname: surnameReadings.some(({ key }) => this.surnames.hasPrefix(key)),
      joinedName: this.findJoinedName(foldedWord),
    };
  }
}
