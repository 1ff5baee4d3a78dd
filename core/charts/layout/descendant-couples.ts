import type { Descendant, DescendantUnion } from '../../graph/descendants';
import type { Rect } from '../../paper/scene';
import type { CrossReferences } from '../data/cross-references';
import type { CardLayer } from '../draw/card-layer';
import type { PlacedUnion } from '../draw/family-lines';
import type { Point } from '../draw/paths';
import type { Lineage } from '../style/color-scheme';
import { PARTNER_GAP, STACKED_PARTNER_GAP } from './gaps';

export interface CoupleOptions {
  cards: CardLayer;
  references: CrossReferences;
  getLineage: (descendant: Descendant) => Lineage;
}

export function countBoxes({ unions }: Descendant): number {
  return unions.reduce((count, { partner }) => (partner ? count + 1 : count), 1);
}

/** The descendant comes first, except that a parent with several partners comes after the first one. */
export function getOwnIndex(descendant: Descendant): number {
  if (descendant.unions.length < 2) return 0;
  const isParent = descendant.unions.some(({ children }) => children.length > 0);
  return isParent && countBoxes(descendant) > 2 ? 1 : 0;
}

function getPartnerIndex(descendant: Descendant, union: DescendantUnion): number {
  if (descendant.unions.length === 1) return union.partner ? 1 : 0;
  const ownIndex = getOwnIndex(descendant);
  const index = descendant.unions.filter(({ partner }) => partner).indexOf(union);
  if (index === -1) return ownIndex;
  return index < ownIndex ? index : index + 1;
}

/** Returns the position among the boxes, possibly between two, from which the children of `union` hang. */
export function getJunctionIndex(descendant: Descendant, union: DescendantUnion): number {
  const own = getOwnIndex(descendant);
  const partner = getPartnerIndex(descendant, union);
  return Math.abs(own - partner) > 1 ? partner : (own + partner) / 2;
}

/** Adds the cards of `descendant` and their partners in a row or a column. The returned unions have no children yet. */
export function addCouples(
  descendant: Descendant,
  { x, y }: Point,
  isVertical: boolean,
  { cards, references, getLineage }: CoupleOptions,
): { box: Rect; unions: PlacedUnion[] } {
  const { width, height } = cards.size;
  const stepX = isVertical ? 0 : width + PARTNER_GAP;
  const stepY = isVertical ? height + STACKED_PARTNER_GAP : 0;
  const ownIndex = getOwnIndex(descendant);
  const lineage = getLineage(descendant);
  const box = cards.addCard({
    personId: descendant.person.id,
    x: x + ownIndex * stepX,
    y: y + ownIndex * stepY,
    lineage,
    number: references.getNumber(descendant),
    marker: references.getMarker(descendant),
    isEmphasized: !descendant.parent,
  });
  const unions = descendant.unions.map((union): PlacedUnion => {
    if (!union.partner) return { partners: [box], children: [] };
    const index = getPartnerIndex(descendant, union);
    const partnerBox = cards.addCard({
      personId: union.partner.id,
      x: x + index * stepX,
      y: y + index * stepY,
      lineage,
      familyId: union.family.id,
      marker: references.getMarker(union),
      isPartner: true,
    });
    return {
      partners: [box, partnerBox],
      bracketLevel: Math.abs(index - ownIndex) - 1,
      isVertical,
      children: [],
    };
  });
  return { box, unions };
}
