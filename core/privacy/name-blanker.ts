import type { Job } from '../jobs/job';
import type { Person } from '../model/person';
import type { Tree } from '../store/tree';
import type { Exclusions } from './exclusions';
import { getFullNameKeys } from './name-matcher';

/** Beyond this many searches for namesakes, one pass over all persons costs less. */
const MAX_NAMESAKE_SEARCHES = 30;

const GEDCOM_POINTER = /@([^@\s]+)@/g;
/** Without closing brackets, the rest of the text is private. */
const BRACKETED_TEXT = /\[\[[^]*?(?:\]\]+|$)/g;

/** Blanks the names of hidden and masked persons, except those that a visible person bears too. */
export class NameBlanker {
  private readonly visibleKeys = new Set<string>();
  private readonly searchedKeys = new Set<string>();
  private unsearchedKeys = new Set<string>();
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
      const keys = new Set<string>();
      this.unsearchedKeys = keys;
      const output = transform(input);
      if (keys.size === 0) return output;
      await this.findNamesakes(keys);
    }
  }

  /** Blanks `[[text]]` in a tree from a program that marks private text so. */
  blankBracketedText(text: string): string {
    return this.exclusions.hasBracketedText ? text.replace(BRACKETED_TEXT, this.placeholder) : text;
  }

  /** `minWordCount` 2 spares text that equals a one-word name, such as the place "Virginia" or the month "Jan". */
  blankText(storedText: string, minWordCount = 1): string {
    if (!this.exclusions.isRestricted) return storedText;
    const text = this.blankBracketedText(storedText);
    let blanked = '';
    let offset = 0;
    for (const { key, start, end } of this.exclusions.privateNames.findMatches(text)) {
      if (this.visibleKeys.has(key) || key.split(' ').length < minWordCount) continue;
      if (!this.hasReadAllNames && !this.searchedKeys.has(key)) this.unsearchedKeys.add(key);
      if (start >= offset) blanked += text.slice(offset, start) + this.placeholder;
      offset = Math.max(offset, end);
    }
    return (blanked + text.slice(offset)).replace(GEDCOM_POINTER, (pointer, importedId: string) =>
      this.exclusions.privateImportedIds.has(importedId) ? this.placeholder : pointer,
    );
  }

  private async findNamesakes(keys: ReadonlySet<string>): Promise<void> {
    if (this.searchedKeys.size + keys.size > MAX_NAMESAKE_SEARCHES) {
      for await (const page of this.tree.readPages('person')) await this.addVisibleNames(page);
      this.hasReadAllNames = true;
      return;
    }
    for (const key of keys) {
      await this.addVisibleNames(
        await this.tree.queries.listRecords('person', { search: key, limit: -1 }),
      );
      this.searchedKeys.add(key);
    }
  }

  private async addVisibleNames(persons: readonly Person[]): Promise<void> {
    for (const person of persons) {
      if (person.hiddenFromExport || this.exclusions.isWithheld(person.id)) continue;
      const keys = person.names.filter((name) => !name.hiddenFromExport).flatMap(getFullNameKeys);
      // A one-word name counts as borne by everyone who has that word in a name.
      for (const key of [...keys, ...(keys[0]?.split(' ') ?? [])]) this.visibleKeys.add(key);
    }
    await this.job.reportProgress(1);
  }
}
