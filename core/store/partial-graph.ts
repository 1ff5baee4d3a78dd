import chunk from 'lodash/chunk';
import { createPersonNode, type FamilyNode, type PersonNode } from '../graph/nodes';
import { TreeGraph } from '../graph/tree-graph';
import type { Job } from '../jobs/job';
import { getMemberIds } from '../model/family';
import { selectJson, type SqlReader } from './database';
import { READ_PAGE_SIZE } from './record-pages';
import type { RecordTransition } from './write-edits';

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

/** Holds the parts of a tree's graph that indexed queries have read, so that each is read once. */
export class PartialGraph {
  readonly graph = new TreeGraph();
  private readonly idsWithAncestors = new Set<string>();
  private readonly idsWithRelatives = new Set<string>();

  constructor(
    private readonly reader: SqlReader,
    private readonly treeKey: number,
  ) {}

  /** Adds `personIds`, their unions and their ancestors. */
  async loadAncestors(personIds: readonly string[]): Promise<void> {
    const missingIds = personIds.filter((id) => !this.idsWithAncestors.has(id));
    const nodes = await this.selectNodes<PersonNode | FamilyNode>(
      SELECT_ANCESTRY_NODES,
      missingIds,
    );
    for (const node of nodes) {
      if ('children' in node) this.graph.setFamily(node);
      else this.graph.setPerson(node);
    }
    for (const id of missingIds) this.idsWithAncestors.add(id);
  }

  /** Adds the families of `personIds` and the members of those families. */
  async loadRelatives(personIds: readonly string[], job: Job): Promise<void> {
    const missingIds = personIds.filter((id) => !this.idsWithRelatives.has(id));
    for (const idPage of chunk(missingIds, READ_PAGE_SIZE)) {
      const families = await this.selectNodes<FamilyNode>(SELECT_FAMILY_NODES, idPage);
      const memberIds = families.flatMap(getMemberIds).filter((id) => !this.graph.persons.has(id));
      const persons = await this.selectNodes<PersonNode>(SELECT_PERSON_NODES, memberIds);
      for (const family of families) this.graph.setFamily(family);
      for (const person of persons) this.graph.setPerson(person);
      for (const id of idPage) this.idsWithRelatives.add(id);
      await job.reportProgress(0);
    }
  }

  /** Returns this instance with the edited persons updated, or an empty one when a link may have changed. */
  applyTransitions(transitions: RecordTransition[]): PartialGraph {
    for (const { kind, before, after } of transitions) {
      if (before && after?.kind === 'person') this.graph.setPerson(createPersonNode(after));
      else if (kind === 'person' || kind === 'family')
        return new PartialGraph(this.reader, this.treeKey);
    }
    return this;
  }

  private async selectNodes<Node>(sql: string, ids: string[]): Promise<Node[]> {
    return ids.length > 0 ? selectJson(this.reader, sql, [this.treeKey, JSON.stringify(ids)]) : [];
  }
}
