import type { NameForm } from './name-forms';
import type { Lemmatizer, Reading } from './name-inflections';
import type { WordRange } from './name-words';

/** Consecutive words of a text that spell a form, or its leading words. */
export interface Phrase extends Reading, WordRange {}

const WORD_START_LENGTH = 3;
/** Inflection can change the start of a word this short, as in "Oldze" for Olga. */
const MAX_SHORT_WORD_LENGTH = 5;

/** The forms of many given names, or of many surnames. */
export class PhraseIndex {
  private readonly wordKeys = new Set<string>();
  private readonly wordStarts = new Set<string>();
  /** The key of every leading word sequence of every form, the whole forms included. */
  private readonly prefixKeys = new Set<string>();

  /** `getReadings` returns the cached result of `listReadings` for a word of a text. */
  constructor(
    private readonly lemmatizeWord: Lemmatizer,
    private readonly getReadings: (word: string) => readonly Reading[],
  ) {}

  /** Returns `forms`. */
  addForms(forms: NameForm[]): NameForm[] {
    for (const { wordKeys } of forms) {
      let prefixKey = '';
      for (const wordKey of wordKeys) {
        prefixKey += wordKey;
        this.wordKeys.add(wordKey);
        this.wordStarts.add(wordKey.slice(0, WORD_START_LENGTH));
        this.prefixKeys.add(prefixKey);
      }
    }
    return forms;
  }

  hasWord(wordKey: string): boolean {
    return this.wordKeys.has(wordKey);
  }

  hasPrefix(key: string): boolean {
    return this.prefixKeys.has(key);
  }

  /** Rules out most words that neither inflect an indexed word nor start with one. */
  canStartWord(foldedWord: string): boolean {
    return (
      foldedWord.length <= MAX_SHORT_WORD_LENGTH ||
      this.wordStarts.has(foldedWord.slice(0, WORD_START_LENGTH)) ||
      this.hasWord(foldedWord.slice(0, 2)) ||
      this.hasWord(foldedWord[0])
    );
  }

  /** Lists the indexed words that `wordKey` equals or inflects. */
  listReadings(wordKey: string): Reading[] {
    if (!this.canStartWord(wordKey)) return [];
    const readings = this.lemmatizeWord(wordKey).filter(({ key }) => this.hasWord(key));
    if (this.hasWord(wordKey) || this.hasPrefix(wordKey)) readings.push({ key: wordKey });
    return readings;
  }

  /** Lists the phrases that start at `words[firstIndex]`. */
  findPhrases(words: readonly string[], firstIndex: number): Phrase[] {
    const phrases: Phrase[] = [{ key: '', firstIndex, lastIndex: firstIndex - 1 }];
    // The loop also visits the phrases that it appends.
    for (const prefix of phrases) {
      const lastIndex = prefix.lastIndex + 1;
      if (lastIndex === words.length) continue;
      for (const reading of this.getReadings(words[lastIndex])) {
        const key = prefix.key + reading.key;
        const inflection = reading.inflection ?? prefix.inflection;
        if (!this.hasPrefix(key)) continue;
        if (!phrases.some((phrase) => phrase.key === key && phrase.inflection === inflection))
          phrases.push({ key, inflection, firstIndex, lastIndex });
      }
    }
    return phrases.slice(1);
  }
}
