import { listDescendants, type Descendant } from '../../../graph/descendants';
import type { TreeGraph } from '../../../graph/tree-graph';
import type { Job } from '../../../jobs/job';
import { forEachInJob } from '../../../jobs/job-collections';
import { loadCloseFamily } from '../../data/close-family';
import { createHeading, createParagraph, type Block, type Paragraph } from '../../document';
import type { SentenceWriter } from '../../narrative/sentence-writer';
import type { Numbering } from '../../params';
import type { ReportContext } from '../../report-type';
import { hasOwnEntry, numberDescendants, type DescendantNumber } from './numbering';

export interface DescendantLine {
  graph: TreeGraph;
  /** In generation order, starting with the root. */
  descendants: Descendant[];
  getNumber(descendant: Descendant): DescendantNumber;
}

export async function loadDescendantLine(
  context: ReportContext,
  numbering: Numbering,
  job: Job,
): Promise<DescendantLine> {
  const { reader, records, params } = context;
  const graph = await reader.getGraph(job.createSubJob(0, 0.3));
  const descendants = listDescendants(graph, records.requirePerson(params.personId).id, params);
  await loadCloseFamily(
    context,
    graph,
    descendants.map(({ person }) => person.id),
    job.createSubJob(0.3, 1),
  );
  const numbers = numberDescendants(descendants, numbering);
  return {
    graph,
    descendants,
    getNumber: (descendant) => numbers.get(descendant) ?? { number: '', childLabel: '' },
  };
}

/** How a report words the entries of its generation chapters. */
export interface EntryWriter {
  writeEntry(descendant: Descendant): Paragraph[];
  writeChild(child: Descendant): Paragraph;
}

/** Numbers the first of an entry's `paragraphs`. */
export function numberEntry([first, ...others]: Paragraph[], number: string): Paragraph[] {
  const text = [{ text: `${number}. `, bold: true }, first.text].flat();
  return [{ ...first, text, startsEntry: true }, ...others];
}

/** Writes one chapter a generation. Each entry is followed by the children of each of its unions. */
export async function buildGenerationChapters(
  { records }: ReportContext,
  { descendants, getNumber }: DescendantLine,
  sentences: SentenceWriter,
  writer: EntryWriter,
  job: Job,
): Promise<Block[]> {
  const blocks: Block[] = [];
  let generation = 0;
  await forEachInJob(descendants.filter(hasOwnEntry), job, (descendant) => {
    if (descendant.generation > generation)
      blocks.push(createHeading(sentences.nameGeneration(descendant.generation)));
    generation = descendant.generation;
    blocks.push(...numberEntry(writer.writeEntry(descendant), getNumber(descendant).number));
    for (const { partner, children } of descendant.unions) {
      if (children.length === 0) continue;
      const parents = sentences.joinList(
        [descendant.person.id, partner?.id].map((id) => records.getName(id)),
        'genitive',
      );
      blocks.push(
        createParagraph(
          sentences.fillTemplate('childrenOf', { parents }, { count: children.length }),
          'lead',
        ),
      );
      for (const child of children)
        blocks.push({
          ...writer.writeChild(child),
          role: 'item',
          label: getNumber(child).childLabel,
        });
    }
  });
  return blocks;
}
