import type { GedcomNode } from '../syntax/gedcom-node';
import { parseFlag } from './fields';

export interface PrivacyMark {
  tag: string;
  value: string;
}

/** The standard mark, which GEDCOM 5.5.1 allows on persons, families and events only. */
export const RESTRICTION_MARK: PrivacyMark = { tag: 'RESN', value: 'confidential' };
export const EXTENSION_MARK: PrivacyMark = { tag: '_PRIV', value: 'Y' };

/** In the header of our own file, it says that `[[text]]` is private, as it is in every file from Legacy. */
export const PRIVACY_BRACKETS_TAG = '_PRIV_BRACKETS';

const FLAG_TAGS = new Set(['_PRIV', '_PRIVATE', '_PRIVACY', '_HID']);

/** `RESN locked` only forbids editing, and `RESN none` means public. */
export function isPrivacyMark({ tag, value = '' }: { tag: string; value?: string }): boolean {
  if (tag === 'RESN' || tag === '_RESN') return /confidential|privacy|private/i.test(value);
  return FLAG_TAGS.has(tag) && parseFlag(value) !== false;
}

/** A line with its own privacy mark stays unread, because a field cannot be hidden by itself. */
export function isMarkedPrivate(node: GedcomNode): boolean {
  return node.children.some(isPrivacyMark);
}
