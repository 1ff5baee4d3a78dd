import { convertDayToGregorian, convertTimeToDay } from '../dates/day-range';
import { isPicture } from '../media/pictures';
import type { Book } from '../model/report-doc';
import { measureSlices, type FlowedPage, type Slice } from '../pages/slices';
import { breakLines, drawLine, getBaselineOffset, measureLine } from '../pages/text-lines';
import {
  createDisplaySlices,
  createTitleSlices,
  drawTitleRule,
  type DisplayText,
} from '../pages/text-slices';
import { getLineHeight, type Typography } from '../pages/typography';
import { shrinkFontToFit } from '../paper/measure-text';
import type { Bookmark } from '../paper/printing';
import { getRecord, getTreeSettings } from '../store/tree-reader';
import type { BookContext } from './book-chapters';

const TITLE_SCALE = 1.3;
const MAX_TITLE_LINE_COUNT = 3;
/** The width that the contents keep free for page numbers, in ems. */
const PAGE_NUMBER_WIDTH = 3;

export interface TitlePage {
  title: string;
  author: string;
  page: FlowedPage;
}

function stackSlices(slices: readonly Slice[], top: number): FlowedPage {
  let y = top;
  return slices.map((slice) => {
    y += (slice.spaceBefore ?? 0) + slice.height;
    return { slice, y: y - slice.height };
  });
}

function createCrestSlice(fileKey: string, { width, height, em }: Typography): Slice {
  const size = 0.22 * height;
  return {
    height: size + 2 * em,
    draw: ({ shapes }, y) =>
      shapes.push({
        type: 'image',
        x: (width - size) / 2,
        y,
        width: size,
        height: size,
        fileKey,
        fit: 'contain',
      }),
  };
}

function createBorderSlice({ style, width, height, colors }: Typography): Slice {
  const borders =
    style.titleStyle === 'ornamented'
      ? [
          [18, 1.2],
          [13, 0.4],
        ]
      : [];
  return {
    height: 0,
    draw({ shapes }) {
      for (const [outset, strokeWidth] of borders)
        shapes.push({
          type: 'rect',
          x: -outset,
          y: -outset,
          width: width + 2 * outset,
          height: height + 2 * outset,
          stroke: colors.accent,
          strokeWidth,
        });
    },
  };
}

/** `fallbackAuthor` applies when neither the book nor the tree names an author. */
export async function layOutTitlePage(
  { tree, typography, locale, today }: BookContext,
  book: Book,
  fallbackAuthor = '',
): Promise<TitlePage> {
  const { fonts, colors, width, height, em } = typography;
  const settings = await getTreeSettings(tree);
  const crest = await getRecord(tree, 'media', settings.crestMediaId);
  const title = await tree.blankNames(book.title);
  const author = await tree.blankNames(book.authorName ?? settings.authorName ?? fallbackAuthor);
  const setCentered = (text: DisplayText): Slice[] =>
    createDisplaySlices({ ...text, isCentered: true }, width);

  const titleFont = shrinkFontToFit(
    title,
    { ...fonts.title, size: fonts.title.size * TITLE_SCALE },
    0.8 * MAX_TITLE_LINE_COUNT * width,
    em,
  );
  const head: Slice[] = [
    ...(crest && isPicture(crest) ? [createCrestSlice(crest.fileKey, typography)] : []),
    ...setCentered({ text: title, font: titleFont, color: colors.accent }),
    {
      height: 4 * em,
      draw: ({ shapes }, y) => shapes.push(...drawTitleRule(typography, y + 2 * em, true)),
    },
    ...setCentered({
      text: await tree.blankNames(book.subtitle ?? ''),
      font: { ...fonts.subtitle, size: 1.4 * em },
      color: colors.text,
    }),
  ];
  const foot = [
    ...setCentered({
      text: author && locale.t('reports:book.author', { name: author }),
      font: { ...fonts.prose, size: 1.15 * em },
      color: colors.text,
    }),
    ...setCentered({
      text: String(convertDayToGregorian(today ?? convertTimeToDay(Date.now())).y),
      font: fonts.prose,
      color: colors.muted,
      spaceBefore: 0.4 * em,
    }),
  ];
  const page = [
    ...stackSlices([createBorderSlice(typography)], 0),
    ...stackSlices(head, Math.max(0, 0.38 * height - measureSlices(head) / 2)),
    ...stackSlices(foot, 0.94 * height - measureSlices(foot)),
  ];
  return { title, author, page };
}

function createEntrySlice({ title, pageIndex }: Bookmark, typography: Typography): Slice {
  const { fonts, colors, width, em } = typography;
  const font = { ...fonts.prose, size: 1.1 * em };
  const lineHeight = getLineHeight(font, typography);
  const textWidth = width - PAGE_NUMBER_WIDTH * em;
  const lines = breakLines(title, font, () => textWidth);
  return {
    height: lines.length * lineHeight,
    spaceBefore: 0.7 * em,
    draw(canvas, top) {
      const firstBaseline = top + getBaselineOffset(font, lineHeight);
      lines.forEach((line, index) =>
        drawLine(canvas, line, 0, firstBaseline + index * lineHeight, colors.text),
      );
      const y = firstBaseline + (lines.length - 1) * lineHeight;
      const leaderStart = measureLine(lines[lines.length - 1]) + 0.5 * em;
      canvas.shapes.push(
        {
          type: 'path',
          d: `M${textWidth + 0.6 * em} ${y}H${leaderStart}`,
          stroke: colors.muted,
          strokeWidth: 0.7,
          dash: [0.7, 4],
        },
        {
          type: 'text',
          x: width,
          y,
          text: String(pageIndex + 1),
          font,
          fill: colors.text,
          anchor: 'end',
        },
      );
    },
  };
}

export function createContentsSlices(
  title: string,
  entries: readonly Bookmark[],
  typography: Typography,
): Slice[] {
  return [
    ...createTitleSlices({ title }, typography),
    ...entries.map((entry) => createEntrySlice(entry, typography)),
  ];
}
