import type { RowProblem } from '../spreadsheet/row-problem';
import type { Tree } from '../store/tree';
import { getTreeSettings } from '../store/tree-reader';
import type { GedcomEncoding } from './encodings';

const RECEIPT_KEY = 'importReceipt';

export type ImportProblemKind =
  | 'unreadableDate'
  | 'ambiguousDate'
  | 'danglingPointer'
  | 'duplicateId'
  | 'oneSidedLink'
  | 'partnerConflict'
  | 'invalidCharacter'
  | 'malformedLine'
  | 'skippedLevel'
  | 'missingTrailer';

/** Its message is the text `gedcom:problems.<kind>` with the parameter `text`. */
export interface ImportProblem {
  kind: ImportProblemKind;
  line: number;
  /** An excerpt from the file. */
  text: string;
  /** The person concerned; for a family, one of its members. */
  personId?: string;
}

export interface MissingMedia {
  mediaId: string;
  path: string;
}

export interface ImportReceipt {
  version: 1;
  fileName: string;
  /** Set when `problems` are those of a spreadsheet's rows. */
  isSpreadsheet?: boolean;
  /** Epoch milliseconds. */
  importedAt: number;
  encoding: GedcomEncoding;
  /** A few names with letters outside ASCII, as `encoding` read them. */
  nameSamples?: string[];
  /** What reading a GEDCOM file again needs: the result of `getFileFingerprint`, and the seed of the record ids. */
  origin?: { fingerprint: string; seedUuid: string };
  gedcomVersion?: string;
  /** The program that wrote the file. */
  program?: string;
  counts: Record<'persons' | 'families' | 'sources' | 'places' | 'media' | 'todos', number>;
  /** The structures that were kept without being read, the most frequent tag first. */
  unreadTags: { tag: string; count: number }[];
  problemCount: number;
  /** In line order. It holds at most `MAX_LISTED_PROBLEMS` of the `problemCount` problems. */
  problems: (ImportProblem | RowProblem)[];
  /** The pictures and documents that the file names but did not bring along. */
  missingMedia: MissingMedia[];
}

export function saveImportReceipt(tree: Tree, receipt: ImportReceipt): Promise<void> {
  return tree.localValues.setValue(RECEIPT_KEY, receipt);
}

/** Stores the receipt that applies while the settings' hint `rereadEncoding` names its encoding, so that undo reverts it too. */
export function saveRereadReceipt(tree: Tree, receipt: ImportReceipt): Promise<void> {
  return tree.localValues.setValue(`${RECEIPT_KEY}/${receipt.encoding}`, receipt);
}

/** Returns the receipt of a tree imported on this device. Media relinked or deleted since are no longer listed. */
export async function getImportReceipt(tree: Tree): Promise<ImportReceipt | undefined> {
  const { rereadEncoding } = (await getTreeSettings(tree)).gedcomHints ?? {};
  const receipt = await tree.localValues.getValue<ImportReceipt>(
    rereadEncoding ? `${RECEIPT_KEY}/${rereadEncoding}` : RECEIPT_KEY,
  );
  if (!receipt) return undefined;
  const mediaById = await tree.getRecords(
    'media',
    receipt.missingMedia.map(({ mediaId }) => mediaId),
  );
  const missingMedia = receipt.missingMedia.filter(
    ({ mediaId }) => mediaById.has(mediaId) && !mediaById.get(mediaId)?.fileKey,
  );
  return { ...receipt, missingMedia };
}
