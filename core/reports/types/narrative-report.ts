import { listAncestors } from '../../graph/ancestors';
import type { Descendant } from '../../graph/descendants';
import type { Job } from '../../jobs/job';
import { forEachInJob } from '../../jobs/job-collections';
import { formatLifeYears } from '../../dates/format-years';
import { loadCloseFamily, loadPortraitKeys } from '../data/close-family';
import { createHeading, createParagraph, type Block, type Paragraph } from '../document';
import {
  BIOGRAPHY_PARTS,
  getOpeningName,
  writeBiography,
  writeChildSketch,
} from '../narrative/biography';
import { Narrator } from '../narrative/narrator';
import { finishSentence, SentenceWriter } from '../narrative/sentence-writer';
import type { UnionOptions } from '../narrative/union-sentences';
import type { ReportContext, ReportType } from '../report-type';
import { appendParenthesis } from '../rich-text';
import {
  buildGenerationChapters,
  loadDescendantLine,
  numberEntry,
} from './descendancy/descendant-line';
import { hasOwnEntry } from './descendancy/numbering';

function createUnionOptions(entryNumbers: ReadonlyMap<string, string>): UnionOptions {
  return { getEntryNumber: (personId) => entryNumbers.get(personId), narratedFamilyIds: new Set() };
}

async function narratePerson(context: ReportContext, job: Job): Promise<Block[]> {
  const person = context.records.requirePerson(context.params.personId);
  const graph = await context.reader.getGraph(job.createSubJob(0, 0.9));
  await loadCloseFamily(context, graph, [person.id], job.createSubJob(0.9, 1));
  const portraits = await loadPortraitKeys(context, [person.id], job.createSubJob(1, 1));
  return writeBiography(
    new Narrator(context, graph),
    person,
    createUnionOptions(new Map()),
    portraits.get(person.id),
  );
}

async function narrateAncestors(context: ReportContext, job: Job): Promise<Block[]> {
  const { reader, records, params } = context;
  const graph = await reader.getGraph(job.createSubJob(0, 0.2));
  const ancestors = listAncestors(graph, records.requirePerson(params.personId).id, {
    ...params,
    omitsAdditionalParents: true,
  });
  const entryNumbers = new Map(
    ancestors
      .filter(({ repeatOf }) => !repeatOf)
      .map(({ person, number }) => [person.id, String(number)]),
  );
  const personIds = Array.from(entryNumbers.keys());
  await loadCloseFamily(context, graph, personIds, job.createSubJob(0.2, 0.5));
  const portraits = await loadPortraitKeys(context, personIds, job.createSubJob(0.5, 0.5));

  const narrator = new Narrator(context, graph);
  const { sentences } = narrator;
  const options = createUnionOptions(entryNumbers);
  const blocks: Block[] = [];
  await forEachInJob(
    ancestors,
    job.createSubJob(0.5, 1),
    ({ person: { id }, number, generation, repeatOf }, index) => {
      if (generation !== ancestors[index - 1]?.generation)
        blocks.push(createHeading(sentences.nameGeneration(generation)));
      const repeatValues = { name: getOpeningName(narrator, id), number: entryNumbers.get(id) };
      const paragraphs = repeatOf
        ? [createParagraph(finishSentence(sentences.fillTemplate('repeat', repeatValues)))]
        : writeBiography(narrator, records.requirePerson(id), options, portraits.get(id));
      blocks.push(...numberEntry(paragraphs, String(number)));
    },
  );
  return blocks;
}

async function narrateDescendants(context: ReportContext, job: Job): Promise<Block[]> {
  const { records, locale } = context;
  const line = await loadDescendantLine(context, 'register', job.createSubJob(0, 0.5));
  const entries = line.descendants.filter(hasOwnEntry);
  const entryNumbers = new Map(
    entries.map((entry) => [entry.person.id, line.getNumber(entry).number]),
  );
  const portraits = await loadPortraitKeys(
    context,
    line.descendants.map(({ person }) => person.id),
    job.createSubJob(0.5, 0.5),
  );
  const narrator = new Narrator(context, line.graph);
  const { sentences } = narrator;
  const options = createUnionOptions(entryNumbers);

  function writeEntry({ person: { id }, unions }: Descendant): Paragraph[] {
    const listedChildIds = new Set(
      unions.flatMap(({ children }) => children.map(({ person }) => person.id)),
    );
    return writeBiography(
      narrator,
      records.requirePerson(id),
      { ...options, listedChildIds },
      portraits.get(id),
    );
  }

  function writeChild(child: Descendant): Paragraph {
    const person = records.requirePerson(child.person.id);
    const relation =
      child.relation === 'birth'
        ? []
        : sentences.fillTemplate(`relation.${child.relation}`, {}, { context: person.sex });
    const name = appendParenthesis(getOpeningName(narrator, person.id), relation);
    if (!child.repeatOf && !hasOwnEntry(child))
      return {
        ...createParagraph(writeChildSketch(narrator, person, name, options)),
        portraitFileKey: portraits.get(person.id),
      };
    const number = entryNumbers.get(person.id);
    const values = { name: appendParenthesis(name, formatLifeYears(person, locale)), number };
    return createParagraph(
      finishSentence(sentences.fillTemplate(number ? 'seeEntry' : 'seeAbove', values)),
    );
  }

  return buildGenerationChapters(
    context,
    line,
    sentences,
    { writeEntry, writeChild },
    job.createSubJob(0.5, 1),
  );
}

const NARRATORS = {
  person: narratePerson,
  ancestors: narrateAncestors,
  descendants: narrateDescendants,
};

export const narrativeReport: ReportType = {
  personRole: 'root',
  hasEventFilter: false,
  paramNames: ['narrativeScope', 'generations', 'line', 'includesPortraits', 'includesSourceNotes'],
  partKind: 'sections',
  parts: BIOGRAPHY_PARTS,
  async buildContent(context, job) {
    const { params, records, locale } = context;
    const name = records.getName(params.personId);
    return {
      title: new SentenceWriter(locale).fillPlainTemplate(`title.${params.narrativeScope}`, {
        name,
      }),
      blocks: await NARRATORS[params.narrativeScope](context, job),
    };
  },
};
