import { getOtherPartnerId } from '../model/family';
import {
  arrangePartners,
  createCard,
  getCenterX,
  packBlocks,
  shiftBlock,
  type CardBlock,
  type CardUnion,
  type TreeCard,
} from './card-block';
import type { Neighborhood } from './neighborhood';

/** The first partner of each union is the descendant. A family's children are drawn once. */
function createDescendantUnions(
  { graph, descendantGenerations }: Neighborhood,
  focus: TreeCard,
): CardUnion[] {
  const unions: CardUnion[] = [];
  const expandedFamilyIds = new Set<string>();
  const queue = [focus];
  for (let index = 0; index < queue.length; index++) {
    const card = queue[index];
    for (const [lane, family] of graph.getPartnerFamilies(card.personId).entries()) {
      const partner = graph.getPerson(getOtherPartnerId(family, card.personId));
      const isRepeat = expandedFamilyIds.has(family.id);
      const childEdges =
        isRepeat || card.generation === descendantGenerations ? [] : graph.getChildren(family);
      const children = childEdges.map(({ childId }) => createCard(childId, card.generation + 1));
      const partners = partner ? [card, createCard(partner.id, card.generation)] : [card];
      card.isRepeat ||= isRepeat;
      expandedFamilyIds.add(family.id);
      unions.push({ familyId: family.id, partners, children, lane });
      queue.push(...children);
    }
  }
  return unions;
}

/** One partner keeps the family's own order; of several, the first stands left and the rest right. */
function orderPartners({ graph }: Neighborhood, card: TreeCard, unions: CardUnion[]): TreeCard[] {
  const partners = unions.flatMap((union) => union.partners.slice(1));
  const isFirstPartner = unions.every(
    ({ familyId }) => graph.families.get(familyId)?.partner1Id === card.personId,
  );
  if (partners.length === 1 && isFirstPartner) return [card, ...partners];
  return [...partners.slice(0, 1), card, ...partners.slice(1)];
}

function positionFamily(
  neighborhood: Neighborhood,
  card: TreeCard,
  allUnions: CardUnion[],
): CardBlock {
  const unions = allUnions.filter(({ partners }) => partners[0] === card);
  const row = orderPartners(neighborhood, card, unions);
  arrangePartners(row);
  const children = unions.flatMap((union) => union.children);
  if (children.length === 0) return row;
  const block = packBlocks(children.map((child) => positionFamily(neighborhood, child, allUnions)));
  const parents = unions.flatMap((union) => (union.children.length > 0 ? union.partners : []));
  shiftBlock(block, getCenterX(parents) - getCenterX(children));
  return [...row, ...block];
}

/** Lays out `focus` with every partner, and each union's own children below it. */
export function layOutDescendants(
  neighborhood: Neighborhood,
  focus: TreeCard,
): { cards: CardBlock; unions: CardUnion[] } {
  const unions = createDescendantUnions(neighborhood, focus);
  return { cards: positionFamily(neighborhood, focus, unions), unions };
}
