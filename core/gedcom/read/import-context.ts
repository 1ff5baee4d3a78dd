import type { Sex } from '../../model/person';
import type { Place } from '../../model/place';
import type { TreeRecord } from '../../model/record';
import type { GedcomNode } from '../syntax/gedcom-node';
import type { FileIndex } from './file-index';
import { ImportLog } from './import-log';

/** What a person's record says about being a child of one family. */
export interface ChildClaim {
  personId: string;
  line: number;
  /** The substructures of FAMC. */
  details: GedcomNode[];
  /** The person's citations that support this link. GEDCOM 5.5.1 allows none under FAMC. */
  citations: GedcomNode[];
  /** For each adoption event that names the family: HUSB, WIFE, BOTH or an empty string. */
  adopters: string[];
}

export interface PartnerClaim {
  personId: string;
  line: number;
  sex: Sex;
}

/** The links to one family that the records of persons state. */
export interface FamilyClaims {
  children: ChildClaim[];
  partners: PartnerClaim[];
}

/** The state that the readers of one file share. */
export class ImportContext {
  readonly log = new ImportLog();
  /** Finished records that wait to be stored. */
  readonly pendingRecords: TreeRecord[] = [];
  /** Stored last, because any event can add the coordinates. A namesake's key ends with its number. */
  readonly placesByName = new Map<string, Place>();
  readonly claimsByFamilyId = new Map<string, FamilyClaims>();
  /** The xrefs of persons whose xref an earlier person already has, by person id. */
  readonly duplicateXrefs = new Map<string, string>();
  /** The shared notes that were copied into an entry. */
  readonly copiedNoteIds = new Set<string>();
  /** The records that an unread structure points to. */
  readonly unreadTargetIds = new Set<string>();
  crestMediaId: string | undefined;

  constructor(
    readonly index: FileIndex,
    readonly createId: () => string,
  ) {}

  /** Returns the id of the record with `tag` that `node` points to. */
  resolvePointer(node: GedcomNode | undefined, tag: string): string | undefined {
    return this.index.findRecord(node?.pointer, tag)?.id;
  }

  reportDanglingPointer(node: GedcomNode): void {
    this.log.addProblem('danglingPointer', node.line, `${node.tag} @${node.pointer}@`);
  }

  getFamilyClaims(familyId: string): FamilyClaims {
    let claims = this.claimsByFamilyId.get(familyId);
    if (!claims) {
      claims = { children: [], partners: [] };
      this.claimsByFamilyId.set(familyId, claims);
    }
    return claims;
  }
}

/** Returns the id for the next item of an imported collection. Counters keep the order of the file. */
export function getNextItemId(items: readonly unknown[] | undefined): string {
  return String((items?.length ?? 0) + 1);
}
