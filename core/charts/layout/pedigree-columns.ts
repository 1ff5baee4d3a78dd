import partition from 'lodash/partition';

import type { Ancestor } from '../../graph/ancestors';
import type { Rect } from '../../paper/scene';
import type { ChartContext, ChartElement } from '../chart';
import { getAncestorLineage } from '../data/lineage';
import { drawBoxOutline } from '../draw/box-outline';
import type { CardLayer } from '../draw/card-layer';
import { createRouteElement } from '../draw/connectors';
import { getCenter, type Point } from '../draw/paths';
import { createTag, fitLine, placeLine } from '../draw/text';
import { layOutTidyTree, type Extent, type TidyNode } from './tidy-tree';

/** A position in a pedigree. An empty slot has no `ancestor`. */
interface PedigreeNode extends TidyNode {
  number: number;
  ancestor?: Ancestor;
  children: PedigreeNode[];
}

export interface PedigreeOptions {
  /** `both` spreads the father's pedigree to the left and the mother's to the right. */
  direction: 'left' | 'right' | 'both';
  lastGeneration: number;
  /** The distance between the boxes of a couple. */
  rowGap: number;
  /** Returns the marker of an ancestor whose parents lie beyond `lastGeneration`. */
  getContinuation?: (ancestor: Ancestor) => string;
}

export const COLUMN_GAP = 30;

/** Draws pedigrees with one column a generation and the father above the mother. */
export class PedigreeColumns {
  /** The lines and empty slots, which lie below the cards. */
  readonly elements: ChartElement[] = [];

  constructor(
    private readonly context: ChartContext,
    private readonly cards: CardLayer,
  ) {}

  /** Returns the vertical extent of a pedigree, relative to the top of its root. */
  measurePedigree(root: Ancestor, { lastGeneration, rowGap }: PedigreeOptions): Extent {
    return layOutTidyTree(this.createNode(root, lastGeneration), {
      sibling: rowGap,
      cousin: rowGap,
    });
  }

  /** Draws `root` with its top left corner at `origin`, and its ancestors. Returns the root's box. */
  addPedigree(root: Ancestor, origin: Point, options: PedigreeOptions): Rect {
    const { direction, lastGeneration, rowGap } = options;
    const node = { ...this.createNode(root, lastGeneration), start: origin.y };
    const sides =
      direction === 'both'
        ? partition(node.children, ({ number }) => number === 2)
        : [node.children];
    for (const children of sides)
      layOutTidyTree({ ...node, children }, { sibling: rowGap, cousin: rowGap });
    return this.addAncestor(node, root, origin.x, options);
  }

  /** Joins the facing sides of two boxes in neighbouring columns. */
  private addLink(childBox: Rect, parentBox: Rect, parent?: Ancestor): void {
    const { style } = this.context;
    const runsRight = parentBox.x > childBox.x;
    const start = { x: childBox.x + (runsRight ? childBox.width : 0), y: getCenter(childBox).y };
    const end = { x: parentBox.x + (runsRight ? 0 : parentBox.width), y: getCenter(parentBox).y };
    const x = (start.x + end.x) / 2;
    const route = {
      points: [start, { x, y: start.y }, { x, y: end.y }, end],
      isDashed: parent && parent.relation !== 'birth',
    };
    if (parent) this.elements.push(createRouteElement(route, style));
    else this.elements.unshift(createRouteElement(route, style, style.faintLine));
  }

  /** Draws the empty position `number` for a parent of `child`. Returns its box. */
  private addEmptySlot(child: Ancestor, number: number, origin: Point): Rect {
    const { style, locale, isEditable } = this.context;
    const box = { ...origin, ...this.cards.size };
    const sex = number % 2 === 0 ? 'm' : 'f';
    const slot: ChartElement = {
      ...box,
      drawShapes: () =>
        drawBoxOutline(
          box,
          { fill: style.background, stroke: style.faintLine },
          { boxShape: style.boxShape, outlineWidth: 0.8 },
        ),
    };
    if (isEditable) {
      const invitation = fitLine(
        [locale.t(`charts:addParent.${sex}`)],
        style.getFont(10),
        style.mutedText,
        box.width - 12,
      );
      slot.drawDetails = () => [placeLine(invitation, getCenter(box))];
      slot.target = {
        kind: 'missingParent',
        childId: child.person.id,
        sex,
        familyId: child.parents[0]?.family?.id,
      };
    }
    this.elements.push(
      slot,
      createTag(String(number), { x: box.x + 18, y: box.y - 1 }, style, style.faintLine),
    );
    return box;
  }

  private createNode(ancestor: Ancestor, lastGeneration: number): PedigreeNode {
    const breadth = this.cards.size.height;
    const node: PedigreeNode = {
      ancestor,
      number: ancestor.number,
      breadth,
      children: [],
      start: 0,
    };
    if (ancestor.generation >= lastGeneration || ancestor.repeatOf) return node;
    const children = ancestor.parents.map((parent) => this.createNode(parent, lastGeneration));
    for (const number of [2 * ancestor.number, 2 * ancestor.number + 1]) {
      if (
        this.context.settings.showsEmptySlots &&
        !children.some((child) => child.number === number)
      )
        children.push({ number, breadth, children: [], start: 0 });
    }
    node.children = children.sort((a, b) => a.number - b.number);
    return node;
  }

  private getMarker(
    node: PedigreeNode,
    ancestor: Ancestor,
    options: PedigreeOptions,
  ): string | undefined {
    const { t } = this.context.locale;
    if (ancestor.repeatOf) return t('charts:seeNumber', { number: ancestor.repeatOf.number });
    if (ancestor.parents.length > 0 && node.children.length === 0)
      return options.getContinuation?.(ancestor);
    return ancestor.relation && ancestor.relation !== 'birth'
      ? t(`charts:parentRelation.${ancestor.relation}`)
      : undefined;
  }

  private addAncestor(
    node: PedigreeNode,
    ancestor: Ancestor,
    x: number,
    options: PedigreeOptions,
  ): Rect {
    const firstOfCouple = ancestor.child?.parents.find(({ family }) => family === ancestor.family);
    const union = firstOfCouple === ancestor ? ancestor.family : ancestor.rootUnion;
    const box = this.cards.addCard({
      personId: ancestor.person.id,
      x,
      y: node.start,
      lineage: getAncestorLineage(ancestor),
      familyId: union?.id,
      number: ancestor.number,
      marker: this.getMarker(node, ancestor, options),
      isEmphasized: !ancestor.child,
    });
    const pitch = this.cards.size.width + COLUMN_GAP;
    for (const parent of node.children) {
      const goesLeft =
        options.direction === 'both' ? parent.number === 2 : options.direction === 'left';
      const sideOptions: PedigreeOptions =
        options.direction === 'both'
          ? { ...options, direction: goesLeft ? 'left' : 'right' }
          : options;
      const parentX = goesLeft ? x - pitch : x + pitch;
      const parentBox = parent.ancestor
        ? this.addAncestor(parent, parent.ancestor, parentX, sideOptions)
        : this.addEmptySlot(ancestor, parent.number, { x: parentX, y: parent.start });
      this.addLink(box, parentBox, parent.ancestor);
    }
    return box;
  }
}
