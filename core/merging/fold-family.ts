import { getChildIds, getPartnerIds, type Family } from '../model/family';
import { foldEntry } from './fold-entries';
import { keepPreferredEvents } from './fold-person';

function includesAll(ids: string[], otherIds: string[]): boolean {
  return otherIds.every((id) => ids.includes(id));
}

/** Returns `incoming` with its partners in the slots that they have in `family`. */
function alignPartners(family: Family, incoming: Family): Family {
  const { partner1Id, partner2Id, children } = incoming;
  const isSwapped =
    (partner1Id && partner1Id === family.partner2Id) ||
    (partner2Id && partner2Id === family.partner1Id);
  if (!isSwapped || partner1Id === partner2Id) return incoming;
  return {
    ...incoming,
    partner1Id: partner2Id,
    partner2Id: partner1Id,
    children: children.map((link) => ({ ...link, relToP1: link.relToP2, relToP2: link.relToP1 })),
  };
}

function haveContradictingRelations(family: Family, incoming: Family): boolean {
  return alignPartners(family, incoming).children.some((incomingLink) => {
    const link = family.children.find(({ childId }) => childId === incomingLink.childId);
    return (['relToP1', 'relToP2'] as const).some(
      (field) => link?.[field] && incomingLink[field] && link[field] !== incomingLink[field],
    );
  });
}

/** Tells whether two families are one, such that folding them gives no child a parent that neither names. */
export function areEqualFamilies(a: Family, b: Family): boolean {
  const [smaller, larger] = getPartnerIds(a).length <= getPartnerIds(b).length ? [a, b] : [b, a];
  const partnerIds = getPartnerIds(smaller);
  if (!includesAll(getPartnerIds(larger), partnerIds) || haveContradictingRelations(a, b))
    return false;
  if (partnerIds.length === 2) return includesAll(partnerIds, getPartnerIds(larger));
  // The unknown partner is the same only where a child shows it.
  const childIds = getChildIds(larger);
  if (!getChildIds(smaller).some((id) => childIds.includes(id))) return false;
  return (
    partnerIds.length === getPartnerIds(larger).length ||
    includesAll(childIds, getChildIds(smaller))
  );
}

/** Returns `family` with the children and facts of `incoming`, or `family` itself when they add nothing. */
export function foldFamily(family: Family, incoming: Family): Family {
  const result = keepPreferredEvents(
    family,
    foldEntry(family, alignPartners(family, incoming), incoming.id),
  );
  return family.type === 'unknown' && incoming.type !== 'unknown'
    ? { ...result, type: incoming.type }
    : result;
}
