import xorWith from 'lodash/xorWith';
import isEqual from 'lodash/isEqual';
import type { Media } from '../model/media';
import type { Person } from '../model/person';
import type { NewRecordValues } from '../records/new-records';
import { buildSaveChanges } from '../records/save-record';
import { updateRecord, type RecordChange } from '../store/changes';
import type { Tree } from '../store/tree';
import { getRecord } from '../store/tree-reader';

export interface LinkedPerson {
  personId: string;
  isPortrait: boolean;
}

export interface MediaFormValues extends NewRecordValues {
  media: Media;
  linkedPersons: LinkedPerson[];
}

function isLinked(person: Person, mediaId: string): boolean {
  return person.media?.some((link) => link.mediaId === mediaId) ?? false;
}

/** Returns null when the media record no longer exists. */
export async function loadMediaFormValues(
  tree: Tree,
  mediaId: string,
): Promise<MediaFormValues | null> {
  const media = await getRecord(tree, 'media', mediaId);
  if (!media) return null;
  const linkedPersons = (await tree.queries.findReferrers(mediaId))
    .filter((record) => record.kind === 'person')
    .filter((person) => isLinked(person, mediaId) || person.portraitMediaId === mediaId)
    .map((person) => ({ personId: person.id, isPortrait: person.portraitMediaId === mediaId }));
  return { media, linkedPersons };
}

/** An absent `link` unlinks the person. */
function applyLink(tree: Tree, person: Person, mediaId: string, link?: LinkedPerson): Person {
  const media = (person.media ?? []).filter((other) => link || other.mediaId !== mediaId);
  if (link && !isLinked(person, mediaId)) media.push({ id: tree.ids.createItemId(), mediaId });
  const otherPortraitId = person.portraitMediaId === mediaId ? undefined : person.portraitMediaId;
  return { ...person, media, portraitMediaId: link?.isPortrait ? mediaId : otherPortraitId };
}

/** Saves the media record, and the persons whose link to it changed. */
export async function buildMediaChanges(
  tree: Tree,
  values: MediaFormValues,
  initialValues: MediaFormValues,
): Promise<RecordChange[]> {
  const changedLinks = xorWith(initialValues.linkedPersons, values.linkedPersons, isEqual);
  const persons = await tree.getRecords(
    'person',
    changedLinks.map(({ personId }) => personId),
  );
  const personChanges = Array.from(persons.values(), (person) => {
    const link = values.linkedPersons.find(({ personId }) => personId === person.id);
    return updateRecord(person, applyLink(tree, person, values.media.id, link));
  });
  return [
    ...buildSaveChanges(initialValues.media, values.media, values.newRecords),
    ...personChanges,
  ];
}
