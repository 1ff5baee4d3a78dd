/** The part of a GEDCOM line in front of its value. */
export interface LineHead {
  level: number;
  xref: string | undefined;
  writtenTag: string;
  /** In upper case. */
  tag: string;
  /** The index in the line at which its value starts, if it has one. */
  valueStart: number;
}

/** A file pasted from a web page can have no-break spaces as delimiters. */
const LINE_HEAD = /^\s*(\d+)[ \t\xa0]+(?:@([^@]+)@[ \t\xa0]*)?([A-Za-z_]\S*)(?=[ \t\xa0]|$)/;
const MAX_CACHED_HEADS = 1000;
/** A longer substring would keep its whole source text in memory. */
const MAX_CACHED_HEAD_LENGTH = 12;

/** A few dozen heads, such as "2 DATE", start nearly all lines. */
const headsByText = new Map<string, LineHead>();

/** Returns undefined unless `lineText` starts with a level and a tag. */
export function parseLineHead(lineText: string): LineHead | undefined {
  const spaceIndex = lineText.indexOf(' ', 2);
  const cachedHead = headsByText.get(spaceIndex === -1 ? lineText : lineText.slice(0, spaceIndex));
  if (cachedHead) return cachedHead;

  const match = LINE_HEAD.exec(lineText);
  if (!match) return undefined;
  const { 0: headText, 1: level, 2: xref, 3: writtenTag } = match;
  const head: LineHead = {
    level: Number(level),
    xref,
    writtenTag,
    tag: writtenTag.toUpperCase(),
    valueStart: headText.length + 1,
  };
  const isCacheable = xref === undefined && headText.length <= MAX_CACHED_HEAD_LENGTH;
  if (isCacheable && headsByText.size < MAX_CACHED_HEADS) headsByText.set(headText, head);
  return head;
}
