import memoize from 'lodash/memoize';
import uniq from 'lodash/uniq';
import { MAX_DAY, MIN_DAY, type DayRange } from '../dates/day-range';
import type { Job } from '../jobs/job';
import type { IndexedName, NameQueries } from '../store/name-queries';
import type { Tree } from '../store/tree';

export type NameLookup = Pick<NameQueries, 'listSurnames' | 'findNames'>;

/** A tree's name index in memory, read once for a batch of searches. It does not follow edits. */
export class NameSnapshot implements NameLookup {
  private readonly namesByWord = new Map<string, IndexedName[]>();

  /** Searches the distinct words, of which a tree has far fewer than persons. */
  private readonly findNamesWithText = memoize((foldedText: string): IndexedName[] => {
    const [firstWord] = foldedText.split(' ');
    return Array.from(this.namesByWord.keys())
      .filter((word) => word.includes(firstWord))
      .flatMap((word) => this.namesByWord.get(word) ?? [])
      .filter(({ searchText }) => searchText.includes(foldedText));
  });

  private constructor(private readonly surnames: string[]) {}

  static async load(tree: Tree, job: Job): Promise<NameSnapshot> {
    const snapshot = new NameSnapshot(await tree.names.listSurnames());
    for await (const page of tree.names.readNamePages()) {
      for (const name of page) snapshot.addName(name);
      await job.reportProgress(0);
    }
    return snapshot;
  }

  async listSurnames(): Promise<string[]> {
    return this.surnames;
  }

  async findNames(
    foldedTexts: readonly string[],
    [firstDay, lastDay]: DayRange = [MIN_DAY, MAX_DAY],
  ): Promise<IndexedName[]> {
    const fitsBirthDays = ({ birthDay }: IndexedName): boolean =>
      birthDay === null || (birthDay >= firstDay && birthDay <= lastDay);
    return uniq(foldedTexts.flatMap((text) => this.findNamesWithText(text).filter(fitsBirthDays)));
  }

  private addName(name: IndexedName): void {
    for (const word of new Set(name.searchText.split(' '))) {
      const names = this.namesByWord.get(word);
      if (names) names.push(name);
      else this.namesByWord.set(word, [name]);
    }
  }
}
