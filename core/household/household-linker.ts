import { hasFreeSlot } from '../editing/family-members';
import {
  findParentChildFamily,
  linkParentAndChild,
  linkPartners,
  linkSiblings,
  NEW_FAMILY,
} from '../editing/link-relatives';
import type { WorkingSet } from '../editing/working-set';
import { foldEntry } from '../merging/fold-entries';
import { keepPreferredEvents } from '../merging/fold-person';
import type { CitedEntry } from '../model/entry';
import type { LifeEvent } from '../model/event';
import { getPartnerIds, type ChildRelation, type Family, type FamilyType } from '../model/family';

/** Returns `entry` with the record's citation, or `entry` itself when it already has it. */
export type CiteEntry = <Value extends CitedEntry>(entry: Value) => Value;

/** Makes the links that a record states and cites it on them. A link that exists is cited, not repeated. */
export class HouseholdLinker {
  constructor(
    private readonly records: WorkingSet,
    private readonly citeEntry: CiteEntry,
  ) {}

  async linkCouple(
    [personId, partnerId]: string[],
    type: FamilyType = 'unknown',
    events: LifeEvent[] = [],
  ): Promise<void> {
    const union = await linkPartners(this.records, { personId, partnerId });
    const folded = keepPreferredEvents(union, foldEntry(union, { ...union, events }, union.id));
    const keepsType = union.type !== 'unknown' && events.length === 0;
    this.records.updateRecord(
      union,
      this.citeEntry({ ...folded, type: keepsType ? union.type : type }),
    );
  }

  /** `relation` is that to the first of `parentIds`, and also to the second unless it is `step`. */
  async linkChild(childId: string, parentIds: string[], relation?: ChildRelation): Promise<void> {
    const families = await this.records.getFamilies([childId], 'child');
    const knownFamily = families.find((family) => getPartnerIds(family).includes(parentIds[0]));
    let family: Family;
    if (knownFamily && (parentIds.length === 1 || !hasFreeSlot(knownFamily))) family = knownFamily;
    else if (parentIds.length === 1)
      family = await this.linkToParent(childId, parentIds[0], relation);
    else {
      const relations = [relation, relation === 'step' ? undefined : relation];
      // A child moves out of a one-parent family only when it is linked to the parent it lacked.
      const [newIndex, otherIndex] = knownFamily ? [1, 0] : [0, 1];
      family = await linkParentAndChild(this.records, {
        childId,
        parentId: parentIds[newIndex],
        familyId: (await this.linkParents(parentIds, families)).id,
        relation: relations[newIndex],
        otherRelation: relations[otherIndex],
      });
    }
    this.citeChildLink(family, childId);
  }

  async linkSibling(siblingId: string, personId: string): Promise<void> {
    const [families, siblingFamilies] = await Promise.all(
      [personId, siblingId].map((id) => this.records.getFamilies([id], 'child')),
    );
    const sharesFamily = families.some(({ id }) =>
      siblingFamilies.some((family) => family.id === id),
    );
    // Records call half-siblings brother and sister, so two known sets of parents stay as they are.
    if (families.length > 0 && siblingFamilies.length > 0 && !sharesFamily) return;
    this.citeChildLink(await linkSiblings(this.records, { personId, siblingId }), siblingId);
  }

  /** Returns the parents' union. A new couple takes over the child's family when that has no parents. */
  private async linkParents(
    [personId, partnerId]: string[],
    childFamilies: Family[],
  ): Promise<Family> {
    const unions = await this.records.getFamilies([personId], 'partner');
    const familyId = childFamilies.find((family) => getPartnerIds(family).length === 0)?.id;
    return (
      unions.find((union) => getPartnerIds(union).includes(partnerId)) ??
      linkPartners(this.records, { personId, partnerId, familyId })
    );
  }

  private async linkToParent(
    childId: string,
    parentId: string,
    relation?: ChildRelation,
  ): Promise<Family> {
    const family = await findParentChildFamily(this.records, parentId, childId);
    const partnerIds = family ? getPartnerIds(family) : [];
    const persons = await this.records.getRecords('person', [parentId, ...partnerIds]);
    // A second father, or an adoptive or foster parent, is not the partner of the known parent.
    const needsOwnFamily =
      !partnerIds.includes(parentId) &&
      (relation === 'adopted' ||
        relation === 'foster' ||
        partnerIds.some((id) => persons.get(id)?.sex === persons.get(parentId)?.sex));
    let familyId = family && !needsOwnFamily ? family.id : NEW_FAMILY;
    // Joining the known parent's family would also link the siblings, whom the record may not name.
    if (
      family &&
      !needsOwnFamily &&
      partnerIds.length === 1 &&
      partnerIds[0] !== parentId &&
      family.children.length > 1
    )
      familyId = (
        await linkPartners(this.records, { personId: parentId, partnerId: partnerIds[0] })
      ).id;
    return linkParentAndChild(this.records, { parentId, childId, familyId, relation });
  }

  private citeChildLink(family: Family, childId: string): void {
    const children = family.children.map((link) =>
      link.childId === childId ? this.citeEntry(link) : link,
    );
    this.records.updateRecord(family, { ...family, children });
  }
}
