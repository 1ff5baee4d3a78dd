import { assertNoNewCycle } from '../editing/ancestry-check';
import { buildEmptyFamily } from '../editing/family-members';
import { linkParentAndChild, linkPartners, NEW_FAMILY } from '../editing/link-relatives';
import type { WorkingSet } from '../editing/working-set';
import { UserError } from '../i18n/user-error';
import type { Citation } from '../model/entry';
import { getPartnerIds, type ChildRelation, type Family } from '../model/family';

export interface NewParent {
  parentId: string;
  relation?: ChildRelation;
}

interface ParentsLink {
  childId: string;
  /** The child's incomplete family, if there is one. */
  family: Family | undefined;
  newParents: NewParent[];
  citation: Citation;
}

export async function wouldCreateCycle(
  records: WorkingSet,
  parentId: string,
  childId: string,
): Promise<boolean> {
  const children = [{ id: childId, childId }];
  try {
    await assertNoNewCycle(records, undefined, {
      ...buildEmptyFamily(NEW_FAMILY),
      partner1Id: parentId,
      children,
    });
    return false;
  } catch (error) {
    if (error instanceof UserError) return true;
    throw error;
  }
}

/** A second parent does not join a family with other children, who may have had a different one. */
async function chooseFamilyId(
  records: WorkingSet,
  { family, newParents }: ParentsLink,
): Promise<string> {
  const knownIds = family ? getPartnerIds(family) : [];
  const [personId, partnerId] = [...knownIds, ...newParents.map(({ parentId }) => parentId)];
  if (!partnerId) return family?.id ?? NEW_FAMILY;
  if (family && (knownIds.length === 0 || family.children.length === 1)) {
    const unions = await records.getFamilies([personId], 'partner');
    if (!unions.some((union) => getPartnerIds(union).includes(partnerId))) return family.id;
  }
  return (await linkPartners(records, { personId, partnerId })).id;
}

/** Gives the child one or two more parents, cites the link, and returns their family. */
export async function linkParents(records: WorkingSet, parentsLink: ParentsLink): Promise<Family> {
  const { childId, newParents, citation } = parentsLink;
  let familyId = await chooseFamilyId(records, parentsLink);
  for (const parent of newParents) {
    const otherRelation = newParents.find((other) => other !== parent)?.relation;
    familyId = (await linkParentAndChild(records, { ...parent, childId, familyId, otherRelation }))
      .id;
  }
  const family = await records.requireRecord('family', familyId);
  const children = family.children.map((link) =>
    link.childId === childId
      ? {
          ...link,
          citations: [...(link.citations ?? []), citation],
          // A child who moves out of a hidden family must not expose the link.
          hiddenFromExport: link.hiddenFromExport ?? parentsLink.family?.hiddenFromExport,
        }
      : link,
  );
  return records.updateRecord(family, { ...family, children });
}
