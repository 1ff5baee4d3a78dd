import type { TreeGraph } from '../../../graph/tree-graph';
import type { Kinship, Lineage } from '../../../kinship/kinship';

/** A person's place in the diagram of one route. A cell without a person joins parentless siblings. */
export interface RouteCell {
  personId?: string;
  column: number;
  row: number;
  isCommonAncestor?: boolean;
}

export interface RouteUnion {
  partners: RouteCell[];
  children: RouteCell[];
}

/** Arranges a route with ancestors on top and one column for each line of descent. */
export class RouteGrid {
  readonly cells: RouteCell[] = [];
  readonly unions: RouteUnion[] = [];

  constructor(fromId: string, { steps }: Kinship) {
    let cell = this.addCell(fromId, 0, 0);
    steps.forEach((step, index) => {
      if (step.type === 'lineage') {
        const isColumnTaken = steps[index - 1]?.type === 'lineage';
        cell = this.addLineage(step, cell, cell.column + (isColumnTaken ? 1 : 0));
      } else {
        const partner = this.addCell(step.toId, cell.column + 1, cell.row);
        this.unions.push({ partners: [cell, partner], children: [] });
        cell = partner;
      }
    });
    const topRow = Math.min(...this.cells.map(({ row }) => row));
    for (const other of this.cells) other.row -= topRow;
  }

  private addCell(personId: string | undefined, column: number, row: number): RouteCell {
    const cell = { personId, column, row };
    this.cells.push(cell);
    return cell;
  }

  /** Adds `personIds` one row apart, upward (-1) or downward (1) from `start`. Returns the last cell. */
  private addLine(
    start: RouteCell,
    personIds: string[],
    column: number,
    direction: 1 | -1,
  ): RouteCell {
    return personIds.reduce((previous, personId) => {
      const cell = this.addCell(personId, column, previous.row + direction);
      const [parent, child] = direction === 1 ? [previous, cell] : [cell, previous];
      this.unions.push({ partners: [parent], children: [child] });
      return cell;
    }, start);
  }

  private addLineage(
    { up, down, ancestorIds, fromPath, toPath, toId }: Lineage,
    start: RouteCell,
    column: number,
  ): RouteCell {
    const descent = [...toPath].reverse();
    if (up === 0) return this.addLine(start, descent, column, 1);
    const top = this.addLine(start, fromPath.slice(1), column, -1);
    if (down === 0) return this.addLine(top, [toId], column, -1);
    const partners =
      ancestorIds.length === 2
        ? ancestorIds.map((personId, index) => this.addCell(personId, column + index, top.row - 1))
        : [this.addCell(ancestorIds[0], column + 0.5, top.row - 1)];
    for (const partner of partners) partner.isCommonAncestor = true;
    const sibling = this.addCell(descent[0], column + 1, top.row);
    this.unions.push({ partners, children: [top, sibling] });
    return this.addLine(sibling, descent.slice(1), column + 1, 1);
  }
}

/** Tells whether `child` is linked to any of the `partners` other than by birth. */
export function isNonBirthLink(graph: TreeGraph, partners: RouteCell[], child: RouteCell): boolean {
  return graph
    .getParents(child.personId ?? '')
    .some(
      ({ parent, relation }) =>
        relation !== 'birth' && partners.some(({ personId }) => personId === parent.id),
    );
}
