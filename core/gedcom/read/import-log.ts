import orderBy from 'lodash/orderBy';
import truncate from 'lodash/truncate';
import type { ImportProblem, ImportProblemKind, ImportReceipt } from '../import-receipt';
import { MAX_LISTED_PROBLEMS } from '../limits';

const MAX_EXCERPT_LENGTH = 80;

/** Collects what the receipt reports. */
export class ImportLog {
  /** The person that the record being read is about. */
  currentPersonId: string | undefined;
  private readonly problems: ImportProblem[] = [];
  private readonly unreadCounts = new Map<string, number>();
  private problemCount = 0;

  addProblem(
    kind: ImportProblemKind,
    line: number,
    text: string,
    personId = this.currentPersonId,
  ): void {
    if (++this.problemCount > MAX_LISTED_PROBLEMS) return;
    const excerpt = truncate(text.slice(0, 2 * MAX_EXCERPT_LENGTH).trim(), {
      length: MAX_EXCERPT_LENGTH,
      omission: '…',
    });
    this.problems.push({ kind, line, text: excerpt, personId });
  }

  countUnreadTag(tag: string): void {
    this.unreadCounts.set(tag, (this.unreadCounts.get(tag) ?? 0) + 1);
  }

  getSummary(): Pick<ImportReceipt, 'problems' | 'problemCount' | 'unreadTags'> {
    return {
      problemCount: this.problemCount,
      problems: orderBy(this.problems, 'line'),
      unreadTags: orderBy(
        Array.from(this.unreadCounts, ([tag, count]) => ({ tag, count })),
        'count',
        'desc',
      ),
    };
  }
}
