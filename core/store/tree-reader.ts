import type { TreeGraph } from '../graph/tree-graph';
import type { Job } from '../jobs/job';
import type { RecordKind, RecordOfKind } from '../model/record';
import { TREE_SETTINGS_ID, type TreeSettings } from '../model/tree-settings';
import { SCAN_PAGE_SIZE } from './record-pages';

/** What jobs read a tree through. The stored tree and the exportable tree both implement it. */
export interface TreeReader {
  /** Returns the existing records among `ids`, by id. */
  getRecords<Kind extends RecordKind>(
    kind: Kind,
    ids: Iterable<string>,
  ): Promise<Map<string, RecordOfKind<Kind>>>;
  /** Yields every record of `kind` in pages, ordered by id, which for imported records is file order. */
  readPages<Kind extends RecordKind>(kind: Kind): AsyncIterable<RecordOfKind<Kind>[]>;
  countRecords(kind: RecordKind): Promise<number>;
  /** Returns the graph, which callers must not modify. The first call loads it. */
  getGraph(job?: Job): Promise<TreeGraph>;
  /** Returns the content of a media record, or undefined when it is not available. */
  readMediaFile(fileKey: string): Promise<Uint8Array | undefined>;
}

export async function getRecord<Kind extends RecordKind>(
  reader: TreeReader,
  kind: Kind,
  id: string | undefined,
): Promise<RecordOfKind<Kind> | undefined> {
  return id === undefined ? undefined : (await reader.getRecords(kind, [id])).get(id);
}

export async function getTreeSettings(reader: TreeReader): Promise<TreeSettings> {
  const settings = await getRecord(reader, 'settings', TREE_SETTINGS_ID);
  if (!settings) throw new Error('The tree has no settings record');
  return settings;
}

/** Loads every record of `kind` into memory. Jobs over persons and families use `readPages` instead. */
export async function readAllRecords<Kind extends RecordKind>(
  reader: TreeReader,
  kind: Kind,
): Promise<RecordOfKind<Kind>[]> {
  const records: RecordOfKind<Kind>[] = [];
  for await (const page of reader.readPages(kind)) records.push(...page);
  return records;
}

/** Yields the existing records among `ids` in pages, and reports progress after each. */
export async function* readRecordsInPages<Kind extends RecordKind>(
  reader: TreeReader,
  kind: Kind,
  ids: readonly string[],
  job: Job,
): AsyncIterable<RecordOfKind<Kind>[]> {
  for (let start = 0; start < ids.length; start += SCAN_PAGE_SIZE) {
    const pageIds = ids.slice(start, start + SCAN_PAGE_SIZE);
    yield [...(await reader.getRecords(kind, pageIds)).values()];
    await job.reportProgress((start + pageIds.length) / ids.length);
  }
}

/** Returns the home person, or the first person when none is set or it is gone. */
export async function getHomePerson(
  reader: TreeReader,
): Promise<RecordOfKind<'person'> | undefined> {
  const homePerson = await getRecord(
    reader,
    'person',
    (await getTreeSettings(reader)).homePersonId,
  );
  if (homePerson) return homePerson;
  for await (const page of reader.readPages('person')) {
    if (page.length > 0) return page[0];
  }
  return undefined;
}
