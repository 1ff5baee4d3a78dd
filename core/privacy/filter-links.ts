import type { ChildEdge } from '../graph/nodes';
import type { Partners } from '../model/family';
import type { Exclusions } from './exclusions';

/** Empties the partner slots of removed persons, and the children's relations to them. */
export function removeExcludedPartners(
  family: Partners & { children: ChildEdge[] },
  exclusions: Exclusions,
): void {
  if (exclusions.isRemoved(family.partner1Id)) {
    family.partner1Id = undefined;
    for (const link of family.children) link.relToP1 = undefined;
  }
  if (exclusions.isRemoved(family.partner2Id)) {
    family.partner2Id = undefined;
    for (const link of family.children) link.relToP2 = undefined;
  }
}
