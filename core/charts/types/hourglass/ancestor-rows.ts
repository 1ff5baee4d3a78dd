import type { Ancestor } from '../../../graph/ancestors';
import type { FamilyNode } from '../../../graph/nodes';
import type { Rect } from '../../../paper/scene';
import type { CrossReferences } from '../../data/cross-references';
import { getAncestorLineage } from '../../data/lineage';
import type { CardLayer } from '../../draw/card-layer';
import type { PlacedUnion } from '../../draw/family-lines';
import { PARTNER_GAP, ROW_GAP, SIBLING_GAP } from '../../layout/gaps';
import { layOutTidyTree, type TidyNode } from '../../layout/tidy-tree';

interface AncestorNode extends TidyNode {
  ancestor: Ancestor;
  children: AncestorNode[];
}

export interface AncestorRows {
  /** The first row holds the unions of the root's parents. */
  unionsByRow: PlacedUnion[][];
  parentUnions: Map<FamilyNode | undefined, PlacedUnion>;
  boxes: Map<Ancestor, Rect>;
}

function createNode(ancestor: Ancestor, breadth: number): AncestorNode {
  return {
    ancestor,
    breadth,
    start: 0,
    children: ancestor.parents.map((parent) => createNode(parent, breadth)),
  };
}

/** Draws the ancestors of `root` in rows above a box at the origin. */
export function drawAncestorRows(
  root: Ancestor,
  rootBox: Rect,
  cards: CardLayer,
  references: CrossReferences,
): AncestorRows {
  const { width, height } = cards.size;
  const nodes = [createNode(root, width)];
  layOutTidyTree(nodes[0], { sibling: PARTNER_GAP, cousin: SIBLING_GAP });
  const rows: AncestorRows = { unionsByRow: [], parentUnions: new Map(), boxes: new Map() };
  // The loop also visits the nodes that it appends.
  for (const { ancestor: child, children: parentNodes } of nodes) {
    const unions =
      child === root ? rows.parentUnions : new Map<FamilyNode | undefined, PlacedUnion>();
    for (const { ancestor, start } of parentNodes) {
      const union = unions.get(ancestor.family) ?? {
        partners: [],
        children: [{ box: rows.boxes.get(child) ?? rootBox, isDashed: false }],
      };
      const box = cards.addCard({
        personId: ancestor.person.id,
        x: start,
        y: -child.generation * (height + ROW_GAP),
        lineage: getAncestorLineage(ancestor),
        familyId: union.partners.length === 0 ? ancestor.family?.id : undefined,
        number: references.getNumber(ancestor),
        marker: references.getMarker(ancestor),
      });
      rows.boxes.set(ancestor, box);
      union.partners.push(box);
      union.children[0].isDashed ||= ancestor.relation !== 'birth';
      unions.set(ancestor.family, union);
    }
    (rows.unionsByRow[child.generation - 1] ??= []).push(...unions.values());
    nodes.push(...parentNodes);
  }
  return rows;
}
