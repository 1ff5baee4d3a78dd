import { sortChildren } from '../../graph/child-order';
import type { Job } from '../../jobs/job';
import { getPartnerIds, type Family } from '../../model/family';
import type { Person } from '../../model/person';
import type { Place } from '../../model/place';
import type { RecordKind, RecordOfKind, UnreadRecord } from '../../model/record';
import type { Source } from '../../model/source';
import type { ToDo } from '../../model/todo';
import type { ExportableTree } from '../../privacy/exportable-tree';
import { getRecord } from '../../store/tree-reader';
import { fitsPlaceStructure } from '../mapping/place-notes';
import { getChildText } from '../syntax/gedcom-node';
import type { ExportContext } from './export-context';
import { getSharedNoteKey } from './write-notes';

/** A larger tree's persons are read a second time, to bound memory. */
const MAX_CACHED_PERSONS = 20_000;

/** The records to write, apart from the places and media that the context holds. */
export interface ExportPlan {
  /** The home person, written before the others, since programs open a file at its first person. */
  firstPerson?: Person;
  personCount: number;
  personPages: Iterable<Person[]> | AsyncIterable<Person[]>;
  families: Family[];
  sources: Source[];
  /** The to-dos that are not written inside a person. */
  todos: ToDo[];
  unreadRecords: UnreadRecord[];
}

function appendToGroup<Value>(groups: Map<string, Value[]>, key: string, value: Value): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

/** Loads every record of `kind`, calling `visitRecord` for each. */
async function loadRecords<Kind extends RecordKind>(
  tree: ExportableTree,
  kind: Kind,
  job: Job,
  visitRecord?: (record: RecordOfKind<Kind>) => void,
): Promise<RecordOfKind<Kind>[]> {
  const records: RecordOfKind<Kind>[] = [];
  for await (const page of tree.readPages(kind)) {
    if (visitRecord) page.forEach(visitRecord);
    records.push(...page);
    await job.reportProgress(1);
  }
  return records;
}

async function planPersons(
  context: ExportContext,
  tree: ExportableTree,
  job: Job,
): Promise<Pick<ExportPlan, 'firstPerson' | 'personCount' | 'personPages'>> {
  const { homePersonId, gedcomHints } = context.settings;
  const firstPerson = gedcomHints?.homePersonTag
    ? undefined
    : await getRecord(tree, 'person', homePersonId);
  let personCount = 0;
  for await (const page of tree.readPersonIdPages()) {
    for (const ids of page) context.xrefs.addRecord(ids, 'I');
    personCount += page.length;
    await job.reportProgress(0);
  }
  // A restricted tree has to read every person before it can list its sources and places.
  const isCached = tree.isRestricted && personCount <= MAX_CACHED_PERSONS;
  const personPages = isCached
    ? [await loadRecords(tree, 'person', job)]
    : tree.readPages('person');
  return { firstPerson, personCount, personPages };
}

async function planFamilies(
  context: ExportContext,
  tree: ExportableTree,
  job: Job,
): Promise<Family[]> {
  const memberships = context.membershipsByPersonId;
  const families = await loadRecords(tree, 'family', job, (family) => {
    context.xrefs.addRecord(family, 'F');
    for (const personId of getPartnerIds(family))
      appendToGroup(memberships, personId, { familyId: family.id });
    for (const childLink of family.children)
      appendToGroup(memberships, childLink.childId, { familyId: family.id, childLink });
  });
  for (const family of families) {
    if (family.children.length < 2 || family.children.every(({ order }) => order !== undefined))
      continue;
    const graph = await tree.getGraph(job.createSubJob(1, 1));
    family.children = sortChildren(family.children, (childId) => graph.persons.get(childId)?.birth);
  }
  return families;
}

/** A place gets an xref when it needs a record to hold its details. */
function planPlaces(context: ExportContext, places: Place[]): void {
  for (const place of places) {
    context.placesById.set(place.id, place);
    if (!fitsPlaceStructure(place)) context.xrefs.addRecord(place, 'L');
  }
}

/** Returns the to-dos that are records. Persons must have their xrefs. */
function planToDos(context: ExportContext, todos: ToDo[]): ToDo[] {
  const recordToDos = [];
  for (const todo of todos) {
    if (todo.personId && context.xrefs.getXref(todo.personId))
      appendToGroup(context.todosByPersonId, todo.personId, todo);
    else {
      if (todo.importedId !== undefined) context.xrefs.addRecord(todo, 'T');
      recordToDos.push(todo);
    }
  }
  context.xrefs.assignNewXrefs();
  return recordToDos;
}

/** Lets sources and notes point to the repository and note records that the tree holds unread. */
function registerUnreadRecord(context: ExportContext, record: UnreadRecord): void {
  const xref = context.xrefs.getXref(record.id);
  if (xref === undefined) return;
  const name = getChildText({ children: record.unread }, 'NAME');
  if (record.tag === 'REPO' && name) context.repositoryIdsByName.set(name, record.id);
  if (record.tag === 'NOTE')
    context.sharedNotes.set(getSharedNoteKey(record, record.value ?? ''), { xref });
}

/** Reads what has to be known before the first line: every xref, and the families of each person. */
export async function planExport(
  context: ExportContext,
  tree: ExportableTree,
  job: Job,
): Promise<ExportPlan> {
  const { xrefs } = context;
  const personPlan = await planPersons(context, tree, job);
  const families = await planFamilies(context, tree, job);
  const sources = await loadRecords(tree, 'source', job, (source) => {
    context.sourcesById.set(source.id, source);
    xrefs.addRecord(source, 'S');
  });
  await loadRecords(tree, 'media', job, (media) => {
    context.mediaById.set(media.id, media);
    xrefs.addRecord(media, 'M');
  });
  planPlaces(context, await loadRecords(tree, 'place', job));
  const unreadRecords = await loadRecords(tree, 'unread', job, (record) => {
    if (record.importedId !== undefined) xrefs.addRecord(record, 'X');
  });
  xrefs.addRecord(context.settings, 'U');
  xrefs.assignNewXrefs();
  for (const record of unreadRecords) registerUnreadRecord(context, record);
  const todos = planToDos(context, await loadRecords(tree, 'todo', job));
  return { ...personPlan, families, sources, todos, unreadRecords };
}
