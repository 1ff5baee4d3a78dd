import countBy from 'lodash/countBy';
import type { TreeGraph } from '../../graph/tree-graph';
import type { Job } from '../../jobs/job';
import { getChildIds, getMemberIds, getPartnerIds } from '../../model/family';
import type { Tree } from '../../store/tree';
import type { MaskedPersons } from './masked-persons';
import type { IdMap } from './match-records';

/** What becomes of a file's masked persons. Those in none of these collections are added. */
export interface MaskedMatches {
  /** The tree has one person in the same position, with all the links that the file gives. */
  knownPairs: IdMap;
  /** The tree has one person in the same position, to whom the file adds a relative. */
  extendedPairs: IdMap;
  /** They link no named persons, or only persons whom the tree links in the same way. */
  skippedIds: string[];
}

const INVERSE_RELATIONS = {
  parent: 'child',
  child: 'parent',
  partner: 'partner',
  sibling: 'sibling',
} as const;

type Relation = keyof typeof INVERSE_RELATIONS;

interface Link {
  relation: Relation;
  relativeId: string;
}

/** A position that more persons than this can fill identifies nobody. */
const MAX_CANDIDATES = 500;

function listRelativeIds(graph: TreeGraph, personId: string, relation: Relation): string[] {
  const isChildOfFamily = relation === 'parent' || relation === 'sibling';
  const families = isChildOfFamily
    ? graph.getParentFamilies(personId)
    : graph.getPartnerFamilies(personId);
  return families
    .flatMap(relation === 'parent' || relation === 'partner' ? getPartnerIds : getChildIds)
    .filter((id) => id !== personId && graph.persons.has(id));
}

/** Siblings count as linked only where no parent links them. */
function listLinks(graph: TreeGraph, personId: string): Link[] {
  const hasParent = listRelativeIds(graph, personId, 'parent').length > 0;
  const relations: Relation[] = [hasParent ? 'parent' : 'sibling', 'partner', 'child'];
  return relations.flatMap((relation) =>
    listRelativeIds(graph, personId, relation).map((relativeId) => ({ relation, relativeId })),
  );
}

/** Returns the masked persons who remain after repeatedly removing those who connect no two families. */
async function findConnectingIds(
  graph: TreeGraph,
  { ids, requiredIds }: MaskedPersons,
  job: Job,
): Promise<Set<string>> {
  const connectingIds = new Set(ids);
  const pendingIds = new Set(ids);
  for (const personId of pendingIds) {
    pendingIds.delete(personId);
    if (job.shouldYield()) await job.reportProgress(0);
    const isOtherRemainingPerson = (id: string): boolean =>
      id !== personId && (connectingIds.has(id) || !ids.has(id));
    const otherIdsByFamily = [
      ...graph.getParentFamilies(personId),
      ...graph.getPartnerFamilies(personId),
    ]
      .map((family) => getMemberIds(family).filter(isOtherRemainingPerson))
      .filter((otherIds) => otherIds.length > 0);
    if (otherIdsByFamily.length > 1 || requiredIds.has(personId)) continue;
    connectingIds.delete(personId);
    for (const id of otherIdsByFamily.flat()) if (connectingIds.has(id)) pendingIds.add(id);
  }
  return connectingIds;
}

/** Narrows down which persons of the tree each masked person of the file can be, by their relatives. */
class PositionMatcher {
  private readonly candidatesById = new Map<string, string[]>();
  private readonly matchedTreeIds: Set<string>;

  constructor(
    private readonly treeGraph: TreeGraph,
    private readonly fileGraph: TreeGraph,
    private readonly idMap: IdMap,
  ) {
    this.matchedTreeIds = new Set(idMap.values());
  }

