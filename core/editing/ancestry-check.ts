import { UserError } from '../i18n/user-error';
import { getChildIds, getPartnerIds, type Family } from '../model/family';
import { formatPersonName } from '../model/names';
import { type WorkingSet } from './working-set';

/** Returns the children that `parentId` gains when a family changes from `before` to `after`. */
export function getNewChildIds(
  before: Family | undefined,
  after: Family,
  parentId: string,
): string[] {
  const knownChildIds =
    before && getPartnerIds(before).includes(parentId) ? getChildIds(before) : [];
  return getChildIds(after).filter((id) => !knownChildIds.includes(id));
}

/** Returns the ids from the nearest of `ancestorIds` down to `personId`, or undefined when none is an ancestor. */
export async function findLineOfDescent(
  records: WorkingSet,
  ancestorIds: string[],
  personId: string,
): Promise<string[] | undefined> {
  const linesById = new Map([[personId, [personId]]]);
  let generation = [personId];
  while (generation.length > 0) {
    const ancestorId = ancestorIds.find((id) => linesById.has(id));
    if (ancestorId) return linesById.get(ancestorId);
    const families = await records.getFamilies(generation, 'child');
    generation = [];
    for (const family of families) {
      const line =
        getChildIds(family)
          .map((id) => linesById.get(id))
          .find(Boolean) ?? [];
      for (const parentId of getPartnerIds(family)) {
        if (linesById.has(parentId)) continue;
        linesById.set(parentId, [parentId, ...line]);
        generation.push(parentId);
      }
    }
  }
  return undefined;
}

/**
 * Throws a `UserError` that names the line of descent when changing a family from `before` to
 * `after` would make someone their own ancestor. Cycles that the tree already has are tolerated.
 */
export async function assertNoNewCycle(
  records: WorkingSet,
  before: Family | undefined,
  after: Family,
): Promise<void> {
  for (const parentId of getPartnerIds(after)) {
    const newChildIds = getNewChildIds(before, after, parentId);
    const canCloseCycle =
      newChildIds.includes(parentId) ||
      (await records.getFamilies(newChildIds, 'partner')).length > 0;
    const line = canCloseCycle && (await findLineOfDescent(records, newChildIds, parentId));
    if (!line) continue;
    const persons = await records.getRecords('person', line);
    const names = line.map((id) => {
      const person = persons.get(id);
      return (person && formatPersonName(person)) || '?';
    });
    throw new UserError(
      line.length === 1 ? 'editing:errors.ownParent' : 'editing:errors.ownAncestor',
      {
        child: names[0],
        parent: names[names.length - 1],
        line: names.join(' → '),
      },
    );
  }
}
