import type { Rect } from '../paper/scene';

export const CARD_WIDTH = 136;
export const CARD_HEIGHT = 68;
export const PARTNER_GAP = 16;
export const SIBLING_GAP = 30;
const GENERATION_PITCH = 140;

/** One appearance of a person. An ancestor reached along two lines has two cards. */
export interface TreeCard extends Rect {
  personId: string;
  /** 0 for the focus person, negative for ancestors. */
  generation: number;
  /** The branch beyond this card is drawn at another appearance. */
  isRepeat?: boolean;
}

/** The cards of one family: up to two partners and the children drawn below them. */
export interface CardUnion {
  familyId: string;
  partners: TreeCard[];
  children: TreeCard[];
  /** Separates the horizontal lines of unions that share the gap between two rows. */
  lane: number;
}

/** Cards that move together. */
export type CardBlock = TreeCard[];

export function createCard(personId: string, generation: number): TreeCard {
  return {
    personId,
    generation,
    x: 0,
    y: generation * GENERATION_PITCH,
    width: CARD_WIDTH,
    height: CARD_HEIGHT,
  };
}

export function shiftBlock(block: CardBlock, distance: number): void {
  for (const card of block) card.x += distance;
}

export function getCenterX(cards: TreeCard[]): number {
  const positions = cards.map(({ x }) => x);
  return (Math.min(...positions) + Math.max(...positions) + CARD_WIDTH) / 2;
}

/** Puts `cards` side by side from x = 0, as partners. */
export function arrangePartners(cards: TreeCard[]): void {
  cards.forEach((card, index) => (card.x = index * (CARD_WIDTH + PARTNER_GAP)));
}

/** Moves each block as close to the right of the previous ones as all its rows allow. */
export function packBlocks(blocks: CardBlock[]): CardBlock {
  const rightEdges = new Map<number, number>();
  for (const block of blocks) {
    const overlaps = block.map(
      (card) => (rightEdges.get(card.generation) ?? -Infinity) + SIBLING_GAP - card.x,
    );
    const distance = Math.max(...overlaps);
    if (Number.isFinite(distance)) shiftBlock(block, distance);
    for (const { generation, x } of block) {
      rightEdges.set(generation, Math.max(rightEdges.get(generation) ?? -Infinity, x + CARD_WIDTH));
    }
  }
  return blocks.flat();
}
