import type { GedcomEncoding } from './encodings';
import { composeAnselMarks } from './syntax/character-tables';

const SAMPLE_COUNT = 5;
const MAX_SAMPLE_LENGTH = 60;
/** The search for names ends after this many texts with non-ASCII characters. */
const MAX_SEARCHED_TEXTS = 5000;
const NON_ASCII = /[^\0-\x7f\ufeff]/;
/** A line that CONC continues is left out, since it can end inside a character. */
const VALUE_LINE =
  /^([ \t]*\d+ (?:@[^@\r\n]+@ )?(?!CONC)(\w+) )([^\r\n]+)(?=[\r\n])(?!\s+\d+ CONC)/gim;

/** Shortens the decoded value of a GEDCOM line to the part around its first non-ASCII character. */
export function formatSample(value: string, encoding: GedcomEncoding): string {
  const text = (encoding === 'ansel' ? composeAnselMarks(value) : value)
    .replace(/[/ ]+/g, ' ')
    .trim();
  const start =
    text.length > MAX_SAMPLE_LENGTH
      ? Math.max(0, text.search(NON_ASCII) - MAX_SAMPLE_LENGTH / 2)
      : 0;
  const end = start + MAX_SAMPLE_LENGTH;
  return (start > 0 ? '…' : '') + text.slice(start, end) + (end < text.length ? '…' : '');
}

/** Collects a few distinct values with non-ASCII characters from GEDCOM text: names, or else other values. */
export class NameSampler<Sample> {
  private readonly names = new Map<string, Sample>();
  private readonly otherValues = new Map<string, Sample>();
  private searchedTextCount = 0;

  get isComplete(): boolean {
    return this.names.size === SAMPLE_COUNT || this.searchedTextCount === MAX_SEARCHED_TEXTS;
  }

  /** `createSample` receives a value and its offset in `text`. */
  addText(text: string, createSample: (value: string, offset: number) => Sample): void {
    if (this.isComplete || !NON_ASCII.test(text)) return;
    this.searchedTextCount++;
    for (const { 1: prefix, 2: tag, 3: value, index } of text.matchAll(VALUE_LINE)) {
      const samples = tag.toUpperCase() === 'NAME' ? this.names : this.otherValues;
      if (samples.size < SAMPLE_COUNT && NON_ASCII.test(value))
        samples.set(value, createSample(value, index + prefix.length));
    }
  }

  getSamples(): Sample[] {
    return [...(this.names.size > 0 ? this.names : this.otherValues).values()];
  }
}
