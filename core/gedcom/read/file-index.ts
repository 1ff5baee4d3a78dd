import { UserError } from '../../i18n/user-error';
import type { Job } from '../../jobs/job';
import { TREE_SETTINGS_ID } from '../../model/tree-settings';
import type { GedcomEncoding } from '../encodings';
import { MAX_REPEATED_TEXT_LENGTH } from '../limits';
import { SYSTEM_ID } from '../mapping/header';
import { findChild, getChildText, type GedcomNode } from '../syntax/gedcom-node';
import { parseRecord, type Dialect } from '../syntax/record-parser';
import type { RecordTextBatch } from '../syntax/record-texts';
import { convertVersion7Record } from './convert-version7';

export interface IndexedRecord {
  id: string;
  tag: string;
  /** The record's text, kept for the records whose content other records need. */
  text?: string;
  /** The next record that has the same xref. */
  duplicate?: IndexedRecord;
}

const FIRST_LINE = /^\s*0[ \t\xa0]+(?:@([^@\r\n]+)@[ \t\xa0]*)?(\S+)/;
const FAMILY_LINK = /^[ \t]*1 +FAM[CS] /im;
const SHARED_TAGS = new Set(['NOTE', 'REPO', '_LOC']);
/** These describe other records without being pointed to. */
const DEFINITION_TAGS = new Set(['PEDIGREELINK', '_PLAC', '_PLAC_DEFN']);

/** The result of the first pass over a file, which lets the second resolve pointers to later records. */
export class FileIndex {
  /** One for each text that `readRecordTexts` yields, in the same order. */
  readonly records: IndexedRecord[] = [];
  readonly definitions: GedcomNode[] = [];
  readonly dialect: Dialect;
  header?: GedcomNode;
  personCount = 0;
  private firstLinkedPersonId?: string;
  private sharedTextAllowance = MAX_REPEATED_TEXT_LENGTH;
  private readonly recordsByXref = new Map<string, IndexedRecord>();

  private constructor(
    encoding: GedcomEncoding,
    private readonly createId: () => string,
  ) {
    this.dialect = { isAnsel: encoding === 'ansel', isVersion7: false };
  }

  static async build(
    batches: AsyncIterable<RecordTextBatch>,
    encoding: GedcomEncoding,
    createId: () => string,
    job: Job,
  ): Promise<FileIndex> {
    const index = new FileIndex(encoding, createId);
    for await (const { texts, fraction } of batches) {
      for (const text of texts) index.addRecord(text);
      await job.reportProgress(fraction);
    }
    const submitter =
      index.findRecord(findChild(index.header, 'SUBM')?.pointer, 'SUBM') ??
      index.records.find(({ tag }) => tag === 'SUBM');
    if (submitter) submitter.id = TREE_SETTINGS_ID;
    return index;
  }

  get gedcomVersion(): string | undefined {
    return getChildText(findChild(this.header, 'GEDC'), 'VERS');
  }

  /** Whether this app wrote the file. */
  get isOwnFile(): boolean {
    return getChildText(this.header, 'SOUR') === SYSTEM_ID;
  }

  /**
   * This app writes the home person first. Other programs' files can start with their compiler, who
   * has no relatives, so there it is the first person with a family.
   */
  get defaultHomePersonId(): string | undefined {
    const firstPersonId = this.records.find(({ tag }) => tag === 'INDI')?.id;
    return this.isOwnFile ? firstPersonId : (this.firstLinkedPersonId ?? firstPersonId);
  }

  /** Returns the first record with `xref` and, if given, `tag`. */
  findRecord(xref: string | undefined, tag?: string): IndexedRecord | undefined {
    let record = xref === undefined ? undefined : this.recordsByXref.get(xref);
    while (record && tag && record.tag !== tag) record = record.duplicate;
    return record;
  }

  /** Parses the note, repository or place record that `link` points to, as if it stood at the link's line. */
  parseSharedRecord(link: GedcomNode, tag: string): GedcomNode | undefined {
    const text = this.findRecord(link.pointer, tag)?.text;
    if (text === undefined) return undefined;
    this.sharedTextAllowance -= text.length;
    if (this.sharedTextAllowance < 0) throw new UserError('gedcom:sharedNotesTooLarge');
    return this.parseText(text, link.line);
  }

  private parseText(text: string, firstLine = 1): GedcomNode | undefined {
    const { record } = parseRecord(text, firstLine, this.dialect);
    if (record && this.dialect.isVersion7) convertVersion7Record(record);
    return record;
  }

  private addRecord(text: string): void {
    const match = FIRST_LINE.exec(text);
    const xref = match?.[1];
    const writtenTag = match?.[2].toUpperCase() ?? '';
    const tag = writtenTag === 'SNOTE' ? 'NOTE' : writtenTag;
    const record: IndexedRecord = { id: this.createId(), tag };
    this.records.push(record);
    if (xref !== undefined) this.registerXref(xref, record);
    if (tag === 'INDI') {
      this.personCount++;
      if (!this.firstLinkedPersonId && FAMILY_LINK.test(text)) this.firstLinkedPersonId = record.id;
    } else if (SHARED_TAGS.has(tag)) {
      record.text = text;
      this.sharedTextAllowance += text.length;
    } else if (DEFINITION_TAGS.has(tag)) {
      const definition = this.parseText(text);
      if (definition) this.definitions.push(definition);
    } else if (tag === 'HEAD' && !this.header) {
      this.header = this.parseText(text);
      this.dialect.isVersion7 = this.gedcomVersion?.startsWith('7') ?? false;
    }
  }

  private registerXref(xref: string, record: IndexedRecord): void {
    const firstRecord = this.recordsByXref.get(xref);
    if (!firstRecord) this.recordsByXref.set(xref, record);
    else if (!this.findRecord(xref, record.tag)) {
      record.duplicate = firstRecord.duplicate;
      firstRecord.duplicate = record;
    }
  }
}
