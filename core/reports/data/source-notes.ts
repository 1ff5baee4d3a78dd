import type { Translate } from '../../i18n/locale';
import type { Job } from '../../jobs/job';
import { mapInJob } from '../../jobs/job-collections';
import type { Citation, CitedEntry } from '../../model/entry';
import type { Source } from '../../model/source';
import { readRecordsInPages, type TreeReader } from '../../store/tree-reader';
import { createParagraph, createSection, type Block, type Span } from '../document';
import { appendParenthesis, joinRichText, toPlainText } from '../rich-text';

type Reference = Pick<Citation, 'sourceId' | 'sourceText' | 'page'>;

/** Numbers the citations of one report in order of first use. The same source and page share a number. */
export class SourceNotes {
  private readonly references: Reference[] = [];
  private readonly sourceIds = new Set<string>();
  private readonly numbersByKey = new Map<string, number>();

  constructor(private readonly isEnabled: boolean) {}

  /** Returns the note mark for the citations of `entries`, or nothing when they have none. */
  citeEntries(...entries: (Pick<CitedEntry, 'citations'> | undefined)[]): Span[] {
    if (!this.isEnabled || !entries.some((entry) => entry?.citations?.length)) return [];
    const citations = entries.flatMap((entry) => entry?.citations ?? []);
    const numbers = new Set(citations.map((citation) => this.getNumber(citation)));
    return [
      {
        text: Array.from(numbers)
          .sort((a, b) => a - b)
          .join(', '),
        isNoteMark: true,
      },
    ];
  }

  /** Returns the section of notes. A source is described in full once, and by its title afterwards. */
  async buildSection(reader: TreeReader, t: Translate, job: Job): Promise<Block[]> {
    const sources = new Map<string | undefined, Source>();
    for await (const page of readRecordsInPages(
      reader,
      'source',
      [...this.sourceIds],
      job.createSubJob(0, 0.5),
    )) {
      for (const source of page) sources.set(source.id, source);
    }

    const describedSources = new Set<Source | undefined>();
    const notes = await mapInJob(
      this.references,
      job.createSubJob(0.5, 1),
      ({ sourceId, sourceText, page }, index) => {
        const source = sources.get(sourceId);
        const details = describedSources.has(source) ? undefined : source;
        describedSources.add(source);
        const title = source?.title
          ? { text: source.title, italic: true }
          : (sourceText ?? t('reports:untitledSource'));
        const text = joinRichText(
          [
            details?.author,
            appendParenthesis(title, details?.publication?.replace(/;$/, '')),
            page,
            details?.repository,
            details?.url,
          ],
          ', ',
        );
        if (!toPlainText(text).endsWith('.')) text.push('.');
        return { ...createParagraph(text, 'note'), label: `${index + 1}.` };
      },
    );
    return createSection(t('reports:sourceNotes'), notes);
  }

  private getNumber({ sourceId, sourceText, page }: Citation): number {
    const key = `${sourceId ?? sourceText}\n${page}`;
    const number =
      this.numbersByKey.get(key) ?? this.references.push({ sourceId, sourceText, page });
    this.numbersByKey.set(key, number);
    if (sourceId) this.sourceIds.add(sourceId);
    return number;
  }
}