  async findCandidates(maskedIds: ReadonlySet<string>, job: Job): Promise<void> {
    const pendingIds = new Set(maskedIds);
    for (const personId of pendingIds) {
      pendingIds.delete(personId);
      if (job.shouldYield()) await job.reportProgress(0);
      const links = listLinks(this.fileGraph, personId);
      const previousCount = this.getCandidates(personId).length;
      for (const link of links) {
        const fittingIds = this.listFittingCandidates(personId, link);
        // A link that fits nobody is new to the tree, and rules nobody out.
        if (fittingIds.length > 0 && fittingIds.length <= MAX_CANDIDATES)
          this.candidatesById.set(personId, fittingIds);
      }
      if (this.getCandidates(personId).length === previousCount) continue;
      for (const { relativeId } of links) if (maskedIds.has(relativeId)) pendingIds.add(relativeId);
    }
  }

  /** Pairs each masked person who has one candidate, unless another has only that candidate too. */
  getUniquePairs(): IdMap {
    const pairs = [...this.candidatesById].flatMap(([id, candidateIds]) =>
      candidateIds.length === 1 ? [[id, candidateIds[0]] as const] : [],
    );
    const countsByTreeId = countBy(pairs, ([, treeId]) => treeId);
    return new Map(pairs.filter(([, treeId]) => countsByTreeId[treeId] === 1));
  }

  /** Tells whether the tree lacks a link of `personId`. One to a masked person without candidates proves nothing. */
  hasNewLink(personId: string, link: Link, isRelativeMasked: boolean): boolean {
    const lacksCandidates = [personId, link.relativeId].some(
      (id) => this.getCandidates(id).length === 0,
    );
    if (lacksCandidates) return !isRelativeMasked;
    return this.listFittingCandidates(personId, link).length === 0;
  }

  private getCandidates(personId: string): string[] {
    const treeId = this.idMap.get(personId);
    return treeId ? [treeId] : (this.candidatesById.get(personId) ?? []);
  }

  private listFittingCandidates(personId: string, { relation, relativeId }: Link): string[] {
    const linkedIds = new Set(
      this.getCandidates(relativeId).flatMap((id) =>
        listRelativeIds(this.treeGraph, id, INVERSE_RELATIONS[relation]),
      ),
    );
    return (this.candidatesById.get(personId) ?? [...linkedIds]).filter(
      (id) => linkedIds.has(id) && !this.matchedTreeIds.has(id),
    );
  }
}

/** Matches `masked` persons by their position among the named persons, whom `idMap` pairs with the tree's. */
export async function matchMaskedPersons(
  { tree, stagingTree, masked }: { tree: Tree; stagingTree: Tree; masked: MaskedPersons },
  idMap: IdMap,
  job: Job,
): Promise<MaskedMatches> {
  if (masked.ids.size === 0)
    return { knownPairs: new Map(), extendedPairs: new Map(), skippedIds: [] };
  const fileGraph = await stagingTree.getGraph(job);
  const connectingIds = await findConnectingIds(fileGraph, masked, job);
  const matcher = new PositionMatcher(await tree.getGraph(job), fileGraph, idMap);
  await matcher.findCandidates(masked.ids, job);
  const knownPairs = matcher.getUniquePairs();
  const keptIds = new Set([...connectingIds, ...knownPairs.keys()]);
  const listKeptLinks = (id: string): Link[] =>
    listLinks(fileGraph, id).filter(
      ({ relativeId }) => keptIds.has(relativeId) || !masked.ids.has(relativeId),
    );

  const neededIds = new Set([...masked.requiredIds].filter((id) => !knownPairs.has(id)));
  for (const id of keptIds) {
    if (job.shouldYield()) await job.reportProgress(0);
    const isNew = (link: Link): boolean =>
      matcher.hasNewLink(id, link, masked.ids.has(link.relativeId));
    if (listKeptLinks(id).some(isNew)) neededIds.add(id);
  }

  // An added person needs the masked relatives through whom they connect to the tree.
  const extendedPairs: IdMap = new Map();
  for (const id of neededIds) {
    const treeId = knownPairs.get(id);
    if (treeId) {
      knownPairs.delete(id);
      extendedPairs.set(id, treeId);
      continue;
    }
    for (const { relativeId } of listKeptLinks(id)) {
      if (masked.ids.has(relativeId)) neededIds.add(relativeId);
    }
  }
  const skippedIds = [...masked.ids].filter((id) => !neededIds.has(id) && !knownPairs.has(id));
  return { knownPairs, extendedPairs, skippedIds };
}
