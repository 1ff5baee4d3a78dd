import type { PersonNode } from '../../../graph/nodes';
import type { PageSize } from '../../../paper/page-sizes';
import type { Rect } from '../../../paper/scene';
import type { ChartElement } from '../../chart';
import { createRouteElement } from '../../draw/connectors';
import type { Point } from '../../draw/paths';
import type { ChartStyle } from '../../style/chart-style';
import { getX, type Block, type Slot } from './blocks';

/** Draws a person with the top left corner at `corner`, and returns the final box. */
type PlacePerson = (person: PersonNode, corner: Point, slot: Slot) => Rect;

/** The final box of each slot. A slot without a person has a box of no width. */
export class SlotBoxes {
  readonly bySlot = new Map<Slot, Rect>();

  constructor(private readonly size: PageSize) {}

  placeBlock(block: Block, origin: Point, placePerson: PlacePerson): void {
    const { width, height } = this.size;
    for (const slot of block.slots) {
      const [x, y] = [origin.x + getX(slot), origin.y];
      this.bySlot.set(
        slot,
        slot.person
          ? placePerson(slot.person, { x: x - width / 2, y }, slot)
          : { x, y, width: 0, height },
      );
    }
  }

  getBox(slot: Slot): Rect {
    const box = this.bySlot.get(slot);
    if (!box) throw new Error(`The slot of person ${slot.person?.id} has not been placed`);
    return box;
  }

  /** Draws the parts of long links that cross the row of `blocks`. */
  createWaypointLines(blocks: readonly Block[], style: ChartStyle): ChartElement[] {
    return blocks
      .filter(({ slots, parentLinks }) => !slots[0].person && parentLinks.length > 0)
      .map(({ slots, parentLinks }) => {
        const { x, y, height } = this.getBox(slots[0]);
        return createRouteElement(
          {
            points: [
              { x, y },
              { x, y: y + height },
            ],
            isDashed: parentLinks[0].relation !== 'birth',
          },
          style,
        );
      });
  }
}
