// The subsetter of @pdf-lib/fontkit corrupts fonts with glyphs of odd length, as both bundled fonts
// have, and leaves out tables that browsers require. This one keeps glyph ids and empties unused glyphs.
// Format: https://learn.microsoft.com/typography/opentype/spec/otff

/** The tables of a TrueType file, by tag. */
export type FontTables = Record<string, Uint8Array>;

const HEADER_SIZE = 12;
const TABLE_RECORD_SIZE = 16;
const PDF_TABLES = ['head', 'hhea', 'hmtx', 'maxp', 'prep'];
/** Without GSUB, which would substitute glyphs that the subset lacks. */
const WEB_TABLES = [...PDF_TABLES, 'GDEF', 'GPOS', 'OS/2', 'cmap', 'name'];

const COMPONENT_FLAGS = { wordArguments: 0x1, scale: 0x8, more: 0x20, xyScale: 0x40, matrix: 0x80 };

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function alignTo4(length: number): number {
  return Math.ceil(length / 4) * 4;
}

export function readFontTables(file: Uint8Array): FontTables {
  const view = createDataView(file);
  const tables: FontTables = {};
  for (let index = 0; index < view.getUint16(4); index++) {
    const record = HEADER_SIZE + index * TABLE_RECORD_SIZE;
    const offset = view.getUint32(record + 8);
    const tag = String.fromCharCode(...file.subarray(record, record + 4));
    tables[tag] = file.subarray(offset, offset + view.getUint32(record + 12));
  }
  if (createDataView(tables.head).getInt16(50) !== 1)
    throw new Error('The font must have indexToLocFormat 1 (32-bit glyph offsets)');
  return tables;
}

/** Looks `codePoint` up in the format 4 character map. Returns 0, the `.notdef` glyph, when it is absent. */
export function findGlyphId({ cmap }: FontTables, codePoint: number): number {
  const view = createDataView(cmap);
  let record = 4;
  while (view.getUint16(view.getUint32(record + 4)) !== 4) record += 8;
  const subtable = view.getUint32(record + 4);
  const arraySize = view.getUint16(subtable + 6);
  const endCodes = subtable + 14;

  for (let segment = 0; segment < arraySize; segment += 2) {
    if (view.getUint16(endCodes + segment) < codePoint) continue;
    const startCodeOffset = endCodes + arraySize + 2 + segment;
    const indexInSegment = codePoint - view.getUint16(startCodeOffset);
    if (indexInSegment < 0) return 0;
    const delta = view.getUint16(startCodeOffset + arraySize);
    const rangeOffset = view.getUint16(startCodeOffset + 2 * arraySize);
    if (rangeOffset === 0) return (codePoint + delta) & 0xffff;
    const glyphId = view.getUint16(
      startCodeOffset + 2 * arraySize + rangeOffset + 2 * indexInSegment,
    );
    return glyphId === 0 ? 0 : (glyphId + delta) & 0xffff;
  }
  return 0;
}

function readGlyph({ glyf, loca }: FontTables, glyphId: number): Uint8Array {
  const offsets = createDataView(loca);
  return glyf.subarray(offsets.getUint32(glyphId * 4), offsets.getUint32(glyphId * 4 + 4));
}

function listComponentIds(glyph: Uint8Array): number[] {
  const view = createDataView(glyph);
  const isComposite = glyph.length > 0 && view.getInt16(0) < 0;
  const componentIds: number[] = [];
  for (let offset = 10, hasMore = isComposite; hasMore;) {
    const flags = view.getUint16(offset);
    componentIds.push(view.getUint16(offset + 2));
    offset += flags & COMPONENT_FLAGS.wordArguments ? 8 : 6;
    if (flags & COMPONENT_FLAGS.scale) offset += 2;
    if (flags & COMPONENT_FLAGS.xyScale) offset += 4;
    if (flags & COMPONENT_FLAGS.matrix) offset += 8;
    hasMore = (flags & COMPONENT_FLAGS.more) !== 0;
  }
  return componentIds;
}

function subsetOutlines(tables: FontTables, glyphIds: readonly number[]): FontTables {
  const keptIds = new Set([0, ...glyphIds]);
  let size = 0;
  // Iteration also visits the components that the loop adds.
  for (const glyphId of keptIds) {
    const glyph = readGlyph(tables, glyphId);
    for (const componentId of listComponentIds(glyph)) keptIds.add(componentId);
    size += alignTo4(glyph.length);
  }

  const glyf = new Uint8Array(size);
  const loca = new Uint8Array(tables.loca.length);
  const offsets = createDataView(loca);
  for (let glyphId = 0, offset = 0; glyphId < loca.length / 4; glyphId++) {
    offsets.setUint32(glyphId * 4, offset);
    if (!keptIds.has(glyphId)) continue;
    const glyph = readGlyph(tables, glyphId);
    glyf.set(glyph, offset);
    offset += alignTo4(glyph.length);
  }
  return { glyf, loca };
}

/** Returns a version 3 `post` table, which has no glyph names. */
function removeGlyphNames(post: Uint8Array): Uint8Array {
  const header = post.slice(0, 32);
  createDataView(header).setUint32(0, 0x30000);
  return header;
}

function writeFontFile(tables: FontTables): Uint8Array {
  const tags = Object.keys(tables).sort();
  let offset = HEADER_SIZE + tags.length * TABLE_RECORD_SIZE;
  const file = new Uint8Array(
    tags.reduce((size, tag) => size + alignTo4(tables[tag].length), offset),
  );
  const view = createDataView(file);
  const entrySelector = Math.floor(Math.log2(tags.length));
  const searchRange = 2 ** entrySelector * TABLE_RECORD_SIZE;
  view.setUint32(0, 0x10000);
  view.setUint16(4, tags.length);
  view.setUint16(6, searchRange);
  view.setUint16(8, entrySelector);
  view.setUint16(10, tags.length * TABLE_RECORD_SIZE - searchRange);

  for (const [index, tag] of tags.entries()) {
    const table = tables[tag];
    file.set(table, offset);
    let checksum = 0;
    for (let word = 0; word < table.length; word += 4)
      checksum = (checksum + view.getUint32(offset + word)) >>> 0;

    const record = HEADER_SIZE + index * TABLE_RECORD_SIZE;
    file.set(new TextEncoder().encode(tag), record);
    view.setUint32(record + 4, checksum);
    view.setUint32(record + 8, offset);
    view.setUint32(record + 12, table.length);
    offset += alignTo4(table.length);
  }
  return file;
}

/** Returns a font file that has outlines for `glyphIds` only. */
export function subsetFont(
  tables: FontTables,
  glyphIds: readonly number[],
  target: 'pdf' | 'web',
): Uint8Array {
  const subset = subsetOutlines(tables, glyphIds);
  for (const tag of target === 'pdf' ? PDF_TABLES : WEB_TABLES) subset[tag] = tables[tag];
  if (target === 'web') subset.post = removeGlyphNames(tables.post);
  return writeFontFile(subset);
}
