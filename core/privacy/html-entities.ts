import he from 'he';

/** Some programs escape a text twice, which gives `&amp;uuml;`. */
const ENTITY = /&(?:amp;)*(#?[a-z\d]+);/gi;

function decodeEntity(name: string): string {
  return he.decode(`&${name};`);
}

export function decodeEntities(text: string): string {
  return text.replace(ENTITY, (_, name: string) => decodeEntity(name));
}

/** Converts `decodedOffset`, an offset in `decodeEntities(text)`, to the offset in `text`. */
export function findEncodedOffset(text: string, decodedOffset: number): number {
  let offset = decodedOffset;
  for (const match of text.matchAll(ENTITY)) {
    if (match.index >= offset) break;
    offset += match[0].length - decodeEntity(match[1]).length;
  }
  return offset;
}
