import type { Note } from '../../model/entry';
import type { ChildLink } from '../../model/family';
import type { Media } from '../../model/media';
import type { Place } from '../../model/place';
import type { Source } from '../../model/source';
import type { ToDo } from '../../model/todo';
import type { TreeSettings } from '../../model/tree-settings';
import { LineWriter } from '../syntax/line-writer';
import { XrefTable } from './xref-table';

/** A person's membership of a family: as a child when `childLink` is set, and otherwise as a partner. */
export interface Membership {
  familyId: string;
  childLink?: ChildLink;
}

/** The state that the writers of one file share. */
export class ExportContext {
  readonly lines = new LineWriter();
  readonly xrefs = new XrefTable();
  readonly placesById = new Map<string, Place>();
  readonly sourcesById = new Map<string, Source>();
  readonly mediaById = new Map<string, Media>();
  readonly membershipsByPersonId = new Map<string, Membership[]>();
  readonly todosByPersonId = new Map<string, ToDo[]>();
  /** The places that a PLAC structure has described. */
  readonly describedPlaceIds = new Set<string>();
  /** The ids of the described places that share a name, in the order of their first use. */
  readonly placeIdsByName = new Map<string, string[]>();
  /** The media that were written inside their link. */
  readonly inlinedMediaIds = new Set<string>();
  /** The media and repositories that a pointer was written to. */
  readonly referencedIds = new Set<string>();
  /** By `getSharedNoteKey`. A `note` is present while its record still has to be written. */
  readonly sharedNotes = new Map<string, { xref: string; note?: Note }>();
  /** The ids of the REPO records that the tree holds unread. */
  readonly repositoryIdsByName = new Map<string, string>();
  /** The repositories that sources name and that have no record yet. */
  readonly newRepositoryXrefsByName = new Map<string, string>();

  /** `mediaPaths` overrides the FILE value, by media id. */
  constructor(
    readonly settings: TreeSettings,
    readonly mediaPaths: ReadonlyMap<string, string>,
  ) {}

  /** Writes a pointer to an exported record. Returns false, and writes nothing, for any other `recordId`. */
  writePointer(level: number, tag: string, recordId: string | undefined): boolean {
    const xref = this.xrefs.getXref(recordId);
    if (recordId === undefined || xref === undefined) return false;
    if (tag === 'REPO' || this.mediaById.has(recordId)) this.referencedIds.add(recordId);
    this.lines.writePointer(level, tag, xref);
    return true;
  }
}
