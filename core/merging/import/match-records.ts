import { getBaseName } from '../../gedcom/media-paths';
import { createLocale } from '../../i18n/locale';
import type { Job } from '../../jobs/job';
import { mapInJob } from '../../jobs/job-collections';
import type { Media } from '../../model/media';
import type { RecordOfKind } from '../../model/record';
import { createExportableTree } from '../../privacy/exportable-tree';
import type { Tree } from '../../store/tree';
import { readAllRecords, type TreeReader } from '../../store/tree-reader';
import { normalizeText } from '../equal-facts';
import { findPlaceholder } from './blanked-text';
import type { MaskedPersons } from './masked-persons';
import { pairByContent, type KeyedRecord } from './pair-by-content';

/** The existing record's id for each incoming record that folds into one. */
export type IdMap = Map<string, string>;

export const CONTENT_KINDS = ['todo', 'unread', 'place', 'source', 'media'] as const;

type ContentRecord = RecordOfKind<(typeof CONTENT_KINDS)[number]>;

/** Returns the tree's id of a person whom both the tree and the file have, given either id. */
type FindPersonId = (recordId?: string) => string | undefined;

/** Lists the fields that make a record the same as another. Its other fields fold. */
function listIdentityFields(record: ContentRecord, findPersonId: FindPersonId): unknown[] {
  switch (record.kind) {
    case 'place':
      return [normalizeText(record.name)?.replace(/ ?, ?/g, ',')];
    case 'source':
      return [
        record.title,
        record.author,
        record.publication,
        record.repository,
        record.url,
        record.text,
      ].map(normalizeText);
    case 'media':
      return [record.originalPath, record.caption];
    case 'todo':
      return [record.title, findPersonId(record.personId) ?? record.personId];
    case 'unread':
      // An export omits the pointers to hidden records, and a whole record without an id that has one.
      return [
        record.tag,
        record.value,
        record.unread?.filter(({ recordId }) => !recordId),
        !record.importedId && record.unread?.map(({ recordId }) => findPersonId(recordId)),
      ];
  }
}

function createKeyedRecord(record: ContentRecord, findPersonId: FindPersonId): KeyedRecord {
  const fields = listIdentityFields(record, findPersonId);
  // A record without any of those fields, such as an untitled source, is known by the rest.
  if (!fields.some(Boolean))
    fields.push(record.unread, 'notes' in record && record.notes?.map(({ text }) => text));
  const contentKey = JSON.stringify(fields, (name, value: unknown) =>
    name === 'recordId' ? undefined : value,
  );
  return { id: record.id, importedId: record.importedId, contentKey };
}

/** Keys media by name, caption and size, since two cameras can both make an `IMG_0001.jpg`. */
async function createFileKeys(
  tree: Tree,
  allMedia: Media[],
  otherMedia: Media[],
  job: Job,
): Promise<KeyedRecord[]> {
  const getName = ({ originalPath = '', caption }: Media): string =>
    `${getBaseName(originalPath)} ${caption}`;
  const otherNames = new Set(otherMedia.filter(({ fileKey }) => fileKey).map(getName));
  const keyedRecords: KeyedRecord[] = [];
  for (const media of allMedia) {
    const bytes =
      media.fileKey && otherNames.has(getName(media)) && (await tree.readMediaFile(media.fileKey));
    if (bytes) keyedRecords.push({ ...media, contentKey: `${bytes.length} ${getName(media)}` });
    await job.reportProgress(0);
  }
  return keyedRecords;
}

/** Pairs media by their files where both sides have one, and otherwise by path and caption. */
async function refineMediaPairs(
  tree: Tree,
  stagingTree: Tree,
  pairsByPath: IdMap,
  job: Job,
): Promise<IdMap> {
  const existingMedia = await readAllRecords(tree, 'media');
  const incomingMedia = await readAllRecords(stagingTree, 'media');
  const existingKeys = await createFileKeys(tree, existingMedia, incomingMedia, job);
  const incomingKeys = await createFileKeys(stagingTree, incomingMedia, existingMedia, job);
  const pairs = await pairByContent(existingKeys, incomingKeys, job);
  const pairedIds = new Set([...pairs].flat());
  const idsWithFile = new Set([...existingKeys, ...incomingKeys].map(({ id }) => id));
  for (const ids of pairsByPath) {
    if (!ids.some((id) => pairedIds.has(id)) && !ids.every((id) => idsWithFile.has(id)))
      pairs.set(...ids);
  }
  return pairs;
}

/** Pairs `incomingKeys` with each of `keyLists` in turn. The lists key the same records in different ways. */
async function pairWithEach(
  keyLists: KeyedRecord[][],
  incomingKeys: KeyedRecord[],
  job: Job,
): Promise<IdMap> {
  const pairs: IdMap = new Map();
  for (const existingKeys of keyLists) {
    const pairedIds = new Set([...pairs].flat());
    const isUnpaired = ({ id }: KeyedRecord): boolean => !pairedIds.has(id);
    const newPairs = await pairByContent(
      existingKeys.filter(isUnpaired),
      incomingKeys.filter(isUnpaired),
      job,
    );
    for (const [incomingId, existingId] of newPairs) pairs.set(incomingId, existingId);
  }
  return pairs;
}

/** Adds to `idMap` the places, sources, media, to-dos and unread records that `tree` already has. */
export async function matchContentRecords(
  { tree, stagingTree, masked }: { tree: Tree; stagingTree: Tree; masked: MaskedPersons },
  idMap: IdMap,
  job: Job,
): Promise<void> {
  const personIds = new Set(idMap.values());
  const findPersonId: FindPersonId = (recordId = '') =>
    [recordId, idMap.get(recordId) ?? ''].find((id) => personIds.has(id));
  let exportedTree: TreeReader | undefined;
  for (const [index, kind] of CONTENT_KINDS.entries()) {
    if ((await stagingTree.countRecords(kind)) === 0) continue;
    const kindJob = job.createSubJob(index / CONTENT_KINDS.length, index / CONTENT_KINDS.length);
    const readKeys = async (reader: TreeReader): Promise<KeyedRecord[]> =>
      mapInJob(await readAllRecords(reader, kind), kindJob, (record) =>
        createKeyedRecord(record, findPersonId),
      );
    const incomingKeys = await readKeys(stagingTree);
    const placeholder = findPlaceholder(incomingKeys.map(({ contentKey }) => contentKey).join());
    const maskLiving = masked.ids.size > 0;
    const keyLists = [await readKeys(tree)];
    // An export blanks names and drops unread parts and pictures, so a record can be a copy of this tree's exported one.
    if (placeholder || (maskLiving && (kind === 'unread' || kind === 'media'))) {
      const options = {
        locale: placeholder?.locale ?? createLocale(),
        maskLiving,
        includeUnread: true,
      };
      exportedTree ??= await createExportableTree(tree, options, kindJob);
      keyLists.unshift(await readKeys(exportedTree));
    }
    let pairs = await pairWithEach(keyLists, incomingKeys, kindJob);
    if (kind === 'media') pairs = await refineMediaPairs(tree, stagingTree, pairs, kindJob);
    for (const [incomingId, existingId] of pairs) idMap.set(incomingId, existingId);
  }
}
