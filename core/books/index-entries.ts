import { formatLifeYears } from '../dates/format-years';
import type { Job } from '../jobs/job';
import { forEachInJob, sortInJob } from '../jobs/job-collections';
import { formatName, formatSurname, getBirthName } from '../model/names';
import { drawFlowedPage, type FlowedPage } from '../pages/slices';
import { formatPlaceName } from '../places/place-names';
import { readRecordsInPages } from '../store/tree-reader';
import { foldText } from '../text/fold';
import { normalizeName } from '../text/normalize-name';
import type { BookContext } from './book-chapters';

export interface IndexEntry {
  sortKey: string;
  /** A surname, or the initial of a place. */
  group: string;
  text: string;
  pageNumbers: number[];
}

type Mentions = Map<string, number[]>;

/** Formats "3, 7–9, 12". `pageNumbers` must ascend. */
export function formatPageRanges(pageNumbers: readonly number[]): string {
  const ranges: number[][] = [];
  for (const [index, number] of pageNumbers.entries()) {
    if (pageNumbers[index - 1] === number - 1) ranges[ranges.length - 1][1] = number;
    else ranges.push([number]);
  }
  return ranges.map((range) => range.join('–')).join(', ');
}

/** Finds the numbers of the pages that mention each person and place. `pages` starts with page 1. */
export async function collectMentions(
  pages: readonly FlowedPage[],
  job: Job,
): Promise<Record<'personIds' | 'placeIds', Mentions>> {
  const mentions = {
    personIds: new Map<string, number[]>(),
    placeIds: new Map<string, number[]>(),
  };
  await forEachInJob(pages, job, (page, index) => {
    const canvas = drawFlowedPage(page);
    for (const kind of ['personIds', 'placeIds'] as const) {
      for (const id of canvas[kind]) {
        const pageNumbers = mentions[kind].get(id) ?? [];
        pageNumbers.push(index + 1);
        mentions[kind].set(id, pageNumbers);
      }
    }
  });
  return mentions;
}

export async function listNameEntries(
  { tree, locale }: BookContext,
  mentions: Mentions,
  job: Job,
): Promise<IndexEntry[]> {
  const entries: IndexEntry[] = [];
  for await (const persons of readRecordsInPages(tree, 'person', [...mentions.keys()], job)) {
    for (const person of persons) {
      const name = getBirthName(person);
      if (!name || !formatName(name) || tree.isMasked(person.id)) continue;
      const group = formatSurname(name) || locale.t('reports:book.noSurname');
      const years = formatLifeYears(person, locale);
      const text = [normalizeName(name.given) || '—', name.suffix, years && `(${years})`]
        .filter(Boolean)
        .join(' ');
      const sortKey = `${name.surname ? `0${foldText(name.surname)}` : 1}  ${group}  ${foldText(text)}`;
      entries.push({ sortKey, group, text, pageNumbers: mentions.get(person.id) ?? [] });
    }
  }
  return sortInJob(entries, job.createSubJob(1, 1));
}

export async function listPlaceEntries(
  { tree }: BookContext,
  mentions: Mentions,
  job: Job,
): Promise<IndexEntry[]> {
  const entries: IndexEntry[] = [];
  for await (const places of readRecordsInPages(tree, 'place', [...mentions.keys()], job)) {
    for (const { id, name } of places) {
      const text = formatPlaceName(name);
      const sortKey = foldText(text);
      const [initial = ''] = sortKey;
      entries.push({
        sortKey,
        group: initial < 'a' ? '0–9' : initial.toUpperCase(),
        text,
        pageNumbers: mentions.get(id) ?? [],
      });
    }
  }
  return sortInJob(entries, job.createSubJob(1, 1));
}
