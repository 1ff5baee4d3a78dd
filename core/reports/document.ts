import type { Note } from '../model/entry';
import type { Scene } from '../paper/scene';
import type { Finding } from '../plausibility/finding';

export interface Span {
  text: string;
  bold?: boolean;
  italic?: boolean;
  /** `text` holds the numbers of source notes, such as "1, 4". */
  isNoteMark?: boolean;
  /** Makes the span a link in the viewer and an entry in a book's index. */
  personId?: string;
  placeId?: string;
}

export type Inline = string | Span;
export type RichText = Inline | Inline[];

export interface Heading {
  type: 'heading';
  level: 1 | 2;
  startsPage?: boolean;
  text: RichText;
}

export interface Paragraph {
  type: 'paragraph';
  text: RichText;
  /**
   * `prose` can be justified, an `item` is a line of a list, a `lead` introduces such a list, a
   * `remark` comments on the report itself, and a `note` is a source note.
   */
  role: 'prose' | 'item' | 'lead' | 'remark' | 'note';
  /** A number that hangs to the left of the text. */
  label?: string;
  /** The nesting depth, from 0. */
  indent?: number;
  /** Marks the first paragraph about a person, which gets more space above it. */
  startsEntry?: boolean;
  portraitFileKey?: string;
}

export interface Column {
  id: string;
  title: string;
  /** A `bar` cell is a number from 0 to 1. Formats without drawing omit the column. */
  kind?: 'number' | 'bar';
  /** Its cells are long: as the last column on a page, it gets the full width below the other cells. */
  isLong?: boolean;
}

export type Cell = RichText | number;

/** What the viewer opens from a row. */
export type RowLink =
  | { type: 'persons'; personIds: string[] }
  | { type: 'place'; placeId: string }
  | { type: 'source'; sourceId: string }
  | { type: 'finding'; finding: Finding };

export interface Row {
  cells: Cell[];
  link?: RowLink;
  /** An empty row for writing in by hand. */
  isBlank?: boolean;
}

/** Tables that share one `columns` array also share their column widths on paper. */
export interface Table {
  type: 'table';
  columns: Column[];
  rows: Row[];
  /** Omits the column titles in print, where the cells explain themselves. */
  hidesHeader?: boolean;
}

export interface Figure {
  type: 'figure';
  scene: Scene;
  description: string;
}

export interface Gallery {
  type: 'gallery';
  pictures: { fileKey: string; caption: string }[];
}

export type Block = Heading | Paragraph | Table | Figure | Gallery;

/** A day that returns every year. */
export interface CalendarEvent {
  uid: string;
  summary: string;
  month: number;
  day: number;
}

export interface ReportContent {
  /** Replaces the name of the report's type, which then moves to the subtitle. */
  title?: string;
  blocks: Block[];
  /** The number of rows of a list, for the subtitle. */
  entryCount?: number;
  /** What a spreadsheet receives in place of `blocks`. */
  dataTable?: Table;
  listCalendarEvents?: () => Iterable<CalendarEvent>;
}

/** A finished report, before it is shown or written in any format. */
export interface ReportDocument extends ReportContent {
  title: string;
  /** The name of the type, unless it is the title, and `selection`. */
  subtitle: string;
  /** Whom and which years and places the report covers. */
  selection: string;
}

export function createHeading(text: RichText, level: Heading['level'] = 1): Heading {
  return { type: 'heading', level, text };
}

export function createParagraph(text: RichText, role: Paragraph['role'] = 'prose'): Paragraph {
  return { type: 'paragraph', role, text };
}

/** A line break after a long line that does not end a sentence comes from a program's word wrap. */
const WORD_WRAP = /^(.{44,79}[^.!?:"”\s]) *\n(?=[^\s*•-])/gm;

/** Splits the user's own text into one paragraph a line. */
export function createParagraphs(text: string): Paragraph[] {
  return text
    .split(/[\r\n]+/)
    .flatMap((line) => (line.trim() ? createParagraph(line.trim().replace(/[ \t]+/g, ' ')) : []));
}

/** Returns the paragraphs of `notes`, rejoining lines that were wrapped to a fixed width before import. */
export function createNoteParagraphs(notes: readonly Note[] = []): Paragraph[] {
  return notes.flatMap(({ text }) => createParagraphs(text.replace(WORD_WRAP, '$1 ')));
}

/** Returns no block when there are no `rows`. */
export function createTable(
  columns: Column[],
  rows: Row[],
  options?: Pick<Table, 'hidesHeader'>,
): Table[] {
  return rows.length > 0 ? [{ type: 'table', columns, rows, ...options }] : [];
}

/** Returns `blocks` under a heading, or nothing when there are none. */
export function createSection(
  title: RichText,
  blocks: Block[],
  level: Heading['level'] = 1,
): Block[] {
  return blocks.length > 0 ? [createHeading(title, level), ...blocks] : [];
}

/** Counts each table row and each other block as one. Progress is measured in these units. */
export function countItems(blocks: readonly Block[]): number {
  return blocks.reduce(
    (count, block) => count + (block.type === 'table' ? block.rows.length : 1),
    0,
  );
}
