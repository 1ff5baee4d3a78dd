/** GEDCOM 5.5.1 allows 255 characters a line with its line end. Some readers count bytes, so this does too. */
const MAX_LINE_BYTES = 253;
const MAX_BYTES_PER_CODE_UNIT = 3;
const SPECIAL_CHARACTER = /[@\r\n]/;
const AT_SIGN_OR_CALENDAR = /@#D[A-Z _]+@(?!@)|@/gi;
/** Readers trim spaces at a CONC break, and an escape or a surrogate pair must stay whole. */
const UNBREAKABLE_PAIR = /\s|@@|[\udc00-\udfff]$/;

function escapeValue(tag: string, value: string): string {
  if (!tag.endsWith('DATE')) return value.replace(/@/g, '@@');
  return value.replace(AT_SIGN_OR_CALENDAR, (match) => (match === '@' ? '@@' : match));
}

/** Returns where the piece of `text` from `start` ends, so that it has at most `maxBytes` in UTF-8. */
function findBreakIndex(text: string, start: number, maxBytes: number): number {
  let end = start;
  for (let byteCount = 0; end < text.length; end++) {
    const code = text.charCodeAt(end);
    byteCount += code < 0x80 ? 1 : code < 0x800 ? 2 : MAX_BYTES_PER_CODE_UNIT;
    if (byteCount > maxBytes) break;
  }
  if (end === text.length) return end;
  for (let index = end; index > start; index--) {
    if (!UNBREAKABLE_PAIR.test(text.slice(index - 1, index + 1))) return index;
  }
  return /[\udc00-\udfff]/.test(text[end]) && end > start + 1 ? end - 1 : end;
}

/** The texts that lines with one level and tag start with. */
interface LineStarts {
  emptyLine: string;
  valueStart: string;
  pointerStart: string;
}

/** Collects GEDCOM 5.5.1 lines. It escapes values and splits them into CONT and CONC lines. */
export class LineWriter {
  private text = '';
  /** By tag and then level. */
  private readonly startsByTag = new Map<string, LineStarts[]>();
  private readonly cachedTexts = new Map<object, string>();

  get length(): number {
    return this.text.length;
  }

  /** Returns the lines written since the last call. */
  takeText(): string {
    const { text } = this;
    this.text = '';
    return text;
  }

  /** Writes the lines of `write`, which runs only the first time that `key` is given. */
  writeCachedLines(key: object, write: () => void): void {
    let cachedText = this.cachedTexts.get(key);
    if (cachedText === undefined) {
      const precedingText = this.takeText();
      write();
      cachedText = this.text;
      this.cachedTexts.set(key, cachedText);
      this.text = precedingText;
    }
    this.text += cachedText;
  }

  writeLine(level: number, tag: string, value?: string): void {
    const { emptyLine, valueStart } = this.getLineStarts(level, tag);
    if (!value) this.text += emptyLine;
    else if (
      valueStart.length + value.length * MAX_BYTES_PER_CODE_UNIT <= MAX_LINE_BYTES &&
      !SPECIAL_CHARACTER.test(value)
    )
      this.text = this.text + valueStart + value + '\n';
    else this.writeParagraphs(`${level} ${tag}`, level, tag, value);
  }

  writePointer(level: number, tag: string, xref: string): void {
    this.text = this.text + this.getLineStarts(level, tag).pointerStart + xref + '@\n';
  }

  writeRecordLine(xref: string | undefined, tag: string, value?: string): void {
    const head = xref === undefined ? `0 ${tag}` : `0 @${xref}@ ${tag}`;
    if (value) this.writeParagraphs(head, 0, tag, value);
    else this.text += `${head}\n`;
  }

  private getLineStarts(level: number, tag: string): LineStarts {
    let startsByLevel = this.startsByTag.get(tag);
    if (!startsByLevel) {
      startsByLevel = [];
      this.startsByTag.set(tag, startsByLevel);
    }
    return (startsByLevel[level] ??= {
      emptyLine: `${level} ${tag}\n`,
      valueStart: `${level} ${tag} `,
      pointerStart: `${level} ${tag} @`,
    });
  }

  private writeParagraphs(head: string, level: number, tag: string, value: string): void {
    const paragraphs = escapeValue(tag, value).split(/\r\n|\r|\n/);
    paragraphs.forEach((paragraph, index) =>
      this.writeParagraph(index === 0 ? head : `${level + 1} CONT`, level, paragraph),
    );
  }

  private writeParagraph(firstHead: string, level: number, paragraph: string): void {
    let head = firstHead;
    let start = 0;
    do {
      const end = findBreakIndex(paragraph, start, MAX_LINE_BYTES - head.length - 1);
      this.text += end > start ? `${head} ${paragraph.slice(start, end)}\n` : `${head}\n`;
      head = `${level + 1} CONC`;
      start = end;
    } while (start < paragraph.length);
  }
}
