import { removeMember } from '../../editing/family-members';
import type { TreeGraph } from '../../graph/tree-graph';
import type { Job } from '../../jobs/job';
import type { LifeEvent } from '../../model/event';
import { getChildIds, getMemberIds, getPartnerIds, type Family } from '../../model/family';
import type { TreeRecord } from '../../model/record';
import { areEqualFamilies, foldFamily } from '../fold-family';
import { remapIds } from '../remap-ids';
import { matchMaskedPersons } from './match-masked-persons';
import { matchContentRecords, type IdMap } from './match-records';
import type { StagedImport } from './staged-import';

export type ImportDecision = 'merge' | 'add' | 'skip';

/** The user's decisions, by the id of the file's person. Anyone without one is added. */
export type ImportDecisions = ReadonlyMap<string, ImportDecision>;

/** What becomes of each record of a file: it folds into a record of the tree, is skipped, or else is added. */
export interface ImportPlan {
  idMap: IdMap;
  skippedIds: Set<string>;
}

function removeSkippedParticipants(
  events: LifeEvent[],
  skippedIds: ReadonlySet<string>,
): LifeEvent[] {
  return events.map((event) =>
    event.participants
      ? {
          ...event,
          participants: event.participants.filter(({ personId = '' }) => !skippedIds.has(personId)),
        }
      : event,
  );
}

function removeSkippedPersons(
  record: TreeRecord,
  skippedIds: ReadonlySet<string>,
): TreeRecord | undefined {
  if (
    skippedIds.has(record.id) ||
    (record.kind === 'todo' && skippedIds.has(record.personId ?? ''))
  )
    return undefined;
  if (skippedIds.size === 0 || (record.kind !== 'person' && record.kind !== 'family'))
    return record;
  const events = removeSkippedParticipants(record.events, skippedIds);
  if (record.kind === 'person') return { ...record, events };
  const skippedMemberIds = getMemberIds(record).filter((id) => skippedIds.has(id));
  const family = skippedMemberIds.reduce((remainder, id) => removeMember(remainder, id), {
    ...record,
    events,
  });
  return skippedMemberIds.length > 0 && getMemberIds(family).length < 2 ? undefined : family;
}

/** Returns `record` under its own id with its pointers leading into the tree, or undefined when it is left out. */
export function translateRecord<Value extends TreeRecord>(
  record: Value,
  { idMap, skippedIds }: ImportPlan,
): Value | undefined {
  const remainder = removeSkippedPersons(record, skippedIds) as Value | undefined;
  return remainder && { ...remapIds(remainder, (id) => idMap.get(id)), id: record.id };
}

function listFamilyCandidates(
  graph: TreeGraph,
  family: Family,
  emptyFamilyIds: string[],
): string[] {
  if (getMemberIds(family).length === 0) return emptyFamilyIds;
  return [
    ...getPartnerIds(family).flatMap((id) => graph.getPartnerFamilies(id)),
    ...getChildIds(family).flatMap((id) => graph.getParentFamilies(id)),
  ].map(({ id }) => id);
}

function findEqualFamily(
  graph: TreeGraph,
  candidates: Family[],
  incoming: Family,
): Family | undefined {
  const addsNothing = (family: Family): boolean =>
    getPartnerIds(incoming).every((id) => getPartnerIds(family).includes(id)) &&
    (incoming.children.length === 0 || areEqualFamilies(family, incoming)) &&
    foldFamily(family, incoming) === family;
  const hasSameSize = (family: Family): boolean => {
    const memberIds = getMemberIds(family);
    const exportedIds = memberIds.filter((id) => !graph.getPerson(id)?.hidden);
    return [memberIds.length, exportedIds.length].includes(getMemberIds(incoming).length);
  };
  return (
    candidates.find((family) => hasSameSize(family) && addsNothing(family)) ??
    candidates.find((family) => areEqualFamilies(family, incoming))
  );
}

async function matchFamilies(
  { tree, stagingTree }: StagedImport,
  graph: TreeGraph,
  plan: ImportPlan,
  job: Job,
): Promise<void> {
  const emptyFamilyIds = [...graph.families.values()]
    .filter((family) => getPartnerIds(family).length + family.children.length === 0)
    .map(({ id }) => id);
  const familyCount = await stagingTree.countRecords('family');
  const pairedIds = new Set<string>();
  let readCount = 0;
  for await (const page of stagingTree.readPages('family')) {
    const families = page.flatMap((family) => translateRecord(family, plan) ?? []);
    const candidateIds = families.map((family) => [
      ...new Set(listFamilyCandidates(graph, family, emptyFamilyIds)),
    ]);
    const existingFamilies = await tree.getRecords('family', candidateIds.flat());
    families.forEach((family, index) => {
      const candidates = candidateIds[index]
        .filter((id) => !pairedIds.has(id))
        .flatMap((id) => existingFamilies.get(id) ?? []);
      const equalFamily = findEqualFamily(graph, candidates, family);
      if (!equalFamily) return;
      plan.idMap.set(family.id, equalFamily.id);
      pairedIds.add(equalFamily.id);
    });
    readCount += page.length;
    await job.reportProgress(readCount / familyCount);
  }
}

/** Adds to `plan` the masked persons who were not reviewed. The decisions on their relatives settle them. */
async function planMaskedPersons(staged: StagedImport, plan: ImportPlan, job: Job): Promise<void> {
  const [ids, requiredIds] = [new Set(staged.masked.ids), new Set(staged.masked.requiredIds)];
  for (const { incomingId } of staged.matches) {
    ids.delete(incomingId);
    requiredIds.delete(incomingId);
  }
  const { knownPairs, extendedPairs, skippedIds } = await matchMaskedPersons(
    { ...staged, masked: { ids, requiredIds } },
    plan.idMap,
    job,
  );
  for (const pair of [...knownPairs, ...extendedPairs]) plan.idMap.set(...pair);
  for (const id of skippedIds) plan.skippedIds.add(id);
}

/** Derives from the decisions on persons which families, places, sources and media the tree already has. */
export async function planImport(
  staged: StagedImport,
  decisions: ImportDecisions,
  job: Job,
): Promise<ImportPlan> {
  const graph = await staged.tree.getGraph(job.createSubJob(0, 0.3));
  const plan: ImportPlan = { idMap: new Map(), skippedIds: new Set() };
  for (const { incomingId, existingId } of staged.matches) {
    const decision = decisions.get(incomingId);
    if (decision === 'skip') plan.skippedIds.add(incomingId);
    // Sync may have removed the tree's person during the review. The file's person is then added.
    if (decision === 'merge' && graph.persons.has(existingId))
      plan.idMap.set(incomingId, existingId);
  }
  await planMaskedPersons(staged, plan, job.createSubJob(0.3, 0.3));
  await matchContentRecords(staged, plan.idMap, job.createSubJob(0.3, 0.5));
  await matchFamilies(staged, graph, plan, job.createSubJob(0.5, 1));
  return plan;
}
