import he from 'he';
import sortedIndex from 'lodash/sortedIndex';

/** Some programs escape a text twice, which gives `&amp;uuml;`. */
const ENTITY = /&(?:amp;)*(#?[a-z\d]+);/gi;

function decodeEntity(name: string): string {
  return he.decode(`&${name};`);
}

export function decodeEntities(text: string): string {
  if (!text.includes('&')) return text;
  return text.replace(ENTITY, (_, name: string) => decodeEntity(name));
}

/** Returns a function that converts an offset in `decodeEntities(text)` to the offset in `text`. */
export function createOffsetConverter(text: string): (decodedOffset: number) => number {
  const decodedStarts: number[] = [];
  /** By how much the entities before each index of `decodedStarts` shorten the text. */
  const shifts = [0];
  for (const match of text.matchAll(ENTITY)) {
    const shift = shifts[decodedStarts.length];
    decodedStarts.push(match.index - shift);
    shifts.push(shift + match[0].length - decodeEntity(match[1]).length);
  }
  return (decodedOffset) => decodedOffset + shifts[sortedIndex(decodedStarts, decodedOffset)];
}
