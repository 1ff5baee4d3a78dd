import type { Ancestor } from '../../../graph/ancestors';
import { getLineChildren, type LineChild } from '../../../graph/descendants';
import type { FamilyNode, PersonNode } from '../../../graph/nodes';
import type { ParentLine } from '../../../graph/parent-line';
import type { TreeGraph } from '../../../graph/tree-graph';
import { getOtherPartnerId, getPartnerIds } from '../../../model/family';
import { getBoundingRect } from '../../../paper/geometry';
import type { Rect } from '../../../paper/scene';
import type { CardLayer } from '../../draw/card-layer';
import type { PlacedUnion } from '../../draw/family-lines';
import { getCenter } from '../../draw/paths';
import { ROW_GAP, SIBLING_GAP } from '../../layout/gaps';
import type { AncestorRows } from './ancestor-rows';

/** The root's siblings within one family. */
export interface SiblingGroup {
  family: FamilyNode;
  left: LineChild[];
  right: LineChild[];
  /** Set for half-siblings only. */
  sharedParent?: Ancestor;
  otherParent?: PersonNode;
}

function listFullSiblings(graph: TreeGraph, root: Ancestor, line: ParentLine): SiblingGroup[] {
  return graph.getParentFamilies(root.person.id).flatMap((family) => {
    const parent = root.parents.find((ancestor) => ancestor.family === family);
    if (!parent && getPartnerIds(family).some((id) => graph.persons.has(id))) return [];
    const children = getLineChildren(
      graph,
      family,
      parent?.person.id ?? '',
      parent ? line : 'both',
    );
    const rootIndex = children.findIndex(({ person }) => person === root.person);
    return { family, left: children.slice(0, rootIndex), right: children.slice(rootIndex + 1) };
  });
}

/** Lists full siblings around the root by birth order, then half-siblings on the side of the shared parent. */
export function listSiblingGroups(
  graph: TreeGraph,
  root: Ancestor,
  line: ParentLine,
): SiblingGroup[] {
  const groups = listFullSiblings(graph, root, line);
  for (const sharedParent of root.parents) {
    const parentId = sharedParent.person.id;
    for (const family of graph.getPartnerFamilies(parentId)) {
      if (groups.some((group) => group.family === family)) continue;
      const children = getLineChildren(graph, family, parentId, line).filter(
        ({ person }) => person !== root.person,
      );
      const [left, right] = sharedParent.number === 2 ? [children, []] : [[], children];
      groups.push({
        family,
        left,
        right,
        sharedParent,
        otherParent: graph.getPerson(getOtherPartnerId(family, parentId)),
      });
    }
  }
  return groups.filter(({ left, right }) => left.length + right.length > 0);
}

/** Hands out positions at either end of a row. */
class RowEnds {
  private left: number;
  private right: number;

  constructor(
    boxes: readonly Rect[],
    private readonly boxWidth: number,
  ) {
    const { x, width } = getBoundingRect(boxes);
    [this.left, this.right] = [x, x + width - boxWidth];
  }

  /** Returns the x of a new box, which is `preferredX` when that lies beyond the end. */
  takePosition(isLeft: boolean, preferredX = isLeft ? Infinity : -Infinity): number {
    const pitch = this.boxWidth + SIBLING_GAP;
    if (isLeft) return (this.left = Math.min(this.left - pitch, preferredX));
    return (this.right = Math.max(this.right + pitch, preferredX));
  }
}

/** Adds `groups` at both ends of the root's row, and their unions to the first row of `ancestorRows`. */
export function drawSiblings(
  groups: SiblingGroup[],
  root: Ancestor,
  rootBoxes: Rect[],
  ancestorRows: AncestorRows,
  cards: CardLayer,
): void {
  const { width, height } = cards.size;
  const { boxes, parentUnions, unionsByRow } = ancestorRows;
  const parentBoxes = root.parents.flatMap((parent) => boxes.get(parent) ?? []);
  const siblingRow = new RowEnds(rootBoxes, width);
  const parentRow = new RowEnds(parentBoxes, width);
  for (const { family, left, right, sharedParent, otherParent } of groups) {
    const children = [...[...left].reverse(), ...right].map(({ person, relation }, index) => ({
      box: cards.addCard({
        personId: person.id,
        x: siblingRow.takePosition(index < left.length),
        y: 0,
        lineage: { generation: 1 },
      }),
      isDashed: relation !== 'birth',
    }));
    const parentUnion = parentUnions.get(family);
    const sharedBox = sharedParent && boxes.get(sharedParent);
    if (parentUnion) {
      parentUnion.children.push(...children);
    } else if (sharedBox) {
      const union: PlacedUnion = { partners: [sharedBox], children };
      unionsByRow[0].push(union);
      if (!otherParent) continue;
      const x = parentRow.takePosition(left.length > 0, children[0].box.x);
      const box = cards.addCard({
        personId: otherParent.id,
        x,
        y: -height - ROW_GAP,
        lineage: { generation: 2 },
        familyId: family.id,
        isPartner: true,
      });
      union.bracketLevel = parentBoxes.filter(
        (other) => (other.x - x) * (other.x - sharedBox.x) < 0,
      ).length;
      union.partners.push(box);
      parentBoxes.push(box);
    } else {
      const junction = { x: getCenter(rootBoxes[0]).x, y: -ROW_GAP, width: 0, height: 0 };
      unionsByRow[0].push({
        partners: [junction],
        children: [{ box: rootBoxes[0], isDashed: false }, ...children],
      });
    }
  }
}
