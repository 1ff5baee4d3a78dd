import { convertTimeToDay } from '@kinbough/core/dates/day-range';
import { getUnreadDetails } from '@kinbough/core/gedcom/unread-details';
import {
  getPartnerIds,
  getRelationToParent,
  type ChildRelation,
} from '@kinbough/core/model/family';
import { isPersonLiving } from '@kinbough/core/privacy/living';
import type { Tree } from '@kinbough/core/store/tree';
import { findImportedPerson, loadImportedIds } from '../../node/find-person';
import type { HeadlessJob } from '../headless-job';

async function listParents(
  tree: Tree,
  personId: string,
): Promise<{ id: string; relation: ChildRelation }[]> {
  const { families } = await tree.getGraph();
  const parents = [...families.values()].flatMap((family) => {
    const link = family.children.find(({ childId }) => childId === personId);
    return link
      ? getPartnerIds(family).map((id) => ({ id, relation: getRelationToParent(family, link, id) }))
      : [];
  });
  const getImportedId = await loadImportedIds(
    tree,
    parents.map(({ id }) => id),
  );
  return parents.map(({ id, relation }) => ({ id: getImportedId(id), relation }));
}

export const runJob: HeadlessJob = async ({ tree, args: [importedId] }) => {
  const person = await findImportedPerson(tree, importedId);
  const places = await tree.getRecords(
    'place',
    person.events.flatMap(({ placeId }) => placeId ?? []),
  );
  return {
    names: person.names.map(
      ({ type, prefix, given, nickname, surnamePrefix, surname, suffix }) => ({
        given: given ?? '',
        surname: surname ?? '',
        type,
        prefix,
        nickname,
        surnamePrefix,
        suffix,
      }),
    ),
    sex: person.sex,
    living: await isPersonLiving(tree, person, convertTimeToDay(Date.now())),
    hidden: person.hiddenFromExport ?? false,
    notes: person.notes?.map(({ text }) => text).join('\n\n') ?? '',
    importedDetails: getUnreadDetails(person),
    events: person.events.map(({ type, customLabel, date, placeId, description }) => {
      const place = placeId === undefined ? undefined : places.get(placeId);
      return {
        type,
        customLabel,
        date,
        place: place?.name,
        coordinates: place?.coordinates,
        description,
      };
    }),
    parents: await listParents(tree, person.id),
  };
};
