import chunk from 'lodash/chunk';
import type { FamilyNode } from '../../graph/nodes';
import type { TreeGraph } from '../../graph/tree-graph';
import type { Job } from '../../jobs/job';
import { forEachInJob } from '../../jobs/job-collections';
import { getPortraits } from '../../media/portraits';
import { getPartnerIds, type ChildRelation, type Family } from '../../model/family';
import { READ_PAGE_SIZE } from '../../store/record-pages';
import type { ReportContext } from '../report-type';

/** Loads `personIds` with their parents, unions, partners, partners' parents, children and places. */
export async function loadCloseFamily(
  { records }: ReportContext,
  graph: TreeGraph,
  personIds: readonly string[],
  job: Job,
): Promise<void> {
  const ids = new Set<string>();
  const familyIds = new Set<string>();
  const addWithParents = (personId: string): void => {
    ids.add(personId);
    for (const { parent } of graph.getParents(personId)) ids.add(parent.id);
  };
  await forEachInJob(personIds, job.createSubJob(0, 0.1), (personId) => {
    addWithParents(personId);
    for (const family of graph.getPartnerFamilies(personId)) {
      familyIds.add(family.id);
      getPartnerIds(family).forEach(addWithParents);
      for (const { childId } of family.children) ids.add(childId);
    }
  });
  await records.loadPersons(ids, job.createSubJob(0.1, 0.7));
  await records.loadFamilies(familyIds, job.createSubJob(0.7, 0.9));
  await records.loadUsedPlaces(job.createSubJob(0.9, 1));
}

/** Returns the loaded records of `nodes`. */
export function getFamilyRecords(
  { records }: ReportContext,
  nodes: readonly FamilyNode[],
): Family[] {
  return nodes.flatMap(({ id }) => records.families.get(id) ?? []);
}

/** Returns the file key of each loaded person's portrait. It is empty when portraits are switched off. */
export async function loadPortraitKeys(
  { reader, records, params }: ReportContext,
  personIds: readonly string[],
  job: Job,
): Promise<Map<string, string>> {
  const fileKeys = new Map<string, string>();
  if (!params.includesPortraits) return fileKeys;
  for (const pageIds of chunk(personIds, READ_PAGE_SIZE)) {
    const persons = pageIds.flatMap((id) => records.getPerson(id) ?? []);
    for (const [id, { fileKey }] of await getPortraits(reader, persons)) fileKeys.set(id, fileKey);
    await job.reportProgress(0);
  }
  return fileKeys;
}

/** Returns "Adopted", "Step" and so on, and '' for a birth link. */
export function getRelationLabel(
  { records }: ReportContext,
  relation: ChildRelation | undefined,
): string {
  return relation && relation !== 'birth' ? records.getLabel(`model:relation.${relation}`) : '';
}
