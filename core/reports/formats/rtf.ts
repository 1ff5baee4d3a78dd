import { bytesToHex } from '@noble/hashes/utils.js';
import { parseColorChannels } from '../../paper/color-channels';
import { layOutColumns, type PlacedColumn } from '../../pages/table-columns';
import { createTypography, type Typography } from '../../pages/typography';
import type { PaperImage } from '../../paper/printing';
import type { Font } from '../../paper/scene';
import type { Cell, Paragraph, ReportDocument, Table } from '../document';
import { makeBold, toInlines, toSpan } from '../rich-text';
import type { ReportStyle } from '../styles';
import { createColumnSizer } from '../table-columns';
import type { RtfImages } from './rtf-images';

const PORTRAIT_SIZE = 90;
const PICTURE_SIZE = 220;
const INDENT_STEP = 14;
const MAX_INDENT_LEVEL = 12;
const LABEL_WIDTH = 36;
/** A bar is a row of block characters in Arial. Both lengths are in points. */
const BAR_BLOCK = { character: '█', fontSize: 5, width: 3.6 };
/** The share of its column that the longest bar fills. */
const MAX_BAR_SHARE = 0.85;

function toTwips(points: number): number {
  return Math.round(points * 20);
}

/** Escapes markup, and writes each UTF-16 unit beyond ASCII as a signed number. The file declares `\uc0`. */
function escapeText(text: string): string {
  return text
    .replace(/[\\{}]/g, '\\$&')
    .replace(/[\x00-\x1f\x7f]+/g, ' ')
    .replace(/[\x80-\uffff]/g, (unit) => `\\u${(unit.charCodeAt(0) << 16) >> 16} `);
}

function formatText(text: Cell): string {
  const spans = toInlines(text)
    .map(toSpan)
    .map(({ text: content, bold, italic, isNoteMark }) => {
      const controls = `${bold ? '\\b' : ''}${italic ? '\\i' : ''}${isNoteMark ? '\\super' : ''}`;
      return controls ? `{${controls} ${escapeText(content)}}` : escapeText(content);
    });
  return spans.join('');
}

function formatFont(
  { family, size, bold, italic }: Font,
  color: 'text' | 'accent' = 'text',
): string {
  return `\\plain\\f${family === 'serif' ? 0 : 1}\\fs${Math.round(size * 2)}\\cf${color === 'text' ? 1 : 2}${bold ? '\\b' : ''}${italic ? '\\i' : ''}`;
}

function formatColor(color: string): string {
  const [red, green, blue] = parseColorChannels(color);
  return `\\red${red}\\green${green}\\blue${blue};`;
}

function formatPicture(image: PaperImage | undefined, maxSize: number): string {
  if (!image) return '';
  const { width, height, bytes, mimeType } = image;
  const scale = maxSize / Math.max(width, height);
  const size = `\\picw${width}\\pich${height}\\picwgoal${toTwips(width * scale)}\\pichgoal${toTwips(height * scale)}`;
  return `\\pard\\keepn\\sb160{\\*\\shppict{\\pict\\${mimeType === 'image/png' ? 'png' : 'jpeg'}blip${size} ${bytesToHex(bytes)}}}\\par\n`;
}

function formatBar(share: number, columnWidth: number): string {
  const blockCount = Math.ceil((share * MAX_BAR_SHARE * columnWidth) / BAR_BLOCK.width);
  const font = formatFont({ family: 'sans', size: BAR_BLOCK.fontSize }, 'accent');
  return `{${font} ${escapeText(BAR_BLOCK.character.repeat(blockCount))}}`;
}

