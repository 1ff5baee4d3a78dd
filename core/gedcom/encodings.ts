import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { UserError } from '../i18n/user-error';
import {
  ANSEL_TABLE,
  ASCII_TABLE,
  IBMPC_TABLE,
  REPLACEMENT_CHARACTER,
  UNDEFINED_CHARACTER,
  type CharacterTable,
} from './syntax/character-tables';

/** The encodings that a file can declare or a user can choose, the most common first. */
export const GEDCOM_ENCODINGS = [
  'utf-8',
  'windows-1252',
  'windows-1250',
  'windows-1251',
  'ansel',
  'macintosh',
  'ibmpc',
  'windows-1253',
  'windows-1254',
  'windows-1255',
  'windows-1256',
  'windows-1257',
  'windows-1258',
  'windows-874',
  'iso-8859-2',
  'iso-8859-15',
  'koi8-r',
  'ibm866',
  'utf-16le',
  'utf-16be',
  'ascii',
] as const;

export type GedcomEncoding = (typeof GEDCOM_ENCODINGS)[number];

/** The file's bytes do not fit `encoding`, or the file declares an unknown one. The user has to choose. */
export class EncodingMismatchError extends UserError {
  constructor(readonly encoding: string) {
    super('gedcom:encodingMismatch', { encoding: encoding.toUpperCase() });
  }
}

const ENCODING_ALIASES = new Map<string, GedcomEncoding>([
  ['ansi', 'windows-1252'],
  ['windows', 'windows-1252'],
  ['ibmwindows', 'windows-1252'],
  ['latin1', 'windows-1252'],
  ['iso88591', 'windows-1252'],
  ['macroman', 'macintosh'],
  ['cp437', 'ibmpc'],
  ['ibm', 'ibmpc'],
  ['ibmdos', 'ibmpc'],
  ['msdos', 'ibmpc'],
  ['cp866', 'ibm866'],
  // A UTF-16 file is recognised by its first bytes, so a CHAR line in single bytes means UTF-8.
  ['unicode', 'utf-8'],
]);

const TABLES: Partial<Record<GedcomEncoding, CharacterTable>> = {
  ansel: ANSEL_TABLE,
  ascii: ASCII_TABLE,
  ibmpc: IBMPC_TABLE,
};

/** This encoding maps the bytes 0x80 to 0xFF to U+F780 to U+F7FF, which a table then replaces. */
const RAW_ENCODING = 'x-user-defined';
const FIRST_RAW_CODE = 0xf780;
const RAW_CHARACTERS = /[\uf780-\uf7ff]/g;
const CHAR_LINES =
  /[\r\n][ \t]*1[ \t]+CHAR(?:ACTER)?[ \t]+(\S[^\r\n]*)(?:\s+2[ \t]+VERS[^\r\n\d]+(\d{3,4})\b)?/i;

function simplifyName(name: string): string {
  return name.toLowerCase().replace(/[^a-z\d]/g, '');
}

/** Returns the encoding that `name` stands for, such as "UTF8", "ANSI" or "cp1251". */
export function findEncoding(name: string): GedcomEncoding | undefined {
  const simpleName = simplifyName(name);
  const standardName = simpleName.replace(/^cp/, 'windows');
  return (
    ENCODING_ALIASES.get(simpleName) ??
    GEDCOM_ENCODINGS.find((encoding) => simplifyName(encoding) === standardName)
  );
}

/** Returns the encoding that a byte order mark or a first character in two bytes declares. */
export function getEncodingOfFirstBytes([first, second, third]: Uint8Array):
  GedcomEncoding | undefined {
  if (first === 0xef && second === 0xbb && third === 0xbf) return 'utf-8';
  if ((first === 0xff && second === 0xfe) || second === 0) return 'utf-16le';
  if ((first === 0xfe && second === 0xff) || first === 0) return 'utf-16be';
  return undefined;
}

/** Returns the name in the CHAR line of `headerText`. Without that line a file is UTF-8, as in GEDCOM 7. */
export function getDeclaredEncodingName(headerText: string): string {
  const [, name = 'utf-8', codePage] = CHAR_LINES.exec(headerText) ?? [];
  return codePage && /^(ansi|ibm)/i.test(name) ? `cp${codePage}` : name.trim();
}

/** Decodes the next chunk of a file. */
export type ChunkDecoder = (bytes: Uint8Array, isLast: boolean) => string;

/**
 * The returned decoder throws `EncodingMismatchError` for bytes that `encoding` does not define,
 * or returns U+FFFD for them if `replacesInvalidBytes` is set.
 */
export function createChunkDecoder(
  encoding: GedcomEncoding,
  replacesInvalidBytes = false,
): ChunkDecoder {
  const table = TABLES[encoding];
  const decoder = new TextDecoder(table ? RAW_ENCODING : encoding, {
    fatal: !replacesInvalidBytes,
  });
  if (table) {
    return (bytes) =>
      decoder.decode(bytes).replace(RAW_CHARACTERS, (rawCharacter) => {
        const character = table[rawCharacter.charCodeAt(0) - FIRST_RAW_CODE];
        if (character !== UNDEFINED_CHARACTER) return character;
        if (replacesInvalidBytes) return REPLACEMENT_CHARACTER;
        throw new EncodingMismatchError(encoding);
      });
  }
  return (bytes, isLast) => {
    try {
      return decoder.decode(bytes, { stream: !isLast });
    } catch {
      throw new EncodingMismatchError(encoding);
    }
  };
}
