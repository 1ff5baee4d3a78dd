import type { Job } from '../jobs/job';
import type { Person } from '../model/person';
import type { Tree } from '../store/tree';
import type { Exclusions } from './exclusions';
import { createOffsetConverter, decodeEntities } from './html-entities';
import type { NameMatch } from './name-matcher';
import { locateWords } from './name-words';
import { getNamesakeSearch, Namesakes } from './namesakes';

/** Beyond this many searches for namesakes, one pass over all persons costs less. */
const MAX_NAMESAKE_SEARCHES = 30;

const GEDCOM_POINTER = /@([^@\s]+)@/g;
/** Without closing brackets, the rest of the text is private. */
const BRACKETED_TEXT = /\[\[[^]*?(?:\]\]+|$)/g;

/** Tells whether `match` consists of whole jurisdictions of `placeName`, as "Richmond, Virginia" does. */
function spansJurisdictions({ start, end }: NameMatch, placeName: string): boolean {
  return (
    placeName.slice(start, end).includes(',') &&
    /(?:^|,) *$/.test(placeName.slice(0, start)) &&
    /^\.? *(?:,|$)/.test(placeName.slice(end))
  );
}

/** Tells whether `match`, found in `text`, means something other than a person. */
type MatchExemption = (match: NameMatch, text: string) => boolean;

/** Blanks the names of hidden and masked persons, except where the words can mean a visible person. */
export class NameBlanker {
  private readonly visibleNames = new Namesakes();
  private readonly completedSearches = new Set<string>();
  private pendingSearches = new Set<string>();
  private hasReadAllNames = false;

  constructor(
    private readonly tree: Tree,
    private readonly exclusions: Exclusions,
    private readonly placeholder: string,
    private readonly job: Job,
  ) {}

  /**
   * Returns `transform(await load())`, where `transform` calls `blankText`. Namesakes are looked up
   * only for the names that occur in a text, so both steps run again after such a look-up.
   */
  async runWithNamesakes<Input, Output>(
    load: () => Promise<Input>,
    transform: (input: Input) => Output,
  ): Promise<Output> {
    for (;;) {
      const input = await load();
      const searches = new Set<string>();
      this.pendingSearches = searches;
      const output = transform(input);
      if (searches.size === 0) return output;
      await this.findNamesakes(searches);
    }
  }

  /** Blanks `[[text]]` in a tree from a program that marks private text so. */
  blankBracketedText(text: string): string {
    return this.exclusions.hasBracketedText ? text.replace(BRACKETED_TEXT, this.placeholder) : text;
  }

  /** `minWordCount` 2 spares text that equals a one-word name, such as the month "Jan". */
  blankText(storedText: string, minWordCount = 1): string {
    return this.blankMatches(storedText, ({ isSingleWord }) => isSingleWord && minWordCount > 1);
  }

  /** Spares the words that name a place and only resemble a name, such as "Virginia" and "Richmond, Virginia". */
  blankPlaceName(placeName: string): string {
    return this.blankMatches(
      placeName,
      (match, text) => match.isSingleWord || spansJurisdictions(match, text),
    );
  }

  private blankMatches(storedText: string, isExempt: MatchExemption): string {
    if (!this.exclusions.isRestricted) return storedText;
    const text = this.blankBracketedText(storedText);
    const matches = this.findPrivateNames(decodeEntities(text), isExempt);
    return this.replaceMatches(text, matches).replace(
      GEDCOM_POINTER,
      (pointer, importedId: string) =>
        this.exclusions.privateImportedIds.has(importedId) ? this.placeholder : pointer,
    );
  }

  private findPrivateNames(text: string, isExempt: MatchExemption): NameMatch[] {
    const matches = this.exclusions.privateNames
      .findMatches(text)
      .filter((match) => !isExempt(match, text));
    if (matches.length === 0) return matches;
    for (const search of this.hasReadAllNames ? [] : matches.map(getNamesakeSearch)) {
      if (!this.completedSearches.has(search)) this.pendingSearches.add(search);
    }
    const words = locateWords(text);
    return matches.filter((match) => !this.visibleNames.hasNamesake(words, match));
  }

  /** The offsets of `matches` refer to `decodeEntities(text)`. */
  private replaceMatches(text: string, matches: readonly NameMatch[]): string {
    if (matches.length === 0) return text;
    const convertOffset = createOffsetConverter(text);
    let blanked = '';
    let offset = 0;
    for (const match of matches) {
      const start = convertOffset(match.start);
      if (start >= offset) blanked += text.slice(offset, start) + this.placeholder;
      offset = Math.max(offset, convertOffset(match.end));
    }
    return blanked + text.slice(offset);
  }

  private async findNamesakes(searches: ReadonlySet<string>): Promise<void> {
    if (this.completedSearches.size + searches.size > MAX_NAMESAKE_SEARCHES) {
      for await (const page of this.tree.readPages('person')) await this.addVisibleNames(page);
      this.hasReadAllNames = true;
      return;
    }
    for (const search of searches) {
      await this.addVisibleNames(
        await this.tree.queries.listRecords('person', { search, limit: -1 }),
      );
      this.completedSearches.add(search);
    }
  }

  private async addVisibleNames(persons: readonly Person[]): Promise<void> {
    for (const person of persons) {
      if (person.hiddenFromExport || this.exclusions.isWithheld(person.id)) continue;
      for (const name of person.names) {
        if (!name.hiddenFromExport) this.visibleNames.addName(name);
      }
    }
    await this.job.reportProgress(1);
  }
}
