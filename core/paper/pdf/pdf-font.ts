import { zlibSync } from 'fflate';
import chunk from 'lodash/chunk';
import { PDFString, type PDFContext, type PDFRef } from 'pdf-lib';
import { FONT_FACE_IDS, getFontFamilyName, type FontFaceId } from '../font-faces';
import { getFontMetrics, KERNING_LIMIT, MISSING_GLYPH, type FontMetrics } from '../font-metrics';
import { createDataView, findGlyphId, readFontTables, subsetFont } from '../truetype';

const LIGATURES: Partial<Record<string, number>> = {
  ffi: 0xfb03,
  ffl: 0xfb04,
  ff: 0xfb00,
  fi: 0xfb01,
  fl: 0xfb02,
};
const LIGATURE_OR_CHARACTER = /ff[il]|f[fil]|./gsu;
const MAX_CMAP_BLOCK_SIZE = 100;
const SYMBOLIC_FLAG = 4;

/** The advance of a character that the face lacks, in thousandths of the font size. */
export const MISSING_GLYPH_ADVANCE = 500;

function toHex(code: number): string {
  return code.toString(16).padStart(4, '0');
}

/** Writes a byte of a literal string, which takes half the space of a hexadecimal one. */
function escapeByte(byte: number): string {
  const character = String.fromCharCode(byte);
  return byte > 0x7f || '()\\\r'.includes(character)
    ? `\\${byte.toString(8).padStart(3, '0')}`
    : character;
}

/** One face in one PDF. Character codes are assigned in order of first use, and only those are embedded. */
export class PdfFont {
  /** A cluster is the text of one glyph: a character, or the letters of a ligature. */
  private readonly codeByCluster = new Map<string, number>();
  private readonly encodedWords = new Map<string, string>();
  private readonly metrics: FontMetrics;

  constructor(readonly faceId: FontFaceId) {
    this.metrics = getFontMetrics(faceId);
  }

  /** Returns the operand of a `TJ` operator. `wordSpacing` is in thousandths of the font size. */
  encodeLine(text: string, wordSpacing: number): string {
    const space = this.encodeCluster(' ') + (wordSpacing ? `)${Math.round(-wordSpacing)}(` : '');
    const words = text
      .split(' ')
      .map((word) => this.encodedWords.get(word) ?? this.encodeWord(word));
    return `[(${words.join(space)})]`;
  }

  embedSubset(context: PDFContext, file: Uint8Array): PDFRef {
    const tables = readFontTables(file);
    const clusters = Array.from(this.codeByCluster.keys());
    const glyphIds = clusters.map((cluster) =>
      findGlyphId(tables, LIGATURES[cluster] ?? cluster.charCodeAt(0)),
    );
    const subset = subsetFont(tables, glyphIds, 'pdf');
    const subsetTag = `KINBO${String.fromCharCode(65 + FONT_FACE_IDS.indexOf(this.faceId))}`;
    const name = `${subsetTag}+${getFontFamilyName(this.faceId)}`;
    const unitsPerEm = createDataView(tables.head).getUint16(18);
    const readLength = (tag: string, offset: number): number =>
      Math.round((createDataView(tables[tag]).getInt16(offset) * 1000) / unitsPerEm);

    const descriptor = context.obj({
      Type: 'FontDescriptor',
      FontName: name,
      Flags: SYMBOLIC_FLAG,
      FontBBox: [36, 38, 40, 42].map((offset) => readLength('head', offset)),
      ItalicAngle: createDataView(tables.post).getInt16(4),
      Ascent: readLength('hhea', 4),
      Descent: readLength('hhea', 6),
      CapHeight: readLength('OS/2', 88),
      StemV: 0,
      FontFile2: context.register(
        context.stream(zlibSync(subset, { level: 1 }), {
          Filter: 'FlateDecode',
          Length1: subset.length,
        }),
      ),
    });
    const glyphIdBytes = Uint8Array.from([0, ...glyphIds].flatMap((id) => [id >> 8, id & 0xff]));
    const descendant = context.obj({
      Type: 'Font',
      Subtype: 'CIDFontType2',
      BaseFont: name,
      CIDSystemInfo: {
        Registry: PDFString.of('Adobe'),
        Ordering: PDFString.of('Identity'),
        Supplement: 0,
      },
      CIDToGIDMap: context.register(context.stream(glyphIdBytes)),
      FontDescriptor: context.register(descriptor),
      W: [1, clusters.map((cluster) => this.getAdvance(cluster))],
    });
    return context.register(
      context.obj({
        Type: 'Font',
        Subtype: 'Type0',
        BaseFont: name,
        Encoding: 'Identity-H',
        DescendantFonts: [context.register(descendant)],
        ToUnicode: context.register(context.stream(this.writeUnicodeMap())),
      }),
    );
  }

  private getAdvance(cluster: string): number {
    const advance = this.metrics.advances[LIGATURES[cluster] ?? cluster.charCodeAt(0)];
    return advance === MISSING_GLYPH ? MISSING_GLYPH_ADVANCE : advance;
  }

  private getKerning(left: number, right: number): number {
    return (left | right) < KERNING_LIMIT ? this.metrics.kerning[left * KERNING_LIMIT + right] : 0;
  }

  private encodeCluster(cluster: string): string {
    const code = this.codeByCluster.get(cluster) ?? this.codeByCluster.size + 1;
    this.codeByCluster.set(cluster, code);
    return escapeByte(code >> 8) + escapeByte(code & 0xff);
  }

  private encodeWord(word: string): string {
    const usesLigatures = this.faceId.startsWith('serif') && word.includes('f');
    const clusters = usesLigatures ? (word.match(LIGATURE_OR_CHARACTER) ?? []) : Array.from(word);
    const parts: string[] = [];
    let previous = KERNING_LIMIT;
    for (const cluster of clusters) {
      const kerning = this.getKerning(previous, cluster.charCodeAt(0));
      if (kerning) parts.push(`)${-kerning}(`);
      parts.push(this.encodeCluster(cluster));
      previous = cluster.charCodeAt(cluster.length - 1);
    }
    const encoded = parts.join('');
    this.encodedWords.set(word, encoded);
    return encoded;
  }

  /** Returns the CMap that makes the text selectable and searchable. */
  private writeUnicodeMap(): string {
    const mappings = Array.from(this.codeByCluster, ([cluster, code]) => {
      const codeUnits = cluster.split('').map((unit) => toHex(unit.charCodeAt(0)));
      return `<${toHex(code)}> <${codeUnits.join('')}>`;
    });
    return [
      '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
      '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
      '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
      '1 begincodespacerange <0000> <ffff> endcodespacerange',
      ...chunk(mappings, MAX_CMAP_BLOCK_SIZE).map(
        (block) => `${block.length} beginbfchar\n${block.join('\n')}\nendbfchar`,
      ),
      'endcmap CMapName currentdict /CMap defineresource pop end end',
    ].join('\n');
  }
}
