import chunk from 'lodash/chunk';
import type { FamilyNode, PersonNode } from '../graph/nodes';
import { TreeGraph } from '../graph/tree-graph';
import type { Job } from '../jobs/job';
import { getMemberIds } from '../model/family';
import { selectJson, type SqlReader } from './database';
import { READ_PAGE_SIZE } from './record-pages';

// CROSS JOIN fixes the join order, so that each step is an index look-up.
const SELECT_ANCESTRY_NODES = `
  WITH RECURSIVE ancestors (id) AS (
    SELECT value FROM json_each(?2)
    UNION
    SELECT node->>slot.value FROM ancestors
    CROSS JOIN person_links AS link ON link.tree_key = ?1 AND person_id = ancestors.id AND role = 'child'
    CROSS JOIN record_index USING (row_id)
    CROSS JOIN json_each('["partner1Id","partner2Id"]') AS slot)
  SELECT node AS json FROM record_index WHERE row_id IN (
    SELECT row_id FROM records WHERE tree_key = ?1 AND id IN ancestors
    UNION ALL
    SELECT row_id FROM person_links WHERE tree_key = ?1 AND person_id IN ancestors AND role = 'child'
    UNION ALL
    SELECT row_id FROM person_links
    WHERE tree_key = ?1 AND person_id IN (SELECT value FROM json_each(?2)) AND role = 'partner')`;

const SELECT_FAMILY_NODES = `
  SELECT node AS json FROM record_index WHERE row_id IN (
    SELECT row_id FROM person_links
    WHERE tree_key = ? AND person_id IN (SELECT value FROM json_each(?)) AND +role IN ('child', 'partner'))`;

const SELECT_PERSON_NODES = `
  SELECT node AS json FROM record_index WHERE row_id IN (
    SELECT row_id FROM records WHERE tree_key = ? AND id IN (SELECT value FROM json_each(?)))`;

export async function loadAncestryGraph(
  reader: SqlReader,
  treeKey: number,
  personIds: readonly string[],
): Promise<TreeGraph> {
  const nodes = await selectJson<PersonNode | FamilyNode>(reader, SELECT_ANCESTRY_NODES, [
    treeKey,
    JSON.stringify(personIds),
  ]);
  const graph = new TreeGraph();
  for (const node of nodes) {
    if ('children' in node) graph.setFamily(node);
    else graph.setPerson(node);
  }
  return graph;
}

/** Adds to `graph` the families of `personIds` and the members of those families. */
export async function loadRelatives(
  reader: SqlReader,
  treeKey: number,
  graph: TreeGraph,
  personIds: readonly string[],
  job: Job,
): Promise<void> {
  const selectNodes = <Node>(sql: string, ids: string[]): Promise<Node[]> =>
    selectJson(reader, sql, [treeKey, JSON.stringify(ids)]);
  for (const idPage of chunk(personIds, READ_PAGE_SIZE)) {
    const families = await selectNodes<FamilyNode>(SELECT_FAMILY_NODES, idPage);
    const missingIds = families.flatMap(getMemberIds).filter((id) => !graph.persons.has(id));
    const persons = await selectNodes<PersonNode>(SELECT_PERSON_NODES, missingIds);
    for (const family of families) graph.setFamily(family);
    for (const person of persons) graph.setPerson(person);
    await job.reportProgress(0);
  }
}
