import { findLineOfDescent } from '../editing/ancestry-check';
import { WorkingSet } from '../editing/working-set';
import { UserError } from '../i18n/user-error';
import { getPreferredEvent, type LifeEvent } from '../model/event';
import { getPartnerIds, type Family } from '../model/family';
import { getPrimaryName } from '../model/names';
import type { Person } from '../model/person';
import type { Tree } from '../store/tree';
import { applyChosenRelations } from './child-relations';
import { isSingularEvent } from './equal-facts';
import { getMappedItemId, mapItemPaths } from './fold-entries';
import { areEqualFamilies, foldFamily } from './fold-family';
import { foldPerson, preferEvent } from './fold-person';
import { orderBySurvival, type MergeChanges } from './merge-changes';

/** Returns a text key when merging would make someone their own ancestor or partner. */
export async function findMergeObstacle(
  tree: Tree,
  leftId: string,
  rightId: string,
): Promise<string | undefined> {
  const records = new WorkingSet(tree);
  const line =
    (await findLineOfDescent(records, [leftId], rightId)) ??
    (await findLineOfDescent(records, [rightId], leftId));
  if (line) return 'matching:errors.ancestor';
  const unions = await records.getFamilies([leftId], 'partner');
  return unions.some((union) => getPartnerIds(union).includes(rightId))
    ? 'matching:errors.partners'
    : undefined;
}

/** Makes the name, sex and events of `left` the preferred ones, except where `rightKeys` chooses those of `right`. */
function applyPreferences(
  folded: Person,
  left: Person,
  right: Person,
  rightKeys: ReadonlySet<string>,
): Person {
  const [, merged] = orderBySurvival(left, right);
  const itemPaths = mapItemPaths(merged, folded, merged.id);
  const getFoldedId = (
    owner: Person,
    collection: string,
    itemId: string | undefined,
  ): string | undefined =>
    owner === merged && itemId ? getMappedItemId(itemPaths, collection, itemId) : itemId;
  const preferEvents = (person: Person, owner: Person, events: LifeEvent[]): Person =>
    events
      .filter(({ type }) => folded.events.filter((event) => event.type === type).length > 1)
      .reduce(
        (result, event) =>
          preferEvent(result, { ...event, id: getFoldedId(owner, 'events', event.id) ?? event.id }),
        person,
      );
  const listPreferredEvents = (owner: Person): LifeEvent[] =>
    owner.events.filter(
      (event) => isSingularEvent(event.type) && event === getPreferredEvent(owner, event.type),
    );

  let result = preferEvents(folded, right, listPreferredEvents(right));
  result = preferEvents(result, left, listPreferredEvents(left));
  result = preferEvents(
    result,
    right,
    right.events.filter(({ id }) => rightKeys.has(`event/${id}`)),
  );
  const nameOwner =
    left.names.length === 0 || rightKeys.has(`name/${getPrimaryName(right)?.id}`) ? right : left;
  return {
    ...result,
    primaryNameId:
      folded.names.length > 1
        ? getFoldedId(nameOwner, 'names', getPrimaryName(nameOwner)?.id)
        : folded.primaryNameId,
    sex: left.sex === 'u' || rightKeys.has('sex') ? right.sex : left.sex,
    portraitMediaId: left.portraitMediaId ?? right.portraitMediaId,
  };
}

/** Folds the families that the merge has made equal. Those that were equal before, such as a remarriage, stay. */
async function mergeEqualFamilies(changes: MergeChanges, storedFamilies: Family[]): Promise<void> {
  for (const [index, first] of storedFamilies.entries()) {
    for (const second of storedFamilies.slice(index + 1)) {
      const [survivor, merged] = orderBySurvival(
        changes.getCurrentRecord(first),
        changes.getCurrentRecord(second),
      );
      if (
        survivor.deleted ||
        merged.deleted ||
        !areEqualFamilies(survivor, merged) ||
        areEqualFamilies(first, second)
      )
        continue;
      await changes.mergeRecords(survivor, merged, foldFamily(survivor, merged));
    }
  }
}

/** Adds the merge of two persons to `changes`. `rightKeys` are the keys of rows of `comparePersons`. */
export async function mergePersons(
  tree: Tree,
  changes: MergeChanges,
  [left, right]: [Person, Person],
  rightKeys: ReadonlySet<string>,
): Promise<void> {
  const obstacleKey = await findMergeObstacle(tree, left.id, right.id);
  if (obstacleKey) throw new UserError(obstacleKey);
  const families = await tree.queries.getFamilies([left.id, right.id]);
  for (const family of families) {
    const updated = applyChosenRelations(family, [left.id, right.id], rightKeys);
    if (updated !== family) changes.setRecord(family, updated);
  }
  const [survivor, merged] = orderBySurvival(left, right);
  await changes.mergeRecords(
    survivor,
    merged,
    applyPreferences(foldPerson(survivor, merged), left, right, rightKeys),
  );
  await mergeEqualFamilies(changes, families);
}