function formatPreamble(
  { title, subtitle }: ReportDocument,
  { style, page, margin, fonts }: Typography,
): string {
  const margins = ['l', 'r', 't', 'b'].map((side) => `\\marg${side}${toTwips(margin)}`).join('');
  const alignment = style.titleStyle === 'left' ? '\\ql' : '\\qc';
  const pageNumber = style.hasPageNumbers ? '{\\field{\\*\\fldinst PAGE}}' : '';
  const footer = [escapeText(style.footerText), pageNumber].filter(Boolean).join(escapeText(' · '));
  return [
    '{\\rtf1\\ansi\\ansicpg1252\\deff0\\uc0',
    '{\\fonttbl{\\f0\\froman Garamond;}{\\f1\\fswiss Arial;}}',
    `{\\colortbl;${formatColor(style.textColor)}${formatColor(style.accentColor)}}`,
    `\\paperw${toTwips(page.width)}\\paperh${toTwips(page.height)}${margins}${style.orientation === 'landscape' ? '\\landscape' : ''}\\widowctrl\\titlepg`,
    style.hasHeader
      ? `{\\header\\pard${alignment}${formatFont(fonts.running)} ${escapeText(style.headerText || title)}\\par}`
      : '',
    ...['footer', 'footerf'].map(
      (group) => `{\\${group}\\pard\\qc${formatFont(fonts.running)} ${footer}\\par}`,
    ),
    `\\pard${alignment}\\sa80${formatFont(fonts.title, 'accent')} ${escapeText(title)}\\par`,
    `\\pard${alignment}\\sa240${formatFont(fonts.subtitle)} ${escapeText(subtitle)}\\par\n`,
  ].join('\n');
}

function formatParagraph(
  { text, role, label, indent = 0, startsEntry }: Paragraph,
  { style, fonts }: Typography,
): string {
  const hang = label ? LABEL_WIDTH : 0;
  const indents = `\\li${toTwips(Math.min(indent, MAX_INDENT_LEVEL) * INDENT_STEP + hang)}\\fi${-toTwips(hang)}`;
  const spacing = `\\sb${startsEntry ? 200 : 0}\\sa${role === 'prose' ? 120 : 60}\\sl${toTwips((fonts[role].size * style.linePercent) / 100)}`;
  const flow = `${role === 'prose' && style.isJustified ? '\\qj' : ''}${role === 'lead' ? '\\keepn' : ''}`;
  return `\\pard${indents}${spacing}${flow}${formatFont(fonts[role])} ${label ? `${escapeText(label)}\\tab ` : ''}${formatText(text)}\\par\n`;
}

function* formatTable(
  table: Table,
  columns: PlacedColumn[],
  { fonts }: Typography,
): Generator<string> {
  const edges = columns
    .map(({ x, width }) => `\\clbrdrb\\brdrs\\brdrw5\\cellx${toTwips(x + width)}`)
    .join('');
  const cellFormats = columns.map(
    ({ kind }) => `\\pard\\intbl\\sb30\\sa30${kind === 'number' ? '\\qr' : ''} `,
  );
  const font = formatFont(fonts.cell);
  const formatRow = (cells: Cell[], rowFormat = ''): string => {
    const content = columns.map(
      ({ index, kind, width }, position) =>
        `${cellFormats[position]}${kind === 'bar' ? formatBar(Number(cells[index]), width) : formatText(cells[index])}\\cell`,
    );
    return `\\trowd\\trgaph60${rowFormat}${edges}${font}${content.join('')}\\row\n`;
  };
  if (!table.hidesHeader)
    yield formatRow(
      table.columns.map(({ title }) => makeBold(title)),
      '\\trhdr',
    );
  for (const { cells } of table.rows) yield formatRow(cells);
  yield '\\pard\\par\n';
}

export function* formatRtf(
  document: ReportDocument,
  style: ReportStyle,
  images: RtfImages,
): Generator<string> {
  const typography = createTypography(style);
  const { fonts } = typography;
  const getColumns = createColumnSizer(document.blocks, (columns, survey) =>
    layOutColumns(columns, survey, typography),
  );
  yield formatPreamble(document, typography);
  for (const block of document.blocks) {
    if (block.type === 'heading') {
      const font =
        block.level === 1 ? formatFont(fonts.heading, 'accent') : formatFont(fonts.subheading);
      yield `\\pard\\keepn\\sb240\\sa100\\outlinelevel${block.level - 1}${block.startsPage ? '\\pagebb' : ''}${font} ${formatText(block.text)}\\par\n`;
    } else if (block.type === 'paragraph') {
      yield (
        formatPicture(images.get(block.portraitFileKey), PORTRAIT_SIZE) +
        formatParagraph(block, typography)
      );
    } else if (block.type === 'table') {
      yield* formatTable(block, getColumns(block), typography);
    } else if (block.type === 'figure') {
      yield formatPicture(images.get(block.scene), Math.min(typography.width, typography.height));
    } else if (block.type === 'gallery') {
      for (const { fileKey, caption } of block.pictures)
        yield `${formatPicture(images.get(fileKey), PICTURE_SIZE)}\\pard${formatFont(fonts.remark)} ${escapeText(caption)}\\par\n`;
    }
  }
  yield '}';
}
