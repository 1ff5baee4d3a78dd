import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { concatBytes } from '@noble/hashes/utils.js';
import type { InputFile } from '../files/byte-streams';
import { isZipFile, listZipEntries, type ZipEntry } from '../files/zip-reader';
import { UserError } from '../i18n/user-error';
import { getDeclaredEncodingName, getEncodingOfFirstBytes } from './encodings';
import type { ByteSource } from './syntax/record-texts';

export const GEDZIP_ENTRY_PATH = 'gedcom.ged';

const CHUNK_BYTES = 256 * 1024;
const HEADER_BYTES = 128 * 1024;
const FIRST_RECORD = /^[ \t\ufeff]*0[ \t]+(HEAD|@[^@\r\n]+@[ \t]+(INDI|FAM))\b/im;
const RTF_SIGNATURE = '{\\rtf';
/** How far into a file its first record may start. A mail or download header can precede it. */
const MAX_PREAMBLE_LENGTH = 2000;
/** macOS adds a "._name" metadata file beside each file that it archives. */
const GEDCOM_ENTRY = /(^|\/)(?!\._)[^/]*\.ged(com)?$/i;

export interface GedcomSource extends ByteSource {
  /** The name of the encoding that the first bytes or the CHAR line declare. */
  declaredEncoding: string;
  /** The other files of the archive that the GEDCOM file came in. */
  attachments: ZipEntry[];
}

async function* readFileChunks(file: InputFile): AsyncGenerator<Uint8Array> {
  for (let offset = 0; offset < file.size; offset += CHUNK_BYTES) {
    yield await file.readBytes(offset, Math.min(CHUNK_BYTES, file.size - offset));
  }
}

function findGedcomEntry(entries: ZipEntry[]): ZipEntry {
  const gedzipEntry = entries.find(({ path }) => path === GEDZIP_ENTRY_PATH);
  if (gedzipEntry) return gedzipEntry;
  const candidates = entries.filter(({ path }) => GEDCOM_ENTRY.test(path));
  if (candidates.length === 0) throw new UserError('gedcom:noGedcomInZip');
  if (candidates.length > 1) throw new UserError('gedcom:severalGedcomsInZip');
  return candidates[0];
}

async function readDeclaredEncoding(source: ByteSource): Promise<string> {
  let bytes: Uint8Array = new Uint8Array(0);
  for await (const chunk of source.readChunks()) {
    bytes = concatBytes(bytes, chunk.subarray(0, HEADER_BYTES));
    if (bytes.length >= HEADER_BYTES) break;
  }
  const encoding = getEncodingOfFirstBytes(bytes.subarray(0, 3));
  const headerText = new TextDecoder(encoding ?? 'windows-1252').decode(bytes);
  if (headerText.startsWith(RTF_SIGNATURE)) throw new UserError('gedcom:richText');
  if (!FIRST_RECORD.test(headerText.trimStart().slice(0, MAX_PREAMBLE_LENGTH)))
    throw new UserError('gedcom:notGedcom');
  return encoding ?? getDeclaredEncodingName(headerText);
}

/** Opens a GEDCOM file, a GEDZIP file or a ZIP archive with one GEDCOM file inside. */
export async function openGedcomSource(file: InputFile): Promise<GedcomSource> {
  const entries = (await isZipFile(file)) ? await listZipEntries(file) : undefined;
  const source: ByteSource = entries
    ? findGedcomEntry(entries)
    : { size: file.size, readChunks: () => readFileChunks(file) };
  return {
    ...source,
    declaredEncoding: await readDeclaredEncoding(source),
    attachments: entries?.filter((entry) => entry !== source) ?? [],
  };
}
