import partition from 'lodash/partition';
import type { TreeRecord, UnreadRecord } from '../../model/record';
import { TREE_SETTINGS_ID, type TreeSettings } from '../../model/tree-settings';
import { createNode, getChildText, hasText, type GedcomNode } from '../syntax/gedcom-node';
import { parseRecord } from '../syntax/record-parser';
import { convertVersion7Record } from './convert-version7';
import type { ImportContext } from './import-context';
import { keepRemainder } from './keep-unread';
import { readMedia } from './read-annotations';
import { readFamily } from './read-family';
import { applyPedigreeDefinitions } from './read-family-claims';
import { readHeader, readSubmitter } from './read-header';
import { readPerson } from './read-person';
import {
  applyPlaceDefinitions,
  isUnusedPlaceNote,
  readPlaceRecord,
  readUnusedPlaceNote,
} from './read-places';
import { readSource } from './read-source';
import { isToDo, readToDo } from './read-todo';

type ReadRecord = (context: ImportContext, id: string, record: GedcomNode) => TreeRecord;

interface DeferredRecord {
  id: string;
  record: GedcomNode;
}

const READERS = new Map<string, ReadRecord>([
  ['INDI', readPerson],
  ['FAM', readFamily],
  ['SOUR', readSource],
  ['OBJE', readMedia],
]);

function readUnknownRecord(context: ImportContext, id: string, record: GedcomNode): UnreadRecord {
  const unreadRecord: UnreadRecord = {
    kind: 'unread',
    id,
    importedId: record.xref,
    tag: record.tag,
    value: record.value || undefined,
  };
  context.log.countUnreadTag(record.tag);
  keepRemainder(context, unreadRecord, record);
  return unreadRecord;
}

function readRecord(context: ImportContext, id: string, record: GedcomNode): TreeRecord {
  if (isToDo(record)) return readToDo(context, id, record);
  const isPlace = record.tag === '_LOC' && getChildText(record, 'NAME') !== undefined;
  const readKnownRecord = isPlace ? readPlaceRecord : READERS.get(record.tag);
  if (!readKnownRecord) return readUnknownRecord(context, id, record);
  // These records have no value of their own, so a stray one moves to an extension tag.
  if (hasText(record)) record.children.push(createNode('_TEXT', record.value, record.line));
  return readKnownRecord(context, id, record);
}

/** The second pass over a file. It appends the records that it finishes to `context.pendingRecords`. */
export class RecordReader {
  private readonly settings: TreeSettings;
  private readonly deferredFamilies: DeferredRecord[] = [];
  private readonly sharedNotes: DeferredRecord[] = [];
  private recordCount = 0;
  private personCount = 0;
  private nextLine = 1;
  private endsWithTrailer = false;

  constructor(
    private readonly context: ImportContext,
    defaultTreeName: string,
  ) {
    const homePersonId = context.index.defaultHomePersonId;
    this.settings = { kind: 'settings', id: TREE_SETTINGS_ID, name: defaultTreeName, homePersonId };
  }

  /** Reads the next text that `readRecordTexts` yields. */
  readText(text: string): void {
    const { index, log } = this.context;
    const { id, tag } = index.records[this.recordCount++];
    const { record, problems, nextLine } = parseRecord(text, this.nextLine, index.dialect);
    this.nextLine = nextLine;
    log.currentPersonId = tag === 'INDI' ? id : undefined;
    for (const problem of problems) log.addProblem(problem.kind, problem.line, problem.text);
    if (!record) return;
    if (index.dialect.isVersion7) convertVersion7Record(record);
    if (record.xref !== undefined && index.findRecord(record.xref)?.id !== id) {
      log.addProblem('duplicateId', record.line, record.xref);
      if (tag === 'INDI') this.context.duplicateXrefs.set(id, record.xref);
    }
    this.endsWithTrailer = record.tag.startsWith('TRLR');
    if (!this.endsWithTrailer) this.dispatchRecord(id, record);
  }

  /** Yields the records that had to wait for the end of the file. */
  *readRemainingRecords(): Generator<TreeRecord> {
    const { context } = this;
    for (const { id, record } of this.deferredFamilies) yield readRecord(context, id, record);
    context.log.currentPersonId = undefined;
    yield* this.readStandaloneNotes();
    applyPlaceDefinitions(context);
    yield* context.placesByName.values();
    if (!this.endsWithTrailer) context.log.addProblem('missingTrailer', this.nextLine, '');
    yield { ...this.settings, crestMediaId: context.crestMediaId };
  }

  private dispatchRecord(id: string, record: GedcomNode): void {
    const { context, settings } = this;
    if (record.tag === 'HEAD') readHeader(context, settings, record);
    else if (id === TREE_SETTINGS_ID) readSubmitter(context, settings, record);
    else if (isUnusedPlaceNote(record))
      context.pendingRecords.push(readUnusedPlaceNote(context, id, record));
    else if (record.tag === 'NOTE' && !isToDo(record)) this.sharedNotes.push({ id, record });
    else if (record.tag === 'FAM' && this.personCount < context.index.personCount)
      this.deferredFamilies.push({ id, record });
    else {
      const treeRecord = readRecord(context, id, record);
      context.pendingRecords.push(treeRecord);
      if (record.tag === 'INDI' && ++this.personCount === context.index.personCount)
        applyPedigreeDefinitions(context);
    }
  }

  /** A shared note stays a record when no entry has copied it, or when an unread structure points to it. */
  private *readStandaloneNotes(): Generator<TreeRecord> {
    const { context } = this;
    const [copiedNotes, otherNotes] = partition(this.sharedNotes, ({ id }) =>
      context.copiedNoteIds.has(id),
    );
    for (const { id, record } of otherNotes) yield readUnknownRecord(context, id, record);
    for (const { id, record } of copiedNotes) {
      if (context.unreadTargetIds.has(id)) yield readUnknownRecord(context, id, record);
    }
  }
}
