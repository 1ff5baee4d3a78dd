import type { Entry } from '../../model/entry';

const USABLE_XREF = /^[^@#\s][^@\r\n]{0,63}$/;
/** Sets new xrefs apart from imported ones, so that a new record never takes the id of a hidden or deleted one. */
const NEW_XREF_PREFIX = 'K';

/** Gives each exported record a unique xref: its imported id where that is free, and otherwise a new one. */
export class XrefTable {
  private readonly xrefsByRecordId = new Map<string, string>();
  private readonly usedXrefs = new Set<string>();
  private readonly counters = new Map<string, number>();
  private readonly unassignedRecords: { id: string; letter: string }[] = [];

  /** `letter` goes into a new xref. New xrefs wait for `assignNewXrefs`, so that imported ids come first. */
  addRecord({ id, importedId }: Entry, letter: string): void {
    if (this.claimXref(importedId)) this.xrefsByRecordId.set(id, importedId);
    else this.unassignedRecords.push({ id, letter });
  }

  assignNewXrefs(): void {
    for (const { id, letter } of this.unassignedRecords.splice(0))
      this.xrefsByRecordId.set(id, this.createXref(letter));
  }

  /** Returns undefined for a record that is not exported. */
  getXref(recordId: string | undefined): string | undefined {
    return recordId === undefined ? undefined : this.xrefsByRecordId.get(recordId);
  }

  /** Returns an unused xref: `preferredXref` when it is free. */
  createXref(letter: string, preferredXref?: string): string {
    let xref = preferredXref;
    while (!this.claimXref(xref)) {
      const counter = (this.counters.get(letter) ?? 0) + 1;
      this.counters.set(letter, counter);
      xref = `${NEW_XREF_PREFIX}${letter}${counter}`;
    }
    return xref;
  }

  private claimXref(xref: string | undefined): xref is string {
    if (xref === undefined || this.usedXrefs.has(xref) || !USABLE_XREF.test(xref)) return false;
    this.usedXrefs.add(xref);
    return true;
  }
}
